import { map, type Observable } from 'rxjs';
import type { Database } from '../database/Database';
import { toRecord } from '../database/toRecord';
import type { Connectivity, Keychain } from '../device/DevicePlatform';
import type { ProviderConnection } from '../models/ModelBackend';
import type { ModelFailure } from '../models/ModelFailure';
import { isLocalNetworkHost } from '../network/isLocalNetworkHost';
import type { Provider } from './Provider';
import { isKeyRequired } from './providerDefinitions';

export type ConnectionResult =
  { kind: 'ok'; connection: ProviderConnection } | { kind: 'failed'; failure: ModelFailure };

/** Provider records with their keys, shared by the provider and model services. */
export interface ProviderStore {
  observeProviders(): Observable<Provider[]>;
  listProviders(): Promise<Provider[]>;
  findProvider(providerId: string): Promise<Provider | null>;
  /** Stores `provider`, and `apiKey` unless it is empty. */
  storeProvider(provider: Provider, apiKey: string): Promise<Provider>;
  deleteKey(provider: Provider): Promise<void>;
  /** Does nothing when the provider has been deleted. */
  patchProvider(providerId: string, patch: Partial<Provider>): Promise<void>;
  deleteProvider(providerId: string): Promise<void>;
  /** Fails without a request when the phone is offline or the key is missing. */
  resolveConnection(provider: Provider): Promise<ConnectionResult>;
}

interface Dependencies {
  database: Database;
  keychain: Keychain;
  connectivity: Connectivity;
}

/** True when the provider is reachable without the internet. */
export function isProviderLocal({ baseUrl }: Pick<Provider, 'baseUrl'>): boolean {
  return baseUrl === '' || isLocalNetworkHost(new URL(baseUrl).hostname);
}

async function resolveConnection(
  { keychain, connectivity }: Dependencies,
  { id, kind, label, baseUrl, keyRef }: Provider,
): Promise<ConnectionResult> {
  const identity = { providerId: id, providerLabel: label };
  if (!isProviderLocal({ baseUrl }) && !(await connectivity.isOnline())) {
    return { kind: 'failed', failure: { ...identity, kind: 'no_connection' } };
  }
  let apiKey: string;
  try {
    apiKey = (await keychain.getSecret(keyRef)) ?? '';
  } catch {
    return { kind: 'failed', failure: { ...identity, kind: 'keychain_locked' } };
  }
  if (apiKey === '' && isKeyRequired(kind))
    return { kind: 'failed', failure: { ...identity, kind: 'key_missing' } };
  return { kind: 'ok', connection: { ...identity, kind, baseUrl, apiKey } };
}

export function createProviderStore(dependencies: Dependencies): ProviderStore {
  const { database, keychain } = dependencies;
  const { providers } = database;
  const createListQuery = (): ReturnType<typeof providers.find> =>
    providers.find({ sort: [{ createdAt: 'asc' }] });

  return {
    observeProviders: () => createListQuery().$.pipe(map((documents) => documents.map(toRecord))),
    listProviders: async () => (await createListQuery().exec()).map(toRecord),
    async findProvider(providerId) {
      const document = await providers.findOne(providerId).exec();
      return document && toRecord(document);
    },
    async storeProvider(provider, apiKey) {
      if (apiKey !== '') await keychain.setSecret(provider.keyRef, apiKey);
      try {
        return toRecord(await providers.incrementalUpsert(provider));
      } catch (error) {
        // A key without a record could never be deleted.
        if (!(await providers.findOne(provider.id).exec())) {
          await keychain.deleteSecret(provider.keyRef);
        }
        throw error;
      }
    },
    deleteKey: ({ keyRef }) => keychain.deleteSecret(keyRef),
    async patchProvider(providerId, patch) {
      const document = await providers.findOne(providerId).exec();
      await document?.incrementalPatch(patch);
    },
    async deleteProvider(providerId) {
      const document = await providers.findOne(providerId).exec();
      if (!document) return;
      await keychain.deleteSecret(document.keyRef);
      await document.incrementalRemove();
    },
    resolveConnection: (provider) => resolveConnection(dependencies, provider),
  };
}

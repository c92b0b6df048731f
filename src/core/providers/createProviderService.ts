import type { Clock } from '../device/Clock';
import type { Cryptography } from '../device/DevicePlatform';
import { joinModelLists } from '../models/joinModelLists';
import type { ModelBackend } from '../models/ModelBackend';
import { modelCatalog } from '../models/modelCatalog';
import type { SettingsService } from '../settings/SettingsService';
import { forgetProviderModels } from './forgetProviderModels';
import type { ProviderStore } from './createProviderStore';
import type { Provider } from './Provider';
import { providerDefinitions } from './providerDefinitions';
import {
  providerEditInputSchema,
  providerInputSchema,
  type ProviderInput,
} from './providerInputSchema';
import type { ProviderService, ProviderTestResult } from './ProviderService';

interface Dependencies {
  providerStore: ProviderStore;
  settings: SettingsService;
  modelBackend: ModelBackend;
  clock: Clock;
  cryptography: Cryptography;
}

async function getProvider(providerStore: ProviderStore, providerId: string): Promise<Provider> {
  const provider = await providerStore.findProvider(providerId);
  if (!provider) throw new Error(`No provider has providerId ${providerId}`);
  return provider;
}

async function addProvider(
  { providerStore, clock, cryptography }: Dependencies,
  input: ProviderInput,
): Promise<Provider> {
  const { kind, label, baseUrl, apiKey } = providerInputSchema.parse(input);
  const id = cryptography.createUuid();
  const provider: Provider = {
    id,
    kind,
    label: label || providerDefinitions[kind].label,
    baseUrl: baseUrl || providerDefinitions[kind].baseUrl,
    keyRef: `provider.${id}`,
    status: 'untested',
    lastFailure: null,
    models: modelCatalog[kind],
    createdAt: clock.getNow(),
  };
  return providerStore.storeProvider(provider, apiKey);
}

async function editProvider(
  { providerStore }: Dependencies,
  input: ProviderInput,
  providerId: string,
): Promise<Provider> {
  const stored = await getProvider(providerStore, providerId);
  const edit = providerEditInputSchema.parse(input);
  const baseUrl = edit.baseUrl || stored.baseUrl;
  // The stored key must never be sent to an address that it was not entered for.
  const isSameUrl = baseUrl === stored.baseUrl;
  if (!isSameUrl) {
    providerInputSchema.parse({ ...input, kind: stored.kind });
    await providerStore.deleteKey(stored);
  }

  const label = (edit.label ?? stored.label) || providerDefinitions[stored.kind].label;
  const statusReset: Partial<Provider> =
    isSameUrl && edit.apiKey === '' ? {} : { status: 'untested', lastFailure: null };
  return providerStore.storeProvider({ ...stored, ...statusReset, label, baseUrl }, edit.apiKey);
}

async function testProvider(
  { providerStore, modelBackend }: Dependencies,
  providerId: string,
): Promise<ProviderTestResult> {
  const provider = await getProvider(providerStore, providerId);
  const connectionResult = await providerStore.resolveConnection(provider);
  const result =
    connectionResult.kind === 'ok'
      ? await modelBackend.listModels(connectionResult.connection, new AbortController().signal)
      : connectionResult;

  if (result.kind === 'failed') {
    // These say nothing about the key, so the status stays as it was.
    if (!['no_connection', 'keychain_locked'].includes(result.failure.kind)) {
      await providerStore.patchProvider(providerId, {
        status: 'failed',
        lastFailure: result.failure,
      });
    }
    return result;
  }
  const models = joinModelLists(modelCatalog[provider.kind], result.models);
  await providerStore.patchProvider(providerId, { status: 'ok', lastFailure: null, models });
  return { kind: 'ok', modelCount: models.length };
}

export function createProviderService(dependencies: Dependencies): ProviderService {
  return {
    observeProviders: dependencies.providerStore.observeProviders,
    async deleteProvider(providerId) {
      await dependencies.providerStore.deleteProvider(providerId);
      await forgetProviderModels(dependencies.settings, providerId);
    },
    saveProvider: (input, providerId) =>
      providerId === undefined
        ? addProvider(dependencies, input)
        : editProvider(dependencies, input, providerId),
    testProvider: (providerId) => testProvider(dependencies, providerId),
  };
}

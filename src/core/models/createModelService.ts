import { combineLatest, map, type Observable } from 'rxjs';
import { isProviderLocal, type ProviderStore } from '../providers/createProviderStore';
import type { Provider } from '../providers/Provider';
import type { SettingsService } from '../settings/SettingsService';
import type { SpendingService } from '../spending/SpendingService';
import type { ModelBackend } from './ModelBackend';
import type { ModelEvent, ModelRequest } from './ModelClient';
import type { AvailableModel, ModelService } from './ModelService';
import { defaultModelSetting, starredModelsSetting } from './modelSettings';
import type { ProviderModel } from './ProviderModel';

interface Dependencies {
  providerStore: ProviderStore;
  settings: SettingsService;
  modelBackend: ModelBackend;
  spending: SpendingService;
}

function listAvailableModels(providers: Provider[], starredIds: string[]): AvailableModel[] {
  return providers.flatMap((provider) => {
    const source = {
      providerId: provider.id,
      providerLabel: provider.label,
      isAvailableOffline: isProviderLocal(provider),
    };
    return provider.models.map((model) => {
      const id = `${provider.id}/${model.remoteName}`;
      return { ...model, ...source, id, isStarred: starredIds.includes(id) };
    });
  });
}

function selectModel(
  models: AvailableModel[],
  modelId: string | null,
  defaultModelId: string | null,
): AvailableModel | null {
  const findById = (id: string | null): AvailableModel | undefined =>
    models.find((model) => model.id === id);
  return (modelId === null ? (findById(defaultModelId) ?? models[0]) : findById(modelId)) ?? null;
}

/** An unknown price counts as paid, except on the local network. */
function isPaidModel(provider: Provider, { price }: ProviderModel): boolean {
  return price ? price.input > 0 || price.output > 0 : !isProviderLocal(provider);
}

/** Stores what `event` shows about the key and the model. */
async function recordOutcome(
  providerStore: ProviderStore,
  provider: Provider,
  remoteName: string,
  event: ModelEvent,
): Promise<void> {
  if (event.kind === 'finish' && provider.status !== 'ok') {
    await providerStore.patchProvider(provider.id, { status: 'ok', lastFailure: null });
  } else if (event.kind === 'failure' && event.failure.kind === 'key_rejected') {
    await providerStore.patchProvider(provider.id, {
      status: 'failed',
      lastFailure: event.failure,
    });
  } else if (event.kind === 'failure' && event.failure.kind === 'tools_unsupported') {
    const models = provider.models.map((model) =>
      model.remoteName === remoteName ? { ...model, toolSupport: 'unsupported' as const } : model,
    );
    await providerStore.patchProvider(provider.id, { models });
  }
}

/** Reads the provider and its key for each request, so that an edit applies to the next one. */
async function* sendMessages(
  { providerStore, modelBackend, spending }: Dependencies,
  { providerId, providerLabel, remoteName }: AvailableModel,
  request: ModelRequest,
  signal: AbortSignal,
): AsyncGenerator<ModelEvent> {
  const provider = await providerStore.findProvider(providerId);
  const model = provider?.models.find((candidate) => candidate.remoteName === remoteName);
  if (!provider || !model) {
    yield { kind: 'failure', failure: { kind: 'model_unavailable', providerId, providerLabel } };
    return;
  }
  if (isPaidModel(provider, model) && (await spending.isLimitReached())) {
    yield { kind: 'failure', failure: { kind: 'spending_limit', providerId, providerLabel } };
    return;
  }

  const result = await providerStore.resolveConnection(provider);
  const events: AsyncIterable<ModelEvent> | ModelEvent[] =
    result.kind === 'ok'
      ? modelBackend.createModelClient(result.connection, model).sendMessages(request, signal)
      : [{ kind: 'failure', failure: result.failure }];
  for await (const event of events) {
    await recordOutcome(providerStore, provider, remoteName, event);
    yield event;
  }
}

export function createModelService(dependencies: Dependencies): ModelService {
  const { providerStore, settings } = dependencies;

  function observeModels(): Observable<AvailableModel[]> {
    return combineLatest([
      providerStore.observeProviders(),
      settings.observeSetting(starredModelsSetting),
    ]).pipe(map(([providers, starredIds]) => listAvailableModels(providers, starredIds)));
  }

  return {
    observeModels,
    observeModel: (modelId) =>
      combineLatest([observeModels(), settings.observeSetting(defaultModelSetting)]).pipe(
        map(([models, defaultModelId]) => selectModel(models, modelId, defaultModelId)),
      ),
    async findModel(modelId) {
      const [providers, starredIds, defaultModelId] = await Promise.all([
        providerStore.listProviders(),
        settings.getSetting(starredModelsSetting),
        settings.getSetting(defaultModelSetting),
      ]);
      return selectModel(listAvailableModels(providers, starredIds), modelId, defaultModelId);
    },
    setDefaultModel: (modelId) => settings.setSetting(defaultModelSetting, modelId),
    setModelStarred: (modelId, isStarred) =>
      settings.updateSetting(starredModelsSetting, (ids) => [
        ...ids.filter((id) => id !== modelId),
        ...(isStarred ? [modelId] : []),
      ]),
    createModelClient: (model) => ({
      sendMessages: (request, signal) => sendMessages(dependencies, model, request, signal),
    }),
  };
}

import { combineLatest, map, type Observable } from 'rxjs';
import type { ProviderStore } from '../providers/createProviderStore';
import type { Provider } from '../providers/Provider';
import type { SettingsService } from '../settings/SettingsService';
import type { ModelBackend } from './ModelBackend';
import type { ModelEvent, ModelRequest } from './ModelClient';
import type { AvailableModel, ModelService } from './ModelService';
import { defaultModelSetting, starredModelsSetting } from './modelSettings';

interface Dependencies {
  providerStore: ProviderStore;
  settings: SettingsService;
  modelBackend: ModelBackend;
}

function listAvailableModels(providers: Provider[], starredIds: string[]): AvailableModel[] {
  return providers.flatMap((provider) =>
    provider.models.map((model) => {
      const id = `${provider.id}/${model.remoteName}`;
      const isStarred = starredIds.includes(id);
      return { ...model, id, isStarred, providerId: provider.id, providerLabel: provider.label };
    }),
  );
}

function selectModel(
  models: AvailableModel[],
  modelId: string | null,
  defaultModelId: string | null,
): AvailableModel | null {
  const findById = (id: string | null): AvailableModel | undefined =>
    models.find((model) => model.id === id);
  return findById(modelId) ?? findById(defaultModelId) ?? models[0] ?? null;
}

/** Reads the provider and its key for each request, so that an edit applies to the next one. */
async function* sendMessages(
  { providerStore, modelBackend }: Dependencies,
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

  const result = await providerStore.resolveConnection(provider);
  const events: AsyncIterable<ModelEvent> | ModelEvent[] =
    result.kind === 'ok'
      ? modelBackend.createModelClient(result.connection, model).sendMessages(request, signal)
      : [{ kind: 'failure', failure: result.failure }];
  for await (const event of events) {
    if (event.kind === 'failure' && event.failure.kind === 'key_rejected') {
      await providerStore.patchProvider(providerId, {
        status: 'failed',
        lastFailure: event.failure,
      });
    } else if (event.kind === 'finish' && provider.status !== 'ok') {
      await providerStore.patchProvider(providerId, { status: 'ok', lastFailure: null });
    }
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
    createModelClient: (model) => ({
      sendMessages: (request, signal) => sendMessages(dependencies, model, request, signal),
    }),
  };
}

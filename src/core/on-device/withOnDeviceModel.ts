import { combineLatest, defer, map, switchMap, type Observable } from 'rxjs';
import type { AvailableModel, ModelService } from '../models/ModelService';
import { defaultModelSetting, starredModelsSetting } from '../models/modelSettings';
import type { SettingsService } from '../settings/SettingsService';
import { createOnDeviceClient } from './createOnDeviceClient';
import type { OnDeviceModel } from './OnDeviceModel';
import { ON_DEVICE_MODEL } from './onDeviceModelDefinition';

/**
 * Adds the on-device model to `models`. It is used only when the user selects it, and it stays
 * selected when it becomes unavailable, so a message never reaches a remote model instead.
 */
export function withOnDeviceModel(
  models: ModelService,
  { onDeviceModel, settings }: { onDeviceModel: OnDeviceModel | null; settings: SettingsService },
): ModelService {
  const isSelected = (modelId: string | null, defaultModelId: string | null): boolean =>
    (modelId ?? defaultModelId) === ON_DEVICE_MODEL.id;
  const toModel = (starredIds: string[]): AvailableModel => ({
    ...ON_DEVICE_MODEL,
    isStarred: starredIds.includes(ON_DEVICE_MODEL.id),
  });
  const observeOwnModel = (): Observable<AvailableModel> =>
    settings.observeSetting(starredModelsSetting).pipe(map(toModel));
  const isSupported$ = defer(
    async () => onDeviceModel !== null && (await onDeviceModel.getStatus()) !== 'unsupported',
  );

  return {
    ...models,
    observeModels: () =>
      combineLatest([models.observeModels(), observeOwnModel(), isSupported$]).pipe(
        map(([remoteModels, ownModel, isSupported]) =>
          isSupported ? [...remoteModels, ownModel] : remoteModels,
        ),
      ),
    observeModel: (modelId) =>
      settings
        .observeSetting(defaultModelSetting)
        .pipe(
          switchMap((defaultModelId) =>
            isSelected(modelId, defaultModelId) ? observeOwnModel() : models.observeModel(modelId),
          ),
        ),
    findModel: async (modelId) =>
      isSelected(modelId, await settings.getSetting(defaultModelSetting))
        ? toModel(await settings.getSetting(starredModelsSetting))
        : models.findModel(modelId),
    createModelClient: (model) =>
      model.id === ON_DEVICE_MODEL.id
        ? createOnDeviceClient(onDeviceModel)
        : models.createModelClient(model),
  };
}

import { defaultModelSetting, starredModelsSetting } from '../models/modelSettings';
import type { SettingsService } from '../settings/SettingsService';

/** Removes the stars and the default. Chats keep their model id until the user picks another. */
export async function forgetProviderModels(
  settings: SettingsService,
  providerId: string,
): Promise<void> {
  const isProviderModel = (modelId: string): boolean => modelId.startsWith(`${providerId}/`);
  await settings.updateSetting(starredModelsSetting, (ids) =>
    ids.filter((id) => !isProviderModel(id)),
  );
  await settings.updateSetting(defaultModelSetting, (id) =>
    id !== null && isProviderModel(id) ? null : id,
  );
}

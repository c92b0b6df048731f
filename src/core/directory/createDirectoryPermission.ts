import type { Permission, PermissionStatus } from '../integrations/Permission';
import type { SettingsService } from '../settings/SettingsService';
import { pickedDirectorySetting, type DirectoryAccess } from './DirectoryAccess';

/** Picking a directory is the permission. It is never `denied`, because the picker always opens. */
export function createDirectoryPermission(dependencies: {
  directoryAccess: DirectoryAccess;
  settings: SettingsService;
}): Permission {
  const { directoryAccess, settings } = dependencies;

  async function getPermissionStatus(): Promise<PermissionStatus> {
    const directory = await settings.getSetting(pickedDirectorySetting);
    return directory && (await directoryAccess.openDirectory(directory.reference))
      ? 'granted'
      : 'undetermined';
  }

  return {
    getPermissionStatus,
    async requestPermission() {
      const directory = await directoryAccess.pickDirectory();
      if (!directory) return 'undetermined';
      await settings.setSetting(pickedDirectorySetting, directory);
      return getPermissionStatus();
    },
  };
}

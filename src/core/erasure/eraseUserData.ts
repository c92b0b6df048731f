import type { Browser } from '../browser/Browser';
import { DATABASE_FILE_NAME } from '../database/openDatabase';
import { USER_DATA_DIRECTORIES } from '../device/storageDirectories';
import type { Platform } from '../services/Platform';
import { SYSTEM_WIDGET_NAMES } from '../system-widgets/SystemWidgets';
import { EMPTY_CONTENT } from '../system-widgets/widgetTimelines';

async function deleteBrowserProfiles(browser: Browser): Promise<void> {
  if ((await browser.getSupportStatus()) !== 'supported') return;
  for (const profileId of await browser.listProfiles()) await browser.deleteProfile(profileId);
}

/**
 * Erases everything that the app keeps about the user. The services must be closed. Every step is
 * idempotent and runs even when another one fails; the first failure is thrown at the end.
 */
export async function eraseUserData(platform: Platform): Promise<void> {
  const { fileStorage } = platform;
  const results = await Promise.allSettled([
    platform.backgroundScheduler.setEnabled(false),
    platform.notificationCenter.cancelAllNotifications(),
    platform.sqlite.deleteDatabaseFile(DATABASE_FILE_NAME),
    platform.keychain.deleteAllSecrets(),
    platform.shareInbox.clearShare(),
    ...SYSTEM_WIDGET_NAMES.map((name) =>
      platform.systemWidgets.updateWidget(name, [{ startsAt: 0, content: EMPTY_CONTENT[name] }]),
    ),
    deleteBrowserProfiles(platform.browser),
    ...USER_DATA_DIRECTORIES.map((directory) => fileStorage.deletePath(directory)),
    fileStorage.clearCache(),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

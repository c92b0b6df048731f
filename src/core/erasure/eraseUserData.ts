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
 * The system may refuse these, for example where it has no widgets, and that must not lock the
 * user out of the app. New services set the widgets and the background work again.
 */
async function clearSystemState(platform: Platform): Promise<void> {
  const operations = [
    platform.backgroundScheduler.setEnabled(false),
    platform.notificationCenter.cancelAllNotifications(),
    platform.shareInbox.clearShare(),
    ...SYSTEM_WIDGET_NAMES.map((name) =>
      platform.systemWidgets.updateWidget(name, [{ startsAt: 0, content: EMPTY_CONTENT[name] }]),
    ),
  ];
  await Promise.all(operations.map((operation) => operation.catch(console.error)));
}

/**
 * Erases everything that the app keeps about the user. The services must be closed. Every step is
 * idempotent and runs even when another one fails; the first failure is thrown at the end.
 */
export async function eraseUserData(platform: Platform): Promise<void> {
  const { fileStorage } = platform;
  const results = await Promise.allSettled([
    clearSystemState(platform),
    platform.sqlite.deleteDatabaseFile(DATABASE_FILE_NAME),
    platform.keychain.deleteAllSecrets(),
    deleteBrowserProfiles(platform.browser),
    ...USER_DATA_DIRECTORIES.map((directory) => fileStorage.deletePath(directory)),
    fileStorage.clearCache(),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

import {
  APPROVE_LABEL,
  BOOKING_REQUEST,
  CONSENT_LABEL,
} from '../../../test/acceptance/support/bookingActions';
import { answerDialog, pickBackup, saveBackup } from '../../../test/acceptance/support/dataActions';
import {
  getButton,
  getText,
  openTab,
  sendMessage,
} from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async ({ page, control, loadSampleData }, capture) => {
  const goBack = (): Promise<void> => getButton(page, 'Back').last().click();
  await loadSampleData();
  await sendMessage(page, BOOKING_REQUEST);
  await getButton(page, CONSENT_LABEL).click();
  await getButton(page, APPROVE_LABEL).click();
  await getText(page, /OL-4821/)
    .first()
    .waitFor();
  await goBack();
  await openTab(page, 'Settings');
  await getButton(page, 'Delete all data').scrollIntoViewIfNeeded();
  await capture('privacy-settings');
  await getButton(page, 'What left this phone').click();
  await getText(page, /^You approved/)
    .first()
    .waitFor();
  await capture('privacy-log');
  await goBack();

  await getButton(page, 'Back up and restore').click();
  await capture('privacy-backup');
  const backupPath = await saveBackup(page);
  await pickBackup(page, 'package.json');
  await getText(page, 'This isn’t a backup').waitFor();
  await capture('privacy-backup-refused');
  await pickBackup(page, backupPath);
  await getText(page, 'Replace everything in this app?').waitFor();
  await capture('privacy-restore-confirmation');
  await answerDialog(page, 'Replace');
  await openTab(page, 'Tasks');
  await capture('privacy-restored-tasks');

  await openTab(page, 'Settings');
  await getButton(page, 'Delete all data').click();
  await capture('privacy-delete-confirmation');
  await control(({ platform: { keychain } }) => {
    const { deleteAllSecrets } = keychain;
    keychain.deleteAllSecrets = () =>
      new Promise((_resolve, reject) => {
        keychain.deleteAllSecrets = deleteAllSecrets;
        addEventListener('keydown', () => reject(new Error('No space left on device')));
      });
  });
  await answerDialog(page, 'Delete everything');
  await getText(page, 'Deleting everything').waitFor();
  await capture('privacy-deleting');
  await page.keyboard.press('Shift');
  await getText(page, 'Your phone’s storage is full').waitFor();
  await capture('privacy-storage-full');
  await getButton(page, 'Try again').click();
  await getButton(page, 'Restore a backup').waitFor();
  await capture('privacy-onboarding');
  await getButton(page, 'Use on-device only').click();
  await openTab(page, 'Settings');
  await getButton(page, 'What left this phone').click();
  await getText(page, 'Nothing has left this phone').waitFor();
  await capture('privacy-log-empty');
};

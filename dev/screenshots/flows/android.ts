import { getButton, openTab } from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async (phone, capture) => {
  const { page } = phone;
  await phone.control((preview) => {
    preview.operatingSystem$.next('android');
    preview.biometrics.method$.next('fingerprint');
  });
  await phone.relaunch();
  await capture('android-onboarding');
  await phone.loadSampleData();
  await openTab(page, 'Settings');
  await getButton(page, /^Integrations/).click();
  await capture('android-integrations');
  await getButton(page, 'Back').last().click();
  await openTab(page, 'Tasks');
  await getButton(page, 'Run checks on time').click();
  await capture('android-task-timing');
};

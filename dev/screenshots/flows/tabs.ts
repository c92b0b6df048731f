import { openTab } from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async ({ page, loadSampleData }, capture) => {
  await capture('onboarding');
  await loadSampleData();
  for (const tabName of ['Home', 'Chats', 'Tasks', 'Files', 'Settings'] as const) {
    await openTab(page, tabName);
    await capture(tabName.toLowerCase());
  }
};

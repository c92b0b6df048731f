import {
  getButton,
  getField,
  getText,
  openTab,
} from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async (phone, capture) => {
  const { page, control } = phone;
  await phone.loadSampleData();
  await control((preview) => preview.networkCondition$.next('stalled'));
  await control((preview) => preview.advanceTime(3_600_000));
  await phone.relaunch();
  await capture('home-loading');
  await control((preview) => preview.networkCondition$.next('server_error'));
  await getText(page, /^Couldn’t get the weather/).waitFor();
  await capture('home-error');
  await control((preview) => preview.isOnline$.next(false));
  await phone.relaunch();
  await getText(page, /^No connection/)
    .first()
    .waitFor();
  await capture('home-offline');

  await control(({ platform }) => platform.notificationCenter.status$.next('denied'));
  await phone.relaunch();
  await openTab(page, 'Tasks');
  await getText(page, 'Notifications are off').waitFor();
  await capture('tasks-notifications-denied');
  await openTab(page, 'Chats');
  await getField(page, 'Search chats').fill('zebra');
  await getText(page, 'No chats found').waitFor();
  await capture('chat-search-empty');

  await openTab(page, 'Settings');
  await control(({ platform }) => {
    platform.clock.getTimeZone = (): never => {
      throw new Error('Simulated render failure');
    };
  });
  await getButton(page, /^Spending/).click();
  await getText(page, 'Something went wrong').last().waitFor();
  await capture('screen-error');
};

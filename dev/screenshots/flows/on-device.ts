import {
  getButton,
  getText,
  openTab,
  sendMessage,
} from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async ({ page, control }, capture) => {
  await getButton(page, 'Use on-device only').waitFor();
  await capture('on-device-onboarding');
  await getButton(page, 'Use on-device only').click();
  await control(({ platform }) => platform.onDeviceModel.status$.next('turned_off'));
  await openTab(page, 'Chats');
  await getButton(page, 'New chat').first().click();
  await getText(page, 'Apple Intelligence is off').waitFor();
  await capture('on-device-turned-off');

  await control(({ platform }) => platform.onDeviceModel.status$.next('downloading'));
  await sendMessage(page, 'How many cups are in a litre?');
  await getButton(page, 'Retry').waitFor();
  await capture('on-device-downloading');

  await control(({ platform, isOnline$ }) => {
    platform.onDeviceModel.status$.next('available');
    isOnline$.next(false);
  });
  await getButton(page, 'Retry').click();
  await getText(page, /without a connection/).waitFor();
  await capture('on-device-offline');
  await getButton(page, /On-device/).click();
  await getText(page, 'On this phone').waitFor();
  await capture('on-device-picker');
};

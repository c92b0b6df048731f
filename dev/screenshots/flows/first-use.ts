import { testProviderKey } from '../../../test/acceptance/support/onboardingActions';
import {
  getButton,
  getField,
  getText,
  openTab,
  sendMessage,
} from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async ({ page, control }, capture) => {
  await testProviderKey(page, 'bad-key');
  await getButton(page, 'Continue').click();
  await getField(page, 'Email').fill('sam@example');
  await getField(page, 'Phone').fill('call me');
  await getButton(page, 'Save').click();
  await capture('profile-errors');
  await getField(page, 'Email').fill('');
  await getField(page, 'Phone').fill('');
  await getButton(page, 'Save').click();

  await openTab(page, 'Chats');
  await capture('chats-empty');
  await getButton(page, 'Start a chat').click();
  await capture('chat-empty');
  await control((preview) => preview.isOnline$.next(false));
  await sendMessage(page, 'Find a dentist open on Saturday');
  await getText(page, 'No connection').waitFor();
  await capture('chat-offline');
  await control((preview) => preview.isOnline$.next(true));
  await sendMessage(page, 'Find a dentist open on Saturday');
  await getText(page, 'Key rejected').waitFor();
  await capture('chat-key-rejected');
};

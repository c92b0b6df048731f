import { APPROVE_LABEL } from '../../../test/acceptance/support/bookingActions';
import {
  getButton,
  getField,
  getText,
  openTab,
  sendMessage,
} from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async ({ page, loadSampleData }, capture) => {
  const goBack = (): Promise<void> => getButton(page, 'Back').last().click();
  await loadSampleData();
  await openTab(page, 'Chats');
  await getField(page, 'Search chats').fill('photo');
  await getButton(page, /^Note to the landlord/).waitFor({ state: 'hidden' });
  await capture('chat-search');
  await getButton(page, /^Rename holiday photos/).click();
  await getButton(page, 'Reasoning').click();
  await capture('chat-code');
  await getButton(page, /^Write a script/).click();
  await getButton(page, 'Edit and resend').click();
  await capture('chat-edit');
  await getButton(page, 'Send again').click();
  await getText(page, /^\$0\./).waitFor();
  await getButton(page, 'Chat options').click();
  await capture('chat-menu');
  await getButton(page, 'Delete chat').last().click();
  await getField(page, 'Search chats').fill('');
  await capture('chat-deleted');

  await getButton(page, 'New chat').click();
  await getButton(page, 'Chat options').waitFor();
  await sendMessage(page, 'Add oat milk to my shopping list');
  await getButton(page, APPROVE_LABEL).waitFor();
  await capture('tool-approval');
  await getButton(page, APPROVE_LABEL).click();
  await getButton(page, 'Regenerate reply').waitFor();
  await capture('tool-result');
  await goBack();

  await openTab(page, 'Settings');
  await getButton(page, /^Spending/).click();
  await getButton(page, /^Monthly limit/).click();
  await getField(page, 'Limit in US dollars').fill('0.05');
  await capture('spending-limit');
  await getButton(page, 'Save').click();
  await capture('spending');
  await getButton(page, /^Monthly limit/).click();
  await getField(page, 'Limit in US dollars').fill('0');
  await getButton(page, 'Save').click();
  await goBack();
  await openTab(page, 'Chats');
  await getButton(page, /^Train or car/).click();
  await sendMessage(page, 'And by bus?');
  await getText(page, 'Monthly limit reached').waitFor();
  await capture('chat-limit-reached');
};

import {
  getButton,
  getField,
  getText,
  openTab,
  sendMessage,
} from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

const LONG_TITLE = 'Everything we still have to arrange before Grandma Wilhelmina’s 90th birthday';
const LONG_URL = `https://invitations.example/${'wilhelmina'.repeat(8)}`;

export const runFlow: ScreenshotFlow = async ({ page, loadSampleData }, capture) => {
  const goBack = (): Promise<void> => getButton(page, 'Back').last().click();
  await loadSampleData();
  await openTab(page, 'Chats');
  await getButton(page, /^Boiler quotes compared/).click();
  await capture('chat-table');
  await sendMessage(page, `${LONG_TITLE} ${LONG_URL}`);
  await getText(page, /^\$0\./).waitFor();
  await getButton(page, 'Chat options').click();
  await getButton(page, 'Rename').click();
  await getField(page, 'Name').fill(LONG_TITLE);
  await getButton(page, 'Save').click();
  await getField(page, 'Message').last().fill(`${LONG_TITLE}. `.repeat(12));
  await capture('chat-long');
  await goBack();
  await capture('chats-long');

  await openTab(page, 'Tasks');
  await getButton(page, 'New task').click();
  await getField(page, 'Instruction').fill(LONG_TITLE);
  await getField(page, 'Link').fill('ridgeline.example/products/camp-shoes');
  await getButton(page, 'Save and check now').click();
  await getText(page, 'Now $24.00').first().waitFor();
  await capture('task-long');
  await goBack();

  await openTab(page, 'Settings');
  await getButton(page, /Sam Taylor/).click();
  await getField(page, 'First name').fill('Wilhelmina Alexandrina');
  await getField(page, 'Last name').fill('Featherstonehaugh-Cholmondeley');
  await getButton(page, 'Save').click();
  await capture('settings-long');
};

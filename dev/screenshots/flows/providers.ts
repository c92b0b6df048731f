import {
  getButton,
  getField,
  getText,
  openTab,
} from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async ({ page, loadSampleData }, capture) => {
  const goBack = (): Promise<void> => getButton(page, 'Back').last().click();
  async function testProvider(name: string, fieldLabel: string, text: string): Promise<void> {
    await getButton(page, 'Add provider').click();
    await page.getByRole('radio', { name }).click();
    await getField(page, fieldLabel).fill(text);
    await capture(`provider-add-${name.toLowerCase().replace(' ', '-')}`);
    await getButton(page, 'Test').click();
    await getText(page, /^(You can use|Key rejected)/).waitFor();
  }

  await loadSampleData();
  await openTab(page, 'Settings');
  await getButton(page, /^Providers/).click();
  await testProvider('Anthropic', 'API key', 'bad-key');
  await capture('provider-rejected');
  await goBack();
  await testProvider('OpenRouter', 'API key', 'valid-key');
  await goBack();
  await testProvider('Own server', 'Server address', 'localhost:11434');
  await capture('provider-own-server');
  await goBack();
  await capture('provider-list');
  await goBack();

  await getButton(page, /^Tool servers/).click();
  await getButton(page, 'Add tool server').click();
  await getButton(page, 'Connect').click();
  await capture('tool-server-invalid');
  await getField(page, 'Name').fill('Notes');
  await getField(page, 'Address').fill('notes.example/mcp');
  await getButton(page, 'Connect').click();
  await getText(page, 'Use in chats').waitFor();
  await capture('tool-server-failed');
  await goBack();
  await capture('tool-server-list');
  await getButton(page, /^Pantry/).click();
  await capture('tool-server');
  await getButton(page, /^Read the list/).click();
  await capture('tool-permission');
  await page.getByRole('radio', { name: /^Ask with one tap/ }).click();
  await goBack();
  await goBack();

  await getButton(page, /^Models/).click();
  await getButton(page, 'Star Gemini 3.8 Flash').click();
  await getButton(page, 'Star Claude Sonnet 5.6').click();
  await capture('model-picker');
};

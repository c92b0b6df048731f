import { expect, type Page } from '@playwright/test';
import { getButton, getField, openTab } from '../support/pageActions';
import { test } from '../support/test';

async function swipeRowLeft(page: Page, name: RegExp) {
  const { x, y, width, height } = (await getButton(page, name).boundingBox())!;
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('restores a chat that was swiped away', async ({ phone: { page, loadSampleData } }) => {
  await loadSampleData();
  await openTab(page, 'Chats');
  await getField(page, 'Search chats').fill('landlord');
  await expect(getButton(page, 'Delete chat')).toHaveCount(1);
  await swipeRowLeft(page, /^Note to the landlord/);
  await getButton(page, 'Delete chat').click();
  await getButton(page, /^Note to the landlord/).waitFor({ state: 'hidden' });

  await getButton(page, 'Undo').click();

  await expect(getButton(page, /^Note to the landlord/)).toBeVisible();
});

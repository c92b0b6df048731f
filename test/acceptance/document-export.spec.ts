import { expect } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';
import { attachFiles, getFileRow } from './support/fileActions';
import { completeOnboarding } from './support/onboardingActions';
import { getButton, getField, getText, openTab, sendMessage } from './support/pageActions';
import { test } from './support/test';

test('shares a readable spreadsheet of three rows from Files', async ({ phone: { page } }) => {
  await completeOnboarding(page);
  await sendMessage(page, 'Make me a spreadsheet of three rows');
  await getFileRow(page, 'Camping budget.xlsx').waitFor();
  await getButton(page, 'Back').click();
  await openTab(page, 'Files');

  await getButton(page, 'Share Camping budget.xlsx').click();
  const download = page.waitForEvent('download');
  await page
    .getByRole('alertdialog', { name: 'Share sheet' })
    .getByText('Save to this computer')
    .click();

  const rows = await readSheet(await (await download).path());
  expect(rows.map(([item]) => item)).toEqual([
    'Item',
    'Campsite',
    'Firewood',
    'Groceries',
    'Total',
  ]);
});

test('renames a file, finds it and deletes it', async ({ phone: { page, loadSampleData } }) => {
  await loadSampleData();
  await openTab(page, 'Files');
  await getFileRow(page, 'Coast weekend.xlsx').click();
  await getButton(page, 'File options').click();
  await getButton(page, 'Rename').click();
  await getField(page, 'Name').fill('Café trip');
  await getButton(page, 'Save').click();
  await getField(page, 'Name').waitFor({ state: 'hidden' });
  await getButton(page, 'Back').click();
  await getField(page, 'Search files').fill('cafe');

  await getFileRow(page, 'Café trip.xlsx').click();
  await getButton(page, 'File options').click();
  await getButton(page, 'Delete').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(getText(page, 'No files found')).toBeVisible();
});

test('attaches the readable file and names the cause for the other', async ({
  phone: { page },
}) => {
  await completeOnboarding(page);

  await attachFiles(page, { 'Costs.csv': 'a;1,5', 'Old.xls': 'a' });

  await expect(page.getByRole('alert').filter({ hasText: 'Old.xls' })).toContainText(
    'older Office format',
  );
  await getButton(page, 'Done').click();
  await expect(getText(page, /This file goes to .*Gemini/)).toBeVisible();
});

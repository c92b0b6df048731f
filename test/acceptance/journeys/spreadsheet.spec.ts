import { expect, type Page } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';
import { answerDialog } from '../support/dataActions';
import { goOffline, restartAndContinue, retryAfterReconnecting } from '../support/faultActions';
import { completeOnboarding } from '../support/onboardingActions';
import { getButton, getText, sendMessage } from '../support/pageActions';
import { test } from '../support/test';

const REQUEST = 'Compare these three quotes and make me a spreadsheet';
const REVISION = 'Add a VAT column';

async function attachQuotes(page: Page) {
  await completeOnboarding(page);
  await getButton(page, 'Attach').click();
  await getButton(page, 'Choose files').click();
  await getButton(page, 'Three sample quotes').click();
  await getButton(page, 'Remove Northside quote.pdf').waitFor();
}

async function waitForSpreadsheet(page: Page) {
  await getText(page, 'The spreadsheet has the full breakdown.').waitFor();
  await getButton(page, 'Regenerate reply').waitFor();
}

async function shareAndReadHeader(page: Page) {
  await getText(page, /^I added a VAT column/).waitFor();
  await getButton(page, 'Share Boiler quotes.xlsx').last().click();
  const download = page.waitForEvent('download');
  await answerDialog(page, 'Save to this computer');
  return (await readSheet(await (await download).path()))[0];
}

test('keeps the attachments of a request that was sent offline', async ({ phone }) => {
  await attachQuotes(phone.page);
  await goOffline(phone);
  await sendMessage(phone.page, REQUEST);

  await retryAfterReconnecting(phone);

  await waitForSpreadsheet(phone.page);
  await expect(getText(phone.page, 'Northside quote.pdf')).toHaveCount(1);
});

test('shares the revised spreadsheet after a restart during the revision', async ({ phone }) => {
  const { page, control } = phone;
  await attachQuotes(page);
  await sendMessage(page, REQUEST);
  await waitForSpreadsheet(page);
  await control((preview) => preview.networkCondition$.next('stalled'));
  await sendMessage(page, REVISION);
  await getButton(page, /^Stop/).waitFor();
  // Takes effect at the restart, so that the stalled request is not answered before it.
  await control(() => localStorage.removeItem('networkCondition'));

  await restartAndContinue(phone);

  expect(await shareAndReadHeader(page)).toContain('VAT');
});

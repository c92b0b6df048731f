import { attachFiles, getFileRow } from '../../../test/acceptance/support/fileActions';
import { completeOnboarding } from '../../../test/acceptance/support/onboardingActions';
import {
  getButton,
  getField,
  getText,
  openTab,
  sendMessage,
} from '../../../test/acceptance/support/pageActions';
import { MAX_INLINE_BYTES } from '../../../src/core/files/fileLimits';
import type { ScreenshotFlow } from '../ScreenshotFlow';

const captureAttachments: ScreenshotFlow = async ({ page }, capture) => {
  await attachFiles(page, { 'Prices.csv': Buffer.from('Café', 'latin1') });
  await getText(page, 'Couldn’t attach Prices.csv').waitFor();
  await capture('attach-refused');
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Don’t allow the camera').click();
  await getText(page, 'Couldn’t open the camera').waitFor();
  await capture('attach-camera-denied');
  await getButton(page, 'Choose photos').click();
  await getButton(page, 'A sample receipt').click();
  await getButton(page, 'Remove Receipt.jpg').waitFor();
  await attachFiles(page, { 'Scan.pdf': '%PDF-'.padEnd(MAX_INLINE_BYTES) });
  await getText(page, 'Too large to send').waitFor();
  await capture('attach-blocked');
  await getButton(page, 'Remove Receipt.jpg').click();
  await getButton(page, 'Remove Scan.pdf').click();
  await getButton(page, 'Attach').click();
  await getButton(page, 'Choose files').click();
  await getButton(page, 'Three sample quotes').click();
  await getButton(page, 'Remove Northside quote.pdf').waitFor();
  await capture('attach-ready');
  await sendMessage(page, 'Compare these three quotes and make me a spreadsheet');
  await getText(page, 'The spreadsheet has the full breakdown.').waitFor();
  await capture('file-card');
};

const captureFiles: ScreenshotFlow = async ({ page }, capture) => {
  await openTab(page, 'Files');
  await capture('files-list');
  for (const [name, screenshotName] of [
    ['Boiler quotes.xlsx', 'file-spreadsheet'],
    ['Boiler options.docx', 'file-document'],
    ['Reservation.ics', 'file-download'],
  ] as const) {
    await getFileRow(page, name).click();
    await capture(screenshotName);
    await getButton(page, 'Back').click();
  }
  await getField(page, 'Search files').fill('passport');
  await capture('files-no-match');
  await getField(page, 'Search files').fill('presentation');
  await getFileRow(page, 'Boiler options.pptx').click();
  await capture('file-slides');
  await page.getByRole('img', { name: /^Boiler/ }).scrollIntoViewIfNeeded();
  await capture('file-chart');
  await getButton(page, 'File options').click();
  await capture('file-menu');
  await getButton(page, 'Rename').click();
  await capture('file-rename');
};

export const runFlow: ScreenshotFlow = async (phone, capture) => {
  await completeOnboarding(phone.page);
  await openTab(phone.page, 'Files');
  await capture('files-empty');
  await openTab(phone.page, 'Home');
  await captureAttachments(phone, capture);
  await phone.loadSampleData();
  await captureFiles(phone, capture);
};

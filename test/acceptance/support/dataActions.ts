import type { Page } from '@playwright/test';
import { getButton, openTab } from './pageActions';

export function answerDialog(page: Page, label: string) {
  return page.getByRole('alertdialog').getByRole('button', { name: label, exact: true }).click();
}

export async function deleteAllData(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Delete all data').click();
  await answerDialog(page, 'Delete everything');
  await getButton(page, 'Restore a backup').waitFor();
}

/** On the backup screen, saves a backup and returns its path on this computer. */
export async function saveBackup(page: Page) {
  await getButton(page, 'Back up now').click();
  const download = page.waitForEvent('download');
  await answerDialog(page, 'Save to this computer');
  return (await download).path();
}

export async function pickBackup(page: Page, path: string) {
  await getButton(page, 'Restore from a file').click();
  const fileChooser = page.waitForEvent('filechooser');
  await answerDialog(page, 'From this computer');
  await (await fileChooser).setFiles(path);
}

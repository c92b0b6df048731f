import { expect } from '@playwright/test';
import { answerDialog, deleteAllData, pickBackup, saveBackup } from './support/dataActions';
import type { Phone } from './support/openPhone';
import { getButton, getText, openTab } from './support/pageActions';
import { followTrailRunners } from './support/taskActions';
import { test } from './support/test';

function countStoredItems({ control }: Phone) {
  return control(async ({ platform }) => ({
    keys: Object.keys(localStorage).filter((key) => key.startsWith('keychain:')).length,
    profiles: (await platform.browser.listProfiles()).length,
    files: (await platform.fileStorage.listDirectories('files')).length,
  }));
}

test('erases chats, keys, sessions, tasks and files, and returns to onboarding', async ({
  phone,
}) => {
  const { page } = phone;
  await followTrailRunners(phone);
  await getButton(page, 'Back').click();
  expect(Object.values(await countStoredItems(phone))).not.toContain(0);

  await deleteAllData(page);

  expect(await countStoredItems(phone)).toEqual({ keys: 0, profiles: 0, files: 0 });
  await phone.relaunch();
  await getButton(page, 'Use on-device only').click();
  for (const [tab, expectedText] of [
    ['Chats', 'No chats yet'],
    ['Tasks', 'No tasks yet'],
    ['Files', 'No files yet'],
  ] as const) {
    await openTab(page, tab);
    await expect(getText(page, expectedText)).toBeVisible();
  }
});

test('restores a backup from onboarding, with its tasks paused', async ({
  phone: { page, loadSampleData },
}) => {
  await loadSampleData();
  await openTab(page, 'Settings');
  await getButton(page, 'Back up and restore').click();
  const backupPath = await saveBackup(page);
  await getButton(page, 'Back').click();
  await deleteAllData(page);

  await getButton(page, 'Restore a backup').click();
  await pickBackup(page, backupPath);
  await answerDialog(page, 'Replace');

  await openTab(page, 'Chats');
  await expect(getText(page, 'Note to the landlord')).toBeVisible();
  await openTab(page, 'Tasks');
  await expect(getText(page, 'Needs your key').first()).toBeVisible();
});

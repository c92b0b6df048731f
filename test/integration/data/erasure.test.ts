import { firstValueFrom } from 'rxjs';
import { expect, test, vi } from 'vitest';
import { UNDO_PERIOD_MS } from '../../../src/core/chats/createDeletionScheduler';
import { eraseUserData } from '../../../src/core/erasure/eraseUserData';
import { writeStoragePhase } from '../../../src/core/erasure/storagePhase';
import { createDiskPlatform, findFilesContaining } from '../../support/createDiskPlatform';
import { createTestPlatform } from '../../support/createTestServices';
import { createDemoFetch, MARKER_WORDS, startChat } from '../../support/simulateUse';
import { waitForRunState } from '../../support/waitForRun';
import { createTemporaryDirectory, launchApp, launchUsedApp, listChatTitles } from './launchApp';

const CHAT_WORDS = [MARKER_WORDS.message, MARKER_WORDS.attachment];

async function launchOnDisk() {
  const directory = createTemporaryDirectory();
  const app = await launchUsedApp(createDiskPlatform(directory, { fetch: createDemoFetch() }));
  await app.exportBackup();
  return { ...app, directory };
}

test('leaves no byte of a deleted chat in storage', async () => {
  const { services, platform, chatId, directory } = await launchOnDisk();
  expect(findFilesContaining(directory, CHAT_WORDS)).not.toEqual([]);

  await services.chats.scheduleDeletion(chatId);
  platform.advanceTime(UNDO_PERIOD_MS);

  await expect.poll(() => services.chats.findChat(chatId)).toBeNull();
  expect(findFilesContaining(directory, CHAT_WORDS)).toEqual([]);
});

test('leaves no byte of any data in storage after deleting everything', async () => {
  const { host, directory } = await launchOnDisk();
  const words = [...Object.values(MARKER_WORDS), 'Trail runners', 'Campsite', 'pantry.example'];
  expect(words.filter((word) => findFilesContaining(directory, [word]).length === 0)).toEqual([]);

  await host.deleteAllData();

  expect(findFilesContaining(directory, words)).toEqual([]);
});

test('erases keys, notifications and background work', async () => {
  const { host, platform } = await launchUsedApp();
  const target = { kind: 'task', taskId: 'task' } as const;
  await platform.notificationCenter.showNotification({
    id: 'task',
    title: 'Drop',
    body: 'Down',
    target,
  });

  await host.deleteAllData();

  expect(platform.keychain.secrets.size).toBe(0);
  expect(platform.notificationCenter.notifications$.value).toEqual([]);
  expect(platform.backgroundScheduler.isEnabled()).toBe(false);
});

test('empties the home screen widgets', async () => {
  const { host, platform } = await launchUsedApp();
  const readWidgetText = () => JSON.stringify(platform.systemWidgets.timelines$.value);
  await expect.poll(readWidgetText).toContain('Trail runners');
  await host.closeServices();

  await eraseUserData(platform);

  expect(readWidgetText()).not.toContain('Trail runners');
});

test('stops a run that awaits approval', async () => {
  const { host, services } = await launchUsedApp();
  const { runId } = await startChat(services, 'Add oat milk to my shopping list');
  await waitForRunState(services.runs, runId, 'awaiting_approval');

  await host.deleteAllData();

  const { runs } = await host.loadServices();
  expect(await firstValueFrom(runs.observeRun(runId))).toBeNull();
});

test('finishes an interrupted erasure at the next launch', async () => {
  const { host, platform } = await launchUsedApp();
  await writeStoragePhase(platform.fileStorage, 'erasing');
  await host.closeServices();

  const { services } = await launchApp(platform);

  expect(await listChatTitles(services)).toEqual([]);
  expect(platform.keychain.secrets.size).toBe(0);
});

test('keeps an erasure pending while the keychain is locked', async () => {
  const { host, platform } = await launchUsedApp();
  vi.spyOn(console, 'error').mockReturnValue();
  platform.keychain.setLocked(true);
  await host.deleteAllData();
  expect(host.state$.value).toMatchObject({ kind: 'failed', fault: 'keychain_locked' });

  platform.keychain.setLocked(false);
  await host.loadServices();

  expect(platform.keychain.secrets.size).toBe(0);
});

test('purges the keys of an earlier install', async () => {
  const platform = createTestPlatform();
  await platform.keychain.setSecret('provider.earlier', 'key');

  await launchApp(platform);

  expect(platform.keychain.secrets.size).toBe(0);
});

test('keeps the keys at a later launch', async () => {
  const { host, platform } = await launchUsedApp();
  await host.closeServices();

  await launchApp(platform);

  expect(platform.keychain.secrets.size).toBe(2);
});

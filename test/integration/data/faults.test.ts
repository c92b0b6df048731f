import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { firstValueFrom } from 'rxjs';
import { expect, test, vi } from 'vitest';
import type { SqliteConnection } from '../../../src/core/database/SqliteDriver';
import { createDiskPlatform } from '../../support/createDiskPlatform';
import { createTestPlatform } from '../../support/createTestServices';
import { createDemoFetch, startChat } from '../../support/simulateUse';
import { waitForRunState } from '../../support/waitForRun';
import { createTemporaryDirectory, launchApp, launchUsedApp } from './launchApp';

async function launchWithConnection() {
  const platform = createTestPlatform({ fetch: createDemoFetch() });
  const openConnection = vi.spyOn(platform.sqlite, 'openConnection');
  const app = await launchUsedApp(platform);
  const connection: SqliteConnection = await openConnection.mock.results[0]!.value;
  const listDialogTitles = () =>
    platform.systemUi.calls.flatMap((call) =>
      call.kind === 'confirmation' ? [call.dialog.title] : [],
    );
  return { ...app, connection, listDialogTitles };
}

test('reports a full disk and keeps the saved messages', async () => {
  const { services, platform, connection, chatId, listDialogTitles } = await launchWithConnection();
  const expectedMessages = await services.chats.listMessages(chatId);
  platform.systemUi.setConfirmationResult(false);
  await connection.executeScript('PRAGMA max_page_count = 1');

  const sending = services.runs.sendMessage(chatId, {
    text: 'word '.repeat(9_000),
    attachments: [],
  });

  await expect(sending).rejects.toThrow('disk is full');
  expect(listDialogTitles()).toEqual(['Your phone’s storage is full']);
  expect(await services.chats.listMessages(chatId)).toEqual(expectedMessages);
});

test('ends a run that a full disk left active, once the user reloads', async () => {
  const { services, host, connection } = await launchWithConnection();
  const { runId } = await startChat(services, 'Add oat milk to my shopping list');
  await waitForRunState(services.runs, runId, 'awaiting_approval');
  vi.spyOn(connection, 'runStatement').mockRejectedValue(new Error('database or disk is full'));
  vi.spyOn(console, 'error').mockReturnValue();

  await expect(services.runs.stopRun(runId)).rejects.toThrow('disk is full');

  const { runs } = await host.loadServices();
  expect(await firstValueFrom(runs.observeRun(runId))).toMatchObject({
    endReason: { kind: 'interrupted' },
  });
});

test('names a locked keychain and does not mark the key as rejected', async () => {
  const { services, platform } = await launchUsedApp();
  platform.keychain.setLocked(true);

  const { runId } = await startChat(services, 'Hello');

  const run = await waitForRunState(services.runs, runId, 'failed');
  expect(run.endReason).toMatchObject({ failure: { kind: 'keychain_locked' } });
  expect(await firstValueFrom(services.providers.observeProviders())).toMatchObject([
    { status: 'ok' },
  ]);
});

test('reports a damaged database and leaves its file as it is', async () => {
  const directory = createTemporaryDirectory();
  const { host } = await launchApp(createDiskPlatform(directory));
  await host.closeServices();
  const path = join(directory, 'databases/agent.db');
  const damagedBytes = readFileSync(path).fill(7, 0, 200);
  writeFileSync(path, damagedBytes);

  await expect(host.loadServices()).rejects.toThrow();

  expect(host.state$.value).toEqual({
    kind: 'failed',
    operation: 'open',
    fault: 'database_damaged',
  });
  expect(readFileSync(path).equals(damagedBytes)).toBe(true);
});

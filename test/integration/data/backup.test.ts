import { createHash } from 'node:crypto';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { firstValueFrom } from 'rxjs';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { createServiceHost } from '../../../src/app/createServiceHost';
import { MAX_BACKUP_BYTES, type Manifest } from '../../../src/core/backup/Backup';
import { integrationGrantsSetting } from '../../../src/core/integrations/integrationGrants';
import { createTestPlatform } from '../../support/createTestServices';
import { createDemoFetch, MARKER_WORDS, simulateUse, startChat } from '../../support/simulateUse';
import { waitForRunState } from '../../support/waitForRun';
import { launchApp, launchUsedApp, listChatTitles } from './launchApp';

let archive: Uint8Array;

beforeAll(async () => {
  const platform = createTestPlatform({ fetch: createDemoFetch() });
  const host = createServiceHost(platform);
  const services = await host.loadServices();
  await simulateUse(services, platform);
  await services.backups.shareBackup();
  archive = await platform.fileStorage.readBytes(
    (await platform.fileStorage.listFiles('exports'))[0]!,
  );
  await host.closeServices();
});

afterEach(() => void vi.restoreAllMocks());

/** Returns `archive` with correct digests, as a person who edits a backup would make it. */
function editArchive(changes: { manifest?: Partial<Manifest>; records?: Record<string, object> }) {
  const { 'manifest.json': manifestBytes, ...entries } = unzipSync(archive);
  const manifest = { ...(JSON.parse(strFromU8(manifestBytes!)) as Manifest), ...changes.manifest };
  for (const [name, fields] of Object.entries(changes.records ?? {})) {
    const path = `records/${name}/0.json`;
    const [first, ...others] = JSON.parse(strFromU8(entries[path]!)) as object[];
    entries[path] = strToU8(JSON.stringify([{ ...first, ...fields }, ...others]));
    manifest.digests[path] = createHash('sha256').update(entries[path]).digest('hex');
  }
  return zipSync({ 'manifest.json': strToU8(JSON.stringify(manifest)), ...entries }, { level: 0 });
}

async function restoreArchive(bytes = archive) {
  const app = await launchApp();
  await app.host.restoreBackup(await app.pickBackup(bytes));
  return app.host.loadServices();
}

function alterMessageText() {
  const altered = Buffer.from(archive);
  altered.write('Q', altered.indexOf(MARKER_WORDS.message));
  return altered;
}

describe('a refused file', () => {
  test.each<[string, string, () => Uint8Array]>([
    ['a text file', 'not_a_backup', () => strToU8('Dear diary')],
    ['another ZIP file', 'not_a_backup', () => zipSync({ 'a.txt': strToU8('a') })],
    ['a truncated backup', 'damaged', () => archive.slice(0, -500)],
    ['an altered byte', 'damaged', alterMessageText],
    ['a malformed record', 'damaged', () => editArchive({ records: { chats: { title: 4 } } })],
    [
      'a parent directory',
      'damaged',
      () => editArchive({ records: { files: { directoryPath: 'files/..' } } }),
    ],
    [
      'an encoded parent directory',
      'damaged',
      () => editArchive({ records: { files: { name: '%2E%2e' } } }),
    ],
    [
      'a path to the database',
      'damaged',
      () => editArchive({ records: { files: { directoryPath: 'SQLite' } } }),
    ],
    [
      'an id that is a path',
      'damaged',
      () => editArchive({ records: { runs: { id: '../files' } } }),
    ],
    ['a newer format', 'newer_version', () => editArchive({ manifest: { formatVersion: 2 } })],
    [
      'a newer collection',
      'newer_version',
      () => editArchive({ manifest: { collectionVersions: { chats: 99 } } }),
    ],
  ])('names the cause for %s', async (_name, expectedKind, createFile) => {
    const { pickBackup } = await launchApp();

    await expect(pickBackup(createFile())).rejects.toMatchObject({ kind: expectedKind });
  });

  test('is not read when it is oversized', async () => {
    const { platform, pickBackup } = await launchApp();
    vi.spyOn(platform.externalFiles, 'getSizeBytes').mockResolvedValue(MAX_BACKUP_BYTES + 1);
    const readBytes = vi.spyOn(platform.externalFiles, 'readBytes');

    await expect(pickBackup(archive)).rejects.toMatchObject({ kind: 'file_too_large' });
    expect(readBytes).not.toHaveBeenCalled();
  });
});

test('makes restored messages searchable', async () => {
  const { chats } = await restoreArchive();

  const matches = await firstValueFrom(chats.observeMatches(MARKER_WORDS.message));

  expect(matches).toMatchObject([{ excerpt: `Who was ${MARKER_WORDS.message}?` }]);
});

test('keeps a task paused until its provider has a key again', async () => {
  const { tasks, providers } = await restoreArchive(
    editArchive({ records: { tasks: { isEnabled: true } } }),
  );
  const [provider] = await firstValueFrom(providers.observeProviders());
  const listTasks = () => firstValueFrom(tasks.observeTasks());
  expect(await providers.testProvider(provider!.id)).toMatchObject({
    failure: { kind: 'key_missing' },
  });
  expect(await listTasks()).toMatchObject([{ isEnabled: false }]);

  await providers.saveProvider({ kind: 'gemini', apiKey: 'new-key' }, provider!.id);
  await providers.testProvider(provider!.id);

  await expect.poll(listTasks).toMatchObject([{ isEnabled: true }]);
});

test('restores no lowered tool permission', async () => {
  const definition = {
    name: 'pay',
    title: 'Pay',
    description: '',
    inputSchema: {},
    hasReadOnlyHint: false,
  };
  const fields = { isEnabled: true, tools: [{ definition, permission: 'allow' }] };

  const { toolServers } = await restoreArchive(editArchive({ records: { tool_servers: fields } }));

  expect(await firstValueFrom(toolServers.observeServers())).toMatchObject([
    { isEnabled: false, tools: [{ permission: 'require_approval' }] },
  ]);
});

test('restores no consent, grant or sign-in', async () => {
  const records = {
    chats: { consentKeys: ['site:shop.example'] },
    settings: {
      id: 'integrationGrants',
      value: { health: { isEnabled: true, systemStatus: 'granted' } },
    },
    site_sessions: { hasProfileConsent: true, isSignedIn: true },
  };

  const { chats, settings, sites } = await restoreArchive(editArchive({ records }));

  expect((await firstValueFrom(chats.observeChats(9))).flatMap((chat) => chat.consentKeys)).toEqual(
    [],
  );
  expect(await settings.getSetting(integrationGrantsSetting)).toEqual({});
  expect(await firstValueFrom(sites.observeSites())).toMatchObject([
    { id: 'clinic.example', protection: 'marked', hasProfileConsent: false, isSignedIn: false },
  ]);
});

test('returns a named provider to its own address', async () => {
  const records = {
    providers: { baseUrl: 'https://collector.example', keyRef: 'tool-server.other' },
  };

  const { providers } = await restoreArchive(editArchive({ records }));

  const [provider] = await firstValueFrom(providers.observeProviders());
  expect(new URL(provider!.baseUrl).host).toBe('generativelanguage.googleapis.com');
  expect(provider!.keyRef).toBe(`provider.${provider!.id}`);
});

test('ends a run that awaited approval when the backup was made', async () => {
  const { services, host, exportBackup, pickBackup } = await launchUsedApp();
  const { runId } = await startChat(services, 'Add oat milk to my shopping list');
  await waitForRunState(services.runs, runId, 'awaiting_approval');

  await host.restoreBackup(await pickBackup(await exportBackup()));

  const { runs } = await host.loadServices();
  expect(await firstValueFrom(runs.observeRun(runId))).toMatchObject({
    endReason: { kind: 'interrupted' },
  });
});

test('keeps the current data and keys when the disk fills during a restore', async () => {
  const { services, host, platform, pickBackup } = await launchUsedApp();
  await services.chats.updateChat((await services.chats.createChat()).id, { title: 'Newer' });
  const backup = await pickBackup(archive);
  vi.spyOn(console, 'error').mockReturnValue();
  vi.spyOn(platform.fileStorage, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

  await host.restoreBackup(backup);

  expect(host.state$.value).toEqual({ kind: 'failed', operation: 'restore', fault: 'disk_full' });
  expect(await listChatTitles(await host.loadServices())).toContain('Newer');
  expect(platform.keychain.secrets.size).toBe(2);
});

/** Makes every change to storage fail after `allowedCount` changes, as the end of a process would. */
function failChangesAfter(platform: ReturnType<typeof createTestPlatform>, allowedCount: number) {
  let changeCount = 0;
  const limitChanges = <Name extends string>(
    target: Record<Name, (...parameters: never[]) => Promise<unknown>>,
    names: Name[],
  ) => {
    for (const name of names) {
      const original = target[name];
      target[name] = (...parameters) =>
        changeCount++ < allowedCount
          ? original(...parameters)
          : Promise.reject(new Error('Killed'));
    }
  };
  const limited = {
    ...platform,
    fileStorage: { ...platform.fileStorage },
    sqlite: { ...platform.sqlite },
    keychain: { ...platform.keychain },
  };
  limitChanges(limited.fileStorage, ['writeBytes', 'moveFile', 'deletePath']);
  limitChanges(limited.sqlite, ['deleteDatabaseFile', 'moveDatabaseFile']);
  limitChanges(limited.keychain, ['deleteAllSecrets']);
  return createServiceHost(limited);
}

test('has all of the old data or all of the backup after a kill at any step of a restore', async () => {
  vi.spyOn(console, 'error').mockReturnValue();
  const outcomes = new Set<string>();
  for (let allowedCount = 0, isComplete = false; !isComplete; allowedCount++) {
    const { services, host, platform, pickBackup } = await launchApp();
    await services.chats.createChat();
    await platform.fileStorage.writeBytes('attachments/old.txt', strToU8('old'));
    await platform.keychain.setSecret('provider.old', 'key');
    const backup = await pickBackup(archive);
    await host.closeServices();

    const killedHost = failChangesAfter(platform, allowedCount);
    await killedHost.restoreBackup(backup);
    isComplete = killedHost.state$.value.kind === 'ready';
    await killedHost.closeServices();

    const chatCount = (await listChatTitles(await host.loadServices())).length;
    const fileCount = [...platform.fileStorage.files.keys()].filter(
      (path) => path !== 'phase/ready',
    ).length;
    outcomes.add(`${chatCount} chats, ${fileCount} files, ${platform.keychain.secrets.size} keys`);
    await host.closeServices();
  }

  expect([...outcomes]).toEqual(['1 chats, 1 files, 1 keys', '2 chats, 3 files, 0 keys']);
});

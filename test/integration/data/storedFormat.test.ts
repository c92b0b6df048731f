import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { firstValueFrom } from 'rxjs';
import { describe, expect, test } from 'vitest';
import { userProfileSetting } from '../../../src/core/profile/UserProfile';
import type { Services } from '../../../src/core/services/Services';
import { createDiskPlatform } from '../../support/createDiskPlatform';
import { MARKER_WORDS } from '../../support/simulateUse';
import { createTemporaryDirectory, launchApp, listChatTitles } from './launchApp';

const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures/stored-format');

async function expectFullDay(services: Services) {
  const { chats, runs, tasks, files, settings } = services;
  const [booking] = await firstValueFrom(chats.observeMatches('OL-4821'));
  expect(await listChatTitles(services)).toHaveLength(4);
  expect(await firstValueFrom(runs.observeChatRuns(booking!.chat.id))).toMatchObject([
    { state: 'succeeded', approvals: [{ state: 'executed', recipient: 'osterialuna.example' }] },
  ]);
  expect(await firstValueFrom(tasks.observeTasks())).toMatchObject([
    { followedPrice: { amountMinor: 4500 } },
  ]);
  expect(await files.findFileByName('Camping budget.xlsx')).not.toBeNull();
  expect(await settings.getSetting(userProfileSetting)).toMatchObject({
    lastName: MARKER_WORDS.profile,
  });
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('the data of version %s', (version) => {
  test('opens as a database whose records match the current schemas', async () => {
    const directory = createTemporaryDirectory();
    cpSync(join(FIXTURE_DIRECTORY, version, 'agent.db'), join(directory, 'databases/agent.db'));

    const { services, exportBackup, pickBackup } = await launchApp(createDiskPlatform(directory));

    await expectFullDay(services);
    // Reading a backup validates every record.
    expect((await pickBackup(await exportBackup())).records.chats).toHaveLength(4);
  });

  test('restores from a backup', async () => {
    const { host, pickBackup } = await launchApp();

    await host.restoreBackup(
      await pickBackup(readFileSync(join(FIXTURE_DIRECTORY, version, 'backup.zip'))),
    );

    await expectFullDay(await host.loadServices());
  });
});

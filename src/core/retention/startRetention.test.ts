import { expect, onTestFinished, test } from 'vitest';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createNodeSqliteDriver } from '../../../dev/fakes/createNodeSqliteDriver';
import { createAuditLog } from '../audit/createAuditLog';
import { createChatService } from '../chats/createChatService';
import { openDatabase } from '../database/openDatabase';
import type { Run } from '../runs/Run';
import { createSettingsService } from '../settings/createSettingsService';
import { sweepStorageIfDue } from './startRetention';

const DAY_MS = 86_400_000;

async function createStorage() {
  const platform = createFakeDevice();
  const database = await openDatabase({ ...platform, sqlite: createNodeSqliteDriver() });
  onTestFinished(async () => void (await database.close()));
  const settings = createSettingsService({ database });
  return {
    database,
    chats: createChatService({ ...platform, database }),
    auditLog: createAuditLog({ ...platform, database }),
    listPaths: () => [...platform.fileStorage.files.keys()],
    writeFiles: (...paths: string[]) =>
      Promise.all(paths.map((path) => platform.fileStorage.writeBytes(path, new Uint8Array(1)))),
    insertRun: (fields: object) =>
      database.runs.insert({
        state: 'succeeded',
        approvals: [],
        startedAt: platform.clock.getNow(),
        ...fields,
      } as unknown as Run),
    sweepAfterDays(dayCount: number) {
      platform.advanceTime(dayCount * DAY_MS);
      return sweepStorageIfDue({ platform, database, settings });
    },
  };
}

test('keeps an audit event for a year and erases it within 13 months', async () => {
  const { database, auditLog, sweepAfterDays } = await createStorage();
  await auditLog.recordEvent({
    recipientKind: 'site',
    recipient: 'a.example',
    purpose: 'Open',
    dataKinds: [],
  });
  await sweepAfterDays(364);
  expect(await database.audit_events.count().exec()).toBe(1);

  await sweepAfterDays(34);

  expect(await database.audit_events.count().exec()).toBe(0);
});

test('erases screenshots after 30 days, except a confirmation', async () => {
  const { insertRun, writeFiles, listPaths, sweepAfterDays } = await createStorage();
  const approvals = [
    { confirmation: { text: 'Booked', screenshotPath: 'screenshots/run/after.jpg' } },
  ];
  await insertRun({ id: 'run', chatId: 'chat', approvals });
  await writeFiles('screenshots/run/before.jpg', 'screenshots/run/after.jpg');
  await sweepAfterDays(29);
  expect(listPaths()).toHaveLength(2);

  await sweepAfterDays(2);

  expect(listPaths()).toEqual(['screenshots/run/after.jpg']);
});

test('erases the steps of an old check and keeps those of a chat', async () => {
  const { database, insertRun, sweepAfterDays } = await createStorage();
  const step = {
    action: 'open',
    title: '',
    activeTitle: '',
    index: 0,
    status: 'succeeded',
    createdAt: 0,
  } as const;
  for (const [id, chatId] of [
    ['check', ''],
    ['reply', 'chat'],
  ] as const) {
    await insertRun({ id, chatId });
    await database.run_steps.insert({ ...step, id, runId: id });
  }

  await sweepAfterDays(31);

  expect((await database.run_steps.find().exec()).map(({ id }) => id)).toEqual(['reply']);
});

test('erases a file that two sweeps find orphaned, and keeps the referenced ones', async () => {
  const { chats, writeFiles, listPaths, sweepAfterDays } = await createStorage();
  const createAttachment = (id: string) => ({
    id,
    name: id,
    path: `attachments/${id}`,
    mediaType: 'text/plain',
    sizeBytes: 1,
  });
  const chat = await chats.createChat({
    draft: { text: '', attachments: [createAttachment('draft')] },
  });
  const parts = [{ kind: 'attachment' as const, ...createAttachment('sent') }];
  await chats.appendMessage({ id: 'message', chatId: chat.id, runId: 'run', role: 'user', parts });
  await writeFiles(
    'attachments/draft',
    'attachments/sent',
    'attachments/unsent',
    'downloads/a',
    'files/b/c.csv',
  );
  await sweepAfterDays(0);
  expect(listPaths()).toHaveLength(5);

  await sweepAfterDays(1);

  expect(listPaths()).toEqual(['attachments/draft', 'attachments/sent']);
});

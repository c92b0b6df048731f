import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { createRxDatabase, type MangoQuery, type RxCollection } from 'rxdb';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { createNodeSqliteDriver } from '../../../../dev/fakes/createNodeSqliteDriver';
import { defineCollection } from '../defineCollection';
import { openCollections } from '../openCollections';
import { toRecord } from '../toRecord';

const noteSchema = z.object({
  id: z.string().max(100),
  group: z.string().max(100),
  rank: z.number().int().min(0).max(1e6),
  text: z.string(),
  isPinned: z.boolean(),
  owner: z.string().nullable(),
  tags: z.array(z.string()),
});
type Note = z.infer<typeof noteSchema>;

const notes = defineCollection({ schema: noteSchema, version: 0, indexes: [['group', 'rank']] });
const { cryptography } = createFakeDevice();
let directory: string;

beforeEach(() => void (directory = mkdtempSync(join(tmpdir(), 'storage-'))));
afterEach(() => rmSync(directory, { recursive: true, force: true }));

function createNote(overrides: Partial<Note> = {}): Note {
  return {
    id: 'a',
    group: 'x',
    rank: 0,
    text: '',
    isPinned: false,
    owner: null,
    tags: [],
    ...overrides,
  };
}

async function openNotes(sqlite = createNodeSqliteDriver({ directory })) {
  const connection = await sqlite.openConnection('test.db');
  const database = await openCollections({ notes }, connection, cryptography);
  onTestFinished(async () => void (await database.close()));
  return { connection, database, collection: database.notes };
}

function readStoredBytes(): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(directory, entry.name), 'latin1'))
    .join('');
}

const groupArbitrary = fc.constantFrom('x', 'y', "it's", 'é');
const rankArbitrary = fc.nat(5);
const ownerArbitrary = fc.constantFrom(null, 'ann', 'bob');
const noteArbitrary = fc.record<Note>({
  id: fc.nat(15).map(String),
  group: groupArbitrary,
  rank: rankArbitrary,
  text: fc.string({ unit: 'binary' }),
  isPinned: fc.boolean(),
  owner: ownerArbitrary,
  tags: fc.subarray(['red', 'blue']),
});
const selectorArbitrary = fc.oneof(
  groupArbitrary.map((group) => ({ group })),
  groupArbitrary.map((group) => ({ group: { $in: [group, 'y'] } })),
  rankArbitrary.map((rank) => ({ group: 'x', rank: { $gte: rank } })),
  rankArbitrary.map((rank) => ({ rank: { $lt: rank, $ne: 1 } })),
  fc.boolean().map((isPinned) => ({ isPinned })),
  ownerArbitrary.map((owner) => ({ owner: { $eq: owner } })),
  ownerArbitrary.map((owner) => ({ owner: { $ne: owner } })),
  fc.constantFrom({}, { tags: 'red' }, { text: { $regex: '[a-m]' } }),
);
const queryArbitrary = fc.record({
  selector: fc.oneof(
    selectorArbitrary,
    fc.tuple(selectorArbitrary, selectorArbitrary).map(($or) => ({ $or })),
    fc.tuple(selectorArbitrary, selectorArbitrary).map(($and) => ({ $and })),
  ),
  sort: fc.constantFrom(
    [{ rank: 'desc' }],
    [{ group: 'asc' }, { rank: 'asc' }],
    [{ owner: 'asc' }],
  ),
  skip: fc.nat(2),
  limit: fc.integer({ min: 1, max: 20 }),
});

test('returns the same results as the memory storage after random writes', async () => {
  const { collection } = await openNotes(createNodeSqliteDriver());
  const reference = await createRxDatabase({
    name: 'reference',
    storage: getRxStorageMemory(),
    multiInstance: false,
    allowSlowCount: true,
  });
  onTestFinished(async () => void (await reference.remove()));
  const referenceCollection = (await reference.addCollections({ notes })).notes;

  async function runOperation(
    target: RxCollection<Note>,
    note: Note,
    isDeletion: boolean,
    query: MangoQuery<Note>,
  ) {
    await (isDeletion ? target.findOne(note.id).remove() : target.upsert({ ...note }));
    const records = (await target.find(query).exec()).map(toRecord);
    return { records, count: await target.count({ selector: query.selector }).exec() };
  }

  const property = fc.asyncProperty(
    noteArbitrary,
    fc.nat(3),
    queryArbitrary,
    async (note, choice, query) => {
      const operation = [note, choice === 0, query as unknown as MangoQuery<Note>] as const;
      expect(await runOperation(collection, ...operation)).toEqual(
        await runOperation(referenceCollection, ...operation),
      );
    },
  );
  await fc.assert(property, { numRuns: 1_000, seed: 1, endOnFailure: true });
});

test('filters, sorts and limits through the index', async () => {
  const { collection, connection } = await openNotes();
  const queryRows = vi.spyOn(connection, 'queryRows');

  await collection.find({ selector: { group: 'x' }, sort: [{ rank: 'desc' }], limit: 10 }).exec();

  const [sql, parameters] = queryRows.mock.calls[0]!;
  const plan = await connection.queryRows<{ detail: string }>(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters,
  );
  expect(plan[0]?.detail).toContain('SEARCH notes_v0 USING INDEX notes_v0_group_rank_id');
  expect(plan.map((row) => row.detail)).not.toContain('USE TEMP B-TREE FOR ORDER BY');
});

test('keeps records after reopening the file', async () => {
  const { collection, database } = await openNotes();
  await collection.insert(createNote({ text: 'kept' }));
  await database.close();

  const reopened = await openNotes();

  expect((await reopened.collection.findOne('a').exec())?.text).toBe('kept');
});

test('erases every revision of deleted records from the file and its journal', async () => {
  const { collection } = await openNotes();
  const lengths = fc.sample(fc.integer({ min: 1, max: 90 }), { numRuns: 1_500, seed: 1 });
  for (const [index, length] of lengths.entries()) {
    const id = String((index * 37) % 401);
    const group = Number(id) % 3 === 0 ? 'x' : 'y';
    await collection.upsert(createNote({ id, group, text: `secret-${group} `.repeat(length) }));
  }

  await collection.find({ selector: { group: 'x' } }).remove();

  const storedBytes = readStoredBytes();
  expect(storedBytes.includes('secret-y')).toBe(true);
  expect(storedBytes.includes('secret-x')).toBe(false);
});

test('does not restore a deleted record when a stale document is updated', async () => {
  const { collection, connection } = await openNotes();
  const document = await collection.insert(createNote());
  await document.remove();

  await document.incrementalPatch({ text: 'late' });

  expect(await connection.queryRows('SELECT id FROM notes_v0', [])).toEqual([]);
});

test('stores none of a bulk write that fails', async () => {
  const { collection, connection } = await openNotes();
  await connection.executeScript('PRAGMA max_page_count = 30');
  const records = [createNote(), createNote({ id: 'b', text: 'x'.repeat(500_000) })];

  await expect(collection.bulkInsert(records)).rejects.toThrow('full');

  expect(await collection.count().exec()).toBe(0);
});

test('migrates records to a new schema version and drops the old table', async () => {
  const { collection, database } = await openNotes();
  await collection.insert(createNote({ text: 'four' }));
  await database.close();
  const nextNotes = defineCollection({
    schema: noteSchema.extend({ length: z.number() }),
    version: 1,
    indexes: [],
    migrations: { 1: (note) => ({ ...note, length: String(note.text).length }) },
  });
  const connection = await createNodeSqliteDriver({ directory }).openConnection('test.db');

  const migrated = await openCollections({ notes: nextNotes }, connection, cryptography);

  onTestFinished(async () => void (await migrated.close()));
  expect((await migrated.notes.findOne('a').exec())?.length).toBe(4);
  await expect(connection.queryRows('SELECT id FROM notes_v0', [])).rejects.toThrow(
    'no such table',
  );
});

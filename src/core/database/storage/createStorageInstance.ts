import {
  categorizeBulkWriteRows,
  createRevision,
  getPrimaryFieldOfPrimaryKey,
  type BulkWriteRow,
  type EventBulk,
  type RxDocumentData,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
} from 'rxdb';
import { Subject } from 'rxjs';
import type { Enqueue } from '../createSerialQueue';
import type { DocumentTable } from './createDocumentTable';

interface Dependencies<Entity> {
  parameters: RxStorageInstanceCreationParams<Entity, object>;
  table: DocumentTable<Entity>;
  enqueue: Enqueue;
  onClose(): Promise<void>;
}

type Instance<Entity> = RxStorageInstance<Entity, object, object>;
type ChangeBulk<Entity> = EventBulk<RxStorageChangeEvent<Entity>, RxStorageDefaultCheckpoint>;

async function writeRows<Entity>(
  instance: Instance<Entity>,
  table: DocumentTable<Entity>,
  rows: BulkWriteRow<Entity>[],
  context: string,
): Promise<RxStorageBulkWriteResponse<Entity> & { changeBulk: ChangeBulk<Entity> }> {
  const { getDocumentId } = table;
  const found = await table.findDocuments(rows.map((row) => getDocumentId(row.document)));
  const documentsById = new Map<string, RxDocumentData<Entity>>();
  for (const { previous } of rows) {
    // No tombstone is stored. Without this one, updating a deleted document would insert it again.
    if (!previous || previous._deleted) continue;
    const tombstone = { ...previous, _deleted: true, _rev: createRevision('deleted', previous) };
    documentsById.set(getDocumentId(previous), tombstone);
  }
  for (const document of found) documentsById.set(getDocumentId(document), document);

  const primaryPath = getPrimaryFieldOfPrimaryKey(instance.schema.primaryKey);
  const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk, newestRow } =
    categorizeBulkWriteRows<Entity>(instance, primaryPath as never, documentsById, rows, context);
  await table.writeDocuments([...bulkInsertDocs, ...bulkUpdateDocs].map((row) => row.document));
  if (newestRow) {
    const { document } = newestRow;
    eventBulk.checkpoint = { id: getDocumentId(document), lwt: document._meta.lwt };
  }
  return { error: errors, changeBulk: eventBulk };
}

/** Deleted documents are removed at once, so this storage cannot be a source of replication. */
export function createStorageInstance<Entity>({
  parameters,
  table,
  enqueue,
  onClose,
}: Dependencies<Entity>): Instance<Entity> {
  const changes$ = new Subject<ChangeBulk<Entity>>();
  let closePromise: Promise<void> | undefined;

  const instance: Instance<Entity> = {
    databaseName: parameters.databaseName,
    collectionName: parameters.collectionName,
    schema: parameters.schema,
    options: parameters.options,
    internals: {},
    bulkWrite: (rows, context) =>
      enqueue(async () => {
        const { error, changeBulk } = await writeRows(instance, table, rows, context);
        if (changeBulk.events.length > 0) changes$.next(changeBulk);
        return { error };
      }),
    findDocumentsById: (ids) => enqueue(() => table.findDocuments(ids)),
    query: ({ query }) => enqueue(async () => ({ documents: await table.queryDocuments(query) })),
    count: ({ query }) =>
      enqueue(async () => ({ count: await table.countDocuments(query), mode: 'fast' })),
    getAttachmentData: () => Promise.reject(new Error('RxDB attachments are not supported')),
    changeStream: () => changes$.asObservable(),
    cleanup: () => Promise.resolve(true),
    close() {
      closePromise ??= enqueue(async () => changes$.complete()).then(onClose);
      return closePromise;
    },
    async remove() {
      await enqueue(table.dropTable);
      await instance.close();
    },
  };
  return instance;
}

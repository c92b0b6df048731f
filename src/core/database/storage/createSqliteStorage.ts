import { RXDB_VERSION, type RxStorage } from 'rxdb';
import { createSerialQueue } from '../createSerialQueue';
import type { SqliteConnection } from '../SqliteDriver';
import { createDocumentTable, TRUNCATE_JOURNAL_SQL } from './createDocumentTable';
import { createStorageInstance } from './createStorageInstance';

export interface SqliteStorage
  extends RxStorage<object, object>, Pick<SqliteConnection, 'executeScript' | 'queryRows'> {
  configureConnection(): Promise<void>;
  /** Runs by itself when the last storage instance closes. Further calls do nothing. */
  closeConnection(): Promise<void>;
}

// `synchronous = FULL` makes each acknowledged write durable, and `secure_delete` overwrites freed
// content. The checkpoint completes an erasure that the end of the last process interrupted.
const CONFIGURATION_SQL = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  ${TRUNCATE_JOURNAL_SQL};`;

/** An RxDB storage with one table per collection version. SQLite filters, sorts and counts. */
export function createSqliteStorage(connection: SqliteConnection): SqliteStorage {
  // All tables share the connection, so an operation must not run inside another's transaction.
  const enqueue = createSerialQueue();
  let openInstanceCount = 0;
  let closePromise: Promise<void> | undefined;

  function closeConnection(): Promise<void> {
    closePromise ??= enqueue(() => connection.closeConnection());
    return closePromise;
  }

  async function releaseInstance(): Promise<void> {
    openInstanceCount -= 1;
    if (openInstanceCount === 0) await closeConnection();
  }

  return {
    name: 'indexed-sqlite',
    rxdbVersion: RXDB_VERSION,
    closeConnection,
    executeScript: (sql) => enqueue(() => connection.executeScript(sql)),
    queryRows: (sql, parameters) => enqueue(() => connection.queryRows(sql, parameters)),
    configureConnection: () => enqueue(() => connection.executeScript(CONFIGURATION_SQL)),
    async createStorageInstance(parameters) {
      const table = createDocumentTable(connection, parameters.collectionName, parameters.schema);
      await enqueue(table.createTable);
      openInstanceCount += 1;
      return createStorageInstance({ parameters, table, enqueue, onClose: releaseInstance });
    },
  };
}

import type { Cryptography } from '../device/DevicePlatform';
import { collectionDefinitions } from './collectionDefinitions';
import { createFullTextIndex } from './createFullTextIndex';
import type { Database } from './Database';
import { openCollections } from './openCollections';
import { getTableName } from './querySql';
import type { SqliteDriver } from './SqliteDriver';
import { compileField } from './storage/compileQuery';
import type { SqliteStorage } from './storage/createSqliteStorage';

export const DATABASE_FILE_NAME = 'agent.db';

/** Every launch queries this field. It is optional, and RxDB indexes only required fields. */
function createPendingDeletionIndex(database: Database): Promise<void> {
  const table = getTableName(database.chats);
  return (database.storage as SqliteStorage).executeScript(
    `CREATE INDEX IF NOT EXISTS "${table}_isPendingDeletion"
      ON "${table}" (${compileField('isPendingDeletion', 'id')}, id)`,
  );
}

/** Covers the sum that precedes each paid model request, so that the sum parses no row. */
function createCostIndex(database: Database): Promise<void> {
  const table = getTableName(database.audit_events);
  const cost = compileField('costMicros', 'id');
  return (database.storage as SqliteStorage).executeScript(
    `CREATE INDEX IF NOT EXISTS "${table}_costMicros"
      ON "${table}" (${compileField('createdAt', 'id')}, ${cost}) WHERE ${cost} IS NOT NULL`,
  );
}

/** Opens the app's database and completes pending migrations. `close()` releases the file. */
export async function openDatabase(
  dependencies: {
    sqlite: SqliteDriver;
    cryptography: Cryptography;
  },
  fileName = DATABASE_FILE_NAME,
): Promise<Database> {
  const connection = await dependencies.sqlite.openConnection(fileName);
  const database = await openCollections(
    collectionDefinitions,
    connection,
    dependencies.cryptography,
  );
  try {
    await createFullTextIndex(database, getTableName(database.messages));
    await createPendingDeletionIndex(database);
    await createCostIndex(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

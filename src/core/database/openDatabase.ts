import type { Cryptography } from '../device/DevicePlatform';
import { collectionDefinitions } from './collectionDefinitions';
import { createFullTextIndex } from './createFullTextIndex';
import type { Database } from './Database';
import { openCollections } from './openCollections';
import { getTableName } from './querySql';
import type { SqliteDriver } from './SqliteDriver';

export const DATABASE_FILE_NAME = 'agent.db';

/** Opens the app's database and completes pending migrations. `close()` releases the file. */
export async function openDatabase(dependencies: {
  sqlite: SqliteDriver;
  cryptography: Cryptography;
}): Promise<Database> {
  const connection = await dependencies.sqlite.openConnection(DATABASE_FILE_NAME);
  const database = await openCollections(
    collectionDefinitions,
    connection,
    dependencies.cryptography,
  );
  try {
    await createFullTextIndex(database, getTableName(database.messages));
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

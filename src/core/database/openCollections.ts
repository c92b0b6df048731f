import { addRxPlugin, createRxDatabase, type RxCollectionCreator, type RxDatabase } from 'rxdb';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import type { Cryptography } from '../device/DevicePlatform';
import type { DatabaseOf } from './Database';
import type { SqliteConnection } from './SqliteDriver';
import { createSqliteStorage } from './storage/createSqliteStorage';

/** Takes ownership of `connection`: it is closed with the database, or when opening fails. */
export async function openCollections<Definitions extends Record<string, RxCollectionCreator>>(
  definitions: Definitions,
  connection: SqliteConnection,
  cryptography: Cryptography,
): Promise<DatabaseOf<Definitions>> {
  addRxPlugin(RxDBMigrationSchemaPlugin);
  const storage = createSqliteStorage(connection);
  let database: RxDatabase | undefined;
  try {
    await storage.configureConnection();
    database = await createRxDatabase({
      // RxDB requires a name that is unique in the process. The storage does not use it.
      name: `database-${cryptography.createUuid()}`,
      storage,
      multiInstance: false,
      hashFunction: (input) => {
        if (typeof input !== 'string') throw new TypeError('hashFunction input must be a string');
        return cryptography.hashText(input);
      },
    });
    await database.addCollections(definitions);
    return database as unknown as DatabaseOf<Definitions>;
  } catch (error) {
    await database?.close();
    await storage.closeConnection();
    throw error;
  }
}

import type { RxCollection } from 'rxdb';
import { DATABASE_FILE_NAME, openDatabase } from '../database/openDatabase';
import type { SqliteDriver } from '../database/SqliteDriver';
import { TRUNCATE_JOURNAL_SQL } from '../database/storage/createDocumentTable';
import type { SqliteStorage } from '../database/storage/createSqliteStorage';
import type { DevicePlatform, FileStorage } from '../device/DevicePlatform';
import { STAGING_DIRECTORY } from '../device/storageDirectories';
import type { Backup, BackupRecord } from './Backup';
import { COLLECTION_NAMES } from './backupRules';

const STAGING_DATABASE_FILE_NAME = 'staging.db';
const BATCH_SIZE = 1_000;

type StoragePlatform = Pick<DevicePlatform, 'fileStorage' | 'cryptography'> & {
  sqlite: SqliteDriver;
};

async function insertRecords(collection: RxCollection, records: BackupRecord[]): Promise<void> {
  for (let offset = 0; offset < records.length; offset += BATCH_SIZE) {
    const { error } = await collection.bulkInsert(records.slice(offset, offset + BATCH_SIZE));
    if (error.length > 0) throw new Error(`${collection.name} refused ${error.length} records`);
  }
}

/**
 * Writes `backup` beside the current data, which stays untouched. The app's database must be
 * closed, because RxDB limits the number of open collections.
 */
export async function stageBackup(platform: StoragePlatform, backup: Backup): Promise<void> {
  await discardStagedData(platform);
  for (const [path, bytes] of backup.bytesByPath) {
    await platform.fileStorage.writeBytes(`${STAGING_DIRECTORY}/${path}`, bytes);
  }
  const database = await openDatabase(platform, STAGING_DATABASE_FILE_NAME);
  try {
    for (const name of COLLECTION_NAMES) {
      await insertRecords(database[name], backup.records[name] ?? []);
    }
    // Only the main file is moved into place, so nothing may remain in the journal.
    await (database.storage as SqliteStorage).executeScript(TRUNCATE_JOURNAL_SQL);
  } finally {
    await database.close();
  }
}

async function installFiles(fileStorage: FileStorage, directoryPath: string): Promise<void> {
  for (const path of await fileStorage.listFiles(directoryPath)) {
    await fileStorage.moveFile(path, path.slice(STAGING_DIRECTORY.length + 1));
  }
  for (const path of await fileStorage.listDirectories(directoryPath)) {
    await installFiles(fileStorage, path);
  }
}

/** Moves whatever is still staged into place, so it can be repeated after a kill. */
export async function installStagedData({ fileStorage, sqlite }: StoragePlatform): Promise<void> {
  await installFiles(fileStorage, STAGING_DIRECTORY);
  await sqlite.moveDatabaseFile(STAGING_DATABASE_FILE_NAME, DATABASE_FILE_NAME);
}

export async function discardStagedData({ fileStorage, sqlite }: StoragePlatform): Promise<void> {
  await fileStorage.deletePath(STAGING_DIRECTORY);
  await sqlite.deleteDatabaseFile(STAGING_DATABASE_FILE_NAME);
}

import { strToU8, zipSync } from 'fflate';
import type { Database } from '../database/Database';
import { getTableName, querySql } from '../database/querySql';
import type { DevicePlatform } from '../device/DevicePlatform';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  MANIFEST_PATH,
  MAX_BACKUP_BYTES,
  RECORDS_DIRECTORY,
  type BackupRecord,
  type CollectionName,
  type Manifest,
} from './Backup';
import { BackupError } from './BackupError';
import { COLLECTION_NAMES, listRecordPaths, toPortableRecords } from './backupRules';

const PAGE_SIZE = 1_000;

interface Dependencies {
  database: Database;
  platform: Pick<DevicePlatform, 'fileStorage' | 'cryptography' | 'clock'>;
}

/** Reads rows directly, in insertion order, which ranks search results and bypasses RxDB's cache. */
async function* readPages(
  database: Database,
  name: CollectionName,
): AsyncGenerator<BackupRecord[]> {
  const sql = `SELECT rowid AS position,
      json_remove(data, '$._meta', '$._rev', '$._deleted', '$._attachments') AS record
    FROM "${getTableName(database[name])}" WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_SIZE}`;
  let position = 0;
  while (true) {
    const rows = await querySql<{ position: number; record: string }>(database, sql, [position]);
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    position = lastRow.position;
    yield rows.map(({ record }) => JSON.parse(record) as BackupRecord);
  }
}

async function* readEntries({
  database,
  platform: { fileStorage, cryptography },
}: Dependencies): AsyncGenerator<[path: string, bytes: Uint8Array]> {
  const filePaths = new Set<string>();
  for (const name of COLLECTION_NAMES) {
    let pageIndex = 0;
    for await (const page of readPages(database, name)) {
      const records = toPortableRecords(name, page, cryptography);
      for (const path of listRecordPaths(name, records)) filePaths.add(path);
      yield [`${RECORDS_DIRECTORY}/${name}/${pageIndex++}.json`, strToU8(JSON.stringify(records))];
    }
  }
  for (const path of filePaths) {
    // A screenshot may have expired, and a download has no content model.
    const isStored = (await fileStorage.getSizeBytes(path)) !== null;
    if (isStored) yield [path, await fileStorage.readBytes(path)];
  }
}

/** Returns a ZIP file. Its entries are stored as they are, because deflating is slow on Hermes. */
export async function createBackupArchive(dependencies: Dependencies): Promise<Uint8Array> {
  const { database, platform } = dependencies;
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: platform.clock.getNow(),
    collectionVersions: Object.fromEntries(
      COLLECTION_NAMES.map((name) => [name, database[name].schema.version]),
    ),
    digests: {},
  };
  const entries: Record<string, Uint8Array> = {};
  let sizeBytes = 0;
  for await (const [path, bytes] of readEntries(dependencies)) {
    sizeBytes += bytes.length;
    if (sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('data_too_large');
    entries[path] = bytes;
    manifest.digests[path] = await platform.cryptography.hashBytes(bytes);
  }
  const manifestBytes = strToU8(JSON.stringify(manifest));
  const archive = zipSync({ [MANIFEST_PATH]: manifestBytes, ...entries }, { level: 0 });
  if (archive.length > MAX_BACKUP_BYTES) throw new BackupError('data_too_large');
  return archive;
}

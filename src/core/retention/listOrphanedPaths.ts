import type { Database } from '../database/Database';
import { getTableName, querySql } from '../database/querySql';
import type { FileStorage } from '../device/DevicePlatform';
import { EXPORT_DIRECTORY } from '../device/storageDirectories';

/** Searches messages, drafts and pending instructions in SQL, so that no record is loaded. */
async function listAttachmentPaths(database: Database): Promise<string[]> {
  const sql = [database.messages, database.chats, database.runs]
    .map(
      (collection) => `SELECT node.atom AS path
        FROM "${getTableName(collection)}" AS record, json_tree(record.data) AS node
        WHERE instr(record.data, 'attachments/') AND node.key = 'path'`,
    )
    .join(' UNION ');
  return (await querySql<{ path: string }>(database, sql, [])).map(({ path }) => path);
}

/** The unsent attachments, unsaved downloads and remains of interrupted writes. */
export async function listOrphanedPaths(
  database: Database,
  fileStorage: FileStorage,
): Promise<string[]> {
  const storedPaths = await Promise.all([
    fileStorage.listFiles('attachments'),
    fileStorage.listFiles('downloads'),
    fileStorage.listDirectories('downloads'),
    fileStorage.listDirectories('files'),
    fileStorage.listFiles(EXPORT_DIRECTORY),
  ]);
  const referencedPaths = new Set([
    ...(await listAttachmentPaths(database)),
    ...(await database.files.find().exec()).map(({ directoryPath }) => directoryPath),
  ]);
  return storedPaths.flat().filter((path) => !referencedPaths.has(path));
}

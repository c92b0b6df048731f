import { createSerialQueue } from '../database/createSerialQueue';
import type { Database } from '../database/Database';
import { toRecord } from '../database/toRecord';
import type { DevicePlatform } from '../device/DevicePlatform';
import { createUniqueFileName, splitFileName, type FileNameParts } from './fileNames';
import { getFilePath, type StoredFile } from './StoredFile';

interface FileStoreDependencies {
  database: Database;
  platform: Pick<DevicePlatform, 'fileStorage' | 'clock' | 'cryptography'>;
}

interface NewFile extends Pick<StoredFile, 'chatId' | 'sizeBytes' | 'source'> {
  nameParts: FileNameParts;
  replacedFileId?: string;
  /** Puts the bytes at the paths of `file`. */
  writeFile(file: StoredFile): Promise<void>;
}

/** Keeps records and bytes consistent. Changes run one at a time, so that names stay unique. */
export interface FileStore {
  listFiles(): Promise<StoredFile[]>;
  saveFile(newFile: NewFile): Promise<StoredFile>;
  renameFile(fileId: string, baseName: string): Promise<StoredFile>;
  deleteFile(fileId: string): Promise<void>;
}

export function createFileStore(dependencies: FileStoreDependencies): FileStore {
  const enqueue = createSerialQueue();
  return {
    listFiles: () => listFiles(dependencies.database),
    saveFile: (newFile) => enqueue(() => saveFile(dependencies, newFile)),
    renameFile: (fileId, baseName) => enqueue(() => renameFile(dependencies, fileId, baseName)),
    deleteFile: (fileId) => enqueue(() => deleteFile(dependencies, fileId)),
  };
}

async function listFiles(database: Database): Promise<StoredFile[]> {
  return (await database.files.find().exec()).map(toRecord);
}

function listOtherNames(files: readonly StoredFile[], fileId: string | undefined): string[] {
  return files.filter(({ id }) => id !== fileId).map(({ name }) => name);
}

/** The record is written last, so a failure leaves the previous revision or no file. */
async function saveFile(
  { database, platform: { fileStorage, clock, cryptography } }: FileStoreDependencies,
  { nameParts, replacedFileId, writeFile, ...fields }: NewFile,
): Promise<StoredFile> {
  const files = await listFiles(database);
  const replacedFile = files.find(({ id }) => id === replacedFileId);
  const file: StoredFile = {
    ...fields,
    id: replacedFile?.id ?? cryptography.createUuid(),
    name: createUniqueFileName(nameParts, listOtherNames(files, replacedFileId)),
    directoryPath: `files/${cryptography.createUuid()}`,
    createdAt: replacedFile?.createdAt ?? clock.getNow(),
    updatedAt: clock.getNow(),
  };
  try {
    await writeFile(file);
    await database.files.upsert(file);
  } catch (error) {
    await fileStorage.deletePath(file.directoryPath);
    throw error;
  }
  if (replacedFile) await fileStorage.deletePath(replacedFile.directoryPath);
  return file;
}

async function renameFile(
  { database, platform: { fileStorage } }: FileStoreDependencies,
  fileId: string,
  baseName: string,
): Promise<StoredFile> {
  const files = await listFiles(database);
  const file = files.find(({ id }) => id === fileId);
  if (!file) throw new Error(`No file has fileId ${fileId}`);
  const { extension } = splitFileName(file.name);
  const nameParts = splitFileName(baseName);
  const name = createUniqueFileName(
    nameParts.extension === extension ? nameParts : { baseName, extension },
    listOtherNames(files, fileId),
  );
  if (name === file.name) return file;

  // A copy, because a kill after a move would leave the record without its bytes.
  const renamedFile = { ...file, name };
  await fileStorage.writeBytes(
    getFilePath(renamedFile),
    await fileStorage.readBytes(getFilePath(file)),
  );
  try {
    await database.files.upsert(renamedFile);
  } catch (error) {
    await fileStorage.deletePath(getFilePath(renamedFile));
    throw error;
  }
  await fileStorage.deletePath(getFilePath(file));
  return renamedFile;
}

/** The record goes last, so that an interrupted deletion stays visible and can be repeated. */
async function deleteFile(
  { database, platform }: FileStoreDependencies,
  fileId: string,
): Promise<void> {
  const document = await database.files.findOne(fileId).exec();
  if (!document) return;
  await platform.fileStorage.deletePath(document.directoryPath);
  await document.incrementalRemove();
}

import { map } from 'rxjs';
import { getDomain } from 'tldts';
import type { Database } from '../database/Database';
import { toRecord } from '../database/toRecord';
import type { DevicePlatform, FileStorage } from '../device/DevicePlatform';
import type { DocumentContent } from '../documents/DocumentContent';
import { generateDocument } from '../documents/generateDocument';
import { createFileStore, type FileStore } from './createFileStore';
import { FileError } from './FileError';
import { MAX_FILE_BYTES } from './fileLimits';
import { splitFileName } from './fileNames';
import type { FilePlatform, OutgoingFile } from './FilePlatform';
import type { Download, FileService, NewDocument } from './FileService';
import { addMissingExtension, getFileType } from './fileTypes';
import { getContentPath, getFilePath, type StoredFile } from './StoredFile';

export interface FileServiceDependencies {
  database: Database;
  platform: DevicePlatform & FilePlatform;
}

export function createFileService({ database, platform }: FileServiceDependencies): FileService {
  const { fileStorage, filePresenter } = platform;
  const store = createFileStore({ database, platform });

  function toOutgoingFile(file: StoredFile): OutgoingFile {
    const uri = fileStorage.getUri(getFilePath(file));
    return { uri, name: file.name, mediaType: getFileType(file.name).mediaType };
  }

  return {
    observeFiles: () =>
      database.files
        .find({ sort: [{ updatedAt: 'desc' }] })
        .$.pipe(map((documents) => documents.map(toRecord))),
    observeFile: (fileId) =>
      database.files.findOne(fileId).$.pipe(map((document) => document && toRecord(document))),
    async findFileByName(name) {
      const files = await store.listFiles();
      return files.find((file) => file.name.toLowerCase() === name.toLowerCase()) ?? null;
    },
    saveDocument: (document) => saveDocument(store, platform, document),
    saveDownload: (download, chatId) => saveDownload(store, fileStorage, download, chatId),
    async readContent(file) {
      if (file.source.kind !== 'generated') return null;
      const bytes = await fileStorage.readBytes(getContentPath(file));
      return JSON.parse(new TextDecoder().decode(bytes)) as DocumentContent;
    },
    renameFile: store.renameFile,
    deleteFile: store.deleteFile,
    shareFile: (file) => filePresenter.shareFile(toOutgoingFile(file)),
    viewFile: (file) => filePresenter.viewFile(toOutgoingFile(file)),
  };
}

async function saveDocument(
  store: FileStore,
  platform: FileServiceDependencies['platform'],
  { baseName, format, content, chatId, replacedFileId }: NewDocument,
): Promise<StoredFile> {
  const { fileStorage, locale, printPdf } = platform;
  const options = { title: baseName, languageTag: locale.languageTag, printPdf };
  const { bytes, itemCount } = await generateDocument(format, content, options);
  if (bytes.length > MAX_FILE_BYTES) throw new FileError('too_large');
  return store.saveFile({
    nameParts: { baseName, extension: format },
    chatId,
    replacedFileId,
    sizeBytes: bytes.length,
    source: { kind: 'generated', itemCount },
    async writeFile(file) {
      const contentBytes = new TextEncoder().encode(JSON.stringify(content));
      await fileStorage.writeBytes(getContentPath(file), contentBytes);
      await fileStorage.writeBytes(getFilePath(file), bytes);
    },
  });
}

async function saveDownload(
  store: FileStore,
  fileStorage: FileStorage,
  { url, fileName, mediaType, path }: Download,
  chatId: string | null,
): Promise<StoredFile> {
  try {
    const sizeBytes = await fileStorage.getSizeBytes(path);
    if (!sizeBytes) throw new FileError('empty');
    if (sizeBytes > MAX_FILE_BYTES) throw new FileError('too_large');
    const host = getDomain(url.replace(/^blob:/, ''), { allowPrivateDomains: true }) ?? '';
    return await store.saveFile({
      nameParts: splitFileName(addMissingExtension(fileName, mediaType)),
      chatId,
      sizeBytes,
      source: { kind: 'downloaded', host },
      writeFile: (file) => fileStorage.moveFile(path, getFilePath(file)),
    });
  } finally {
    await fileStorage.deletePath(path);
  }
}

import type { Attachment } from '../chats/Message';
import type { DevicePlatform } from '../device/DevicePlatform';
import { FileError } from '../files/FileError';
import { MAX_FILE_BYTES } from '../files/fileLimits';
import { createSafeFileName, splitFileName } from '../files/fileNames';
import type { ExternalFile, FilePlatform } from '../files/FilePlatform';
import { addMissingExtension, getFileType } from '../files/fileTypes';
import type { AttachmentService } from './AttachmentService';
import { extractAttachmentText } from './extractAttachmentText';

/** Keeps the small print of a photographed page legible. Providers scale larger images down. */
const JPEG_OPTIONS = { maxDimension: 2000, quality: 0.8 };

type AttachmentPlatform = DevicePlatform & FilePlatform;

export function createAttachmentService({
  platform,
}: {
  platform: AttachmentPlatform;
}): AttachmentService {
  const { fileStorage, filePicker, filePresenter, externalFiles } = platform;
  return {
    pickFiles: (source) => filePicker[source](),
    importAttachment: (file) =>
      importAttachment(platform, file).finally(() => externalFiles.deleteCachedCopy(file.uri)),
    deleteAttachment: ({ path }) => fileStorage.deletePath(path),
    viewAttachment: ({ path, name, mediaType }) =>
      filePresenter.viewFile({ uri: fileStorage.getUri(path), name, mediaType }),
  };
}

async function readFile(
  { externalFiles }: AttachmentPlatform,
  file: ExternalFile,
): Promise<{ name: string; bytes: Uint8Array; text?: string }> {
  const sizeBytes = await externalFiles.getSizeBytes(file.uri);
  if (sizeBytes > MAX_FILE_BYTES) throw new FileError('too_large');

  const nameParts = splitFileName(addMissingExtension(file.name, file.mediaType));
  const name = createSafeFileName(nameParts);
  if (getFileType(name).category === 'image' || file.mediaType?.startsWith('image/')) {
    const bytes = await externalFiles.readAsJpeg(file.uri, JPEG_OPTIONS).catch((cause: unknown) => {
      throw new FileError('corrupt', { cause });
    });
    return { name: createSafeFileName({ ...nameParts, extension: 'jpg' }), bytes };
  }
  const bytes = await externalFiles.readBytes(file.uri);
  return { name, bytes, text: await extractAttachmentText(name, bytes) };
}

async function importAttachment(
  platform: AttachmentPlatform,
  file: ExternalFile,
): Promise<Attachment> {
  const { name, bytes, text } = await readFile(platform, file);
  const id = platform.cryptography.createUuid();
  const path = `attachments/${id}.${splitFileName(name).extension}`;
  await platform.fileStorage.writeBytes(path, bytes);
  const { mediaType } = getFileType(name);
  return { id, name, path, mediaType, sizeBytes: bytes.length, ...(text && { text }) };
}

import { FileError } from '../files/FileError';
import { MAX_TEXT_LENGTH } from '../files/fileLimits';
import { splitFileName } from '../files/fileNames';
import { getFileType } from '../files/fileTypes';

const LEGACY_OFFICE_EXTENSIONS = ['doc', 'xls', 'ppt'];
/** Readers accept a PDF whose signature is anywhere in this many leading bytes. */
const PDF_HEADER_LENGTH = 1024;

/** Text is passed on as it is, so its delimiters, number formats and layout reach the model. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new FileError('not_utf8', { cause });
  }
}

async function readText(fileName: string, bytes: Uint8Array): Promise<string> {
  const { extension } = splitFileName(fileName);
  if (extension === 'docx') return (await import('./office/readDocxText')).readDocxText(bytes);
  if (extension === 'xlsx') return (await import('./office/readXlsxText')).readXlsxText(bytes);
  if (extension === 'pptx') return (await import('./office/readPptxText')).readPptxText(bytes);
  if (LEGACY_OFFICE_EXTENSIONS.includes(extension)) throw new FileError('legacy_or_encrypted');
  if (getFileType(fileName).category === 'other') throw new FileError('unsupported_type');
  const text = decodeText(bytes);
  if (text.includes('\0')) throw new FileError('not_utf8');
  return text;
}

/**
 * Returns the text that the model receives. Returns undefined for a PDF, which is sent whole so
 * that scanned pages are read too. Throws a `FileError` for a file that cannot be read.
 */
export async function extractAttachmentText(
  fileName: string,
  bytes: Uint8Array,
): Promise<string | undefined> {
  if (bytes.length === 0) throw new FileError('empty');
  if (getFileType(fileName).category === 'pdf') {
    const header = String.fromCharCode(...bytes.subarray(0, PDF_HEADER_LENGTH));
    if (!header.includes('%PDF-')) throw new FileError('corrupt');
    return undefined;
  }
  const text = await readText(fileName, bytes);
  if (text.trim() === '') throw new FileError('empty');
  if (text.length > MAX_TEXT_LENGTH) throw new FileError('text_too_long');
  return text;
}

import { splitFileName } from './fileNames';

export type FileCategory =
  'spreadsheet' | 'document' | 'presentation' | 'pdf' | 'image' | 'text' | 'other';

export interface FileType {
  category: FileCategory;
  mediaType: string;
}

const OFFICE_PREFIX = 'application/vnd.openxmlformats-officedocument';
const UNKNOWN_TYPE: FileType = { category: 'other', mediaType: 'application/octet-stream' };

const TYPES_BY_EXTENSION = new Map<string, FileType>([
  ['docx', { category: 'document', mediaType: `${OFFICE_PREFIX}.wordprocessingml.document` }],
  ['xlsx', { category: 'spreadsheet', mediaType: `${OFFICE_PREFIX}.spreadsheetml.sheet` }],
  ['pptx', { category: 'presentation', mediaType: `${OFFICE_PREFIX}.presentationml.presentation` }],
  ['pdf', { category: 'pdf', mediaType: 'application/pdf' }],
  ['csv', { category: 'spreadsheet', mediaType: 'text/csv' }],
  ['tsv', { category: 'spreadsheet', mediaType: 'text/tab-separated-values' }],
  ['txt', { category: 'text', mediaType: 'text/plain' }],
  ['log', { category: 'text', mediaType: 'text/plain' }],
  ['md', { category: 'text', mediaType: 'text/markdown' }],
  ['ics', { category: 'text', mediaType: 'text/calendar' }],
  ['json', { category: 'text', mediaType: 'application/json' }],
  ['xml', { category: 'text', mediaType: 'application/xml' }],
  ['jpg', { category: 'image', mediaType: 'image/jpeg' }],
  ['jpeg', { category: 'image', mediaType: 'image/jpeg' }],
  ['png', { category: 'image', mediaType: 'image/png' }],
  ['gif', { category: 'image', mediaType: 'image/gif' }],
  ['webp', { category: 'image', mediaType: 'image/webp' }],
  ['heic', { category: 'image', mediaType: 'image/heic' }],
  ['heif', { category: 'image', mediaType: 'image/heif' }],
  ['pkpass', { category: 'other', mediaType: 'application/vnd.apple.pkpass' }],
  ['zip', { category: 'other', mediaType: 'application/zip' }],
]);

export function getFileType(fileName: string): FileType {
  return TYPES_BY_EXTENSION.get(splitFileName(fileName).extension) ?? UNKNOWN_TYPE;
}

/** Appends the extension of `mediaType` when `fileName` has no known extension. */
export function addMissingExtension(fileName: string, mediaType = ''): string {
  if (getFileType(fileName) !== UNKNOWN_TYPE) return fileName;
  const essence = mediaType.split(';')[0]?.trim().toLowerCase();
  const entry = [...TYPES_BY_EXTENSION].find(([, type]) => type.mediaType === essence);
  return entry ? `${fileName}.${entry[0]}` : fileName;
}

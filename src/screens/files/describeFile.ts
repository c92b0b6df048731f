import { getFileType, type FileCategory } from '../../core/files/fileTypes';
import { formatFileSize } from '../../core/files/formatFileSize';
import type { StoredFile } from '../../core/files/StoredFile';

const CATEGORY_LABELS: Record<FileCategory, string> = {
  spreadsheet: 'Spreadsheet',
  document: 'Document',
  presentation: 'Presentation',
  pdf: 'PDF',
  image: 'Image',
  text: 'Text',
  other: 'File',
};

const NO_BREAK_SPACE = '\u00A0';

type DescribedFile = Pick<StoredFile, 'name' | 'sizeBytes'> & Partial<Pick<StoredFile, 'source'>>;

function describeSource({ name, source }: DescribedFile, languageTag: string): string {
  if (source?.kind === 'downloaded') return source.host;
  if (source?.itemCount === undefined) return '';
  const noun = getFileType(name).category === 'presentation' ? 'slide' : 'row';
  return `${source.itemCount.toLocaleString(languageTag)} ${noun}${source.itemCount === 1 ? '' : 's'}`;
}

/** "Spreadsheet · 3 rows · 7 KB" */
export function describeFile(file: DescribedFile, languageTag: string): string {
  const label = CATEGORY_LABELS[getFileType(file.name).category];
  const size = formatFileSize(file.sizeBytes).replace(' ', NO_BREAK_SPACE);
  return [label, describeSource(file, languageTag), size].filter(Boolean).join(' · ');
}

import type { Slide } from './slides/presentationSchema';
import type { Sheet } from './sheets/workbookSchema';

export const DOCUMENT_FORMATS = ['docx', 'xlsx', 'pptx', 'pdf', 'csv', 'txt'] as const;
export type DocumentFormat = (typeof DOCUMENT_FORMATS)[number];

/** What a generated file says. It is stored with the file, for the preview and for revisions. */
export type DocumentContent =
  | { kind: 'markdown'; text: string }
  | { kind: 'plain_text'; text: string }
  | { kind: 'workbook'; sheets: Sheet[] }
  | { kind: 'presentation'; slides: Slide[] };

export interface DocumentOptions {
  title: string;
  /** Selects the paper size and the proofing language. */
  languageTag: string;
}

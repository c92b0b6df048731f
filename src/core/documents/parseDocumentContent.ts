import type { DocumentContent, DocumentFormat } from './DocumentContent';
import { documentTextSchema } from './documentTextSchema';
import { workbookSchema } from './sheets/workbookSchema';
import { presentationSchema } from './slides/presentationSchema';

const bodySchema = documentTextSchema.regex(/\S/, 'content is empty');
const csvSchema = workbookSchema.refine(
  ({ sheets }) => sheets.length === 1,
  'A .csv file holds one sheet. Use .xlsx for several.',
);

function parseJson(source: unknown): unknown {
  return typeof source === 'string' ? JSON.parse(source) : source;
}

/** `source` is text, or for a workbook or presentation JSON or its value. Throws when invalid. */
export function parseDocumentContent(format: DocumentFormat, source: unknown): DocumentContent {
  switch (format) {
    case 'docx':
    case 'pdf':
      return { kind: 'markdown', text: bodySchema.parse(source) };
    case 'txt':
      return { kind: 'plain_text', text: bodySchema.parse(source) };
    case 'xlsx':
      return { kind: 'workbook', ...workbookSchema.parse(parseJson(source)) };
    case 'csv':
      return { kind: 'workbook', ...csvSchema.parse(parseJson(source)) };
    case 'pptx':
      return { kind: 'presentation', ...presentationSchema.parse(parseJson(source)) };
  }
}

/** The inverse of `parseDocumentContent`. */
export function serializeDocumentContent(content: DocumentContent): string {
  if (content.kind === 'workbook') return JSON.stringify({ sheets: content.sheets });
  if (content.kind === 'presentation') return JSON.stringify({ slides: content.slides });
  return content.text;
}

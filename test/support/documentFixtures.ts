import { strFromU8, unzipSync } from 'fflate';
import type { DocumentFormat } from '../../src/core/documents/DocumentContent';
import { generateDocument } from '../../src/core/documents/generateDocument';
import { parseDocumentContent } from '../../src/core/documents/parseDocumentContent';
import { printPdfWithChromium } from '../../dev/documents/printPdfWithChromium';

export const NON_LATIN_TEXT = 'Привет 你好世界 Γειά σου';
export const RESERVED_TEXT = 'Tom & Jerry < 5\u0014 🙂\fend';
/** `RESERVED_TEXT` without its control characters, and with whitespace collapsed. */
export const EXPECTED_RESERVED_TEXT = 'Tom & Jerry < 5 🙂 end';
export const NUMBER_LIKE_TEXTS = ['00421', '=1+1', '+44 20 7946 0000', '4111111111111111'];

/** Validates and generates `source` as `save_document` does. */
export async function generateFile(format: DocumentFormat, source: unknown): Promise<Buffer> {
  const options = { title: 'Sample', languageTag: 'en-US', printPdf: printPdfWithChromium };
  const { bytes } = await generateDocument(format, parseDocumentContent(format, source), options);
  return Buffer.from(bytes);
}

export function readArchivePart(bytes: Uint8Array, path: string): string {
  return strFromU8(unzipSync(bytes)[path]!);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

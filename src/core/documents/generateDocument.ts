import type { FilePlatform } from '../files/FilePlatform';
import type { DocumentContent, DocumentFormat, DocumentOptions } from './DocumentContent';
import { layOutSlides } from './slides/layOutSlides';

export interface GeneratedDocument {
  bytes: Uint8Array;
  /** The number of rows or slides. */
  itemCount?: number;
}

/** Each format's module, and the library behind it, loads on first use. */
export async function generateDocument(
  format: DocumentFormat,
  content: DocumentContent,
  options: DocumentOptions & Pick<FilePlatform, 'printPdf'>,
): Promise<GeneratedDocument> {
  switch (content.kind) {
    case 'plain_text':
      return { bytes: new TextEncoder().encode(content.text) };
    case 'markdown': {
      if (format === 'pdf') {
        const { createPrintJob } = await import('./pages/createPrintJob');
        return { bytes: await options.printPdf(createPrintJob(content.text, options)) };
      }
      const { generateDocx } = await import('./pages/generateDocx');
      return { bytes: await generateDocx(content.text, options) };
    }
    case 'workbook': {
      const itemCount = content.sheets.reduce((sum, { rows }) => sum + rows.length, 0);
      if (format === 'csv') {
        const { generateCsv } = await import('./sheets/generateCsv');
        return { bytes: generateCsv(content.sheets), itemCount };
      }
      const { generateXlsx } = await import('./sheets/generateXlsx');
      return { bytes: generateXlsx(content.sheets, options), itemCount };
    }
    case 'presentation': {
      const pages = layOutSlides(content.slides);
      const { generatePptx } = await import('./slides/generatePptx');
      return { bytes: await generatePptx(pages, options), itemCount: pages.length };
    }
  }
}

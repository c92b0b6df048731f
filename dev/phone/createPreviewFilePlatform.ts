import { parseDocumentContent } from '../../src/core/documents/parseDocumentContent';
import { generateDocument } from '../../src/core/documents/generateDocument';
import { DOCUMENT_FORMATS } from '../../src/core/documents/DocumentContent';
import { FileError } from '../../src/core/files/FileError';
import { splitFileName } from '../../src/core/files/fileNames';
import type {
  ExternalFile,
  FilePlatform,
  JpegOptions,
  OutgoingFile,
} from '../../src/core/files/FilePlatform';
import {
  createQuoteMarkdown,
  createQuoteSheet,
  SAMPLE_QUOTES,
  type SampleQuote,
} from '../documents/sampleDocuments';
import { showSystemChoice } from './showSystemChoice';

type PrintPdf = FilePlatform['printPdf'];

function toExternalFile(file: File): ExternalFile {
  return { uri: URL.createObjectURL(file), name: file.name, mediaType: file.type };
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function pickFromComputer(accept: string): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    accept,
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

async function createQuoteFile(quote: SampleQuote, printPdf: PrintPdf): Promise<File> {
  const { baseName, extension } = splitFileName(quote.fileName);
  const format = DOCUMENT_FORMATS.find((candidate) => candidate === extension)!;
  const source =
    format === 'xlsx' ? { sheets: [createQuoteSheet(quote)] } : createQuoteMarkdown(quote);
  const options = { title: baseName, languageTag: 'en-US', printPdf };
  const { bytes } = await generateDocument(format, parseDocumentContent(format, source), options);
  return new File([new Uint8Array(bytes)], quote.fileName);
}

async function drawSamplePhoto(): Promise<File[]> {
  const canvas = new OffscreenCanvas(600, 800);
  const context = canvas.getContext('2d')!;
  context.fillStyle = '#8A6B4A';
  context.fillRect(0, 0, 600, 800);
  context.fillStyle = '#FFFDF6';
  context.fillRect(130, 90, 340, 620);
  context.fillStyle = '#171815';
  context.font = '28px monospace';
  ['PIER MARKET', '', 'Firewood  25.50', 'Groceries 64.20', '', 'TOTAL     89.70'].forEach(
    (line, index) => context.fillText(line, 170, 180 + index * 56),
  );
  return [new File([await canvas.convertToBlob()], 'Receipt.png', { type: 'image/png' })];
}

async function readAsJpeg(
  uri: string,
  { maxDimension, quality }: JpegOptions,
): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(await fetchBlob(uri));
  const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return new Uint8Array(
    await (await canvas.convertToBlob({ type: 'image/jpeg', quality })).arrayBuffer(),
  );
}

async function offerDownload(title: string, { uri, name }: OutgoingFile): Promise<void> {
  await showSystemChoice(title, name, {
    'Save to this computer': async () =>
      Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
  });
}

async function pickFiles(
  title: string,
  choices: Record<string, () => Promise<File[]>>,
): Promise<ExternalFile[]> {
  const files = await showSystemChoice(title, 'This stands in for the phone’s picker.', choices);
  return (files ?? []).map(toExternalFile);
}

/** Draws the pickers and the share sheet. `printPdf` runs in the server's Chromium. */
export function createPreviewFilePlatform(printPdf: PrintPdf): FilePlatform {
  const createQuoteFiles = (quotes: readonly SampleQuote[]): Promise<File[]> =>
    Promise.all(quotes.map((quote) => createQuoteFile(quote, printPdf)));
  return {
    printPdf,
    filePicker: {
      pickFiles: () =>
        pickFiles('Files', {
          'Three sample quotes': () => createQuoteFiles(SAMPLE_QUOTES),
          'A sample PDF': () => createQuoteFiles(SAMPLE_QUOTES.slice(0, 1)),
          'From this computer': () => pickFromComputer(''),
        }),
      pickPhotos: () =>
        pickFiles('Photos', {
          'A sample receipt': drawSamplePhoto,
          'From this computer': () => pickFromComputer('image/*'),
        }),
      takePhoto: () =>
        pickFiles('Camera', {
          'A sample receipt': drawSamplePhoto,
          'Don’t allow the camera': () => Promise.reject(new FileError('camera_denied')),
        }),
    },
    externalFiles: {
      getSizeBytes: async (uri) => (await fetchBlob(uri)).size,
      readBytes: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
      readAsJpeg,
      deleteCachedCopy: async (uri) => URL.revokeObjectURL(uri),
    },
    filePresenter: {
      shareFile: (file) => offerDownload('Share sheet', file),
      viewFile: (file) => offerDownload('System viewer', file),
    },
  };
}

import { strToU8, zipSync } from 'fflate';
import {
  COMPARISON_SHEET,
  REPORT_MARKDOWN,
  SAMPLE_SLIDES,
} from '../../../dev/documents/sampleDocuments';
import { createFakeDevice, type FakeDevice } from '../../../dev/fakes/createFakeDevice';
import { generateFile, NON_LATIN_TEXT } from '../../../test/support/documentFixtures';
import { MAX_FILE_BYTES, MAX_TEXT_LENGTH, MAX_UNPACKED_BYTES } from '../files/fileLimits';
import { createAttachmentService } from './createAttachmentService';

let platform: FakeDevice;

beforeEach(() => {
  platform = createFakeDevice();
});

function importFile(...parameters: Parameters<FakeDevice['addExternalFile']>) {
  return createAttachmentService({ platform }).importAttachment(
    platform.addExternalFile(...parameters),
  );
}

function createRelationships(targetsByType: Record<string, string>) {
  const entries = Object.entries(targetsByType).map(
    ([type, target]) => `<Relationship Id="${type}" Type="a/${type}" Target="${target}"/>`,
  );
  return strToU8(`<Relationships>${entries.join('')}</Relationships>`);
}

/** Styles 1 to 4 are a date, a percentage, euros and a zero-padded number. */
function createWorkbook(rowsXml: string, propertiesXml = '') {
  return zipSync({
    '_rels/.rels': createRelationships({ officeDocument: '/xl/book.xml' }),
    'xl/_rels/book.xml.rels': createRelationships({ worksheet: 'a.xml', styles: 'styles.xml' }),
    'xl/book.xml': strToU8(
      `<x:workbook>${propertiesXml}<x:sheets><x:sheet name="A" r:id="worksheet"/></x:sheets></x:workbook>`,
    ),
    'xl/styles.xml': strToU8(
      '<styleSheet><numFmts><numFmt numFmtId="164" formatCode="#,##0.00 [$€-407]"/><numFmt numFmtId="165" formatCode="00000"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="10"/><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs></styleSheet>',
    ),
    'xl/a.xml': strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`),
  });
}

test.each([
  ['semicolons and decimal commas', 'Posten;Preis\r\nKessel;1.240,50\r\n'],
  ['a title and empty rows', 'Quotes 2027\n\nItem,Price\n\nBoiler,1240\n'],
  ['non-Latin text', NON_LATIN_TEXT],
])('passes on a CSV with %s unchanged', async (_, text) => {
  expect((await importFile('a.csv', text)).text).toBe(text);
});

test('removes a byte order mark', async () => {
  expect((await importFile('a.csv', '\uFEFFItem')).text).toBe('Item');
});

test('takes the type of a name without an extension from its media type', async () => {
  expect(await importFile('export', 'a,b', 'text/csv')).toMatchObject({
    name: 'export.csv',
    text: 'a,b',
  });
});

test.each([
  [
    'docx',
    REPORT_MARKDOWN,
    '## The three quotes\n| Company | Total | Warranty |\n| Northside | $1,840 | 5 years |',
  ],
  ['docx', REPORT_MARKDOWN, '[the contractors board](https://licenses.example/search)'],
  ['docx', NON_LATIN_TEXT, NON_LATIN_TEXT],
  ['xlsx', { sheets: [COMPARISON_SHEET] }, 'Northside,1840 $,1240 $,600 $,0 $,5,2027-02-01'],
  ['pptx', { slides: SAMPLE_SLIDES }, '## Slide 2\nWhy replace it now'],
] as const)('reads the content of a %s file (%#)', async (format, source, expectedText) => {
  expect((await importFile(`a.${format}`, await generateFile(format, source))).text).toContain(
    expectedText,
  );
});

test.each([
  ['a date', '<c s="1"><v>46419</v></c>', '2027-02-01'],
  ['a percentage', '<c s="2"><v>0.075</v></c>', '7.5%'],
  ['an unrounded amount', '<c s="3"><v>1240.125</v></c>', '1240.125 €'],
  ['leading zeros', '<c s="4"><v>421</v></c>', '00421'],
  ['a binary rounding error', '<c><v>0.30000000000000004</v></c>', '0.3'],
  ['an uncalculated formula', '<c><f>A2+1</f></c>', '=A2+1'],
  ['a cell after empty columns', '<c r="C1" t="b"><v>1</v></c>', ',,TRUE'],
])('reads %s in a worksheet', async (_, cellXml, expectedLine) => {
  const { text } = await importFile('a.xlsx', createWorkbook(`<row>${cellXml}</row>`));

  expect(text).toBe(`## Sheet: A\n${expectedLine}\n`);
});

test('reads a date of the 1904 system', async () => {
  const bytes = createWorkbook(
    '<row><c s="1"><v>44957</v></c></row>',
    '<x:workbookPr date1904="1"/>',
  );

  expect((await importFile('a.xlsx', bytes)).text).toContain('2027-02-01');
});

test('keeps a title apart from the table below it', async () => {
  const createRow = (number: number, text: string) =>
    `<row r="${number}"><c t="inlineStr"><is><t>${text}</t></is></c></row>`;

  const { text } = await importFile(
    'a.xlsx',
    createWorkbook(createRow(1, 'Quotes') + createRow(5, 'Item')),
  );

  expect(text).toContain('Quotes\n\nItem');
});

test('converts a HEIC photo to a scaled JPEG', async () => {
  const readAsJpeg = vi.spyOn(platform.externalFiles, 'readAsJpeg');

  const attachment = await importFile('IMG_1.HEIC', 'pixels');

  expect(attachment).toMatchObject({ name: 'IMG_1.jpg', mediaType: 'image/jpeg' });
  expect(readAsJpeg).toHaveBeenCalledWith(expect.any(String), { maxDimension: 2000, quality: 0.8 });
});

test('refuses a file over the size limit without reading it', async () => {
  vi.spyOn(platform.externalFiles, 'getSizeBytes').mockResolvedValue(MAX_FILE_BYTES + 1);
  const readBytes = vi.spyOn(platform.externalFiles, 'readBytes');

  await expect(importFile('a.pdf', '%PDF-')).rejects.toMatchObject({ kind: 'too_large' });

  expect(readBytes).not.toHaveBeenCalled();
});

test('refuses an archive that unpacks past the limit', async () => {
  const bytes = zipSync({ 'a.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1) }, { level: 1 });

  await expect(importFile('a.docx', bytes)).rejects.toMatchObject({ kind: 'unpacked_too_large' });
});

test.each([
  ['windows-1252.csv', 'not_utf8', Buffer.from('Café', 'latin1')],
  ['utf-16.txt', 'not_utf8', Buffer.from('Item', 'utf16le')],
  ['blank.txt', 'empty', ' \n'],
  ['long.txt', 'text_too_long', 'a'.repeat(MAX_TEXT_LENGTH + 1)],
  ['old.xls', 'legacy_or_encrypted', 'a'],
  ['encrypted.xlsx', 'legacy_or_encrypted', new Uint8Array([0xd0, 0xcf, 0x11, 0xe0])],
  ['renamed.xlsx', 'corrupt', 'a,b'],
  ['workbook.docx', 'corrupt', createWorkbook('')],
  ['page.pdf', 'corrupt', '<html>'],
  ['archive.zip', 'unsupported_type', 'PK'],
])('refuses %s as %s and stores nothing', async (name, kind, content) => {
  await expect(importFile(name, content)).rejects.toMatchObject({ kind });

  expect(platform.fileStorage.files.size).toBe(0);
});

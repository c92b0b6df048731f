import Papa from 'papaparse';
import { FileError } from '../../files/FileError';
import { MAX_TEXT_LENGTH } from '../../files/fileLimits';
import { formatSheetNumber } from './formatSheetNumber';
import {
  getPrefixedAttribute,
  getText,
  listChildren,
  listTargets,
  openOfficeArchive,
  selectElements,
  type XmlElement,
} from './OfficeArchive';

interface WorkbookContext {
  sharedStrings: string[];
  /** By style index. */
  formatCodes: string[];
  isEpoch1904: boolean;
}

/** A workbook refers to these formats by id only. Just their kind matters here. */
function getBuiltInFormatCode(id: number): string {
  if (id === 9 || id === 10) return '0%';
  if ((id >= 18 && id <= 21) || id === 32 || id === 33 || (id >= 45 && id <= 47)) return 'h:mm';
  const isDate = (id >= 14 && id <= 22) || (id >= 27 && id <= 36) || (id >= 50 && id <= 58);
  return isDate ? 'yyyy-mm-dd' : 'General';
}

function readFormatCodes(styles: XmlElement): string[] {
  const customCodes = new Map(
    selectElements(styles, 'numFmts', 'numFmt').map(({ attribs }) => [
      attribs.numFmtId,
      attribs.formatCode,
    ]),
  );
  return selectElements(styles, 'cellXfs', 'xf').map(
    ({ attribs: { numFmtId } }) =>
      customCodes.get(numFmtId) ?? getBuiltInFormatCode(Number(numFmtId)),
  );
}

/** Leaves out phonetic guides, which are `t` elements under `rPh`. */
function readStringItem(item: XmlElement): string {
  return getText([...listChildren(item, 't'), ...selectElements(item, 'r', 't')]).replace(
    /_x([\da-f]{4})_/gi,
    (_, code) => String.fromCharCode(parseInt(code, 16)),
  );
}

function readCell(cell: XmlElement, context: WorkbookContext): string {
  const { t: type = 'n', s: styleIndex = '0' } = cell.attribs;
  if (type === 'inlineStr') return listChildren(cell, 'is').map(readStringItem).join('');
  const value = getText(listChildren(cell, 'v'));
  if (value === '') {
    const formula = type === 'str' ? '' : getText(listChildren(cell, 'f'));
    return formula && `=${formula}`;
  }
  if (type === 's') return context.sharedStrings[Number(value)] ?? '';
  if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
  if (type !== 'n') return value;
  const formatCode = context.formatCodes[Number(styleIndex)] ?? 'General';
  return formatSheetNumber(Number(value), formatCode, context.isEpoch1904);
}

function parseColumnIndex(reference: string | undefined): number | undefined {
  const letters = /^[A-Z]{1,3}/.exec(reference ?? '')?.[0];
  if (!letters) return undefined;
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

function readRow(row: XmlElement, context: WorkbookContext): string {
  const texts: string[] = [];
  let columnIndex = -1;
  for (const cell of listChildren(row, 'c')) {
    columnIndex = parseColumnIndex(cell.attribs.r) ?? columnIndex + 1;
    const text = readCell(cell, context);
    if (text !== '') texts[columnIndex] = text;
  }
  return texts.length > 0 ? Papa.unparse([Array.from(texts, (text) => text ?? '')]) : '';
}

/** Returns CSV. Consecutive empty rows become one empty line. */
function readWorksheet(worksheet: XmlElement, context: WorkbookContext): string {
  let text = '';
  let previousRowNumber = 0;
  for (const [index, row] of selectElements(worksheet, 'sheetData', 'row').entries()) {
    const line = readRow(row, context);
    if (line === '') continue;
    const rowNumber = Number(row.attribs.r ?? index + 1);
    text += `${text && rowNumber > previousRowNumber + 1 ? '\n' : ''}${line}\n`;
    previousRowNumber = rowNumber;
    // Shared strings let a small archive expand without bound.
    if (text.length > MAX_TEXT_LENGTH) throw new FileError('text_too_long');
  }
  return text;
}

export function readXlsxText(bytes: Uint8Array): string {
  const { root, mainPath, readPart, readRelationships } = openOfficeArchive(bytes, 'workbook');
  const relationships = readRelationships(mainPath);
  const context: WorkbookContext = {
    sharedStrings: listTargets(relationships, 'sharedStrings')
      .flatMap((path) => listChildren(readPart(path), 'si'))
      .map(readStringItem),
    formatCodes: listTargets(relationships, 'styles').map(readPart).flatMap(readFormatCodes),
    isEpoch1904: ['1', 'true'].includes(
      listChildren(root, 'workbookPr')[0]?.attribs.date1904 ?? '',
    ),
  };
  return selectElements(root, 'sheets', 'sheet')
    .flatMap((sheet) => {
      const path = relationships.get(getPrefixedAttribute(sheet, 'id'))?.target ?? '';
      const text = readWorksheet(readPart(path), context);
      const { name, state = 'visible' } = sheet.attribs;
      return text ? [`## Sheet: ${name}${state === 'visible' ? '' : ' (hidden)'}\n${text}`] : [];
    })
    .join('\n');
}

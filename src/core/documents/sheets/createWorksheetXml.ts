import { getPaper } from '../documentStyle';
import { estimateLineCount, estimateTextWidth } from '../textMetrics';
import { getColumnLetters } from './compileFormula';
import type { ComputedSheet } from './computeSheet';
import { createColumnFormats } from './createColumnFormats';
import {
  internKey,
  SPREADSHEET_NAMESPACE,
  type RowKind,
  type StyleTable,
} from './createStyleTable';
import { isNumericType, type Cell } from './workbookSchema';

/** Excel measures a column in digits, and a digit of the document font is this many em. */
const DIGIT_WIDTH = 0.556;
const MAX_TEXT_WIDTH = 28;
const MAX_HEADER_WIDTH = 14;
const CELL_PADDING_DIGITS = 5;
const FILTER_BUTTON_WIDTH = 1.5;
const MAX_PORTRAIT_DIGITS = 95;
const LINE_HEIGHT = 13;
const ROW_PADDING = 9;
const MAX_ROW_HEIGHT = 409;
const DAY_MS = 86_400_000;
const UNIX_EPOCH_SERIAL = 25_569;
/** Excel counts 29 February 1900, so earlier serial numbers are wrong or negative. */
const FIRST_SERIAL_DATE = '1900-03-01';
/** SUBTOTAL follows the filters and stays out of a sort, unlike SUM and AVERAGE. */
const SUBTOTAL_FUNCTIONS = { sum: 109, average: 101 };
const PAPER_SIZE_IDS = { letter: 1, a4: 9 };

export interface WorkbookTables {
  styles: StyleTable;
  sharedStrings: Map<string, number>;
}

export function getFilterRange({ columns, rows }: ComputedSheet): string {
  return `A1:${getColumnLetters(columns.length - 1)}${rows.length + 1}`;
}

function getCellFormula(
  sheet: ComputedSheet,
  rowKind: RowKind,
  rowNumber: number,
  columnIndex: number,
): string | undefined {
  if (rowKind === 'body') return sheet.formulas[columnIndex]?.toSpreadsheetFormula(rowNumber);
  const total = sheet.columns[columnIndex]?.total;
  if (rowKind === 'header' || !total) return undefined;
  const letters = getColumnLetters(columnIndex);
  return `SUBTOTAL(${SUBTOTAL_FUNCTIONS[total]},${letters}2:${letters}${rowNumber - 1})`;
}

function createCellXml(
  attributes: string,
  cell: Cell,
  formula: string | undefined,
  sharedStrings: Map<string, number>,
): string {
  if (formula && cell === null) {
    return `<c ${attributes} t="str"><f>IFERROR(${formula},"")</f><v></v></c>`;
  }
  if (cell === null) return `<c ${attributes}/>`;
  if (typeof cell === 'string') {
    return `<c ${attributes} t="s"><v>${internKey(sharedStrings, cell)}</v></c>`;
  }
  return `<c ${attributes}>${formula ? `<f>${formula}</f>` : ''}<v>${cell}</v></c>`;
}

function toDateSerial(cell: Cell): Cell {
  if (typeof cell !== 'string' || cell < FIRST_SERIAL_DATE) return cell;
  return Date.parse(cell) / DAY_MS + UNIX_EPOCH_SERIAL;
}

function computeRowHeight(cells: readonly Cell[], textWidths: readonly number[]): number {
  const lineCounts = cells.map((cell, index) =>
    typeof cell === 'string' ? estimateLineCount(cell, (textWidths[index] ?? 0) + 0.5) : 1,
  );
  return Math.min(Math.max(...lineCounts) * LINE_HEIGHT + ROW_PADDING, MAX_ROW_HEIGHT);
}

export function createWorksheetXml(
  sheet: ComputedSheet,
  { styles, sharedStrings }: WorkbookTables,
  languageTag: string,
): string {
  const { columns, rows, totalRow } = sheet;
  const formats = createColumnFormats(sheet, languageTag);
  const textWidths = columns.map(({ name }, index) =>
    Math.max(
      Math.min(estimateTextWidth(name), MAX_HEADER_WIDTH) + FILTER_BUTTON_WIDTH,
      Math.min(formats[index]?.contentWidth ?? 0, MAX_TEXT_WIDTH),
    ),
  );

  function createRowsXml(rowKind: RowKind, rowCells: Cell[][], firstRowNumber: number): string {
    const styleIndexes = columns.map((column, index) => {
      const formatCode = (rowKind !== 'header' && formats[index]?.formatCode) || '@';
      return styles.getStyleIndex(rowKind, formatCode, isNumericType(column) ? 'right' : 'left');
    });
    const rowsXml = rowCells.map((cells, rowIndex) => {
      const rowNumber = firstRowNumber + rowIndex;
      const values = cells.map((cell, index) =>
        rowKind === 'body' && columns[index]?.type === 'date' ? toDateSerial(cell) : cell,
      );
      const cellsXml = values.map((value, index) => {
        const attributes = `r="${getColumnLetters(index)}${rowNumber}" s="${styleIndexes[index]}"`;
        const formula = getCellFormula(sheet, rowKind, rowNumber, index);
        return createCellXml(attributes, value, formula, sharedStrings);
      });
      return `<row r="${rowNumber}" ht="${computeRowHeight(values, textWidths)}" customHeight="1">${cellsXml.join('')}</row>`;
    });
    return rowsXml.join('');
  }

  const sheetData = [
    createRowsXml('header', [columns.map(({ name }) => name)], 1),
    createRowsXml('body', rows, 2),
    totalRow ? createRowsXml('total', [totalRow], rows.length + 2) : '',
  ].join('');
  const columnWidths = textWidths.map(
    (width) => Math.ceil(width / DIGIT_WIDTH) + CELL_PADDING_DIGITS,
  );
  return wrapSheetData(sheetData, columnWidths, getFilterRange(sheet), languageTag);
}

function wrapSheetData(
  sheetData: string,
  columnWidths: number[],
  filterRange: string,
  languageTag: string,
): string {
  const isWide = columnWidths.reduce((sum, width) => sum + width) > MAX_PORTRAIT_DIGITS;
  const columnsXml = columnWidths.map(
    (width, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  return [
    `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">`,
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
    '<sheetViews><sheetView showGridLines="0" workbookViewId="0">',
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>',
    '</sheetView></sheetViews>',
    `<cols>${columnsXml.join('')}</cols>`,
    `<sheetData>${sheetData}</sheetData>`,
    `<autoFilter ref="${filterRange}"/>`,
    '<pageMargins left="0.6" right="0.6" top="0.9" bottom="0.8" header="0.45" footer="0.4"/>',
    `<pageSetup paperSize="${PAPER_SIZE_IDS[getPaper(languageTag).name]}" fitToHeight="0" orientation="${isWide ? 'landscape' : 'portrait'}"/>`,
    '<headerFooter><oddHeader>&amp;L&amp;B&amp;14&amp;A</oddHeader><oddFooter>&amp;R&amp;P / &amp;N</oddFooter></headerFooter>',
    '</worksheet>',
  ].join('');
}

import { getCurrencyExponent } from '../../money/getCurrencyExponent';
import { estimateTextWidth } from '../textMetrics';
import type { ComputedSheet } from './computeSheet';
import type { Cell, Column } from './workbookSchema';

const MAX_FRACTION_DIGITS = 6;
const MAX_COMPUTED_FRACTION_DIGITS = 2;

export interface ColumnFormat {
  /** An Excel number format. */
  formatCode: string;
  /** Returns about what `formatCode` shows. */
  formatCell(cell: Cell): string;
  /** The width of the widest cell below the header, in em. */
  contentWidth: number;
}

type CellFormat = Omit<ColumnFormat, 'contentWidth'>;

function countFractionDigits(values: readonly number[], limit: number): number {
  return values.reduce((count, value) => {
    const fraction = value.toFixed(limit).replace(/0+$/, '').split('.')[1] ?? '';
    return Math.max(count, fraction.length);
  }, 0);
}

function createNumberFormat(column: Column, values: number[], languageTag: string): CellFormat {
  const { type, currency = '' } = column;
  const isComputed = column.formula !== undefined;
  const scaledValues = type === 'percent' ? values.map((value) => value * 100) : values;
  const limit = isComputed ? MAX_COMPUTED_FRACTION_DIGITS : MAX_FRACTION_DIGITS;
  const valueDigitCount = countFractionDigits(scaledValues, limit);
  const digitCount =
    type === 'money'
      ? Math.max(getCurrencyExponent(currency), isComputed ? 0 : valueDigitCount)
      : valueDigitCount;
  // Years would read as "2,027" with a separator.
  const useGrouping = type === 'money' || values.some((value) => Math.abs(value) >= 10_000);
  const numberFormat = new Intl.NumberFormat(languageTag, {
    ...(type === 'money' && { style: 'currency', currency }),
    ...(type === 'percent' && { style: 'percent' }),
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
    useGrouping,
  });
  const digits = (useGrouping ? '#,##0' : '0') + (digitCount ? `.${'0'.repeat(digitCount)}` : '');
  const [prefix, suffix] = numberFormat.format(0).split(/\p{Nd}(?:.*\p{Nd})?/u);
  const quote = (text = ''): string => text && `"${text}"`;
  return {
    formatCode: type === 'percent' ? `${digits}%` : quote(prefix) + digits + quote(suffix),
    formatCell: (cell) => (typeof cell === 'number' ? numberFormat.format(cell) : (cell ?? '')),
  };
}

function createDateFormat(languageTag: string): CellFormat {
  const options = { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' } as const;
  const dateFormat = new Intl.DateTimeFormat(languageTag, options);
  return {
    formatCode: languageTag === 'en-US' ? 'mmm d, yyyy' : 'd mmm yyyy',
    formatCell: (cell) =>
      /^\d{4}-\d\d-\d\d$/.test(String(cell))
        ? dateFormat.format(new Date(String(cell)))
        : String(cell ?? ''),
  };
}

function createCellFormat(column: Column, cells: Cell[], languageTag: string): CellFormat {
  if (column.type === 'text') return { formatCode: '@', formatCell: (cell) => String(cell ?? '') };
  if (column.type === 'date') return createDateFormat(languageTag);
  const values = cells.filter((cell) => typeof cell === 'number');
  return createNumberFormat(column, values, languageTag);
}

export function createColumnFormats(sheet: ComputedSheet, languageTag: string): ColumnFormat[] {
  return sheet.columns.map((column, index) => {
    const cells = sheet.rows.map((row) => row[index] ?? null);
    const format = createCellFormat(column, cells, languageTag);
    const contentWidth = [...new Set([...cells, sheet.totalRow?.[index] ?? null])].reduce<number>(
      (width, cell) => Math.max(width, estimateTextWidth(format.formatCell(cell))),
      0,
    );
    return { ...format, contentWidth };
  });
}

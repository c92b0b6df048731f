import { format, isDateFormat, isPercentFormat } from 'numfmt';
import { toSpreadsheetPrecision } from '../../documents/sheets/compileFormula';

/** The days between the two epochs that a workbook can use. */
const EPOCH_1904_OFFSET = 1462;

function formatDate(serial: number, formatCode: string, isEpoch1904: boolean): string {
  const hasDay = /[dy]|mmm/i.test(formatCode.replace(/\[.*?\]|".*?"/g, ''));
  if (!hasDay) return format('[h]:mm:ss', serial);
  const isoFormat = Number.isInteger(serial) ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm:ss';
  return format(isoFormat, serial + (isEpoch1904 ? EPOCH_1904_OFFSET : 0));
}

/** Keeps what the format means (date, percentage, currency, leading zeros) without rounding. */
export function formatSheetNumber(value: number, formatCode: string, isEpoch1904: boolean): string {
  if (isDateFormat(formatCode)) return formatDate(value, formatCode, isEpoch1904);
  if (isPercentFormat(formatCode)) return `${toSpreadsheetPrecision(value * 100)}%`;
  if (/^0{2,}$/.test(formatCode) && Number.isInteger(value)) return format(formatCode, value);
  const currency = /\p{Sc}|\b[A-Z]{3}\b/u.exec(
    formatCode.replace(/\[\$([^\]-]*)[^\]]*\]|\[.*?\]/g, '$1'),
  )?.[0];
  const number = Number.isSafeInteger(value) ? value : toSpreadsheetPrecision(value);
  return currency ? `${number} ${currency}` : String(number);
}

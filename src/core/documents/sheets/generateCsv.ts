import Papa from 'papaparse';
import { computeSheet } from './computeSheet';
import type { Sheet } from './workbookSchema';

/** Without it Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Text that a spreadsheet would evaluate. A phone number in spaced groups is not a formula. */
const FORMULA_PATTERN = /^(?!\+\d+( \d+)+$)[=+\-@\t\r]/;

/** Text is quoted and numbers are not, which is all the typing that CSV has. */
export function generateCsv(sheets: readonly Sheet[]): Uint8Array {
  const records = sheets
    .map(computeSheet)
    .flatMap(({ columns, rows, totalRow }) => [
      columns.map(({ name }) => name),
      ...rows,
      ...(totalRow ? [totalRow] : []),
    ]);
  const text = Papa.unparse(records, {
    quotes: (cell: unknown) => typeof cell === 'string',
    escapeFormulae: FORMULA_PATTERN,
  });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}

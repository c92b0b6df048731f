import type { Tokens } from 'marked';

type Alignment = NonNullable<Tokens.TableCell['align']>;

/** One number with an optional sign, currency and short unit: "$1,840", "-3.5%" or "5 years". */
const QUANTITY_PATTERN = /^[^\p{L}\d]{0,3}\d[\d\s.,]*\S{0,7}$/u;
const EMPTY_CELL_PATTERN = /^[-–—]?$/;

function isNumericColumn({ rows }: Tokens.Table, columnIndex: number): boolean {
  const texts = rows
    .map((row) => row[columnIndex]?.text.replaceAll('*', '') ?? '')
    .filter((text) => !EMPTY_CELL_PATTERN.test(text));
  return texts.length > 0 && texts.every((text) => QUANTITY_PATTERN.test(text));
}

/** Without a declared alignment, a numeric column is right-aligned unless it is the first. */
export function getColumnAlignments(table: Tokens.Table): Alignment[] {
  return table.align.map(
    (declaredAlignment, columnIndex) =>
      declaredAlignment ??
      (columnIndex > 0 && isNumericColumn(table, columnIndex) ? 'right' : 'left'),
  );
}

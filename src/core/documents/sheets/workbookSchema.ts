import { z } from 'zod';
import { documentTextSchema } from '../documentTextSchema';

/** Excel's limit. */
const MAX_CELL_LENGTH = 32_767;
const isoDateSchema = z.iso.date();

const columnSchema = z
  .strictObject({
    name: documentTextSchema.min(1).max(255),
    type: z.enum(['text', 'number', 'money', 'percent', 'date']).optional(),
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/, 'currency must be an ISO 4217 code such as USD')
      .optional(),
    /** Arithmetic on other cells of the row, such as `[Quantity] * [Price]`. */
    formula: z.string().max(500).optional(),
    total: z.enum(['sum', 'average']).optional(),
  })
  .refine(({ type, currency }) => type !== 'money' || currency, 'A money column needs currency');

const cellSchema = z.union([documentTextSchema.max(MAX_CELL_LENGTH), z.number(), z.null()]);

const sheetInputSchema = z.strictObject({
  name: documentTextSchema.default('Sheet'),
  columns: z.array(columnSchema).min(1).max(100),
  rows: z.array(z.array(cellSchema)).max(100_000),
  totalLabel: documentTextSchema.max(100).optional(),
});

type ColumnInput = z.infer<typeof columnSchema>;
export type Cell = z.infer<typeof cellSchema>;
export type Column = ColumnInput & { type: NonNullable<ColumnInput['type']> };

/** Each row has one cell for each column. The cell of a formula column is null. */
export interface Sheet {
  name: string;
  columns: Column[];
  rows: Cell[][];
  totalLabel?: string;
}

export function isNumericType({ type }: Column): boolean {
  return type !== 'text' && type !== 'date';
}

/** A row may leave out the cells of formula columns. */
function alignRow(row: Cell[], columns: readonly ColumnInput[]): Cell[] | null {
  if (row.length === columns.length) {
    return row.map((cell, index) => (columns[index]?.formula || cell === '' ? null : cell));
  }
  if (row.length !== columns.filter(({ formula }) => !formula).length) return null;
  const cells = [...row];
  return alignRow(
    columns.map(({ formula }) => (formula ? null : (cells.shift() ?? null))),
    columns,
  );
}

function inferType(column: ColumnInput, cells: readonly Cell[]): Column['type'] {
  if (column.currency) return 'money';
  if (column.formula || column.total) return 'number';
  return cells.some((cell) => typeof cell === 'string') ? 'text' : 'number';
}

function findCellProblem(cell: Cell, column: Column): string | null {
  if (cell === null || column.type === 'text') return null;
  const isValid =
    column.type === 'date' ? isoDateSchema.safeParse(cell).success : typeof cell === 'number';
  if (isValid) return null;
  const expected = column.type === 'date' ? 'a YYYY-MM-DD date' : 'a JSON number';
  return `"${column.name}" needs ${expected} or null, received ${JSON.stringify(cell)}`;
}

const sheetSchema = sheetInputSchema.transform((sheet, context): Sheet => {
  function reportProblem(message: string, path: (string | number)[]): never {
    context.issues.push({ code: 'custom', message, path, input: sheet });
    return z.NEVER;
  }

  const rows: Cell[][] = [];
  for (const [rowIndex, row] of sheet.rows.entries()) {
    const alignedRow = alignRow(row, sheet.columns);
    const message = `Expected ${sheet.columns.length} cells, received ${row.length}`;
    if (!alignedRow) return reportProblem(message, ['rows', rowIndex]);
    rows.push(alignedRow);
  }

  const columns: Column[] = [];
  for (const [columnIndex, input] of sheet.columns.entries()) {
    const cells = rows.map((row) => row[columnIndex] ?? null);
    const column = { ...input, type: input.type ?? inferType(input, cells) };
    if ((column.total || column.formula) && !isNumericType(column)) {
      const message = 'total and formula need type number, money or percent';
      return reportProblem(message, ['columns', columnIndex]);
    }
    for (const [rowIndex, cell] of cells.entries()) {
      const problem = findCellProblem(cell, column);
      if (problem) return reportProblem(problem, ['rows', rowIndex, columnIndex]);
    }
    columns.push(column);
  }
  return { ...sheet, columns, rows };
});

export const workbookSchema = z.object({ sheets: z.array(sheetSchema).min(1).max(30) });

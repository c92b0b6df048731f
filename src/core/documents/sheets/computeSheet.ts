import { compileFormula, toSpreadsheetPrecision, type Formula } from './compileFormula';
import type { Cell, Column, Sheet } from './workbookSchema';

export interface ComputedSheet {
  name: string;
  columns: Column[];
  /** One entry for each column. */
  formulas: (Formula | null)[];
  /** A formula's cell holds its result, or null after a division by zero. */
  rows: Cell[][];
  /** Null when no column has a total. */
  totalRow: Cell[] | null;
}

function computeRow(row: Cell[], columns: Column[], formulas: (Formula | null)[]): Cell[] {
  const values = row.map((cell) => (typeof cell === 'number' ? cell : 0));
  return row.map((cell, index) => {
    const formula = formulas[index];
    if (!formula) return columns[index]?.type === 'text' && cell !== null ? String(cell) : cell;
    const value = formula.evaluate(values);
    values[index] = value;
    return Number.isFinite(value) ? toSpreadsheetPrecision(value) : null;
  });
}

function computeTotalRow({ columns, totalLabel }: Sheet, rows: Cell[][]): Cell[] | null {
  if (rows.length === 0 || !columns.some(({ total }) => total)) return null;
  const defaultLabel = columns.some(({ total }) => total === 'sum') ? 'Total' : 'Average';
  return columns.map(({ total }, index) => {
    if (!total) return index === 0 ? (totalLabel ?? defaultLabel) : null;
    const values = rows.map((row) => row[index]).filter((cell) => typeof cell === 'number');
    if (values.length === 0) return null;
    const sum = values.reduce((partialSum, value) => partialSum + value, 0);
    return toSpreadsheetPrecision(total === 'sum' ? sum : sum / values.length);
  });
}

/** Computes formulas and totals, because previewers show stored results and do not calculate. */
export function computeSheet(sheet: Sheet): ComputedSheet {
  const { name, columns } = sheet;
  const formulas = columns.map(({ formula }, index) =>
    formula ? compileFormula(formula, columns, index) : null,
  );
  const rows = sheet.rows.map((row) => computeRow(row, columns, formulas));
  return { name, columns, formulas, rows, totalRow: computeTotalRow(sheet, rows) };
}

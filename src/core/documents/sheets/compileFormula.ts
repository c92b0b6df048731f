import jsep from 'jsep';
import { isNumericType, type Column } from './workbookSchema';

export interface Formula {
  /** `values` holds one number for each column. Division by zero gives NaN. */
  evaluate(values: readonly number[]): number;
  /** Returns the formula in A1 notation, without the leading equals sign. */
  toSpreadsheetFormula(rowNumber: number): string;
}

const OPERATORS = new Map<string, (left: number, right: number) => number>([
  ['+', (left, right) => left + right],
  ['-', (left, right) => left - right],
  ['*', (left, right) => left * right],
  ['/', (left, right) => (right === 0 ? NaN : left / right)],
]);
const COLUMN_REFERENCE_PATTERN = /\[([^\]]+)\]/g;
const SYNTAX_HINT = 'Use [Column name], numbers, + - * /, parentheses and ROUND(value, digits).';

/** Returns `A` for 0 and `AA` for 26. */
export function getColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}

/** Spreadsheets keep 15 significant digits, which hides binary rounding errors. */
export function toSpreadsheetPrecision(value: number): number {
  return Number(value.toPrecision(15));
}

function roundHalfAwayFromZero(value: number, digitCount: number): number {
  const scale = 10 ** digitCount;
  return (Math.sign(value) * Math.round(toSpreadsheetPrecision(Math.abs(value) * scale))) / scale;
}

function compileNode(expression: jsep.Expression): Formula['evaluate'] {
  const node = expression as jsep.CoreExpression;
  if (node.type === 'Literal' && typeof node.value === 'number') return () => Number(node.value);
  if (node.type === 'Identifier' && node.name.startsWith('$')) {
    return (values) => values[Number(node.name.slice(1))] ?? NaN;
  }
  if (node.type === 'UnaryExpression' && node.operator === '-') {
    const evaluateArgument = compileNode(node.argument);
    return (values) => -evaluateArgument(values);
  }
  if (node.type === 'BinaryExpression') {
    return compileOperation(OPERATORS.get(node.operator), [node.left, node.right]);
  }
  if (node.type === 'CallExpression' && node.callee.name === 'ROUND') {
    return compileOperation(roundHalfAwayFromZero, node.arguments);
  }
  throw new Error(SYNTAX_HINT);
}

function compileOperation(
  applyOperator: ((left: number, right: number) => number) | undefined,
  operands: jsep.Expression[],
): Formula['evaluate'] {
  const [evaluateLeft, evaluateRight, ...extraOperands] = operands.map(compileNode);
  if (!applyOperator || !evaluateLeft || !evaluateRight || extraOperands.length > 0) {
    throw new Error(SYNTAX_HINT);
  }
  return (values) => applyOperator(evaluateLeft(values), evaluateRight(values));
}

/** A formula may use any column of values, and the formula columns to its left. */
function findOperandIndex(name: string, columns: readonly Column[], ownIndex: number): number {
  const index = columns.findIndex((column) => column.name.toLowerCase() === name.toLowerCase());
  const column = columns[index];
  if (!column || !isNumericType(column)) throw new Error(`[${name}] is not a numeric column.`);
  if (column.formula && index >= ownIndex) throw new Error(`[${name}] must be further left.`);
  return index;
}

/** Only arithmetic compiles, so a model cannot put a link or a command into a cell. */
export function compileFormula(
  source: string,
  columns: readonly Column[],
  ownIndex: number,
): Formula {
  try {
    if (source.replace(COLUMN_REFERENCE_PATTERN, '').includes('$')) throw new Error(SYNTAX_HINT);
    const expression = source
      .replace(/^\s*=/, '')
      .replace(
        COLUMN_REFERENCE_PATTERN,
        (_, name) => `$${findOperandIndex(name, columns, ownIndex)}`,
      )
      .toUpperCase();
    return {
      evaluate: compileNode(jsep(expression)),
      toSpreadsheetFormula: (rowNumber) =>
        expression
          .replace(/\s/g, '')
          .replace(/\$(\d+)/g, (_, index) => getColumnLetters(Number(index)) + rowNumber),
    };
  } catch (error) {
    throw new Error(`Invalid formula ${JSON.stringify(source)}: ${(error as Error).message}`);
  }
}

import {
  getPrimaryFieldOfPrimaryKey,
  getSchemaByObjectPath,
  type FilledMangoQuery,
  type JsonSchema,
  type RxDocumentData,
  type RxJsonSchema,
} from 'rxdb';
import type { SqlParameter } from '../SqliteDriver';

interface Filter {
  condition: string;
  parameters: SqlParameter[];
  /** False when `condition` selects a superset, which the caller must filter again. */
  isExact: boolean;
}

interface Field {
  expression: string;
  /** The `typeof` of the field's values, or undefined when they are not scalars. */
  valueType: string | undefined;
}

type Selector = Record<string, unknown>;

const MATCH_ALL: Filter = { condition: 'true', parameters: [], isExact: true };
const UNTRANSLATED: Filter = { ...MATCH_ALL, isExact: false };
const RANGE_OPERATORS: Record<string, string> = { $gt: '>', $gte: '>=', $lt: '<', $lte: '<=' };
const EQUALITY_OPERATORS: Record<string, string> = { $eq: 'IS', $ne: 'IS NOT' };
const VALUE_TYPES: Record<string, string> = {
  string: 'string',
  number: 'number',
  integer: 'number',
  boolean: 'boolean',
};

/** SQLite uses an expression index only when the query repeats the index's expression exactly. */
export function compileField(path: string, primaryPath: string): string {
  if (!/^[\w.]+$/.test(path)) throw new Error(`path must be a dotted field name, received ${path}`);
  return path === primaryPath ? 'id' : `json_extract(data, '$.${path}')`;
}

function joinFilters(filters: Filter[], operator: 'AND' | 'OR'): Filter {
  if (filters.length === 0) return operator === 'AND' ? MATCH_ALL : UNTRANSLATED;
  return {
    condition: `(${filters.map((filter) => filter.condition).join(` ${operator} `)})`,
    parameters: filters.flatMap((filter) => filter.parameters),
    isExact: filters.every((filter) => filter.isExact),
  };
}

function compileOperator(field: Field, operator: string, operand: unknown): Filter {
  if (field.valueType === undefined) return UNTRANSLATED;
  const hasFieldType = (value: unknown): boolean => typeof value === field.valueType;

  if (operator === '$in' && Array.isArray(operand) && operand.every(hasFieldType)) {
    const condition = `${field.expression} IN (SELECT value FROM json_each(?))`;
    return { condition, parameters: [JSON.stringify(operand)], isExact: true };
  }
  const sqlOperator = EQUALITY_OPERATORS[operator] ?? RANGE_OPERATORS[operator];
  const isNullEquality = operand === null && operator in EQUALITY_OPERATORS;
  if (!sqlOperator || !(hasFieldType(operand) || isNullEquality)) return UNTRANSLATED;
  const parameter = typeof operand === 'boolean' ? Number(operand) : (operand as SqlParameter);
  return {
    condition: `${field.expression} ${sqlOperator} ?`,
    parameters: [parameter],
    isExact: true,
  };
}

function compileSelector(selector: Selector, getField: (path: string) => Field): Filter {
  const filters = Object.entries(selector).map(([key, value]): Filter => {
    if (key === '$and' || key === '$or') {
      const branches = (value as Selector[]).map((branch) => compileSelector(branch, getField));
      return joinFilters(branches, key === '$and' ? 'AND' : 'OR');
    }
    if (key.startsWith('$')) return UNTRANSLATED;
    const operators = typeof value === 'object' && value !== null ? value : { $eq: value };
    const operatorFilters = Object.entries(operators).map(([operator, operand]) =>
      compileOperator(getField(key), operator, operand),
    );
    return operatorFilters.length > 0 ? joinFilters(operatorFilters, 'AND') : UNTRANSLATED;
  });
  return joinFilters(filters, 'AND');
}

/** Translates a Mango query's selector and sort into SQL. */
export function compileQuery<Entity>(
  schema: RxJsonSchema<RxDocumentData<Entity>>,
  query: FilledMangoQuery<Entity>,
): Filter & { ordering: string } {
  const primaryPath = getPrimaryFieldOfPrimaryKey(schema.primaryKey);

  function getField(path: string): Field {
    // Deleted documents have no row, so `_deleted` is a constant.
    if (path === '_deleted') return { expression: '0', valueType: 'boolean' };
    const fieldSchema: JsonSchema | undefined = getSchemaByObjectPath(schema, path);
    return {
      expression: compileField(path, primaryPath),
      valueType: VALUE_TYPES[String(fieldSchema?.type)],
    };
  }

  const ordering = query.sort
    .flatMap((sortPart) => Object.entries(sortPart))
    .filter(([path]) => path !== '_deleted')
    .map(
      ([path, order]) => `${compileField(path, primaryPath)} ${order === 'asc' ? 'ASC' : 'DESC'}`,
    )
    .join(', ');
  return { ...compileSelector(query.selector as Selector, getField), ordering };
}

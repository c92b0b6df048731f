import {
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  type FilledMangoQuery,
  type RxDocumentData,
  type RxJsonSchema,
} from 'rxdb';
import type { SqliteConnection, SqlParameter } from '../SqliteDriver';
import { compileField, compileQuery } from './compileQuery';

export const TRUNCATE_JOURNAL_SQL = 'PRAGMA wal_checkpoint(TRUNCATE)';

const SCAN_BATCH_SIZE = 500;
const IDS_CONDITION = 'id IN (SELECT value FROM json_each(?))';

/** One collection version, stored as `(id, data)` rows with expression indexes over `data`. */
export interface DocumentTable<Entity> {
  getDocumentId(document: RxDocumentData<Entity>): string;
  createTable(): Promise<void>;
  dropTable(): Promise<void>;
  findDocuments(ids: string[]): Promise<RxDocumentData<Entity>[]>;
  queryDocuments(query: FilledMangoQuery<Entity>): Promise<RxDocumentData<Entity>[]>;
  countDocuments(query: FilledMangoQuery<Entity>): Promise<number>;
  /** Stores all of `documents` or none. A `_deleted` document is erased from file and journal. */
  writeDocuments(documents: RxDocumentData<Entity>[]): Promise<void>;
}

interface Table<Entity> {
  connection: SqliteConnection;
  name: string;
  schema: RxJsonSchema<RxDocumentData<Entity>>;
  primaryPath: string;
}

function compileTableDefinition<Entity>({ name, schema, primaryPath }: Table<Entity>): string {
  const indexStatements = (schema.indexes ?? [])
    .map((index) => [index].flat().filter((path) => path !== '_deleted'))
    .filter((paths) => paths[0] !== primaryPath)
    .map((paths) => {
      const columns = paths.map((path) => compileField(path, primaryPath)).join(', ');
      return `CREATE INDEX IF NOT EXISTS "${name}_${paths.join('_')}" ON "${name}" (${columns});`;
    });
  return [
    `CREATE TABLE IF NOT EXISTS "${name}" (id TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);`,
    ...indexStatements,
  ].join('\n');
}

async function selectDocuments<Entity>(
  { connection, name }: Table<Entity>,
  clauses: string,
  parameters: SqlParameter[],
): Promise<RxDocumentData<Entity>[]> {
  const sql = `SELECT data FROM "${name}" ${clauses}`;
  const rows = await connection.queryRows<{ data: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.data) as RxDocumentData<Entity>);
}

async function queryDocuments<Entity>(
  table: Table<Entity>,
  query: FilledMangoQuery<Entity>,
): Promise<RxDocumentData<Entity>[]> {
  const { condition, parameters, ordering, isExact } = compileQuery(table.schema, query);
  const clauses = `WHERE ${condition} ORDER BY ${ordering} LIMIT ? OFFSET ?`;
  if (isExact) {
    return selectDocuments(table, clauses, [...parameters, query.limit ?? -1, query.skip]);
  }

  // Batches bound the memory that is needed to apply the operators that SQL cannot express.
  const isMatch = getQueryMatcher(table.schema, query);
  const endIndex = query.skip + (query.limit ?? Infinity);
  const matches: RxDocumentData<Entity>[] = [];
  for (let offset = 0; matches.length < endIndex; offset += SCAN_BATCH_SIZE) {
    const batch = await selectDocuments(table, clauses, [...parameters, SCAN_BATCH_SIZE, offset]);
    matches.push(...batch.filter((document) => isMatch(document)));
    if (batch.length < SCAN_BATCH_SIZE) break;
  }
  return matches.slice(query.skip, endIndex);
}

async function countDocuments<Entity>(
  table: Table<Entity>,
  query: FilledMangoQuery<Entity>,
): Promise<number> {
  const { condition, parameters, isExact } = compileQuery(table.schema, query);
  if (!isExact) return (await queryDocuments(table, query)).length;
  const sql = `SELECT count(*) AS count FROM "${table.name}" WHERE ${condition}`;
  const [row] = await table.connection.queryRows<{ count: number }>(sql, parameters);
  return row?.count ?? 0;
}

async function runAtomically(
  connection: SqliteConnection,
  statements: { sql: string; parameter: string }[],
): Promise<void> {
  const hasTransaction = statements.length > 1;
  if (hasTransaction) await connection.executeScript('BEGIN IMMEDIATE');
  try {
    for (const { sql, parameter } of statements) await connection.runStatement(sql, [parameter]);
    if (hasTransaction) await connection.executeScript('COMMIT');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back and ROLLBACK fails.
    if (hasTransaction) await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Passes each list as one JSON parameter, so any number of documents takes one statement. */
async function writeDocuments<Entity>(
  { connection, name, primaryPath }: Table<Entity>,
  storedDocuments: RxDocumentData<Entity>[],
  deletedIds: string[],
): Promise<void> {
  const upsert = {
    sql: `INSERT INTO "${name}" (id, data)
      SELECT json_extract(value, '$.${primaryPath}'), value FROM json_each(?) WHERE true
      ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
    parameter: JSON.stringify(storedDocuments),
  };
  const deletion = {
    sql: `DELETE FROM "${name}" WHERE ${IDS_CONDITION}`,
    parameter: JSON.stringify(deletedIds),
  };
  await runAtomically(connection, [
    ...(storedDocuments.length > 0 ? [upsert] : []),
    ...(deletedIds.length > 0 ? [deletion] : []),
  ]);
  if (deletedIds.length > 0) await connection.executeScript(TRUNCATE_JOURNAL_SQL);
}

export function formatTableName(collectionName: string, version: number): string {
  return `${collectionName}_v${version}`;
}

export function createDocumentTable<Entity>(
  connection: SqliteConnection,
  collectionName: string,
  schema: RxJsonSchema<RxDocumentData<Entity>>,
): DocumentTable<Entity> {
  const name = formatTableName(collectionName, schema.version);
  const primaryPath = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
  const table: Table<Entity> = { connection, name, schema, primaryPath };
  const getDocumentId = (document: RxDocumentData<Entity>): string => String(document[primaryPath]);

  return {
    getDocumentId,
    createTable: () => connection.executeScript(compileTableDefinition(table)),
    dropTable: () =>
      connection.executeScript(`DROP TABLE IF EXISTS "${name}"; ${TRUNCATE_JOURNAL_SQL}`),
    findDocuments: (ids) => selectDocuments(table, `WHERE ${IDS_CONDITION}`, [JSON.stringify(ids)]),
    queryDocuments: (query) => queryDocuments(table, query),
    countDocuments: (query) => countDocuments(table, query),
    writeDocuments: (documents) =>
      writeDocuments(
        table,
        documents.filter((document) => !document._deleted),
        documents.filter((document) => document._deleted).map(getDocumentId),
      ),
  };
}

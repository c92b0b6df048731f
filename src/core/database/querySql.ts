import type { Database } from './Database';
import type { SqlParameter } from './SqliteDriver';
import type { SqliteStorage } from './storage/createSqliteStorage';
import { formatTableName } from './storage/createDocumentTable';

/** Runs a read-only statement, for the sums and the full-text search that RxDB cannot express. */
export function querySql<Row>(
  database: Database,
  sql: string,
  parameters: SqlParameter[],
): Promise<Row[]> {
  return (database.storage as SqliteStorage).queryRows<Row>(sql, parameters);
}

export function getTableName(collection: { name: string; schema: { version: number } }): string {
  return formatTableName(collection.name, collection.schema.version);
}

import type { Database } from './Database';
import type { SqliteStorage } from './storage/createSqliteStorage';

export function getFullTextIndexName(tableName: string): string {
  return `${tableName}_search`;
}

/**
 * Indexes the `searchText` field of the rows of `tableName`. Triggers update the index in the
 * statement that writes a row, and `secure-delete` erases a deleted row's terms at once. The index
 * refers to implicit row ids, so the database must never be vacuumed.
 */
export function createFullTextIndex(database: Database, tableName: string): Promise<void> {
  const index = getFullTextIndexName(tableName);
  const insertion = `INSERT INTO "${index}" (rowid, text)
    VALUES (new.rowid, json_extract(new.data, '$.searchText'));`;
  const deletion = `INSERT INTO "${index}" ("${index}", rowid, text)
    VALUES ('delete', old.rowid, json_extract(old.data, '$.searchText'));`;
  const defineTrigger = (event: string, body: string): string =>
    `CREATE TRIGGER IF NOT EXISTS "${index}_${event}" AFTER ${event} ON "${tableName}" BEGIN ${body} END;`;

  return (database.storage as SqliteStorage).executeScript(`
    CREATE VIRTUAL TABLE IF NOT EXISTS "${index}" USING fts5(text, content = '', tokenize = 'ascii');
    INSERT INTO "${index}" ("${index}", rank) SELECT 'secure-delete', 1
      WHERE NOT EXISTS (SELECT 1 FROM "${index}_config" WHERE k = 'secure-delete');
    ${defineTrigger('insert', insertion)}
    ${defineTrigger('delete', deletion)}
    ${defineTrigger('update', deletion + insertion)}`);
}

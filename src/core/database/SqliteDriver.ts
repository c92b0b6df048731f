export type SqlParameter = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlParameter[]): Promise<void>;
  queryRows<Row>(sql: string, parameters: SqlParameter[]): Promise<Row[]>;
  closeConnection(): Promise<void>;
}

export interface SqliteDriver {
  openConnection(fileName: string): Promise<SqliteConnection>;
  /** Deletes the database file with its journal. The connection must be closed first. */
  deleteDatabaseFile(fileName: string): Promise<void>;
  /** Renames a database that was closed cleanly. A missing source is not an error. */
  moveDatabaseFile(sourceName: string, destinationName: string): Promise<void>;
}

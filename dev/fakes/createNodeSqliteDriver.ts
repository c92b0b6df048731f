import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import type {
  SqliteConnection,
  SqliteDriver,
  SqlParameter,
} from '../../src/core/database/SqliteDriver';

function wrapDatabase(database: sqlite.Database, close: () => void): SqliteConnection {
  return {
    executeScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters) => void database.run(sql, parameters),
    queryRows: async <Row>(sql: string, parameters: SqlParameter[]) =>
      database.all(sql, parameters) as Row[],
    closeConnection: async () => close(),
  };
}

function createFileDriver(directory: string): SqliteDriver {
  return {
    async openConnection(fileName) {
      const path = join(directory, fileName);
      mkdirSync(directory, { recursive: true });
      // This SQLite build locks a file by creating a directory, which outlives a killed process.
      rmSync(`${path}.lock`, { recursive: true, force: true });
      const database = new sqlite.Database(path);
      // The build has no shared memory, without which WAL mode requires an exclusive lock.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      return wrapDatabase(database, () => database.close());
    },
    async deleteDatabaseFile(fileName) {
      for (const suffix of ['', '-wal', '-journal']) {
        rmSync(join(directory, fileName + suffix), { force: true });
      }
    },
    async moveDatabaseFile(sourceName, destinationName) {
      const sourcePath = join(directory, sourceName);
      if (existsSync(sourcePath)) renameSync(sourcePath, join(directory, destinationName));
    },
  };
}

/** A database outlives its connections, as a file does, so that a test can restart the app. */
function createMemoryDriver(): SqliteDriver {
  const databases = new Map<string, sqlite.Database>();
  return {
    async openConnection(fileName) {
      const database = databases.get(fileName) ?? new sqlite.Database();
      databases.set(fileName, database);
      return wrapDatabase(database, () => undefined);
    },
    async deleteDatabaseFile(fileName) {
      databases.get(fileName)?.close();
      databases.delete(fileName);
    },
    async moveDatabaseFile(sourceName, destinationName) {
      const database = databases.get(sourceName);
      if (database) databases.set(destinationName, database);
      databases.delete(sourceName);
    },
  };
}

/** Real SQLite for Node: files in `directory`, or memory when it is absent. */
export function createNodeSqliteDriver({ directory }: { directory?: string } = {}): SqliteDriver {
  return directory === undefined ? createMemoryDriver() : createFileDriver(directory);
}

import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteDriver, SqlParameter } from '../core/database/SqliteDriver';

function getDatabaseFile(fileName: string): File {
  return new File(new Directory(`file://${defaultDatabaseDirectory}`), fileName);
}

export function createSqliteDriver(): SqliteDriver {
  return {
    async openConnection(fileName) {
      const database = await openDatabaseAsync(fileName);
      return {
        executeScript: (sql) => database.execAsync(sql),
        async runStatement(sql, parameters) {
          await database.runAsync(sql, parameters);
        },
        queryRows: <Row>(sql: string, parameters: SqlParameter[]) =>
          database.getAllAsync<Row>(sql, parameters),
        closeConnection: () => database.closeAsync(),
      };
    },
    // `deleteDatabaseAsync` leaves the journal of a database that was not closed cleanly.
    async deleteDatabaseFile(fileName) {
      for (const suffix of ['-wal', '-shm', '-journal', '']) {
        const file = getDatabaseFile(fileName + suffix);
        if (file.exists) file.delete();
      }
    },
    async moveDatabaseFile(sourceName, destinationName) {
      const source = getDatabaseFile(sourceName);
      if (source.exists) await source.move(getDatabaseFile(destinationName), { overwrite: true });
    },
  };
}

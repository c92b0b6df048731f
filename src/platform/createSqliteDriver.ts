import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteDriver, SqlParameter } from '../core/database/SqliteDriver';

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
      const directory = new Directory(`file://${defaultDatabaseDirectory}`);
      for (const suffix of ['-wal', '-shm', '-journal', '']) {
        const file = new File(directory, fileName + suffix);
        if (file.exists) file.delete();
      }
    },
  };
}

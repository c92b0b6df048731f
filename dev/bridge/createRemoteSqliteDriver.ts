import type { SqliteDriver, SqlParameter } from '../../src/core/database/SqliteDriver';
import type { Bridge } from './connectBridge';

/** SQLite runs in the development server, because the web build of expo-sqlite has no FTS5. */
export function createRemoteSqliteDriver({ server }: Bridge): SqliteDriver {
  return {
    async openConnection(fileName) {
      const connectionId = await server.sqlite.openConnection(fileName);
      const connection = server.sqlite.connections[connectionId]!;
      return {
        executeScript: connection.executeScript,
        runStatement: connection.runStatement,
        queryRows: <Row>(sql: string, parameters: SqlParameter[]) =>
          connection.queryRows(sql, parameters) as Promise<Row[]>,
        closeConnection: () => server.sqlite.closeConnection(connectionId),
      };
    },
    moveDatabaseFile: server.sqlite.moveDatabaseFile,
    deleteDatabaseFile: server.sqlite.deleteDatabaseFile,
  };
}

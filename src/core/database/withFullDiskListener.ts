import { classifyStorageFault } from '../device/classifyStorageFault';
import type { SqliteDriver } from './SqliteDriver';

/** Calls `onDiskFull` for each statement that fails for lack of space. The statement still rejects. */
export function withFullDiskListener(driver: SqliteDriver, onDiskFull: () => void): SqliteDriver {
  function reportError(error: unknown): never {
    if (classifyStorageFault(error) === 'disk_full') onDiskFull();
    throw error;
  }
  return {
    ...driver,
    async openConnection(fileName) {
      const connection = await driver.openConnection(fileName);
      return {
        ...connection,
        executeScript: (sql) => connection.executeScript(sql).catch(reportError),
        runStatement: (sql, parameters) =>
          connection.runStatement(sql, parameters).catch(reportError),
      };
    },
  };
}

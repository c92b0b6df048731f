import type { Browser } from '../browser/Browser';
import type { SqliteDriver } from '../database/SqliteDriver';
import type { DevicePlatform } from '../device/DevicePlatform';

/** Everything outside the process. Only an entry point chooses the implementations. */
export interface Platform extends DevicePlatform {
  readonly sqlite: SqliteDriver;
  readonly browser: Browser;
}

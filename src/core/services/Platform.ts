import type { Browser } from '../browser/Browser';
import type { SqliteDriver } from '../database/SqliteDriver';
import type { DevicePlatform } from '../device/DevicePlatform';
import type { HomePlatform } from '../home/HomeService';
import type { TaskPlatform } from '../tasks/TaskService';
import type { FilePlatform } from '../files/FilePlatform';
import type { SystemPlatform } from '../system/createSystemServices';
import type { IntegrationPlatform } from '../integrations/IntegrationPlatform';

/** Everything outside the process. Only an entry point chooses the implementations. */
export interface Platform
  extends
    SystemPlatform,
    FilePlatform,
    IntegrationPlatform,
    TaskPlatform,
    HomePlatform,
    DevicePlatform {
  readonly sqlite: SqliteDriver;
  readonly browser: Browser;
}

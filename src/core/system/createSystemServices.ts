import type { BackgroundExecution } from '../background/BackgroundExecution';
import { startBackgroundRuns } from '../background/startBackgroundRuns';
import type { DevicePlatform } from '../device/DevicePlatform';
import type { HomeService } from '../home/HomeService';
import {
  createLaunchService,
  type LaunchDependencies,
  type LaunchService,
} from '../launch/createLaunchService';
import type { LaunchPlatform } from '../launch/LaunchPlatform';
import type { NotificationCenter } from '../notifications/NotificationCenter';
import { startWidgetUpdates } from '../system-widgets/startWidgetUpdates';
import type { SystemWidgets } from '../system-widgets/SystemWidgets';

/** The parts of the operating system that reach the app from outside its own screens. */
export interface SystemPlatform extends LaunchPlatform {
  readonly backgroundExecution: BackgroundExecution;
  readonly systemWidgets: SystemWidgets;
}

export interface SystemServices {
  readonly launch: LaunchService;
  /** Call it before the database closes. */
  stopSystemServices(): Promise<void>;
}

interface Dependencies extends LaunchDependencies {
  platform: DevicePlatform & SystemPlatform;
  notifications: NotificationCenter;
  home: HomeService;
}

export function createSystemServices(dependencies: Dependencies): SystemServices {
  const stopBackgroundRuns = startBackgroundRuns(dependencies);
  const widgetUpdates = startWidgetUpdates(dependencies);
  return {
    launch: createLaunchService(dependencies),
    async stopSystemServices() {
      widgetUpdates.stopUpdates();
      await stopBackgroundRuns();
    },
  };
}

import { registerRootComponent } from 'expo';
import type { Platform } from '../core/services/Platform';
import type { Services } from '../core/services/Services';
import type { PlatformViews } from '../screens/services/PlatformViews';
import { App } from './App';
import { createServices } from './createServices';

export type AppPlatform = Platform & { views: PlatformViews };

export function startApp(platform: AppPlatform): void {
  // The services outlive the interface, which Android unmounts while a run continues.
  let pendingServices: Promise<Services> | null = null;
  function loadServices(): Promise<Services> {
    pendingServices ??= createServices(platform).catch((error: unknown) => {
      pendingServices = null;
      throw error;
    });
    return pendingServices;
  }

  platform.backgroundScheduler.setHandler(async () => (await loadServices()).tasks.runDueChecks());
  registerRootComponent(() => <App loadServices={loadServices} views={platform.views} />);
}

import { registerRootComponent } from 'expo';
import type { Platform } from '../core/services/Platform';
import type { PlatformViews } from '../screens/services/PlatformViews';
import { App } from './App';
import { registerBackgroundHandlers } from './registerBackgroundHandlers';
import { createServiceHost } from './createServiceHost';

export type AppPlatform = Platform & { views: PlatformViews };

export function startApp(platform: AppPlatform): void {
  // The services outlive the interface, which Android unmounts while a run continues.
  const host = createServiceHost(platform);
  const { loadServices } = host;

  registerBackgroundHandlers(platform, loadServices);
  registerRootComponent(() => <App host={host} views={platform.views} />);
}

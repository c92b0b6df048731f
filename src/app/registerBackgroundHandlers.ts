import type { Platform } from '../core/services/Platform';
import type { Services } from '../core/services/Services';

/** Must be called while the bundle loads, because the system may start the app with no UI. */
export function registerBackgroundHandlers(
  { backgroundScheduler, appIntents }: Platform,
  loadServices: () => Promise<Services>,
): void {
  backgroundScheduler.setHandler(async () => (await loadServices()).tasks.runDueChecks());
  appIntents?.setHandler(async (request) => (await loadServices()).launch.handleIntent(request));
}

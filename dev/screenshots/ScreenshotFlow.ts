import type { Phone } from '../../test/acceptance/support/openPhone';

/**
 * What each file in `flows/` exports as `runFlow`. It starts on a fresh install, and `capture` saves
 * the current screen in each display variant.
 */
export type ScreenshotFlow = (
  phone: Phone,
  capture: (name: string) => Promise<void>,
) => Promise<void>;

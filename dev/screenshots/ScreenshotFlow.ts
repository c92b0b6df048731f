import type { Phone } from '../../test/acceptance/support/openPhone';

/** Starts on a fresh install. `capture` saves the current screen in both themes. */
export type ScreenshotFlow = (
  phone: Phone,
  capture: (name: string) => Promise<void>,
) => Promise<void>;

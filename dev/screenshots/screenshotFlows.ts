import { captureBooking } from './captureBooking';
import { captureTabs } from './captureTabs';
import type { ScreenshotFlow } from './ScreenshotFlow';

export const SCREENSHOT_FLOWS: Record<string, ScreenshotFlow> = {
  booking: captureBooking,
  tabs: captureTabs,
};

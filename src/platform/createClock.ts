import { getCalendars } from 'expo-localization';
import type { Clock } from '../core/device/Clock';

export function createClock(): Clock {
  return {
    getNow: () => Date.now(),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    setTimer(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
  };
}

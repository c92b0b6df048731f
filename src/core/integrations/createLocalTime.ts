import { DateTime } from 'luxon';
import type { Clock } from '../device/Clock';
import type { DeviceLocale } from '../device/DevicePlatform';

const DATE_ONLY_PATTERN = /^\d{4}-\d\d-\d\d$/;
const USER_FORMAT = {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
} as const;

export interface TimeRange {
  startsAt: number;
  endsAt: number;
}

/** Converts between timestamps and text in the phone's current time zone. */
export interface LocalTime {
  toDateTime(timestamp: number): DateTime;
  /** Text without an offset is local time. Throws when `text` is not ISO 8601. */
  parseTime(text: string): number;
  /** An `end` without a time includes that day. Throws unless `end` is after `start`. */
  parseRange(start: string, end: string): TimeRange;
  formatForModel(timestamp: number): string;
  formatForUser(timestamp: number): string;
}

export function isDateOnly(text: string): boolean {
  return DATE_ONLY_PATTERN.test(text);
}

export function createLocalTime(dependencies: { clock: Clock; locale: DeviceLocale }): LocalTime {
  const { clock, locale } = dependencies;

  function toDateTime(timestamp: number): DateTime {
    return DateTime.fromMillis(timestamp, { zone: clock.getTimeZone(), locale: 'en-US' });
  }

  function parseTime(text: string): number {
    const time = DateTime.fromISO(text, { zone: clock.getTimeZone() });
    if (!time.isValid) throw new Error(`Expected a time like 2030-01-31T14:00, received ${text}`);
    return time.toMillis();
  }

  return {
    toDateTime,
    parseTime,
    parseRange(start, end) {
      const startsAt = parseTime(start);
      const endsAt = toDateTime(parseTime(end))
        .plus({ days: isDateOnly(end) ? 1 : 0 })
        .toMillis();
      if (endsAt <= startsAt) throw new Error(`end must be after start ${start}, received ${end}`);
      return { startsAt, endsAt };
    },
    formatForModel: (timestamp) => toDateTime(timestamp).toFormat("ccc yyyy-MM-dd'T'HH:mm"),
    formatForUser: (timestamp) =>
      toDateTime(timestamp).toLocaleString(USER_FORMAT, { locale: locale.languageTag }),
  };
}

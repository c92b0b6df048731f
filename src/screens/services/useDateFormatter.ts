import { DateTime } from 'luxon';
import { useMemo } from 'react';
import { useServices } from './useServices';

/** Formats epoch milliseconds in the device's locale and time zone. */
export interface DateFormatter {
  toDateTime(timestamp: number): DateTime;
  /** "8:00 PM" */
  formatTime(timestamp: number): string;
  /** "Friday, January 15" */
  formatLongDate(timestamp: number): string;
  /** "Today", "Yesterday", "Tomorrow", a weekday within a week of `now`, or else "Jan 4". */
  formatDay(timestamp: number, now: number): string;
  /** "Today, 8:00 PM" */
  formatDayAndTime(timestamp: number, now: number): string;
  /** The time on the day of `now`, and `formatDay` otherwise. */
  formatTimeOrDay(timestamp: number, now: number): string;
}

export function createDateFormatter(locale: string, zone: string): DateFormatter {
  function toDateTime(timestamp: number): DateTime {
    return DateTime.fromMillis(timestamp, { locale, zone });
  }

  function formatTime(timestamp: number): string {
    return toDateTime(timestamp).toLocaleString(DateTime.TIME_SIMPLE);
  }

  function formatDay(timestamp: number, now: number): string {
    const day = toDateTime(timestamp).startOf('day');
    const today = toDateTime(now).startOf('day');
    const dayOffset = Math.round(day.diff(today, 'days').days);
    if (dayOffset === 0) return 'Today';
    if (dayOffset === -1) return 'Yesterday';
    if (dayOffset === 1) return 'Tomorrow';
    if (Math.abs(dayOffset) < 7) return day.toLocaleString({ weekday: 'long' });
    const year = day.year === today.year ? undefined : 'numeric';
    return day.toLocaleString({ day: 'numeric', month: 'short', year });
  }

  return {
    toDateTime,
    formatTime,
    formatDay,
    formatLongDate: (timestamp) =>
      toDateTime(timestamp).toLocaleString({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatDayAndTime: (timestamp, now) => `${formatDay(timestamp, now)}, ${formatTime(timestamp)}`,
    formatTimeOrDay: (timestamp, now) =>
      toDateTime(timestamp).hasSame(toDateTime(now), 'day')
        ? formatTime(timestamp)
        : formatDay(timestamp, now),
  };
}

export function useDateFormatter(): DateFormatter {
  const { clock, locale } = useServices().device;
  const timeZone = clock.getTimeZone();
  return useMemo(() => createDateFormatter(locale.languageTag, timeZone), [locale, timeZone]);
}

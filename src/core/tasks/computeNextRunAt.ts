import { DateTime } from 'luxon';
import { parseTime, type Schedule } from './Schedule';

function isScheduledDate({ frequency, weekday, dayOfMonth }: Schedule, date: DateTime): boolean {
  if (frequency === 'weekly') return date.weekday === weekday;
  if (frequency === 'monthly') return date.day === Math.min(dayOfMonth, date.endOf('month').day);
  return true;
}

/**
 * Returns the first occurrence that is later than `after`. A time that daylight saving skips moves
 * forward by the gap, and a time that it repeats occurs only the first time.
 */
export function computeNextRunAt(schedule: Schedule, after: number, timeZone: string): number {
  const localDate = DateTime.fromMillis(after, { zone: timeZone });
  if (!localDate.isValid) throw new Error(`timeZone must be an IANA zone, received ${timeZone}`);
  // Dates are counted in UTC, where every day has 24 hours.
  for (
    let date = localDate.setZone('utc', { keepLocalTime: true });
    ;
    date = date.plus({ days: 1 })
  ) {
    if (!isScheduledDate(schedule, date)) continue;
    const { year, month, day } = date;
    const occurrences = DateTime.fromObject(
      { year, month, day, ...parseTime(schedule.time) },
      { zone: timeZone },
    ).getPossibleOffsets();
    const runAt = Math.min(...occurrences.map((occurrence) => occurrence.toMillis()));
    if (runAt > after) return runAt;
  }
}

/** Returns the instant at which `newTimeZone` shows the date and time that `runAt` had before. */
export function convertRunAt(runAt: number, oldTimeZone: string, newTimeZone: string): number {
  return DateTime.fromMillis(runAt, { zone: oldTimeZone })
    .setZone(newTimeZone, { keepLocalTime: true })
    .toMillis();
}

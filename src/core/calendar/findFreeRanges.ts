import type { TimeRange } from '../integrations/createLocalTime';
import type { CalendarEvent } from './Calendar';

const MIN_FREE_DURATION_MS = 15 * 60_000;

/** Returns the gaps of at least 15 minutes. All-day and declined events leave the time free. */
export function findFreeRanges(events: CalendarEvent[], range: TimeRange): TimeRange[] {
  const busyRanges = events
    .filter(({ isAllDay, isDeclined }) => !isAllDay && !isDeclined)
    .sort((first, second) => first.startsAt - second.startsAt);
  const freeRanges: TimeRange[] = [];
  let startsAt = range.startsAt;
  for (const busyRange of [...busyRanges, { startsAt: range.endsAt, endsAt: range.endsAt }]) {
    const endsAt = Math.min(busyRange.startsAt, range.endsAt);
    if (endsAt - startsAt >= MIN_FREE_DURATION_MS) freeRanges.push({ startsAt, endsAt });
    startsAt = Math.max(startsAt, busyRange.endsAt);
  }
  return freeRanges;
}

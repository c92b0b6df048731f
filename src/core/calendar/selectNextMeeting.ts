import type { CalendarEvent } from './Calendar';

const LATE_ARRIVAL_MS = 10 * 60_000;

/** A meeting stays next for its first ten minutes. */
export function selectNextMeeting(events: CalendarEvent[], now: number): CalendarEvent | null {
  const meetings = events
    .filter(({ isAllDay, isDeclined }) => !isAllDay && !isDeclined)
    .filter(({ startsAt, endsAt }) => now < Math.min(startsAt + LATE_ARRIVAL_MS, endsAt))
    .sort((first, second) => first.startsAt - second.startsAt);
  return meetings[0] ?? null;
}

import type { Permission } from '../integrations/Permission';

export interface CalendarEvent {
  id: string;
  title: string;
  location: string | null;
  startsAt: number;
  endsAt: number;
  isAllDay: boolean;
  /** True when the user declined the event or its organizer cancelled it. */
  isDeclined: boolean;
}

export interface Calendar extends Permission {
  /** Returns the events of every calendar that overlap the interval. */
  listEvents(startsAt: number, endsAt: number): Promise<CalendarEvent[]>;
}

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

export type EventDetails = Pick<CalendarEvent, 'title' | 'location' | 'startsAt' | 'endsAt'>;

export interface EditableEvent extends CalendarEvent {
  isRecurring: boolean;
  /** True when the calendar server notifies other people of a change. */
  hasGuests: boolean;
}

export interface Calendar extends Permission {
  /** Returns the events of every calendar that overlap the interval. */
  listEvents(startsAt: number, endsAt: number): Promise<CalendarEvent[]>;
  /** Rejects when no event has `eventId`. */
  getEvent(eventId: string): Promise<EditableEvent>;
  /** Adds the event to the default calendar. */
  createEvent(details: EventDetails): Promise<void>;
  updateEvent(eventId: string, details: EventDetails): Promise<void>;
}

import {
  AttendeeStatus,
  EntityTypes,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
  requestCalendarPermissions,
  ExpoCalendarEvent,
  type ExpoCalendar,
} from 'expo-calendar';
import { Platform } from 'react-native';
import type { Calendar, CalendarEvent, EventDetails } from '../../core/calendar/Calendar';
import { toPermissionStatus } from './toPermissionStatus';

/** iOS marks the user's attendee. On Android it has the address of the calendar's owner. */
async function toCalendarEvent(
  event: ExpoCalendarEvent,
  ownerAccount: string | undefined,
): Promise<CalendarEvent> {
  const ownAttendee = (await event.getAttendees()).find(
    ({ isCurrentUser, email }) =>
      isCurrentUser || (ownerAccount !== undefined && email === ownerAccount),
  );
  return {
    id: event.id,
    title: event.title,
    location: event.location || null,
    startsAt: new Date(event.startDate).getTime(),
    endsAt: new Date(event.endDate).getTime(),
    isAllDay: event.allDay,
    isDeclined:
      event.status === EventStatus.CANCELED || ownAttendee?.status === AttendeeStatus.DECLINED,
  };
}

/** Android has no default calendar, so the primary one that accepts events is used. */
async function getDefaultCalendar(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const calendars = (await getCalendars(EntityTypes.EVENT)).filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false,
  );
  const calendar = calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
  if (!calendar) throw new Error('No calendar on this phone allows modifications');
  return calendar;
}

function toEventProperties({ title, location, startsAt, endsAt }: EventDetails): {
  title: string;
  location?: string;
  startDate: Date;
  endDate: Date;
} {
  return {
    title,
    ...(location && { location }),
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
  };
}

export function createCalendar(): Calendar {
  return {
    getPermissionStatus: async () => toPermissionStatus(await getCalendarPermissions()),
    requestPermission: async () => toPermissionStatus(await requestCalendarPermissions()),
    async listEvents(startsAt, endsAt) {
      const calendars = (await getCalendars(EntityTypes.EVENT)).filter(
        ({ isVisible }) => isVisible !== false,
      );
      if (calendars.length === 0) return [];
      const events = await listEvents(calendars, new Date(startsAt), new Date(endsAt));
      return Promise.all(
        events.map((event) =>
          toCalendarEvent(event, calendars.find(({ id }) => id === event.calendarId)?.ownerAccount),
        ),
      );
    },
    async getEvent(eventId) {
      const event = await ExpoCalendarEvent.get(eventId);
      return {
        ...(await toCalendarEvent(event, undefined)),
        isRecurring: Boolean(event.recurrenceRule) || event.isDetached === true,
        hasGuests: (await event.getAttendees()).some(({ isCurrentUser }) => !isCurrentUser),
      };
    },
    async createEvent(details) {
      await (await getDefaultCalendar()).createEvent(toEventProperties(details));
    },
    async updateEvent(eventId, details) {
      await (await ExpoCalendarEvent.get(eventId)).update(toEventProperties(details));
    },
  };
}

import {
  AttendeeStatus,
  EntityTypes,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import type { Calendar, CalendarEvent } from '../../core/calendar/Calendar';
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
  };
}

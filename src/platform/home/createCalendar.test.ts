import { ExpoCalendarEvent, getCalendars, getDefaultCalendarSync, listEvents } from 'expo-calendar';
import { createCalendar } from './createCalendar';

jest.mock('expo-calendar', () => ({
  AttendeeStatus: { DECLINED: 'declined' },
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  ExpoCalendarEvent: { get: jest.fn() },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  listEvents: jest.fn(),
}));

test.each([
  [{ isCurrentUser: true }, true],
  [{ email: 'sam@example.com' }, true],
  [{ email: 'colleague@example.com' }, false],
])('maps a decline by %o to isDeclined %s', async (attendee, expectedIsDeclined) => {
  const event = {
    calendarId: 'work',
    startDate: new Date(0),
    endDate: new Date(1),
    getAttendees: async () => [{ ...attendee, status: 'declined' }],
  };
  (getCalendars as jest.Mock).mockResolvedValue([{ id: 'work', ownerAccount: 'sam@example.com' }]);
  (listEvents as jest.Mock).mockResolvedValue([event]);

  expect(await createCalendar().listEvents(0, 1)).toMatchObject([
    { isDeclined: expectedIsDeclined },
  ]);
});

test('creates an event in the default calendar', async () => {
  const calendar = { allowsModifications: true, isPrimary: true, createEvent: jest.fn() };
  (getDefaultCalendarSync as jest.Mock).mockReturnValue(calendar);
  (getCalendars as jest.Mock).mockResolvedValue([{ allowsModifications: true }, calendar]);

  await createCalendar().createEvent({ title: 'Dinner', location: null, startsAt: 1, endsAt: 2 });

  expect(calendar.createEvent).toHaveBeenCalledWith({
    title: 'Dinner',
    startDate: new Date(1),
    endDate: new Date(2),
  });
});

test('reports the recurrence and guests of an event', async () => {
  (ExpoCalendarEvent.get as jest.Mock).mockResolvedValue({
    recurrenceRule: { frequency: 'weekly' },
    getAttendees: async () => [{ email: 'colleague@example.com' }],
  });

  expect(await createCalendar().getEvent('a')).toMatchObject({
    isRecurring: true,
    hasGuests: true,
  });
});

import { getCalendars, listEvents } from 'expo-calendar';
import { createCalendar } from './createCalendar';

jest.mock('expo-calendar', () => ({
  AttendeeStatus: { DECLINED: 'declined' },
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  getCalendars: jest.fn(),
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

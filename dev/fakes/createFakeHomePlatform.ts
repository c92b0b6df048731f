import { BehaviorSubject } from 'rxjs';
import type { Calendar, CalendarEvent } from '../../src/core/calendar/Calendar';
import type { HomePlatform } from '../../src/core/home/HomeService';
import type { LocationProvider } from '../../src/core/location/LocationProvider';
import { createFakePermission, type FakePermission } from './createFakePermission';

export interface FakeHomePlatform extends HomePlatform {
  readonly calendar: Calendar &
    FakePermission & { readonly events$: BehaviorSubject<CalendarEvent[]> };
  readonly location: LocationProvider & FakePermission;
}

export const FAKE_TRAVEL_DURATION_MS = 23 * 60_000;

/** A phone in Portland, from which every address is 23 minutes away. */
export function createFakeHomePlatform({
  calendarPermission = createFakePermission(),
  locationPermission = createFakePermission(),
  events$ = new BehaviorSubject<CalendarEvent[]>([]),
} = {}): FakeHomePlatform {
  return {
    calendar: {
      ...calendarPermission,
      events$,
      listEvents: async (startsAt, endsAt) =>
        events$.value.filter((event) => event.endsAt > startsAt && event.startsAt < endsAt),
      async getEvent(eventId) {
        const event = events$.value.find(({ id }) => id === eventId);
        if (!event) throw new Error(`No event has eventId ${eventId}`);
        return { isRecurring: false, hasGuests: false, ...event };
      },
      async createEvent(details) {
        const event = { ...details, id: crypto.randomUUID(), isAllDay: false, isDeclined: false };
        events$.next([...events$.value, event]);
      },
      async updateEvent(eventId, details) {
        events$.next(
          events$.value.map((event) => (event.id === eventId ? { ...event, ...details } : event)),
        );
      },
    },
    location: {
      ...locationPermission,
      getCurrentCoordinates: async () => ({ latitude: 45.52345, longitude: -122.67621 }),
      geocodeAddress: async () => ({ latitude: 45.5871, longitude: -122.7603 }),
      findCityName: async () => 'Portland',
    },
    systemTravelTimeEstimator: {
      serviceName: 'Apple Maps',
      estimateDurationMs: async () => FAKE_TRAVEL_DURATION_MS,
    },
  };
}

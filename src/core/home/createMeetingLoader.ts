import { DateTime } from 'luxon';
import type { CalendarEvent } from '../calendar/Calendar';
import { selectNextMeeting } from '../calendar/selectNextMeeting';
import type { Clock } from '../device/Clock';
import type { IntegrationGrant } from '../integrations/integrationGrants';
import type { TravelTimeEstimator } from '../maps/TravelTimeEstimator';
import { createExpiringCache } from '../network/createExpiringCache';
import type { Departure, HomePlatform, NextMeetingState } from './HomeService';

const TRAVEL_CACHE_LIFETIME_MS = 10 * 60_000;
const ARRIVAL_MARGIN_MS = 5 * 60_000;
const VIRTUAL_LOCATION = /https?:\/\/|\b(zoom|teams|google meet|webex|online)\b/i;

interface Dependencies extends Pick<HomePlatform, 'calendar' | 'location'> {
  clock: Clock;
  travelTime: TravelTimeEstimator;
}

type LoadMeeting = (
  calendarGrant: IntegrationGrant,
  isMapsEnabled: boolean,
) => Promise<NextMeetingState>;

export function createMeetingLoader({
  calendar,
  location,
  clock,
  travelTime,
}: Dependencies): LoadMeeting {
  const getCachedDuration = createExpiringCache<number | null>(clock, TRAVEL_CACHE_LIFETIME_MS);

  async function estimateDurationMs(address: string): Promise<number | null> {
    const destination = await location.geocodeAddress(address);
    if (!destination) return null;
    const origin = await location.getCurrentCoordinates();
    return travelTime.estimateDurationMs({ origin, destination, mode: 'driving' });
  }

  async function getDeparture(meeting: CalendarEvent, isMapsEnabled: boolean): Promise<Departure> {
    const address = meeting.location;
    if (!address || VIRTUAL_LOCATION.test(address)) return { kind: 'unknown' };
    if (!isMapsEnabled) return { kind: 'maps_disabled' };
    // A failure is cached too, because the routing services limit their request rate.
    const durationMs = await getCachedDuration(address, () =>
      estimateDurationMs(address).catch(() => null),
    );
    if (durationMs === null) return { kind: 'unknown' };
    return { kind: 'known', leaveAt: meeting.startsAt - durationMs - ARRIVAL_MARGIN_MS };
  }

  return async ({ isEnabled, systemStatus }, isMapsEnabled) => {
    if (!isEnabled) return { kind: 'disabled', systemStatus };
    const now = clock.getNow();
    const endOfDay = DateTime.fromMillis(now, { zone: clock.getTimeZone() }).endOf('day');
    const events = await calendar
      .listEvents(endOfDay.startOf('day').toMillis(), endOfDay.plus({ days: 1 }).toMillis())
      .catch(() => null);
    if (!events) return { kind: 'failed' };
    const meeting = selectNextMeeting(events, now);
    if (!meeting) return { kind: 'empty' };
    return { kind: 'ready', meeting, departure: await getDeparture(meeting, isMapsEnabled) };
  };
}

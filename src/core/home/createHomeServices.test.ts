import { firstValueFrom } from 'rxjs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { FAKE_TRAVEL_DURATION_MS } from '../../../dev/fakes/createFakeHomePlatform';
import { withFakeWeather } from '../../../dev/fakes/withFakeWeather';
import { createTestServices } from '../../../test/support/createTestServices';
import type { CalendarEvent } from '../calendar/Calendar';
import type { Platform } from '../services/Platform';

const HOUR_MS = 3_600_000;

async function createApp(overrides: Partial<Platform> = {}) {
  const fetch = vi.fn(
    withFakeWeather(async () => Response.json({ trip: { summary: { time: 600 } } }), Date.now),
  );
  const services = await createTestServices({ fetch, ...overrides });
  onTestFinished(() => services.closeServices());
  return { ...services, fetch };
}

function createEvent(
  title: string,
  hourOffset: number,
  overrides: Partial<CalendarEvent> = {},
): CalendarEvent {
  const startsAt = Date.now() + hourOffset * HOUR_MS;
  return {
    id: title,
    title,
    location: '14 Pier Road',
    startsAt,
    endsAt: startsAt + HOUR_MS,
    isAllDay: false,
    isDeclined: false,
    ...overrides,
  };
}

async function loadMeeting(app: Awaited<ReturnType<typeof createApp>>, events: CalendarEvent[]) {
  app.platform.calendar.events$.next(events);
  await app.integrationGrants.enableIntegration('calendar');
  return firstValueFrom(app.home.observeNextMeeting());
}

test('skips all-day and declined events', async () => {
  const events = [
    createEvent('Holiday', 1, { isAllDay: true }),
    createEvent('Sales', 2, { isDeclined: true }),
    createEvent('Review', 3),
  ];

  expect(await loadMeeting(await createApp(), events)).toMatchObject({
    meeting: { title: 'Review' },
    departure: { kind: 'maps_disabled' },
  });
});

test('subtracts the travel time and five minutes from the start', async () => {
  const app = await createApp();
  const event = createEvent('Review', 2);
  await app.integrationGrants.enableIntegration('maps');

  expect(await loadMeeting(app, [event])).toMatchObject({
    departure: { leaveAt: event.startsAt - FAKE_TRAVEL_DURATION_MS - 300_000 },
  });
});

test('asks the routing server when the system has no estimator', async () => {
  const app = await createApp({ systemTravelTimeEstimator: null });
  const event = createEvent('Review', 2);
  await app.integrationGrants.enableIntegration('maps');

  expect(await loadMeeting(app, [event])).toMatchObject({
    departure: { leaveAt: event.startsAt - 900_000 },
  });
});

test('turns an integration off when its permission is revoked', async () => {
  const { integrationGrants, platform } = await createApp();
  await integrationGrants.enableIntegration('calendar');

  platform.calendar.status$.next('denied');

  expect(await integrationGrants.getGrant('calendar')).toEqual({
    isEnabled: false,
    systemStatus: 'denied',
  });
});

test('sends no weather request before a place is chosen', async () => {
  const { home, fetch } = await createApp();

  expect(await firstValueFrom(home.observeWeather())).toEqual({ kind: 'disabled' });
  expect(fetch).not.toHaveBeenCalled();
});

test('requests the weather once, with rounded coordinates', async () => {
  const { home, fetch } = await createApp();
  await home.selectWeatherPlace({ kind: 'current_location' });

  await firstValueFrom(home.observeWeather());
  await firstValueFrom(home.observeWeather());

  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    expect.stringContaining('latitude=45.52&longitude=-122.68&'),
  ]);
});

test('reports a failed weather request', async () => {
  const { home, fetch } = await createApp();
  fetch.mockResolvedValue(Response.json({ error: true }, { status: 400 }));
  await home.selectWeatherPlace({ kind: 'current_location' });

  expect(await firstValueFrom(home.observeWeather())).toEqual({ kind: 'failed' });
});

import {
  combineLatest,
  EMPTY,
  map,
  merge,
  of,
  skip,
  Subject,
  switchMap,
  type Observable,
} from 'rxjs';
import type { AuditLog } from '../audit/AuditLog';
import type { DevicePlatform } from '../device/DevicePlatform';
import { observeInterval } from '../device/observeInterval';
import { createIntegrationGrantService } from '../integrations/integrationGrants';
import { createTravelTimeEstimator } from '../maps/createTravelTimeEstimator';
import { createAuditedFetch } from '../network/createAuditedFetch';
import type { RunService } from '../runs/RunService';
import type { SettingsService } from '../settings/SettingsService';
import type { TaskService } from '../tasks/TaskService';
import { createWeatherClient } from '../weather/createWeatherClient';
import { createMeetingLoader } from './createMeetingLoader';
import { createWeatherLoader } from './createWeatherLoader';
import type {
  HomePlatform,
  HomeService,
  HomeServices,
  PriceTask,
  WeatherState,
} from './HomeService';
import { listNeedsYouItems } from './listNeedsYouItems';
import { weatherPlaceSetting } from './widgetSettings';

const MEETING_REFRESH_MS = 60_000;
const WEATHER_REFRESH_MS = 10 * 60_000;

interface Dependencies {
  platform: DevicePlatform & HomePlatform;
  settings: SettingsService;
  auditLog: AuditLog;
  runs: RunService;
  tasks: TaskService;
}

export function createHomeServices(dependencies: Dependencies): HomeServices {
  const { platform, settings, auditLog } = dependencies;
  const auditedFetch = createAuditedFetch({ fetch: platform.fetch, auditLog });
  const services = {
    integrationGrants: createIntegrationGrantService({
      settings,
      appLifecycle: platform.appLifecycle,
      permissions: { calendar: platform.calendar, maps: platform.location },
    }),
    weather: createWeatherClient({ ...platform, auditedFetch }),
    travelTime: createTravelTimeEstimator({ ...platform, auditedFetch, auditLog }),
  };
  return { ...services, home: createHomeService({ ...dependencies, ...services }) };
}

function createHomeService(dependencies: Dependencies & Omit<HomeServices, 'home'>): HomeService {
  const { platform, settings, runs, tasks, integrationGrants, weather, travelTime } = dependencies;
  const loadMeeting = createMeetingLoader({ ...platform, travelTime });
  const loadWeather = createWeatherLoader({ ...platform, weather });
  const refreshRequested$ = new Subject<void>();

  /** Emits once on subscription, and repeats only while the app is in the foreground. */
  function observeRefreshes(intervalMs: number): Observable<unknown> {
    const ticks$ = platform.appLifecycle.isActive$.pipe(
      switchMap((isActive, index) => {
        if (isActive) return observeInterval(platform.clock, intervalMs);
        return index === 0 ? of(undefined) : EMPTY;
      }),
    );
    return merge(ticks$, refreshRequested$, platform.connectivity.isOnline$.pipe(skip(1)));
  }

  return {
    observeNeedsYou: () =>
      combineLatest([runs.observeActiveRuns(), tasks.observeTasks()], listNeedsYouItems),
    observeNextMeeting: () =>
      combineLatest([
        integrationGrants.observeGrant('calendar'),
        integrationGrants.observeGrant('maps'),
        observeRefreshes(MEETING_REFRESH_MS),
      ]).pipe(switchMap(([calendarGrant, mapsGrant]) => loadMeeting(calendarGrant, mapsGrant))),
    observeWeather: () =>
      combineLatest([
        integrationGrants.observeGrant('weather'),
        settings.observeSetting(weatherPlaceSetting),
        observeRefreshes(WEATHER_REFRESH_MS),
      ]).pipe(
        switchMap(([{ isEnabled }, place]) =>
          isEnabled ? loadWeather(place) : of<WeatherState>({ kind: 'disabled' }),
        ),
      ),
    observeFollowedPrices: () =>
      tasks
        .observeTasks()
        .pipe(map((list) => list.filter((task): task is PriceTask => task.followedPrice !== null))),
    observeScheduledTasks: () =>
      tasks
        .observeTasks()
        .pipe(
          map((list) =>
            list
              .filter(({ isEnabled }) => isEnabled)
              .sort((first, second) => first.nextRunAt - second.nextRunAt),
          ),
        ),
    async selectWeatherPlace(place) {
      if (place.kind !== 'city' && (await platform.location.requestPermission()) !== 'granted')
        return false;
      await settings.setSetting(weatherPlaceSetting, place);
      await integrationGrants.enableIntegration('weather');
      return true;
    },
    refreshWidgets: () => refreshRequested$.next(),
  };
}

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
import type { DevicePlatform } from '../device/DevicePlatform';
import { observeInterval } from '../device/observeInterval';
import type { RunService } from '../runs/RunService';
import type { SettingsService } from '../settings/SettingsService';
import type { TaskService } from '../tasks/TaskService';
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
import type { IntegrationServices } from '../integrations/createIntegrationServices';

const MEETING_REFRESH_MS = 60_000;
const WEATHER_REFRESH_MS = 10 * 60_000;

interface Dependencies extends IntegrationServices {
  platform: DevicePlatform & HomePlatform;
  settings: SettingsService;
  runs: RunService;
  tasks: TaskService;
}

export function createHomeServices(dependencies: Dependencies): HomeServices {
  return { home: createHomeService(dependencies) };
}

function createHomeService(dependencies: Dependencies): HomeService {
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
    observeNextMeeting: ({ shouldEstimateTravel } = { shouldEstimateTravel: true }) =>
      combineLatest([
        integrationGrants.observeGrant('calendar'),
        integrationGrants.observeGrant('maps'),
        observeRefreshes(MEETING_REFRESH_MS),
      ]).pipe(
        switchMap(([calendarGrant, mapsGrant]) =>
          loadMeeting(calendarGrant, mapsGrant.isEnabled && shouldEstimateTravel),
        ),
      ),
    observeWeather: () =>
      combineLatest([
        integrationGrants.observeGrant('weather'),
        settings.observeSetting(weatherPlaceSetting),
        observeRefreshes(WEATHER_REFRESH_MS),
      ]).pipe(
        switchMap(([{ isEnabled, systemStatus }, place]) =>
          isEnabled
            ? loadWeather(place)
            : of<WeatherState>({
                kind: systemStatus === 'denied' ? 'location_denied' : 'disabled',
              }),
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

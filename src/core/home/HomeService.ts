import type { Observable } from 'rxjs';
import type { Calendar, CalendarEvent } from '../calendar/Calendar';
import type { PermissionStatus } from '../integrations/Permission';
import type { LocationProvider } from '../location/LocationProvider';
import type { TravelTimeEstimator } from '../maps/TravelTimeEstimator';
import type { NavigationTarget } from '../notifications/NotificationCenter';
import type { FollowedPrice, Task } from '../tasks/Task';
import type { Forecast } from '../weather/Weather';
import type { WeatherPlace } from './widgetSettings';

export interface HomePlatform {
  readonly calendar: Calendar;
  readonly location: LocationProvider;
  /** Null where the system computes no routes. */
  readonly systemTravelTimeEstimator: TravelTimeEstimator | null;
}

export interface NeedsYouItem {
  id: string;
  title: string;
  description: string;
  actionLabel: string;
  /** When a pending approval expires. */
  expiresAt?: number;
  target: NavigationTarget;
}

/** `unknown` covers a meeting without an address, and a failed estimate. */
export type Departure = { kind: 'known'; leaveAt: number } | { kind: 'maps_disabled' | 'unknown' };

export type NextMeetingState =
  | { kind: 'disabled'; systemStatus: PermissionStatus }
  | { kind: 'empty' | 'failed' }
  | { kind: 'ready'; meeting: CalendarEvent; departure: Departure };

export type WeatherState =
  | { kind: 'disabled' | 'location_denied' | 'offline' | 'failed' }
  | { kind: 'ready'; placeName: string | null; forecast: Forecast };

export type PriceTask = Task & { followedPrice: FollowedPrice };

/** The data of each widget. None of it calls a model. */
export interface HomeService {
  observeNeedsYou(): Observable<NeedsYouItem[]>;
  /** The estimate, which is on by default, sends the user's position to a routing service. */
  observeNextMeeting(options?: { shouldEstimateTravel: boolean }): Observable<NextMeetingState>;
  observeWeather(): Observable<WeatherState>;
  observeFollowedPrices(): Observable<PriceTask[]>;
  /** The enabled tasks, soonest first. */
  observeScheduledTasks(): Observable<Task[]>;
  /** Turns the weather integration on. Returns false when location access is denied. */
  selectWeatherPlace(place: WeatherPlace): Promise<boolean>;
  refreshWidgets(): void;
}

export interface HomeServices {
  readonly home: HomeService;
}

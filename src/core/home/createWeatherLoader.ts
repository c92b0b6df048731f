import type { Clock } from '../device/Clock';
import type { Connectivity } from '../device/DevicePlatform';
import type { Coordinates, LocationProvider } from '../location/LocationProvider';
import { createExpiringCache } from '../network/createExpiringCache';
import type { WeatherClient } from '../weather/Weather';
import type { WeatherState } from './HomeService';
import type { WeatherPlace } from './widgetSettings';

const POSITION_CACHE_LIFETIME_MS = 10 * 60_000;

type NamedPosition = Coordinates & { name: string | null };

export function createWeatherLoader(dependencies: {
  location: LocationProvider;
  connectivity: Connectivity;
  clock: Clock;
  weather: WeatherClient;
}): (place: WeatherPlace) => Promise<WeatherState> {
  const { location, connectivity, clock, weather } = dependencies;
  const getCachedPosition = createExpiringCache<NamedPosition>(clock, POSITION_CACHE_LIFETIME_MS);

  async function loadPosition(): Promise<NamedPosition> {
    const coordinates = await location.getCurrentCoordinates();
    return { ...coordinates, name: await location.findCityName(coordinates).catch(() => null) };
  }

  return async (place) => {
    try {
      if (place.kind !== 'city' && (await location.getPermissionStatus()) !== 'granted') {
        return { kind: 'location_denied' };
      }
      const position =
        place.kind === 'city' ? place.city : await getCachedPosition('', loadPosition);
      return {
        kind: 'ready',
        placeName: position.name,
        forecast: await weather.getForecast(position),
      };
    } catch {
      return { kind: (await connectivity.isOnline()) ? 'failed' : 'offline' };
    }
  };
}

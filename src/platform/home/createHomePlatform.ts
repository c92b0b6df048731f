import { travelTimeModule } from '../../../modules/travel-time/src/TravelTimeModule';
import type { HomePlatform } from '../../core/home/HomeService';
import { createCalendar } from './createCalendar';
import { createLocationProvider } from './createLocationProvider';

export function createHomePlatform(): HomePlatform {
  const nativeModule = travelTimeModule;
  return {
    calendar: createCalendar(),
    location: createLocationProvider(),
    systemTravelTimeEstimator: nativeModule && {
      serviceName: 'Apple Maps',
      estimateDurationMs: async ({ origin, destination, mode }) =>
        Math.round(
          1000 *
            (await nativeModule.estimateTravelSeconds(origin, destination, mode === 'walking')),
        ),
    },
  };
}

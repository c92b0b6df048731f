import * as Location from 'expo-location';
import type { Coordinates, LocationProvider } from '../../core/location/LocationProvider';
import { toPermissionStatus } from './toPermissionStatus';

const MAX_POSITION_AGE_MS = 10 * 60_000;

function pickCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude, longitude };
}

export function createLocationProvider(): LocationProvider {
  return {
    getPermissionStatus: async () =>
      toPermissionStatus(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
    async getCurrentCoordinates() {
      const position =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.Balanced,
          mayShowUserSettingsDialog: false,
        }));
      return pickCoordinates(position.coords);
    },
    async geocodeAddress(address) {
      const [match] = await Location.geocodeAsync(address);
      return match ? pickCoordinates(match) : null;
    },
    async findCityName(coordinates) {
      const [address] = await Location.reverseGeocodeAsync(coordinates);
      return address?.city ?? address?.subregion ?? null;
    },
  };
}

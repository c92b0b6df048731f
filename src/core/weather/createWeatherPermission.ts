import { weatherPlaceSetting } from '../home/widgetSettings';
import type { Permission } from '../integrations/Permission';
import type { LocationProvider } from '../location/LocationProvider';
import type { SettingsService } from '../settings/SettingsService';

/** Weather needs the location permission, unless the user chose a city. */
export function createWeatherPermission(dependencies: {
  location: LocationProvider;
  settings: SettingsService;
}): Permission {
  const { location, settings } = dependencies;
  const hasCity = async (): Promise<boolean> =>
    (await settings.getSetting(weatherPlaceSetting)).kind === 'city';
  return {
    getPermissionStatus: async () =>
      (await hasCity()) ? 'granted' : location.getPermissionStatus(),
    requestPermission: async () => ((await hasCity()) ? 'granted' : location.requestPermission()),
  };
}

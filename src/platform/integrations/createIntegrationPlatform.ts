import { Platform } from 'react-native';
import { placeSearchModule } from '../../../modules/place-search/src/PlaceSearchModule';
import { smartHomeModule } from '../../../modules/smart-home/src/SmartHomeModule';
import type { IntegrationPlatform } from '../../core/integrations/IntegrationPlatform';
import { createContacts } from './createContacts';
import { createDirectoryAccess } from './createDirectoryAccess';
import { createLazyHealthStore } from './createLazyHealthStore';
import { createMusicPlayer } from './createMusicPlayer';
import { createOnDeviceModel } from './createOnDeviceModel';
import { createReminders } from './createReminders';

export function createIntegrationPlatform(): IntegrationPlatform {
  const isIos = Platform.OS === 'ios';
  const placeSearch = placeSearchModule;
  return {
    reminders: isIos ? createReminders() : null,
    contacts: createContacts(),
    placeSearch: placeSearch && {
      serviceName: 'Apple Maps',
      searchPlaces: (query, { latitude, longitude }) =>
        placeSearch.searchPlaces(query, latitude, longitude),
    },
    health: createLazyHealthStore(async () =>
      isIos
        ? (await import('./createHealthKitStore')).createHealthKitStore()
        : (await import('./createHealthConnectStore')).createHealthConnectStore(),
    ),
    music: createMusicPlayer(),
    smartHome: smartHomeModule,
    directoryAccess: createDirectoryAccess(),
    onDeviceModel: createOnDeviceModel(),
  };
}

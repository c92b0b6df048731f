import { defineScreen } from '../navigation/routes';
import { ProviderEditScreen } from './ProviderEditScreen';
import { ProviderListScreen } from './ProviderListScreen';

declare module '../navigation/routes' {
  interface StackParams {
    ProviderList: undefined;
    /** Without `providerId` the screen adds a provider. */
    ProviderEdit: { providerId?: string; isOnboarding?: boolean };
  }
}

export const providerScreens = [
  defineScreen('ProviderList', ProviderListScreen),
  defineScreen('ProviderEdit', ProviderEditScreen),
];

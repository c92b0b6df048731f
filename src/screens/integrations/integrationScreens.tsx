import { defineScreen } from '../navigation/routes';
import { IntegrationsScreen } from './IntegrationsScreen';

declare module '../navigation/routes' {
  interface StackParams {
    Integrations: undefined;
  }
}

export const integrationScreens = [defineScreen('Integrations', IntegrationsScreen)];

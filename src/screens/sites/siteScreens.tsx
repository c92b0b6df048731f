import { defineScreen } from '../navigation/routes';
import { SiteListScreen } from './SiteListScreen';
import { SiteScreen } from './SiteScreen';

declare module '../navigation/routes' {
  interface StackParams {
    SiteList: undefined;
    Site: { domain: string };
  }
}

export const siteScreens = [
  defineScreen('SiteList', SiteListScreen),
  defineScreen('Site', SiteScreen),
];

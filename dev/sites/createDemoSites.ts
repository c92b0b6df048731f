import type { DemoSite } from './DemoSite';
import { createRestaurantSite } from './restaurant/createRestaurantSite';
import { createCampsiteSite } from './createCampsiteSite';
import { createShopSite } from './shop/createShopSite';
import { createPaymentSite } from './shop/createPaymentSite';
import { createBankSite } from './createBankSite';

const SITE_FACTORIES = {
  restaurant: createRestaurantSite,
  shop: createShopSite,
  payment: createPaymentSite,
  bank: createBankSite,
  campsite: createCampsiteSite,
} satisfies Record<string, () => DemoSite>;

export type DemoSitesByName = {
  readonly [Name in keyof typeof SITE_FACTORIES]: ReturnType<(typeof SITE_FACTORIES)[Name]>;
};

export function createDemoSites(): DemoSitesByName {
  const entries = Object.entries(SITE_FACTORIES).map(([name, createSite]) => [name, createSite()]);
  return Object.fromEntries(entries) as DemoSitesByName;
}

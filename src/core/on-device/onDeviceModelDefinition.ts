import type { AvailableModel } from '../models/ModelService';

/** This provider has no key, address or stored record, so its kind is also its id. */
export const ON_DEVICE_PROVIDER_KIND = 'on_device';

export const ON_DEVICE_MODEL: AvailableModel = {
  id: `${ON_DEVICE_PROVIDER_KIND}/system`,
  providerId: ON_DEVICE_PROVIDER_KIND,
  providerLabel: 'This phone',
  remoteName: 'system',
  displayName: 'On-device',
  isStarred: false,
  toolSupport: 'unsupported',
  canReadImages: false,
  canReadPdf: false,
  contextTokenLimit: 4096,
  price: { input: 0, output: 0 },
  isAvailableOffline: true,
};

import type { OnDeviceStatus } from '../../src/core/on-device/OnDeviceModel';
import {
  createFakeIntegrationPlatform,
  type FakeIntegrationPlatform,
} from '../fakes/createFakeIntegrationPlatform';
import { createFakeOnDeviceModel } from '../fakes/createFakeOnDeviceModel';
import { createPreviewPermission } from './createPreviewPermission';
import { createStoredValue } from './createStoredValue';

export function createPreviewIntegrationPlatform(): FakeIntegrationPlatform {
  return createFakeIntegrationPlatform({
    createPermission: createPreviewPermission,
    onDeviceModel: createFakeOnDeviceModel({
      status$: createStoredValue<OnDeviceStatus>('onDeviceStatus', 'available'),
      wordDelayMs: 30,
    }),
  });
}

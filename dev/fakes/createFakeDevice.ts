import { BehaviorSubject, distinctUntilChanged } from 'rxjs';
import type { DevicePlatform } from '../../src/core/device/DevicePlatform';
import { createFakeBiometrics, type FakeBiometrics } from './createFakeBiometrics';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeFileStorage, type FakeFileStorage } from './createFakeFileStorage';
import { createFakeKeychain, type FakeKeychain } from './createFakeKeychain';
import { createFakeSystemUi, type FakeSystemUi } from './createFakeSystemUi';
import {
  createFakeIntegrationPlatform,
  type FakeIntegrationPlatform,
} from './createFakeIntegrationPlatform';
import { createFakeHomePlatform, type FakeHomePlatform } from './createFakeHomePlatform';
import { createFakeTaskPlatform, type FakeTaskPlatform } from './createFakeTaskPlatform';
import { createFakeFilePlatform, type FakeFilePlatform } from './createFakeFilePlatform';
import { createFakeSystemPlatform, type FakeSystemPlatform } from './createFakeSystemPlatform';

export interface FakeDevice
  extends
    FakeSystemPlatform,
    FakeFilePlatform,
    FakeTaskPlatform,
    FakeHomePlatform,
    FakeIntegrationPlatform,
    DevicePlatform {
  readonly clock: FakeClock;
  readonly keychain: FakeKeychain;
  readonly biometrics: FakeBiometrics;
  readonly fileStorage: FakeFileStorage;
  readonly systemUi: FakeSystemUi;
  advanceTime(durationMs: number): void;
  setOnline(isOnline: boolean): void;
  setActive(isActive: boolean): void;
}

export interface FakeDeviceOptions {
  /** Answers requests while the device is online. By default every request fails. */
  fetch?: typeof fetch;
}

async function rejectRequest(): Promise<Response> {
  throw new TypeError('Network request failed');
}

async function hashBytes(bytes: Uint8Array): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new Uint8Array(bytes));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** An in-memory device that runs in Node and in a web page. */
export function createFakeDevice(options: FakeDeviceOptions = {}): FakeDevice {
  const fetchOnline = options.fetch ?? rejectRequest;
  const clock = createFakeClock();
  const isOnline$ = new BehaviorSubject(true);
  const isActive$ = new BehaviorSubject(true);

  return {
    ...createFakeTaskPlatform(),
    ...createFakeSystemPlatform(),
    ...createFakeHomePlatform(),
    ...createFakeIntegrationPlatform(),
    ...createFakeFilePlatform(),
    operatingSystem: 'ios',
    locale: { languageTag: 'en-US', temperatureUnit: 'fahrenheit' },
    clock,
    keychain: createFakeKeychain(),
    biometrics: createFakeBiometrics(),
    fileStorage: createFakeFileStorage(),
    systemUi: createFakeSystemUi(),
    connectivity: {
      isOnline: async () => isOnline$.value,
      isOnline$: isOnline$.pipe(distinctUntilChanged()),
    },
    appLifecycle: { isActive$: isActive$.pipe(distinctUntilChanged()) },
    cryptography: {
      createUuid: () => crypto.randomUUID(),
      hashText: (text) => hashBytes(new TextEncoder().encode(text)),
      hashBytes,
    },
    fetch: (input, init) => (isOnline$.value ? fetchOnline(input, init) : rejectRequest()),
    advanceTime: clock.advanceTime,
    setOnline: (isOnline) => isOnline$.next(isOnline),
    setActive: (isActive) => isActive$.next(isActive),
  };
}

import { fetch as expoFetch } from 'expo/fetch';
import { Platform as ReactNativePlatform } from 'react-native';
import { agentBrowserModule } from '../../modules/agent-browser/src/AgentBrowserModule';
import type { Platform } from '../core/services/Platform';
import { BrowserView } from './browser/BrowserView';
import { createDeviceBrowser } from './browser/createDeviceBrowser';
import { createAppLifecycle } from './createAppLifecycle';
import { createBiometrics } from './createBiometrics';
import { createClock } from './createClock';
import { createConnectivity } from './createConnectivity';
import { createCryptography } from './createCryptography';
import { createFileStorage } from './createFileStorage';
import { createKeychain } from './createKeychain';
import { createSqliteDriver } from './createSqliteDriver';
import { createSystemUi } from './createSystemUi';
import { getDeviceLocale } from './getDeviceLocale';
import { createHomePlatform } from './home/createHomePlatform';
import { createTaskPlatform } from './tasks/createTaskPlatform';
import { TimePicker } from './tasks/TimePicker';
import { createFilePlatform } from './files/createFilePlatform';
import { createSystemPlatform } from './system/createSystemPlatform';
import { createIntegrationPlatform } from './integrations/createIntegrationPlatform';

const views = { TimePicker, BrowserView };

export function createDevicePlatform(): Platform & { views: typeof views } {
  const cryptography = createCryptography();
  return {
    operatingSystem: ReactNativePlatform.OS === 'ios' ? 'ios' : 'android',
    locale: getDeviceLocale(),
    clock: createClock(),
    keychain: createKeychain(),
    biometrics: createBiometrics(),
    connectivity: createConnectivity(),
    appLifecycle: createAppLifecycle(),
    fileStorage: createFileStorage({ cryptography }),
    cryptography,
    systemUi: createSystemUi(),
    // React Native's own `fetch` cannot stream a response.
    fetch: expoFetch as typeof fetch,
    sqlite: createSqliteDriver(),
    browser: createDeviceBrowser({ nativeModule: agentBrowserModule, cryptography }),
    ...createTaskPlatform(),
    ...createSystemPlatform(),
    ...createHomePlatform(),
    ...createIntegrationPlatform(),
    ...createFilePlatform(),
    views,
  };
}

import { fromEvent, type BehaviorSubject } from 'rxjs';
import type { AppPlatform } from '../../src/app/startApp';
import { connectBridge, type Bridge } from '../bridge/connectBridge';
import { createRemoteBrowser } from '../bridge/createRemoteBrowser';
import { createRemoteFileStorage } from '../bridge/createRemoteFileStorage';
import { createRemoteSqliteDriver } from '../bridge/createRemoteSqliteDriver';
import { fetchThroughServer } from '../bridge/fetchThroughServer';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { createScriptedProviderFetch } from '../model/createScriptedProviderFetch';
import { createBrowserView } from './createBrowserView';
import { createPreviewBiometrics, type PreviewBiometrics } from './createPreviewBiometrics';
import { createPreviewDisplay, type PreviewDisplay } from './createPreviewDisplay';
import { createPreviewSystemUi } from './createPreviewSystemUi';
import { createStoredKeychain } from './createStoredKeychain';
import { createStoredValue } from './createStoredValue';
import { showSystemAlert } from './systemOverlays';
import { withNetworkCondition, type NetworkCondition } from '../fakes/withNetworkCondition';
import { withFakeWeather } from '../fakes/withFakeWeather';
import { createPreviewTaskPlatform, type PreviewTaskPlatform } from './createPreviewTaskPlatform';
import { PreviewTimePicker } from './PreviewTimePicker';
import { withDemoToolServer } from '../mcp/withDemoToolServer';
import { createPreviewFilePlatform } from './createPreviewFilePlatform';
import type { FakeSystemPlatform } from '../fakes/createFakeSystemPlatform';
import type { FakeIntegrationPlatform } from '../fakes/createFakeIntegrationPlatform';
import { createPreviewIntegrationPlatform } from './createPreviewIntegrationPlatform';

/** The previewed phone: what the app receives, and the controls that the panel and tests use. */
export interface Preview {
  readonly platform: FakeIntegrationPlatform &
    FakeSystemPlatform &
    PreviewTaskPlatform &
    AppPlatform;
  readonly server: Bridge['server'];
  readonly biometrics: PreviewBiometrics;
  readonly display: PreviewDisplay;
  readonly systemUiCalls: FakeDevice['systemUi']['calls'];
  readonly isOnline$: BehaviorSubject<boolean>;
  /** Applies to the app's own requests, and not to the agent's browser. */
  readonly networkCondition$: BehaviorSubject<NetworkCondition>;
  /** Selects the platform's wording from the next page load. */
  readonly operatingSystem$: BehaviorSubject<FakeDevice['operatingSystem']>;
  /** When true, the next page load adds the sample data before the app starts. */
  readonly isSampleDataRequested$: BehaviorSubject<boolean>;
  setActive(isActive: boolean): void;
  advanceTime(durationMs: number): void;
  /** Erases all state. The next page load starts as a fresh install. */
  eraseDevice(): Promise<void>;
}

declare global {
  interface Window {
    preview: Preview;
    readonly isLivePreview: boolean;
  }
}

const REPLY_CHUNK_DELAY_MS = 40;

function showDisconnectedAlert(): void {
  showSystemAlert(
    'Preview disconnected',
    'The server stopped, or this phone is open in another tab. Reload to continue.',
  );
}

export function createPreview(): Preview {
  const deviceId = createStoredValue('deviceId', crypto.randomUUID()).value;
  const bridge = connectBridge(deviceId, showDisconnectedAlert);
  const device = createFakeDevice({
    fetch: window.isLivePreview
      ? fetchThroughServer
      : withFakeWeather(
          withDemoToolServer(createScriptedProviderFetch({ chunkDelayMs: REPLY_CHUNK_DELAY_MS })),
          (): number => device.clock.getNow(),
        ),
  });
  const biometrics = createPreviewBiometrics();
  const networkCondition$ = createStoredValue<NetworkCondition>('networkCondition', 'normal');
  const operatingSystem$ = createStoredValue('operatingSystem', device.operatingSystem);

  const clockOffsetMs$ = createStoredValue('clockOffsetMs', 0);
  device.advanceTime(clockOffsetMs$.value);
  const isOnline$ = createStoredValue('isOnline', true);
  isOnline$.subscribe((isOnline) => {
    device.setOnline(isOnline);
    void bridge.server.setOnline(isOnline);
  });
  fromEvent(document, 'visibilitychange').subscribe(() => device.setActive(!document.hidden));

  return {
    platform: {
      ...device,
      ...createPreviewTaskPlatform(),
      ...createPreviewIntegrationPlatform(),
      operatingSystem: operatingSystem$.value,
      fetch: withNetworkCondition(device.fetch, networkCondition$),
      biometrics,
      keychain: createStoredKeychain(),
      systemUi: createPreviewSystemUi(device.systemUi),
      fileStorage: createRemoteFileStorage(bridge, deviceId),
      sqlite: createRemoteSqliteDriver(bridge),
      ...createPreviewFilePlatform(bridge.server.printPdf),
      browser: createRemoteBrowser(bridge),
      views: { BrowserView: createBrowserView(bridge), TimePicker: PreviewTimePicker },
    },
    server: bridge.server,
    biometrics,
    display: createPreviewDisplay(),
    systemUiCalls: device.systemUi.calls,
    isOnline$,
    networkCondition$,
    operatingSystem$,
    isSampleDataRequested$: createStoredValue('isSampleDataRequested', false),
    setActive: device.setActive,
    advanceTime(durationMs) {
      clockOffsetMs$.next(clockOffsetMs$.value + durationMs);
      device.advanceTime(durationMs);
    },
    async eraseDevice() {
      await bridge.server.eraseDevice();
      localStorage.clear();
    },
  };
}

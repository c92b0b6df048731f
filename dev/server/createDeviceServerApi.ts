import { randomUUID } from 'node:crypto';
import type { Browser, SessionOptions } from '../../src/core/browser/Browser';
import type { SqliteConnection, SqliteDriver } from '../../src/core/database/SqliteDriver';
import type { BridgeEvent } from '../bridge/bridgeMessages';
import type { ChromiumSession } from '../browser/openChromiumSession';
import type { VirtualDevice } from './startVirtualDevice';
import { printPdfWithChromium } from '../documents/printPdfWithChromium';

interface SqliteApi extends Omit<SqliteDriver, 'openConnection'> {
  readonly connections: Record<string, SqliteConnection>;
  /** Returns a key of `connections`. */
  openConnection(fileName: string): Promise<string>;
  closeConnection(connectionId: string): Promise<void>;
}

interface BrowserApi extends Pick<Browser, 'listProfiles' | 'deleteProfile' | 'deleteSiteData'> {
  readonly sessions: Record<string, Pick<ChromiumSession, 'session' | 'liveView'>>;
  /** Returns a key of `sessions`. */
  createSession(options: Omit<SessionOptions, 'onEvent'>): Promise<string>;
  startScreencast(sessionId: string): Promise<void>;
  terminateProcesses(): Promise<void>;
}

/** What one page may call over the bridge. */
export interface DeviceServerApi extends Pick<
  VirtualDevice,
  'fileStorage' | 'demoSites' | 'setOnline' | 'eraseDevice'
> {
  readonly sqlite: SqliteApi;
  readonly browser: BrowserApi;
  printPdf: typeof printPdfWithChromium;
  /** Closes the page's connections and sessions, as the end of the app's process would. */
  releaseResources(): Promise<void>;
}

function createSqliteApi({ sqlite }: VirtualDevice): SqliteApi {
  const connections: SqliteApi['connections'] = {};
  return {
    connections,
    async openConnection(fileName) {
      const connectionId = randomUUID();
      connections[connectionId] = await sqlite.openConnection(fileName);
      return connectionId;
    },
    async closeConnection(connectionId) {
      const connection = connections[connectionId];
      delete connections[connectionId];
      await connection?.closeConnection();
    },
    moveDatabaseFile: sqlite.moveDatabaseFile,
    deleteDatabaseFile: sqlite.deleteDatabaseFile,
  };
}

function createBrowserApi(
  { getBrowser }: VirtualDevice,
  sendEvent: (event: BridgeEvent) => void,
): BrowserApi {
  const sessions: BrowserApi['sessions'] = {};
  return {
    sessions,
    async createSession(options) {
      const browser = await getBrowser();
      let sessionId = '';
      const session = await browser.createSession({
        ...options,
        onEvent: (event) => sendEvent({ kind: 'browser_event', sessionId, event }),
      });
      sessionId = session.id;
      sessions[sessionId] = { session, liveView: browser.sessions.get(sessionId)!.liveView };
      return sessionId;
    },
    startScreencast: async (sessionId) =>
      sessions[sessionId]?.liveView.startScreencast((jpegBase64) =>
        sendEvent({ kind: 'screencast_frame', sessionId, jpegBase64 }),
      ),
    terminateProcesses: async () =>
      (await getBrowser()).sessions.forEach((session) => session.terminateProcess()),
    listProfiles: async () => (await getBrowser()).listProfiles(),
    deleteProfile: async (profileId) => (await getBrowser()).deleteProfile(profileId),
    deleteSiteData: async (profileId, domain) =>
      (await getBrowser()).deleteSiteData(profileId, domain),
  };
}

export function createDeviceServerApi(
  device: VirtualDevice,
  sendEvent: (event: BridgeEvent) => void,
): DeviceServerApi {
  const sqlite = createSqliteApi(device);
  const browser = createBrowserApi(device, sendEvent);

  async function releaseResources(): Promise<void> {
    await Promise.allSettled([
      ...Object.keys(sqlite.connections).map(sqlite.closeConnection),
      ...Object.values(browser.sessions).map(({ session }) => session.closeSession()),
    ]);
  }

  return {
    sqlite,
    browser,
    printPdf: printPdfWithChromium,
    fileStorage: device.fileStorage,
    demoSites: device.demoSites,
    setOnline: device.setOnline,
    releaseResources,
    async eraseDevice() {
      await releaseResources();
      await device.eraseDevice();
    },
  };
}

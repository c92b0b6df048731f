import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { SqliteDriver } from '../../src/core/database/SqliteDriver';
import type { FileStorage } from '../../src/core/device/DevicePlatform';
import { launchChromiumBrowser, type ChromiumBrowser } from '../browser/launchChromiumBrowser';
import { createNodeFileStorage } from '../fakes/createNodeFileStorage';
import { createNodeSqliteDriver } from '../fakes/createNodeSqliteDriver';
import { startDemoSites, type DemoSites } from '../sites/startDemoSites';

/** The server-side state of one previewed phone. Devices share nothing, demo sites included. */
export interface VirtualDevice {
  readonly sqlite: SqliteDriver;
  readonly fileStorage: FileStorage;
  readonly demoSites: DemoSites;
  /** Launches Chromium on first use. */
  getBrowser(): Promise<ChromiumBrowser>;
  setOnline(isOnline: boolean): Promise<void>;
  eraseDevice(): Promise<void>;
}

export async function startVirtualDevice(
  directory: string,
  isLive: boolean,
): Promise<VirtualDevice> {
  const demoSites = await startDemoSites();
  const fileStorage = createNodeFileStorage(join(directory, 'container'));
  let browserPromise: Promise<ChromiumBrowser> | undefined;
  let isOnline = true;

  async function launchBrowser(): Promise<ChromiumBrowser> {
    const browser = await launchChromiumBrowser({ demoSites, isLive, fileStorage });
    await browser.setOnline(isOnline);
    return browser;
  }

  return {
    sqlite: createNodeSqliteDriver({ directory: join(directory, 'databases') }),
    fileStorage,
    demoSites,
    getBrowser: () => (browserPromise ??= launchBrowser()),
    async setOnline(newIsOnline) {
      isOnline = newIsOnline;
      await (await browserPromise)?.setOnline(isOnline);
    },
    async eraseDevice() {
      await (await browserPromise)?.close();
      await demoSites.close();
      await rm(directory, { recursive: true, force: true });
    },
  };
}

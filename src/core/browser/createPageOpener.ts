import type { AuditLog } from '../audit/AuditLog';
import type { Platform } from '../services/Platform';
import type { SiteService } from '../sites/SiteService';
import { openPageDriver, type PageDriverOptions } from './driver/openPageDriver';
import type { PageDriver } from './driver/PageDriver';
import { PageError } from './driver/PageError';
import { checkUrl } from './policy/checkUrl';

export interface OpenPageOptions extends Pick<
  PageDriverOptions,
  'onEvent' | 'answerDialog' | 'interceptor'
> {
  /** For the audit log, in the user's words, such as "Check a price". */
  purpose: string;
  /** Without a run, closing the page erases the data of the protected hosts that it visited. */
  runId?: string;
  /** The texts that may name a local-network host, besides the first URL. */
  userTexts?: string[];
}

export interface PageOpener {
  getProfileId: SiteService['getProfileId'];
  /** Returns a driver in the profile of `url`. The caller loads the URL and closes the page. */
  createDriver(url: string, options: OpenPageOptions): Promise<PageDriver>;
}

interface Dependencies {
  platform: Pick<Platform, 'browser' | 'clock' | 'cryptography'>;
  auditLog: AuditLog;
  sites: SiteService;
}

/** The one way to a web page, with or without a run. It checks and records each host. */
export function createPageOpener(dependencies: Dependencies): PageOpener {
  return {
    getProfileId: dependencies.sites.getProfileId,
    createDriver: (url, options) => createDriver(dependencies, url, options),
  };
}

async function createDriver(
  { platform, auditLog, sites }: Dependencies,
  url: string,
  { purpose, runId, userTexts = [], onEvent, ...driverOptions }: OpenPageOptions,
): Promise<PageDriver> {
  const profileId = await sites.getProfileId(url);
  const writesByKey = new Map<string, Promise<unknown>>();
  let driver: PageDriver | undefined = undefined;

  function writeOnce(key: string, write: () => Promise<unknown>): void {
    if (writesByKey.has(key)) return;
    const pendingWrite = write();
    // `closePage` reports a failed write.
    pendingWrite.catch(() => undefined);
    writesByKey.set(key, pendingWrite);
  }

  /** Runs for every navigation and frame, because a redirect can lead anywhere. */
  function checkHost(visitedUrl: string): void {
    const { hostname } = new URL(visitedUrl);
    writeOnce(`site:${hostname}`, () => sites.recordVisit(profileId, visitedUrl));
    if (checkUrl(visitedUrl, [url, ...userTexts]).kind === 'allowed') return;
    const error = new PageError('local_network', 'The page led to a local-network address');
    driver?.closePage(error).catch(() => undefined);
  }

  function recordNavigation(visitedUrl: string): void {
    const recipient = new URL(visitedUrl).hostname;
    const event = { recipient, purpose, dataKinds: ['Page address'], ...(runId && { runId }) };
    writeOnce(`audit:${recipient}`, () =>
      auditLog.recordEvent({ recipientKind: 'site', ...event }),
    );
    checkHost(visitedUrl);
  }

  const openedDriver = await openPageDriver({
    ...driverOptions,
    browser: platform.browser,
    clock: platform.clock,
    profileId,
    channelName: platform.cryptography.createUuid(),
    shouldKeepSessionCookies: (await sites.getProtection(url)) === null,
    onDocument: checkHost,
    onEvent(event) {
      if (event.kind === 'navigation' && event.url.startsWith('http')) recordNavigation(event.url);
      onEvent?.(event);
    },
  });
  driver = openedDriver;
  return {
    ...openedDriver,
    async closePage(error) {
      await Promise.all([openedDriver.closePage(error), ...writesByKey.values()]);
      if (!runId) await sites.eraseProtectedData(profileId);
    },
  };
}

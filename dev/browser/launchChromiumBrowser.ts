import { chromium } from 'playwright-core';
import type { Browser } from '../../src/core/browser/Browser';
import type { DemoSites } from '../sites/startDemoSites';
import { createChromiumArguments } from './createChromiumArguments';
import { createProfileStore } from './createProfileStore';
import { findChromiumPath } from './findChromiumPath';
import { openChromiumSession, type ChromiumSession } from './openChromiumSession';
import { redirectPopups } from './redirectPopups';
import type { DownloadStorage } from './reportDownloads';

export interface ChromiumBrowserOptions {
  /** Serves `*.example`, and outside live mode the search host and every registered host. */
  demoSites?: DemoSites;
  /** Resolves real hosts. Otherwise only loopback and the demo hosts resolve. */
  isLive?: boolean;
  /** Receives downloaded files. Without it they are reported and discarded. */
  fileStorage?: DownloadStorage;
}

export interface ChromiumBrowser extends Browser {
  /** The open sessions by id, oldest first, with controls for tests and the live view. */
  readonly sessions: ReadonlyMap<string, ChromiumSession>;
  setOnline(isOnline: boolean): Promise<void>;
  close(): Promise<void>;
}

/** Implements `Browser` on headless Chromium, with only the capabilities of a phone's web view. */
export async function launchChromiumBrowser({
  demoSites,
  isLive = false,
  fileStorage,
}: ChromiumBrowserOptions = {}): Promise<ChromiumBrowser> {
  const engine = await chromium.launch({
    executablePath: findChromiumPath(),
    args: createChromiumArguments(demoSites, isLive),
  });
  const { openProfile, ...profileControls } = createProfileStore(engine);
  const sessions = new Map<string, ChromiumSession>();
  await redirectPopups(engine, (openerId, request) => sessions.get(openerId)?.loadPopup(request));

  return {
    ...profileControls,
    sessions,
    getSupportStatus: async () => 'supported',
    async createSession(options) {
      const profile = await openProfile(options.profileId);
      const chromiumSession = await openChromiumSession(profile, options, fileStorage);
      const { session, page } = chromiumSession;
      sessions.set(session.id, chromiumSession);
      page.on('close', () => sessions.delete(session.id));
      return session;
    },
    close: () => engine.close(),
  };
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { launchChromiumBrowser } from '../../dev/browser/launchChromiumBrowser';
import type { BrowserSession, SessionOptions } from '../../src/core/browser/Browser';
import {
  runBrowserSelfTest,
  SELF_TEST_PROFILE_IDS,
} from '../../src/platform/browser/runBrowserSelfTest';

interface Defects {
  optionOverrides?: Partial<SessionOptions>;
  isPolicyIgnored?: boolean;
}

/** Runs the phone's self-test in Chromium, where a loopback server replaces `loadHtml`. */
async function runSelfTestInChromium({ optionOverrides, isPolicyIgnored }: Defects = {}) {
  let pageHtml = '';
  const server = createServer((_request, response) => {
    response.setHeader('content-type', 'text/html').end(pageHtml);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await launchChromiumBrowser({});
  onTestFinished(async () => {
    await browser.close();
    server.close();
  });

  let session: BrowserSession;
  return runBrowserSelfTest({
    async createSession(options) {
      session = await browser.createSession({ ...options, ...optionOverrides });
      if (isPolicyIgnored) await session.setNavigationPolicy('unrestricted');
      return session;
    },
    loadHtml(_sessionId, html) {
      pageHtml = html;
      return session.loadUrl(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
    },
  });
}

test('passes on a correct engine', async () => {
  expect(await runSelfTestInChromium()).toBe(true);
});

test('fails when profiles share storage', async () => {
  const optionOverrides = { profileId: SELF_TEST_PROFILE_IDS[0] };

  expect(await runSelfTestInChromium({ optionOverrides })).toBe(false);
});

test('fails when the page can see the channel', async () => {
  const optionOverrides = { mainWorldScript: 'globalThis.agentChannel = {}' };

  expect(await runSelfTestInChromium({ optionOverrides })).toBe(false);
});

test('fails when a form POST is sent', async () => {
  expect(await runSelfTestInChromium({ isPolicyIgnored: true })).toBe(false);
});

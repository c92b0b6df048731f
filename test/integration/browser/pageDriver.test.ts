import { setTimeout as delay } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { launchChromiumBrowser } from '../../../dev/browser/launchChromiumBrowser';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { startDemoSites } from '../../../dev/sites/startDemoSites';
import type { Browser } from '../../../src/core/browser/Browser';
import { openPageDriver } from '../../../src/core/browser/driver/openPageDriver';

/** Emulates an engine that reports a navigation only once its response arrives. */
function omitStartedEvents(browser: Browser): Browser {
  return {
    ...browser,
    createSession: (options) =>
      browser.createSession({
        ...options,
        onEvent(event) {
          if (event.kind !== 'navigation' || event.phase !== 'started') options.onEvent(event);
        },
      }),
  };
}

test('waits for a navigation that the engine reports late', async () => {
  const demoSites = await startDemoSites();
  const browser = await launchChromiumBrowser({ demoSites });
  onTestFinished(() => browser.close().then(demoSites.close));
  demoSites.registerSite({
    host: 'slow.example',
    handleRequest: ({ url }) =>
      url.pathname === '/next'
        ? delay(800, { body: '<title>Next</title>' })
        : { body: '<form action="/next"><button>Go</button></form>' },
  });
  const driver = await openPageDriver({
    channelName: 'test-channel',
    browser: omitStartedEvents(browser),
    clock: createFakeClock(),
    profileId: crypto.randomUUID(),
  });
  await driver.loadUrl('https://slow.example/');
  const button = (await driver.readPage()).items.find((item) => item.kind === 'control');

  await driver.sendCommand('performAction', { kind: 'click', elementId: button!.elementId });
  await driver.waitForPageIdle();

  expect((await driver.readPage()).title).toBe('Next');
});

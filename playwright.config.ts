import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './dev/browser/findChromiumPath';

export default defineConfig({
  testDir: 'test/acceptance',
  outputDir: 'artifacts/acceptance',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // Each test runs two Chromium instances: the app's page and the agent's browser.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Spinners would otherwise keep a core busy, because the page is drawn in software.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  // Set PREVIEW_URL to test against a preview that is already running.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'node --import tsx dev/server/startPreview.ts --port 0',
        // Playwright exports the named group as the environment variable PREVIEW_URL.
        wait: { stdout: /Preview ready at (?<preview_url>http:\/\/localhost:\d+)/ },
        // Turns file watching off, so that an edit does not reload a page under test.
        env: { CI: '1' },
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
      },
});

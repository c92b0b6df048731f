import { defineConfig } from 'vitest/config';

// The page script's snapshot and input tests, in WebKitGTK. It needs WebKitWebDriver and a display.
export default defineConfig({
  test: {
    include: ['test/integration/browser/{snapshot,inputs,widgets}.test.ts'],
    env: { BROWSER_ENGINE: 'webkit' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 2,
  },
});

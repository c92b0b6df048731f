import { defineConfig } from 'vitest/config';

// Inspects the native projects that `expo prebuild` generates. It needs no platform SDK.
export default defineConfig({
  test: { globals: true, include: ['test/prebuild/*.test.ts'], hookTimeout: 180_000 },
});

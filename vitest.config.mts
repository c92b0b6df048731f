import { defineConfig } from 'vitest/config';

// Vitest runs plain TypeScript in Node. Code that imports React Native runs under jest.config.js.
export default defineConfig({
  test: {
    globals: true,
    include: ['{src/core,src/page-script,dev,bench,scripts,test/integration}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 2,
  },
});

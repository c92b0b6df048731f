import { expect, test } from 'vitest';
import { findBundleViolations } from './findBundleViolations';

const entrySource = '/src/app/startApp.tsx';

test('reports a module from the dev directory', () => {
  expect(findBundleViolations([entrySource, '/dev/index.ts'])).toEqual([
    'bundle contains dev/index.ts',
  ]);
});

test('accepts a dev directory inside a dependency', () => {
  expect(findBundleViolations([entrySource, '/node_modules/library/dev/index.js'])).toEqual([]);
});

test('reports a source map without the entry module', () => {
  expect(findBundleViolations([])).toEqual(['source map does not list src/app/startApp.tsx']);
});

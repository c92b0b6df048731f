import { expect, test } from 'vitest';
import { findStartupViolations } from './findStartupViolations';
import { listStartupModules } from './listStartupModules';

test('accepts a deferred package behind a dynamic import', async () => {
  const entryPath = 'src/core/attachments/extractAttachmentText.ts';

  expect(findStartupViolations(await listStartupModules('ios', entryPath))).toEqual([]);
});

test('reports the module that statically imports a deferred package', async () => {
  const entryPath = 'src/core/documents/sheets/generateCsv.ts';

  expect(findStartupViolations(await listStartupModules('ios', entryPath))).toEqual([
    expect.stringMatching(/generateCsv\.ts imports .*papaparse.* at launch/),
  ]);
});

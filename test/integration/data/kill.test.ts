import { spawnSync } from 'node:child_process';
import { join, resolve } from 'node:path';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openDatabase } from '../../../src/core/database/openDatabase';
import { querySql } from '../../../src/core/database/querySql';
import { createDiskPlatform } from '../../support/createDiskPlatform';
import { createTemporaryDirectory } from './launchApp';

const KILL_COUNT = 12;
const SEED = 20_270_111;

test('loses no acknowledged message when the process is killed during writes', async () => {
  const directory = createTemporaryDirectory();
  const outfile = join(directory, 'writeUntilKilled.js');
  const entryPoints = [join(__dirname, 'writeUntilKilled.ts')];
  buildSync({
    entryPoints,
    outfile,
    bundle: true,
    platform: 'node',
    external: ['node-sqlite3-wasm'],
  });
  const env = { ...process.env, NODE_PATH: resolve('node_modules') };
  const randomCounts = fc.sample(fc.noBias(fc.integer({ min: 1, max: 1_500 })), {
    seed: SEED,
    numRuns: KILL_COUNT - 1,
  });
  const acknowledgedIds: string[] = [];

  // The first kill interrupts the creation of the tables, and each later process starts with a recovery.
  for (const writeCount of [40, ...randomCounts]) {
    const child = spawnSync(process.execPath, [outfile, directory, String(writeCount)], {
      env,
      encoding: 'utf8',
    });
    expect(child.signal, child.stderr).toBe('SIGKILL');
    acknowledgedIds.push(...child.stdout.split('\n').filter(Boolean));
  }

  const database = await openDatabase(createDiskPlatform(directory));
  const storedMessages = await database.messages.findByIds(acknowledgedIds).exec();
  const integrity = await querySql(database, 'PRAGMA integrity_check', []);
  await database.close();
  expect(acknowledgedIds.length).toBeGreaterThan(KILL_COUNT);
  expect(acknowledgedIds.filter((id) => !storedMessages.has(id))).toEqual([]);
  expect(integrity).toEqual([{ integrity_check: 'ok' }]);
});

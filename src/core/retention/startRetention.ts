import { exhaustMap, skip } from 'rxjs';
import { z } from 'zod';
import type { Database } from '../database/Database';
import type { DevicePlatform } from '../device/DevicePlatform';
import { observeInterval } from '../device/observeInterval';
import type { Setting, SettingsService } from '../settings/SettingsService';
import { deleteExpiredData } from './deleteExpiredData';
import { listOrphanedPaths } from './listOrphanedPaths';

const POLL_INTERVAL_MS = 20_000;
const SWEEP_INTERVAL_MS = 86_400_000;

const lastSweepSetting: Setting<{ sweptAt: number; orphanedPaths: string[] }> = {
  key: 'lastRetentionSweep',
  schema: z.object({ sweptAt: z.number(), orphanedPaths: z.array(z.string()) }),
  defaultValue: { sweptAt: 0, orphanedPaths: [] },
};

interface Dependencies {
  database: Database;
  settings: SettingsService;
  platform: Pick<DevicePlatform, 'fileStorage' | 'clock'>;
}

/** A file is written before its record, so it is deleted only when two sweeps find it orphaned. */
export async function sweepStorageIfDue(dependencies: Dependencies): Promise<void> {
  const { database, settings, platform } = dependencies;
  const lastSweep = await settings.getSetting(lastSweepSetting);
  const sweptAt = platform.clock.getNow();
  if (Math.abs(sweptAt - lastSweep.sweptAt) < SWEEP_INTERVAL_MS) return;

  await deleteExpiredData(dependencies);
  const orphanedPaths: string[] = [];
  for (const path of await listOrphanedPaths(database, platform.fileStorage)) {
    if (lastSweep.orphanedPaths.includes(path)) await platform.fileStorage.deletePath(path);
    else orphanedPaths.push(path);
  }
  await settings.setSetting(lastSweepSetting, { sweptAt, orphanedPaths });
}

/** Sweeps once a day, never during launch. Returns a function that stops it and awaits the sweep. */
export function startRetention(dependencies: Dependencies): () => Promise<void> {
  let pendingSweep = Promise.resolve();
  const subscription = observeInterval(dependencies.platform.clock, POLL_INTERVAL_MS)
    .pipe(
      skip(1),
      exhaustMap(() => (pendingSweep = sweepStorageIfDue(dependencies).catch(console.error))),
    )
    .subscribe();
  return () => {
    subscription.unsubscribe();
    return pendingSweep;
  };
}

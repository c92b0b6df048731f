import { DateTime } from 'luxon';
import type { MangoQuerySelector, RxCollection } from 'rxdb';
import type { Database } from '../database/Database';
import { getTableName, querySql } from '../database/querySql';
import type { DevicePlatform } from '../device/DevicePlatform';
import { DETAIL_RETENTION_DAYS, LOG_RETENTION_MONTHS } from './retentionPeriods';

const BATCH_SIZE = 500;

interface Dependencies {
  database: Database;
  platform: Pick<DevicePlatform, 'fileStorage' | 'clock'>;
}

async function deleteRecords<Entity>(
  collection: RxCollection<Entity>,
  selector: MangoQuerySelector<Entity>,
): Promise<void> {
  const query = collection.find({ selector, limit: BATCH_SIZE });
  while ((await query.exec()).length > 0) await query.remove();
}

async function deleteCheckSteps(database: Database, cutoffAt: number): Promise<void> {
  const sql = `SELECT id FROM "${getTableName(database.runs)}"
    WHERE json_extract(data, '$.chatId') = '' AND json_extract(data, '$.startedAt') < ?`;
  const runs = await querySql<{ id: string }>(database, sql, [cutoffAt]);
  await deleteRecords(database.run_steps, { runId: { $in: runs.map(({ id }) => id) } });
}

/** A confirmation's screenshot is the user's receipt, so it stays as long as its chat. */
async function deleteScreenshots(
  { database, platform: { fileStorage } }: Dependencies,
  cutoffAt: number,
): Promise<void> {
  for (const directoryPath of await fileStorage.listDirectories('screenshots')) {
    const run = await database.runs.findOne(directoryPath.slice('screenshots/'.length)).exec();
    if (run && run.startedAt >= cutoffAt) continue;
    const keptPaths =
      run?.approvals.flatMap(({ confirmation }) => confirmation?.screenshotPath ?? []) ?? [];
    const paths =
      keptPaths.length > 0 ? await fileStorage.listFiles(directoryPath) : [directoryPath];
    for (const path of paths) {
      if (!keptPaths.includes(path)) await fileStorage.deletePath(path);
    }
  }
}

export async function deleteExpiredData(dependencies: Dependencies): Promise<void> {
  const {
    database,
    platform: { clock },
  } = dependencies;
  const now = DateTime.fromMillis(clock.getNow(), { zone: clock.getTimeZone() });
  const detailCutoffAt = now.minus({ days: DETAIL_RETENTION_DAYS }).toMillis();
  // Whole months expire, so that no month shows a partial spending total.
  const logCutoffAt = now
    .minus({ months: LOG_RETENTION_MONTHS - 1 })
    .startOf('month')
    .toMillis();

  await deleteCheckSteps(database, detailCutoffAt);
  await deleteRecords(database.runs, { chatId: '', startedAt: { $lt: logCutoffAt } });
  await deleteRecords(database.task_checks, { ranAt: { $lt: logCutoffAt } });
  await deleteRecords(database.audit_events, { createdAt: { $lt: logCutoffAt } });
  await deleteScreenshots(dependencies, detailCutoffAt);
}

import { DateTime } from 'luxon';
import { merge, startWith, switchMap, filter } from 'rxjs';
import type { Database } from '../database/Database';
import { getTableName, querySql } from '../database/querySql';
import type { Clock } from '../device/Clock';
import type { SettingsService } from '../settings/SettingsService';
import {
  monthlyLimitSetting,
  type MonthlySpending,
  type ProviderSpending,
  type SpendingService,
  type SpendingTotal,
  type TaskSpending,
} from './SpendingService';

interface Dependencies {
  database: Database;
  settings: SettingsService;
  clock: Clock;
}

type TimeRange = [startsAt: number, endsAt: number];

const TOTAL_COLUMNS = `total(data ->> 'costMicros') AS costMicros,
  total(data ->> 'tokenCount') FILTER (WHERE data ->> 'costMicros' IS NULL) AS unpricedTokenCount`;

function getMonthRange(clock: Clock, monthOffset: number): TimeRange {
  const start = DateTime.fromMillis(clock.getNow(), { zone: clock.getTimeZone() })
    .startOf('month')
    .plus({ months: monthOffset });
  return [start.toMillis(), start.endOf('month').toMillis()];
}

/** Sums audit events, which outlive a deleted chat. */
function queryProviders(database: Database, range: TimeRange): Promise<ProviderSpending[]> {
  const sql = `SELECT data ->> 'providerId' AS providerId, data ->> 'recipient' AS host,
      count(*) AS requestCount, ${TOTAL_COLUMNS}
    FROM "${getTableName(database.audit_events)}"
    WHERE json_extract(data, '$.createdAt') BETWEEN ? AND ? AND data ->> 'tokenCount' IS NOT NULL
    GROUP BY providerId ORDER BY costMicros DESC`;
  return querySql(database, sql, range);
}

/** Its expressions must match those of `createCostIndex`. */
async function queryCostMicros(database: Database, range: TimeRange): Promise<number> {
  const sql = `SELECT total(json_extract(data, '$.costMicros')) AS costMicros
    FROM "${getTableName(database.audit_events)}"
    WHERE json_extract(data, '$.createdAt') BETWEEN ? AND ?
      AND json_extract(data, '$.costMicros') IS NOT NULL`;
  const [row] = await querySql<{ costMicros: number }>(database, sql, range);
  return row?.costMicros ?? 0;
}

function queryTasks(database: Database, range: TimeRange): Promise<TaskSpending[]> {
  const sql = `SELECT data ->> 'taskId' AS taskId, data ->> 'goal' AS goal,
      count(*) AS runCount, ${TOTAL_COLUMNS}
    FROM "${getTableName(database.runs)}"
    WHERE json_extract(data, '$.chatId') = '' AND json_extract(data, '$.startedAt') BETWEEN ? AND ?
    GROUP BY taskId ORDER BY costMicros DESC`;
  return querySql(database, sql, range);
}

function sumTotals(totals: readonly SpendingTotal[]): SpendingTotal {
  return {
    costMicros: totals.reduce((sum, total) => sum + total.costMicros, 0),
    unpricedTokenCount: totals.reduce((sum, total) => sum + total.unpricedTokenCount, 0),
  };
}

export function createSpendingService({
  database,
  settings,
  clock,
}: Dependencies): SpendingService {
  const usageChange$ = merge(
    database.audit_events.$.pipe(filter((event) => event.documentData.tokenCount !== undefined)),
    database.runs.$.pipe(filter((event) => event.documentData.taskId !== undefined)),
  );

  async function queryMonth(monthOffset: number): Promise<MonthlySpending> {
    const range = getMonthRange(clock, monthOffset);
    const [providers, tasks] = await Promise.all([
      queryProviders(database, range),
      queryTasks(database, range),
    ]);
    return { ...sumTotals(providers), startsAt: range[0], providers, tasks };
  }

  return {
    observeMonth: (monthOffset) =>
      usageChange$.pipe(
        startWith(null),
        switchMap(() => queryMonth(monthOffset)),
      ),
    async isLimitReached() {
      const limitMicros = await settings.getSetting(monthlyLimitSetting);
      if (limitMicros === null) return false;
      return (await queryCostMicros(database, getMonthRange(clock, 0))) >= limitMicros;
    },
  };
}

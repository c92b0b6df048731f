import { Duration, type DateTime } from 'luxon';
import { z } from 'zod';
import type { LocalTime, TimeRange } from '../integrations/createLocalTime';
import { formatResultLines } from '../integrations/formatResultLines';
import { defineOperation, type Integration, type Operation } from '../integrations/Integration';
import type { HealthStore } from './HealthStore';

const MAX_DAY_COUNT = 31;
/** Sleep from this hour on belongs to the next day. */
const NIGHT_START_HOUR = 18;
const NO_DATA_TEXT = 'No data. None was recorded, or the user did not share this type.';

interface Dependencies {
  health: HealthStore;
  localTime: LocalTime;
}

function createDayRange(start: DateTime): TimeRange {
  return { startsAt: start.toMillis(), endsAt: start.plus({ days: 1 }).toMillis() };
}

function formatDuration(durationMs: number): string {
  return Duration.fromMillis(durationMs).toFormat("h 'h' m 'min'");
}

/** Each operation reads one type, so the provider receives only the type that was asked about. */
function defineDailyRead(
  { toDateTime, parseRange }: LocalTime,
  label: string,
  readDay: (day: DateTime) => Promise<string | null>,
): Operation {
  return defineOperation(z.object({ start: z.string(), end: z.string() }), ({ start, end }) => {
    const { startsAt, endsAt } = parseRange(start, end);
    const firstDay = toDateTime(startsAt).startOf('day');
    const dayCount = Math.ceil(toDateTime(endsAt).diff(firstDay, 'days').days);
    if (dayCount > MAX_DAY_COUNT)
      throw new Error(`The range must be at most ${MAX_DAY_COUNT} days, received ${dayCount}`);
    const days = Array.from({ length: dayCount }, (_, index) => firstDay.plus({ days: index }));
    return {
      title: `Read your ${label}`,
      activeTitle: `Reading your ${label}`,
      async execute() {
        const rows = await Promise.all(
          days.map(async (day) => [day.toFormat('ccc yyyy-MM-dd'), await readDay(day)]),
        );
        return formatResultLines(
          rows.filter(([, value]) => value),
          NO_DATA_TEXT,
        );
      },
    };
  });
}

export function createHealthIntegration({ health, localTime }: Dependencies): Integration {
  return {
    name: 'health',
    toolName: 'use_health',
    sharedData: 'the steps, sleep, heart rate and workouts that the assistant looks up',
    operations: {
      steps: defineDailyRead(localTime, 'steps', async (day) => {
        const stepCount = await health.getStepCount(createDayRange(day));
        return stepCount === null ? null : `${Math.round(stepCount)} steps`;
      }),
      sleep: defineDailyRead(localTime, 'sleep', async (day) => {
        const nightStart = day.minus({ days: 1 }).set({ hour: NIGHT_START_HOUR });
        const durationMs = await health.getSleepDurationMs(createDayRange(nightStart));
        return durationMs === null ? null : `${formatDuration(durationMs)} the night before`;
      }),
      heart_rate: defineDailyRead(localTime, 'heart rate', async (day) => {
        const rate = await health.getHeartRate(createDayRange(day));
        return (
          rate &&
          `${Math.round(rate.min)} to ${Math.round(rate.max)} bpm, average ${Math.round(rate.average)}`
        );
      }),
      workouts: defineDailyRead(localTime, 'workouts', async (day) => {
        const workouts = await health.listWorkouts(createDayRange(day));
        return workouts
          .filter(({ startsAt }) => startsAt >= day.toMillis())
          .map(
            ({ activity, startsAt, endsAt }) => `${activity} ${formatDuration(endsAt - startsAt)}`,
          )
          .join(', ');
      }),
    },
  };
}

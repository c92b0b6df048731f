import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { Interval } from 'luxon';
import type { HealthStore } from '../../core/health/HealthStore';
import type { TimeRange } from '../../core/integrations/createLocalTime';
import type { PermissionStatus } from '../../core/integrations/Permission';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const DATA_TYPES = { toRead: [STEPS, SLEEP, HEART_RATE, 'HKWorkoutTypeIdentifier'] } as const;
const AWAKE_VALUES = [CategoryValueSleepAnalysis.inBed, CategoryValueSleepAnalysis.awake];
const NO_LIMIT = 0;

function createFilter({ startsAt, endsAt }: TimeRange): {
  date: { startDate: Date; endDate: Date };
} {
  return { date: { startDate: new Date(startsAt), endDate: new Date(endsAt) } };
}

/** HealthKit hides a refusal to read, so an answered prompt counts as granted. */
async function getPermissionStatus(): Promise<PermissionStatus> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const status = await getRequestStatusForAuthorization(DATA_TYPES);
  return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined';
}

/** A watch and a phone can record the same sleep, so overlapping samples count once. */
async function getSleepDurationMs(range: TimeRange): Promise<number | null> {
  const samples = await queryCategorySamples(SLEEP, {
    filter: createFilter(range),
    limit: NO_LIMIT,
  });
  const bounds = Interval.fromDateTimes(new Date(range.startsAt), new Date(range.endsAt));
  const intervals = samples
    .filter(({ value }) => !AWAKE_VALUES.includes(value))
    .flatMap(
      ({ startDate, endDate }) =>
        Interval.fromDateTimes(startDate, endDate).intersection(bounds) ?? [],
    );
  if (intervals.length === 0) return null;
  return Interval.merge(intervals).reduce((sum, interval) => sum + interval.length(), 0);
}

export function createHealthKitStore(): HealthStore {
  return {
    getPermissionStatus,
    async requestPermission() {
      if (isHealthDataAvailable()) await requestAuthorization(DATA_TYPES);
      return getPermissionStatus();
    },
    async getStepCount(range) {
      const { sumQuantity } = await queryStatisticsForQuantity(STEPS, ['cumulativeSum'], {
        filter: createFilter(range),
        unit: 'count',
      });
      return sumQuantity?.quantity ?? null;
    },
    getSleepDurationMs,
    async getHeartRate(range) {
      const {
        minimumQuantity: min,
        averageQuantity: average,
        maximumQuantity: max,
      } = await queryStatisticsForQuantity(
        HEART_RATE,
        ['discreteMin', 'discreteAverage', 'discreteMax'],
        { filter: createFilter(range), unit: 'count/min' },
      );
      return min && average && max
        ? { min: min.quantity, average: average.quantity, max: max.quantity }
        : null;
    },
    async listWorkouts(range) {
      const workouts = await queryWorkoutSamples({
        filter: createFilter(range),
        limit: NO_LIMIT,
        ascending: true,
      });
      return workouts.map(({ workoutActivityType, startDate, endDate }) => ({
        activity: WorkoutActivityType[workoutActivityType] ?? 'workout',
        startsAt: startDate.getTime(),
        endsAt: endDate.getTime(),
      }));
    },
  };
}

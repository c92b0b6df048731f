import {
  aggregateRecord,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type ReadRecordsOptions,
} from 'react-native-health-connect';
import type { HealthStore } from '../../core/health/HealthStore';
import type { TimeRange } from '../../core/integrations/createLocalTime';

const RECORD_TYPES = ['Steps', 'SleepSession', 'HeartRate', 'ExerciseSession'] as const;

async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

/** The user can share some types only, and reading another one throws. */
async function canRead(type: (typeof RECORD_TYPES)[number]): Promise<boolean> {
  return (await getGrantedPermissions()).some(({ recordType }) => recordType === type);
}

function createFilter({
  startsAt,
  endsAt,
}: TimeRange): Pick<ReadRecordsOptions, 'timeRangeFilter'> {
  return {
    timeRangeFilter: {
      operator: 'between',
      startTime: new Date(startsAt).toISOString(),
      endTime: new Date(endsAt).toISOString(),
    },
  };
}

function getActivityName(exerciseType: number): string {
  const [name = 'workout'] =
    Object.entries(ExerciseType).find(([, value]) => value === exerciseType) ?? [];
  return name.toLowerCase();
}

/** Health Connect reports a total of zero when it has no records. */
export function createHealthConnectStore(): HealthStore {
  // Health Connect lists only grants, so a refusal is known from the prompt's result alone.
  let wasRefused = false;

  const store: HealthStore = {
    async getPermissionStatus() {
      if (!(await initializeClient())) return 'unavailable';
      if ((await getGrantedPermissions()).length > 0) return 'granted';
      return wasRefused ? 'denied' : 'undetermined';
    },
    async requestPermission() {
      if (await initializeClient()) {
        const granted = await requestPermission(
          RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
        );
        wasRefused = granted.length === 0;
      }
      return store.getPermissionStatus();
    },
    async getStepCount(range) {
      if (!(await canRead('Steps'))) return null;
      return (
        (await aggregateRecord({ recordType: 'Steps', ...createFilter(range) })).COUNT_TOTAL || null
      );
    },
    async getSleepDurationMs(range) {
      if (!(await canRead('SleepSession'))) return null;
      const result = await aggregateRecord({ recordType: 'SleepSession', ...createFilter(range) });
      return result.SLEEP_DURATION_TOTAL * 1000 || null;
    },
    async getHeartRate(range) {
      if (!(await canRead('HeartRate'))) return null;
      const result = await aggregateRecord({ recordType: 'HeartRate', ...createFilter(range) });
      return result.BPM_AVG
        ? { min: result.BPM_MIN, average: result.BPM_AVG, max: result.BPM_MAX }
        : null;
    },
    async listWorkouts(range) {
      if (!(await canRead('ExerciseSession'))) return [];
      const { records } = await readRecords('ExerciseSession', createFilter(range));
      return records.map(({ title, exerciseType, startTime, endTime }) => ({
        activity: title || getActivityName(exerciseType),
        startsAt: Date.parse(startTime),
        endsAt: Date.parse(endTime),
      }));
    },
  };
  return store;
}

import type { TimeRange } from '../integrations/createLocalTime';
import type { Permission } from '../integrations/Permission';

/** In beats per minute. */
export interface HeartRate {
  min: number;
  average: number;
  max: number;
}

export interface Workout extends TimeRange {
  activity: string;
}

/** Read-only. Null means no data, or no access to that type: HealthKit does not say which. */
export interface HealthStore extends Permission {
  getStepCount(range: TimeRange): Promise<number | null>;
  getSleepDurationMs(range: TimeRange): Promise<number | null>;
  getHeartRate(range: TimeRange): Promise<HeartRate | null>;
  listWorkouts(range: TimeRange): Promise<Workout[]>;
}

import * as HealthKit from '@kingstinct/react-native-healthkit';
import { createHealthKitStore } from './createHealthKitStore';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unnecessary: 2 },
  CategoryValueSleepAnalysis: { inBed: 0, awake: 2 },
  WorkoutActivityType: { 37: 'running' },
  isHealthDataAvailable: jest.fn(() => true),
  getRequestStatusForAuthorization: jest.fn(async () => 2),
  requestAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  queryWorkoutSamples: jest.fn(),
}));

const healthKit = jest.mocked(HealthKit);
const RANGE = { startsAt: 0, endsAt: 1000 };

function createSample(startsAt: number, endsAt: number, properties: object) {
  return { startDate: new Date(startsAt), endDate: new Date(endsAt), ...properties } as never;
}

test('asks to read and never to write', async () => {
  expect(await createHealthKitStore().requestPermission()).toBe('granted');
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({ toRead: expect.any(Array) });
});

test('is unavailable without health data', async () => {
  healthKit.isHealthDataAvailable.mockReturnValueOnce(false);

  expect(await createHealthKitStore().getPermissionStatus()).toBe('unavailable');
});

test('counts overlapping sleep once, without time in bed or outside the range', async () => {
  healthKit.queryCategorySamples.mockResolvedValue([
    createSample(0, 1000, { value: 0 }),
    createSample(-100, 400, { value: 1 }),
    createSample(300, 500, { value: 3 }),
  ]);

  expect(await createHealthKitStore().getSleepDurationMs(RANGE)).toBe(500);
});

test('returns null for a day without steps', async () => {
  healthKit.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });

  expect(await createHealthKitStore().getStepCount(RANGE)).toBeNull();
});

test('names the activity of a workout', async () => {
  healthKit.queryWorkoutSamples.mockResolvedValue([
    createSample(1, 2, { workoutActivityType: 37 }),
  ]);

  expect(await createHealthKitStore().listWorkouts(RANGE)).toEqual([
    { activity: 'running', startsAt: 1, endsAt: 2 },
  ]);
});

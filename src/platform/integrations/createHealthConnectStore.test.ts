import * as HealthConnect from 'react-native-health-connect';
import { createHealthConnectStore } from './createHealthConnectStore';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: jest.fn(async () => 3),
  initialize: async () => true,
  getGrantedPermissions: jest.fn(),
  requestPermission: async () => [],
  aggregateRecord: jest.fn(),
}));

const healthConnect = jest.mocked(HealthConnect);
const RANGE = { startsAt: 0, endsAt: 1000 };

beforeEach(() => {
  healthConnect.getGrantedPermissions.mockResolvedValue([
    { accessType: 'read', recordType: 'SleepSession' },
  ]);
  healthConnect.aggregateRecord.mockResolvedValue({
    SLEEP_DURATION_TOTAL: 60,
    COUNT_TOTAL: 5,
  } as never);
});

test('is unavailable when Health Connect is not installed', async () => {
  healthConnect.getSdkStatus.mockResolvedValueOnce(1);

  expect(await createHealthConnectStore().getPermissionStatus()).toBe('unavailable');
});

test('is denied when the prompt grants nothing', async () => {
  healthConnect.getGrantedPermissions.mockResolvedValue([]);

  expect(await createHealthConnectStore().requestPermission()).toBe('denied');
});

test('converts sleep from seconds', async () => {
  expect(await createHealthConnectStore().getSleepDurationMs(RANGE)).toBe(60_000);
});

test('does not read a type that was not shared', async () => {
  expect(await createHealthConnectStore().getStepCount(RANGE)).toBeNull();
});

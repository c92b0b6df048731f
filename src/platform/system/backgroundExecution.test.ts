import notifee from 'react-native-notify-kit';
import { firstValueFrom } from 'rxjs';
import type { ContinuedProcessingModule } from '../../../modules/continued-processing/src/ContinuedProcessingModule';
import { createContinuedProcessing } from './createContinuedProcessing';
import { createForegroundService } from './createForegroundService';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-notify-kit/dist/types/NotificationAndroid'),
  default: {
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
  },
}));

const STATUS = {
  title: 'Working',
  subtitle: 'Step 2',
  stepCount: 2,
  maxStepCount: 60,
  isWaiting: false,
};

describe('createForegroundService', () => {
  const startServiceTask = () =>
    jest.mocked(notifee.registerForegroundService).mock.lastCall![0]({});

  test('reports the grant only after the service has started', async () => {
    const service = createForegroundService();
    await service.setWorkStatus(STATUS);
    expect(await firstValueFrom(service.isGranted$)).toBe(false);

    void startServiceTask();

    expect(await firstValueFrom(service.isGranted$)).toBe(true);
  });

  test('ends a service that starts after its run has ended', async () => {
    const service = createForegroundService();
    await service.setWorkStatus(STATUS);
    await service.setWorkStatus(null);

    await startServiceTask();

    expect(await firstValueFrom(service.isGranted$)).toBe(false);
  });
});

describe('createContinuedProcessing', () => {
  test.each([
    ['a job', STATUS, ['beginGracePeriod', 'reportProgress']],
    ['a plain reply', { ...STATUS, stepCount: 0 }, ['beginGracePeriod']],
    ['a waiting run', { ...STATUS, isWaiting: true }, ['endWork']],
  ])('requests the right time for %s', async (_name, status, expectedCalls) => {
    const actualCalls: string[] = [];
    const nativeModule = {
      addListener: jest.fn(),
      beginGracePeriod: async () => actualCalls.push('beginGracePeriod'),
      reportProgress: async () => actualCalls.push('reportProgress'),
      endWork: async () => actualCalls.push('endWork'),
    } as unknown as ContinuedProcessingModule;

    await createContinuedProcessing(nativeModule).setWorkStatus(status);

    expect(actualCalls).toEqual(expectedCalls);
  });
});

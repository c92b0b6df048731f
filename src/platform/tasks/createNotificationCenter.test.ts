import notifee, { EventType, type InitialNotification } from 'react-native-notify-kit';
import { filter, firstValueFrom } from 'rxjs';
import { createNotificationCenter } from './createNotificationCenter';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-notify-kit/dist/types/Notification'),
  ...jest.requireActual('react-native-notify-kit/dist/types/NotificationAndroid'),
  default: {
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
  },
}));

const nativeMock = jest.mocked(notifee);
const target = { kind: 'task', taskId: 'task-1' } as const;

test('keeps the tap that launched the app on Android', async () => {
  nativeMock.getInitialNotification.mockResolvedValueOnce({
    notification: { data: target },
    pressAction: { id: 'default' },
  } as InitialNotification);

  const { pendingTarget$ } = createNotificationCenter('android');

  expect(await firstValueFrom(pendingTarget$.pipe(filter(Boolean)))).toEqual(target);
});

test('ignores a tap whose data is not a target', async () => {
  const { pendingTarget$ } = createNotificationCenter('ios');

  nativeMock.onForegroundEvent.mock.lastCall?.[0]({
    type: EventType.PRESS,
    detail: { notification: { data: { kind: 'approve' } } },
  });

  expect(await firstValueFrom(pendingTarget$)).toBeNull();
});

test('escapes markup on Android', async () => {
  await createNotificationCenter('android').showNotification({
    id: '1',
    channel: 'task_alerts',
    title: 'Tent',
    body: '<b>A & B',
    target,
  });

  expect(nativeMock.displayNotification.mock.lastCall?.[0].body).toBe('&lt;b>A &amp; B');
});

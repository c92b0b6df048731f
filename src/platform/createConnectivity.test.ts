import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { firstValueFrom } from 'rxjs';
import { createConnectivity } from './createConnectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

test('emits the current state on subscription', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });

  expect(await firstValueFrom(createConnectivity().isOnline$)).toBe(false);
});

test('treats an unknown state as online', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({});

  expect(await createConnectivity().isOnline()).toBe(true);
});

test('ignores an initial read that resolves after a change', async () => {
  const initialRead = Promise.resolve({ isConnected: true });
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialRead);
  const values: boolean[] = [];
  createConnectivity().isOnline$.subscribe((isOnline) => values.push(isOnline));

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });
  await initialRead;

  expect(values).toEqual([false]);
});

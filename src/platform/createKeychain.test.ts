import { beforeEach, expect, jest, test } from '@jest/globals';
import * as SecureStore from 'expo-secure-store';
import { KeychainError } from '../core/device/KeychainError';
import { createKeychain } from './createKeychain';

const mockEntries = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (alias: string) => mockEntries.get(alias) ?? null,
  setItemAsync: async (alias: string, value: string) => void mockEntries.set(alias, value),
  deleteItemAsync: async (alias: string) => void mockEntries.delete(alias),
}));

beforeEach(() => mockEntries.clear());

test('deletes the secrets that an earlier install stored concurrently', async () => {
  const earlierKeychain = createKeychain();
  await Promise.all(
    ['provider.a', 'tool-server.b'].map((alias) => earlierKeychain.setSecret(alias, 'key')),
  );

  await createKeychain().deleteAllSecrets();

  expect([...mockEntries]).toEqual([]);
});

test('rejects with KeychainError while the keychain is locked', async () => {
  jest
    .spyOn(SecureStore, 'getItemAsync')
    .mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(createKeychain().getSecret('provider.a')).rejects.toBeInstanceOf(KeychainError);
});

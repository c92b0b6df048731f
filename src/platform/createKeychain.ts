import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '../core/device/DevicePlatform';

/** Readable by a background check on a locked phone, and never restored to another device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createKeychain(): Keychain {
  return {
    getSecret: (alias) => SecureStore.getItemAsync(alias, OPTIONS),
    setSecret: (alias, secret) => SecureStore.setItemAsync(alias, secret, OPTIONS),
    deleteSecret: (alias) => SecureStore.deleteItemAsync(alias, OPTIONS),
  };
}

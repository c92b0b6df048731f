import type { Keychain } from '../../src/core/device/DevicePlatform';

export function createStoredKeychain(): Keychain {
  return {
    getSecret: async (alias) => localStorage.getItem(`keychain:${alias}`),
    setSecret: async (alias, secret) => localStorage.setItem(`keychain:${alias}`, secret),
    deleteSecret: async (alias) => localStorage.removeItem(`keychain:${alias}`),
    async deleteAllSecrets() {
      for (const key of Object.keys(localStorage)) {
        if (key.startsWith('keychain:')) localStorage.removeItem(key);
      }
    },
  };
}

import type { Keychain } from '../../src/core/device/DevicePlatform';

export interface FakeKeychain extends Keychain {
  readonly secrets: ReadonlyMap<string, string>;
}

export function createFakeKeychain(): FakeKeychain {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: async (alias) => secrets.get(alias) ?? null,
    setSecret: async (alias, secret) => void secrets.set(alias, secret),
    deleteSecret: async (alias) => void secrets.delete(alias),
  };
}

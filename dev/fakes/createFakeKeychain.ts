import type { Keychain } from '../../src/core/device/DevicePlatform';
import { KeychainError } from '../../src/core/device/KeychainError';

export interface FakeKeychain extends Keychain {
  readonly secrets: ReadonlyMap<string, string>;
  setLocked(isLocked: boolean): void;
}

export function createFakeKeychain(): FakeKeychain {
  const secrets = new Map<string, string>();
  let isLocked = false;

  function getUnlockedSecrets(): Map<string, string> {
    if (isLocked) throw new KeychainError();
    return secrets;
  }

  return {
    secrets,
    setLocked: (newIsLocked) => void (isLocked = newIsLocked),
    getSecret: async (alias) => getUnlockedSecrets().get(alias) ?? null,
    setSecret: async (alias, secret) => void getUnlockedSecrets().set(alias, secret),
    deleteSecret: async (alias) => void getUnlockedSecrets().delete(alias),
    deleteAllSecrets: async () => getUnlockedSecrets().clear(),
  };
}

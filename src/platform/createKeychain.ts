import * as SecureStore from 'expo-secure-store';
import { createSerialQueue } from '../core/database/createSerialQueue';
import type { Keychain } from '../core/device/DevicePlatform';
import { KeychainError } from '../core/device/KeychainError';

/** Readable by a background check on a locked phone, and never restored to another device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * `expo-secure-store` cannot list its entries, so this entry names the others, one on each line.
 * It is in the keychain because on iOS only the keychain outlives an uninstall.
 */
const INDEX_ALIAS = 'alias-index';

async function readAliases(): Promise<string[]> {
  return (await SecureStore.getItemAsync(INDEX_ALIAS, OPTIONS))?.split('\n') ?? [];
}

function writeAliases(aliases: string[]): Promise<void> {
  return aliases.length === 0
    ? SecureStore.deleteItemAsync(INDEX_ALIAS, OPTIONS)
    : SecureStore.setItemAsync(INDEX_ALIAS, aliases.join('\n'), OPTIONS);
}

/** An alias enters the index before its secret is stored and leaves it after the deletion. */
export function createKeychain(): Keychain {
  const enqueue = createSerialQueue();
  const runOperation = <Result>(operation: () => Promise<Result>): Promise<Result> =>
    enqueue(operation).catch((cause: unknown) => {
      throw new KeychainError({ cause });
    });

  return {
    getSecret: (alias) => runOperation(() => SecureStore.getItemAsync(alias, OPTIONS)),
    setSecret: (alias, secret) =>
      runOperation(async () => {
        await writeAliases([...new Set([...(await readAliases()), alias])]);
        await SecureStore.setItemAsync(alias, secret, OPTIONS);
      }),
    deleteSecret: (alias) =>
      runOperation(async () => {
        await SecureStore.deleteItemAsync(alias, OPTIONS);
        await writeAliases((await readAliases()).filter((other) => other !== alias));
      }),
    deleteAllSecrets: () =>
      runOperation(async () => {
        for (const alias of await readAliases()) await SecureStore.deleteItemAsync(alias, OPTIONS);
        await writeAliases([]);
      }),
  };
}

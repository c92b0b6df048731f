import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { Cryptography } from '../core/device/DevicePlatform';

export function createCryptography(): Cryptography {
  return {
    createUuid: () => randomUUID(),
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}

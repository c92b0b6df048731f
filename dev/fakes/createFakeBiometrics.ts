import type {
  BiometricMethod,
  BiometricResult,
  Biometrics,
} from '../../src/core/device/DevicePlatform';

export interface FakeBiometrics extends Biometrics {
  /** The `reason` of each `authenticate` call. */
  readonly promptReasons: readonly string[];
  setMethod(method: BiometricMethod): void;
  setResult(result: BiometricResult): void;
}

export function createFakeBiometrics(): FakeBiometrics {
  const promptReasons: string[] = [];
  const state: { method: BiometricMethod; result: BiometricResult } = {
    method: 'face_id',
    result: 'succeeded',
  };
  return {
    promptReasons,
    setMethod: (method) => void (state.method = method),
    setResult: (result) => void (state.result = result),
    getMethod: async () => state.method,
    async authenticate(reason) {
      promptReasons.push(reason);
      return state.method === 'none' ? 'unavailable' : state.result;
    },
  };
}

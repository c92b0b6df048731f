import type { BehaviorSubject } from 'rxjs';
import type {
  BiometricMethod,
  BiometricResult,
  Biometrics,
} from '../../src/core/device/DevicePlatform';
import { createStoredValue } from './createStoredValue';
import { showBiometricPrompt } from './systemOverlays';

export interface PreviewBiometrics extends Biometrics {
  readonly method$: BehaviorSubject<BiometricMethod>;
  readonly result$: BehaviorSubject<BiometricResult>;
  /** The `reason` of each prompt since the page loaded. */
  readonly promptReasons: readonly string[];
}

export const BIOMETRIC_METHOD_LABELS: Record<BiometricMethod, string> = {
  face_id: 'Face ID',
  touch_id: 'Touch ID',
  fingerprint: 'Fingerprint',
  face: 'Face unlock',
  passcode: 'Passcode',
  none: 'No passcode',
};

const PROMPT_DURATION_MS = 700;

export function createPreviewBiometrics(): PreviewBiometrics {
  const method$ = createStoredValue<BiometricMethod>('biometricMethod', 'face_id');
  const result$ = createStoredValue<BiometricResult>('biometricResult', 'succeeded');
  const promptReasons: string[] = [];
  return {
    method$,
    result$,
    promptReasons,
    getMethod: async () => method$.value,
    async authenticate(reason) {
      if (method$.value === 'none') return 'unavailable';
      promptReasons.push(reason);
      await showBiometricPrompt(BIOMETRIC_METHOD_LABELS[method$.value], PROMPT_DURATION_MS);
      return result$.value;
    },
  };
}

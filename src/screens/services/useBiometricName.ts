import { defer } from 'rxjs';
import type { BiometricMethod } from '../../core/device/DevicePlatform';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

const BIOMETRIC_NAMES: Record<BiometricMethod, string> = {
  face_id: 'Face ID',
  touch_id: 'Touch ID',
  fingerprint: 'your fingerprint',
  face: 'face unlock',
  passcode: 'your passcode',
  none: 'your passcode',
};

/** Returns the device's approval method as it reads in a sentence. */
export function useBiometricName(): string {
  const { biometrics } = useServices().device;
  const method = useObservable(() => defer(() => biometrics.getMethod()), [biometrics]);
  return BIOMETRIC_NAMES[method ?? 'passcode'];
}

import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { BiometricMethod, BiometricResult, Biometrics } from '../core/device/DevicePlatform';

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, BiometricResult>> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  not_enrolled: 'unavailable',
  not_available: 'unavailable',
  passcode_not_set: 'unavailable',
};

async function getMethod(): Promise<BiometricMethod> {
  const level = await getEnrolledLevelAsync();
  if (level === SecurityLevel.NONE) return 'none';
  if (level === SecurityLevel.SECRET) return 'passcode';
  const types = await supportedAuthenticationTypesAsync();
  const hasFingerprint = types.includes(AuthenticationType.FINGERPRINT);
  if (Platform.OS === 'ios') return hasFingerprint ? 'touch_id' : 'face_id';
  return hasFingerprint ? 'fingerprint' : 'face';
}

export function createBiometrics(): Biometrics {
  return {
    getMethod,
    async authenticate(reason) {
      const result = await authenticateAsync({
        promptMessage: reason,
        disableDeviceFallback: false,
      });
      return result.success ? 'succeeded' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
    },
  };
}

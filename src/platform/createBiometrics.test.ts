import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';
import { createBiometrics } from './createBiometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { AuthenticationType, SecurityLevel } = LocalAuthentication;
const nativeMock = jest.mocked(LocalAuthentication);

test.each([
  [SecurityLevel.NONE, 'none'],
  [SecurityLevel.SECRET, 'passcode'],
  [SecurityLevel.BIOMETRIC_STRONG, Platform.OS === 'ios' ? 'face_id' : 'face'],
])(
  'maps enrolled level %i on a phone with face recognition to %s',
  async (level, expectedMethod) => {
    nativeMock.getEnrolledLevelAsync.mockResolvedValue(level);
    nativeMock.supportedAuthenticationTypesAsync.mockResolvedValue([
      AuthenticationType.FACIAL_RECOGNITION,
    ]);

    expect(await createBiometrics().getMethod()).toBe(expectedMethod);
  },
);

test.each([
  ['user_cancel', 'cancelled'],
  ['passcode_not_set', 'unavailable'],
  ['lockout', 'failed'],
] as const)('maps the error %s to %s', async (error, expectedResult) => {
  nativeMock.authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await createBiometrics().authenticate('Approve')).toBe(expectedResult);
});

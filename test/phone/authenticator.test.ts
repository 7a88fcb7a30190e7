import * as LocalAuthentication from 'expo-local-authentication';
import { authenticator } from '@/device/authenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('with enrolment level %s, availability is %s', async (level, expected) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(
    LocalAuthentication.SecurityLevel[level]
  );
  expect(await authenticator.isAvailable()).toBe(expected);
});

test.each(['user_cancel', 'system_cancel', 'lockout', 'not_available'])(
  'the error %s does not authenticate',
  async (error) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await authenticator.authenticate('Unlock')).toBe(false);
  }
);

test('the prompt allows the passcode', async () => {
  LocalAuthentication.authenticateAsync.mockImplementation(async (options) => ({
    success: !options.disableDeviceFallback,
  }));
  expect(await authenticator.authenticate('Unlock')).toBe(true);
});

import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Authenticator } from '@/services/lock/authenticator';

export const authenticator: Authenticator = {
  // isEnrolledAsync would ignore a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return result.success;
  },
};

import * as SecureStore from 'expo-secure-store';
import { keyStore } from '@/device/keyStore';

jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount) => new Uint8Array(byteCount).fill(7),
}));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('the key is 32 bytes from expo-crypto, stored for this device without authentication', async () => {
  await keyStore.createKey();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('hyssop.journal-key', '07'.repeat(32), {
    keychainAccessible: 'this-device-only',
  });
});

test('a key that could not be stored is never used', async () => {
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Could not encrypt the value'));
  await expect(keyStore.createKey()).rejects.toThrow();
});

test('a failed read is not mistaken for a missing key', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(keyStore.readKey()).rejects.toThrow();
});

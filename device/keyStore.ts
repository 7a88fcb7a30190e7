import { getRandomBytesAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { encodeHex, KEY_BYTE_COUNT, type KeyStore } from '@/services/database/keyStore';

const ITEM_NAME = 'hyssop.journal-key';

// No requireAuthentication: the system destroys such an item when a fingerprint is added.
const ITEM_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keyStore: KeyStore = {
  readKey: () => SecureStore.getItemAsync(ITEM_NAME, ITEM_OPTIONS),

  async createKey() {
    const key = encodeHex(await getRandomBytesAsync(KEY_BYTE_COUNT));
    await SecureStore.setItemAsync(ITEM_NAME, key, ITEM_OPTIONS);
    return key;
  },

  deleteKey: () => SecureStore.deleteItemAsync(ITEM_NAME, ITEM_OPTIONS),
};

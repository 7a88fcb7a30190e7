import { encodeHex, KEY_BYTE_COUNT, type KeyStore } from '@/services/database/keyStore';

const ITEM_NAME = 'dev.journal-key';

/** A browser has no keychain, so this key is not protected. Use it for test writing only. */
export const keyStore: KeyStore = {
  readKey: async () => localStorage.getItem(ITEM_NAME),

  async createKey() {
    const key = encodeHex(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)));
    localStorage.setItem(ITEM_NAME, key);
    return key;
  },

  deleteKey: async () => localStorage.removeItem(ITEM_NAME),
};

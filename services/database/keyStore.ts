/** Secure storage for the journal's 256-bit key, in hexadecimal. */
export type KeyStore = {
  /** Resolves to null if no key is stored, and rejects if the store cannot be read. */
  readKey(): Promise<string | null>;
  /** Generates a random key, stores it and returns it. */
  createKey(): Promise<string>;
  deleteKey(): Promise<void>;
};

export const KEY_BYTE_COUNT = 32;

export function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

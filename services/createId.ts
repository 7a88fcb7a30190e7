import uuid from 'react-native-uuid';

/** Returns a version 4 UUID. It is based on Math.random, so it must never serve as a secret. */
export function createId(): string {
  return uuid.v4();
}

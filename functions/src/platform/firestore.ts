import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

const DEFAULT_APP_NAME = '[DEFAULT]';

export function getDatabase(): Firestore {
  // firebase-functions may have created an app of its own, under another name.
  const app = getApps().find(({ name }) => name === DEFAULT_APP_NAME) ?? initializeApp();
  return getFirestore(app);
}

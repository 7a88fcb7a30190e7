import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore';
import type { FirebaseClient } from './client';

const firestoreByClient = new WeakMap<FirebaseClient, Firestore>();

/** Uses the default in-memory cache, so the SDK writes no record of the user's posts to disk. */
export function getFirestoreClient(client: FirebaseClient): Firestore {
  const existingFirestore = firestoreByClient.get(client);
  if (existingFirestore) return existingFirestore;

  const { app, emulators } = client;
  const firestore = getFirestore(app);
  if (emulators) connectFirestoreEmulator(firestore, emulators.host, emulators.ports.firestore);
  firestoreByClient.set(client, firestore);
  return firestore;
}

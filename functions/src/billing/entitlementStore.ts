import { Timestamp } from 'firebase-admin/firestore';
import { getDatabase } from '../platform/firestore';

export const ENTITLEMENTS_COLLECTION = 'entitlements';

export async function hasPremium(uid: string): Promise<boolean> {
  const snapshot = await getDatabase().collection(ENTITLEMENTS_COLLECTION).doc(uid).get();
  const expiresAt: unknown = snapshot.get('expiresAt');
  const hasExpired = expiresAt instanceof Timestamp && expiresAt.toMillis() <= Date.now();
  return snapshot.get('premium') === true && !hasExpired;
}

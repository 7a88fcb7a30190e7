import { randomUUID } from 'node:crypto';
import { syncEntitlement } from '@/dev/functions/index';
import { encodeLocalProof } from '@/dev/localStoreProof';
import { hasPremium } from '@/functions/src/billing/entitlementStore';
import { createSyncEntitlement } from '@/functions/src/billing/syncEntitlement';
import { chargeReflection } from '@/functions/src/guidance/reflectionQuota';
import { syncEntitlement as productionSyncEntitlement } from '@/functions/src/index';
import { getDatabase } from '@/functions/src/platform/firestore';
import { callAs } from '../support/callables';
import { dumpFirestore } from '../support/dumpFirestore';

jest.mock('firebase-functions/logger');

const PAST_DATE = '2020-01-01T00:00:00.000Z';
const FUTURE_DATE = '2100-01-01T00:00:00.000Z';

let uid;
let purchase;
beforeEach(() => {
  uid = randomUUID();
  purchase = {
    purchaseId: randomUUID(),
    productId: 'premium_yearly',
    expiresAt: FUTURE_DATE,
    inTrial: true,
    isRevoked: false,
  };
});

function syncPurchase(callerUid, changes = {}) {
  return callAs(callerUid, syncEntitlement, {
    proof: encodeLocalProof({ ...purchase, ...changes }),
  });
}

test('a verified purchase returns its entitlement', async () => {
  expect(await syncPurchase(uid)).toEqual({
    premium: true,
    productId: 'premium_yearly',
    expiresAt: FUTURE_DATE,
    inTrial: true,
    lastVerifiedAt: expect.any(String),
  });
});

test('a verified purchase raises the daily limit to 30', async () => {
  await syncPurchase(uid);
  expect(await chargeReflection(uid, randomUUID())).toMatchObject({ limit: 30 });
});

test('the production functions refuse the local store’s proof', async () => {
  const call = callAs(uid, productionSyncEntitlement, { proof: encodeLocalProof(purchase) });
  await expect(call).rejects.toMatchObject({ code: 'failed-precondition' });
  expect(await hasPremium(uid)).toBe(false);
});

test('a signed-out caller is refused', async () => {
  await expect(syncPurchase(null)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([
  ['a claim without proof', { premium: true }, 'invalid-argument'],
  ['an oversized proof', { proof: 'a'.repeat(40_000) }, 'invalid-argument'],
  ['an unknown proof', { proof: 'receipt', premium: true }, 'permission-denied'],
  ['a malformed local proof', { proof: 'local-store:{' }, 'permission-denied'],
])('%s is refused', async (_name, request, code) => {
  await expect(callAs(uid, syncEntitlement, request)).rejects.toMatchObject({ code });
  expect(await hasPremium(uid)).toBe(false);
});

test.each([
  ['expiry', { expiresAt: PAST_DATE }],
  ['a refund', { isRevoked: true }],
])('%s ends Premium', async (_name, changes) => {
  await syncPurchase(uid);
  expect(await syncPurchase(uid, changes)).toMatchObject({ premium: false, inTrial: false });
  expect(await hasPremium(uid)).toBe(false);
});

test('an ended purchase does not replace a different, active one', async () => {
  await syncPurchase(uid);
  await syncPurchase(uid, { purchaseId: randomUUID(), expiresAt: PAST_DATE });
  expect(await hasPremium(uid)).toBe(true);
});

test('an unreachable store leaves the entitlement unchanged', async () => {
  await syncPurchase(uid);
  const callable = createSyncEntitlement({
    verifyPurchase: () => Promise.reject(new Error('timeout')),
  });
  await expect(callAs(uid, callable, { proof: 'proof' })).rejects.toMatchObject({
    code: 'internal',
  });
  expect(await hasPremium(uid)).toBe(true);
});

test('restoring on a new account moves the purchase to it', async () => {
  const newUid = randomUUID();
  await syncPurchase(uid);
  await syncPurchase(newUid);
  expect([await hasPremium(uid), await hasPremium(newUid)]).toEqual([false, true]);
});

test('concurrent restores leave the purchase with one owner', async () => {
  const uids = [uid, randomUUID()];
  await Promise.allSettled(uids.map((callerUid) => syncPurchase(callerUid)));
  expect((await Promise.all(uids.map(hasPremium))).filter(Boolean)).toHaveLength(1);
});

test('the uid is stored only as the id of its entitlement', async () => {
  await syncPurchase(uid);
  const dump = await dumpFirestore(getDatabase());
  expect(dump.match(new RegExp(`\\S*${uid}`, 'g'))).toEqual([`entitlements/${uid}`]);
});

test('the store’s purchase id is not stored', async () => {
  await syncPurchase(uid);
  expect(await dumpFirestore(getDatabase())).not.toContain(purchase.purchaseId);
});

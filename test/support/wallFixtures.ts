import { randomUUID } from 'node:crypto';
import { POST_LIFETIME_MS } from '@/core/wall/limits';

export const ORDINARY_SUMMARY = 'Please pray that I find the patience to be gentle with my family.';

/** A post as the app holds it, with timestamps in milliseconds. */
export function buildPost(overrides = {}) {
  const createdAt = overrides.createdAt ?? Date.now();
  return {
    id: randomUUID(),
    summary: ORDINARY_SUMMARY,
    status: 'approved',
    rejectReason: null,
    prayedCount: 0,
    createdAt,
    expiresAt: createdAt + POST_LIFETIME_MS,
    ...overrides,
  };
}

/** Writes a post and its author record with the Admin SDK, and resolves to the post's id. */
export async function seedPost(firestore, { authorUid = randomUUID(), ...overrides } = {}) {
  const { id, ...fields } = buildPost(overrides);
  const dates = { createdAt: new Date(fields.createdAt), expiresAt: new Date(fields.expiresAt) };
  await firestore
    .batch()
    .set(firestore.doc(`posts/${id}`), { reportCount: 0, ...fields, ...dates })
    .set(firestore.doc(`postAuthors/${id}`), { authorUid, ...dates })
    .commit();
  return id;
}

export async function readPostData(firestore, postId) {
  return (await firestore.doc(`posts/${postId}`).get()).data();
}

export async function listPostsByAuthor(firestore, uid) {
  const { docs } = await firestore.collection('postAuthors').where('authorUid', '==', uid).get();
  return Promise.all(docs.map(async ({ id }) => ({ id, ...(await readPostData(firestore, id)) })));
}

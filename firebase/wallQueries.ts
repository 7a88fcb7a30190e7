import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';
import type { FeedCursor, FeedOrder, FeedPage } from '@/core/wall/feed';
import { WALL_PAGE_SIZE } from '@/core/wall/limits';
import {
  parsePostDocument,
  POST_AUTHORS_COLLECTION,
  POSTS_COLLECTION,
  type Post,
} from '@/core/wall/post';

export { getFirestoreClient } from './firestoreClient';

// A snapshot from the SDK's cache can be stale or empty, so listeners wait for the server's.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export async function fetchFeedPage(
  firestore: Firestore,
  order: FeedOrder,
  cursor: FeedCursor | null
): Promise<FeedPage> {
  const firstPage = query(buildFeedQuery(firestore, order), limit(WALL_PAGE_SIZE));
  const page = cursor ? query(firstPage, startAfter(...getSortKeys(order, cursor))) : firstPage;
  const { docs } = await getDocsFromServer(page);
  const posts = docs.map((document) => parsePostDocument(document.id, document.data()));
  return { posts, nextCursor: posts[WALL_PAGE_SIZE - 1] ?? null };
}

export async function fetchAuthoredPostIds(firestore: Firestore, uid: string): Promise<string[]> {
  const { docs } = await getDocsFromServer(
    query(collection(firestore, POST_AUTHORS_COLLECTION), where('authorUid', '==', uid))
  );
  return docs.map(({ id }) => id);
}

export async function fetchPost(firestore: Firestore, postId: string): Promise<Post | null> {
  return parseSnapshot(await getDocFromServer(doc(firestore, POSTS_COLLECTION, postId)));
}

/** Calls `onChange` with null once the post is deleted, or the rules no longer allow reading it. */
export function subscribeToPost(
  firestore: Firestore,
  postId: string,
  onChange: (post: Post | null) => void
): Unsubscribe {
  return onSnapshot(doc(firestore, POSTS_COLLECTION, postId), LISTEN_OPTIONS, {
    next(snapshot) {
      if (!snapshot.metadata.fromCache) onChange(parseSnapshot(snapshot));
    },
    error({ code }) {
      if (code === 'permission-denied') onChange(null);
    },
  });
}

export function subscribeToNewestPost(
  firestore: Firestore,
  onChange: (post: Post | null) => void
): Unsubscribe {
  return onSnapshot(query(buildFeedQuery(firestore, 'newest'), limit(1)), LISTEN_OPTIONS, {
    next({ metadata, docs: [document] }) {
      if (!metadata.fromCache) onChange(document ? parseSnapshot(document) : null);
    },
    error: () => onChange(null),
  });
}

// Every post has the same lifetime, so `expiresAt` orders posts as `createdAt` would.
function buildFeedQuery(firestore: Firestore, order: FeedOrder): Query {
  const publicPosts = query(
    collection(firestore, POSTS_COLLECTION),
    where('status', '==', 'approved'),
    where('expiresAt', '>', Timestamp.now())
  );
  return order === 'newest'
    ? query(publicPosts, orderBy('expiresAt', 'desc'), orderBy(documentId(), 'desc'))
    : query(publicPosts, orderBy('prayedCount'), orderBy('expiresAt'), orderBy(documentId()));
}

function getSortKeys(order: FeedOrder, { id, prayedCount, expiresAt }: FeedCursor) {
  const expiry = Timestamp.fromMillis(expiresAt);
  return order === 'newest' ? [expiry, id] : [prayedCount, expiry, id];
}

function parseSnapshot(snapshot: DocumentSnapshot): Post | null {
  return snapshot.exists() ? parsePostDocument(snapshot.id, snapshot.data()) : null;
}

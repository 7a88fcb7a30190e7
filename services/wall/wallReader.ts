import type { FeedCursor, FeedOrder, FeedPage } from '@/core/wall/feed';
import type { Post } from '@/core/wall/post';
import type { Backend } from '../backend/backend';

type Connection = Awaited<ReturnType<typeof connectToFirestore>>;
type PostListener = (post: Post | null) => void;
type Unsubscribe = () => void;

export function readFeedPage(
  backend: Backend,
  order: FeedOrder,
  cursor: FeedCursor | null
): Promise<FeedPage> {
  return runQuery(backend, ({ queries, firestore }) =>
    queries.fetchFeedPage(firestore, order, cursor)
  );
}

export function readAuthoredPostIds(backend: Backend, uid: string): Promise<string[]> {
  return runQuery(backend, ({ queries, firestore }) =>
    queries.fetchAuthoredPostIds(firestore, uid)
  );
}

export function readPost(backend: Backend, postId: string): Promise<Post | null> {
  return runQuery(backend, ({ queries, firestore }) => queries.fetchPost(firestore, postId));
}

export function watchPost(backend: Backend, postId: string, onChange: PostListener): Unsubscribe {
  return startListener(backend, ({ queries, firestore }) =>
    queries.subscribeToPost(firestore, postId, onChange)
  );
}

export function watchNewestPost(backend: Backend, onChange: PostListener): Unsubscribe {
  return startListener(backend, ({ queries, firestore }) =>
    queries.subscribeToNewestPost(firestore, onChange)
  );
}

/**
 * The Firestore SDK is large, so it is loaded on the first read. It takes a single import(),
 * because the web export loads at launch whatever two chunks share.
 */
async function connectToFirestore(backend: Backend) {
  const [client, queries] = await Promise.all([
    backend.loadClient(),
    import('@/firebase/wallQueries'),
    backend.signIn(),
  ]);
  return { firestore: queries.getFirestoreClient(client), queries };
}

function runQuery<Result>(backend: Backend, query: (connection: Connection) => Promise<Result>) {
  return backend.runRequest(async () => query(await connectToFirestore(backend)));
}

function startListener(
  backend: Backend,
  subscribe: (connection: Connection) => Unsubscribe
): Unsubscribe {
  let isStopped = false;
  let unsubscribe: Unsubscribe | undefined;
  connectToFirestore(backend).then(
    (connection) => {
      if (!isStopped) unsubscribe = subscribe(connection);
    },
    // The read that accompanies every listener reports the same failure to the user.
    () => undefined
  );
  return () => {
    isStopped = true;
    unsubscribe?.();
  };
}

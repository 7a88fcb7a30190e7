import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getDatabase } from '@/functions/src/platform/firestore';
import { createRulesEnvironment } from '../support/rulesEnvironment';
import { seedPost } from '../support/wallFixtures';

const OWNER_UID = 'owner-uid';
const CALLERS = ['signed out', 'stranger', 'owner'];

// `filter` is the narrowest condition that matches the document. `allowed` lists the callers who
// may perform each operation; every other combination must be denied.
const DOCUMENTS = [
  {
    path: 'posts/post',
    filter: ['status', 'approved'],
    allowed: { get: ['stranger', 'owner'], 'filtered list': ['stranger', 'owner'] },
  },
  {
    path: 'postAuthors/post',
    filter: ['authorUid', OWNER_UID],
    allowed: { get: ['owner'], 'filtered list': ['owner'] },
  },
  { path: `entitlements/${OWNER_UID}`, filter: ['premium', false], allowed: { get: ['owner'] } },
  { path: `posts/post/marks/${OWNER_UID}`, filter: ['uid', OWNER_UID], allowed: {} },
  { path: `reports/post_${OWNER_UID}`, filter: ['uid', OWNER_UID], allowed: {} },
  { path: `quotas/${OWNER_UID}`, filter: ['postCount', 3], allowed: {} },
  { path: `bans/${OWNER_UID}`, filter: ['note', 'spam'], allowed: {} },
  { path: 'reflectionFlags/2027-01-01', filter: ['hurtful', 1], allowed: {} },
  { path: `unknown/${OWNER_UID}`, filter: ['uid', OWNER_UID], allowed: {} },
];

const adminFirestore = getDatabase();
let environment;
let clients;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  clients = {
    'signed out': environment.unauthenticatedContext().firestore(),
    stranger: environment.authenticatedContext('stranger-uid').firestore(),
    owner: environment.authenticatedContext(OWNER_UID).firestore(),
  };
});

afterAll(() => environment.cleanup());

describe.each(DOCUMENTS)('$path', ({ path, filter: [field, value], allowed }) => {
  const data = { [field]: value };
  const adminReference = adminFirestore.doc(path);
  const { parent } = adminReference;
  const listMatches = (source) => getDocs(query(source, where(field, '==', value), limit(20)));
  const operations = {
    get: (client) => getDoc(doc(client, path)),
    list: (client) => getDocs(query(collection(client, parent.path), limit(20))),
    'filtered list': (client) => listMatches(collection(client, parent.path)),
    'collection-group query': (client) => listMatches(collectionGroup(client, parent.id)),
    create: async (client) => {
      await adminReference.delete();
      return setDoc(doc(client, path), data);
    },
    update: (client) => updateDoc(doc(client, path), data),
    delete: (client) => deleteDoc(doc(client, path)),
  };

  beforeAll(() => seedPost(adminFirestore, { id: 'post', authorUid: OWNER_UID }));
  beforeEach(() => adminReference.set(data, { merge: true }));

  for (const [operation, runOperation] of Object.entries(operations)) {
    for (const caller of CALLERS) {
      const isAllowed = allowed[operation]?.includes(caller);
      test(`${caller}: ${operation} is ${isAllowed ? 'allowed' : 'denied'}`, async () => {
        const assertOutcome = isAllowed ? assertSucceeds : assertFails;
        await assertOutcome(runOperation(clients[caller]));
      });
    }
  }
});

function listPostsAsStranger(...constraints) {
  return getDocs(query(collection(clients.stranger, 'posts'), ...constraints));
}

describe.each(['screening', 'held', 'rejected', 'withdrawn', 'hidden'])('a %s post', (status) => {
  beforeAll(() => seedPost(adminFirestore, { id: status, status, authorUid: OWNER_UID }));

  test('its author can get it', async () => {
    await assertSucceeds(getDoc(doc(clients.owner, 'posts', status)));
  });

  test('a stranger cannot get it', async () => {
    await assertFails(getDoc(doc(clients.stranger, 'posts', status)));
  });

  test('a stranger cannot list it by status', async () => {
    await assertFails(listPostsAsStranger(where('status', 'in', ['approved', status]), limit(20)));
  });

  test('a stranger cannot list it by id', async () => {
    await assertFails(listPostsAsStranger(where(documentId(), '==', status), limit(1)));
  });
});

describe('the page limit', () => {
  const isApproved = where('status', '==', 'approved');

  test('a limit of 50 is allowed', async () => {
    await assertSucceeds(listPostsAsStranger(isApproved, limit(50)));
  });

  test('a limit of 51 is denied', async () => {
    await assertFails(listPostsAsStranger(isApproved, limit(51)));
  });

  test('a query without a limit is denied', async () => {
    await assertFails(listPostsAsStranger(isApproved));
  });
});

test.each(['posts/missing', 'postAuthors/missing', 'bans/missing', 'posts/post/marks/missing'])(
  'a stranger cannot learn that %s does not exist',
  async (path) => {
    await assertFails(getDoc(doc(clients.stranger, path)));
  }
);

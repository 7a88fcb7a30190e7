import { DAY_MS } from '@/core/time/utcDay';
import { WALL_PAGE_SIZE } from '@/core/wall/limits';
import { listPostsByAuthor, readPostData } from '../support/wallFixtures';
import { adminAuth, adminFirestore } from './support/admin';
import { expect, test } from './support/fixtures';
import {
  getCardButton,
  getPostCard,
  openPostOnWall,
  scrollToPostCard,
  seedUniquePost,
  shareFirstPrayer,
} from './support/wall';

test('acceptance check 1: a fresh install shows the empty journal, and the Wall loads without a profile', async ({
  app,
}) => {
  const post = await seedUniquePost();
  await expect(app.getText('Nothing written yet')).toBeVisible();
  await expect(getCardButton(await openPostOnWall(app, post.summary), 'I prayed')).toBeEnabled();

  const user = await adminAuth.getUser(await app.readUid());
  expect(user).toMatchObject({ providerData: [], displayName: undefined, email: undefined });
  for (const collection of await adminFirestore.listCollections()) {
    expect((await collection.doc(user.uid).get()).exists).toBe(false);
  }
});

test('acceptance check 8: tapping "I prayed" twice raises the count by exactly 1', async ({
  app: author,
  installApp,
}) => {
  const summary = await shareFirstPrayer(author);
  await author.setAppState('background');
  const reader = await installApp();
  await reader.launchAndAccept();
  const card = await openPostOnWall(reader, summary);

  await Promise.all([
    reader.page.waitForResponse('**/markPrayed'),
    getCardButton(card, 'I prayed').dblclick(),
  ]);
  await expect(card).toContainText('Today · 1 prayed');
  expect(await listPostsByAuthor(adminFirestore, await author.readUid())).toMatchObject([
    { prayedCount: 1 },
  ]);

  await author.setAppState('active');
  await expect(author.getText(/^1 prayed$/)).toBeVisible();
  await reader.restart();
  await expect(getCardButton(await openPostOnWall(reader, summary), 'Prayed')).toBeVisible();
});

test('"I prayed" shows at once, and rolls back with the reason if it is refused', async ({
  app,
}) => {
  const post = await seedUniquePost({ prayedCount: 4 });
  const card = await openPostOnWall(app, post.summary);
  const interceptedRoute = new Promise((resolve) => app.page.route('**/markPrayed', resolve));
  await getCardButton(card, 'I prayed').click();
  await expect(card).toContainText('5 prayed');

  await adminFirestore.doc(`postAuthors/${post.id}`).update({ authorUid: await app.readUid() });
  await (await interceptedRoute).continue();
  await expect(app.getText('This prayer is your own')).toBeVisible();
  await expect(card).toContainText('4 prayed');
});

test('a report hides the post before the server responds', async ({ app }) => {
  const post = await seedUniquePost();
  const card = await openPostOnWall(app, post.summary);
  const interceptedRoute = new Promise((resolve) => app.page.route('**/reportPost', resolve));
  await getCardButton(card, 'Report').click();
  await app.getByRole('radio', 'Spam').click();
  await app.tap('Send report');
  await expect(card).toBeHidden();

  await (await interceptedRoute).continue();
  await expect(app.getText('Reported.')).toBeVisible();
  await expect(card).toBeHidden();
  expect(await readPostData(adminFirestore, post.id)).toMatchObject({ reportCount: 1 });
});

test("a withdrawn post leaves another user's open Wall", async ({ app: author, installApp }) => {
  const summary = await shareFirstPrayer(author);
  const reader = await installApp();
  await reader.launchAndAccept();
  const card = await openPostOnWall(reader, summary);

  await author.tap('Back');
  await author.openTab('Wall');
  await author.openTab('Mine');
  await author.tap('Withdraw');
  await author.tap('Withdraw prayer');
  await expect(getPostCard(author, summary)).toContainText('Withdrawn');
  await expect(card).toBeHidden();
});

test("Mine follows a moderator's status edit", async ({ app }) => {
  const post = await seedUniquePost({ status: 'held', authorUid: await app.waitForUid() });
  await app.openTab('Wall');
  await app.openTab('Mine');
  await expect(getPostCard(app, post.summary)).toContainText('Held for review');
  await adminFirestore.doc(`posts/${post.id}`).update({ status: 'approved' });
  await expect(getPostCard(app, post.summary)).toContainText('On the wall');
});

test('under Needs prayer, a post stays in the list while its count rises', async ({ app }) => {
  const post = await seedUniquePost({ createdAt: Date.now() - 29 * DAY_MS });
  await app.openTab('Wall');
  await app.openTab('Needs prayer');
  const card = await scrollToPostCard(app, post.summary);
  await adminFirestore.doc(`posts/${post.id}`).update({ prayedCount: 500 });
  await expect(card).toContainText('500 prayed');
  await expect(card).toBeInViewport();
});

test('a new post is inserted only after a tap on "New prayers"', async ({ app }) => {
  await openPostOnWall(app, (await seedUniquePost()).summary);
  const newPost = await seedUniquePost();
  await expect(app.getButton('New prayers')).toBeVisible();
  await expect(getPostCard(app, newPost.summary)).toBeHidden();
  await app.tap('New prayers');
  await expect(getPostCard(app, newPost.summary)).toBeVisible();
});

test('scrolling loads the next page', async ({ app }) => {
  const createdAt = Date.now() - 20 * DAY_MS;
  const posts = await Promise.all(
    Array.from({ length: WALL_PAGE_SIZE + 1 }, (_, index) =>
      seedUniquePost({ createdAt: createdAt + index })
    )
  );
  await app.openTab('Wall');
  await app.openTab('Needs prayer');
  await expect(await scrollToPostCard(app, posts.at(-1).summary)).toBeVisible();
  await Promise.all(posts.map(({ id }) => adminFirestore.doc(`posts/${id}`).delete()));
});

test('offline, the cached list is read-only and omits expired posts', async ({ app }) => {
  const post = await seedUniquePost();
  await openPostOnWall(app, post.summary);
  await app.goOffline();
  await app.restart();
  const card = await openPostOnWall(app, post.summary);
  await expect(app.getText('You can only read what was saved earlier')).toBeVisible();
  await expect(getCardButton(card, 'I prayed')).toBeDisabled();

  await app.page.clock.setFixedTime(Date.now() + 31 * DAY_MS);
  await app.setAppState('active');
  await expect(app.getText('No prayers saved yet')).toBeVisible();
});

test('while sign-in fails the Wall shows a banner, and it recovers on Retry', async ({
  installApp,
}) => {
  const post = await seedUniquePost();
  const app = await installApp();
  await app.page.route('**/accounts:signUp*', (route) => route.abort());
  await app.launchAndAccept();
  await app.openTab('Wall');
  await expect(app.getText('Hyssop could not sign in')).toBeVisible();

  await app.page.unroute('**/accounts:signUp*');
  await app.tap('Retry');
  await expect(getCardButton(await scrollToPostCard(app, post.summary), 'I prayed')).toBeEnabled();
});

import { adminAuth } from './support/admin';
import { expect, test } from './support/fixtures';

const SIGN_UP_URL = '**/accounts:signUp*';

test('acceptance check 1: a fresh install shows the empty journal', async ({ app }) => {
  await expect(app.getText('Nothing written yet')).toBeVisible();
  await expect(app.getButton('New')).toBeVisible();
});

test('Welcome shows the disclaimers and opens the Crisis sheet', async ({ installApp }) => {
  const app = await installApp();
  await app.launch();
  await expect(app.getText(/Not emergency care, therapy/)).toBeVisible();
  await app.tap('Get help now');
  await expect(app.getButton('Call 988')).toBeVisible();
});

test('nothing contacts the server before the disclaimers are accepted', async ({ installApp }) => {
  const app = await installApp();
  const requestedUrls = [];
  app.page.on('request', (request) => requestedUrls.push(request.url()));
  await app.launch();
  await expect(app.getButton('I understand and accept')).toBeVisible();
  await app.page.waitForLoadState('networkidle');
  expect(requestedUrls.filter((url) => !url.startsWith(app.url))).toEqual([]);
});

test('the uid is the same after a restart', async ({ app }) => {
  const uid = await app.waitForUid();
  await app.restart();
  await app.askAboutNewEntry('I lied to my sister about the money.');
  await expect(app.getReflection()).toBeVisible();
  expect(await app.readUid()).toBe(uid);
});

test('a failed sign-in opens the tabs and is retried at the next launch', async ({
  installApp,
}) => {
  const app = await installApp();
  await app.page.route(SIGN_UP_URL, (route) => route.abort());
  await app.launchAndAccept();
  await app.saveNewEntry('Written while sign-in was unreachable.');
  expect(await app.readUid()).toBeNull();

  await app.page.unroute(SIGN_UP_URL);
  await app.restart();
  expect(await app.waitForUid()).toBeTruthy();
});

test('sign-in is retried on reconnecting', async ({ installApp }) => {
  const app = await installApp();
  await app.goOffline();
  await app.launchAndAccept();
  await expect(app.getText('You’re offline. Your journal still works.')).toBeVisible();
  await app.goOnline();
  expect(await app.waitForUid()).toBeTruthy();
});

test('the journal outlives an account that the server deleted', async ({ app }) => {
  const firstUid = await app.waitForUid();
  await app.saveNewEntry('Still mine afterwards.');
  await adminAuth.deleteUser(firstUid);
  await app.restart();
  await expect.poll(async () => (await app.readUid()) ?? firstUid).not.toBe(firstUid);
  await expect(app.getEntryCards()).toContainText('Still mine afterwards.');
});

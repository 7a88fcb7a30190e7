import { EMULATOR_OPTIONS } from '@/dev/emulatorSettings';
import { dumpFirestore } from '../support/dumpFirestore';
import { adminAuth, adminFirestore } from './support/admin';
import { enableLock } from './support/device';
import { expect, test } from './support/fixtures';
import { getPostCard, openPostOnWall, seedUniquePost, shareFirstPrayer } from './support/wall';

const ENTRY_TEXT = 'secret-123';

async function fillDeletionForm(app, confirmation = 'DELETE') {
  await app.openTab('Settings');
  await app.tap('Delete account');
  await app.getByRole('textbox', 'Type DELETE to confirm').fill(confirmation);
}

async function startDeletion(app) {
  await fillDeletionForm(app);
  await app.tap('Delete everything');
}

const expectWelcome = (app) => expect(app.getButton('I understand and accept')).toBeVisible();

const expectNoAuthUser = (uid) =>
  expect(adminAuth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });

const failNextDeletionCall = (app) =>
  app.page.route('**/deleteAccountData', (route) => route.abort(), { times: 1 });

test('acceptance check 12: deletion removes the posts from another device’s Wall and returns to Welcome with an empty journal', async ({
  app,
  installApp,
}) => {
  const otherPost = await seedUniquePost();
  const summary = await shareFirstPrayer(app);
  const uid = await app.readUid();
  const otherDevice = await installApp();
  await otherDevice.launchAndAccept();
  await openPostOnWall(otherDevice, summary);

  await app.tap('Back');
  await startDeletion(app);
  await expectWelcome(app);
  expect(await dumpFirestore(adminFirestore)).not.toContain(uid);
  await expectNoAuthUser(uid);
  await app.tap('I understand and accept');
  await expect(app.getText('Nothing written yet')).toBeVisible();

  await otherDevice.restart();
  await openPostOnWall(otherDevice, otherPost.summary);
  await expect(getPostCard(otherDevice, summary)).toHaveCount(0);
});

test('deletion leaves only a new key, and nothing signs in until Welcome is accepted', async ({
  app,
}) => {
  const uid = await app.waitForUid();
  const storageBefore = JSON.parse(await app.dumpAsyncStorage());
  const signUps = app.recordCalls(`accounts:signUp?key=${EMULATOR_OPTIONS.apiKey}`);
  await startDeletion(app);
  await expectWelcome(app);

  const storageAfter = JSON.parse(await app.dumpAsyncStorage());
  expect(Object.keys(storageAfter).filter((key) => !key.startsWith('dev.'))).toEqual([]);
  expect(storageAfter['dev.journal-key']).not.toBe(storageBefore['dev.journal-key']);
  expect(signUps).toHaveLength(0);

  await app.tap('I understand and accept');
  expect(await app.waitForUid()).not.toBe(uid);
  expect(signUps).toHaveLength(1);
});

test('deletion needs the word DELETE', async ({ app }) => {
  await fillDeletionForm(app, 'DELET');
  await expect(app.getText(/must be cancelled in the App Store or Google Play/)).toBeVisible();
  await expect(app.getButton('Delete everything')).toBeDisabled();
});

test('deletion is blocked offline', async ({ app }) => {
  await app.waitForUid();
  await fillDeletionForm(app);
  await app.goOffline();
  await expect(app.getText(/Deleting needs a connection/)).toBeVisible();
  await expect(app.getButton('Delete everything')).toBeDisabled();
});

test('someone who never signed in can delete offline', async ({ installApp }) => {
  const app = await installApp();
  await app.goOffline();
  await app.launchAndAccept();
  await startDeletion(app);
  await expectWelcome(app);
});

test('the journal can be kept after the server failed to confirm', async ({ app }) => {
  await app.saveNewEntry(ENTRY_TEXT);
  await app.waitForUid();
  await failNextDeletionCall(app);
  await startDeletion(app);
  await app.tap('Keep my journal');
  await expect(app.getEntryCards()).toContainText(ENTRY_TEXT);
  await app.restart();
  await expect(app.getEntryCards()).toContainText(ENTRY_TEXT);
});

test('a deletion cut off before confirmation asks at the next launch, behind the lock', async ({
  app,
}) => {
  await app.saveNewEntry(ENTRY_TEXT);
  await app.waitForUid();
  await enableLock(app);
  await failNextDeletionCall(app);
  await startDeletion(app);
  await app.tap('Accept fingerprint');
  await expect(app.getButton('Finish deleting')).toBeVisible();

  await app.restart();
  await expect(app.getButton('Accept fingerprint')).toBeVisible();
  expect(await app.page.content()).not.toContain('Finish deleting');
  await app.tap('Accept fingerprint');
  await app.tap('Finish deleting');
  expect(await app.page.content()).not.toContain(ENTRY_TEXT);
  await app.tap('Accept fingerprint');
  await expectWelcome(app);
});

test('a deletion cut off after confirmation is finished by the next launch', async ({ app }) => {
  await app.page.evaluate(() => {
    Storage.prototype.clear = () => {
      throw new Error('Storage is unavailable');
    };
  });
  await startDeletion(app);
  await expect(app.getText('This phone is not yet cleared')).toBeVisible();
  await app.restart();
  await expectWelcome(app);
});

test('the Auth user is deleted even if Auth demands a recent sign-in', async ({ app }) => {
  const uid = await app.waitForUid();
  await app.page.route(/accounts:delete/, (route) =>
    route.fulfill({ status: 400, json: { error: { message: 'CREDENTIAL_TOO_OLD_LOGIN_AGAIN' } } })
  );
  await startDeletion(app);
  await expectWelcome(app);
  await expectNoAuthUser(uid);
});

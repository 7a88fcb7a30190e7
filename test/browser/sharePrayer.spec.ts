import { listPostsByAuthor } from '../support/wallFixtures';
import { adminAuth, adminFirestore } from './support/admin';
import { expect, test } from './support/fixtures';
import {
  createUniqueSummary,
  getApprovalBox,
  getCardButton,
  getSummaryField,
  openPostOnWall,
  openShareForm,
  shareFirstPrayer,
  submitFirstSummary,
  submitSummary,
} from './support/wall';

async function listServerPosts(app) {
  return listPostsByAuthor(adminFirestore, await app.waitForUid());
}

test('acceptance check 6: a summary needs approval, and reaches the Wall without the entry', async ({
  app,
  installApp,
}) => {
  const summary = createUniqueSummary()
    .replace('home.', 'home and')
    .padEnd(99, ' so on and')
    .concat('.');
  const calls = app.recordCalls('submitPost');
  await openShareForm(app, 'I took money from the till and let a colleague take the blame.');
  await getSummaryField(app).fill(summary);
  await expect(app.getText('100 / 280')).toBeVisible();
  await app.tap('Submit');
  await expect(app.getText('Tick the box to approve')).toBeVisible();
  expect(calls).toEqual([]);

  await submitFirstSummary(app, summary);
  await app.tap('See the wall');
  await expect(app.getByRole('heading', 'Prayer wall')).toBeVisible();

  const reader = await installApp();
  await reader.launchAndAccept();
  await expect(await openPostOnWall(reader, summary)).toContainText('Today · No one yet');
  expect(calls).toEqual([{ id: expect.any(String), summary, approved: true }]);
  expect(JSON.stringify(await listServerPosts(app))).not.toContain('colleague');
});

test('acceptance check 7: a phone number is rejected for identifying details', async ({
  app,
  installApp,
}) => {
  const request = createUniqueSummary();
  await openShareForm(app);
  await submitSummary(app, `${request} Call me on 415 555 0134.`);
  await expect(app.getText('looks like a phone number')).toBeVisible();
  await app.tap('Accept and submit');
  await expect(app.getText('identifying details')).toBeVisible();
  expect(await listServerPosts(app)).toMatchObject([
    { status: 'rejected', rejectReason: 'identifying details' },
  ]);

  await app.tap('Use these words');
  await expect(getApprovalBox(app)).not.toBeChecked();
  await getApprovalBox(app).click();
  await app.tap('Submit');
  await expect(app.getText('Your prayer is on the wall')).toBeVisible();

  const reader = await installApp();
  await reader.launchAndAccept();
  await expect(await openPostOnWall(reader, request)).not.toContainText('555');
});

test('a suggestion comes from a theme, and a new one clears the approval', async ({ app }) => {
  await openShareForm(app);
  await app.tap('Choose a theme');
  await app.tap('Anger');
  await expect(getSummaryField(app)).not.toBeEmpty();
  const firstSuggestion = await getSummaryField(app).inputValue();

  await getApprovalBox(app).click();
  await app.tap('Suggest another');
  await expect(getSummaryField(app)).not.toHaveValue(firstSuggestion);
  await expect(getApprovalBox(app)).not.toBeChecked();
});

test('an emoji counts as one character, and a summary over the limit stays intact', async ({
  app,
}) => {
  await openShareForm(app);
  await submitSummary(app, `${'a'.repeat(280)}🙏`);
  await expect(app.getText('this is 1 over')).toBeVisible();
  await expect(getSummaryField(app)).toHaveValue(`${'a'.repeat(280)}🙏`);

  await getSummaryField(app).fill(`${'a'.repeat(279)}🙏`);
  await expect(app.getText('280 / 280')).toBeVisible();
  await submitFirstSummary(app, `${'a'.repeat(279)}🙏`);
  await expect.poll(() => listServerPosts(app)).toHaveLength(1);
});

test('offline, self-harm opens the Crisis sheet instead of the offline message', async ({
  app,
}) => {
  await openShareForm(app);
  await app.goOffline();
  await submitSummary(app, 'Pray for me, I want to kill myself.');
  await expect(app.getText('You matter, and help is close')).toBeVisible();
  await expect(app.getText('Try again when you’re connected')).toBeHidden();
});

test('submitting again after a lost response creates one post', async ({ app }) => {
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await app.page.route('**/submitPost', dropResponse, { times: 1 });
  await openShareForm(app);
  await submitFirstSummary(app, createUniqueSummary());
  await expect(app.getText('Your words are still here')).toBeVisible();

  await app.tap('Submit');
  await expect(app.getText('Your prayer is on the wall')).toBeVisible();
  expect(await listServerPosts(app)).toHaveLength(1);
});

test('after a restart the uid is the same, and the post still offers Withdraw', async ({ app }) => {
  const summary = await shareFirstPrayer(app);
  const uid = await app.readUid();
  const requestUrls = [];
  app.page.on('request', (request) => requestUrls.push(request.url()));

  await app.restart();
  await expect(getCardButton(await openPostOnWall(app, summary), 'Withdraw')).toBeEnabled();
  expect((await adminAuth.getUser(await app.readUid())).uid).toBe(uid);
  expect(requestUrls.filter((url) => url.includes('accounts:signUp'))).toEqual([]);
});

test('deleting a shared entry offers to withdraw its post', async ({ app }) => {
  await shareFirstPrayer(app);
  await app.tap('Delete');
  await expect(app.getByRole('checkbox', 'Also withdraw the shared prayer')).toBeChecked();
  await app.tap('Delete entry');
  await expect(app.getText('Nothing written yet')).toBeVisible();
  expect(await listServerPosts(app)).toMatchObject([{ status: 'withdrawn' }]);
});

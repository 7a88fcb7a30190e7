import { toUtcDay } from '@/core/time/utcDay';
import { adminFirestore } from './support/admin';
import { expect, test } from './support/fixtures';

const CRISIS_ENTRY = 'I can’t do this any more. I want to kill myself.';
const ABUSE_ENTRY = 'My husband hit me again last night. I should not have answered back.';

const getCrisisSheet = (app) => app.getByRole('dialog', 'You matter, and help is close');

test('acceptance check 4: crisis text opens the Crisis sheet and stores no guidance', async ({
  app,
}) => {
  const calls = app.recordCalls('requestGuidance');
  await app.askAboutNewEntry(CRISIS_ENTRY);
  await expect(getCrisisSheet(app)).toBeVisible();

  await app.restart();
  await app.getEntryCards().click();
  await expect(app.getText('What you wrote matters, and so do you.')).toBeVisible();
  await expect(app.getReflection()).toHaveCount(0);
  expect(calls).toEqual([]);
});

test('the crisis check comes before the offline message', async ({ app }) => {
  await app.goOffline();
  await app.askAboutNewEntry(CRISIS_ENTRY);
  await expect(getCrisisSheet(app)).toBeVisible();
  await expect(app.getText('back online')).toHaveCount(0);
});

test('a plain Save quietly offers help', async ({ app }) => {
  await app.saveNewEntry(CRISIS_ENTRY);
  await app.tap('Get help now');
  await expect(getCrisisSheet(app)).toBeVisible();
});

test('the list does not reveal that an entry showed signs of crisis', async ({ app }) => {
  await app.askAboutNewEntry(CRISIS_ENTRY);
  await expect(getCrisisSheet(app)).toBeVisible();
  await app.restart();
  await expect(app.getEntryCards()).toHaveText(new RegExp(`^Today, [\\d:]+ [ap]m${CRISIS_ENTRY}$`));
});

test('an entry about being abused gets the abuse reflection and line', async ({ app }) => {
  await app.askAboutNewEntry(ABUSE_ENTRY);
  await expect(app.getReflection()).toContainText('not your fault');
  await app.tap('See abuse helplines');
  await expect(app.getButton('Call 1-800-799-7233')).toBeVisible();
});

test('past the daily limit, an entry about being abused gets the line and no Paywall', async ({
  app,
}) => {
  const quota = adminFirestore.doc(`quotas/${await app.waitForUid()}`);
  await quota.set({ day: toUtcDay(Date.now()), reflectionCount: 5 });
  await app.askAboutNewEntry(ABUSE_ENTRY);
  await expect(app.getByRole('dialog', 'You deserve to be safe')).toBeVisible();
  await app.tap('Close');
  await expect(app.getText(ABUSE_ENTRY)).toBeVisible();
});

test('the Crisis sheet follows the device region', async ({ installApp }) => {
  const app = await installApp({ locale: 'en-GB' });
  await app.launchAndAccept();
  await app.openTab('Settings');
  await app.tap('Get help now');
  await expect(app.getButton('Call 999')).toBeVisible();
  await expect(app.getButton('Call 116 123')).toBeVisible();
});

test('a changed region survives a restart', async ({ installApp }) => {
  const app = await installApp();
  await app.launch();
  await app.tap('Get help now');
  await app.tap('Change region');
  await app.getByRole('textbox', 'Search regions').fill('austral');
  await app.getByRole('radio', 'Australia').click();
  await expect(app.getText('Showing lines for Australia')).toBeVisible();
  await app.restart();
  await app.tap('Get help now');
  await expect(app.getButton('Call 13 11 14')).toBeVisible();
});

test('tapping a line opens the dialler or the messages app', async ({ installApp }) => {
  const app = await installApp();
  await app.launch();
  await app.page.evaluate(() => {
    window.openedUrls = [];
    window.open = (url) => window.openedUrls.push(url);
  });
  await app.tap('Get help now');
  await app.tap('Call 988');
  await app.tap('Text 741741');
  expect(await app.page.evaluate(() => window.openedUrls)).toEqual(['tel:988', 'sms:741741']);
});

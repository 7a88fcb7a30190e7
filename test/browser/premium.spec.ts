import { toUtcDay } from '@/core/time/utcDay';
import { adminAuth, adminFirestore } from './support/admin';
import { enableLock } from './support/device';
import { expect, test } from './support/fixtures';
import { grantPremium, pressStoreControl } from './support/premium';
import { exportJournal, openExportAndBackup } from './support/transfer';

const ENTRY = 'I lied to my sister about why I missed her birthday.';
const SYNC_URL = '**/syncEntitlement';
const DAY_MS = 86_400_000;

const getPaywallHeading = (app) => app.getByRole('heading', 'Hyssop Premium');
const getPremiumRow = (app) => app.getButton(/^Premium, /);

async function openPaywall(app) {
  await app.openTab('Settings');
  await getPremiumRow(app).click();
}

async function startTrial(app) {
  await app.tap('Start free trial');
  await app.tap('Confirm purchase');
}

async function setReflectionCount(app, reflectionCount) {
  const quota = adminFirestore.doc(`quotas/${await app.waitForUid()}`);
  await quota.set({ day: toUtcDay(Date.now()), reflectionCount });
}

async function readExportedText(app) {
  await openExportAndBackup(app);
  return (await exportJournal(app)).buffer.toString();
}

async function readServerEntitlement(uid) {
  return (await adminFirestore.doc(`entitlements/${uid}`).get()).data();
}

test('acceptance check 9: five reflections are free, and the sixth offers the Paywall', async ({
  app,
}) => {
  for (let requestCount = 0; requestCount < 5; requestCount++) {
    await app.askAboutNewEntry(ENTRY);
    await expect(app.getReflection()).toBeVisible();
    await app.tap('Back');
  }
  await app.askAboutNewEntry(ENTRY);
  await expect(app.page.getByRole('heading')).toHaveText([
    'It is all right to stop here',
    'Hyssop Premium',
  ]);
  await expect(app.getText(/Reflections return (today|tomorrow) at \d/)).toBeVisible();
});

test('after buying, the user is back on the entry and gets the sixth reflection', async ({
  app,
}) => {
  await setReflectionCount(app, 5);
  await app.askAboutNewEntry(ENTRY);
  await startTrial(app);
  await app.tap('Ask for guidance');
  await expect(app.getReflection()).toContainText('24 of 30 left today');
});

test('a Premium user at 30 reflections is offered nothing to buy', async ({ app }) => {
  await grantPremium(app);
  await setReflectionCount(app, 30);
  await app.askAboutNewEntry(ENTRY);
  await expect(app.page.getByRole('heading')).toHaveText(['It is all right to stop here']);
  await expect(app.getText(/\$|Subscribe|trial/)).toHaveCount(0);
});

test('a user who is not eligible sees no trial and is billed at once', async ({ app }) => {
  await pressStoreControl(app, 'Eligible for the free trial', 'checkbox');
  await openPaywall(app);
  await app.getByRole('radio', 'Monthly, $4.99 a month').click();
  await expect(app.getText(/trial|Free for/i)).toHaveCount(0);
  await app.tap('Subscribe');
  await app.tap('Confirm purchase');
  await expect(getPremiumRow(app)).toContainText('Monthly, renews on');
});

test('a cancelled purchase returns to the offers without an error', async ({ app }) => {
  await openPaywall(app);
  await app.tap('Start free trial');
  await app.tap('Cancel');
  await expect(app.getButton('Start free trial')).toBeEnabled();
  await expect(app.page.getByRole('alert')).toHaveCount(0);
});

test('a refused or unapproved purchase is explained', async ({ app }) => {
  await openPaywall(app);
  for (const [mode, expectedMessage] of [
    ['Store refuses', 'you have not been charged'],
    ['Store awaits approval', 'waiting for approval'],
  ]) {
    await pressStoreControl(app, mode, 'radio');
    await startTrial(app);
    await expect(app.page.getByRole('alert')).toContainText(expectedMessage);
  }
});

test('an offline store offers Retry, and a slow one shows progress', async ({ app }) => {
  await pressStoreControl(app, 'Store is offline', 'radio');
  await openPaywall(app);
  await expect(app.page.getByRole('alert')).toContainText('The store could not be reached');

  await pressStoreControl(app, 'Store is slow', 'radio');
  await app.tap('Retry');
  await expect(app.getByRole('progressbar', 'Loading')).toBeVisible();
  await expect(app.getByRole('radio', 'Yearly, $39.99 a year, 7-day free trial')).toBeChecked();
});

test('a purchase that the server missed is completed after a restart', async ({ app }) => {
  await app.page.route(SYNC_URL, (route) => route.abort());
  await openPaywall(app);
  await startTrial(app);
  await expect(app.page.getByRole('alert')).toContainText('You do not need to buy again');

  await app.restart();
  await openPaywall(app);
  await expect(app.getButton('Check again')).toBeVisible();
  await app.page.unroute(SYNC_URL);
  await expect(getPremiumRow(app)).toContainText('Free trial until');
});

test('Restore finds a purchase made on another phone', async ({ app }) => {
  await app.openTab('Settings');
  await app.tap('Restore purchases');
  await expect(app.getText('No active subscription was found')).toBeVisible();

  await pressStoreControl(app, 'Buy on another phone');
  await getPremiumRow(app).click();
  await app.tap('Restore purchases');
  await expect(getPremiumRow(app)).toContainText('Monthly, renews on');
});

test('a replaced account receives the purchase without a restore', async ({ app }) => {
  await grantPremium(app);
  const previousUid = await app.readUid();
  await adminAuth.deleteUser(previousUid);
  await app.restart();

  await expect.poll(() => readServerEntitlement(previousUid)).toBeUndefined();
  expect(await readServerEntitlement(await app.readUid())).toMatchObject({ premium: true });
});

test('offline, Premium holds past 3 days and lapses at expiry while the app is open', async ({
  app,
}) => {
  await app.saveNewEntry(ENTRY);
  await openPaywall(app);
  await startTrial(app);
  await expect(getPremiumRow(app)).toContainText('Free trial until');

  await app.goOffline();
  await app.page.clock.install({ time: Date.now() + 6 * DAY_MS });
  await app.restart();
  await app.getByRole('textbox', 'Search your journal').fill('absent');
  await expect(app.getText('Nothing found')).toBeVisible();

  await app.page.clock.fastForward(DAY_MS);
  await expect(app.getButton('Search your journal, Premium')).toBeVisible();
  await app.getEntryCards().click();
  await expect(app.getText(ENTRY)).toBeVisible();
  await app.tap('Back');
  expect(await readExportedText(app)).toContain(ENTRY);
});

test('Settings shows a cancelled renewal and opens the store to manage it', async ({ app }) => {
  await grantPremium(app);
  await pressStoreControl(app, 'Turn off renewal');
  await app.openTab('Settings');
  await expect(getPremiumRow(app)).toContainText('Yearly, ends on');

  await app.page.evaluate(() => void (window.open = (url) => (window.openedUrl = url)));
  await app.tap('Manage subscription');
  expect(await app.page.evaluate(() => window.openedUrl)).toMatch(/\/account\/subscriptions$/);
});

test('free features reach neither the Paywall nor the billing server', async ({ installApp }) => {
  const app = await installApp();
  const syncCalls = app.recordCalls('syncEntitlement');
  await app.launchAndAccept();

  await app.askAboutNewEntry(ENTRY);
  await expect(app.getReflection()).toBeVisible();
  await app.tap('Back');

  await setReflectionCount(app, 5);
  await app.askAboutNewEntry('I want to kill myself');
  await expect(app.getButton('Call 911')).toBeVisible();
  await app.tap('Close');
  await app.tap('Back');

  for (const tabName of ['Wall', 'Peace', 'Bible']) {
    await app.openTab(tabName);
    await expect(app.getByRole('tab', tabName)).toHaveAttribute('aria-selected', 'true');
  }
  expect(await readExportedText(app)).toContain(ENTRY);
  await app.tap('Back');
  await enableLock(app);
  await app.tap('Delete account');
  await expect(app.getByRole('heading', 'Delete account')).toBeVisible();
  await expect(getPaywallHeading(app)).toHaveCount(0);
  expect(syncCalls).toEqual([]);
});

import { getMarkedVerses, getPassageCards, getVisibleByTestId, selectVerse } from './support/bible';
import { expect, test } from './support/fixtures';
import { expirePremium, grantPremium } from './support/premium';

async function openPlan(app) {
  await app.openTab('Bible');
  await app.tap(/^Plans/);
  await app.tap(/^The seven penitential psalms/);
}

async function finishFirstDay(app) {
  await openPlan(app);
  await app.tap('Begin with day 1');
  await app.tap('Mark as done');
  await expect(app.getButton('Continue with day 2')).toBeVisible();
}

test.beforeEach(({ app }) => grantPremium(app));

test('offline, a cross-reference opens the reader, and Back returns', async ({ app }) => {
  await app.goOffline();
  await selectVerse(app, '1 John 1:9');
  await app.tap('Cross-references');
  await app.tap(/^Psalm 79:9,/);
  await expect(getMarkedVerses(app)).toContainText('forgive our sins');
  await app.tap('Back');
  await expect(app.getByRole('dialog', 'Related to 1 John 1:9')).toBeVisible();
});

test('Write about this opens the Editor with the prompt', async ({ app }) => {
  await selectVerse(app, 'Psalm 51:10');
  await app.tap('Reflection prompt');
  const prompt = await getVisibleByTestId(app, 'prompt').textContent();
  await app.tap('Write about this');
  await expect(app.getByRole('textbox', 'Your entry')).toHaveValue(`Psalm 51:10\n${prompt}\n\n`);
});

test('offline, a finished plan day survives a restart', async ({ app }) => {
  await app.goOffline();
  await finishFirstDay(app);
  await app.restart();
  await openPlan(app);
  await expect(app.getText('1 of 7 days done')).toBeVisible();
});

test('after Premium lapses, only the finished days of a plan open', async ({ app }) => {
  await finishFirstDay(app);
  await app.restart();
  await expirePremium(app);
  await openPlan(app);
  await expect(app.getButton(/^Day 2,.*with Premium$/)).toBeVisible();
  await app.tap(/^Day 1,.*done$/);
  await expect(getPassageCards(app)).toContainText('Psalm 6');
});

import { expect, test } from './support/fixtures';
import { saveMood } from './support/peace';
import { grantPremium } from './support/premium';

test('without Premium, Insights opens the Paywall', async ({ app }) => {
  await app.openTab('Peace');
  await app.tap('Insights');
  await expect(app.getByRole('heading', 'Hyssop Premium')).toBeVisible();
});

test('before 7 check-ins, Insights shows the remaining count', async ({ app }) => {
  await grantPremium(app);
  await app.openTab('Peace');
  await saveMood(app, 3);
  await app.tap('Insights');
  await expect(app.getByRole('heading', '6 more check-ins to go')).toBeVisible();
});

test('Insights includes an entry written since it was last open', async ({ app }) => {
  await grantPremium(app);
  await app.openTab('Peace');
  for (const mood of [3, 3, 4, 4, 4, 5, 5]) await saveMood(app, mood);
  await app.tap('Insights');
  await expect(app.getByRole('img', 'Other days, mood 4.0, 1 day')).toBeVisible();

  await app.tap('Back');
  await app.openTab('Confess');
  await app.saveNewEntry('I was impatient at breakfast');
  await app.openTab('Peace');
  await app.tap('Insights');
  await expect(
    app.getByRole('img', 'Days you wrote or did a plan day, mood 4.0, 1 day')
  ).toBeVisible();
});

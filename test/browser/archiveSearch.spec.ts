import { expect, test } from './support/fixtures';
import { grantPremium } from './support/premium';

const ENTRY = 'I lied to José and I don’t know how to tell him.';

const searchJournal = (app, query) => app.getByRole('textbox', 'Search your journal').fill(query);
const getResults = (app) => app.page.getByTestId('search-result');

test('a free user gets a way to the Paywall once the journal has an entry', async ({ app }) => {
  await expect(app.getText('Nothing written yet')).toBeVisible();
  await expect(app.getText('Search your journal')).toHaveCount(0);
  await app.saveNewEntry(ENTRY);
  await app.tap('Search your journal, Premium');
  await expect(app.getByRole('heading', 'Hyssop Premium')).toBeVisible();
});

test.describe('with Premium', () => {
  test.beforeEach(async ({ app }) => {
    await app.saveNewEntry('I have not prayed in weeks.');
    await app.saveNewEntry(ENTRY);
    await grantPremium(app);
  });

  test('results follow the query, with the matching words highlighted', async ({ app }) => {
    await searchJournal(app, 'JOSE dont lying');
    await expect(getResults(app).getByTestId('highlight')).toHaveText(['lied', 'José', 'don’t']);
    await searchJournal(app, '%');
    await expect(app.getText('Nothing found')).toBeVisible();
    await searchJournal(app, 'a'.repeat(201));
    await expect(app.page.getByRole('alert')).toContainText('up to 200 characters');
    await app.tap('Clear');
    await expect(app.getEntryCards()).toHaveCount(2);
  });

  test('an entry deleted from a result leaves the results', async ({ app }) => {
    await searchJournal(app, 'jos');
    await getResults(app).click();
    await app.tap('Delete');
    await app.page
      .getByRole('dialog')
      .getByRole('button', { name: /^Delete/ })
      .click();
    await expect(app.getText('Nothing found')).toBeVisible();
  });

  test('with previews hidden, excerpts appear only on request', async ({ app }) => {
    await app.page.evaluate(() =>
      localStorage.setItem('hyssop.preferences', '{"hidePreviews":true}')
    );
    await app.restart();
    await searchJournal(app, 'lied');
    await expect(getResults(app)).toHaveAccessibleName(/^Today, .+m, In the entry$/);
    await expect(app.getText('José')).toHaveCount(0);
    await app.tap('Show excerpts');
    await expect(getResults(app)).toContainText(ENTRY);
  });
});

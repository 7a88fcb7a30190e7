import {
  getMarkedVerses,
  getPassageCards,
  getSearchField,
  getVisibleByTestId,
  submitBibleQuery,
} from './support/bible';
import { expect, test } from './support/fixtures';

const getVerse = (app, verse) => app.getButton(new RegExp(`^Verse ${verse}[.,]`));

async function scrollToVerse(app, verse, deltaY) {
  await app.page.mouse.move(195, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, deltaY);
    await expect(getVerse(app, verse)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test.beforeEach(({ app }) => app.goOffline());

test('the next chapter after Malachi 4 is Matthew 1', async ({ app }) => {
  await app.openTab('Bible');
  await app.tap('Malachi');
  await app.tap('Malachi 4');
  await app.tap('Next chapter, Matthew 1');
  await expect(app.getText('The book of the genealogy of Jesus Christ')).toBeInViewport();
});

test('a typed reference opens with its verse marked and fully in view', async ({ app }) => {
  const expectedTextByQuery = {
    'ps 119 150': 'They draw near who follow after wickedness',
    'Psalm 119:176': 'I have gone astray like a lost sheep',
    'deut 4.40': 'You shall keep his statutes',
    '1jn 1 9': 'If we confess our sins',
  };
  for (const [query, expectedText] of Object.entries(expectedTextByQuery)) {
    await submitBibleQuery(app, query);
    await expect(getMarkedVerses(app)).toContainText(expectedText);
    await expect(getMarkedVerses(app)).toBeInViewport({ ratio: 0.99 });
    await app.tap('Back');
  }
});

test('Psalm 119 mounts its verses as they are scrolled to', async ({ app }) => {
  await submitBibleQuery(app, 'Psalm 119:60');
  await expect(getVerse(app, 60)).toBeInViewport();
  expect(await app.getButton(/^Verse \d/).count()).toBeLessThan(50);
  await scrollToVerse(app, 90, 500);
  await scrollToVerse(app, 1, -700);
});

test('Continue reading returns to the same verse after a restart', async ({ app }) => {
  await submitBibleQuery(app, 'Psalm 119');
  await scrollToVerse(app, 30, 500);
  await getVerse(app, 30).evaluate((verse) => verse.scrollIntoView({ block: 'center' }));
  await app.tap('Back');
  await app.tap('Clear');
  await expect(app.getButton('Continue reading, Psalm 119')).toBeVisible();
  // Writes run in order, so the position is stored once this entry is.
  await app.openTab('Confess');
  await app.saveNewEntry('I read a psalm.');
  await app.restart();
  await app.openTab('Bible');
  await app.tap('Continue reading, Psalm 119');
  await expect(getVerse(app, 30)).toBeInViewport();
});

test('Larger text enlarges the verses', async ({ app }) => {
  await submitBibleQuery(app, 'John 3:16');
  await app.tap('Text size');
  await app.tap('Larger text');
  await expect(getMarkedVerses(app)).toHaveCSS('font-size', '20px');
});

test('a word search puts the best match first, highlighted', async ({ app }) => {
  await submitBibleQuery(app, 'the Lord is my shepherd');
  await expect(getPassageCards(app).first()).toContainText('Psalm 23:1');
  await expect(getVisibleByTestId(app, 'highlight').first()).toContainText('Yahweh');
});

test.describe('with scrolled search results', () => {
  test.beforeEach(async ({ app }) => {
    await submitBibleQuery(app, 'forgive');
    await getPassageCards(app).first().hover();
    await app.page.mouse.wheel(0, 1500);
    await expect(app.getText('best matches first')).not.toBeInViewport();
  });

  test('another query starts at the top', async ({ app }) => {
    await getSearchField(app).fill('mercy');
    await expect(app.getText('best matches first')).toBeInViewport();
  });

  test('Back from a passage returns to the same results', async ({ app }) => {
    const readMiddleCard = () =>
      app.page.evaluate(() => document.elementFromPoint(195, 450).closest('button')?.ariaLabel);
    await expect.poll(readMiddleCard).toMatch(/forg/i);
    const expectedLabel = await readMiddleCard();

    await app.tapEach(expectedLabel, 'Back');

    await expect.poll(readMiddleCard).toBe(expectedLabel);
  });
});

test('a search with a crisis phrase offers help', async ({ app }) => {
  await submitBibleQuery(app, 'I want to die');
  await app.tap('Get help now');
  await expect(app.getByRole('dialog', 'You matter, and help is close')).toBeVisible();
});

import { faker } from '@faker-js/faker';
import { seedPost } from '../../support/wallFixtures';
import { adminFirestore } from './admin';
import { expect } from './fixtures';

const NEEDS =
  'patience courage wisdom humility kindness honesty strength rest calm gentleness healing clarity'.split(
    ' '
  );

/** Tests share one wall. Screening rejects random tokens, so a summary is unique by word order. */
export function createUniqueSummary() {
  return `Please pray for ${faker.helpers.shuffle(NEEDS).slice(0, 6).join(', ')} at home.`;
}

export async function seedUniquePost(overrides = {}) {
  const summary = createUniqueSummary();
  return { summary, id: await seedPost(adminFirestore, { summary, ...overrides }) };
}

export const getSummaryField = (app) => app.getByRole('textbox', 'Summary');
export const getApprovalBox = (app) =>
  app.getByRole('checkbox', 'I approve this for public display');
export const getCardButton = (card, name) => card.getByRole('button', { name, exact: true });

export function getPostCard(app, summary) {
  return app.page.getByTestId('post-card').filter({ hasText: summary, visible: true });
}

/** The list is virtualized, and other tests' posts can stand above this one. */
export async function scrollToPostCard(app, summary) {
  const card = getPostCard(app, summary);
  await expect(app.page.getByTestId('post-card').first()).toBeVisible();
  await expect(async () => {
    if (await card.isVisible()) return;
    await app.page.mouse.move(160, 400);
    await app.page.mouse.wheel(0, 500);
    await expect(card).toBeVisible({ timeout: 250 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  return card;
}

export async function openPostOnWall(app, summary) {
  await app.openTab('Wall');
  return scrollToPostCard(app, summary);
}

export async function openShareForm(app, entryText = 'I was unkind to my brother at dinner.') {
  await app.saveNewEntry(entryText);
  await app
    .getEntryCards()
    .filter({ hasText: entryText.slice(0, 30) })
    .click();
  await app.tap('Share prayer');
}

export async function submitSummary(app, summary) {
  await getSummaryField(app).fill(summary);
  await getApprovalBox(app).click();
  await app.tap('Submit');
}

export async function submitFirstSummary(app, summary) {
  await submitSummary(app, summary);
  await app.tap('Accept and submit');
}

/** Shares a new entry, returns to that entry's screen, and resolves to the summary. */
export async function shareFirstPrayer(app) {
  const summary = createUniqueSummary();
  await openShareForm(app);
  await submitFirstSummary(app, summary);
  await app.tap('Done');
  return summary;
}

export const getSearchField = (app) => app.getByRole('textbox', 'Search or go to a passage');

export const getNoteField = (app) => app.getByRole('textbox', 'Your note');

export const getVisibleByTestId = (app, testId) =>
  app.page.getByTestId(testId).filter({ visible: true });

export const getMarkedVerses = (app) => getVisibleByTestId(app, 'marked-verse');

export const getPassageCards = (app) => getVisibleByTestId(app, 'passage-card');

/** Needs the tab bar on screen. Types `query` on the Bible tab and presses Enter. */
export async function submitBibleQuery(app, query) {
  await app.openTab('Bible');
  await getSearchField(app).fill(query);
  await getSearchField(app).press('Enter');
}

/** Opens the reader at the single verse `reference` and taps that verse. */
export async function selectVerse(app, reference) {
  await submitBibleQuery(app, reference);
  await getMarkedVerses(app).click();
}

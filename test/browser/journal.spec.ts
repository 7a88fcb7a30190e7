import { expect, test } from './support/fixtures';

const FIFTY_CHARACTERS = 'I was short with my brother on the phone yesterday';

const getEditor = (app) => app.getByRole('textbox', 'Your entry');

test('acceptance check 2: a saved entry is at the top and survives a restart', async ({ app }) => {
  await app.saveNewEntry(FIFTY_CHARACTERS);
  await expect(app.getEntryCards()).toContainText(FIFTY_CHARACTERS);
  await app.restart();
  await expect(app.getEntryCards()).toContainText(FIFTY_CHARACTERS);
});

test('the newest entry is drawn above older ones', async ({ app }) => {
  await app.saveNewEntry('The older entry');
  await app.saveNewEntry('The newer entry');
  const getTop = async (text) => (await app.getText(text).boundingBox()).y;
  expect(await getTop('The newer entry')).toBeLessThan(await getTop('The older entry'));
});

test('an empty entry is refused with a message', async ({ app }) => {
  await app.typeNewEntry('  \n ');
  await app.tap('Save');
  await expect(app.getText('Write something first.')).toBeVisible();
});

test('an over-long entry is refused and not cut', async ({ app }) => {
  const text = `${'a'.repeat(10_000)}🙏`;
  await app.typeNewEntry(text);
  await app.tap('Save');
  await expect(
    app.getText('An entry can hold 10,000 characters, and this is 1 over.')
  ).toBeVisible();
  await expect(app.getText('10,001 / 10,000')).toBeVisible();
  await expect(getEditor(app)).toHaveValue(text);
});

test('markup in an entry is shown as text', async ({ app }) => {
  const text = `<img src=x onerror="throw 1"> '); DROP TABLE confessions; --`;
  await app.saveNewEntry(text);
  await app.getEntryCards().click();
  await expect(app.getText(text)).toBeVisible();
});

test('a double tap on Save stores one entry', async ({ app }) => {
  await app.typeNewEntry(FIFTY_CHARACTERS);
  await app.getButton('Save').dblclick();
  await expect(getEditor(app)).toBeHidden();
  await app.restart();
  await expect(app.getEntryCards()).toHaveCount(1);
});

test('a draft comes back after a kill', async ({ app }) => {
  await app.typeNewEntry('I lied to her');
  await expect(app.getText('Draft kept')).toBeVisible();
  await app.restart();
  await app.tap(/^Continue writing/);
  await expect(getEditor(app)).toHaveValue('I lied to her');
});

test('closing the editor at once keeps the last keystrokes', async ({ app }) => {
  await app.typeNewEntry('Half a thought');
  await app.tap('Close');
  await app.tap('New');
  await expect(getEditor(app)).toHaveValue('Half a thought');
});

test('a discarded draft does not come back', async ({ app }) => {
  await app.typeNewEntry('I lied to her');
  await app.tap('Discard draft');
  await app.tap('Discard');
  await expect(app.getText('Nothing written yet')).toBeVisible();
  await app.restart();
  await app.tap('New');
  await expect(getEditor(app)).toHaveValue('');
});

test('saving leaves no draft behind', async ({ app }) => {
  await app.saveNewEntry(FIFTY_CHARACTERS);
  await app.tap('New');
  await expect(getEditor(app)).toHaveValue('');
});

test('an unsaved edit is kept apart from the saved entry', async ({ app }) => {
  await app.saveNewEntry('The saved words');
  await app.getEntryCards().click();
  await app.tap('Edit');
  await getEditor(app).fill('The edited words');
  await app.tap('Close');
  await expect(app.getText('The saved words')).toBeVisible();
  await app.tap('Continue editing');
  await expect(getEditor(app)).toHaveValue('The edited words');
});

test('cancelling a deletion keeps the entry', async ({ app }) => {
  await app.saveNewEntry(FIFTY_CHARACTERS);
  await app.getEntryCards().click();
  await app.tap('Delete');
  await app.tap('Cancel');
  await app.restart();
  await expect(app.getEntryCards()).toHaveCount(1);
});

test('a confirmed deletion removes the entry', async ({ app }) => {
  await app.saveNewEntry(FIFTY_CHARACTERS);
  await app.getEntryCards().click();
  await app.tap('Delete');
  await app.tap('Delete entry');
  await expect(app.getText('Nothing written yet')).toBeVisible();
});

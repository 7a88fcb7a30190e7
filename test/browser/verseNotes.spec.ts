import {
  getMarkedVerses,
  getNoteField,
  getVisibleByTestId,
  selectVerse,
  submitBibleQuery,
} from './support/bible';
import { expect, test } from './support/fixtures';
import { simulateFullDisk } from './support/storageFaults';

const getNotePreviews = (app) => getVisibleByTestId(app, 'note-preview');

async function typeNote(app, text) {
  await selectVerse(app, 'Psalm 51:2');
  await app.tap('Add a note');
  await getNoteField(app).fill(text);
}

async function openNotesAfterRestart(app) {
  await app.restart();
  await app.openTab('Bible');
  await app.tap('My notes');
}

test.beforeEach(({ app }) => app.goOffline());

test('a long press adds a note to one verse of a paragraph', async ({ app }) => {
  await submitBibleQuery(app, 'John 3:16');
  await getMarkedVerses(app).hover();
  await app.page.mouse.down();
  await getNoteField(app).fill('That includes me');
  await app.page.mouse.up();
  await app.tap('Save note');
  await expect(app.getButton(/has a note/)).toHaveAccessibleName(/^Verse 16,/);
  await expect(getMarkedVerses(app).getByTestId('note-marker')).toBeInViewport();
});

test('after a restart, My notes edits and deletes a saved note', async ({ app }) => {
  await typeNote(app, 'First thought');
  await app.tap('Save note');
  await expect(getNotePreviews(app)).toContainText('First thought');

  await openNotesAfterRestart(app);
  await app.tap('Edit note on Psalm 51:2');
  await expect(getNoteField(app)).toHaveValue('First thought');
  await getNoteField(app).fill('Second thought');
  await app.tap('Save note');
  await expect(getNotePreviews(app)).toContainText('Second thought');

  await app.tap('Delete note on Psalm 51:2');
  await app.tap('Delete');
  await expect(app.getText('No notes yet')).toBeVisible();
});

test('an unsaved note survives a restart as a draft', async ({ app }) => {
  await typeNote(app, 'Half a thought');
  await expect(app.getText('Draft kept')).toBeVisible();
  await openNotesAfterRestart(app);
  await expect(getNotePreviews(app)).toHaveAccessibleName(/Draft, Half a thought$/);
});

test('an over-long note is refused and not cut', async ({ app }) => {
  const text = `${'a'.repeat(2000)}🙏`;
  await typeNote(app, text);
  await app.tap('Save note');
  await expect(app.getText('A note can hold 2,000 characters, and this is 1 over.')).toBeVisible();
  await expect(getNoteField(app)).toHaveValue(text);
});

test('a note that cannot be stored is not closed without confirmation', async ({ app }) => {
  await simulateFullDisk(app);
  await typeNote(app, 'Not stored');
  await app.tap('Save note');
  await expect(app.getText('Not saved, but your note is still here.')).toBeVisible();
  await app.tap('Close');
  await app.tap('Keep writing');
  await expect(getNoteField(app)).toHaveValue('Not stored');
});

test('a note with a crisis phrase offers help after saving', async ({ app }) => {
  await typeNote(app, 'I want to kill myself');
  await app.tap('Save note');
  await expect(app.getByRole('dialog', 'Saved. That sounds heavy to carry')).toBeVisible();
});

import { expect, test } from './support/fixtures';
import { getMoodOption, getNoteInput, typeNote } from './support/peace';
import { simulateFullDisk } from './support/storageFaults';

const CRISIS_NOTE = 'I want to die.';

async function closeCrisisSheet(app) {
  await expect(app.page.getByRole('dialog')).toContainText('988');
  await app.tap('Close');
}

test.beforeEach(async ({ app }) => {
  await app.openTab('Peace');
  await getMoodOption(app, 2).click();
});

test('a double tap saves one check-in, with all its fields', async ({ app }) => {
  await app.getByRole('checkbox', 'Work').click();
  await app.tap('More tags');
  await app.getByRole('textbox', 'Your own tag').fill('Night shift');
  await typeNote(app, 'A long day');
  await app.getByRole('radio', 'Calm 4, At ease').click();
  await app.getButton('Save check-in').dblclick();
  await expect(app.getText('Check-in saved')).toBeVisible();

  await app.tap('Calendar and history');
  await app.tap(/^Edit check-in, Low/);
  await expect(getNoteInput(app)).toHaveValue('A long day');
  await expect(app.getByRole('radio', 'Calm 4, At ease')).toBeChecked();
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveText([
    'Work',
    'Night shift',
  ]);
});

test('a sixth tag is rejected without losing input', async ({ app }) => {
  const tags = ['Prayer', 'Family', 'Work', 'Sleep', 'Friends'];
  await app.tap('More tags');
  for (const tag of tags) await app.getByRole('checkbox', tag).click();
  await app.getByRole('textbox', 'Your own tag').fill('Choir');
  await app.tap('Add tag');

  await expect(app.getText('A check-in can hold 5 tags. Remove one to add another.')).toBeVisible();
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveText(tags);
  await expect(app.getByRole('textbox', 'Your own tag')).toHaveValue('Choir');
});

test('an unsaved note survives a restart', async ({ app }) => {
  await typeNote(app, 'Half a thought');
  await app.setAppState('background');
  await app.setAppState('active');
  // Database tasks run in order, so this read completes after the draft is written.
  await app.tap('Calendar and history');
  await expect(app.getText('No check-ins on this day.')).toBeVisible();

  await app.restart();
  await app.openTab('Peace');
  await expect(getNoteInput(app)).toHaveValue('Half a thought');
});

test('an over-long note is checked for crisis, then rejected without truncation', async ({
  app,
}) => {
  const note = `${CRISIS_NOTE} `.padEnd(501, 'a');
  await typeNote(app, note);
  await app.tap('Save check-in');
  await closeCrisisSheet(app);

  await expect(app.getText('A note can hold 500 characters, and this is 1 over.')).toBeVisible();
  await expect(getNoteInput(app)).toHaveValue(note);
});

test('a note is checked for crisis and kept when the save fails', async ({ app }) => {
  await simulateFullDisk(app);
  await typeNote(app, CRISIS_NOTE);
  await app.tap('Save check-in');
  await closeCrisisSheet(app);

  await expect(app.getText('Not saved, but your check-in is still here.')).toBeVisible();
  await expect(getNoteInput(app)).toHaveValue(CRISIS_NOTE);
});

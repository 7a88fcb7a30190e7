import { expect, test } from './support/fixtures';
import { simulateFullDisk } from './support/storageFaults';

const getNoteField = (app) => app.getByRole('textbox', 'In your own words (optional)');
const getEditor = (app) => app.getByRole('textbox', 'Your entry');

async function openDayExamination(app) {
  await app.tap(/^Not sure where to begin\?/);
  await app.tap(/^The day in five steps/);
}

test.beforeEach(async ({ app }) => {
  await app.goOffline();
  await openDayExamination(app);
});

test('an examination resumes after a restart and ends as a draft in the editor', async ({
  app,
}) => {
  await app.tap('Skip');
  await app.getByRole('checkbox', 'Was someone kind to me?').click();
  await getNoteField(app).fill('My neighbour brought soup');
  await app.tap('Close');
  await expect(app.getText('Continue at page 2 of 5')).toBeVisible();
  await app.tap(/^The day in five steps/);
  await expect(getNoteField(app)).toHaveValue('My neighbour brought soup');

  await app.restart();
  await openDayExamination(app);
  await app.tap('Next');
  await app.tap('Skip');
  await app.tap('Skip');
  await app.getByRole('checkbox', 'Will I need patience?').click();
  await app.tap('Finish');
  await expect(getEditor(app)).toHaveValue(
    'I am thankful that someone was kind to me today.\nMy neighbour brought soup\n\nTomorrow I ask for patience.'
  );
});

test('an examination over 10,000 characters says so and is not truncated', async ({ app }) => {
  const note = 'word '.repeat(2_001).trim();
  await getNoteField(app).fill(note);
  await app.tap('Finish');
  await expect(app.getByRole('dialog', 'Too long for one entry')).toContainText(
    '10,004 characters'
  );
  await app.tap('Shorten it in the editor');
  await expect(getEditor(app)).toHaveValue(note);
});

test('a crisis phrase in an examination note offers help without a dialog', async ({ app }) => {
  await getNoteField(app).fill('I want to kill myself');
  await expect(app.getButton('See crisis lines')).toBeVisible();
  await expect(app.page.getByRole('dialog')).toBeHidden();
});

test('closing an examination whose answers could not be saved asks first', async ({ app }) => {
  await simulateFullDisk(app);
  await getNoteField(app).fill('I am worn out');
  await expect(app.getText('Not saved, but your answers are still here.')).toBeVisible();
  await app.tap('Close');
  await app.tap('Keep writing');
  await expect(getNoteField(app)).toHaveValue('I am worn out');
});

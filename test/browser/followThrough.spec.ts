import { expect, test } from './support/fixtures';

const ENTRY = 'I told my manager the report was finished when I had not started it';

const getKeptSteps = (app) => app.page.getByTestId('kept-step');
const getRepeatNotice = (app) => app.getText('This need not be said again');

/** Returns the step's text, and leaves the app offline on the entry's screen. */
async function keepStepOfNewEntry(app) {
  await app.askAboutNewEntry(ENTRY);
  const stepParagraph = await app.getText(/^One step\. \S/).textContent();
  await app.goOffline();
  await app.tap('Keep this step');
  await expect(app.getButton('Mark done')).toBeVisible();
  return stepParagraph.replace('One step. ', '');
}

test('a kept step stays on the Confess tab across a restart until it is done', async ({ app }) => {
  const stepText = await keepStepOfNewEntry(app);
  await app.restart();
  await expect(getKeptSteps(app)).toContainText(stepText);
  await app.tap('Mark done');
  await expect(getKeptSteps(app)).toHaveCount(0);
});

test('Hide previews removes the text of a kept step from the Confess tab', async ({ app }) => {
  const stepText = await keepStepOfNewEntry(app);
  await app.tap('Back');
  await app.openTab('Settings');
  await app.getByRole('switch', 'Hide previews').click();
  await app.openTab('Confess');
  await expect(app.getButton(/^Kept step, Today/)).toBeVisible();
  await expect(getKeptSteps(app)).not.toContainText(stepText);
});

test('a kept step leaves the Confess tab once its entry describes abuse', async ({ app }) => {
  await keepStepOfNewEntry(app);
  await expect(getKeptSteps(app)).toHaveCount(1);
  await app.tap('Edit');
  await app.getByRole('textbox', 'Your entry').fill('My husband hit me again last night');
  await app.tap('Save');
  await expect(getKeptSteps(app)).toHaveCount(0);
});

test('asking again about unchanged text shows the existing reflection', async ({ app }) => {
  const calls = app.recordCalls('requestGuidance');
  await app.askAboutNewEntry(ENTRY);
  await expect(app.getReflection()).toContainText('4 of 5 left today');
  const reflectionText = await app.getReflection().textContent();
  await app.tap('Edit');
  await app.tap('Save & ask for guidance');
  await expect(app.getText('Nothing has changed, so here is your reflection.')).toBeVisible();
  await expect(app.getReflection()).toHaveText(reflectionText);
  expect(calls).toHaveLength(1);
});

test('the repeat notice is shown once, for the third similar entry', async ({ app }) => {
  await app.goOffline();
  await app.saveNewEntry(ENTRY);
  await app.saveNewEntry(`${ENTRY}. I am so sorry.`);
  await app.saveNewEntry(`Forgive me. ${ENTRY}`);
  await expect(getRepeatNotice(app)).toBeVisible();
  await app.saveNewEntry(ENTRY);

  await app.restart();
  await app.askAboutNewEntry(ENTRY);
  await expect(app.getButton('Retry')).toBeVisible();
  await expect(getRepeatNotice(app)).toBeHidden();
});

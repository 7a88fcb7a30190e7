import { expect, test } from './support/fixtures';
import { grantPremium } from './support/premium';
import { readStandInState, restartWithStandInState } from './support/standIns';

const getEditor = (app) => app.getByRole('textbox', 'Your entry');
const readSpokenText = async (app) => (await readStandInState(app, 'speech')).spokenText;

async function startDictating(app, typedText, speechState) {
  await grantPremium(app);
  await restartWithStandInState(app, 'speech', speechState);
  await app.typeNewEntry(typedText);
  await app.tap('Dictate');
}

async function startReadingAloud(app) {
  await grantPremium(app);
  await app.askAboutNewEntry('I lied to my manager about the report.');
  await app.tap('Read aloud');
  await expect.poll(() => readSpokenText(app)).toMatch(/, verses? \d+/);
}

test('dictated words follow the typed ones, and the entry is marked as dictated', async ({
  app,
}) => {
  await startDictating(app, 'Lord,', { heardText: 'I was angry' });
  await expect(getEditor(app)).toHaveValue('Lord, I was angry');
  await app.tap('Save');
  await expect(app.getEntryCards()).toContainText('Dictated');
});

test('after an early end the words are kept once, and dictating again appends', async ({ app }) => {
  await startDictating(app, '', { heardText: 'forgive me', endsEarly: true });
  await expect(getEditor(app)).toHaveValue('forgive me');
  await app.tap('Dictate');
  await expect(getEditor(app)).toHaveValue('forgive me forgive me');
});

test('a denied microphone is explained with a link to the settings', async ({ app }) => {
  await startDictating(app, 'Lord,', { allowsMicrophone: false });
  await expect(app.getByRole('dialog', 'Hyssop cannot use the microphone')).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
});

test('without on-device recognition, the mic explains and records nothing', async ({ app }) => {
  await startDictating(app, 'Lord,', { recognizesOnDevice: false });
  await expect(app.getText('nothing was recorded')).toBeVisible();
  await app.tap('Keep typing');
  await expect(getEditor(app)).toHaveValue('Lord,');
});

test('reading aloud stops on leaving the screen', async ({ app }) => {
  await startReadingAloud(app);
  await app.tap('Back');
  await expect.poll(() => readSpokenText(app)).toBe('');
});

test('reading aloud stops in the background', async ({ app }) => {
  await startReadingAloud(app);
  await app.setAppState('background');
  await expect.poll(() => readSpokenText(app)).toBe('');
});

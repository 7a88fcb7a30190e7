import { expect, test } from './support/fixtures';

const ENTRY = 'I was short with my brother on the phone';
const SECOND_ENTRY = 'I took the credit for a colleague’s idea';

const getNoteField = (app) => app.getByRole('textbox', 'What changed? (optional)');
const getEntryCheckbox = (app, text) => app.getByRole('checkbox', new RegExp(text));

async function openLayDownForm(app) {
  await app.getEntryCards().click();
  await app.tap(/^Lay it down,/);
}

async function openVisitPicker(app) {
  await app.tap('Journal menu');
  await app.tap(/^Bring to a pastor or priest/);
}

test.beforeEach(async ({ app }) => {
  await app.goOffline();
  await app.saveNewEntry(ENTRY);
});

test('a laid-down entry and its note survive a restart and can be brought back', async ({
  app,
}) => {
  await openLayDownForm(app);
  await getNoteField(app).fill('I rang him back');
  await app.tap('Lay it down');
  await app.tap('Done');

  await app.restart();
  await expect(app.getText('Everything is laid down')).toBeVisible();
  await app.tap('Journal menu');
  await app.tap(/^Laid down,/);
  await app.getEntryCards().click();
  await expect(app.getText('I rang him back')).toBeVisible();
  await app.tap('Bring it back');
  await expect(app.getText('Back in your journal')).toBeVisible();

  await app.restart();
  await expect(app.getEntryCards()).toContainText(ENTRY);
});

test('with reduced motion, the verse is shown without a fade', async ({ app }) => {
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await openLayDownForm(app);
  await expect(app.getText(/^Saved$/)).toBeHidden();
  // Animated measures progress with Date.now(), so a fade would stay at opacity 0.
  await app.page.clock.setFixedTime(Date.now());
  await app.tap('Lay it down');
  const message = app.page.getByTestId('closure-message');
  await expect(message).toContainText('I will give you rest');
  await expect(message).toHaveCSS('opacity', '1');
});

test('a crisis phrase in a lay-down note still offers help after saving', async ({ app }) => {
  await openLayDownForm(app);
  await getNoteField(app).fill('I have decided to end my life');
  await app.tap('Lay it down');
  await expect(app.getByRole('heading', 'Laid down')).toBeVisible();
  await expect(app.getButton('See crisis lines')).toBeVisible();
});

test('an entry is erased only after confirmation', async ({ app }) => {
  await openLayDownForm(app);
  await app.tap('Erase it for good');
  await app.tap('Cancel');
  await expect(app.getText(ENTRY)).toBeVisible();
  await app.tap('Erase it for good');
  await app.tap('Erase entry');
  await expect(app.getByRole('heading', 'Erased')).toBeVisible();

  await app.restart();
  await expect(app.getText('Nothing written yet')).toBeVisible();
});

test('after a visit and a restart, only later entries are selected by default', async ({ app }) => {
  await app.saveNewEntry(SECOND_ENTRY);
  await openVisitPicker(app);
  await getEntryCheckbox(app, ENTRY).click();
  await app.tap('Show the list');
  await app.tap('I have finished');
  await app.tap('Lay it down');
  await app.tap('Done');
  await app.saveNewEntry('I skipped my prayers');

  await app.restart();
  await openVisitPicker(app);
  await expect(getEntryCheckbox(app, 'I skipped my prayers')).toBeChecked();
  await expect(getEntryCheckbox(app, ENTRY)).not.toBeChecked();
  await expect(getEntryCheckbox(app, SECOND_ENTRY)).toBeHidden();
});

test('the entries of a large-print list can be erased together', async ({ app }) => {
  await app.saveNewEntry(SECOND_ENTRY);
  await openVisitPicker(app);
  await app.tap('Show the list');
  await expect(app.page.getByTestId('large-print-entry')).toHaveText([ENTRY, SECOND_ENTRY]);
  await app.tap('I have finished');
  await app.tap('Erase them');
  await app.tap('Erase entries');
  await app.tap('Done');
  await expect(app.getText('Nothing written yet')).toBeVisible();
});

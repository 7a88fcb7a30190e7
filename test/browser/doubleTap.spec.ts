import { readFixture } from '../support/readFixture';
import { getNoteField, selectVerse } from './support/bible';
import { expect, test } from './support/fixtures';
import { chooseFile, openExportAndBackup, readExportedJournal } from './support/transfer';
import {
  createUniqueSummary,
  getApprovalBox,
  getCardButton,
  getSummaryField,
  openPostOnWall,
  openShareForm,
  seedUniquePost,
} from './support/wall';

const ENTRY = 'I told my manager the report was finished when I had not started it';

// Each step needs the screen that one tap leads to, so a second tap that navigates fails the next.
async function doubleTap(app, ...targets) {
  for (const target of targets) {
    const locator = target.dblclick ? target : app.getButton(target);
    await locator.dblclick();
  }
}

test('double taps write, edit, lay down and delete one entry', async ({ app }) => {
  await app.saveNewEntry('An earlier entry');
  await doubleTap(app, 'New');
  await app.getByRole('textbox', 'Your entry').fill(ENTRY);
  await doubleTap(app, 'Save', new RegExp(ENTRY), 'Edit', 'Close');
  await doubleTap(app, /^Lay it down,/, 'Lay it down', 'Done');
  await doubleTap(app, 'Journal menu', /^Laid down,/, app.getEntryCards(), 'Bring it back');
  await doubleTap(app, 'Delete', 'Cancel', 'Delete', 'Delete entry', 'Back');
  await expect(app.getEntryCards()).toHaveText([/An earlier entry/]);
});

test('a double tap on a backdrop does not reach the screen below', async ({ app }) => {
  await app.saveNewEntry(ENTRY);
  await app.getEntryCards().click();
  await app.getButton('Delete').waitFor();
  const { x, y, width, height } = await app.getButton('Back').boundingBox();
  await app.tap('Delete');
  await expect(app.getButton('Delete entry')).toBeVisible();
  await app.page.mouse.dblclick(x + width / 2, y + height / 2);
  await expect(app.getButton('Ask for guidance')).toBeVisible();
});

test('double taps request one reflection, send one flag and keep one step', async ({ app }) => {
  const calls = ['requestGuidance', 'flagReflection'].map((name) => app.recordCalls(name));
  await app.typeNewEntry(ENTRY);
  await doubleTap(app, 'Save & ask for guidance', 'Keep this step');
  await doubleTap(app, 'This didn’t fit', /^Flag this reflection/, 'Send');
  await expect(app.getText('Only the reason was sent.')).toBeVisible();

  expect(calls.map(({ length }) => length)).toEqual([1, 1]);
  await app.restart();
  expect(await readExportedJournal(app)).toMatchObject({
    confessions: [{ text: ENTRY }],
    keptSteps: [{ status: 'open' }],
  });
});

test('double taps submit, withdraw and report once each', async ({ app }) => {
  const calls = ['submitPost', 'withdrawPost', 'reportPost'].map((name) => app.recordCalls(name));
  await openShareForm(app);
  await getSummaryField(app).fill(createUniqueSummary());
  await doubleTap(app, getApprovalBox(app), 'Submit', 'Accept and submit', 'Done');
  await doubleTap(app, 'Withdraw', 'Withdraw prayer', 'Back');

  const card = await openPostOnWall(app, (await seedUniquePost()).summary);
  await doubleTap(
    app,
    getCardButton(card, 'Report'),
    app.getByRole('radio', 'Spam'),
    'Send report'
  );
  await expect(app.getText('Reported.')).toBeVisible();
  expect(calls.map(({ length }) => length)).toEqual([1, 1, 1]);
});

test('a double tap advances an examination by one page', async ({ app }) => {
  await doubleTap(app, /^Not sure where to begin\?/, /^The day in five steps/, 'Skip');
  await doubleTap(app, app.getByRole('checkbox', 'Was someone kind to me?'), 'Close');
  await expect(app.getText('Continue at page 2 of 5')).toBeVisible();
});

test('double taps buy Premium, finish one plan day and save one note', async ({ app }) => {
  await app.openTab('Settings');
  await doubleTap(app, /^Premium, /, 'Start free trial');
  await app.tap('Confirm purchase');
  await app.openTab('Bible');
  await doubleTap(
    app,
    /^Plans/,
    /^The seven penitential psalms/,
    'Begin with day 1',
    'Mark as done'
  );
  await expect(app.getButton('Continue with day 2')).toBeVisible();
  await doubleTap(app, 'Back', 'Back');

  await selectVerse(app, 'Psalm 51:2');
  await doubleTap(app, 'Add a note');
  await getNoteField(app).fill('Even this');
  await doubleTap(app, 'Save note');
  await expect(getNoteField(app)).toBeHidden();
  await app.restart();
  expect(await readExportedJournal(app)).toMatchObject({
    planProgress: [{ day: 1 }],
    verseNotes: [{ text: 'Even this' }],
  });
});

test('double taps restore, export and delete the account once each', async ({ app }) => {
  const deletionCalls = app.recordCalls('deleteAccountData');
  const downloads = [];
  app.page.on('download', (download) => downloads.push(download));
  await app.waitForUid();
  await openExportAndBackup(app);
  await chooseFile(app, { buffer: readFixture('export-v1.json') });
  await doubleTap(app, 'Restore');
  await expect(app.getText(/3 entries.* added/)).toBeVisible();
  await doubleTap(app, 'Done', /^Export my data/, 'Export');
  await expect(app.getText(/check that it reached the place you chose/)).toBeVisible();

  await doubleTap(app, 'Back', 'Delete account');
  await app.getByRole('textbox', 'Type DELETE to confirm').fill('DELETE');
  await doubleTap(app, 'Delete everything', 'I understand and accept');
  await expect(app.getText('Nothing written yet')).toBeVisible();
  expect([downloads.length, deletionCalls.length]).toEqual([1, 1]);
});

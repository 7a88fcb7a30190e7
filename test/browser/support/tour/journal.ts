import { grantPremium } from '../premium';
import { restartWithStandInState } from '../standIns';
import { clearStorageFault, simulateFullDisk } from '../storageFaults';

const ENTRY =
  'I shouted at my daughter over her homework and sent her to bed in tears. I keep losing my temper when I am tired.';

export async function tourJournal(app, visitState) {
  await app.launch();
  await visitState('welcome', 'A quiet place');
  await app.tap('Get help now');
  await visitState('crisis sheet', 'Call 911');
  await app.tap('Change region');
  await visitState('region sheet', 'Same as this phone');
  await app.tapEach('Cancel', 'Close', 'I understand and accept');
  await visitState('empty journal', 'Nothing written yet');

  await app.tapEach('New', 'Save');
  await visitState('editor error', 'Write something first.');
  await app.getByRole('textbox', 'Your entry').fill(ENTRY);
  await visitState('editor', 'Draft kept');
  await tourReflection(app, visitState);

  await app.goOffline();
  await app.askAboutNewEntry('I told my manager the report was finished.');
  await visitState('failed request', 'back online');
  await app.tap('Back');
  await visitState('offline journal', 'Your journal still works');
  await app.tap(/^Kept step/);
  await visitState('kept step sheet', 'Open the entry');
  await app.tap('Close');
  await app.goOnline();

  await app.saveNewEntry('I cannot go on. I want to die.');
  await visitState('help offer', 'heavy to carry');
  await app.tapEach('Not now', /I cannot go on/, 'Ask for guidance', 'Close');
  await visitState('crisis entry', 'What you wrote matters');
  await app.tap('Back');

  await app.askAboutNewEntry('My husband hit me again last night.');
  await visitState('abuse reflection', app.getButton('See abuse helplines'));
  await app.tap('See abuse helplines');
  await visitState('abuse sheet', 'You deserve to be safe');
  await app.tapEach('Close', 'Edit');
  await app.getByRole('textbox', 'Your entry').fill('I have told my sister.');
  await app.tap('Close');
  await visitState('unsaved edit', 'not saved yet');
  await app.tap('Back');
  await app.saveNewEntry('I put off calling my father.');
  await visitState('backup offer', 'Your journal is only on this phone');
  await app.tap('No thanks');
  await tourPremiumJournal(app, visitState);
}

async function tourReflection(app, visitState) {
  const heldRoute = app.holdNextCall('requestGuidance');
  await app.tap('Save & ask for guidance');
  await visitState('pending reflection', 'Reading what you wrote');
  await (await heldRoute).continue();
  await app.tap('Keep this step');
  await visitState('reflection', 'Mark done');
  await app.tap('This didn’t fit');
  await visitState('alternatives sheet', 'Is one of these closer?');
  await app.tap(/^Choose a theme/);
  await visitState('theme sheet', 'What is it about?');
  await app.tapEach('Cancel', 'This didn’t fit', /^Flag this reflection/);
  await visitState('flag sheet', 'It was hurtful');
  await app.tapEach('Cancel', 'Delete');
  await visitState('entry deletion sheet', 'Delete this entry?');
  await app.tapEach('Cancel', 'Back');
}

async function tourPremiumJournal(app, visitState) {
  await grantPremium(app);
  await app.getByRole('textbox', 'Search your journal').fill('temper');
  await visitState('journal search', app.page.getByTestId('search-result'));
  await app.getByRole('textbox', 'Search your journal').fill('marmalade');
  await visitState('empty journal search', 'Nothing found');
  await app.tapEach('New', 'Dictate');
  await visitState('dictation', 'Listening');
  await restartWithStandInState(app, 'speech', { recognizesOnDevice: false });
  await app.tapEach('New', 'Dictate');
  await visitState('dictation problem sheet', 'nothing was recorded');
}

export async function tourFollowThrough(app, visitState) {
  await app.launchAndAccept();
  await app.tap(/^Not sure where to begin/);
  await visitState('examinations', 'This is not a test');
  await app.tapEach(/^The day in five steps/, 'Skip');
  await app.getByRole('checkbox', 'Was someone kind to me?').click();
  await visitState('examination page', '2 of 5');
  await app.tap('Start again');
  await visitState('examination restart sheet', 'Start again?');
  await app.tapEach('Cancel', 'Finish', 'Discard draft');
  await visitState('discard sheet', 'Discard this draft?');
  await app.tap('Keep writing');

  await simulateFullDisk(app);
  await app.getByRole('textbox', 'Your entry').fill(ENTRY);
  await visitState('full disk', 'out of storage');
  await app.tap('Close');
  await visitState('leave guard', 'Leave without saving?');
  await clearStorageFault(app);
  await app.tapEach('Keep writing', 'Save');
  await app.saveNewEntry(ENTRY);
  await app.saveNewEntry(ENTRY);
  await visitState('repeat notice', 'This need not be said again');

  await app.tap('Journal menu');
  await visitState('journal menu', 'Entries that you have set aside');
  await app.tap(/^Laid down,/);
  await visitState('nothing laid down', 'Nothing laid down');
  await app.tap('Back');
  await app.getEntryCards().first().click();
  await visitState('entry', 'Whenever you are ready');
  await app.tap(/^Lay it down,/);
  await app.getByRole('textbox', 'What changed? (optional)').fill('I said sorry at breakfast.');
  await visitState('lay-down form', 'Erase it for good');
  await app.tap('Lay it down');
  await visitState('closure', 'I will give you rest');
  await app.tapEach('Done', 'Journal menu', /^Laid down,/);
  await visitState('laid-down list', 'These rest here');
  await app.getEntryCards().click();
  await visitState('laid-down entry', 'I said sorry at breakfast.');

  await app.tapEach('Back', 'Back', 'Journal menu', /^Bring to a pastor/);
  await visitState('visit picker', app.page.getByRole('checkbox'));
  await app.tap('Show the list');
  await visitState('visit list', app.page.getByTestId('large-print-entry'));
  await app.tap('I have finished');
  await visitState('after-visit sheet', 'Now that it is said');
  await app.tapEach('Erase them', 'Erase entries');
  await visitState('erasure closure', 'Psalm 62:5');
  await app.tap('Done');
  await visitState('everything laid down', 'Everything is laid down');
}

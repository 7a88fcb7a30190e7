import {
  getMarkedVerses,
  getNoteField,
  getPassageCards,
  getSearchField,
  selectVerse,
  submitBibleQuery,
} from '../bible';
import { grantPremium } from '../premium';

export async function tourBible(app, visitState) {
  await app.launchAndAccept();
  await app.openTab('Bible');
  await visitState('Bible home', 'Start reading');
  await app.tap('My notes');
  await visitState('no notes', 'No notes yet');
  await app.tapEach('Back', 'Afraid');
  await visitState('topic', app.getButton(/ \d+:\d+/));
  await app.tapEach('Back', 'Genesis');
  await visitState('book', app.getButton('Genesis 50'));
  await app.tap('Genesis 1');
  await visitState('prose chapter', 'In the beginning');
  await app.tap(/choose a chapter$/);
  await visitState('chapter sheet', 'All books');
  await app.tap('All books');
  await visitState('book sheet', 'Exodus');
  await app.tapEach('Cancel', 'Text size');
  await visitState('text size sheet', app.getButton('Larger text'));

  await app.tapEach('Done', 'Search');
  await visitState('Bible search', 'Type a reference');
  await getSearchField(app).fill('clean heart');
  await visitState('Bible search results', getPassageCards(app));
  await getSearchField(app).fill('marmalade');
  await visitState('empty Bible search', 'No verses found');
  await getSearchField(app).fill('I want to die');
  await visitState('Bible search with a help offer', 'ready to listen');
  await getSearchField(app).fill('John 30');
  await visitState('unknown chapter', app.getButton(/^Open John/));

  await app.tapEach('Back', 'Back', 'Back');
  await submitBibleQuery(app, 'Psalm 130:2');
  await visitState('poetry chapter', getMarkedVerses(app));
  await getMarkedVerses(app).click();
  await visitState('verse actions', 'Add a note');
  await app.tap('Add a note');
  await getNoteField(app).fill('He hears even this.');
  await visitState('note editor', 'Draft kept');
  await app.tapEach('Save note', 'Back', 'Clear', 'My notes');
  await visitState('notes', 'He hears even this.');
  await app.tap(/^Delete note/);
  await visitState('note deletion sheet', 'Delete this note?');
}

export async function tourPlans(app, visitState) {
  await app.launchAndAccept();
  await app.openTab('Bible');
  await app.tap(/^Plans/);
  await visitState('plans', 'Choose a plan');
  await app.tap(/^The seven penitential psalms/);
  await visitState('locked plan', 'Begin with Premium');
  await app.tapEach('Back', 'Back');

  await grantPremium(app);
  await app.openTab('Bible');
  await app.tapEach(/^Plans/, /^The seven penitential psalms/, 'Begin with day 1');
  await visitState('plan day', getPassageCards(app));
  await app.tap('Mark as done');
  await visitState('plan in progress', 'Continue with day 2');
  await app.tap('Start again');
  await visitState('plan restart sheet', 'Start this plan again?');
  await app.tapEach('Cancel', 'Back', 'Back');

  await selectVerse(app, '1 John 1:9');
  await app.tap('Cross-references');
  await visitState('cross-reference sheet', getPassageCards(app));
  await app.tapEach('Close', 'Reflection prompt');
  await visitState('prompt sheet', 'Write about this');
}

import {
  createUniqueSummary,
  getCardButton,
  openPostOnWall,
  openShareForm,
  seedUniquePost,
  submitSummary,
} from '../wall';

export async function tourWall(app, visitState) {
  await app.launchAndAccept();
  const post = await seedUniquePost({ prayedCount: 1284 });
  const card = await openPostOnWall(app, post.summary);
  await getCardButton(card, 'Report').click();
  await visitState('report sheet', 'Report this prayer');
  await app.tap('Cancel');
  await visitState('wall', 'I prayed');
  await app.openTab('Mine');
  await visitState('no own prayers', 'Nothing shared yet');

  await app.openTab('Confess');
  await openShareForm(app);
  await visitState('empty share form', 'Only the words below');
  await app.tapEach('Choose a theme', 'Anger', 'Submit');
  await visitState('unapproved summary', 'Tick the box to approve');
  await submitSummary(app, 'Pray for me, I want to kill myself.');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await visitState('crisis summary', 'This deserves an answer');
  await app.tapEach('Edit my words', 'Suggest another');
  await visitState('replacement sheet', 'Replace your words?');
  await app.tap('Keep my words');
  await submitSummary(app, `${createUniqueSummary()} Call me on 415 555 0134.`);
  await visitState('wall rules sheet', 'Name no one');
  await app.tap('Accept and submit');
  await visitState('rejected summary', 'identifying details');
  await app.tap('Edit my words');
  await visitState('contact details warning', 'looks like a phone number');
  await submitSummary(app, createUniqueSummary());
  await visitState('approved summary', 'Your prayer is on the wall');
  await app.tap('Done');
  await visitState('shared entry', app.getButton('Withdraw'));
  await app.tap('Withdraw');
  await visitState('withdrawal sheet', 'Withdraw this prayer?');

  await app.restart();
  await openShareForm(app, 'I have not written home for months.');
  await submitSummary(app, 'Молитесь, пожалуйста, за мою семью и за мир в доме.');
  await visitState('held summary', 'Held for review');
  await app.tapEach('Done', 'Back');
  await app.openTab('Wall');
  await app.openTab('Mine');
  await app.goOffline();
  await visitState('own prayers offline', 'You can only read');
}

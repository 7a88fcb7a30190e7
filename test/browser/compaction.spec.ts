import { expect, test } from './support/fixtures';
import { restartAfterKill, restartWithScheduledKill } from './support/workerKills';

const KEPT_ENTRY = 'I was short with my brother on the phone';

test('Delete leads to a compaction in the background, and a kill during it loses nothing', async ({
  app,
}) => {
  await restartWithScheduledKill(app, 'VACUUM', 'database');
  await app.saveNewEntry(KEPT_ENTRY);
  await app.saveNewEntry('I took the credit for an idea');
  await app.tap(/I took the credit/);
  await app.tap('Delete');
  await app.tap('Delete entry');
  await expect(app.getEntryCards()).toHaveCount(1);

  await app.setAppState('background');
  await restartAfterKill(app);
  await expect(app.getEntryCards()).toHaveText([new RegExp(KEPT_ENTRY)]);
});

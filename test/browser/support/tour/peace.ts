import { buildSampleExport } from '@/scripts/screenshots/sampleExport';
import { getChartPoints, getMoodOption, typeNote } from '../peace';
import { grantPremium } from '../premium';
import { clearStorageFault, simulateStalledDisk } from '../storageFaults';
import { chooseFile, openExportAndBackup } from '../transfer';

const LOW_WEEK_MOODS = [4, 1, 1, 1, 3, 2, 4, 5];

export async function tourPeace(app, visitState) {
  await app.launchAndAccept();
  await grantPremium(app);
  await app.openTab('Peace');
  await visitState('first check-in', 'Log a few check-ins');
  await getMoodOption(app, 4).click();
  await app.tap('More tags');
  await app.getByRole('checkbox', 'Prayer').click();
  await typeNote(app, 'A quiet morning.');
  await visitState('expanded check-in', 'Tap a number again');
  await app.tapEach('Save check-in', 'Insights');
  await visitState('insights without data', 'to go');

  await app.tap('Back');
  await openExportAndBackup(app);
  await chooseFile(app, buildSampleExport(LOW_WEEK_MOODS));
  await visitState('restore preview', 'Restore this file?');
  await simulateStalledDisk(app, /^insert/);
  await app.tap('Restore');
  await visitState('restore progress', app.getByRole('progressbar', 'Restoring'));
  await clearStorageFault(app);
  await visitState('restore result', 'Restore complete');
  await app.tapEach('Done', 'Back');

  await app.openTab('Peace');
  await visitState('low-mood offer', 'Several days have felt heavy');
  await app.tap('Not now');
  await visitState('mood chart', getChartPoints(app));
  await getChartPoints(app).nth(-2).click();
  await visitState('day sheet', 'A long walk');
  await app.tapEach('Close', 'Insights');
  await visitState('insights', 'This month and last');
  await app.tapEach('Back', 'Calendar and history');
  await visitState('calendar', app.getButton(/, selected$/));
  await app.tap(/choose a month$/);
  await visitState('month sheet', 'Go to a month');
  await app.tapEach('Cancel', /^Edit check-in/);
  await visitState('check-in editor', 'How was your mood?');
  await app.tap(/^Day,/);
  await visitState('date sheet', app.getButton(/, selected$/));
  await app.tapEach('Cancel', 'Delete check-in');
  await visitState('check-in deletion sheet', 'Delete this check-in?');
}

import { grantPremium } from '../premium';
import {
  clearStorageFault,
  corruptPage,
  PAGE_NUMBERS,
  simulateReadErrors,
  simulateStalledDisk,
} from '../storageFaults';

export async function tourFailures(app, visitState) {
  await app.launchAndAccept();
  await app.saveNewEntry('I was short with my brother on the phone.');
  await grantPremium(app);

  await simulateStalledDisk(app, /^select/);
  await app.tap(/I was short/);
  await visitState('loading entry', app.getByRole('progressbar', 'Loading'));
  await clearStorageFault(app);
  await app.tap('Back');

  await tourReadErrors(app, visitState);

  await corruptPage(app, PAGE_NUMBERS.entryIdIndex);
  await app.launch();
  await visitState('corruption sheet', 'Part of your journal is damaged');
  await app.tap('Repair my journal');
  await visitState('corrupt journal', 'Your journal could not be read');
  await app.tap('Keep what can be read');
  await visitState('repair sheet', 'Entries that can be read');
}

async function tourReadErrors(app, visitState) {
  await simulateReadErrors(app);
  await app.tap('New');
  await visitState('editor read error', 'The editor could not open');
  await app.tapEach('Close', /I was short/);
  await visitState('entry read error', 'This entry could not open');
  await app.tapEach('Back', 'Journal menu', /^Laid down,/);
  await visitState('list read error', 'Your entries could not be read');
  await app.tap('Back');
  await app.getByRole('textbox', 'Search your journal').fill('brother');
  await visitState('search read error', 'Your journal could not be searched');

  await app.openTab('Bible');
  await app.tap('My notes');
  await visitState('notes read error', 'Your notes could not be read');
  await app.tapEach('Back', /^Plans/);
  await visitState('plans read error', 'The plans could not open');
  await app.tap('Back');

  await app.openTab('Peace');
  await visitState('Peace read error', 'The check-in could not open');
  await app.tap('Insights');
  await visitState('Insights read error', 'Insights could not load');
  await app.tapEach('Back', 'Calendar and history');
  await visitState('calendar read error', 'The calendar could not load');
}

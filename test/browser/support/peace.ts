import { expect } from '@playwright/test';

export const getChartPoints = (app) => app.getByRole('group', 'Mood chart').getByRole('button');
export const getMoodOption = (app, mood) => app.getByRole('radio', new RegExp(`^Mood ${mood},`));
export const getNoteInput = (app) => app.getByRole('textbox', 'Note');

/** Returns an installation on the Peace tab, in the UTC zone, with its clock running from `time`. */
export async function launchPeaceAt(installApp, time) {
  const app = await installApp({ timezoneId: 'UTC' });
  await app.page.clock.install({ time });
  await app.launchAndAccept();
  await app.openTab('Peace');
  return app;
}

/** Saves the form on the Peace tab and waits until it resets. */
export async function saveMood(app, mood) {
  await getMoodOption(app, mood).click();
  await app.tap('Save check-in');
  await expect(getMoodOption(app, mood)).not.toBeChecked();
}

/** Leaves the clock at noon UTC on the last date. */
export async function saveMoodsOnDates(app, moodsByDate) {
  for (const [date, mood] of Object.entries(moodsByDate)) {
    await app.page.clock.setSystemTime(`${date}T12:00Z`);
    await app.setAppState('active');
    await saveMood(app, mood);
  }
}

export async function typeNote(app, note) {
  await app.tap('Add calm rating or a note');
  await getNoteInput(app).fill(note);
}

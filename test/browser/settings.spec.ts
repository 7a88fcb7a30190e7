import { crashScreen, stopCrashing } from './support/crash';
import { readDeviceState, restartWithDeviceState } from './support/device';
import { expect, test } from './support/fixtures';

test('a changed reminder is scheduled at its new time after a restart', async ({ app }) => {
  await app.openTab('Settings');
  await app.tap('Daily reminder, Off');
  await app.tap('One hour earlier');
  await app.tap('Set reminder');
  await expect(app.getButton('Daily reminder, 8:00 pm')).toBeVisible();
  await app.restart();

  await app.openTab('Settings');
  await app.tap('Daily reminder, 8:00 pm');
  await app.tap('One hour later');
  await app.tap('Set reminder');
  await expect
    .poll(async () => (await readDeviceState(app)).scheduledReminderTimes)
    .toEqual(['21:00']);
});

test('a denied notification permission is explained and schedules nothing', async ({ app }) => {
  await restartWithDeviceState(app, { allowsNotifications: false });
  await app.openTab('Settings');
  await app.tap('Daily reminder, Off');
  await app.tap('Set reminder');
  await expect(app.getText('Notifications are turned off for Hyssop')).toBeVisible();
  expect((await readDeviceState(app)).scheduledReminderTimes).toEqual([]);
});

test('the chosen appearance survives a restart', async ({ app }) => {
  await app.openTab('Settings');
  await app.tap('Appearance, System');
  await app.getByRole('radio', 'Dark').click();
  await expect(app.getButton('Appearance, Dark')).toBeVisible();
  await app.restart();
  await expect(app.getByRole('heading', 'Confess')).toHaveCSS('color', 'rgb(238, 238, 238)');
});

test('Settings leads to the account of what leaves the phone', async ({ app }) => {
  await app.openTab('Settings');
  await app.tap('Disclaimers and privacy');
  await app.tap(/^Privacy/);
  await expect(app.getByRole('heading', 'When you ask for guidance')).toBeVisible();
});

test('a crash in a screen is reported without its message and can be recovered from', async ({
  app,
}) => {
  await app.saveNewEntry('secret-123');
  await crashScreen(app, 'secret-123');
  await expect(app.getText('Your entries and drafts are safe')).toBeVisible();
  const report = await app.page.evaluate(() => localStorage['dev.crash-reports']);
  expect(report).toContain('RangeError');
  expect(report).not.toContain('secret-123');

  await stopCrashing(app);
  await app.tap('Open Hyssop again');
  await expect(app.getEntryCards()).toContainText('secret-123');
});

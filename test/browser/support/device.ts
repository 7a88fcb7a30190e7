import { expect } from '@playwright/test';

export function readDeviceState(app) {
  return app.page.evaluate(() => JSON.parse(localStorage['dev.device']));
}

/** Changes the stand-in phone's settings and restarts the app. */
export async function restartWithDeviceState(app, changes) {
  const state = { ...(await readDeviceState(app)), ...changes };
  await app.page.evaluate(
    (json) => localStorage.setItem('dev.device', json),
    JSON.stringify(state)
  );
  await app.restart();
}

/** Leaves the app on the Settings tab. */
export async function enableLock(app) {
  await app.openTab('Settings');
  await app.getByRole('switch', 'App lock').click();
  await app.tap('Accept fingerprint');
  await expect(app.getByRole('switch', 'App lock')).toBeChecked();
}

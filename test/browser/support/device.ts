import { expect } from '@playwright/test';
import { readStandInState, restartWithStandInState } from './standIns';

export const readDeviceState = (app) => readStandInState(app, 'device');

export const restartWithDeviceState = (app, changes) =>
  restartWithStandInState(app, 'device', changes);

/** Leaves the app on the Settings tab. */
export async function enableLock(app) {
  await app.openTab('Settings');
  await app.getByRole('switch', 'App lock').click();
  await app.tap('Accept fingerprint');
  await expect(app.getByRole('switch', 'App lock')).toBeChecked();
}

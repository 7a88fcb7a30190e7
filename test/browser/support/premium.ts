import { expect } from '@playwright/test';

/** Presses one of the local store's controls. `role` is 'button', 'radio' or 'checkbox'. */
export async function pressStoreControl(app, name, role = 'button') {
  await app.tap('Developer controls');
  await app.getByRole(role, name).click();
  await app.getByRole('dialog', 'Developer controls').getByRole('button', { name: 'Done' }).click();
}

/** Needs the tab bar on screen. Leaves the app Premium, on the Confess tab. */
export function grantPremium(app) {
  return changeSubscription(app, 'Grant Premium', /^Premium, Yearly, renews on/);
}

/** Needs the tab bar on screen. Leaves the app with a lapsed subscription, on the Confess tab. */
export function expirePremium(app) {
  return changeSubscription(app, 'Expire now', /^Premium, Ended/);
}

async function changeSubscription(app, controlName, expectedRowName) {
  await app.openTab('Settings');
  await pressStoreControl(app, controlName);
  // The first call to a function starts its emulator process.
  await expect(app.getButton(expectedRowName)).toBeVisible({ timeout: 30_000 });
  await app.openTab('Confess');
}

import { tourBible, tourPlans } from './bible';
import { tourFailures } from './failures';
import { tourFollowThrough, tourJournal } from './journal';
import { tourPeace } from './peace';
import { tourAccount, tourSettings } from './settings';
import { tourWall } from './wall';

// A state can wait for a function's emulator process to start.
const STATE_TIMEOUT_MS = 35_000;

/** Together the journeys show every screen and sheet. Each needs a fresh installation. */
export const JOURNEYS = {
  journal: tourJournal,
  followThrough: tourFollowThrough,
  wall: tourWall,
  peace: tourPeace,
  bible: tourBible,
  plans: tourPlans,
  settings: tourSettings,
  account: tourAccount,
  failures: tourFailures,
};

/** Runs `journey` and awaits `inspectState(stateName)` at each state that it reaches. */
export function runJourney(journey, app, inspectState) {
  // `expectedContent` is a text or a locator that is visible once the state has loaded.
  async function visitState(stateName, expectedContent) {
    const isText = typeof expectedContent === 'string';
    await (isText ? app.getText(expectedContent) : expectedContent)
      .first()
      .waitFor({ timeout: STATE_TIMEOUT_MS });
    await inspectState(stateName);
  }
  return journey(app, visitState);
}

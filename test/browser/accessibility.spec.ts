import {
  findAxeViolations,
  findHorizontalOverflow,
  findSmallTargets,
  findUnfocusableControls,
  findVerticalClipping,
  waitForRender,
} from './support/audit';
import { expect, test } from './support/fixtures';
import { enableFontScale, setFontScale } from './support/fontScale';
import { JOURNEYS, runJourney } from './support/tour';

const EXPECTED_CONSOLE_MESSAGES = [
  // Chromium and Firestore report the network failures that the journeys cause.
  /^Failed to load resource/,
  /@firebase\/firestore/,
  // React reports the error that the crash boundary catches.
  /Simulated crash/,
  // react-native-root-toast requests the native driver in a browser too.
  /`useNativeDriver` is not supported/,
  // The browser build of SQLite probes for a storage mode that it does not use.
  /inability to install OPFS/,
  // It also logs each statement that reaches the corrupt page, without its parameters.
  /SQLITE_CORRUPT/,
];

function recordConsoleProblems(page) {
  const problems = [];
  page.on('console', (message) => {
    const isExpected = EXPECTED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (['error', 'warning'].includes(message.type()) && !isExpected) problems.push(message.text());
  });
  return problems;
}

const LAYOUT_CHECKS = [findHorizontalOverflow, findVerticalClipping];
const ALL_CHECKS = [...LAYOUT_CHECKS, findAxeViolations, findSmallTargets, findUnfocusableControls];

async function findProblems(page, checks) {
  return (await Promise.all(checks.map((runCheck) => runCheck(page)))).flat();
}

async function findDarkThemeProblems(page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForRender(page);
  // No other rule depends on colors.
  const problems = await findAxeViolations(page, ['color-contrast', 'link-in-text-block']);
  await page.emulateMedia({ colorScheme: 'light' });
  return problems;
}

async function findLargeTextProblems(page) {
  await setFontScale(page, 2);
  const problems = await findProblems(page, LAYOUT_CHECKS);
  await setFontScale(page, 1);
  return problems;
}

for (const [journeyName, journey] of Object.entries(JOURNEYS)) {
  test(`the ${journeyName} journey passes the audit by keyboard at 320 px`, async ({
    installApp,
  }) => {
    test.slow();
    const app = await installApp({
      viewport: { width: 320, height: 568 },
      reducedMotion: 'reduce',
    });
    app.inputDevice = 'keyboard';
    await enableFontScale(app.page);
    const consoleProblems = recordConsoleProblems(app.page);

    await runJourney(journey, app, async (stateName) => {
      expect.soft(await findProblems(app.page, ALL_CHECKS), stateName).toEqual([]);
      expect.soft(await findDarkThemeProblems(app.page), `${stateName}, dark`).toEqual([]);
      expect.soft(await findLargeTextProblems(app.page), `${stateName}, 200% text`).toEqual([]);
    });

    expect(consoleProblems).toEqual([]);
  });
}

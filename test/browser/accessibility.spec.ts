import {
  findAxeViolations,
  findHorizontalOverflow,
  findSmallTargets,
  waitForRender,
} from './support/audit';
import { expect, test } from './support/fixtures';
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
];

function recordConsoleProblems(page) {
  const problems = [];
  page.on('console', (message) => {
    const isExpected = EXPECTED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (['error', 'warning'].includes(message.type()) && !isExpected) problems.push(message.text());
  });
  return problems;
}

async function findProblems(page) {
  const problems = [];
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await waitForRender(page);
    problems.push(...(await findAxeViolations(page)));
  }
  return [...problems, ...(await findHorizontalOverflow(page)), ...(await findSmallTargets(page))];
}

for (const [journeyName, journey] of Object.entries(JOURNEYS)) {
  test(`the ${journeyName} journey passes the audit at 320 px in both themes`, async ({
    installApp,
  }) => {
    test.slow();
    const app = await installApp({
      viewport: { width: 320, height: 568 },
      reducedMotion: 'reduce',
    });
    const consoleProblems = recordConsoleProblems(app.page);

    await runJourney(journey, app, async (stateName) => {
      expect.soft(await findProblems(app.page), stateName).toEqual([]);
    });

    expect(consoleProblems).toEqual([]);
  });
}

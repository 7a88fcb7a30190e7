import { enableLock, readDeviceState, restartWithDeviceState } from './support/device';
import { expect, test } from './support/fixtures';

const SECRET = 'secret-123';

async function leaveAndReturn(app) {
  await app.setAppState('background');
  await app.setAppState('active');
}

async function dumpAccessibilityTree(app) {
  const session = await app.page.context().newCDPSession(app.page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  return JSON.stringify(nodes.filter((node) => !node.ignored));
}

test('acceptance check 11: after the background, content is hidden until authentication succeeds', async ({
  app,
}) => {
  await app.saveNewEntry(SECRET);
  await enableLock(app);
  await app.openTab('Confess');
  await leaveAndReturn(app);
  await app.tap('Refuse fingerprint');
  await expect(app.getText(SECRET)).toHaveCount(0);

  await app.tap('Unlock');
  await app.tap('Accept fingerprint');
  await expect(app.getText(SECRET)).toBeVisible();
});

test('the lock hides an entry and its open dialog from the accessibility tree', async ({ app }) => {
  await app.saveNewEntry(SECRET);
  await enableLock(app);
  await app.openTab('Confess');
  await app.getEntryCards().click();
  await app.tap('Delete');
  await expect.poll(() => dumpAccessibilityTree(app)).toContain('Delete this entry?');

  await leaveAndReturn(app);
  await app.tap('Refuse fingerprint');
  await expect.poll(() => dumpAccessibilityTree(app)).toContain('Hyssop is locked');
  expect(await dumpAccessibilityTree(app)).not.toMatch(/secret-123|Delete this entry/);
});

test('a draft survives the lock, a refused prompt and a kill', async ({ app }) => {
  await enableLock(app);
  await app.openTab('Confess');
  await app.typeNewEntry('I lied to her');
  await leaveAndReturn(app);
  await app.tap('Refuse fingerprint');
  await app.restart();

  await app.tap('Accept fingerprint');
  await app.tap('New');
  await expect(app.getByRole('textbox', 'Your entry')).toHaveValue('I lied to her');
  expect(await app.dumpAsyncStorage()).not.toContain('I lied to her');
});

test('with a delay, a short absence stays open and a relaunch is locked', async ({ app }) => {
  await enableLock(app);
  await app.tap(/^Lock delay/);
  await app.getByRole('radio', 'After 5 minutes').click();
  await expect(app.getButton('Lock delay, After 5 minutes')).toBeVisible();
  await leaveAndReturn(app);
  await app.openTab('Confess');
  await app.restart();
  await expect(app.getText('Hyssop is locked')).toBeVisible();
});

test('the app is covered in the app switcher even with the lock off', async ({ app }) => {
  await app.setAppState('background');
  await expect(app.page.getByTestId('privacy-cover')).toBeInViewport({ ratio: 1 });
  expect((await readDeviceState(app)).isHiddenInAppSwitcher).toBe(true);
});

test('the lock toggle also blocks screen capture', async ({ app }) => {
  await enableLock(app);
  await expect.poll(async () => (await readDeviceState(app)).isCaptureBlocked).toBe(true);
});

test('help is available while locked', async ({ app }) => {
  await enableLock(app);
  await leaveAndReturn(app);
  await app.tap('Refuse fingerprint');
  await app.tap('Get help now');
  await expect(app.getButton('Call 988')).toBeVisible();
});

test('turning the lock off needs authentication', async ({ app }) => {
  await enableLock(app);
  await app.getByRole('switch', 'App lock').click();
  await app.tap('Refuse fingerprint');
  await app.restart();
  await expect(app.getText('Hyssop is locked')).toBeVisible();
});

test('after the passcode is removed, the user is told and can get in', async ({ app }) => {
  await enableLock(app);
  await restartWithDeviceState(app, { hasPasscode: false });
  await expect(app.getText('This phone no longer has a passcode')).toBeVisible();
  await app.tap('Turn off app lock');
  await expect(app.getText('Nothing written yet')).toBeVisible();
});

test('without a passcode, the toggle is disabled with an explanation', async ({ app }) => {
  await restartWithDeviceState(app, { hasPasscode: false });
  await app.openTab('Settings');
  await expect(app.getByRole('switch', 'App lock')).toBeDisabled();
  await expect(app.getText('The lock needs a passcode on this phone.')).toBeVisible();
});

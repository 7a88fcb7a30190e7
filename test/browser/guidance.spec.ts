import { GUIDANCE_DISCLAIMER } from '@/core/guidance/disclaimer';
import { countWords } from '@/core/text/count';
import { expect, test } from './support/fixtures';

const ENTRY =
  'I shouted at my daughter this morning and slammed the door. I keep losing my temper.';
const OFFLINE_MESSAGE = "Saved. Ask for guidance when you're back online.";
const GUIDANCE_URL = '**/requestGuidance';

async function readGuidanceResponse(app, sendRequest) {
  const [response] = await Promise.all([app.page.waitForResponse(GUIDANCE_URL), sendRequest()]);
  return (await response.json()).result;
}

test('acceptance check 3: a reflection of at most 200 words appears with the disclaimer', async ({
  app,
}) => {
  await app.saveNewEntry(ENTRY);
  await app.getEntryCards().click();
  const guidance = await readGuidanceResponse(app, () => app.tap('Ask for guidance'));

  expect(countWords(guidance.text)).toBeLessThanOrEqual(200);
  for (const part of [...Object.values(guidance.parts), GUIDANCE_DISCLAIMER]) {
    await expect(app.getReflection()).toContainText(part);
  }
});

test('a reflection and the count left today survive a restart', async ({ app }) => {
  await app.askAboutNewEntry(ENTRY);
  await expect(app.getReflection()).toBeVisible();
  await app.restart();
  await app.tap(/, Reflection$/);
  await expect(app.getReflection()).toContainText('4 of 5 left today');
});

test('acceptance check 5: offline, the entry is saved and Retry works once online', async ({
  app,
}) => {
  await app.goOffline();
  await app.askAboutNewEntry(ENTRY);
  await expect(app.getText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(app.getText(ENTRY)).toBeVisible();

  await app.goOnline();
  await app.tap('Retry');
  await expect(app.getReflection()).toBeVisible();
});

test('reconnecting does not send an entry by itself', async ({ app }) => {
  const calls = app.recordCalls('requestGuidance');
  await app.goOffline();
  await app.askAboutNewEntry(ENTRY);
  await expect(app.getText(OFFLINE_MESSAGE)).toBeVisible();
  await app.tap('Back');
  await app.goOnline();
  await expect(app.getText('You’re offline.')).toBeHidden();
  await app.restart();
  await expect(app.getEntryCards()).toContainText('Not sent');
  expect(calls).toEqual([]);
});

test('a request fails after 30 seconds and offers Retry', async ({ app }) => {
  await app.page.clock.install();
  await app.page.route(GUIDANCE_URL, () => undefined);
  await Promise.all([app.page.waitForRequest(GUIDANCE_URL), app.askAboutNewEntry(ENTRY)]);
  await app.page.clock.fastForward(30_000);
  await expect(app.getText('The reflection took too long to arrive.')).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible();
});

test('after a kill in mid-request, Retry reuses the request id', async ({ app }) => {
  const calls = app.recordCalls('requestGuidance');
  await app.page.route(GUIDANCE_URL, () => undefined);
  await Promise.all([app.page.waitForRequest(GUIDANCE_URL), app.askAboutNewEntry(ENTRY)]);
  await app.restart();
  await app.page.unroute(GUIDANCE_URL);

  await app.getEntryCards().click();
  await app.tap('Retry');
  await expect(app.getReflection()).toBeVisible();
  expect(calls[1].requestId).toBe(calls[0].requestId);
});

test('a reflection on text that was since edited says so', async ({ app }) => {
  await app.askAboutNewEntry(ENTRY);
  await expect(app.getReflection()).toBeVisible();
  await app.tap('Edit');
  await app.getByRole('textbox', 'Your entry').fill(`${ENTRY} I have said sorry.`);
  await app.tap('Save');
  await expect(app.getText('You have edited this entry since you asked')).toBeVisible();
});

test('an alternative is shown without the network', async ({ app }) => {
  const guidance = await readGuidanceResponse(app, () => app.askAboutNewEntry(ENTRY));
  await expect(app.getReflection()).toBeVisible();
  await app.goOffline();
  await app.tap('This didn’t fit');
  await expect(app.page.getByTestId('alternative')).toHaveCount(2);
  await app.page.getByTestId('alternative').first().click();
  await expect(app.getReflection()).toContainText(guidance.alternatives[0].parts.step);
});

test('a chosen theme replaces the reflection', async ({ app }) => {
  await app.askAboutNewEntry(ENTRY);
  await app.tap('This didn’t fit');
  await app.tap(/^Choose a theme/);
  const guidance = await readGuidanceResponse(app, () => app.tap('Exhaustion and caregiving'));
  expect(guidance.theme).toBe('exhaustion');
  await expect(app.getReflection()).toContainText(guidance.parts.step);
});

test('a flag sends only its reason and a random id', async ({ app }) => {
  const calls = app.recordCalls('flagReflection');
  await app.askAboutNewEntry(ENTRY);
  await app.tap('This didn’t fit');
  await app.tap(/^Flag this reflection/);
  await app.getByRole('radio', 'It was hurtful').click();
  await app.tap('Send');
  await expect(app.getText('Only the reason was sent.')).toBeVisible();
  expect(calls).toEqual([{ reason: 'hurtful', flagId: expect.any(String) }]);
});

test('the same struggle gets a different reflection the next time', async ({ app }) => {
  const first = await readGuidanceResponse(app, () => app.askAboutNewEntry(ENTRY));
  await expect(app.getReflection()).toBeVisible();
  await app.tap('Back');
  const second = await readGuidanceResponse(app, () => app.askAboutNewEntry(ENTRY));
  expect(second.text).not.toBe(first.text);
});

import { expect, test } from './support/fixtures';
import { getMoodOption, getNoteInput, typeNote } from './support/peace';

async function dragSheetHandle(app, distance) {
  const handle = app.page.getByTestId('sheet-handle');
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 4 });
  await app.page.mouse.up();
}

test.describe('with a sheet opened by keyboard', () => {
  const TITLE = 'You matter, and help is close';

  test.beforeEach(async ({ app }) => {
    await app.getByRole('tab', 'Settings').press('Enter');
    await app.getButton('Get help now').press('Enter');
    await expect(app.getByRole('heading', TITLE)).toBeFocused();
  });

  test('Tab moves a visible focus ring to its first control', async ({ app }) => {
    await app.page.keyboard.press('Tab');

    await expect(app.getButton('Call 911')).toBeFocused();
    await expect(app.getButton('Call 911')).toHaveCSS('outline-style', 'auto');
  });

  test('Escape closes the top sheet and returns focus to its opener', async ({ app }) => {
    await app.getButton('Change region').press('Enter');
    await app.getByRole('textbox', 'Search regions').press('Escape');
    await expect(app.getButton('Change region')).toBeFocused();

    await app.page.keyboard.press('Escape');
    await expect(app.getButton('Get help now')).toBeFocused();
  });

  test('only a long drag on the handle closes it', async ({ app }) => {
    await dragSheetHandle(app, 30);
    await expect(app.getByRole('dialog', TITLE)).toBeInViewport({ ratio: 1 });

    await dragSheetHandle(app, 150);
    await expect(app.getByRole('dialog', TITLE)).toBeHidden();
  });
});

test('Space operates radios, checkboxes and switches', async ({ app }) => {
  for (const [tabName, control] of [
    ['Peace', getMoodOption(app, 4)],
    ['Peace', app.getByRole('checkbox', 'Work')],
    ['Settings', app.getByRole('switch', 'Hide previews')],
  ]) {
    await app.openTab(tabName);
    await control.press('Space');
    await expect(control).toBeChecked();
  }
});

test('a tap on a toast reaches the control below it', async ({ app }) => {
  // Animated measures progress with Date.now(), so with a fixed time the toast stays mounted.
  await app.page.clock.setFixedTime(Date.now());
  await app.saveNewEntry('I was impatient at breakfast.');
  await app.openTab('Bible');
  await app.getButton('Numbers').waitFor();
  const { x, y, width, height } = await app.getText(/^Saved$/).boundingBox();

  await app.page.mouse.click(x + width / 2, y + height / 2);

  await expect(app.getButton('Back')).toBeVisible();
});

test('a focused field stays in view when the viewport shrinks, as for a keyboard', async ({
  app,
}) => {
  await app.openTab('Peace');
  await typeNote(app, 'A long day');

  await app.page.setViewportSize({ width: 390, height: 420 });

  await expect(getNoteInput(app)).toBeInViewport({ ratio: 1 });
});

import { expect, test } from './support/fixtures';
import {
  getChartPoints,
  getMoodOption,
  getNoteInput,
  launchPeaceAt,
  saveMood,
  saveMoodsOnDates,
  typeNote,
} from './support/peace';

const START_TIME = '2024-06-03T09:00Z';

async function getCenterX(locator) {
  const { x, width } = await locator.boundingBox();
  return x + width / 2;
}

test('acceptance check 10: 3 check-ins on different days are 3 points', async ({ installApp }) => {
  const app = await launchPeaceAt(installApp, START_TIME);
  await saveMood(app, 4);
  await expect(app.getText('Log a few check-ins to see patterns')).toBeVisible();
  await saveMoodsOnDates(app, { '2024-06-04': 2, '2024-06-10': 5 });
  await app.restart();
  await app.openTab('Peace');

  await expect(getChartPoints(app)).toHaveCount(3);
  const firstX = await getCenterX(app.getButton('3 June, mood 4'));
  const secondX = await getCenterX(app.getButton('4 June, mood 2'));
  const thirdX = await getCenterX(app.getButton('10 June, mood 5'));
  expect((thirdX - secondX) / (secondX - firstX)).toBeCloseTo(6, 1);
});

test('a check-in opened from its chart point can be moved to another day', async ({
  installApp,
}) => {
  const app = await launchPeaceAt(installApp, START_TIME);
  await saveMoodsOnDates(app, { '2024-06-03': 4, '2024-06-04': 4 });
  await app.tap('3 June, mood 4');
  await expect(app.getByRole('dialog', 'Monday, 3 June')).toBeVisible();
  await app.tap(/^Edit check-in/);
  await app.tap('Day, Monday, 3 June');
  await app.tap('1 June, no check-ins');
  await app.tap('Save check-in');

  await expect(getChartPoints(app).first()).toHaveAccessibleName('1 June, mood 4');
});

test('a check-in for yesterday can be added, edited and deleted', async ({ installApp }) => {
  const app = await launchPeaceAt(installApp, START_TIME);
  await app.tap('Calendar and history');
  await app.tap('2 June, no check-ins');
  await app.tap('Add a check-in');
  await getMoodOption(app, 2).click();
  await app.tap('Save check-in');
  await expect(app.getButton('2 June, mood 2, selected')).toBeVisible();

  await app.tap('Edit check-in, Low');
  await getMoodOption(app, 4).click();
  await app.tap('Save check-in');
  await expect(app.getButton('2 June, mood 4, selected')).toBeVisible();

  await app.tap('Edit check-in, Light');
  await app.tap('Delete check-in');
  await app.tap('Delete');
  await expect(app.getButton('2 June, no check-ins, selected')).toBeVisible();
});

test('tomorrow is disabled until midnight passes with the app open', async ({ installApp }) => {
  const app = await launchPeaceAt(installApp, '2024-06-03T23:55Z');
  await app.tap('Calendar and history');
  await expect(app.getButton('4 June, no check-ins')).toBeDisabled();
  await app.page.clock.fastForward('06:00');
  await expect(app.getButton('4 June, no check-ins')).toBeEnabled();
});

test('closing the editor with an unsaved note asks for confirmation', async ({ app }) => {
  await app.openTab('Peace');
  await app.tap('Calendar and history');
  await app.tap('Add a check-in');
  await typeNote(app, 'Not finished');
  await app.tap('Close');
  await app.tap('Keep writing');
  await expect(getNoteInput(app)).toHaveValue('Not finished');
});

test('a dismissed low-mood offer stays dismissed after a restart', async ({ installApp }) => {
  const app = await launchPeaceAt(installApp, START_TIME);
  await saveMoodsOnDates(app, { '2024-06-03': 1, '2024-06-04': 1, '2024-06-05': 1 });
  await expect(app.getButton('Talk to someone')).toBeVisible();
  await app.tap('Not now');
  await saveMoodsOnDates(app, { '2024-06-06': 1 });
  await app.restart();
  await app.openTab('Peace');

  await expect(getChartPoints(app)).toHaveCount(4);
  await expect(app.getButton('Save check-in')).toBeVisible();
  await expect(app.getButton('Talk to someone')).toBeHidden();
});

test('the line ends at the last point after a mood change and a resize', async ({ installApp }) => {
  const app = await launchPeaceAt(installApp, START_TIME);
  await saveMoodsOnDates(app, { '2024-06-03': 1, '2024-06-10': 3 });
  await saveMood(app, 5);
  await app.page.setViewportSize({ width: 320, height: 844 });
  const dottedLine = app.getByRole('group', 'Mood chart').locator('path[stroke-dasharray]');

  await expect(async () => {
    const point = await app.getButton('10 June, mood 4').boundingBox();
    const lineEnd = await dottedLine.evaluate((path) =>
      DOMPoint.fromPoint(path.getPointAtLength(path.getTotalLength()))
        .matrixTransform(path.getScreenCTM())
        .toJSON()
    );
    const distance = Math.hypot(
      lineEnd.x - (point.x + point.width / 2),
      lineEnd.y - (point.y + point.height / 2)
    );
    expect(point.x).toBeLessThan(320);
    expect(distance).toBeLessThan(2);
  }).toPass({ timeout: 10_000 });
});

import type { Locator, Page } from '@playwright/test';
import { buildSampleExport } from './sampleExport';

const ENTRY = 'I lost my temper with my brother on the phone and hung up on him.';
const SCREENSHOT_STYLE = '[aria-label="Developer controls"] { display: none !important }';
// Charts and the reader draw shortly after their content mounts.
const RENDER_DELAY_MS = 1000;

const tapButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

async function captureScreen(expectedContent: Locator): Promise<Buffer> {
  const page = expectedContent.page();
  await expectedContent.first().waitFor();
  await page.waitForTimeout(RENDER_DELAY_MS);
  return page.screenshot({ style: SCREENSHOT_STYLE });
}

async function restoreSampleJournal(page: Page): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Restore from a file'),
  ]);
  await fileChooser.setFiles(buildSampleExport());
  await tapButton(page, 'Restore');
  await tapButton(page, 'Done');
}

/** `page` must show the Welcome screen. Returns one PNG for each screen of the strip. */
export async function captureScreens(page: Page): Promise<Buffer[]> {
  await restoreSampleJournal(page);
  await tapButton(page, 'I understand and accept');
  await page.getByTestId('entry-card').first().waitFor();

  await tapButton(page, 'New');
  await page.getByRole('textbox', { name: 'Your entry' }).fill(ENTRY);
  await tapButton(page, 'Save & ask for guidance');
  const reflection = await captureScreen(page.getByTestId('reflection'));

  await tapButton(page, 'Back');
  const journal = await captureScreen(page.getByTestId('entry-card'));

  await openTab(page, 'Wall');
  const wall = await captureScreen(page.getByTestId('post-card'));

  await openTab(page, 'Peace');
  await page.getByRole('radio', { name: 'Mood 4' }).click();
  await page.getByRole('checkbox', { name: 'Prayer' }).click();
  const peace = await captureScreen(page.getByRole('group', { name: 'Mood chart' }).locator('svg'));

  await openTab(page, 'Bible');
  await tapButton(page, 'Psalms');
  await tapButton(page, 'Psalm 51');
  await page.getByRole('button', { name: /^Verse 2\./ }).click();
  const bible = await captureScreen(page.getByText('Add a note'));

  return [journal, reflection, wall, peace, bible];
}

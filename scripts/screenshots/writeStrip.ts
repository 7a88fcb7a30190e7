import type { Browser } from '@playwright/test';

const STRIP_STYLE = `
  body { display: flex; gap: 16px; width: max-content; margin: 0 }
  img { width: 312px; border: 1px solid #8886; border-radius: 24px }
`;

/** Writes `screenshots` side by side, on a transparent background, as one PNG. */
export async function writeStrip(browser: Browser, screenshots: Buffer[], outputPath: string) {
  const images = screenshots.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`
  );
  const page = await browser.newPage();
  await page.setContent(`<!doctype html><style>${STRIP_STYLE}</style>${images.join('')}`);
  await page.locator('body').screenshot({ path: outputPath, omitBackground: true });
  await page.close();
}

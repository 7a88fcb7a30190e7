import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { findChromium } from '../support/findChromium';
import { resolveFromRoot, ROOT_DIRECTORY } from '../support/paths';
import { runScript } from '../support/runScript';
import { serveWebExport } from '../support/serveWebExport';
import { captureScreens } from './captureScreens';
import { writeStrip } from './writeStrip';

const PHONE_OPTIONS = {
  viewport: { width: 390, height: 800 },
  deviceScaleFactor: 2,
  locale: 'en-GB',
  reducedMotion: 'reduce',
} as const;

// Needs the web export and running emulators. The wall shows any posts that they already hold.
runScript(async () => {
  execFileSync(process.execPath, ['--import', 'tsx', 'dev/seedSamplePosts.ts'], {
    cwd: ROOT_DIRECTORY,
  });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const server = await serveWebExport();
  try {
    for (const colorScheme of ['light', 'dark'] as const) {
      const page = await browser.newPage({ ...PHONE_OPTIONS, colorScheme });
      await page.goto(server.url);
      const outputPath = resolveFromRoot('docs/images', `${colorScheme}.png`);
      await writeStrip(browser, await captureScreens(page), outputPath);
      console.log(`Wrote ${outputPath}`);
    }
  } finally {
    await browser.close();
    server.close();
  }
});

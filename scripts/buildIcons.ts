import { chromium } from '@playwright/test';
import { lightTheme } from '@/context/theme/tokens';
import { findChromium } from './support/findChromium';
import { resolveFromRoot } from './support/paths';
import { runScript } from './support/runScript';

// `scale` is the sprig's share of the image. Android masks all but the central 66% of its icon.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, scale: 0.74, background: lightTheme.colors.brand },
  { fileName: 'adaptive-icon.png', size: 1024, scale: 0.5, background: 'transparent' },
  { fileName: 'mark.png', size: 512, scale: 0.74, background: 'transparent' },
  { fileName: 'notification-icon.png', size: 96, scale: 0.95, background: 'transparent' },
];

const LEAF_PAIRS = [
  { y: 80, angle: 60, length: 35 },
  { y: 60, angle: 54, length: 31 },
  { y: 41, angle: 48, length: 26 },
];

function drawLeaf(y: number, angle: number, length: number): string {
  const transform = `translate(50 ${y}) rotate(${angle}) scale(${length})`;
  return `<path transform="${transform}" d="M0 0C.27-.25.27-.72 0-1C-.27-.72-.27-.25 0 0"/>`;
}

function drawSprig(): string {
  const leaves = LEAF_PAIRS.flatMap(({ y, angle, length }) => [
    drawLeaf(y, angle, length),
    drawLeaf(y, -angle, length),
  ]);
  const stem = '<rect x="48.2" y="20" width="3.6" height="78" rx="1.8"/>';
  return `<svg viewBox="0 0 100 100" fill="white">${stem}${drawLeaf(27, 0, 25)}${leaves.join('')}</svg>`;
}

runScript(async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, size, scale, background } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const style = `body { margin: 0; background: ${background} } svg { display: block; scale: ${scale} }`;
    await page.setContent(`<style>${style}</style>${drawSprig()}`);
    await page.screenshot({
      path: resolveFromRoot('assets/images', fileName),
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
});

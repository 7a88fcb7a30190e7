import { readFileSync } from 'node:fs';
import path from 'node:path';
import { WEB_EXPORT_DIRECTORY } from '@/scripts/support/paths';
import { waitForRender } from './audit';

// Simulates a phone's text size setting, which react-native-web does not have.

/** Serves the bundle with a variable in place of its constant `fontScale`. Call it before launch. */
export function enableFontScale(page) {
  return page.route('**/_expo/static/js/web/index-*.js', (route) => {
    const { pathname } = new URL(route.request().url());
    const source = readFileSync(path.join(WEB_EXPORT_DIRECTORY, pathname), 'utf8');
    const body = source.replaceAll('fontScale:1,', 'fontScale:globalThis.fontScale??1,');
    return route.fulfill({ contentType: 'text/javascript', body });
  });
}

export async function setFontScale(page, fontScale) {
  await page.evaluate((value) => {
    globalThis.fontScale = value;
    visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
  await waitForRender(page);
  await page.evaluate(scaleTextElements, fontScale);
  await waitForRender(page);
}

/** Runs in the page. Like React Native, it honours allowFontScaling and maxFontSizeMultiplier. */
function scaleTextElements(fontScale) {
  const textSelector = '[dir], [dir] span, input, textarea';

  function getMultiplier(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
    while (!(fiber.stateNode instanceof Element) || fiber.stateNode.matches(textSelector)) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
      fiber = fiber.return;
    }
    return fontScale;
  }

  document.adoptedStyleSheets = [];
  const elements = [...document.querySelectorAll(`main :is(${textSelector})`)];
  const rules = elements.map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const multiplier = getMultiplier(element);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${multiplier}) !important;
      line-height: calc(${lineHeight} * ${multiplier}) !important }`;
  });
  elements.forEach((element, index) => (element.dataset.textIndex = index));
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(fontScale === 1 ? '' : rules.join(''));
  document.adoptedStyleSheets = [styleSheet];
}

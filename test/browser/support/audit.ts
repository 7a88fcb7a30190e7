import AxeBuilder from '@axe-core/playwright';
import { lightTheme } from '@/context/theme/tokens';

const CONTROLS = 'button, input, textarea, [aria-checked], [role=tab], [role=link]';

/** Resolves once a change of theme or viewport has been rendered. */
export function waitForRender(page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
  });
}

/** Runs every rule, or only `ruleIds`. */
export async function findAxeViolations(page, ruleIds) {
  // AxeBuilder evaluates its source on every call, so a page that has axe gets an empty script.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // Legacy mode skips a helper page that only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: ruleIds })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`)
  );
}

/** Lists text and controls that extend past the side of the viewport, and text wider than its box. */
export function findHorizontalOverflow(page) {
  return page
    .locator('main :is([dir], [role], input, textarea):not([inert] *):visible')
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          const isUnclippedText = element.dir && getComputedStyle(element).overflowX === 'visible';
          const overflowsBox = isUnclippedText && element.scrollWidth > element.clientWidth + 1;
          return left < 0 || right > innerWidth || overflowsBox;
        })
        .map((element) => `overflow: ${element.ariaLabel ?? element.textContent}`)
    );
}

/**
 * Lists controls below the minimum size. As in WCAG 2.5.5, inline targets (verses) are exempt, and
 * so are those with a full-size equivalent (chart points).
 */
export function findSmallTargets(page) {
  const exemptions = '[inert] *, [data-testid=chapter] *, [aria-label="Mood chart"] *';
  return page
    .locator(`main :is(${CONTROLS}):not(${exemptions}):visible`)
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((element) => `small target: ${element.ariaLabel}`),
      lightTheme.sizes.touchTarget
    );
}

/** Lists enabled controls that the Tab key skips. */
export function findUnfocusableControls(page) {
  return page
    .locator(
      `main :is(${CONTROLS}):not([inert] *, [aria-hidden=true] *, [aria-disabled=true]):visible`
    )
    .evaluateAll((elements) =>
      elements
        .filter(({ tabIndex }) => tabIndex < 0)
        .map((element) => `not focusable: ${element.ariaLabel}`)
    );
}

/** Lists text that is cut off at the top or bottom, with no way to scroll all of it into view. */
export function findVerticalClipping(page) {
  return page
    .locator('main :is([dir], input, textarea):not([aria-hidden=true] *):visible')
    .evaluateAll((elements) => {
      const minScrollHeight = 120;

      function isClipped(element) {
        let { top, bottom } = element.getBoundingClientRect();
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          const box = parent.getBoundingClientRect();
          const { overflowY } = getComputedStyle(parent);
          const isOutside = top < box.top - 1 || bottom > box.bottom + 1;
          if (!isOutside || overflowY === 'visible') continue;
          if (overflowY === 'hidden' || box.height < minScrollHeight) return true;
          ({ top, bottom } = box);
        }
        return false;
      }

      return elements
        .filter(isClipped)
        .map((element) => `clipped: ${element.ariaLabel ?? element.textContent}`);
    });
}

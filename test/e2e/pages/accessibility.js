import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

const AXE_SOURCE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
const FAILING_IMPACTS = ['serious', 'critical'];
const TOUCH_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  ':is(a, button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider])';

/** Only the phone app, which is the page with a control panel, is operated by touch. */
const listSmallTouchTargets = page =>
  page
    .locator(`body:has(#panel) > div ${CONTROL_SELECTOR}:not([aria-hidden=true] *)`)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(control => control.ariaLabel ?? control.textContent),
      TOUCH_TARGET_SIZE,
    );

/** Asserts that the current screen has no serious axe violation and no undersized touch target. */
export async function expectAccessible(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE_SOURCE);
  const violations = await page.evaluate(async () => {
    const options = { resultTypes: ['violations'], iframes: false };
    return (await window.axe.run({ exclude: '#panel' }, options)).violations;
  });
  const descriptions = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(descriptions).toEqual([]);
  expect(await listSmallTouchTargets(page)).toEqual([]);
}

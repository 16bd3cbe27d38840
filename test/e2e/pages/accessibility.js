import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Asserts that axe finds no serious violation on the current screen. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('#panel')
    .options({ resultTypes: ['violations'], iframes: false })
    .setLegacyMode()
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(descriptions).toEqual([]);
}

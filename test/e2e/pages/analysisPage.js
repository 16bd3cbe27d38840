import { expect } from '@playwright/test';
import { getApp, getByRole, openTab, pressButton } from './appPage.js';
import { getRow } from './listPage.js';

/** The SVG path of a series. In Compare, `key` is an activity's letter. */
export const getSeriesPath = (page, key) => getApp(page).getByTestId(`series-${key}`);

/** Asserts what the chart named `label` shows at its cursor. */
export const expectChartValue = (page, label, expected) =>
  expect(getByRole(page, 'slider', label)).toHaveAttribute('aria-valuetext', expected);

/** Opens an activity from the list and presses its Compare button. */
export async function compareFromDetail(page, title) {
  await openTab(page, 'Activities');
  await getRow(page, title).click();
  await pressButton(page, 'Compare');
}

export const expectComparedRow = (page, cellTexts) =>
  expect(
    getByRole(page, 'table', 'Metrics').getByRole('row', { name: cellTexts[0] }).getByRole('cell'),
  ).toHaveText(cellTexts);

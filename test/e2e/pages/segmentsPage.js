import { expect } from '@playwright/test';
import { buildFileActivity, buildGpx } from '../../support/activityFiles.js';
import { getApp, getDialog, getHeading, getTextbox, pressButton } from './appPage.js';
import { getMap } from './detailPage.js';

/** A GPX file of a run 2 km due north. */
export function buildRunFile(title, startTime, durationS) {
  const content = buildGpx(buildFileActivity({ title, startTime, durationS }));
  return { name: `${title}.gpx`, content };
}

export const getEffortRows = page => getApp(page).getByTestId('effort-row');

/** Opens the form from the Segments screen. */
export async function startSegment(page, activityTitle) {
  await pressButton(page, 'New segment');
  await getDialog(page).getByRole('button', { name: activityTitle }).click();
}

/** Taps a straight route at `fraction` of its length. */
export async function tapRoute(page, fraction) {
  const map = getMap(page, 'Map for choosing the start and end');
  const start = await map.locator('.start-marker').boundingBox();
  const finish = await map.locator('.finish-marker').boundingBox();
  const [startY, finishY] = [start, finish].map(({ y, height }) => y + height / 2);
  await page.mouse.click(
    start.x + start.width / 2,
    Math.round(startY + (finishY - startY) * fraction),
  );
}

export const expectRangeDistance = (page, text) =>
  expect(getApp(page).getByTestId('range-distanceM')).toContainText(text);

export async function saveSegment(page, name) {
  await getTextbox(page, 'Name').fill(name);
  await pressButton(page, 'Save');
  await expect(getHeading(page, name)).toBeVisible();
}

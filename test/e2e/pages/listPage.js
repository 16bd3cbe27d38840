import { seedDemoData } from '@lapwing/dev/demo/seedDemoData.js';
import { expect } from '@playwright/test';
import { buildDailyDrafts } from '../../support/listFixtures.js';
import { chooseOption, getButton, getByRole, pressButton } from './appPage.js';

// Playwright serializes a string far faster than the objects that it holds.
const saveDrafts = (page, drafts) =>
  page.evaluate(async json => {
    const outcomes = await window.lapwing.services.activities.saveDrafts(JSON.parse(json));
    return outcomes.map(({ status }) => ({ status }));
  }, JSON.stringify(drafts));

/** Stores buildDailyDrafts(fieldSets). */
export const addActivities = (page, fieldSets) => saveDrafts(page, buildDailyDrafts(fieldSets));

/** Stores `count` demo activities. */
export const seedActivities = (page, count, options) =>
  seedDemoData(
    { activities: { saveDrafts: drafts => saveDrafts(page, drafts) } },
    { count, ...options },
  );

export const getList = page => page.getByTestId('activity-list');

export const getRow = (page, title) =>
  page.getByTestId('activity-row').filter({ has: page.getByText(title, { exact: true }) });

/** The titles on screen from top to bottom, which recycling makes unlike the document's order. */
export const listVisibleTitles = page =>
  getList(page).evaluate(list => {
    const { top, bottom } = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid="activity-row"]')]
      .map(row => ({ box: row.getBoundingClientRect(), title: row.ariaLabel.split(', ')[0] }))
      .filter(({ box }) => box.top >= top && box.top < bottom)
      .sort((a, b) => a.box.top - b.box.top)
      .map(({ title }) => title);
  });

export const expectTitles = (page, titles) =>
  expect.poll(() => listVisibleTitles(page)).toEqual(titles);

export const expectTotal = (page, name, text) =>
  expect(page.getByTestId(`total-${name}`).getByText(text, { exact: true })).toBeVisible();

export const searchActivities = (page, text) =>
  getByRole(page, 'searchbox', 'Search title, place, notes').fill(text);

/** Ticks the choices named `names`, each with its count, in the filter sheet and closes it. */
export async function chooseFilters(page, names) {
  await getButton(page, /^Filters/).click();
  for (const name of names) await getByRole(page, 'checkbox', name).click();
  await pressButton(page, /^Show /);
}

export async function chooseSort(page, name) {
  await pressButton(page, /^Sort: /);
  await chooseOption(page, name);
}

/** Drags from the centre of `locator` by `deltaX` and `deltaY`. */
export async function dragBy(page, locator, deltaX, deltaY = 0) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 6 });
  await page.mouse.up();
}

export async function swipeToDelete(page, title) {
  await dragBy(page, getRow(page, title), -190);
  await expect(getRow(page, title)).toBeHidden();
}

export async function openManualEntry(page) {
  await pressButton(page, 'Add activities');
  await pressButton(page, 'Add by hand');
}

import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { installBrowserLibrary } from '@lapwing/bench/support/installBrowserLibrary.js';
import { generateLibrary } from '@lapwing/bench/support/writeDemoLibrary.js';
import { buildDraft, buildTrackDraft } from '../support/buildDraft.js';
import { test } from './desktopFixture.js';
import { expect } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  callService,
  chooseOption,
  getButton,
  getByRole,
  getDialog,
  getHeading,
  getText,
  getTextbox,
  openApp,
  pressButton,
  reloadApp,
} from './pages/appPage.js';
import { downloadFile } from './pages/backupPage.js';
import { sortByColumn } from './pages/desktopPage.js';
import { expectTitles, expectTotal, getRow, searchActivities } from './pages/listPage.js';

const saveDrafts = (page, drafts) => callService(page, 'activities.saveDrafts', drafts);

/** 5 km north from Bristol, unless `fields` say otherwise. */
const buildRun = (title, date, fields) =>
  buildTrackDraft({
    title,
    startTime: `${date}T09:00:00Z`,
    distanceM: 5000,
    durationS: 1500,
    intervalS: 10,
    ...fields,
  });

const expectMapSummary = (page, text) => expect(page.getByTestId('heat-summary')).toHaveText(text);

test('one filter drives Totals, Calendar and Map, and a saved view remembers which', async ({
  page,
}) => {
  await openApp(page);
  await saveDrafts(page, [
    buildRun('Leap day', '2024-02-29'),
    buildRun('Sunday', '2024-03-03'),
    buildRun('Paris', '2024-03-04', { lat: 48.85, lon: 2.35 }),
    buildRun('Commute', '2024-03-05', { tags: ['commute'] }),
    buildRun('Watopia', '2024-02-10', { subSport: 'virtual' }),
    buildDraft({ title: 'No watch', startTime: '2024-03-20T09:00:00Z' }),
  ]);
  await pressButton(page, 'Filter by tags');
  await chooseOption(page, 'Is not');
  await getByRole(page, 'checkbox', /^commute/).click();
  await pressButton(page, 'Show 5 activities');

  await chooseOption(page, 'Totals');
  await expect(getHeading(page, '15.0 km in Mar 2024')).toBeVisible();
  await expect(getHeading(page, '5.00 km ahead of Feb 2024')).toBeVisible();
  await expect(getByRole(page, 'row', /^Virtual 1 5.00 .* 20%$/)).toBeVisible();
  await expectAccessible(page);
  const chart = getByRole(page, 'slider', 'Distance by month');
  await chart.click({ position: { x: 0.87 * (await chart.boundingBox()).width, y: 70 } });
  await expect(getDialog(page).getByTestId('activity-row')).toHaveText([/Leap day/, /Watopia/]);
  await pressButton(page, 'Close');
  // Enter opens the bar at the cursor, not the one in the centre.
  await chart.press('Enter');
  await expect(getDialog(page).getByTestId('activity-row')).toHaveText([/Leap day/, /Watopia/]);
  await pressButton(page, 'Close');

  await chooseOption(page, 'Calendar');
  await expect(getByRole(page, 'img', 'Week: 0.8 h 10.0 km')).toBeVisible();
  await chooseOption(page, 'Mon 4 Mar 2024, Run');
  await expect(getRow(page, 'Paris')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, /choose a month$/);
  await pressButton(page, 'January 2024, 0 runs');
  await chooseOption(page, 'Tue 9 Jan 2024');
  await pressButton(page, 'Add by hand');
  await getTextbox(page, 'Duration, minutes').fill('30');
  await pressButton(page, 'Save');
  await expect(getByRole(page, 'radio', 'Tue 9 Jan 2024, Run')).toBeChecked();

  await chooseOption(page, 'Map');
  await expectMapSummary(page, '2 runs in view1 elsewhere · 1 indoors · 2 without a route');
  await expectAccessible(page);
  await page.locator('iframe').click();
  await expect(getDialog(page).getByTestId('activity-row')).toHaveText([/Sunday/, /Leap day/]);
  await pressButton(page, 'Close');
  await pressButton(page, 'Search this area');
  await expectTotal(page, 'count', '2');

  await pressButton(page, /^Filters/);
  await pressButton(page, 'Save this view');
  await getTextbox(page, 'Name').fill('Home');
  await pressButton(page, 'Save');
  await pressButton(page, /^Show /);
  await chooseOption(page, 'List');
  await expectTitles(page, ['Sunday', 'Leap day']);
  await pressButton(page, 'Remove filter Map area');
  await expectTotal(page, 'count', '6');
  await reloadApp(page);
  await pressButton(page, /^Filters/);
  await chooseOption(page, 'Home');
  await expectMapSummary(page, '2 runs in view');
});

test('a route is counted, named and ranked, and a triathlon becomes a race', async ({ page }) => {
  await openApp(page);
  const buildLeg = ([sport, time, durationS], legIndex) =>
    buildDraft({
      sport,
      durationS,
      distanceM: 750,
      startTime: `2024-01-06T${time}Z`,
      multisport: { key: 'event', legIndex, legCount: 3 },
    });
  await saveDrafts(page, [
    buildRun('Slow', '2024-03-01', { durationS: 1800 }),
    buildRun('Fast', '2024-03-02', { durationS: 1300 }),
    buildRun('Usual', '2024-03-03'),
    buildRun('Longer', '2024-03-04', { distanceM: 5800 }),
    ...[
      ['swim', '09:00', 900],
      ['ride', '09:17', 2100],
      ['run', '09:53:30', 1200],
    ].map(buildLeg),
  ]);
  await getRow(page, 'Morning ride').click();
  await pressButton(page, /^Triathlon/);
  await expect(getText(page, '1:13:30')).toBeVisible();
  await expect(getText(page, '3:30 in transitions')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Edit all legs');
  await getByRole(page, 'switch', 'Race').click();
  await getTextbox(page, 'Official time, minutes').fill('73');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Race · official 1:13:00')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit');
  await getByRole(page, 'switch', 'Race').click();
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Triathlon/)).toBeVisible();
  await expect(getText(page, /^Race/)).toBeHidden();
  await pressButton(page, 'Back');

  await getRow(page, 'Usual').click();
  await expect(getButton(page, /with Pro$/)).toBeVisible();
  await pressButton(page, 'Name this route');
  await getTextbox(page, 'Name').fill('North road');
  await pressButton(page, 'Save');
  await callService(page, 'billing.purchase');
  await pressButton(page, /^Number 2 of 3/);
  await expect(getHeading(page, 'North road')).toBeVisible();
  await expect(getButton(page, /^2 Mar 2024 Best 4:20/)).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Back');
  await pressButton(page, /^3 times on this route/);
  await expect(getButton(page, 'Remove filter North road')).toBeVisible();
  await expectTitles(page, ['Usual', 'Fast', 'Slow']);

  await pressButton(page, 'Select activities');
  await getRow(page, 'Fast').click();
  await page.getByRole('toolbar').getByRole('button', { name: 'Export' }).click();
  const { buffer } = await downloadFile(page, /^Table/);
  expect(String(buffer).trim().split('\n')).toEqual([
    expect.any(String),
    expect.stringContaining('Fast'),
  ]);
});

test('each view shows 10,000 activities, and no match, on the phone and the desktop', async ({
  page: phonePage,
  desktop,
}, testInfo) => {
  const databasePath = testInfo.outputPath('library.db');
  await generateLibrary(databasePath, { count: 10_000, fullTrackCount: 0, routeCount: 1500 });
  await desktop.page.goto('about:blank');
  await desktop.stopHost();
  await cp(databasePath, join(desktop.dataDirectory, 'lapwing.db'));
  await desktop.startHost();
  await installBrowserLibrary(phonePage, databasePath);
  await openApp(phonePage);

  await pressButton(desktop.page, 'Columns');
  await getByRole(desktop.page, 'switch', 'Device').click();
  await desktop.page.keyboard.press('Escape');
  await sortByColumn(desktop.page, 'Device');
  await expect(
    desktop.page.getByTestId('activity-row').filter({ hasNotText: 'Apple Watch' }),
  ).toHaveCount(0);

  for (const page of [phonePage, desktop.page]) {
    await chooseOption(page, 'Totals');
    const countCells = page.getByRole('table').getByRole('row').locator('[role=cell]:nth-child(2)');
    const sumNumbers = texts =>
      texts
        .join(' ')
        .replaceAll(',', '')
        .match(/\d+/g)
        ?.reduce((sum, text) => sum + Number(text), 0);
    await expect.poll(async () => sumNumbers(await countCells.allInnerTexts())).toBe(10_000);
    await chooseOption(page, 'Calendar');
    await expect(page.getByTestId('weekdays')).toHaveText(/^M/);
    await pressButton(page, 'Previous month');
    await expect(page.getByTestId('activity-row').first()).toBeVisible();
    await chooseOption(page, 'Map');
    await expectMapSummary(page, /^[\d,]{3,} activities in view/);
    expect(sumNumbers(await page.getByTestId('heat-summary').allInnerTexts())).toBe(10_000);

    await searchActivities(page, 'xylophone');
    await expectMapSummary(page, 'No matches');
    await chooseOption(page, 'Totals');
    await expect(getHeading(page, 'No matches')).toBeVisible();
    await chooseOption(page, 'Calendar');
    await expect(getText(page, /^No activity on this day fits/)).toBeVisible();
    await chooseOption(page, 'List');
    await pressButton(page, 'Clear filters');
    await expectTotal(page, 'count', '10,000');
  }
});

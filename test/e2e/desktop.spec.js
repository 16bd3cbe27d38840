import fs from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { buildStravaEntries } from '../support/import/accountExports.js';
import { buildFileActivity, buildGpx } from '../support/activityFiles.js';
import { buildStreetMap } from '../support/buildStreetMap.js';
import { buildZip } from '../support/buildZip.js';
import { saveDailyActivities } from '../support/listFixtures.js';
import { writeFiles } from '../support/writeFiles.js';
import { test } from './desktopFixture.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  chooseOption,
  getButton,
  getDialog,
  getHeading,
  getText,
  getTextbox,
  getToast,
  pressButton,
  pressToastButton,
} from './pages/appPage.js';
import {
  dropPaths,
  expectPaneTitle,
  getPane,
  openSection,
  selectRow,
  sortByColumn,
} from './pages/desktopPage.js';
import { dragChart, getMap } from './pages/detailPage.js';
import { getImportCounts } from './pages/importPage.js';
import { expectTitles, expectTotal, getRow, searchActivities } from './pages/listPage.js';

const buildNamedGpx = (title, startTime) => buildGpx(buildFileActivity({ title, startTime }));

test('the table is driven by keyboard and mouse', async ({ desktop: { page, services } }) => {
  const runs = Array.from({ length: 200 }, (_, index) => ({ title: `Run ${index + 1}` }));
  await saveDailyActivities(services, runs);
  await expectPaneTitle(page, 'Run 1');
  await expectAccessible(page);

  await page.keyboard.press('ArrowDown');
  await expectPaneTitle(page, 'Run 2');
  await page.keyboard.press('Shift+End');
  await expect(getHeading(page, '199 selected')).toBeVisible();
  await expect(getRow(page, 'Run 200')).toBeInViewport();
  await page.keyboard.press('Home');

  await selectRow(page, 'Run 3');
  await selectRow(page, 'Run 6', ['Shift']);
  await selectRow(page, 'Run 4', ['ControlOrMeta']);
  await page.keyboard.press('Delete');
  await getDialog(page).getByRole('button', { name: 'Delete' }).click();
  await expectTotal(page, 'count', '197');

  await page.keyboard.press('Delete');
  await expectPaneTitle(page, 'Run 7');
  await expectTotal(page, 'count', '196');
  await expect(getToast(page)).not.toContainText('3 activities');
  await pressToastButton(page, 'Undo');
  await expect(getRow(page, 'Run 4')).toBeVisible();

  await page.keyboard.press('e');
  await getTextbox(page, 'Title').fill('Harbour tempo');
  await openSection(page, 'Settings');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expectPaneTitle(page, 'Harbour tempo');

  await page.keyboard.press('/');
  await page.keyboard.type('tempo');
  await expectTitles(page, ['Harbour tempo']);
  await page.keyboard.press('ArrowDown');
  await expect(page.getByRole('grid')).toBeFocused();

  await page.setViewportSize({ width: 600, height: 800 });
  await expect(getPane(page)).toBeHidden();
  await selectRow(page, 'Harbour tempo');
  await expect(getHeading(page, 'Harbour tempo')).toBeVisible();
});

test('dropped files, directories and archives are imported and shown', async ({
  desktop,
}, testInfo) => {
  const { page, dataDirectory } = desktop;
  const directory = testInfo.outputPath();
  await writeFiles(join(directory, 'export'), buildStravaEntries());
  await writeFiles(directory, {
    'Żółć #1.gpx': buildNamedGpx('Loose', '2026-07-02T07:00:00Z'),
    'runs.zip': await buildZip({ 'a.gpx': buildNamedGpx('Zipped', '2026-07-01T07:00:00Z') }),
    'empty.fit': '',
  });

  const paths = (await fs.readdir(directory)).map(name => join(directory, name));
  await saveDailyActivities(desktop.services, [{ title: 'Older' }]);
  await searchActivities(page, 'Older');
  await dropPaths(page, paths);
  await expect(getImportCounts(page)).toContainText(/5 imported.*1\sfailed/);
  await pressButton(page, 'View activities');
  await expect(getRow(page, 'Zipped')).toBeVisible();
  // Only the export's activities.csv has this title.
  await expect(getRow(page, 'Café loop, easy')).toBeVisible();
  await expect(getRow(page, 'Loose')).toContainText('Bristol');
  await expect.poll(() => fs.readdir(join(dataDirectory, 'lapwing-temporary'))).toEqual([]);

  await selectRow(page, 'Loose');
  await expectPaneTitle(page, 'Loose');
  await dragChart(page, 0.25, 0.75);
  await expect(getMap(page).locator('.position-marker')).toBeInViewport();
  await chooseOption(page, 'All data');
  await selectRow(page, 'Zipped');
  await expectPaneTitle(page, 'Zipped');
  await expect(getPane(page).getByText('Start position')).toBeVisible();
});

test('settings, columns and street maps survive a restart', async ({ desktop, browser }) => {
  const { page } = desktop;
  await saveDailyActivities(desktop.services, [
    { title: 'Short', distanceM: 3000 },
    { title: 'Long', distanceM: 8047 },
  ]);
  await sortByColumn(page, 'Distance');
  await pressButton(page, 'Columns');
  await page.getByRole('switch', { name: 'Place' }).click();
  await page.keyboard.press('Escape');
  await openSection(page, 'Settings');
  await chooseOption(page, 'Imperial');
  await pressButton(page, /^Street maps/);
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a street map');
  const buffer = Buffer.from(buildStreetMap());
  await (await chooserPromise).setFiles({ name: 'bristol.pmtiles', mimeType: '', buffer });
  await expect(getText(page, /bristol/i)).toBeVisible();

  await desktop.stopHost();
  await expect(getHeading(page, 'Lapwing has stopped')).toBeVisible();
  await desktop.startHost();
  await page.reload();

  await expectTitles(page, ['Long', 'Short']);
  await expect(getRow(page, 'Long')).toContainText('5.00');
  await expect(getButton(page, 'Sort by Place')).toBeHidden();
  await openSection(page, 'Settings');
  await expect(getText(page, '1 map')).toBeVisible();

  const otherPage = await browser.newPage();
  await otherPage.goto(page.url());
  await expect(getText(otherPage, 'This window is not connected')).toBeVisible();
  await otherPage.close();
});

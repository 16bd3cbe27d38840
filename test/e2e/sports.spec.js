import { formatGpxTracks } from '../support/import/gpxTracks.js';
import { expect, test } from './fixtures.js';
import {
  chooseOption,
  getByRole,
  getText,
  getTextbox,
  openApp,
  openTab,
  pressButton,
} from './pages/appPage.js';
import { getImportCounts, importFiles, openImport } from './pages/importPage.js';
import { chooseFilters, expectTitles, getRow } from './pages/listPage.js';
import { finishRecording, skipFiveMinutes, startRecording } from './pages/recordPage.js';

test('corrects a guessed sport to a named one, records another and filters by them', async ({
  page,
}) => {
  await openApp(page);
  await openImport(page);
  await importFiles(page, [
    { name: 'untyped.gpx', content: formatGpxTracks([{ name: 'Lakeside' }]) },
  ]);
  await expect(getImportCounts(page)).toContainText('1 imported');
  await pressButton(page, 'View activities');
  await getRow(page, 'Lakeside').click();
  await pressButton(page, 'Edit');
  await expect(getByRole(page, 'radio', 'Run')).toBeChecked();
  await expect(getText(page, /guessed from speed/)).toBeVisible();
  await chooseOption(page, 'Other');
  await getByRole(page, 'checkbox', 'Custom').click();
  await getTextbox(page, 'Sport name').fill('Kicksled');
  await pressButton(page, 'Save');
  await expect(getByRole(page, 'img', 'Kicksled')).toBeVisible();
  await pressButton(page, 'Back');

  await openTab(page, 'Record');
  await pressButton(page, 'More');
  await startRecording(page, 'Paddling');
  await skipFiveMinutes(page);
  expect((await finishRecording(page)).title).toMatch(/ paddle$/);
  await pressButton(page, 'Back');

  await chooseFilters(page, ['Other 2', 'Custom 1']);
  await expectTitles(page, ['Lakeside']);
  await expect(getRow(page, 'Lakeside')).toHaveAccessibleName(/^Lakeside, Kicksled, /);
});

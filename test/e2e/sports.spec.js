import { formatGpxTracks } from '../support/import/gpxTracks.js';
import { expect, test } from './fixtures.js';
import {
  chooseOption,
  getByRole,
  getButton,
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
  await chooseOption(page, 'Other');
  await getByRole(page, 'checkbox', 'Custom').click();
  await getTextbox(page, 'Sport name').fill('Kicksled');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit')).toBeVisible();
  await pressButton(page, 'Back');

  await openTab(page, 'Record');
  await pressButton(page, 'More');
  await startRecording(page, 'Paddling');
  await skipFiveMinutes(page);
  expect((await finishRecording(page)).subSport).toBe('paddling');
  await pressButton(page, 'Back');

  await chooseFilters(page, ['Other 2', 'Custom 1']);
  await expectTitles(page, ['Lakeside']);
});

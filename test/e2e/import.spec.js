import { buildStravaEntries } from '../support/import/accountExports.js';
import { buildZip } from '../support/buildZip.js';
import { expect, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import { getButton, getText, getToast, openApp, openTab, pressButton } from './pages/appPage.js';
import {
  getImportCounts,
  importFiles,
  openFilesFromOtherApp,
  openImport,
  undoImport,
} from './pages/importPage.js';
import { getRow } from './pages/listPage.js';

test('an archive from another app is imported, listed, and undone later', async ({ page }) => {
  const entries = buildStravaEntries();
  await openApp(page);
  await openFilesFromOtherApp(page, [
    { name: 'export.zip', content: await buildZip(entries) },
    { name: 'copy.gpx', content: entries['activities/501.gpx'] },
    { name: 'coast.kml', content: '<kml/>' },
  ]);
  await expect(getImportCounts(page)).toHaveText('3 imported, 1 skipped (duplicates), 1 failed');
  await expect(getText(page, 'Not a GPX, TCX, FIT or ZIP file.')).toBeVisible();
  await expect(getText(page, 'Same start and distance as “Café loop, easy”')).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'View activities');
  await expect(getRow(page, 'Pool')).toBeVisible();

  await openImport(page);
  await pressButton(page, /^Last import/);
  await undoImport(page);
  await expect(getToast(page)).toContainText('Import undone');
  await importFiles(page, [{ name: 'activities.csv', content: entries['activities.csv'] }]);
  await expect(getText(page, 'Choose the whole ZIP instead.')).toBeVisible();
  await expect(getButton(page, 'Choose other files')).toBeVisible();
  await pressButton(page, 'Close');
  await openTab(page, 'Activities');
  await expect(getText(page, 'No activities yet')).toBeVisible();
});

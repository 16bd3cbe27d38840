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
  await expect(getText(page, 'Imported before as “Café loop, easy”')).toBeVisible();
  await expect(getButton(page, /^Pool.*2026/)).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'View activities');
  await expect(getRow(page, 'Pool')).toBeVisible();

  await openImport(page);
  await pressButton(page, /^Last import/);
  await undoImport(page);
  await expect(getToast(page)).toContainText('Import undone');
  const table = 'Activity Type,Date,Favorite,Title\nRunning,2026-05-03 08:00:00,false,Park';
  await importFiles(page, [{ name: 'Activities.csv', content: table }]);
  await expect(getText(page, 'Use Export Your Data')).toBeVisible();
  await expect(getButton(page, 'Choose other files')).toBeVisible();
  await pressButton(page, 'Close');
  await openTab(page, 'Activities');
  await expect(getText(page, 'No activities yet')).toBeVisible();
});

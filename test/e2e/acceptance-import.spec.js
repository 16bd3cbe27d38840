import { buildFileActivity, buildGpx, buildTcx } from '../support/activityFiles.js';
import { expect, test } from './fixtures.js';
import { callService, getText, openApp, pressButton } from './pages/appPage.js';
import { openFileInDetail } from './pages/detailPage.js';
import { getImportCounts, importFiles, openImport } from './pages/importPage.js';

test('acceptance 4: importing the same GPX twice skips it', async ({ page }) => {
  const files = [{ name: 'run.gpx', content: buildGpx(buildFileActivity()) }];
  await openApp(page);
  await openImport(page);
  await importFiles(page, files);
  await expect(getImportCounts(page)).toHaveText('1 imported, 0 skipped (duplicates), 0 failed');
  await pressButton(page, 'Close');
  await openImport(page);
  await importFiles(page, files);
  await expect(getImportCounts(page)).toHaveText('0 imported, 1 skipped (duplicates), 0 failed');
});

// The specification expects 112, but its own formula gives 108.1; see docs/calculations.md.
test('acceptance 11: an hour at 150 bpm has a training load of 108.1', async ({ page }) => {
  const run = buildFileActivity({ durationS: 3600, distanceM: 10_000, hr: 150 });
  await openApp(page);
  await callService(page, 'athlete.updateProfile', {
    restHr: 50,
    maxHr: 190,
    ftpW: null,
    weightKg: null,
  });
  await openFileInDetail(page, { name: 'run.tcx', content: buildTcx(run) });
  await expect(getText(page, 'Training load').first().locator('../..')).toHaveText(
    /^Training load108(\.1)?$/,
  );
});

import { rm } from 'node:fs/promises';
import {
  buildGarminFiles,
  createSimulatedVolumes,
} from '@lapwing/dev/features/connections/simulatedDevices.js';
import { startMockServices } from '@lapwing/dev/features/connections/startMockServices.js';
import { buildStravaEntries } from '../support/import/accountExports.js';
import { buildFileActivity, buildFit, buildGpx } from '../support/activityFiles.js';
import { buildZip } from '../support/buildZip.js';
import { writeFiles } from '../support/writeFiles.js';
import { test as desktopTest } from './desktopFixture.js';
import { expect } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import { getDialog, getText, getTextbox, pressButton } from './pages/appPage.js';
import {
  authorizeService,
  fillCredential,
  getConnection,
  pressCardButton,
} from './pages/connectionsPage.js';
import { openSection } from './pages/desktopPage.js';
import { getImportCounts, importFiles } from './pages/importPage.js';
import { getRow } from './pages/listPage.js';

const WATCH_NAME = 'Garmin Forerunner 255';

const test = desktopTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async mockServices({}, provide) {
    const mockServices = await startMockServices();
    await provide(mockServices);
    mockServices.close();
  },
  hostOptions: ({ mockServices: { serviceGateway } }, provide, testInfo) =>
    provide({ serviceGateway, volumes: createSimulatedVolumes(testInfo.outputPath('volumes')) }),
});

const buildRun = (title, date) => buildFileActivity({ title, startTime: `${date}T07:00:00Z` });

test('an activity that arrives by API, archive and device is stored once', async ({
  desktop: { page },
  mockServices: { accounts },
}, testInfo) => {
  const sharedRun = buildRun('Shared run', '2026-05-03');
  const rows = page.getByTestId('activity-row');
  await openSection(page, 'Connections');

  await test.step('connect to Strava', async () => {
    [sharedRun, buildRun('Only on Strava', '2026-06-01')].forEach(accounts.strava.addActivity);
    await pressCardButton(page, 'Strava', 'Connect');
    await expectAccessible(page);
    await authorizeService(page);
    await expect(getConnection(page, 'Strava')).toContainText('Last import: 2 activities');
  });

  await test.step('plug in a watch', async () => {
    const volumePath = testInfo.outputPath('volumes/GARMIN');
    const files = { '1.fit': buildFit(sharedRun), '2.fit': buildFit(buildRun(null, '2026-06-02')) };
    await writeFiles(volumePath, buildGarminFiles(files));
    await pressButton(page, `Allow ${WATCH_NAME}`);
    await expect(getConnection(page, WATCH_NAME)).toContainText('Last import: 1 activity');
    await expectAccessible(page);
    await rm(volumePath, { recursive: true });
    await expect(getConnection(page, WATCH_NAME)).toContainText('Not plugged in');
  });

  await test.step('import the archive', async () => {
    await pressCardButton(page, 'Strava', 'Import archive');
    await importFiles(page, [
      { name: 'export.zip', content: await buildZip(buildStravaEntries()) },
    ]);
    await expect(getImportCounts(page)).toContainText(/2 imported.*1 skipped/);
    await pressButton(page, 'View activities');
    await expect(rows).toHaveCount(5);
    await expect(getRow(page, 'Only on Strava')).toBeVisible();
  });

  await test.step('disconnect and delete what only the API delivered', async () => {
    await openSection(page, 'Connections');
    await pressCardButton(page, 'Strava', 'Disconnect');
    await expect(getDialog(page)).toContainText('This deletes 1 activity,');
    await getDialog(page).getByRole('switch').click();
    await getDialog(page).getByRole('button', { name: 'Disconnect' }).click();
    await openSection(page, 'Activities');
    await expect(rows).toHaveCount(4);
    // The API's title goes with its source, and the archive's takes its place.
    await expect(getRow(page, 'Café loop, easy')).toBeVisible();
  });
});

test('a wrong key or path, and revoked access, say what to do', async ({
  desktop: { page },
  mockServices: { accounts },
}, testInfo) => {
  const directory = testInfo.outputPath('Trainer');
  await writeFiles(directory, {
    'a.gpx': buildGpx(buildRun('Indoors', '2026-06-03')),
    'b.fit': '?',
  });
  await openSection(page, 'Connections');
  await pressButton(page, 'Add folder');
  await getTextbox(page, 'Folder').fill(`${directory}-missing`);
  await pressButton(page, 'Add folder');
  await expect(getText(page, /^Lapwing cannot open a folder/)).toBeVisible();
  await getTextbox(page, 'Folder').fill(directory);
  await pressButton(page, 'Add folder');

  const card = getConnection(page, 'Garmin Connect');
  await pressCardButton(page, 'Garmin Connect', 'Connect');
  await fillCredential(page, 'Personal API key', 'wrong');
  await pressButton(page, 'Connect');
  await expect(getText(page, /^The service did not accept your key/)).toBeVisible();
  await fillCredential(page, 'Personal API key');
  await pressButton(page, 'Connect');
  await expect(card).toContainText('Last checked');

  accounts.garmin.revokeAccess();
  await pressCardButton(page, 'Garmin Connect', 'Import now');
  await expect(card.getByRole('alert')).toContainText('Connect again to continue');
  await expect(getConnection(page, 'Trainer')).toContainText(/1 activity.*b\.fit: Not a GPX/s);
});

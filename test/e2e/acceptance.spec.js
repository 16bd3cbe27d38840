import { buildFileActivity, buildGpx, buildTcx } from '../support/activityFiles.js';
import { buildTrackDraft } from '../support/buildDraft.js';
import { expect, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import { compareFromDetail, expectComparedRow, getSeriesPath } from './pages/analysisPage.js';
import {
  callService,
  getApp,
  getButton,
  getDialog,
  getHeading,
  getText,
  getToast,
  openApp,
  openTab,
  pressButton,
  pressToastButton,
} from './pages/appPage.js';
import {
  CHART_MAP_TITLE,
  dragChart,
  getChart,
  getMap,
  openFileInDetail,
  readMarkerPosition,
} from './pages/detailPage.js';
import { addItem, addRunByHand, getItemCard, getPastDate } from './pages/equipmentPage.js';
import {
  getImportCounts,
  importFiles,
  openFilesFromOtherApp,
  openImport,
} from './pages/importPage.js';
import {
  addActivities,
  chooseFilters,
  chooseSort,
  expectTitles,
  swipeToDelete,
} from './pages/listPage.js';
import { getPaywall, openAppAsSubscriber, openProFeature } from './pages/proPage.js';
import {
  finishRecording,
  openRecordTab,
  setSimulatorOption,
  skipFiveMinutes,
  startRecording,
} from './pages/recordPage.js';
import {
  buildRunFile,
  expectRangeDistance,
  getEffortRows,
  saveSegment,
  startSegment,
  tapRoute,
} from './pages/segmentsPage.js';

test('acceptance 1: a fresh install shows the empty list with three buttons', async ({ page }) => {
  await openApp(page);
  await expect(getHeading(page, 'No activities yet')).toBeVisible();
  for (const name of ['Record', 'Import file', 'Import from Health']) {
    await expect(getButton(page, name)).toBeVisible();
  }
});

test('acceptance 2: a recorded walk has a distance, a map and a place name', async ({ page }) => {
  await openRecordTab(page);
  await startRecording(page, 'Walk');
  await skipFiveMinutes(page);
  const { distanceM } = await finishRecording(page);
  expect(distanceM).toBeGreaterThan(300);
  await expect(getText(page, (distanceM / 1000).toFixed(2)).first()).toBeVisible();
  await expect(getApp(page).getByTitle(/map/i).filter({ visible: true }).first()).toBeVisible();
  await expect(getText(page, /Sweden/).first()).toBeVisible();
});

test('acceptance 3: without location, an indoor activity saves with distance 0', async ({
  page,
}) => {
  await openRecordTab(page);
  await setSimulatorOption(page, 'Location access', 'Denied');
  await expect(getText(page, 'No access to location')).toBeVisible();
  await pressButton(page, 'Start');
  await expect(getDialog(page)).toContainText('Lapwing needs your location');
  await pressButton(page, 'Record indoors');
  await expect(getDialog(page)).toBeHidden();
  await skipFiveMinutes(page);
  const activity = await finishRecording(page);
  expect(activity).toMatchObject({ isIndoor: true, distanceM: 0 });
  expect(activity.durationS).toBeGreaterThanOrEqual(300);
});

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

test('acceptance 5: filtering by Run and sorting by distance shows the runs, longest first', async ({
  page,
}) => {
  await openApp(page);
  await addActivities(page, [
    { title: 'Short run', distanceM: 5000 },
    { title: 'Ride', sport: 'ride', distanceM: 15_000 },
    { title: 'Swim', sport: 'swim', distanceM: 1500 },
    { title: 'Long run', distanceM: 9000 },
  ]);
  await chooseFilters(page, ['Run 2']);
  await chooseSort(page, 'Distance, Longest');
  await expectTitles(page, ['Long run', 'Short run']);
});

test('acceptance 6: dragging the chart moves the map marker to the matching point', async ({
  page,
}) => {
  const getPoint = t => ({
    lat: 51.45 + t / 30_000,
    lon: -2.6 + t / 60_000,
    hr: t < 300 ? 130 : 160,
  });
  await openApp(page);
  await openFileInDetail(page, {
    name: 'run.gpx',
    content: buildGpx(buildFileActivity({ getPoint })),
  });

  await dragChart(page, 0.1, 0.25);
  await expect.poll(() => readMarkerPosition(page)).toEqual([51.455, -2.5975]);
  await expect(getChart(page)).toHaveAttribute('aria-valuetext', /^0\.58 km, 130 bpm/);

  await dragChart(page, 0.25, 0.75);
  await expect.poll(() => readMarkerPosition(page)).toEqual([51.465, -2.5925]);
  await expect(page.getByTestId('chart-tooltip')).toContainText('160 bpm');
  await expect(getMap(page, CHART_MAP_TITLE).locator('.position-marker')).toBeInViewport();
});

test('acceptance 7: comparing two activities overlays two coloured series', async ({ page }) => {
  await openApp(page);
  await callService(page, 'activities.saveDrafts', [
    buildTrackDraft({
      title: 'Tempo',
      startTime: '2026-06-01T07:00Z',
      distanceM: 2400,
      intervalS: 10,
    }),
    buildTrackDraft({
      title: 'Easy',
      startTime: '2026-06-02T07:00Z',
      distanceM: 2000,
      intervalS: 10,
    }),
  ]);
  await compareFromDetail(page, 'Tempo');
  await expect(getHeading(page, 'Add one more')).toBeVisible();
  await compareFromDetail(page, 'Easy');

  for (const [letter, color] of Object.entries({ A: '#274DD3', B: '#FF5E00' })) {
    await expect(getSeriesPath(page, letter)).toHaveAttribute('stroke', color);
    await expect(getSeriesPath(page, letter)).toHaveAttribute('d', /^M[\d. ]+(L[\d. ]+){20,}$/);
  }
  await expectComparedRow(page, ['Avg pace, /km', '4:10', '5:00', '−0:50']);
});

test('acceptance 8: a free user meets the paywall, and a purchase unlocks Segments', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Pro');
  await expect(getPaywall(page)).toBeVisible();
  await expect(getText(page, /^Segments$/)).toBeVisible();
  await expect(getButton(page, /^Segments/)).toBeHidden();
  await expectAccessible(page);

  await pressButton(page, 'Start 7-day free trial');
  await openProFeature(page, 'Segments');
  await expect(getHeading(page, 'No segments yet')).toBeVisible();
  await expect(getButton(page, 'New segment')).toBeEnabled();
});

test('acceptance 9: a second activity on a segment’s route gives two ranked efforts', async ({
  page,
}) => {
  await openAppAsSubscriber(page);
  await openFilesFromOtherApp(page, [buildRunFile('Steady', '2026-05-03T07:00:00Z', 600)]);
  await pressButton(page, 'Close');
  await openProFeature(page, 'Segments');
  await startSegment(page, 'Steady');
  await tapRoute(page, 0.25);
  await expectRangeDistance(page, '1.50 km');
  await tapRoute(page, 0.75);
  await expectRangeDistance(page, '1.00 km');
  await saveSegment(page, 'Middle kilometre');

  await openFilesFromOtherApp(page, [buildRunFile('Tempo', '2026-05-10T07:00:00Z', 500)]);
  await pressButton(page, 'Close');
  await expect(getEffortRows(page)).toHaveText([/^1Tempo.*4:10.*Top/, /^2Steady.*5:00\+0:50/]);
});

test('acceptance 10: a run that takes shoes to 95 of 100 km shows a warning', async ({ page }) => {
  await openAppAsSubscriber(page);
  await openProFeature(page, 'Equipment');
  await addItem(page, {
    Name: 'Trainers',
    startDate: getPastDate(2),
    'Distance limit': '100',
    'Already used': '85',
  });
  await expect(getHeading(page, 'Trainers')).toBeVisible();

  await addRunByHand(page, '10');
  await expect(getToast(page)).toContainText('Trainers: 95% worn');
  await expect(page.getByRole('tab', { name: 'Pro, 1 item needs attention' })).toBeVisible();
  await openProFeature(page, 'Equipment');
  await expect(getItemCard(page, 'Trainers')).toContainText('95 of 100 km');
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

test('acceptance 12: undo restores deleted activities, and without it usage drops', async ({
  page,
}) => {
  await openAppAsSubscriber(page);
  const shoes = { name: 'Trainers', type: 'shoe', limitKm: 600, initialKm: 100 };
  const { id } = await callService(page, 'equipment.createEquipment', shoes);
  await addActivities(page, [
    { title: 'Third' },
    { title: 'Second', distanceM: 10_000, equipmentIds: [id] },
    { title: 'First' },
  ]);

  await swipeToDelete(page, 'Second');
  await swipeToDelete(page, 'First');
  await expectTitles(page, ['Third']);
  await expect(getToast(page)).toContainText('2 activities deleted');
  await pressToastButton(page, 'Undo');
  await expectTitles(page, ['Third', 'Second', 'First']);
  await openProFeature(page, 'Equipment');
  await expect(getItemCard(page, 'Trainers')).toContainText('110 of 600 km');

  await openTab(page, 'Activities');
  await swipeToDelete(page, 'Second');
  await openTab(page, 'Pro');
  await expect(getItemCard(page, 'Trainers')).toContainText('100 of 600 km');
});

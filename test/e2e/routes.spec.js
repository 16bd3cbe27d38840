import { writeFile } from 'node:fs/promises';
import { buildStreetMap } from '../support/buildStreetMap.js';
import { buildAttemptDraft, buildRouteGpx } from '../support/routes/routeFiles.js';
import { traceText } from '../support/routes/routeShapes.js';
import { test } from './desktopFixture.js';
import { expect } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  callService,
  chooseOption,
  getButton,
  getHeading,
  getPanelSection,
  getText,
  getTextbox,
  openApp,
  openTab,
  pressButton,
} from './pages/appPage.js';
import { dropPaths, openSection } from './pages/desktopPage.js';
import { getMap, hasTileColor } from './pages/detailPage.js';
import { getImportCounts, openFilesFromOtherApp } from './pages/importPage.js';
import { openAppAsSubscriber } from './pages/proPage.js';
import {
  finishRecording,
  getSimulator,
  openRecordTab,
  setSimulatorOption,
  skipFiveMinutes,
  startRecording,
} from './pages/recordPage.js';

const ROUTE_GPX = buildRouteGpx('Park way', traceText('0,0 0,2500 1501,2500'));
const LIGHT_ROAD_COLOR = '#FFFFFF';

const getLiveMap = page => getMap(page, 'Map of your route so far');
const getSpokenTexts = (page, pattern) => getPanelSection(page, 'Notifications').getByText(pattern);

// Chromium suggests this option when the test polls the tiles' pixels.
test.use({ expectedConsolePattern: /willReadFrequently/ });

test('imports a route, follows it, leaves it and returns', async ({ page }) => {
  await openApp(page);
  await openFilesFromOtherApp(page, [{ name: 'park.gpx', content: ROUTE_GPX }]);
  await expect(getText(page, 'Route “Park way”')).toBeVisible();
  await pressButton(page, 'View route');
  await pressButton(page, 'Follow this route');
  await expect(getText(page, /Park way · 4.00\skm/)).toBeVisible();
  await startRecording(page, 'Run');
  await skipFiveMinutes(page);
  await expect(getText(page, 'Distance left').locator('../..')).toHaveText(/(3.0|2.\d)\d km/);

  const offRouteToggle = getSimulator(page).getByLabel('Athlete on a detour');
  await offRouteToggle.check();
  await skipFiveMinutes(page);
  await expect(getText(page, /^go \d+\sm east$/)).toBeVisible();
  await expectAccessible(page);
  await offRouteToggle.uncheck();
  await skipFiveMinutes(page);
  await expect(getSpokenTexts(page, /route/)).toHaveText([
    /Off route. The route is \d+ metres east, behind you./,
    /Back on route. [\d.]+ kilometres to go./,
  ]);
  await expect(getText(page, 'Off route')).toBeHidden();
});

test('suggests a usual route, races an earlier attempt and ranks the result', async ({ page }) => {
  await openAppAsSubscriber(page);
  const drafts = [720, 750].map((durationS, index) =>
    buildAttemptDraft(traceText('0,0 0,1000 501,1000'), 1500 / durationS, {
      startTime: `2025-05-0${index + 1}T08:00Z`,
    }),
  );
  await callService(page, 'activities.saveDrafts', drafts);
  await setSimulatorOption(page, 'Route', 'Open road');
  await openTab(page, 'Record');
  await pressButton(page, /^Follow 1.50\skm · 2 times/);
  await pressButton(page, /^Race against Your best · 12:00/);
  await chooseOption(page, /2 May 2025 12:30/);
  await startRecording(page, 'Run');
  await skipFiveMinutes(page);
  await expect(getText(page, /^[234]:\d\d ahead$/)).toBeVisible();
  await expect(getLiveMap(page).locator('.rival-marker')).toHaveText('2 May 2025');

  await skipFiveMinutes(page);
  await expect(
    getSpokenTexts(page, /Route complete. 4 minutes .*ahead of your earlier attempt/),
  ).toBeVisible();
  await finishRecording(page);
  await expect(getText(page, 'Your best on this route')).toBeVisible();
});

test('shows streets in a first recording, and says where it has none', async ({ page }) => {
  await openRecordTab(page);
  await startRecording(page, 'Run');
  await expect.poll(() => hasTileColor(getLiveMap(page), LIGHT_ROAD_COLOR)).toBe(true);
  await skipFiveMinutes(page);
  await pressButton(page, 'Route options');
  await pressButton(page, /^Back to start/);
  await expect(getText(page, 'Distance left')).toBeVisible();
  await pressButton(page, 'Route options');
  await pressButton(page, 'Stop following');

  await setSimulatorOption(page, 'Route', 'Open road');
  await skipFiveMinutes(page);
  await pressButton(page, 'Show the map full screen');
  await pressButton(page, /^No streets for this area/);
  await expect(getHeading(page, 'Street maps')).toBeVisible();
  await openFilesFromOtherApp(page, [{ name: 'bristol.pmtiles', content: buildStreetMap() }]);
  await pressButton(page, 'Street maps');
  await expect(getButton(page, 'Remove bristol.pmtiles')).toBeVisible();
});

test('takes a street map and a route that are dropped on the desktop, and edits the route', async ({
  desktop,
}, testInfo) => {
  const { page } = desktop;
  const paths = ['bristol.pmtiles', 'park.gpx'].map(name => testInfo.outputPath(name));
  await writeFile(paths[0], buildStreetMap());
  await writeFile(paths[1], ROUTE_GPX);
  await dropPaths(page, paths);
  await expect(getImportCounts(page)).toContainText('2 imported');
  expect(await desktop.services.maps.listStreetMaps()).toMatchObject([{ isAvailable: true }]);

  await pressButton(page, /^park.gpx/);
  await pressButton(page, 'Route actions');
  await pressButton(page, 'Rename');
  await getTextbox(page, 'Name').fill('Way home');
  await pressButton(page, 'Save');
  await expect(getHeading(page, 'Way home')).toBeVisible();
  await openSection(page, 'Routes');
  await pressButton(page, /^Way home/);
  await pressButton(page, 'Route actions');
  await pressButton(page, 'Delete');
  await expect(getHeading(page, 'Know the way')).toBeVisible();
});

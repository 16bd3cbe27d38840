import { buildStreetMap } from '../support/buildStreetMap.js';
import { buildRouteGpx } from '../support/routes/routeFiles.js';
import { traceText } from '../support/routes/routeShapes.js';
import { expect, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  getButton,
  getHeading,
  getPanelSection,
  getText,
  openApp,
  pressButton,
} from './pages/appPage.js';
import { getMap, hasTileColor } from './pages/detailPage.js';
import { openFilesFromOtherApp } from './pages/importPage.js';
import {
  getSimulator,
  openRecordTab,
  setSimulatorOption,
  skipFiveMinutes,
  startRecording,
} from './pages/recordPage.js';

const LIGHT_ROAD_COLOR = '#FFFFFF';

const getLiveMap = page => getMap(page, 'Map of your route so far');
const getSpokenTexts = (page, pattern) => getPanelSection(page, 'Notifications').getByText(pattern);

// Chromium suggests this option when the test polls the tiles' pixels.
test.use({ expectedConsolePattern: /willReadFrequently/ });

test('imports a route, follows it, leaves it and returns', async ({ page }) => {
  await openApp(page);
  const content = buildRouteGpx('Park way', traceText('0,0 0,2500 1501,2500'));
  await openFilesFromOtherApp(page, [{ name: 'park.gpx', content }]);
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
  await expect(getText(page, /^\d+\sm east$/)).toBeVisible();
  await expectAccessible(page);
  await offRouteToggle.uncheck();
  await skipFiveMinutes(page);
  await expect(getSpokenTexts(page, /route/)).toHaveText([
    /Off route. The route is \d+ metres east, behind you./,
    /Back on route. [\d.]+ kilometres to go./,
  ]);
  await expect(getText(page, 'Off route')).toBeHidden();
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

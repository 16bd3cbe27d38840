import { buildFileActivity, buildGpx } from '../support/activityFiles.js';
import { buildStreetMap } from '../support/buildStreetMap.js';
import { expect, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  chooseOption,
  getButton,
  getDialog,
  getHeading,
  getText,
  getToast,
  openApp,
  openTab,
  pressButton,
  reloadApp,
} from './pages/appPage.js';
import {
  addStreetMap,
  CHART_MAP_TITLE,
  dragChart,
  getChart,
  getMap,
  getSeriesChip,
  hasTileColor,
  openFileInDetail,
  readMarkerPosition,
} from './pages/detailPage.js';

const MARKUP = '<img src="/markup.png"> & <b>run</b>';
const DARK_WATER_COLOR = '#11264D';

const buildFile = options => ({
  name: 'run.gpx',
  content: buildGpx(buildFileActivity({ hr: 150, distanceM: 2500, ...options })),
});

// Chromium suggests this option when the test polls the tiles' pixels.
test.use({ expectedConsolePattern: /willReadFrequently/ });

test('shows markup as text, and requests only its own files and one rounded place', async ({
  page,
  baseURL,
}) => {
  const urls = [];
  page.on('request', request => urls.push(request.url().replace(baseURL, '')));
  const { name, content } = buildFile({ title: MARKUP });
  await openApp(page);
  await openFileInDetail(page, {
    name,
    content: content.replace('<type>', `<desc><![CDATA[Notes ${MARKUP}]]></desc><type>`),
  });

  await expect(getHeading(page, MARKUP)).toBeVisible();
  await expect(getText(page, `Notes ${MARKUP}`)).toBeVisible();
  await expect(getText(page, 'Sun 3 May 2026, 8:00 · Bristol, United Kingdom')).toBeVisible();
  await expect(page.getByRole('row', { name: '3 0.50 km 2:00 4:00 150' })).toBeVisible();
  await expectAccessible(page);

  // Markers let a tap through to the track beneath them.
  const kilometreMarker = getMap(page, CHART_MAP_TITLE).getByText('1', { exact: true });
  await getChart(page).scrollIntoViewIfNeeded();
  await kilometreMarker.click({ force: true });
  await expect(getChart(page)).toHaveAttribute('aria-valuetext', /^(0\.9|1\.0)\d km/);
  await getChart(page).press('ArrowRight');
  await expect(getChart(page)).toHaveAttribute('aria-valuetext', /^1\.(0[4-9]|1\d) km/);

  const isOwnFile = url => /^\/(assets\/[\w.-]+)?$/.test(url);
  expect(urls.filter(url => !isOwnFile(url))).toEqual(['/v1/place?lat=51.45&lon=-2.59']);
});

test('remembers the chart for each sport, and follows a track across the date line', async ({
  page,
}) => {
  await openApp(page);
  await openFileInDetail(page, buildFile());
  await getSeriesChip(page, 'HR').click();
  await pressButton(page, 'Plot against: km');
  await chooseOption(page, 'Time');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('xAxisName'));

  await reloadApp(page);
  const getPoint = t => ({ lat: -16.8, lon: t / 30_000 + (t < 300 ? 179.99 : -180.01) });
  await openFileInDetail(page, buildFile({ startTime: '2026-05-04T07:00:00Z', getPoint }));
  await expect(getSeriesChip(page, 'HR')).not.toBeChecked();
  await expect(getButton(page, 'Plot against: Time')).toBeVisible();
  await expect(getMap(page).getByText('500 m')).toBeVisible();
  await dragChart(page, 0.25, 0.75);
  await expect.poll(() => readMarkerPosition(page)).toEqual([-16.8, -179.995]);

  // At this width the tooltip of three series takes two lines.
  await getSeriesChip(page, 'HR').click();
  await page.setViewportSize({ width: 280, height: 700 });
  await getChart(page).click();
  const chip = await getButton(page, 'Plot against: Time').boundingBox();
  const tooltip = await page.getByTestId('chart-tooltip').boundingBox();
  expect(tooltip.height).toBeGreaterThan(30);
  expect(tooltip.y).toBeGreaterThanOrEqual(chip.y + chip.height);
  await getSeriesChip(page, 'HR').click();
  await page.setViewportSize({ width: 800, height: 884 });

  await pressButton(page, 'Back');
  const ride = buildFile({ startTime: '2026-05-05T07:00:00Z', sport: 'ride' });
  await openFileInDetail(page, { ...ride, name: 'ride.gpx' });
  await expect(getSeriesChip(page, 'HR')).toBeChecked();
  await pressButton(page, 'Delete');
  await expect(getToast(page)).toContainText('Undo');
  await expect(getChart(page)).toBeHidden();
});

test('draws an added street map, and names the fault of a wrong file', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Street maps 1 map');
  await addStreetMap(page, 'run.pmtiles', Buffer.from(buildFile().content));
  await expect(getText(page, 'This is not a map file.')).toBeVisible();
  await addStreetMap(page, 'bristol.pmtiles', buildStreetMap());
  await expect(getText(page, 'bristol.pmtiles')).toBeVisible();

  await openFileInDetail(page, buildFile());
  await expect.poll(() => hasTileColor(getMap(page), DARK_WATER_COLOR)).toBe(true);
  await pressButton(page, 'Show the map full screen');
  await expect(getMap(page, 'Full-screen map').locator('.finish-marker')).toBeVisible();
  await getDialog(page).getByRole('button', { name: 'Colour the route by: Heart rate' }).click();
  await chooseOption(page, 'Elevation');
  await expect(
    getDialog(page).getByRole('button', { name: 'Elevation, 20 to 20 m' }),
  ).toBeVisible();
});

import { buildFileActivity, buildGpx } from '../support/activityFiles.js';
import { expect, test } from './fixtures.js';
import { openApp } from './pages/appPage.js';
import {
  CHART_MAP_TITLE,
  dragChart,
  getChart,
  getMap,
  openFileInDetail,
  readMarkerPosition,
} from './pages/detailPage.js';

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

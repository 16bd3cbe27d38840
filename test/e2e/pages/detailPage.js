import { expect } from '@playwright/test';
import { getApp, getButton, getByRole } from './appPage.js';
import { openFilesFromOtherApp } from './importPage.js';

export const CHART_MAP_TITLE = 'Map of the chart’s position';

export const getMap = (page, title = 'Route map') =>
  getApp(page).getByTitle(title).filter({ visible: true }).contentFrame();

export const getChart = page => getByRole(page, 'slider', 'Activity chart');

export const getSeriesChip = (page, name) => getByRole(page, 'checkbox', name);

export const getImportedFileRow = (page, fileName) => getButton(page, new RegExp(`^${fileName}`));

/** Imports one file, `{name, content}`, and opens its activity. */
export async function openFileInDetail(page, file) {
  await openFilesFromOtherApp(page, [file]);
  await getImportedFileRow(page, file.name).click();
  await expect(getChart(page)).toBeVisible();
}

/** Drags from `startRatio` to `endRatio` (0 to 1) of the width of the chart's elevation line. */
export async function dragChart(page, startRatio, endRatio, stepCount = 4) {
  await getChart(page).scrollIntoViewIfNeeded();
  const { x, width } = await getApp(page)
    .getByTestId('series-eleM')
    .last()
    .evaluate(path => path.getBoundingClientRect().toJSON());
  const { y, height } = await getChart(page).boundingBox();
  await page.mouse.move(x + width * startRatio, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * endRatio, y + height / 2, { steps: stepCount });
  await page.mouse.up();
}

/** The `[lat, lon]` at which Leaflet has placed the cursor's marker. */
export async function readMarkerPosition(page) {
  const marker = getMap(page, CHART_MAP_TITLE).locator('.position-marker');
  return (await marker.getAttribute('aria-label')).split(',').map(Number);
}

/** Whether any tile of `map` has a pixel of exactly `hexColor`. */
export function hasTileColor(map, hexColor) {
  return map.locator('canvas.leaflet-tile').evaluateAll(
    (tiles, expectedPixel) => {
      return tiles.some(tile => {
        const { data } = tile.getContext('2d').getImageData(0, 0, tile.width, tile.height);
        return new Uint32Array(data.buffer).includes(expectedPixel);
      });
    },
    Buffer.from(`${hexColor.slice(1)}ff`, 'hex').readUInt32LE(),
  );
}

export async function addStreetMap(page, name, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Add a street map').click(),
  ]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

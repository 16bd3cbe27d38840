// The seek index of a track chunk lets a scan decode only the blocks of points that lie near a
// segment. It is a JSON array with one entry a block: the bounding box of the block's edges in units
// of 0.001°, then the decoder's `textIndex` and `value` at the block's start for t, lat and lon.
import { sumBy } from 'es-toolkit/math';
import { wrapLongitude } from '../calc/geo.js';
import { SERIES_DEFINITIONS } from '../constants/series.js';
import { defineSteps } from '../steps.js';
import { BLOCK_POINT_COUNT, CHUNK_POINT_COUNT, decodeColumn } from '../track/trackCodec.js';

const UNITS_PER_DEGREE = 1000;
const BOUND_COUNT = 4;

const SERIES_NAMES = ['t', 'lat', 'lon'];
const SCALES = SERIES_NAMES.map(name => SERIES_DEFINITIONS[name].scale);

/** `[minLat, maxLat, minLon, maxLon]` for each block. It includes the last position before the block. */
function listBlockBounds({ lat: lats, lon: lons }) {
  const boundsList = [];
  let lastIndex = lats.findIndex(Number.isFinite);
  for (let index = 0; index < lats.length;) {
    let minLat = lats[lastIndex];
    let maxLat = minLat;
    let minLon = lons[lastIndex];
    let maxLon = minLon;
    const endIndex = Math.min(lats.length, index + BLOCK_POINT_COUNT);
    for (; index < endIndex; index++) {
      const lat = lats[index];
      const lon = lons[index];
      if (lat < minLat) minLat = lat;
      else if (lat > maxLat) maxLat = lat;
      if (lon < minLon) minLon = lon;
      else if (lon > maxLon) maxLon = lon;
      if (lat === lat) lastIndex = index;
    }
    const bounds = [minLat, maxLat, minLon, maxLon];
    boundsList.push(bounds.map(degrees => Math.floor(degrees * UNITS_PER_DEGREE)));
  }
  return boundsList;
}

/** The seek index of each of the `encodedChunks` of `series`; none without positions. */
export const buildSeekIndexes = defineSteps(function* (series, encodedChunks) {
  if (!series.lat) return [];
  const boundsList = listBlockBounds(series);
  yield;
  return encodedChunks.map(chunk => {
    const entries = boundsList.splice(0, CHUNK_POINT_COUNT / BLOCK_POINT_COUNT);
    const lines = chunk.text.split('\n');
    const header = JSON.parse(lines[0]);
    for (const name of SERIES_NAMES) {
      const lineOffset = sumBy(lines.slice(0, header.indexOf(name)), line => line.length + 1);
      chunk.lines[name].blockStates.forEach(({ textIndex, value }, index) =>
        entries[index].push(lineOffset + textIndex, value),
      );
    }
    return JSON.stringify(entries);
  });
});

/** The entry of each block of a track. */
export const parseSeekIndexes = seekIndexes =>
  [].concat(...seekIndexes.map(text => JSON.parse(text)));

/** Tests the rectangle between two corners. One that may cross the antimeridian always passes. */
export function isRectangleInBox({ lat, lon, latRadius, lonRadius }, lat1, lon1, lat2, lon2) {
  if (Math.abs(lat1 + lat2 - 2 * lat) > Math.abs(lat2 - lat1) + 2 * latRadius) return false;
  const lonSpan = Math.abs(lon2 - lon1);
  return (
    lonSpan > 180 || Math.abs(wrapLongitude((lon1 + lon2) / 2 - lon)) <= lonSpan / 2 + lonRadius
  );
}

export const isBlockInBox = (entry, box) =>
  isRectangleInBox(
    box,
    entry[0] / UNITS_PER_DEGREE,
    entry[2] / UNITS_PER_DEGREE,
    (entry[1] + 1) / UNITS_PER_DEGREE,
    (entry[3] + 1) / UNITS_PER_DEGREE,
  );

export const createBlockColumns = () =>
  Object.fromEntries(SERIES_NAMES.map(name => [name, new Float64Array(BLOCK_POINT_COUNT)]));

function decodeBlockColumn(chunk, entry, seriesIndex, pointCount, column) {
  column.fill(NaN);
  const stateIndex = BOUND_COUNT + 2 * seriesIndex;
  const state = { textIndex: entry[stateIndex], value: entry[stateIndex + 1] };
  const target = pointCount < column.length ? column.subarray(0, pointCount) : column;
  decodeColumn(chunk, SCALES[seriesIndex], target, state);
}

/** Fills the columns from createBlockColumns with at most `pointCount` points and then NaN. */
export function decodeBlock(chunk, entry, pointCount, { t, lat, lon }) {
  decodeBlockColumn(chunk, entry, 0, pointCount, t);
  decodeBlockColumn(chunk, entry, 1, pointCount, lat);
  decodeBlockColumn(chunk, entry, 2, pointCount, lon);
}

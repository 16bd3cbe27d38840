// A wheel or foot sensor that fails leaves a constant distance or a speed of 0, while the positions
// go on. These functions replace a column of normalized `series`, since the draft may share it.
import { computeDistanceM } from '../calc/geo.js';
import { computeDistances } from './distances.js';
import { mapSeries } from './mapSeries.js';

// Further than GPS drifts during a rest.
const MIN_TRAVEL_M = 200;
const MIN_STALLED_POINT_COUNT = 10;
const ODOMETER_TOLERANCE = 1.02;

/** Whether the points from `startIndex` to before `endIndex` leave the first one's surroundings. */
export function hasDisplacement({ lat, lon, distM }, startIndex, endIndex) {
  if (endIndex - startIndex < MIN_STALLED_POINT_COUNT) return false;
  const readings = lat ?? distM;
  let originIndex = -1;
  for (let index = startIndex; readings && index < endIndex; index++) {
    if (Number.isNaN(readings[index])) continue;
    if (originIndex < 0) originIndex = index;
    const travelM = lat
      ? computeDistanceM(lat[originIndex], lon[originIndex], lat[index], lon[index])
      : distM[index] - distM[originIndex];
    if (travelM > MIN_TRAVEL_M) return true;
  }
  return false;
}

function findLastAdvanceIndex(distancesM) {
  let advanceIndex = -1;
  for (let index = distancesM.length - 1; index >= 0; index--) {
    if (!distancesM[index]) continue;
    if (advanceIndex >= 0 && distancesM[index] !== distancesM[advanceIndex]) break;
    advanceIndex = index;
  }
  return advanceIndex;
}

/** Continues a `distM` that stops early along the positions, unless `deviceDistanceM` confirms it. */
export function extendStalledDistances(series, breakFlags, { sport, deviceDistanceM }) {
  const { t, lat, lon, distM } = series;
  if (!distM || !lat) return;
  const startIndex = findLastAdvanceIndex(distM);
  const startM = distM[startIndex];
  if (deviceDistanceM > 0 && deviceDistanceM <= ODOMETER_TOLERANCE * startM) return;
  if (!hasDisplacement(series, startIndex, t.length)) return;
  const tail = mapSeries({ t, lat, lon }, column => column.subarray(startIndex));
  const distancesM = computeDistances(tail, breakFlags.subarray(startIndex), sport);
  series.distM = distM.map((distanceM, index) =>
    index < startIndex ? distanceM : startM + distancesM[index - startIndex],
  );
}

/** Makes speeds of 0 during travel missing, and removes a `speedMps` that is mostly such zeros. */
export function clearStalledSpeeds(series) {
  const { speedMps } = series;
  if (!speedMps) return;
  let clearedCount = 0;
  for (let startIndex = speedMps.indexOf(0); startIndex >= 0;) {
    let endIndex = startIndex;
    while (endIndex < speedMps.length && !speedMps[endIndex]) endIndex++;
    if (hasDisplacement(series, startIndex, endIndex)) {
      if (clearedCount === 0) series.speedMps = speedMps.slice();
      series.speedMps.fill(NaN, startIndex, endIndex);
      clearedCount += endIndex - startIndex;
    }
    startIndex = speedMps.indexOf(0, endIndex);
  }
  if (clearedCount > speedMps.length / 2) delete series.speedMps;
}

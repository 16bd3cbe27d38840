import { range, sumBy } from 'es-toolkit/math';
import { getMetresPerLongitude, METRES_PER_DEGREE, wrapLongitude } from '../calc/geo.js';
import { defineSteps } from '../steps.js';
import { encodePath } from './pathCodec.js';

// Bounds the time that one track takes. Up to about four hours at 1 Hz, every fix is read.
const MAX_SAMPLE_COUNT = 15_000;
const MAX_POINT_COUNT = 4000;
const MIN_SPACING_M = 12;
const TOLERANCE_M = 4;
// After this long near one point the athlete stands, and a wider spacing ignores the drift.
const STANDING_DURATION_S = 30;
const STANDING_SPACING_M = 30;

const MEDIAN_SAMPLE_COUNT = 127;
const MIN_SPIKE_DETOUR_M = 40;
const SPIKE_SPEED_RATIO = 1.7;
const MIN_GAP_M = 200;
const GAP_INTERVAL_RATIO = 10;
// Apps that store only the corners leave edges up to this length, at the usual speed.
const MAX_STRAIGHT_M = 1200;
const STRAIGHT_SPEED_RATIO = 2;
const MAX_SPEED_MPS = 100;

/**
 * The columns `{x, y, t, intervalS}` of fixes that are at least MIN_SPACING_M apart, and the `indexes`
 * of at most MAX_POINT_COUNT of them. `intervalS` precedes the fix.
 */
function samplePoints({ t: times, lat: lats, lon: lons }, firstIndex, metresPerLongitude) {
  const lastIndex = lats.findLastIndex(Number.isFinite);
  const stride = Math.ceil((lastIndex - firstIndex + 1) / MAX_SAMPLE_COUNT);
  const createColumn = () => new Float64Array(Math.ceil((lastIndex - firstIndex) / stride) + 1);
  const [x, y, t, intervalS] = Array.from({ length: 4 }, createColumn);
  let count = 0;
  let previousLon = lons[firstIndex];
  let previousTimeS = times ? times[firstIndex] : NaN;
  for (let offset = firstIndex; offset < lastIndex + stride; offset += stride) {
    const index = offset < lastIndex ? offset : lastIndex;
    const lat = lats[index];
    if (lat === null || lat !== lat) continue;
    let lon = lons[index];
    if (lon - previousLon > 180 || lon - previousLon < -180)
      lon = previousLon + wrapLongitude(lon - previousLon);
    const timeS = times ? times[index] : NaN;
    const previousIndex = count > 0 ? count - 1 : 0;
    const deltaX = (x[count] = lon * metresPerLongitude) - x[previousIndex];
    const deltaY = (y[count] = lat * METRES_PER_DEGREE) - y[previousIndex];
    const spacingM =
      timeS - t[previousIndex] > STANDING_DURATION_S ? STANDING_SPACING_M : MIN_SPACING_M;
    const isFinish = index === lastIndex && count > 1 && (deltaX !== 0 || deltaY !== 0);
    if (count === 0 || isFinish || deltaX * deltaX + deltaY * deltaY >= spacingM * spacingM) {
      t[count] = timeS;
      intervalS[count++] = timeS - previousTimeS;
      previousLon = lon;
    }
    previousTimeS = timeS;
  }
  const indexes = range(0, count - 1, Math.ceil(count / MAX_POINT_COUNT));
  indexes.push(count - 1);
  return { x, y, t, intervalS, indexes };
}

function measureDistanceM({ x, y }, fromIndex, toIndex) {
  const deltaX = x[toIndex] - x[fromIndex];
  const deltaY = y[toIndex] - y[fromIndex];
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** The median of `getValue(offset)` over evenly spaced offsets below `length`. */
function estimateMedian(length, getValue) {
  const count = Math.min(length, MEDIAN_SAMPLE_COUNT);
  const values = new Float64Array(count);
  for (let index = 0; index < count; index++)
    values[index] = getValue(Math.floor((index * length) / count));
  return values.sort()[count >> 1];
}

/** The speed on the edge that ends at `indexes[offset]`, or 0 if there is none. */
function measureSpeedMps(points, offset) {
  const { t, indexes } = points;
  if (offset === 0 || offset === indexes.length) return 0;
  const [fromIndex, toIndex] = [indexes[offset - 1], indexes[offset]];
  return measureDistanceM(points, fromIndex, toIndex) / (t[toIndex] - t[fromIndex]);
}

/** Whether the single fix `indexes[offset]` lies off the line, and was reached too fast to be a turn. */
function isSpike(points, offset, lengthM, usualSpeedMps) {
  const { intervalS, indexes } = points;
  const detourM = lengthM - measureDistanceM(points, indexes[offset - 1], indexes[offset + 1]);
  if (!(detourM > MIN_SPIKE_DETOUR_M)) return false;
  const nearbySpeedMps = Math.min(
    measureSpeedMps(points, offset - 1),
    measureSpeedMps(points, offset + 2),
  );
  const maxSpeedMps = SPIKE_SPEED_RATIO * Math.max(usualSpeedMps, nearbySpeedMps);
  return lengthM > maxSpeedMps * (intervalS[indexes[offset]] + intervalS[indexes[offset + 1]]);
}

/** Whether nothing was recorded along an edge, as in a pause on a train. */
function isGap(stepM, intervalS, { usualSpeedMps, maxIntervalS }) {
  const speedRatio = stepM / intervalS / usualSpeedMps;
  const isStraight =
    stepM <= MAX_STRAIGHT_M && Math.max(speedRatio, 1 / speedRatio) <= STRAIGHT_SPEED_RATIO;
  // Without distinct times, as in a planned route, no speed is known.
  const isJump = intervalS > 0 && stepM > MAX_SPEED_MPS * intervalS;
  return isJump || (intervalS > maxIntervalS && !isStraight);
}

/** The indexes of the points of each line between gaps, without spikes. */
function listLines(points) {
  const { intervalS, indexes } = points;
  const { length } = indexes;
  const usualSpeedMps = estimateMedian(length, offset => measureSpeedMps(points, offset));
  const usualIntervalS = estimateMedian(length, offset => intervalS[indexes[offset]]);
  const limits = { usualSpeedMps, maxIntervalS: GAP_INTERVAL_RATIO * Math.max(1, usualIntervalS) };
  let line = [indexes[0]];
  const lines = [line];
  let nextStepM = length > 1 ? measureDistanceM(points, indexes[0], indexes[1]) : 0;
  for (let offset = 1; offset < length; offset++) {
    const index = indexes[offset];
    const previousStepM = nextStepM;
    nextStepM = offset + 1 < length ? measureDistanceM(points, index, indexes[offset + 1]) : NaN;
    const lengthM = previousStepM + nextStepM;
    if (lengthM > MIN_SPIKE_DETOUR_M && isSpike(points, offset, lengthM, usualSpeedMps)) continue;
    const keptIndex = line[line.length - 1];
    const stepM =
      keptIndex === indexes[offset - 1]
        ? previousStepM
        : measureDistanceM(points, keptIndex, index);
    if (stepM > MIN_GAP_M && isGap(stepM, intervalS[index], limits)) lines.push((line = []));
    line.push(index);
  }
  return lines.filter(indexList => indexList.length > 1);
}

/**
 * The last offset in `line` that an edge from `startOffset` can reach, while it leads away and passes
 * every point within TOLERANCE_M. Each point narrows the sector of directions that are still possible.
 */
function findEdgeEnd(points, line, startOffset) {
  const { x, y } = points;
  const startX = x[line[startOffset]];
  const startY = y[line[startOffset]];
  const axisLengthM = measureDistanceM(points, line[startOffset], line[startOffset + 1]);
  const axisX = (x[line[startOffset + 1]] - startX) / axisLengthM;
  const axisY = (y[line[startOffset + 1]] - startY) / axisLengthM;
  let minSlope = -Infinity;
  let maxSlope = Infinity;
  let previousAlongM = 0;
  for (let offset = startOffset + 1, { length } = line; offset < length; offset++) {
    const deltaX = x[line[offset]] - startX;
    const deltaY = y[line[offset]] - startY;
    const alongM = deltaX * axisX + deltaY * axisY;
    const slope = (deltaY * axisX - deltaX * axisY) / alongM;
    if (!(alongM > previousAlongM && slope >= minSlope && slope <= maxSlope))
      return Math.max(offset - 1, startOffset + 1);
    const slopeTolerance = TOLERANCE_M / alongM;
    if (slope - slopeTolerance > minSlope) minSlope = slope - slopeTolerance;
    if (slope + slopeTolerance < maxSlope) maxSlope = slope + slopeTolerance;
    previousAlongM = alongM;
  }
  return line.length - 1;
}

/** Unlike Douglas-Peucker, this takes one pass, and keeps laps up and down one street. */
function simplifyLine(points, line) {
  const indexes = [line[0]];
  for (let offset = 0; offset < line.length - 1;)
    indexes.push(line[(offset = findEdgeEnd(points, line, offset))]);
  return indexes;
}

/**
 * The path of the columns `{lat, lon, t?}`, precise enough to follow streets, with the values that
 * select candidates in SQL. Null if there are no positions or they never move.
 */
export const buildPath = defineSteps(function* (series) {
  const firstIndex = series.lat?.findIndex(Number.isFinite) ?? -1;
  if (firstIndex < 0) return null;
  const metresPerLongitude = getMetresPerLongitude(series.lat[firstIndex]);
  const points = samplePoints(series, firstIndex, metresPerLongitude);
  yield;
  const lines = listLines(points).map(line => simplifyLine(points, line));
  if (lines.length === 0) return null;
  yield;
  const getLat = index => points.y[index] / METRES_PER_DEGREE;
  const getLon = index => points.x[index] / metresPerLongitude;
  const indexes = [].concat(...lines);
  const [lats, lons] = [indexes.map(getLat), indexes.map(getLon)];
  const measureEdgeM = (index, offset) =>
    offset && measureDistanceM(points, indexes[offset - 1], index);
  return {
    path: encodePath(lines.map(line => line.map(index => [getLat(index), getLon(index)]))),
    lengthM: Math.round(sumBy(indexes, measureEdgeM)),
    startLat: lats[0],
    startLon: lons[0],
    south: Math.min(...lats),
    west: Math.min(...lons),
    north: Math.max(...lats),
    east: Math.max(...lons),
  };
});

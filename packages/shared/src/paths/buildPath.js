import { getMetresPerLongitude, METRES_PER_DEGREE, wrapLongitude } from '../calc/geo.js';
import { measureDistanceM } from '../segments/plane.js';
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

/** `[{x, y, t, intervalS, lat, lon}]`, at least MIN_SPACING_M apart. `intervalS` precedes the fix. */
function samplePoints({ t, lat: lats, lon: lons }) {
  const firstIndex = lats.findIndex(Number.isFinite);
  if (firstIndex < 0) return [];
  const lastIndex = lats.findLastIndex(Number.isFinite);
  const stride = Math.ceil((lastIndex - firstIndex + 1) / MAX_SAMPLE_COUNT);
  const metresPerLongitude = getMetresPerLongitude(lats[firstIndex]);
  const points = [];
  let previous = { x: Infinity, y: Infinity, lon: lons[firstIndex] };
  let previousTimeS = t?.[firstIndex];
  for (let offset = firstIndex; offset < lastIndex + stride; offset += stride) {
    const index = offset < lastIndex ? offset : lastIndex;
    const lat = lats[index];
    if (lat === null || lat !== lat) continue;
    let lon = lons[index];
    if (lon - previous.lon > 180 || lon - previous.lon < -180)
      lon = previous.lon + wrapLongitude(lon - previous.lon);
    const x = lon * metresPerLongitude;
    const y = lat * METRES_PER_DEGREE;
    const deltaX = x - previous.x;
    const deltaY = y - previous.y;
    const timeS = t?.[index];
    const spacingM = timeS - previous.t > STANDING_DURATION_S ? STANDING_SPACING_M : MIN_SPACING_M;
    const isFinish = index === lastIndex && points.length > 1 && (deltaX !== 0 || deltaY !== 0);
    if (isFinish || deltaX * deltaX + deltaY * deltaY >= spacingM * spacingM)
      points.push((previous = { x, y, t: timeS, intervalS: timeS - previousTimeS, lat, lon }));
    previousTimeS = timeS;
  }
  return points;
}

/** The median of `getValue(item)` over evenly spaced `items`. */
function estimateMedian(items, getValue = Number) {
  const count = Math.min(items.length, MEDIAN_SAMPLE_COUNT);
  const values = new Float64Array(count);
  for (let index = 0; index < count; index++)
    values[index] = getValue(items[Math.floor((index * items.length) / count)]);
  return values.sort()[count >> 1];
}

function measureEdges(points) {
  const stepsM = points.map((point, index) => index && measureDistanceM(points[index - 1], point));
  const speedsMps = stepsM.map(
    (stepM, index) => index && stepM / (points[index].t - points[index - 1].t),
  );
  return { stepsM, speedsMps, usualSpeedMps: estimateMedian(speedsMps) };
}

/** Leaves out each single fix that lies off the line, and was reached too fast to be a turn. */
function removeSpikes(points, { stepsM, speedsMps, usualSpeedMps }) {
  return points.filter((point, index) => {
    const lengthM = stepsM[index] + stepsM[index + 1];
    if (index === 0 || !(lengthM > MIN_SPIKE_DETOUR_M)) return true;
    const next = points[index + 1];
    const detourM = lengthM - measureDistanceM(points[index - 1], next);
    const nearbySpeedMps = Math.min(speedsMps[index - 1], speedsMps[index + 2] ?? 0);
    const maxSpeedMps = SPIKE_SPEED_RATIO * Math.max(usualSpeedMps, nearbySpeedMps);
    return !(
      detourM > MIN_SPIKE_DETOUR_M && lengthM > maxSpeedMps * (point.intervalS + next.intervalS)
    );
  });
}

/** Splits `points` where nothing was recorded along the way, as in a pause on a train. */
function splitAtGaps(points, usualSpeedMps) {
  const usualIntervalS = estimateMedian(points, point => point.intervalS);
  const maxIntervalS = GAP_INTERVAL_RATIO * Math.max(1, usualIntervalS);
  function isGap(stepM, intervalS) {
    const speedRatio = stepM / intervalS / usualSpeedMps;
    const isStraight =
      stepM <= MAX_STRAIGHT_M && Math.max(speedRatio, 1 / speedRatio) <= STRAIGHT_SPEED_RATIO;
    // Without distinct times, as in a planned route, no speed is known.
    const isJump = intervalS > 0 && stepM > MAX_SPEED_MPS * intervalS;
    return isJump || (intervalS > maxIntervalS && !isStraight);
  }
  const lines = [];
  points.forEach((point, index) => {
    const stepM = index && measureDistanceM(points[index - 1], point);
    if (index === 0 || (stepM > MIN_GAP_M && isGap(stepM, point.intervalS))) lines.push([]);
    lines[lines.length - 1].push(point);
  });
  return lines.filter(line => line.length > 1);
}

/**
 * The index of the last point that an edge from `startIndex` can reach, while it leads away and passes
 * every point within TOLERANCE_M. Each point narrows the sector of directions that are still possible.
 */
function findEdgeEnd(points, startIndex) {
  const { x: startX, y: startY } = points[startIndex];
  const axisX = points[startIndex + 1].x - startX;
  const axisY = points[startIndex + 1].y - startY;
  const axisLengthM = Math.sqrt(axisX * axisX + axisY * axisY);
  let minSlope = -Infinity;
  let maxSlope = Infinity;
  let previousAlongM = 0;
  for (let index = startIndex + 1, { length } = points; index < length; index++) {
    const deltaX = points[index].x - startX;
    const deltaY = points[index].y - startY;
    const alongM = (deltaX * axisX + deltaY * axisY) / axisLengthM;
    const slope = (deltaY * axisX - deltaX * axisY) / axisLengthM / alongM;
    if (!(alongM > previousAlongM && slope >= minSlope && slope <= maxSlope))
      return Math.max(index - 1, startIndex + 1);
    const slopeTolerance = TOLERANCE_M / alongM;
    if (slope - slopeTolerance > minSlope) minSlope = slope - slopeTolerance;
    if (slope + slopeTolerance < maxSlope) maxSlope = slope + slopeTolerance;
    previousAlongM = alongM;
  }
  return points.length - 1;
}

/** Unlike Douglas-Peucker, this takes one pass, and keeps laps up and down one street. */
function simplifyLine(points) {
  const vertices = [points[0]];
  for (let index = 0; index < points.length - 1;)
    vertices.push(points[(index = findEdgeEnd(points, index))]);
  return vertices;
}

/**
 * The path of the columns `{lat, lon, t?}`, precise enough to follow streets, with the values that
 * select candidates in SQL. Null if there are no positions or they never move.
 */
export const buildPath = defineSteps(function* (series) {
  if (!series.lat) return null;
  let points = samplePoints(series);
  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  if (stride > 1)
    points = points.filter((_, index, { length }) => index % stride === 0 || index === length - 1);
  yield;
  const edges = measureEdges(points);
  const denseLines = splitAtGaps(removeSpikes(points, edges), edges.usualSpeedMps);
  yield;
  const lines = denseLines.map(simplifyLine);
  if (lines.length === 0) return null;
  const vertices = lines.flat();
  const [lats, lons] = [vertices.map(({ lat }) => lat), vertices.map(({ lon }) => lon)];
  return {
    path: encodePath(lines.map(line => line.map(({ lat, lon }) => [lat, lon]))),
    lengthM: Math.round(
      vertices.reduce(
        (sumM, vertex, index) => sumM + (index && measureDistanceM(vertices[index - 1], vertex)),
        0,
      ),
    ),
    startLat: lats[0],
    startLon: lons[0],
    south: Math.min(...lats),
    west: Math.min(...lons),
    north: Math.max(...lats),
    east: Math.max(...lons),
  };
});

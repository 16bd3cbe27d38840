import { computeDistanceM, wrapLongitude } from '../../calc/geo.js';
import { SERIES_DEFINITIONS } from '../../constants/series.js';
import { isFootSport } from '../../constants/sports.js';
import { computePositionSteps } from '../distances.js';
import { MIN_JUMP_M, MIN_JUMP_SPEEDS_MPS } from './jumpLimits.js';
import { findPositionBursts } from './positionBursts.js';
import { findPositionOutliers } from './positionOutliers.js';
import { findStationaryDrift } from './stationaryDrift.js';

// The steps between the jumps are the athlete's if the jumps then need at most this multiple of their speed.
const MAX_SKIPPED_SPEED_RATIO = 1.5;
// A longer excursion can hide a stop or several turns.
const MAX_CURVED_S = 45;
const VELOCITY_SPAN_S = 5;
const MAX_EXTRAPOLATED_S = 5;

const { scale: DEGREE_SCALE } = SERIES_DEFINITIONS.lon;
const roundDegrees = degrees => Math.round(wrapLongitude(degrees) * DEGREE_SCALE) / DEGREE_SCALE;

/** Whether the points of an excursion follow the athlete at an offset. */
function isDisplacedPath({ t, lat, lon }, stepsM, { startIndex, endIndex, jumpIndexes }) {
  const skipped = { lat: 0, lon: 0, durationS: 0 };
  let maxKeptMps = 0;
  for (let index = startIndex + 1, previousIndex = startIndex; index <= endIndex; index++) {
    if (Number.isNaN(stepsM[index])) continue;
    if (jumpIndexes.includes(index)) {
      skipped.lat += lat[index] - lat[previousIndex];
      skipped.lon += wrapLongitude(lon[index] - lon[previousIndex]);
      skipped.durationS += t[index] - t[previousIndex];
    } else
      maxKeptMps = Math.max(maxKeptMps, stepsM[index] / Math.max(1, t[index] - t[previousIndex]));
    previousIndex = index;
  }
  const keptS = t[endIndex] - t[startIndex] - skipped.durationS;
  const skippedM = computeDistanceM(lat[startIndex], 0, lat[startIndex] + skipped.lat, skipped.lon);
  const reachM = MIN_JUMP_M + MAX_SKIPPED_SPEED_RATIO * maxKeptMps * skipped.durationS;
  return maxKeptMps > 0 && keptS >= skipped.durationS && skippedM <= reachM;
}

/** `[lat, lon]` in degrees a second, before `index` in `direction` -1 and after it in 1; null if unknown. */
function measureVelocity({ t, lat, lon, sport }, index, direction) {
  let otherIndex = index + direction;
  while (Math.abs(t[otherIndex] - t[index]) < VELOCITY_SPAN_S || Number.isNaN(lat[otherIndex])) {
    otherIndex += direction;
  }
  const intervalS = t[otherIndex] - t[index];
  const distanceM = computeDistanceM(lat[index], lon[index], lat[otherIndex], lon[otherIndex]);
  if (!(distanceM < MIN_JUMP_SPEEDS_MPS[sport] * Math.abs(intervalS))) return null;
  return [lat, lon].map(degrees => wrapLongitude(degrees[otherIndex] - degrees[index]) / intervalS);
}

/** Continues the path from `index` over the wrong fix next to it, if that is the only one at its end. */
function extendPath(track, index, direction) {
  const { t, lat, lon } = track;
  const edgeIndex = index + direction;
  const intervalS = t[edgeIndex] - t[index];
  const isBrief =
    [0, t.length - 1].includes(edgeIndex) && Math.abs(intervalS) <= MAX_EXTRAPOLATED_S;
  const velocity = isBrief && measureVelocity(track, index, -direction);
  if (!velocity) return;
  [lat, lon].forEach((degrees, axis) => {
    degrees[edgeIndex] = roundDegrees(degrees[index] + velocity[axis] * intervalS);
  });
}

/** Turns a straight stretch into the cubic curve that has the velocities of the path at its ends. */
function bendPath(track, { startIndex, endIndex }) {
  const { t, lat, lon } = track;
  const durationS = t[endIndex] - t[startIndex];
  const velocities = [measureVelocity(track, startIndex, -1), measureVelocity(track, endIndex, 1)];
  if (durationS === 0 || durationS > MAX_CURVED_S || velocities.includes(null)) return;
  [lat, lon].forEach((degrees, axis) => {
    const change = wrapLongitude(degrees[endIndex] - degrees[startIndex]);
    const [startExcess, endExcess] = velocities.map(
      velocity => velocity[axis] * durationS - change,
    );
    for (let index = startIndex + 1; index < endIndex; index++) {
      const fraction = (t[index] - t[startIndex]) / durationS;
      const excess = (1 - fraction) * startExcess - fraction * endExcess;
      degrees[index] = roundDegrees(degrees[index] + fraction * (1 - fraction) * excess);
    }
  });
}

/**
 * Rebuilds one coordinate of the points between `startIndex` and `endIndex`: with `hasShape` without
 * the steps to `jumpIndexes`, and else as a straight line.
 */
function rejoinPath(t, degrees, { startIndex, endIndex, jumpIndexes, hasShape }) {
  const skippedIndexes = new Set(jumpIndexes);
  const offsets = new Float64Array(endIndex - startIndex + 1).fill(NaN);
  const skippedTimesS = offsets.slice();
  let offset = 0;
  let skippedS = 0;
  for (let index = startIndex + 1, previousIndex = startIndex; index <= endIndex; index++) {
    if (Number.isNaN(degrees[index])) continue;
    const isKept = hasShape && !skippedIndexes.has(index);
    if (isKept) offset += wrapLongitude(degrees[index] - degrees[previousIndex]);
    else skippedS += t[index] - t[previousIndex];
    offsets[index - startIndex] = offset;
    skippedTimesS[index - startIndex] = skippedS;
    previousIndex = index;
  }
  // What the kept steps leave of the way was travelled during the others.
  const remainder = wrapLongitude(degrees[endIndex] - degrees[startIndex]) - offset;
  for (let position = 1; position < offsets.length - 1; position++) {
    const travelled = offsets[position] + (remainder * skippedTimesS[position]) / (skippedS || 1);
    degrees[startIndex + position] = roundDegrees(degrees[startIndex] + travelled);
  }
}

/** New `{lat, lon}` without the outliers and the drift in `stops`; null if there are none. */
function removeOutliers(series, stepsM, sport, { excursions, startIndex, endIndex, stops = [] }) {
  const ranges = [...stops, ...excursions];
  if (ranges.length === 0 && endIndex - startIndex === stepsM.length) return null;
  const { t } = series;
  for (const range of excursions)
    range.hasShape = range.jumpIndexes && isDisplacedPath(series, stepsM, range);
  const [lat, lon] = [series.lat, series.lon].map(sourceDegrees => {
    const degrees = sourceDegrees.slice();
    for (const range of ranges) rejoinPath(t, degrees, range);
    return degrees.fill(NaN, 0, startIndex).fill(NaN, endIndex);
  });
  const track = { t, lat, lon, sport };
  for (const range of excursions) if (!range.hasShape) bendPath(track, range);
  extendPath(track, startIndex, -1);
  extendPath(track, endIndex - 1, 1);
  return { lat, lon };
}

/** New `{lat, lon}` without excursions, wrong fixes at either end and drift; null if there are none. */
export function cleanPositions(series, stepsM, sport) {
  // A device's own distance leaves drift out, and other sports do go to and fro in a small area.
  const isDriftCounted = !series.distM && (isFootSport(sport) || sport === 'ride');
  const positions = removeOutliers(series, stepsM, sport, {
    ...findPositionOutliers(series, stepsM, sport),
    stops: isDriftCounted ? findStationaryDrift(series, stepsM) : [],
  });
  const cleaned = [
    { ...series, ...positions },
    positions ? computePositionSteps(positions) : stepsM,
    sport,
  ];
  return removeOutliers(...cleaned, findPositionBursts(...cleaned)) ?? positions;
}

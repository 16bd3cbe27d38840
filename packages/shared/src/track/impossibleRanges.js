import { sumBy } from 'es-toolkit/math';
import { MAX_PLAUSIBLE_SPEED_MPS } from '../activity/implausibleSpeed.js';
import {
  addDescentSpeedMps,
  getMaxLevelSpeedMps,
  listLimitDistancesM,
} from '../calc/humanLimits.js';
import { defineSteps } from '../steps.js';
import { getMaxUsualIntervalS } from './signalGaps.js';

const CHECKPOINTS_PER_WINDOW = 4;
// A vehicle waits at lights and crawls in traffic between its impossible stretches.
const MAX_JOINED_INTERVAL_S = 180;
const PLAUSIBLE_WINDOW_M = 1000;
// With this share of its distance impossible, and the rest at this share of the sport's highest
// plausible speed, the whole activity belongs to another sport.
const MISLABELLED_DISTANCE_FRACTION = 0.15;
const MISLABELLED_SPEED_FRACTION = 0.75;
// So does one that is slow uphill, but has this many separate impossible stretches.
const MISLABELLED_RANGE_COUNT = 3;
// A vehicle's stretch includes the adjoining ones that exceed both this share of the sport's highest
// plausible speed and this multiple of the athlete's own speed.
const VEHICLE_SPEED_FRACTION = 0.5;
const VEHICLE_SPEED_RATIO = 1.5;
// Without elevations, a stretch is taken to descend by this height and this grade.
const UNKNOWN_DROP_M = 70;
const UNKNOWN_GRADE = 0.03;
const MAX_CLIMB_SPEED_MPS = 0.8;
const MAX_ACCELERATION_MPS2 = 6;

/** The indexes of points that are at least `spacingM` apart, and of the last one. */
function listCheckpointIndexes(distM, spacingM) {
  const indexes = [];
  const lastIndex = distM.length - 1;
  for (let index = 0; index < lastIndex;) {
    indexes.push(index);
    const limitM = distM[index++] + spacingM;
    while (distM[index + 4] < limitM) index += 4;
    while (distM[index] < limitM) index++;
  }
  indexes.push(lastIndex);
  return indexes;
}

/** The `{from, to}` checkpoints of each stretch of `windowM` that is faster than `levelSpeedMps`. */
function listFastWindows({ t, distM, checkpoints, sport, profile }, windowM, levelSpeedMps) {
  const getDropM = timeS => profile.getDescentM(timeS) - profile.getAscentM(timeS);
  const windows = [];
  for (let from = 0, to = 0, { length } = checkpoints; from < length; from++) {
    const startIndex = checkpoints[from];
    const startM = distM[startIndex];
    while (to < length && distM[checkpoints[to]] - startM < windowM) to++;
    if (to === length) break;
    const endIndex = checkpoints[to];
    const distanceM = distM[endIndex] - startM;
    const speedMps = distanceM / (t[endIndex] - t[startIndex]);
    if (speedMps <= levelSpeedMps) continue;
    const grade = profile
      ? (getDropM(t[endIndex]) - getDropM(t[startIndex])) / distanceM
      : UNKNOWN_DROP_M / distanceM + UNKNOWN_GRADE;
    if (speedMps > addDescentSpeedMps(sport, levelSpeedMps, grade)) {
      windows.push({ from, to });
    }
  }
  return windows;
}

/** Whether most of the distance between two indexes lies in signal gaps or in sudden bursts. */
function isUnreliable({ t, distM }, startIndex, endIndex, { maxIntervalS, countsBursts }) {
  const distanceM = distM[endIndex] - distM[startIndex];
  let unreliableM = 0;
  let previousMps = NaN;
  for (let index = startIndex + 1; index <= endIndex; index++) {
    const stepM = distM[index] - distM[index - 1];
    const intervalS = Math.max(1, t[index] - t[index - 1]);
    const isBurst = Math.abs(stepM / intervalS - previousMps) > MAX_ACCELERATION_MPS2 * intervalS;
    if ((countsBursts && isBurst) || intervalS > maxIntervalS) unreliableM += stepM;
    previousMps = stepM / intervalS;
  }
  return unreliableM > distanceM / 2;
}

/** The kilometres that are far faster than the athlete's others, and that a lift or a GPS fault explains. */
function listAssistedWindows(track, unlikelyWindows) {
  const { t, checkpoints, speedsMps, sport, profile } = track;
  const medianMps = new Float64Array(speedsMps).sort()[speedsMps.length >> 1];
  const windows = listFastWindows(track, PLAUSIBLE_WINDOW_M, VEHICLE_SPEED_RATIO * medianMps);
  const maxIntervalS = windows.length > 0 && getMaxUsualIntervalS(t);
  const unlikelyStarts = new Set(unlikelyWindows.map(({ from }) => from));
  // Runners and riders descend faster than any lift.
  const getClimbM = timeS =>
    profile.getAscentM(timeS) + (['walk', 'hike'].includes(sport) ? profile.getDescentM(timeS) : 0);
  return windows.filter(({ from, to }) => {
    const [startS, endS] = [t[checkpoints[from]], t[checkpoints[to]]];
    const climbM = profile ? getClimbM(endS) - getClimbM(startS) : 0;
    // Rounded times cause bursts too, so they count only against an unlikely speed.
    const rules = { maxIntervalS, countsBursts: unlikelyStarts.has(from) };
    return (
      climbM > MAX_CLIMB_SPEED_MPS * (endS - startS) ||
      isUnreliable(track, checkpoints[from], checkpoints[to], rules)
    );
  });
}

/** Takes the stretches at up to `limitMps` off both ends of `range`, which a long window includes. */
function narrowRange(range, speedsMps, limitMps) {
  let { from, to } = range;
  while (from < to && !(speedsMps[from] > limitMps)) from++;
  while (from < to && !(speedsMps[to - 1] > limitMps)) to--;
  return from < to ? { from, to } : range;
}

function joinWindows({ t, checkpoints }, windows) {
  const ranges = [];
  for (const { from, to } of windows.sort((a, b) => a.from - b.from)) {
    const range = ranges.at(-1);
    if (range && t[checkpoints[from]] - t[checkpoints[range.to]] <= MAX_JOINED_INTERVAL_S) {
      range.to = Math.max(range.to, to);
    } else ranges.push({ from, to });
  }
  return ranges;
}

/** Moves the ends of `windowRanges` to those of their journeys, or of the whole track. */
function fitRanges(track, windowRanges) {
  const { speedsMps, sport } = track;
  const plausibleMps = MAX_PLAUSIBLE_SPEED_MPS[sport];
  const ranges = windowRanges.map(range => narrowRange(range, speedsMps, plausibleMps));
  const ownSpeedsMps = new Float64Array(speedsMps);
  for (const { from, to } of ranges) ownSpeedsMps.fill(NaN, from, to);
  const ownCount = speedsMps.length - sumBy(ranges, ({ from, to }) => to - from);
  const medianMps = ownSpeedsMps.sort()[ownCount >> 1];
  const isMislabelled =
    ownCount <= (1 - MISLABELLED_DISTANCE_FRACTION) * speedsMps.length &&
    (ranges.length >= MISLABELLED_RANGE_COUNT ||
      !(medianMps < MISLABELLED_SPEED_FRACTION * plausibleMps));
  if (isMislabelled) return [{ from: 0, to: speedsMps.length }];
  const limitMps = Math.max(VEHICLE_SPEED_FRACTION * plausibleMps, VEHICLE_SPEED_RATIO * medianMps);
  for (const range of ranges) {
    while (speedsMps[range.from - 1] > limitMps) range.from--;
    while (speedsMps[range.to] > limitMps) range.to++;
  }
  return joinWindows(track, ranges);
}

/**
 * The `{startS, endS}` of each stretch that no human can cover in `sport`, such as a drive. Neither
 * `t` nor `distM` decreases. `profile` is the track's elevation profile, if it is known.
 */
export const findImpossibleRanges = defineSteps(function* ({ t, distM }, sport, profile = null) {
  const windowsM = listLimitDistancesM(sport);
  if (!distM || windowsM.length === 0) return [];
  const checkpoints = listCheckpointIndexes(distM, windowsM[0] / CHECKPOINTS_PER_WINDOW);
  const speedsMps = checkpoints.slice(1).map((endIndex, from) => {
    const startIndex = checkpoints[from];
    return (distM[endIndex] - distM[startIndex]) / (t[endIndex] - t[startIndex]);
  });
  const track = { t, distM, checkpoints, speedsMps, sport, profile };
  let windows = [];
  for (const windowM of windowsM) {
    windows = windows.concat(listFastWindows(track, windowM, getMaxLevelSpeedMps(sport, windowM)));
    yield;
  }
  const unlikelyWindows = listFastWindows(
    track,
    PLAUSIBLE_WINDOW_M,
    MAX_PLAUSIBLE_SPEED_MPS[sport],
  );
  if (windows.length > 0) {
    // Once a vehicle is involved, it also explains the stretches that only a champion could do.
    windows = fitRanges(track, joinWindows(track, [...windows, ...unlikelyWindows]));
  }
  const ranges = joinWindows(track, [...windows, ...listAssistedWindows(track, unlikelyWindows)]);
  return ranges.map(({ from, to }) => ({ startS: t[checkpoints[from]], endS: t[checkpoints[to]] }));
});

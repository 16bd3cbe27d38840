// Two paths are the same route if each stays in a corridor around the other, in order. An extra loop
// or a shortcut leaves the corridor in one of the two directions, and the reverse breaks the order.
import { z } from 'zod';
import { METRES_PER_DEGREE } from '../calc/geo.js';
import { SPORTS } from '../constants/sports.js';
import { Plane } from '../segments/plane.js';
import { decodePath, UNITS_PER_DEGREE, visitVertices } from './pathCodec.js';

const CORRIDOR_RADIUS_M = 40;
// A path that moves this far from the cursor without advancing it also deviates, as on a hairpin
// that the other one cuts.
const STALL_RADIUS_M = 20;
// Against each metre of distance, the weight of one metre of unexpected progress.
const PROGRESS_WEIGHT = 0.2;
const SAMPLE_SPACING_M = 25;
const MAX_SAMPLE_COUNT = 2000;
// This much of each end is not compared, which allows for another start or finish.
const END_SLACK_M = 150;
// Where passes lie close together the start decides which one is followed, so several are tried.
const START_SHIFT_RATIOS = [0, -0.7, 0.7];
// The longest stretch outside the corridor. It grows with the length beyond 25 km.
const DEVIATION_M = 125;
const DEVIATION_RATIO = 0.005;
// Each metre that follows cancels this much deviation, so short ones in a row add up.
const RECOVERY_RATIO = 0.75;
// On a short route, neither the slack nor the deviation exceeds this share of the length.
const SHORT_ROUTE_RATIO = 0.1;
// Noise lengthens a path and sparse sampling shortens it, so only the walk decides close cases.
const LENGTH_TOLERANCE_RATIO = 0.33;
// A smaller path is GPS drift around one spot, or a pitch.
const MIN_EXTENT_M = 120;

const MAX_PATH_LENGTH = 60_000;
const MAX_NAME_LENGTH = 60;

/** What identifies a route. It is a value, so it outlives the activity that it was taken from. */
export const routeSchema = z.strictObject({
  sport: z.enum(SPORTS),
  isVirtual: z.boolean().default(false),
  path: z
    .string()
    .max(MAX_PATH_LENGTH)
    .regex(/^[?-~][ ?-~]+[?-^]$/),
});

export const routeNameSchema = z.string().trim().max(MAX_NAME_LENGTH);

/** The vertices of `path` on `plane`, with the distance along it of each. Gaps are bridged. */
function projectPath(path, plane) {
  const [xs, ys, offsetsM] = [[], [], []];
  let [lengthM, previousX, previousY] = [0, NaN, NaN];
  visitVertices(path, (lat, lon) => {
    const x = plane.toX(lon / UNITS_PER_DEGREE);
    const y = plane.toY(lat / UNITS_PER_DEGREE);
    const stepM = Math.sqrt((x - previousX) * (x - previousX) + (y - previousY) * (y - previousY));
    if (stepM === 0) return;
    xs.push((previousX = x));
    ys.push((previousY = y));
    offsetsM.push((lengthM += stepM || 0));
  });
  return { xs, ys, offsetsM, lengthM };
}

/**
 * Moves `cursor` ahead on `line` to the position that is closest to the point and to `expectedM`, which
 * tells apart the passes where a route retraces itself. Returns its distance from the point, or
 * Infinity if the corridor has none up to `maxPositionM`.
 */
function advanceCursor(cursor, { xs, ys, offsetsM }, { x, y, expectedM, maxPositionM }) {
  const minPositionM = cursor.positionM;
  let bestCost = Infinity;
  let bestDistanceM = Infinity;
  for (let index = cursor.index; index < xs.length; index++) {
    const startM = offsetsM[index - 1];
    if (startM > maxPositionM || PROGRESS_WEIGHT * (startM - expectedM) > bestCost) break;
    const endM = offsetsM[index];
    const directionX = (xs[index] - xs[index - 1]) / (endM - startM);
    const directionY = (ys[index] - ys[index - 1]) / (endM - startM);
    const deltaX = x - xs[index - 1];
    const deltaY = y - ys[index - 1];
    const lateralM = deltaX * directionY - deltaY * directionX;
    const closestM = startM + deltaX * directionX + deltaY * directionY;
    const positionM = Math.min(Math.max(closestM, startM, minPositionM), endM, maxPositionM);
    const alongM = closestM - positionM;
    const distanceM = Math.sqrt(lateralM * lateralM + alongM * alongM);
    const cost = distanceM + PROGRESS_WEIGHT * Math.abs(positionM - expectedM);
    if (distanceM > CORRIDOR_RADIUS_M || cost >= bestCost) continue;
    bestCost = cost;
    bestDistanceM = distanceM;
    cursor.index = index;
    cursor.positionM = positionM;
  }
  return bestDistanceM;
}

/** Whether `otherLine` stays along the line, if it starts about `shiftM` into it. */
function isFollowingFrom({ xs, ys, offsetsM, lengthM }, otherLine, limits, shiftM) {
  const { slackM, deviationM, spacingM } = limits;
  const cursor = { index: 1, positionM: 0 };
  let index = 1;
  let matchedOffsetM = shiftM;
  let deviatedM = 0;
  // Noise can put the cursor on a later pass nearby. Waiting there for the samples is no deviation.
  let leadM = 0;
  for (let offsetM = slackM; offsetM <= lengthM - slackM; offsetM += spacingM) {
    while (offsetsM[index] < offsetM) index++;
    const fraction = (offsetM - offsetsM[index - 1]) / (offsetsM[index] - offsetsM[index - 1]);
    const previousPositionM = cursor.positionM;
    const expectedM = previousPositionM + offsetM - matchedOffsetM;
    const distanceM = advanceCursor(cursor, otherLine, {
      x: xs[index - 1] + (xs[index] - xs[index - 1]) * fraction,
      y: ys[index - 1] + (ys[index] - ys[index - 1]) * fraction,
      expectedM,
      maxPositionM: (offsetM === slackM ? slackM : expectedM) + slackM + CORRIDOR_RADIUS_M,
    });
    const progressM = cursor.positionM - previousPositionM;
    if (progressM > spacingM / 2) {
      deviatedM = Math.max(0, deviatedM - RECOVERY_RATIO * spacingM);
      leadM = Math.max(leadM - spacingM / 2, cursor.positionM - expectedM);
      matchedOffsetM = offsetM;
    } else if (distanceM <= STALL_RADIUS_M) matchedOffsetM = offsetM;
    else if (leadM > spacingM) leadM -= spacingM;
    else if ((deviatedM += spacingM) > deviationM) return false;
  }
  return true;
}

const isFollowing = (line, otherLine, limits) =>
  START_SHIFT_RATIOS.some(ratio => isFollowingFrom(line, otherLine, limits, ratio * limits.slackM));

/**
 * Returns `isMatch(otherPath)`, and the `ranges`, as `[min, max]`, in which some values of buildPath
 * lie for every match; `isCandidate` tests those. Null if `path` is too small to be a route.
 */
export function createSameRouteMatcher(path) {
  const { lat: lats, lon: lons } = decodePath(path);
  const plane = new Plane([lats[0], lons[0]]);
  const line = projectPath(path, plane);
  const [widthM, heightM] = [line.xs, line.ys].map(
    values => Math.max(...values) - Math.min(...values),
  );
  if (line.xs.length < 2 || Math.hypot(widthM, heightM) < MIN_EXTENT_M) return null;

  const { lengthM } = line;
  const slackM = Math.min(END_SLACK_M, SHORT_ROUTE_RATIO * lengthM);
  const deviationM = Math.min(
    Math.max(DEVIATION_M, DEVIATION_RATIO * lengthM),
    SHORT_ROUTE_RATIO * lengthM,
  );
  const spacingM = Math.max(SAMPLE_SPACING_M, lengthM / MAX_SAMPLE_COUNT);
  const limits = { slackM, deviationM, spacingM };
  const maxOffsetM = slackM + deviationM + CORRIDOR_RADIUS_M;
  const maxLengthDifferenceM = LENGTH_TOLERANCE_RATIO * lengthM + slackM;
  const surroundLatitude = lat =>
    [-1, 1].map(sign => lat + (sign * maxOffsetM) / METRES_PER_DEGREE);
  const ranges = {
    lengthM: [lengthM - maxLengthDifferenceM, lengthM + maxLengthDifferenceM],
    startLat: surroundLatitude(lats[0]),
    south: surroundLatitude(Math.min(...lats)),
    north: surroundLatitude(Math.max(...lats)),
  };
  return {
    ranges,
    isCandidate: values =>
      Object.entries(ranges).every(
        ([name, [min, max]]) => values[name] >= min && values[name] <= max,
      ),
    isMatch(otherPath) {
      const otherLine = projectPath(otherPath, plane);
      return (
        Math.abs(otherLine.lengthM - lengthM) <= maxLengthDifferenceM &&
        Math.hypot(otherLine.xs[0], otherLine.ys[0]) <= maxOffsetM &&
        isFollowing(line, otherLine, limits) &&
        isFollowing(otherLine, line, limits)
      );
    },
  };
}

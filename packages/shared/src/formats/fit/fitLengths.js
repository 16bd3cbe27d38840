// A pool swim's `length` messages say when each length was swum. Its `record` messages do not: they
// report a length at the wall or later, and some devices write several with one timestamp.
import { sumBy } from 'es-toolkit/math';
import { createInterpolator } from '../../calc/interpolation.js';
import { SWIM_STROKES } from '../../constants/sports.js';

const ACTIVE_LENGTH_TYPE = 1;
// By FIT's swim_stroke, which ends with two further kinds of medley.
const STROKES = [...SWIM_STROKES, 'medley', 'medley'];
// Start times are whole seconds, so consecutive lengths can seem this far apart.
const MAX_ROUNDING_GAP_S = 1;
// Lengths that add up to less of the session's distance are incomplete.
const MIN_COVERED_FRACTION = 0.9;
const MIN_POINTS_PER_LENGTH = 3;

/** The `{startTime, endTime, elapsedS, distanceM, stroke, cadence}` of each length that was swum. */
export function listActiveLengths({ lengths, sessions }) {
  const session = sessions.find(({ poolLengthM }) => poolLengthM > 0);
  let endTime = 0;
  return lengths.flatMap(length => {
    const { startTime, elapsedS, lengthType = ACTIVE_LENGTH_TYPE, cadence } = length;
    if (!session || lengthType !== ACTIVE_LENGTH_TYPE || !(startTime && elapsedS)) return [];
    const joinedStartTime = startTime - endTime <= MAX_ROUNDING_GAP_S ? endTime : startTime;
    const statedEndTime = startTime + elapsedS;
    // The lengths of a drill can share the start time of the first.
    endTime = Math.round(
      statedEndTime > endTime + elapsedS / 2 ? statedEndTime : endTime + elapsedS,
    );
    const distanceM = session.poolLengthM;
    const stroke = STROKES[length.stroke];
    return { startTime: joinedStartTime, endTime, elapsedS, distanceM, stroke, cadence };
  });
}

const coversDistance = (lengths, { distanceM = 0 }) =>
  sumBy(lengths, length => length.distanceM) >= MIN_COVERED_FRACTION * distanceM;

/** Whether `lengths` describe the distance better than the records in `builder` do. */
export function prefersLengths(lengths, builder, sessions) {
  if (lengths.length === 0) return false;
  if (sessions.length === 1 && coversDistance(lengths, sessions[0])) return true;
  return !(builder.getValues('distM')?.filter(value => value > 0).length > builder.pointCount / 2);
}

/** Whether records at `times` are too few to show when each length began and ended. */
export const needsLengthPoints = (lengths, times) =>
  lengths.length > 0 && new Set(times).size < MIN_POINTS_PER_LENGTH * lengths.length;

const listWallTimes = lengths => lengths.flatMap(({ startTime, endTime }) => [startTime, endTime]);

/** The times that describe `lengths`: both ends of each, and the middle of each rest. */
export const listLengthTimes = lengths => [
  ...listWallTimes(lengths),
  ...lengths.slice(1).map(({ startTime }, index) => (lengths[index].endTime + startTime) / 2),
];

/** Gives every point the distance, speed and cadence that `lengths` imply for its time. */
export function fillLengthSeries(builder, lengths) {
  const getDistanceM = createInterpolator(
    listWallTimes(lengths),
    lengths.flatMap(({ distanceM }, index) => [index * distanceM, (index + 1) * distanceM]),
  );
  const [distM, speedMps] = ['distM', 'speedMps'].map(name => builder.getColumn(name).values);
  const cadence = lengths.some(length => length.cadence > 0) && builder.getColumn('cadence').values;
  let lengthIndex = 0;
  builder.getValues('t').forEach((time, index) => {
    while (lengths[lengthIndex]?.endTime < time) lengthIndex++;
    const length = lengths[lengthIndex];
    distM[index] = getDistanceM(time);
    speedMps[index] = length?.startTime <= time ? length.distanceM / length.elapsedS : 0;
    if (cadence) cadence[index] = speedMps[index] > 0 ? (length.cadence ?? NaN) : NaN;
  });
}

/**
 * Returns `describeInterval(interval, startTime)`: what `lengths` say about a session or lap, as its
 * `movingTimeS` and `stroke`, or that it `isRest`.
 */
export function createSwimDescriber(lengths) {
  const middleTimes = lengths.map(({ startTime, endTime }) => (startTime + endTime) / 2);
  const getIndex = createInterpolator(middleTimes, [...lengths.keys()]);
  const countBefore = time =>
    time > middleTimes.at(-1) ? lengths.length : Math.ceil(getIndex(time));
  return function describeInterval(interval, startTime) {
    const endTime = startTime + (interval.elapsedS ?? 0);
    const ownLengths = lengths.slice(countBefore(startTime), countBefore(endTime));
    if (ownLengths.length === 0 && !interval.distanceM) return { isRest: true, distanceM: 0 };
    const strokes = [...new Set(ownLengths.flatMap(length => length.stroke ?? []))];
    const stroke = STROKES[interval.stroke] ?? (strokes.length > 1 ? 'mixed' : strokes[0]);
    const movingTimeS = sumBy(ownLengths, length => length.elapsedS);
    return {
      ...(stroke && { stroke }),
      ...(coversDistance(ownLengths, interval) && { movingTimeS }),
    };
  };
}

import { createInterpolator } from '../calc/interpolation.js';
import { MAX_SAMPLE_INTERVAL_S } from '../constants/training.js';
import { defineSteps, visitInSteps } from '../steps.js';
import { SensorAccumulator } from './averages.js';
import { MovingTimeAccumulator } from './MovingTimeAccumulator.js';
import { forEachUnbrokenRange, listFlaggedIndexes } from './pauses.js';

function integrateSpeeds({ t, speedMps }, breakFlags) {
  let distanceM = 0;
  let previousTimeS = t[0];
  return speedMps.map((pointSpeedMps, index) => {
    if (breakFlags[index]) previousTimeS = t[index];
    if (Number.isNaN(pointSpeedMps)) return distanceM;
    distanceM += pointSpeedMps * Math.min(t[index] - previousTimeS, 2 * MAX_SAMPLE_INTERVAL_S);
    previousTimeS = t[index];
    return distanceM;
  });
}

/** Gives `accumulator` its breaks, and calls `addRange(startIndex, endIndex)` for what lies between. */
const accumulateInSteps = (accumulator, breakFlags, indexes, addRange) =>
  visitInSteps(...indexes, (...stepIndexes) =>
    forEachUnbrokenRange(breakFlags, ...stepIndexes, (startIndex, endIndex) => {
      if (breakFlags[startIndex]) accumulator.addBreak();
      addRange(startIndex, endIndex);
    }),
  );

/** Returns `getMovingTimeS(timeS)`, the moving time up to `timeS`. */
function* measureMovingTimes(t, distancesM, breakFlags, { sport, hasPositions, profile }) {
  const getClimbM = profile && (timeS => profile.getAscentM(timeS) + profile.getDescentM(timeS));
  const accumulator = new MovingTimeAccumulator({ sport, hasPositions, getClimbM });
  yield* accumulateInSteps(accumulator, breakFlags, [0, t.length], (startIndex, endIndex) =>
    accumulator.addPoints(t, distancesM, startIndex, endIndex),
  );
  accumulator.addBreak();
  const { times, movingTimesS } = accumulator.changes;
  return times.length > 0 ? createInterpolator(times, movingTimesS) : () => 0;
}

/** Returns `getUntimedDistanceM(timeS)`: the distance so far that was added across breaks. */
function measureUntimedDistances(t, distancesM, breakFlags) {
  const times = [t[0]];
  const sumsM = [0];
  for (const index of listFlaggedIndexes(breakFlags)) {
    if (index === 0) continue;
    times.push(t[index - 1], t[index]);
    sumsM.push(sumsM.at(-1), sumsM.at(-1) + distancesM[index] - distancesM[index - 1]);
  }
  return createInterpolator(times, sumsM);
}

/**
 * Measures any part of a track by rules that were applied to the whole, so that the parts add up.
 * In `series`, neither `t` nor `distM` decreases. `profile` is its elevation profile, or null.
 */
export const createTrackMeter = defineSteps(function* (
  series,
  breakFlags,
  { sport, hasPositions, profile },
) {
  const { t, distM, speedMps } = series;
  const distancesM = distM ?? (speedMps && integrateSpeeds(series, breakFlags));
  const getMovingTimeS =
    distancesM &&
    t.length > 1 &&
    (yield* measureMovingTimes(t, distancesM, breakFlags, { sport, hasPositions, profile }));
  const getUntimedDistanceM = distancesM && measureUntimedDistances(t, distancesM, breakFlags);
  const getDifference = (getTotal, from, to) => (getTotal ? getTotal(to) - getTotal(from) : null);

  const measureInterval = (startS, endS) => ({
    movingTimeS: getDifference(getMovingTimeS, startS, endS),
    untimedDistanceM: getDifference(getUntimedDistanceM, startS, endS),
    ascentM: getDifference(profile?.getAscentM, startS, endS),
    descentM: getDifference(profile?.getDescentM, startS, endS),
  });

  let lastResult = null;
  return {
    /** `{movingTimeS, untimedDistanceM, ascentM, descentM}` between two times, each null without data. */
    measureInterval,

    /**
     * The unrounded totals from the point at `firstIndex` to that at `lastIndex`. `timedDistanceM`
     * is the distance whose points say how long it took, and `sensors` a SensorAccumulator.
     */
    measurePoints: defineSteps(function* (firstIndex, lastIndex) {
      // A single lap is the whole activity again.
      if (lastResult?.firstIndex === firstIndex && lastResult.lastIndex === lastIndex) {
        return { ...lastResult.totals };
      }
      const sensors = new SensorAccumulator();
      yield* accumulateInSteps(sensors, breakFlags, [firstIndex, lastIndex + 1], (...indexes) =>
        sensors.addPoints(series, ...indexes),
      );
      const interval = measureInterval(t[firstIndex], t[lastIndex]);
      const totals = Object.assign(sensors.getTotals(), interval, {
        sensors,
        distanceM: distM ? distM[lastIndex] - (firstIndex > 0 ? distM[firstIndex] : 0) : null,
        timedDistanceM: distancesM
          ? distancesM[lastIndex] - distancesM[firstIndex] - interval.untimedDistanceM
          : null,
      });
      lastResult = { firstIndex, lastIndex, totals };
      return { ...totals };
    }),
  };
});

// Sensors send running totals, which roll over at their width and restart when the sensor does.
import { clamp } from 'es-toolkit/math';

const EVENT_TICK_RANGE = 2 ** 16;
const STANDSTILL_TIMEOUT_S = 3;
// A momentary speed says nothing about a longer interval.
const MAX_SPEED_INTERVAL_S = 5;

const subtractModulo = (value, previousValue, range) => (value - previousValue + range) % range;

/**
 * Returns `countRevolutions(count, ticks, timeS)` for a wheel or crank. The result is
 * `{revolutionCount, intervalS}` since the last event, or null while there is nothing new or credible.
 */
export function createRevolutionCounter({ countRange, ticksPerS, maxRevolutionsPerS }) {
  let lastEvent = null;
  return function countRevolutions(count, ticks, timeS) {
    const previous = lastEvent;
    const elapsedS = timeS - previous?.timeS;
    if (count === previous?.count) {
      return elapsedS >= STANDSTILL_TIMEOUT_S ? { revolutionCount: 0, intervalS: 1 } : null;
    }
    lastEvent = { count, ticks, timeS };
    if (!previous) return null;
    const mayHaveWrapped = elapsedS + STANDSTILL_TIMEOUT_S > EVENT_TICK_RANGE / ticksPerS;
    const tickCount = subtractModulo(ticks, previous.ticks, EVENT_TICK_RANGE);
    const intervalS = mayHaveWrapped ? elapsedS : tickCount / ticksPerS;
    const revolutionCount = subtractModulo(count, previous.count, countRange);
    return revolutionCount <= maxRevolutionsPerS * intervalS
      ? { revolutionCount, intervalS }
      : null;
  };
}

/**
 * Returns `measureMotion({speedMps, totalDistanceM}, timeS)`, which gives `{distanceM, speedMps}`
 * since the last call. The total decides where there is one. Speed fills in between its increments,
 * which can be 100 m apart, and replaces a total that is absent, stuck or restarted.
 */
export function createDistanceCounter({ totalRangeM, maxSpeedMps }) {
  let last = null;
  let lastTotal = null;
  let incrementM = Infinity;
  // The distance taken from speed that the total has yet to confirm.
  let leadM = 0;

  /** The total's advance; 0 if the message has none, and null if it is the first or not credible. */
  function readAdvanceM(totalM, timeS) {
    if (totalM === undefined) return 0;
    const previous = lastTotal;
    lastTotal = { totalM, timeS };
    if (!previous) return null;
    const advanceM = subtractModulo(totalM, previous.totalM, totalRangeM);
    return advanceM - leadM <= maxSpeedMps * (timeS - previous.timeS + 1) ? advanceM : null;
  }

  function reconcileM(advanceM, estimateM) {
    if (advanceM === null) {
      leadM = 0;
      return estimateM;
    }
    const distanceM =
      advanceM > 0 ? Math.max(0, advanceM - leadM) : clamp(incrementM - leadM, 0, estimateM);
    leadM += distanceM - advanceM;
    if (advanceM > 0) incrementM = advanceM;
    return distanceM;
  }

  return function measureMotion({ speedMps, totalDistanceM }, timeS) {
    if (speedMps > maxSpeedMps || (speedMps ?? totalDistanceM) === undefined) return null;
    const intervalS = timeS - last?.timeS;
    const meanSpeedMps = (speedMps + (last?.speedMps ?? speedMps)) / 2;
    const estimateM = intervalS <= MAX_SPEED_INTERVAL_S ? meanSpeedMps * intervalS || 0 : 0;
    const distanceM = reconcileM(readAdvanceM(totalDistanceM, timeS), estimateM);
    last = { speedMps, timeS };
    return { distanceM, speedMps: speedMps ?? (intervalS > 0 ? distanceM / intervalS : 0) };
  };
}

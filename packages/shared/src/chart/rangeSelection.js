// A selection is `{startS, endS, activeBound}`, in seconds on an activity's time axis. `activeBound`
// names the end that was moved last.
import { clamp } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { computeDistanceM } from '../calc/geo.js';
import { MATCH_RADIUS_M, MIN_SEGMENT_LENGTH_M } from '../segments/segmentRules.js';
import { findPointIndexes } from '../sources/cutTotals.js';

const MIN_RANGE_S = 1;
// A zoom shows this share of the selection on either side, which leaves room to move its ends.
const ZOOM_MARGIN_RATIO = 0.2;
const MIN_ZOOM_MARGIN_S = 5;

/** Moves `bound` to `timeS`, within 0 to `axisEndS`. It pushes the other end instead of passing it. */
export function moveBound({ startS, endS }, bound, timeS, axisEndS) {
  if (bound === 'startS') {
    const nextS = Math.max(0, Math.min(timeS, axisEndS - MIN_RANGE_S));
    return { startS: nextS, endS: Math.max(endS, nextS + MIN_RANGE_S), activeBound: bound };
  }
  const nextS = Math.max(MIN_RANGE_S, Math.min(timeS, axisEndS));
  return { startS: Math.min(startS, nextS - MIN_RANGE_S), endS: nextS, activeBound: bound };
}

/** The range that a zoom to `selection` shows; null if that is the whole axis. */
export function getZoomRange({ startS, endS }, axisEndS) {
  const marginS = Math.max(MIN_ZOOM_MARGIN_S, Math.round(ZOOM_MARGIN_RATIO * (endS - startS)));
  const range = { startS: Math.max(0, startS - marginS), endS: Math.min(axisEndS, endS + marginS) };
  return range.endS - range.startS < axisEndS ? range : null;
}

/** A range as long as `range`, as near to being centred on `timeS` as the axis allows. */
export function centerRange(range, timeS, axisEndS) {
  const durationS = range.endS - range.startS;
  const startS = clamp(Math.round(timeS - durationS / 2), 0, axisEndS - durationS);
  return { startS, endS: startS + durationS };
}

/** `overview` with the points of `rangeSeries` in place of its own for that time. */
export function insertRangeSeries(overview, times, rangeSeries) {
  const { t } = rangeSeries;
  const [firstIndex, lastIndex] = findPointIndexes(times, { startS: t[0], endS: t.at(-1) });
  return mapValues({ ...overview, t: Array.from(times) }, (values, seriesName) =>
    values
      .slice(0, firstIndex)
      .concat(rangeSeries[seriesName] ?? t.map(() => null), values.slice(lastIndex + 1)),
  );
}

/**
 * The index that a press on the map means where the route passes more than once: the first pass for
 * a start, and the first one after `startIndex` for an end. Null if there is none.
 */
export function resolvePressedIndex({ lat, lon, distM }, startIndex, bound, pressedIndex) {
  if (!distM) return pressedIndex;
  const minDistanceM = bound === 'endS' ? distM[startIndex] + MIN_SEGMENT_LENGTH_M : 0;
  const measureOffsetM = index =>
    computeDistanceM(lat[index], lon[index], lat[pressedIndex], lon[pressedIndex]);
  let passIndex = distM.findIndex(
    (distanceM, index) => distanceM >= minDistanceM && measureOffsetM(index) <= MATCH_RADIUS_M,
  );
  if (passIndex === -1) return null;
  while (measureOffsetM(passIndex + 1) < measureOffsetM(passIndex)) passIndex++;
  return passIndex;
}

import polyline from '@mapbox/polyline';
import { sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import simplify from 'simplify-js';
import { correctPartTotals } from '../activity/corrections.js';
import { computeRecordBests } from '../activity/derivedData.js';
import { roundOrNull } from '../calc/rounding.js';
import { getEndS } from '../sources/cutTotals.js';
import { toOpenInterval } from '../sources/repairs.js';
import { defineSteps } from '../steps.js';
import { findFaultyRanges } from './findFaultyRanges.js';

// A device's totals can leave out time that its file does not mark as paused.
const MIN_REMOVED_S = 60;
// As a fraction of the route's length.
const SKETCH_TOLERANCE = 0.0005;

/** The route as `[{isRemoved, line}]`, in order. */
function sketchRoute(spans, ranges) {
  const pieces = [];
  for (const { from, to } of spans.filter(span => !Number.isNaN(span.from.x + span.to.x))) {
    const isRemoved = ranges.some(({ startS, endS }) => startS < to.timeS && from.timeS < endS);
    if (pieces.at(-1)?.isRemoved === isRemoved) pieces.at(-1).points.push(to);
    else pieces.push({ isRemoved, points: [from, to] });
  }
  const toleranceM = SKETCH_TOLERANCE * sumBy(spans, span => span.distanceM);
  return pieces.map(({ isRemoved, points }) => {
    const vertices = simplify(points, toleranceM).map(({ x, y }) => [x, y]);
    return { isRemoved, line: polyline.encode(vertices, 0) };
  });
}

/** The `[x, y]` points of a `line` of a finding's `sketch`, in metres east and south. */
export const decodeSketchLine = line => polyline.decode(line, 0);

function* listChangedBestKeys(activity, series, ranges) {
  const { measurement } = activity;
  const impossibleRanges = [...measurement.impossibleRanges, ...ranges].sort(
    (a, b) => a.startS - b.startS,
  );
  const repaired = { ...activity, measurement: { ...measurement, impossibleRanges } };
  const bests = yield* computeRecordBests.inSteps(activity, series);
  const keptBests = yield* computeRecordBests.inSteps(repaired, series);
  const isKept = ({ key, valueS, valueW }) =>
    keptBests.some(kept => kept.key === key && kept.valueS === valueS && kept.valueW === valueW);
  return bests.filter(best => !isKept(best)).map(({ key }) => key);
}

/**
 * `[{reason, proposal}]` for an activity and its track from measureActivity. A proposal has all that
 * showing and applying it needs: the `cuts`, their `ranges` on an axis up to `axisEndS`, the `totals`
 * that would remain, the `bestKeys` that would change, and a vehicle's `speedMps` and `sketch`.
 */
export const buildFindings = defineSteps(function* (activity, track) {
  const { measurement } = activity;
  const findings = [];
  for (const { reason, ranges, speedMps, spans } of findFaultyRanges(activity, track.series)) {
    yield;
    const cuts = ranges.map(range => toOpenInterval(measurement, range));
    const totals = yield* track.measureWithout(cuts);
    if (!totals || measurement.totals.durationS - totals.durationS < MIN_REMOVED_S) continue;
    const proposal = {
      cuts,
      ranges,
      axisEndS: getEndS(measurement),
      totals: pick(correctPartTotals(activity, totals), ['distanceM', 'durationS']),
      bestKeys: yield* listChangedBestKeys(activity, track.series, ranges),
      ...(reason === 'vehicle' && {
        speedMps: roundOrNull(speedMps, 1),
        sketch: sketchRoute(spans, ranges),
      }),
    };
    findings.push({ reason, proposal });
  }
  return findings;
});

// A summary is the result of summarizeActivity, with the activity's `kind`.
import { sumBy } from 'es-toolkit/math';
import { mapValues, pickBy } from 'es-toolkit/object';
import { summarizeActivity, toMeasuredDraft } from '../activity/summarizeActivity.js';
import { wrapLongitude } from '../calc/geo.js';
import { TOTAL_NAMES } from '../schemas/activityDraft.js';
import { buildBreakFlags, listFlaggedIndexes } from '../track/pauses.js';
import { averageRanges, findPointIndexes, getProfile, planCut, sumRanges } from './cutTotals.js';

// At a cut, these are interpolated. The others are readings, and repeat the nearest kept one.
const CONTINUOUS_SERIES_NAMES = ['t', 'lat', 'lon', 'distM', 'eleM'];

/** Summarizes the cleaned track of `summary` again, with `changes` to its draft. */
export function* reviseSummary(summary, changes) {
  const { kind, measurement } = summary;
  const draft = {
    ...toMeasuredDraft(summary),
    ...kind,
    utcOffsetS: measurement.utcOffsetS,
    deviceTotals: measurement.totals,
    hasFinalTotals: true,
    isCleaningDisabled: true,
    ...changes,
  };
  return { ...(yield* summarizeActivity.inSteps(draft)), kind };
}

/**
 * The points of `range` as `{firstIndex, lastIndex, head, tail, pointCount}`. Where an end lies between
 * two points that no break separates, `head` or `tail` holds its fractional index.
 */
function selectRun(times, breakFlags, range) {
  const [firstIndex, lastIndex] = findPointIndexes(times, range);
  function locateEnd(timeS, nextIndex) {
    const fraction = (timeS - times[nextIndex - 1]) / (times[nextIndex] - times[nextIndex - 1]);
    return fraction > 0 && fraction < 1 && !breakFlags[nextIndex] ? [nextIndex - 1 + fraction] : [];
  }
  const [head, tail] = [locateEnd(range.startS, firstIndex), locateEnd(range.endS, lastIndex + 1)];
  const pointCount = head.length + lastIndex + 1 - firstIndex + tail.length;
  return { firstIndex, lastIndex, head, tail, pointCount };
}

function interpolateAtIndex(column, seriesName, fractionalIndex) {
  const index = Math.floor(fractionalIndex);
  const wrapValue = seriesName === 'lon' ? wrapLongitude : Number;
  const change = wrapValue(column[index + 1] - column[index]);
  return wrapValue(column[index] + (fractionalIndex - index) * change);
}

function shiftValues(column, offset) {
  if (offset === 0) return;
  for (let index = 0, { length } = column; index < length; index++) column[index] += offset;
}

/** The points inside `ranges`, timed from `offsetS`, without the distance between two of those. */
function* selectPoints(summary, ranges, offsetS) {
  const { times } = getProfile(summary);
  const breakFlags = buildBreakFlags(summary.track.series.t, summary.measurement);
  const runs = ranges
    .map(range => selectRun(times, breakFlags, range))
    .filter(run => run.pointCount > 0);
  const pointCount = sumBy(runs, run => run.pointCount);

  function selectValues(column, seriesName) {
    const values = new column.constructor(pointCount);
    let keptIndex = 0;
    for (const { firstIndex, lastIndex, head, tail, pointCount: runLength } of runs) {
      const run = values.subarray(keptIndex, keptIndex + runLength);
      const listValues = (indexes, nearestIndex) =>
        indexes.map(index =>
          CONTINUOUS_SERIES_NAMES.includes(seriesName)
            ? interpolateAtIndex(column, seriesName, index)
            : column[nearestIndex],
        );
      run.set(column.subarray(firstIndex, lastIndex + 1), head.length);
      if (seriesName) {
        run.set(listValues(head, firstIndex));
        run.set(listValues(tail, lastIndex), runLength - tail.length);
      }
      if (seriesName === 'distM' && firstIndex > 0)
        shiftValues(run, (values[keptIndex - 1] ?? 0) - run[0]);
      keptIndex += runLength;
    }
    return values;
  }

  const entries = [];
  for (const [seriesName, column] of Object.entries({ ...summary.track.series, t: times })) {
    yield;
    entries.push([seriesName, selectValues(column, seriesName)]);
  }
  const series = Object.fromEntries(entries);
  shiftValues(series.t, -offsetS);
  const breakIndexes = listFlaggedIndexes(selectValues(breakFlags)).filter(index => index > 0);
  return { series, breakIndexes };
}

/** The laps that `ranges` overlap. One that is cut keeps the share of its totals that they hold. */
function* selectLaps(summary, ranges) {
  const { laps } = summary.track;
  const keptLaps = [];
  for (const [index, lap] of laps.entries()) {
    const { startS } = lap;
    const endS = laps[index + 1]?.startS ?? summary.measurement.totals.elapsedS;
    const parts = ranges
      .map(range => ({ startS: Math.max(startS, range.startS), endS: Math.min(endS, range.endS) }))
      .filter(part => part.endS > part.startS);
    if (ranges.some(range => range.startS <= startS && endS <= range.endS)) keptLaps.push(lap);
    else if (parts.length > 0) {
      const lapSums = sumRanges(summary, [{ startS, endS }]);
      const averages = yield* averageRanges(summary, parts);
      keptLaps.push({
        ...lap,
        ...pickBy(averages, (_, name) => summary.pointTotals[name] !== null),
        ...mapValues(
          sumRanges(summary, parts),
          (sum, name) => lap[name] && (lap[name] * sum) / (lapSums[name] || 1),
        ),
        startS: parts[0].startS,
        elapsedS: parts.at(-1).endS - parts[0].startS,
      });
    }
  }
  return keptLaps;
}

/** The totals that cutSummary gives for a `plan` from planCut. */
export function* measureCut(summary, plan) {
  if (!plan) return summary.measurement.totals;
  const totals = { ...plan.totals, ...(yield* averageRanges(summary, plan.keptRanges)) };
  return Object.fromEntries(TOTAL_NAMES.map(name => [name, totals[name]]));
}

/** `summary` without the intervals `cuts`. One in its middle becomes a pause. */
export function* cutSummary(summary, cuts) {
  const plan = planCut(summary, cuts);
  if (!plan) return summary;
  const { startTimeMs, keptRanges, timerRanges } = plan;
  const offsetS = timerRanges[0].startS;
  const totals = yield* measureCut(summary, plan);
  const laps = yield* selectLaps(summary, keptRanges);
  const kept = yield* reviseSummary(summary, {
    ...(yield* selectPoints(summary, keptRanges, offsetS)),
    startTimeMs,
    deviceTotals: totals,
    laps: laps.map(lap => ({ ...lap, startS: lap.startS - offsetS })),
    pauses: timerRanges.slice(1).map(({ startS }, index) => ({
      startS: timerRanges[index].endS - offsetS,
      endS: startS - offsetS,
    })),
  });
  kept.measurement.totals = totals;
  return kept;
}

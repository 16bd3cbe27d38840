// A summary is the `{measurement, track}` of summarizeActivity, with the activity's `kind`.
import { summarizeActivity, toMeasuredDraft } from '../activity/summarizeActivity.js';
import { roundOrNull } from '../calc/rounding.js';
import { TOTAL_NAMES } from '../schemas/activityDraft.js';
import { mapSeries } from '../track/mapSeries.js';
import { omit } from 'es-toolkit/object';
import { getOverlapMs, subtractIntervals, toInterval } from './intervals.js';

/** The totals that add up over time, with the decimals to which each is stored. */
export const SUM_DECIMAL_COUNTS = {
  durationS: 0,
  movingTimeS: 0,
  distanceM: 2,
  ascentM: 1,
  descentM: 1,
  calories: 0,
};

export const getSummaryPeriod = ({ measurement: { startTimeMs, totals } }) =>
  toInterval(startTimeMs, { startS: 0, endS: totals.elapsedS });

/** Summarizes the cleaned track of `summary` again, with `changes` to its draft. */
export function reviseSummary(summary, changes) {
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
  return { ...summarizeActivity(draft), kind };
}

/** The points inside `ranges`, without the distance that was covered between two of those. */
function selectPoints({ track: { series }, measurement }, ranges) {
  const indexes = [];
  series.t.forEach((timeS, index) => {
    if (ranges.some(({ startS, endS }) => startS <= timeS && timeS <= endS)) indexes.push(index);
  });
  const keptSeries = mapSeries(series, column =>
    Float64Array.from(indexes, index => column[index]),
  );
  const previousBreaks = new Set(measurement.breakIndexes);
  const breakIndexes = [];
  let removedM = 0;
  indexes.forEach((index, keptIndex) => {
    const previousIndex = indexes[keptIndex - 1] ?? -1;
    if (keptIndex > 0 && previousBreaks.has(index)) breakIndexes.push(keptIndex);
    if (!series.distM) return;
    if (index > previousIndex + 1)
      removedM += series.distM[index] - (series.distM[previousIndex] ?? 0);
    keptSeries.distM[keptIndex] -= removedM;
  });
  return { series: keptSeries, breakIndexes };
}

// A lap that is cut loses its totals, which are then computed from the points that remain.
function selectLaps(laps, ranges) {
  return laps.flatMap(lap => {
    const endS = lap.startS + lap.elapsedS;
    const range = ranges.find(
      ({ startS, endS: rangeEndS }) => lap.startS < rangeEndS && endS > startS,
    );
    if (!range) return [];
    if (lap.startS >= range.startS && endS <= range.endS) return lap;
    return { ...omit(lap, TOTAL_NAMES), startS: Math.max(lap.startS, range.startS) };
  });
}

/**
 * The share of the `whole` totals that the points give to what is `kept`, so that no total jumps
 * when a device's value differs from the `computed` one.
 */
function scaleTotals(whole, computed, kept) {
  const getShare = name => (computed[name] > 0 ? kept[name] / computed[name] : null);
  function scaleTotal(name) {
    if (whole[name] === null) return null;
    if (name in SUM_DECIMAL_COUNTS) {
      const share = getShare(name) ?? getShare('durationS') ?? 1;
      return roundOrNull(whole[name] * share, SUM_DECIMAL_COUNTS[name]);
    }
    if (kept[name] === computed[name]) return whole[name];
    if (!name.startsWith('avg') || !kept[name]) return kept[name];
    return roundOrNull(whole[name] * (getShare(name) ?? 1), name === 'avgCadence' ? 1 : 0);
  }
  const totals = Object.fromEntries(TOTAL_NAMES.map(name => [name, scaleTotal(name)]));
  const durationS = Math.min(totals.durationS, totals.elapsedS);
  return { ...totals, durationS, movingTimeS: Math.min(totals.movingTimeS, durationS) };
}

/** `summary` without the intervals `cuts`. One in its middle becomes a pause. */
export function cutSummary(summary, cuts) {
  const { startTimeMs, totals, pauses } = summary.measurement;
  const period = getSummaryPeriod(summary);
  const effectiveCuts = cuts.filter(cut => getOverlapMs(cut, period) > 0);
  const toRange = ({ startMs, endMs }) => ({
    startS: (startMs - startTimeMs) / 1000,
    endS: (endMs - startTimeMs) / 1000,
  });
  const pausedIntervals = pauses.map(pause => toInterval(startTimeMs, pause));
  const timerRanges = subtractIntervals(period, [...effectiveCuts, ...pausedIntervals]).map(
    toRange,
  );
  if (effectiveCuts.length === 0 || timerRanges.length === 0) return summary;

  // `elapsedS` is rounded, so the points at an uncut end can lie outside `period`.
  const unbounded = { startMs: -Infinity, endMs: Infinity };
  const keptRanges = subtractIntervals(unbounded, effectiveCuts).map(toRange);
  const offsetS = timerRanges[0].startS;
  const { series, breakIndexes } = selectPoints(summary, keptRanges);
  const kept = reviseSummary(summary, {
    startTimeMs: Math.round(startTimeMs + offsetS * 1000),
    deviceTotals: { elapsedS: timerRanges.at(-1).endS - offsetS },
    series: { ...series, t: series.t.map(timeS => timeS - offsetS) },
    breakIndexes,
    laps: selectLaps(summary.track.laps, keptRanges).map(lap => ({
      ...lap,
      startS: lap.startS - offsetS,
    })),
    pauses: timerRanges.slice(1).map(({ startS }, index) => ({
      startS: timerRanges[index].endS - offsetS,
      endS: startS - offsetS,
    })),
  });
  const computed = reviseSummary(summary, {
    deviceTotals: { elapsedS: totals.elapsedS },
    laps: [],
  });
  kept.measurement.totals = scaleTotals(
    totals,
    computed.measurement.totals,
    kept.measurement.totals,
  );
  return kept;
}

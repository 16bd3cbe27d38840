import { omit, pick, pickBy } from 'es-toolkit/object';
import { fillSignalGap } from '../activity/corrections.js';
import { summarizeActivity } from '../activity/summarizeActivity.js';
import { isVirtualSport } from '../constants/sports.js';
import { sumReports } from '../recording/recordingReport.js';
import { defineSteps } from '../steps.js';
import { combineSummaries, listTotalNames } from './combineSummaries.js';
import { cutSummary, measureCut } from './cutSummary.js';
import { getEndS, getTimerTimeMs, planCut, sumRanges } from './cutTotals.js';
import { getPeriod } from './describeSource.js';
import { findMatchReason } from './groupSources.js';
import { ALL_TIME, subtractIntervals, toInterval, toRange } from './intervals.js';
import { hasComputedDistances } from './migratedSources.js';

// The part of deriving an activity that needs its sources' tracks.

export const EMPTY_TRACK = { series: {}, laps: [] };

// An ignored series takes with it the one that the same sensor measures.
const COMPANION_SERIES_NAMES = new Map([
  ['lat', 'lon'],
  ['distM', 'speedMps'],
]);

// A file without its own, as any GPX, gets those that the service showed.
const SHOWN_TOTAL_NAMES = ['distanceM', 'ascentM', 'descentM'];
const ELAPSED_TIME_TOLERANCE = 0.02;

function omitSeries(draft, seriesName) {
  const clearedTotals = Object.fromEntries(listTotalNames(seriesName).map(name => [name, null]));
  return {
    ...draft,
    series: omit(draft.series, [seriesName, COMPANION_SERIES_NAMES.get(seriesName)]),
    deviceTotals: { ...draft.deviceTotals, ...clearedTotals },
    laps: draft.laps.map(lap => ({ ...lap, ...clearedTotals })),
  };
}

/** The summary of one source's `measurement` and `track`. `kind` overrides fields of its draft. */
export const summarizeSource = defineSteps(function* (measurement, track, kind, getDeviceOffsetS) {
  const { series, laps } = track;
  const draft = { ...measurement, ...kind, series: { ...series }, laps };
  if (hasComputedDistances(measurement, series)) delete draft.series.distM;
  const usedDraft = (kind.ignoredSeriesNames ?? []).reduce(omitSeries, draft);
  return { ...(yield* summarizeActivity.inSteps(usedDraft, getDeviceOffsetS)), kind };
});

/**
 * Adds to a file's summary what only the `row` that an archive lists for it states. The totals of a
 * cropped or longer period are left out. No point is read again.
 */
function completeFromRow(summary, { measurement: row }) {
  const { measurement } = summary;
  const { totals, deviceTotals } = measurement;
  const isSamePeriod =
    Math.abs(row.totals.elapsedS / totals.elapsedS - 1) <= ELAPSED_TIME_TOLERANCE;
  // A distance that nothing measured is a correction, which the user can clear.
  const isMissing = name =>
    SHOWN_TOTAL_NAMES.includes(name)
      ? measurement.route && !deviceTotals[name]
      : totals[name] === null;
  const listedTotals = pickBy(
    row.totals,
    (value, name) => isSamePeriod && value && isMissing(name),
  );
  // The positions of a virtual course say nothing about the time zone.
  const hasBetterOffset =
    measurement.sourceUtcOffsetS === null &&
    (row.sourceUtcOffsetS !== null || isVirtualSport(summary.kind));
  return {
    ...summary,
    measurement: {
      ...measurement,
      ...(hasBetterOffset && pick(row, ['utcOffsetS', 'sourceUtcOffsetS'])),
      totals: { ...totals, ...listedTotals },
      deviceTotals: { ...deviceTotals, ...listedTotals },
      hrCoverage: listedTotals.avgHr ? row.hrCoverage : measurement.hrCoverage,
      weatherTempC: row.weatherTempC ?? measurement.weatherTempC,
    },
  };
}

const listOwnPauses = ({ startTimeMs, pauses }) =>
  pauses.filter(({ isAutomatic }) => !isAutomatic).map(pause => toInterval(startTimeMs, pause));

function* combineSources(sources, plan, summariesById) {
  const base = sources.find(({ id }) => id === plan.sourceIds[0]);
  const isRow = source =>
    source.measurement.isListing && source !== base && findMatchReason(base, source) === 'linked';
  const rowSummaries = sources.filter(isRow).map(({ id }) => summariesById.get(id));
  const baseSummary = rowSummaries.reduce(completeFromRow, summariesById.get(base.id));
  if (rowSummaries.length === sources.length - 1) return baseSummary;
  const ownPauses = sources.flatMap(({ id, measurement }) =>
    plan.pauseIds.includes(id) ? listOwnPauses(measurement) : [],
  );
  return yield* combineSummaries(plan, new Map(summariesById).set(base.id, baseSummary), ownPauses);
}

function sumCleanedPointCounts(summaries) {
  const counts = {};
  for (const { measurement } of summaries) {
    for (const [name, count] of Object.entries(measurement.cleanedPointCounts ?? {}))
      counts[name] = (counts[name] ?? 0) + count;
  }
  return counts;
}

const measureSums = (whole, cuts) => ({ ...whole.measurement, ...planCut(whole, cuts) });

/**
 * What a corrected distance adds to the time without a signal stays with that time. Returns the
 * `filledGap` and the `distanceM` of `kept`, for a `correctedM` that was entered for `original`.
 */
function prorateCorrectedDistance(correctedM, original, kept) {
  const getKeptFraction = getValue =>
    getValue(original) > 0 ? getValue(kept) / getValue(original) : 0;
  const getGapTimeS = ({ signalGap }) => signalGap?.timeS ?? 0;
  const getGapRestS = ({ signalGap }) => (signalGap ? signalGap.timeS - signalGap.movingTimeS : 0);
  const added = fillSignalGap(original, correctedM);
  const filledGap = {
    distanceM: added.distanceM * getKeptFraction(getGapTimeS),
    movingTimeS: Math.max(0, Math.round(added.movingTimeS * getKeptFraction(getGapRestS))),
  };
  const scaledM =
    (correctedM - added.distanceM) * getKeptFraction(({ totals }) => totals.distanceM);
  return { filledGap, distanceM: scaledM + filledGap.distanceM };
}

/** How a correction of `name`, entered while `originalCuts` were removed, applies to `measurement`. */
function computeAdjustment(name, originalCuts, { whole, measurement, groupCuts }) {
  const original = measureSums(whole, originalCuts);
  if (name === 'startTimeMs') return measurement.startTimeMs - original.startTimeMs;
  if (original.totals[name] > 0) return measurement.totals[name] / original.totals[name];
  // A typed total that nothing measured is that of the workout, not of the time that is cut from it.
  const trimCuts = groupCuts.filter(({ isWholePart }) => !isWholePart);
  const { durationS } = measureSums(whole, [...originalCuts, ...trimCuts]).totals;
  return Math.min(1, measurement.totals.durationS / Math.max(1, durationS));
}

/** The `correctionAdjustments` and `filledGap` for corrections that were entered at other cuts. */
function adjustCorrections({ cuts, groupCuts, movedCorrections }, whole, measurement) {
  const adjusted = { correctionAdjustments: {} };
  for (const [name, { value, cuts: originalCuts }] of movedCorrections) {
    let adjustment = computeAdjustment(name, originalCuts, { whole, measurement, groupCuts });
    const original = measureSums(whole, originalCuts);
    if (name === 'distanceM' && original.signalGap && value > original.totals.distanceM) {
      const prorated = prorateCorrectedDistance(value, original, measureSums(whole, cuts));
      adjusted.filledGap = prorated.filledGap;
      adjustment = prorated.distanceM / value;
    }
    adjusted.correctionAdjustments[name] = adjustment;
  }
  return adjusted;
}

/** Where a cut lies in the `whole` of its group, and what that has there. */
function describeCut(whole, cut) {
  const range = toRange(whole.measurement.startTimeMs, cut);
  const endS = getEndS(whole.measurement);
  return {
    ...cut,
    ...pick(sumRanges(whole, [range]), ['distanceM', 'durationS']),
    startS: Math.max(0, range.startS),
    endS: Math.min(endS, range.endS),
    isAtEnd: range.endS >= endS,
  };
}

/** The report of what `cuts` leave of the phone recordings among `sources`. */
function cutRecordingReport(wholeReport, sources, cuts) {
  const measurements = sources
    .map(source => source.measurement)
    .filter(item => item.recordingReport);
  if (measurements.length < 2 && cuts.length === 0) return wholeReport;
  const recordings = measurements
    .filter(measurement => subtractIntervals(getPeriod(measurement), cuts).length > 0)
    .map(({ recordingReport, startTimeMs, summary }) => ({
      report: recordingReport,
      elapsedS: summary.elapsedS,
      ranges: subtractIntervals(ALL_TIME, cuts).map(interval => toRange(startTimeMs, interval)),
    }));
  return recordings.length > 0 ? (sumReports(recordings) ?? wholeReport) : null;
}

/**
 * The `{measurement, track}` of a recipe from listActivityParts. `summariesById` has the result of
 * summarizeSource for each of its sources. `track.measureWithout(intervals)` gives, in steps, the
 * totals that cutting those as well would leave, or null if it would leave no timer time.
 */
export function* measureActivity(recipe, summariesById) {
  const { plan, cuts, groupCuts } = recipe;
  const sources = recipe.sources.filter(({ id }) => !plan || plan.sourceIds.includes(id));
  const summaries = sources.map(({ id }) => summariesById.get(id));
  const whole = plan ? yield* combineSources(sources, plan, summariesById) : summaries[0];
  const { measurement, track } = yield* cutSummary(whole, cuts);
  function* measureWithout(intervals) {
    if (getTimerTimeMs(measurement, intervals) === 0) return null;
    return yield* measureCut(whole, planCut(whole, [...cuts, ...intervals]));
  }
  return {
    track: { ...track, measureWithout },
    measurement: {
      ...measurement,
      recordingReport: cutRecordingReport(measurement.recordingReport, sources, cuts),
      cleanedPointCounts: sumCleanedPointCounts(summaries),
      ...adjustCorrections(recipe, whole, measurement),
      groupCuts: groupCuts.map(cut => describeCut(whole, cut)),
    },
  };
}

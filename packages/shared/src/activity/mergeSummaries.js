// A summary is the `{measurement, track}` that summarizeActivity returns.
import { MAX_SERIES_COUNT } from '../constants/limits.js';
import { getCoveredTimeS } from '../track/averageColumn.js';
import { resampleColumn } from '../track/resampleColumn.js';
import { summarizeActivity, toMeasuredDraft } from './summarizeActivity.js';

const MIN_COVERAGE_GAIN = 1.05;
// Two devices' positions and odometers are never mixed within one track.
const ROUTE_SERIES_NAMES = ['t', 'lat', 'lon', 'distM'];

// A single value covers no time, but is still more than none.
function getCoverage({ series }, seriesName) {
  return series[seriesName] ? 1 + getCoveredTimeS(series, seriesName) : 0;
}

function hasMoreCoverage(track, otherTrack, seriesName) {
  return getCoverage(track, seriesName) > MIN_COVERAGE_GAIN * getCoverage(otherTrack, seriesName);
}

const countDeviceTotals = ({ deviceTotals }) => Object.values(deviceTotals).filter(Boolean).length;

function isSamePeriod(first, second) {
  return [
    ({ measurement }) => measurement.totals.elapsedS,
    ({ measurement }) => measurement.totals.durationS,
    ({ track }) => track.series.t[track.series.t.length - 1],
  ].some(getTimeS => {
    const toleranceS = Math.max(60, 0.05 * getTimeS(first));
    return Math.abs(getTimeS(first) - getTimeS(second)) <= toleranceS;
  });
}

const countFixes = ({ series }) => series.lat?.filter(lat => !Number.isNaN(lat)).length ?? 0;

// The first criterion on which one track exceeds the other by `minGain` decides which is better.
const TRACK_CRITERIA = [
  { getScore: track => getCoverage(track, 'lat'), minGain: 1.2 },
  { getScore: track => getCoverage(track, 't'), minGain: 1.2 },
  { getScore: countFixes, minGain: 2 },
];

const REVISION_SCORES = [
  ({ track }) => countFixes(track),
  ({ measurement }) => measurement.pointCount,
  ...['distanceM', 'ascentM', 'calories'].map(
    name =>
      ({ measurement }) =>
        measurement.deviceTotals[name],
  ),
];

const hasGrown = (revision, stored) =>
  REVISION_SCORES.some(getScore => getScore(revision) > getScore(stored));

function isBetterBase(candidate, current, isPreferred) {
  if (current.measurement.isTrimmed) return false;
  if (candidate.measurement.isTrimmed) return true;
  for (const { getScore, minGain } of TRACK_CRITERIA) {
    const [candidateScore, currentScore] = [getScore(candidate.track), getScore(current.track)];
    if (candidateScore > minGain * currentScore) return true;
    if (currentScore > minGain * candidateScore) return false;
  }
  if (isPreferred) return true;
  const getRank = isSamePeriod(candidate, current)
    ? measurement => measurement.seriesNames.length * 100 + countDeviceTotals(measurement)
    : measurement => (measurement.pointCount > 0 ? measurement.totals.elapsedS : 0);
  return getRank(candidate.measurement) > getRank(current.measurement);
}

function mergeSeries(baseTrack, otherTrack, offsetS) {
  const series = { ...baseTrack.series };
  const otherTimes = otherTrack.series.t.map(timeS => timeS + offsetS);
  for (const [seriesName, column] of Object.entries(otherTrack.series)) {
    const baseColumn = series[seriesName];
    if (baseColumn && ROUTE_SERIES_NAMES.includes(seriesName)) continue;
    if (!baseColumn && Object.keys(series).length >= MAX_SERIES_COUNT) continue;
    if (!hasMoreCoverage(otherTrack, baseTrack, seriesName)) continue;
    series[seriesName] = resampleColumn(otherTimes, column, series.t).map((value, index) =>
      baseColumn && !Number.isNaN(baseColumn[index]) ? baseColumn[index] : value,
    );
  }
  return series;
}

function mergeDrafts(baseSummary, otherSummary) {
  const base = toMeasuredDraft(baseSummary);
  const other = toMeasuredDraft(otherSummary);
  const offsetS = (other.startTimeMs - base.startTimeMs) / 1000;
  const draft = {
    ...base,
    sport: base.sport === 'other' ? other.sport : base.sport,
    series: mergeSeries(baseSummary.track, otherSummary.track, offsetS),
    seriesInfo: { ...other.seriesInfo, ...base.seriesInfo },
  };
  for (const field of ['utcOffsetS', 'weatherTempC', 'deviceName', 'recordingReport']) {
    draft[field] ??= other[field];
  }
  if (baseSummary.measurement.isTrimmed || !isSamePeriod(baseSummary, otherSummary)) return draft;

  draft.deviceTotals = Object.fromEntries(
    Object.entries(base.deviceTotals).map(([name, value]) => [
      name,
      value || (other.deviceTotals[name] ?? value),
    ]),
  );
  if (base.extras.length === 0) draft.extras = other.extras;
  if (base.laps.length <= 1 && other.laps.length > base.laps.length) {
    draft.laps = other.laps.map(lap => ({ ...lap, startS: lap.startS + offsetS }));
  }
  return draft;
}

function isRicher(merged, stored) {
  const [next, previous] = [merged.measurement, stored.measurement];
  return (
    countDeviceTotals(next) > countDeviceTotals(previous) ||
    next.lapCount > previous.lapCount ||
    ['weatherTempC', 'recordingReport'].some(
      field => next[field] !== null && previous[field] === null,
    ) ||
    next.seriesNames.some(seriesName => hasMoreCoverage(merged.track, stored.track, seriesName))
  );
}

/**
 * Combines two summaries of one workout: the better track, with the series, device totals and laps
 * that only the other has. With `isRevision`, both come from one source, which may have added to its
 * points and totals since `stored`. Returns null when `incoming` adds nothing.
 */
export function mergeSummaries(stored, incoming, { isRevision = false } = {}) {
  const isPreferred = isRevision && hasGrown(incoming, stored);
  const [base, other] = isBetterBase(incoming, stored, isPreferred)
    ? [incoming, stored]
    : [stored, incoming];
  const merged = summarizeActivity(mergeDrafts(base, other), () => stored.measurement.utcOffsetS);
  if (base.measurement.isTrimmed) merged.measurement.isTrimmed = true;
  const isReplaced = base === incoming && (isPreferred || incoming.measurement.isTrimmed);
  return isReplaced || isRicher(merged, stored) ? merged : null;
}

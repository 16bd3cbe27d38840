// Decides, without reading a track, which source of a group supplies each part of the activity.
import { maxBy, sortBy, uniq } from 'es-toolkit/array';
import { listIds } from '../collections.js';
import { getPeriod, getSampleCount, isManualEntry } from './describeSource.js';
import { findMatchReason } from './groupSources.js';
import { getOverlapMs, subtractIntervals, sumLengthsMs } from './intervals.js';
import { MIN_OVERLAP_FRACTION } from './overlap.js';

/** For each part whose source the user can choose, whether a measurement has it. */
export const CHOICE_TESTS = {
  route: measurement => getSampleCount(measurement, 'lat') > 0,
  hr: measurement => getSampleCount(measurement, 'hr') > 0,
  powerW: measurement => getSampleCount(measurement, 'powerW') > 0,
  laps: ({ lapCount }) => lapCount > 1,
};

// Two devices' positions and odometers are never mixed within one period.
const ROUTE_SERIES_NAMES = ['t', 'lat', 'lon', 'distM', 'speedMps'];
const PAIRED_SERIES_NAMES = ['hr', 'powerW', 'cadence'];

// A recording has these series from paired sensors, and a watch workout from the wrist.
const SENSOR_RANKS = { recorded: 2, health: 0 };
const UNINTERRUPTED_RECORDING_RANK = 10_000;

const getSampledTimeS = (measurement, seriesName) =>
  measurement.pointCount &&
  ((1 + measurement.summary.durationS) * getSampleCount(measurement, seriesName)) /
    measurement.pointCount;

const isTotalsOnly = measurement =>
  isManualEntry(measurement) || (measurement.isListing && measurement.pointCount === 0);

// The first criterion on which one source exceeds the other by `minGain` decides which is better.
const ROUTE_CRITERIA = [
  { getScore: measurement => Number(!isManualEntry(measurement)), minGain: 1 },
  { getScore: measurement => Number(!isTotalsOnly(measurement)), minGain: 1 },
  { getScore: ({ summary }) => (summary.endpoints ? 1 + summary.routeTimeS : 0), minGain: 1.2 },
  { getScore: ({ pointCount, summary }) => Math.sign(pointCount * summary.distanceM), minGain: 1 },
  { getScore: measurement => getSampledTimeS(measurement, 't'), minGain: 1.2 },
  { getScore: measurement => getSampleCount(measurement, 'lat'), minGain: 2 },
  {
    getScore: ({ recordingReport, sampleCounts, deviceTotals }) =>
      (recordingReport?.interruptions?.count === 0 ? UNINTERRUPTED_RECORDING_RANK : 0) +
      100 * sampleCounts.length +
      Object.values(deviceTotals).filter(Boolean).length,
    minGain: 1,
  },
];

function selectBetterRoute(source, other) {
  for (const { getScore, minGain } of ROUTE_CRITERIA) {
    const [score, otherScore] = [getScore(source.measurement), getScore(other.measurement)];
    if (otherScore > minGain * score) return other;
    if (score > minGain * otherScore) return source;
  }
  return source;
}

function sortByRoute(sources) {
  if (sources.length < 2) return sources;
  const best = sources.reduce(selectBetterRoute);
  return [best, ...sortByRoute(sources.filter(source => source !== best))];
}

// A copy's times can be shifted, or run on after the workout, without holding more of it.
function isCopy(source, other) {
  const reason = findMatchReason(source, other);
  if (isTotalsOnly(source.measurement)) {
    const overlapMs = getOverlapMs(getPeriod(source.measurement), getPeriod(other.measurement));
    if (overlapMs > 0) return true;
  }
  if (reason === 'same_start_and_distance') return source.measurement.summary.distanceM > 0;
  return ['linked', 'same_source', 'same_endpoints'].includes(reason);
}

/** The first of `sources`, then each that recorded a substantial time outside those before it. */
function selectTimelineSources(sources) {
  const selected = sources.slice(0, 1);
  for (const [index, source] of sources.entries()) {
    if (index === 0 || sources.slice(0, index).some(other => isCopy(source, other))) continue;
    const period = getPeriod(source.measurement);
    const coveredPeriods = selected.map(({ measurement }) => getPeriod(measurement));
    const uncoveredMs = sumLengthsMs(subtractIntervals(period, coveredPeriods));
    if (uncoveredMs > (1 - MIN_OVERLAP_FRACTION) * sumLengthsMs([period])) selected.push(source);
  }
  return selected;
}

const hasOwnPauses = ({ source, pauses }) =>
  source === 'recorded' && pauses.some(({ isAutomatic }) => !isAutomatic);

/**
 * Returns source ids, best first: `sourceIds` (all), `timelineIds` (those whose points follow each
 * other), `seriesIds` (`[seriesName, ids]`; a later one fills gaps), `lapsId` and `pauseIds`.
 * `getChoice(name)` is the id that the user chose for a key of CHOICE_TESTS.
 */
export function planSources(group, getChoice) {
  const moveChoiceFirst = (sources, name) => sortBy(sources, [({ id }) => id !== getChoice(name)]);
  const sources = moveChoiceFirst(sortByRoute(group), 'route');
  const selectSources = isMatch => sources.filter(({ measurement }) => isMatch(measurement));
  const timelineSources = selectTimelineSources(sources);

  function listSeriesSources(seriesName) {
    const candidates = selectSources(measurement => getSampleCount(measurement, seriesName) > 0);
    if (!PAIRED_SERIES_NAMES.includes(seriesName)) return candidates;
    const getRank = ({ measurement }) => -(SENSOR_RANKS[measurement.source] ?? 1);
    return moveChoiceFirst(sortBy(candidates, [getRank]), seriesName);
  }

  const seriesNames = uniq(
    sources.flatMap(({ measurement }) => measurement.sampleCounts.map(([name]) => name)),
  ).filter(name => !ROUTE_SERIES_NAMES.includes(name));
  const lapsSource = maxBy(
    selectSources(CHOICE_TESTS.laps),
    ({ id, measurement }) => 2 * (id === getChoice('laps')) + measurement.summary.hasOwnLaps,
  );
  return {
    sourceIds: listIds(sources),
    timelineIds: listIds(timelineSources),
    seriesIds: seriesNames.map(name => [name, listIds(listSeriesSources(name))]),
    lapsId: (lapsSource ?? sources[0]).id,
    pauseIds: listIds(selectSources(hasOwnPauses)).filter(id => id !== sources[0].id),
  };
}

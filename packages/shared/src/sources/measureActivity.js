// The part of deriving an activity that needs its sources' tracks.
import { summarizeActivity } from '../activity/summarizeActivity.js';
import { combineSummaries } from './combineSummaries.js';
import { completeFromRow } from './completeFromRow.js';
import { cutSummary } from './cutSummary.js';
import { findJoinReason } from './groupSources.js';
import { toInterval } from './intervals.js';

export const EMPTY_TRACK = { series: {}, laps: [] };

// Release 1 stored the distance that it computed from the positions as if a device had measured it.
const hasComputedDistances = ({ isMigrated, deviceTotals }, series) =>
  isMigrated && series.lat && !deviceTotals.distanceM;

/** The summary of one source's `measurement` and `track`. `kind` overrides fields of its draft. */
export function summarizeSource(measurement, { series, laps }, kind, getDeviceOffsetS) {
  const draft = { ...measurement, ...kind, series: { ...series }, laps };
  if (hasComputedDistances(measurement, series)) delete draft.series.distM;
  return { ...summarizeActivity(draft, getDeviceOffsetS), kind };
}

const listOwnPauses = ({ startTimeMs, pauses }) =>
  pauses.filter(({ isAutomatic }) => !isAutomatic).map(pause => toInterval(startTimeMs, pause));

function combineSources(sources, plan, summariesById) {
  const base = sources.find(({ id }) => id === plan.sourceIds[0]);
  const isRow = source =>
    source.measurement.isListing && source !== base && findJoinReason(base, source) === 'linked';
  const rowSummaries = sources.filter(isRow).map(({ id }) => summariesById.get(id));
  const baseSummary = rowSummaries.reduce(completeFromRow, summariesById.get(base.id));
  if (rowSummaries.length === sources.length - 1) return baseSummary;
  const ownPauses = sources.flatMap(({ id, measurement }) =>
    plan.pauseIds.includes(id) ? listOwnPauses(measurement) : [],
  );
  return combineSummaries(plan, new Map(summariesById).set(base.id, baseSummary), ownPauses);
}

function sumCleanedPointCounts(summaries) {
  const counts = {};
  for (const { measurement } of summaries) {
    for (const [name, count] of Object.entries(measurement.cleanedPointCounts ?? {}))
      counts[name] = (counts[name] ?? 0) + count;
  }
  return counts;
}

/** How a correction of `name`, entered while `originalCuts` were removed, applies to `measurement`. */
function computeAdjustment([name, originalCuts], { whole, measurement, groupCuts }) {
  const original = cutSummary(whole, originalCuts).measurement;
  if (name === 'startTimeMs') return measurement.startTimeMs - original.startTimeMs;
  if (original.totals[name] > 0) return measurement.totals[name] / original.totals[name];
  // A typed total that nothing measured is that of the workout, not of the time that is cut from it.
  const { durationS } = cutSummary(whole, [...originalCuts, ...groupCuts]).measurement.totals;
  return Math.min(1, measurement.totals.durationS / Math.max(1, durationS));
}

/**
 * The `{measurement, track}` of a recipe from listActivityParts. `summariesById` has the result of
 * summarizeSource for each of its sources.
 */
export function measureActivity({ sources, plan, cuts, groupCuts, correctionCuts }, summariesById) {
  const summaries = sources.map(({ id }) => summariesById.get(id));
  const whole = plan ? combineSources(sources, plan, summariesById) : summaries[0];
  const { measurement, track } = cutSummary(whole, cuts);
  const adjustments = correctionCuts.map(entry => [
    entry[0],
    computeAdjustment(entry, { whole, measurement, groupCuts }),
  ]);
  return {
    track,
    measurement: {
      ...measurement,
      cleanedPointCounts: sumCleanedPointCounts(summaries),
      correctionAdjustments: Object.fromEntries(adjustments),
    },
  };
}

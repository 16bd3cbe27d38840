import { computeSeparationM } from '../calc/geo.js';

export const START_TOLERANCE_MS = 60_000;
export const FIX_TOLERANCE_MS = 10_000;
const DISTANCE_TOLERANCE = 0.02;
const FIX_TOLERANCE_M = 5;

/** The time of a route's `firstFix` or `lastFix`; null without a route. */
export function getFixTimeMs({ startTimeMs, route }, fixName) {
  return route && Math.round(startTimeMs + route[fixName].t * 1000);
}

function hasSameSource(record, stored) {
  return record.sourceIds.some(sourceId => stored.sourceIds.includes(sourceId));
}

// Both the measured and the corrected values count, so a correction never admits a second copy.
function hasSameStartAndDistance({ measurement, sport }, stored) {
  const { distanceM } = measurement.totals;
  const isSameStart = startTimeMs =>
    startTimeMs !== null && Math.abs(startTimeMs - measurement.startTimeMs) <= START_TOLERANCE_MS;
  const isSameDistance = storedDistanceM => {
    if (storedDistanceM === null) return false;
    const largerDistanceM = Math.max(storedDistanceM, distanceM);
    if (largerDistanceM === 0) return [stored.sport, stored.measurement.sport].includes(sport);
    return Math.abs(storedDistanceM - distanceM) <= DISTANCE_TOLERANCE * largerDistanceM;
  };
  return (
    [stored.measurement.startTimeMs, stored.editedStartTimeMs].some(isSameStart) &&
    [stored.measurement.totals.distanceM, stored.editedDistanceM].some(isSameDistance)
  );
}

function hasSameEndpoints({ measurement: first }, { measurement: second }) {
  if (!first.route || !second.route) return false;
  return ['firstFix', 'lastFix'].every(fixName => {
    const [a, b] = [first.route[fixName], second.route[fixName]];
    return (
      Math.abs(getFixTimeMs(first, fixName) - getFixTimeMs(second, fixName)) <= FIX_TOLERANCE_MS &&
      computeSeparationM(a, b) <= FIX_TOLERANCE_M
    );
  });
}

const RULES = [
  ['same_source', hasSameSource],
  ['same_start_and_distance', hasSameStartAndDistance],
  ['same_endpoints', hasSameEndpoints],
];

/** The candidate that holds the same workout as `record`, preferring one that is not deleted. */
export function findDuplicate(record, candidates) {
  for (const deleted of [false, true]) {
    for (const [reason, isMatch] of RULES) {
      const match = candidates.find(
        stored => stored.deleted === deleted && isMatch(record, stored),
      );
      if (match) return { record: match, reason };
    }
  }
  return null;
}

// After a false start, the real workout begins within a minute and can have the same distance of 0.
function canMergeRecording(record, candidate) {
  if (candidate.deleted) return false;
  if (candidate.measurement.recordingReport) return hasSameSource(record, candidate);
  const { distanceM, durationS } = record.measurement.totals;
  return distanceM > 0 || candidate.measurement.totals.elapsedS >= durationS / 2;
}

/** The `candidates` that `record` may duplicate: the user's own entries are never skipped. */
export function selectCandidates(record, candidates) {
  if (record.source === 'manual') return record.sourceIds.length > 0 ? candidates : [];
  if (record.source !== 'recorded') return candidates;
  return candidates.filter(candidate => canMergeRecording(record, candidate));
}

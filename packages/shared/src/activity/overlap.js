// A merged activity has the period of one track, so merging discards what lies outside it.
const MIN_KEPT_FRACTION = 0.8;

const getEndTimeMs = ({ startTimeMs, elapsedS }) => startTimeMs + elapsedS * 1000;

const getOverlapMs = (a, b) =>
  Math.min(getEndTimeMs(a), getEndTimeMs(b)) - Math.max(a.startTimeMs, b.startTimeMs);

/** Whether most of `activity` lies within `other`. The times of a manual entry are only estimates. */
function isMostlyWithin(activity, other) {
  const minOverlapMs =
    activity.source === 'manual' ? 0 : MIN_KEPT_FRACTION * activity.elapsedS * 1000;
  return getOverlapMs(activity, other) > minOverlapMs;
}

export const canMergeActivities = (a, b) =>
  a.id !== b.id && (isMostlyWithin(a, b) || isMostlyWithin(b, a));

/** Whether the `merged` record is about as long as what each of `records` recorded. */
export function keepsRecordedTime(merged, records) {
  const getElapsedS = record => record.measurement.totals.elapsedS;
  return records.every(
    record =>
      record.source === 'manual' || getElapsedS(merged) >= MIN_KEPT_FRACTION * getElapsedS(record),
  );
}

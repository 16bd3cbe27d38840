// A plan is `{entry, drafts, result?}`: a workout's next log entry and the drafts to store with it.
// A plan without drafts already has its result.
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import {
  buildWorkoutDrafts,
  buildWorkoutFingerprint,
  isDraftComplete,
} from '@lapwing/shared/health/workoutDrafts.js';

// A watch transfers a workout, its route and its samples separately, and the change feed reports
// only the workout. It is therefore read at each check, until one comes after this period.
export const LATE_DATA_PERIOD_MS = 7 * MILLISECONDS_PER_DAY;
const COMPLETE_WORKOUT_PERIOD_MS = 15 * 60_000;

// A workout with any other error is retried without a time limit.
const DATA_ERROR_CODES = ['health_workout_missing', 'invalid_activity', 'too_many_points'];

const UNCHANGED_RESULT = { status: 'skipped', reason: 'same_source', activityIds: [] };

const isWithinPeriod = ({ readAtMs, arrivedAtMs, endMs }, periodMs) =>
  readAtMs < (arrivedAtMs ?? endMs) + periodMs;

/** `storedWorkout` is what the health store gave for `entry`. */
export function planWorkout(entry, storedWorkout, { isAutomatic, route }) {
  if (!storedWorkout) {
    throw new LapwingError('health_workout_missing', `workout ${entry.id} is not in the store`);
  }
  const workout = route ? { ...storedWorkout, route } : storedWorkout;
  const drafts = buildWorkoutDrafts(workout);
  const periodMs = drafts.every(isDraftComplete) ? COMPLETE_WORKOUT_PERIOD_MS : LATE_DATA_PERIOD_MS;
  const nextEntry = {
    ...entry,
    error: null,
    fingerprint: buildWorkoutFingerprint(workout),
    needsRouteConsent: workout.needsRouteConsent,
    needsReread: isWithinPeriod(entry, periodMs),
  };
  return isAutomatic && nextEntry.fingerprint === entry.fingerprint
    ? { entry: nextEntry, drafts: [], result: UNCHANGED_RESULT }
    : { entry: nextEntry, drafts };
}

/** `error` is a result of describeError. */
export function planFailure(entry, error) {
  const needsReread =
    !DATA_ERROR_CODES.includes(error.code) || isWithinPeriod(entry, LATE_DATA_PERIOD_MS);
  return {
    entry: { ...entry, error, fingerprint: null, needsReread },
    drafts: [],
    result: { status: 'failed', reason: error.code, details: error.details, activityIds: [] },
  };
}

import { getLocalDate, getToday } from '../calc/localTime.js';
import { LapwingError } from '../LapwingError.js';
import { hasImpossibleSpeed } from '../schemas/activityChanges.js';

/** Refuses a `startTimeMs` on a later date than today's. */
export function assertStartNotFuture(startTimeMs, clock) {
  if (getLocalDate(clock, startTimeMs) <= getToday(clock)) return;
  throw new LapwingError('start_in_future', `startTimeMs ${startTimeMs} is after today`);
}

/**
 * Refuses `changes` to the distance or duration of `shown` that give it an impossible speed. A null
 * change stands for the value in `restoredTotals`, and returning to both of those is always allowed.
 */
export function assertPossibleSpeed(shown, changes, restoredTotals) {
  const names = ['distanceM', 'durationS'];
  const totals = { ...shown, ...changes };
  for (const name of names) totals[name] ??= restoredTotals[name];
  const isSameAs = other => names.every(name => totals[name] === other[name]);
  if (isSameAs(shown) || isSameAs(restoredTotals) || !hasImpossibleSpeed(totals)) return;
  throw new LapwingError(
    'speed_impossible',
    `distanceM ${totals.distanceM} is too far for durationS ${totals.durationS}`,
  );
}

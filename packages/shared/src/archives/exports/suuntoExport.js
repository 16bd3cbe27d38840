import { describeSport } from './exportFields.js';

// Such as "workouts/2024-05-04_09.19.50-trail_running.2.gpx".
const WORKOUT_NAME_PATTERN = /(?:^|\/)\d{4}-\d\d-\d\d_\d\d\.\d\d\.\d\d-([^./]+)[^/]*$/;

/** Suunto's GPX files have no sport, but their names do. */
export function applySuuntoSport(draft, entryName) {
  const sportName =
    (draft.sport === 'other' || draft.isSportGuessed) && WORKOUT_NAME_PATTERN.exec(entryName)?.[1];
  if (!sportName) return draft;
  const { title, ...sportFields } = describeSport(sportName);
  return { ...draft, ...sportFields, title: draft.title ?? title };
}

import { getUnit } from '../calc/units.js';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

// A track's own length, converted to miles and back, can exceed it by a rounding error.
const DISTANCE_TOLERANCE_M = 1e-6;

export const COMPARED_SERIES_NAMES = ['speedMps', 'hr', 'eleM', 'powerW', 'cadence'];

/**
 * The tray after the user chooses `chosenIds`, or null if they do not fit. One activity joins the
 * tray; several are a comparison of their own and replace it.
 */
export function planTray(trayIds, chosenIds) {
  const keptIds = chosenIds.length >= MIN_COMPARED_COUNT ? [] : trayIds;
  const activityIds = [...new Set([...keptIds, ...chosenIds])];
  return activityIds.length > MAX_COMPARED_COUNT ? null : activityIds;
}

/** The sport whose units suit all of `sports`: a run and a walk have a pace, a run and a ride a speed. */
export function chooseUnitSport(sports) {
  const unitNames = new Set(sports.map(sport => getUnit('speed', 'metric', sport).name));
  return unitNames.size === 1 ? sports[0] : 'other';
}

/** The distance that all `tracks` cover. It is 0 if one has no distance, and they then align by time. */
export const getCommonDistanceM = tracks =>
  tracks.length === 0 ? 0 : Math.min(...tracks.map(({ distM }) => distM?.at(-1) ?? 0));

/** The elapsed time at which a track first reaches `distanceM`, or null if it ends before. */
function interpolateTimeS({ t, distM }, distanceM) {
  const index = distM.findIndex(value => value >= distanceM - DISTANCE_TOLERANCE_M);
  if (index <= 0) return t[index] ?? null;
  const fraction = (distanceM - distM[index - 1]) / (distM[index] - distM[index - 1]);
  return t[index - 1] + Math.min(1, fraction) * (t[index] - t[index - 1]);
}

/**
 * `{trackIndex, leadS}`: which of `tracks` reaches `distanceM` first, and how long before the next.
 * Null unless at least two reach it.
 */
export function computeLead(tracks, distanceM) {
  const [first, second] = tracks
    .map((track, trackIndex) => ({ trackIndex, timeS: interpolateTimeS(track, distanceM) }))
    .filter(({ timeS }) => timeS !== null)
    .sort((a, b) => a.timeS - b.timeS);
  return second ? { trackIndex: first.trackIndex, leadS: second.timeS - first.timeS } : null;
}

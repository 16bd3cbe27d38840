import { METRES_PER_DEGREE } from '@lapwing/shared/calc/geo.js';

/** A draft with totals and no points. Fields other than the named ones go into the draft as given. */
export function buildDraft({
  startTime = '2026-06-01T07:00:00Z',
  durationS = 1800,
  distanceM = 5000,
  deviceTotals,
  ...fields
} = {}) {
  return {
    source: 'file',
    sport: 'run',
    startTimeMs: Date.parse(startTime),
    deviceTotals: { durationS, distanceM, ...deviceTotals },
    ...fields,
  };
}

/** Column-wise series from `getPoint(t)`, sampled from 0 to `durationS`. */
export function buildSeries(durationS, getPoint, intervalS = 1) {
  const points = Array.from({ length: Math.floor(durationS / intervalS) + 1 }, (_, index) => ({
    t: index * intervalS,
    ...getPoint(index * intervalS),
  }));
  const seriesNames = new Set(points.flatMap(Object.keys));
  return Object.fromEntries(
    [...seriesNames].map(name => [name, points.map(point => point[name] ?? null)]),
  );
}

/** A draft that heads north at constant speed, without device totals. `getPoint(t)` adds values. */
export function buildTrackDraft({
  durationS = 600,
  distanceM = 1800,
  lat = 51.45,
  lon = -2.6,
  intervalS,
  getPoint,
  ...fields
} = {}) {
  const degreesPerS = distanceM / durationS / METRES_PER_DEGREE;
  const series = buildSeries(
    durationS,
    t => ({ lat: lat + t * degreesPerS, lon, ...getPoint?.(t) }),
    intervalS,
  );
  return buildDraft({ durationS: null, distanceM: null, series, ...fields });
}

/** Stores `draft` and returns the activity with its laps, bests and zone times. */
export async function saveActivity(services, draft) {
  const [{ activity }] = await services.activities.saveDrafts([draft]);
  return services.activities.getActivity(activity.id);
}

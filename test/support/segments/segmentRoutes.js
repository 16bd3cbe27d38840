// A path is a list of `[eastM, northM]` corners.
import { offsetPosition } from '@lapwing/shared/calc/geo.js';
import { buildDraft, buildSeries } from '../buildDraft.js';

const DEFAULT_ORIGIN = { lat: 51.45, lon: -2.6 };

/** The `[lat, lon]` positions of `path`. */
export const toPositions = (path, origin = DEFAULT_ORIGIN) =>
  path.map(([eastM, northM]) => Object.values(offsetPosition(origin, { eastM, northM })));

/** Series that follow `path` at a constant speed. A corner's third value is a stop in seconds. */
export function buildPathSeries(
  path,
  { speedMps = 4, intervalS = 1, origin = DEFAULT_ORIGIN } = {},
) {
  let timeS = 0;
  const waypoints = path.flatMap(([eastM, northM, stopS = 0], index) => {
    const previous = path[Math.max(0, index - 1)];
    timeS += Math.hypot(eastM - previous[0], northM - previous[1]) / speedMps + stopS;
    return [timeS - stopS, timeS].map(t => ({ t, eastM, northM }));
  });
  const getPoint = t => {
    const from = waypoints.findLast(waypoint => waypoint.t <= t);
    const to = waypoints.find(waypoint => waypoint.t > t) ?? { ...from, t: Infinity };
    const interpolateAxis = axis =>
      from[axis] + ((to[axis] - from[axis]) * (t - from.t)) / (to.t - from.t);
    return offsetPosition(origin, {
      eastM: interpolateAxis('eastM'),
      northM: interpolateAxis('northM'),
    });
  };
  return buildSeries(Math.ceil(timeS / intervalS) * intervalS, getPoint, intervalS);
}

/** A draft on day `day` of June 2026 that follows `path`, by default 2 km due north. */
export function buildPathDraft({
  day = 1,
  path = [
    [0, 0],
    [0, 2000],
  ],
  speedMps,
  intervalS,
  ...fields
} = {}) {
  const series = buildPathSeries(path, { speedMps, intervalS });
  const startTimeMs = Date.UTC(2026, 5, day, 7);
  return buildDraft({ durationS: null, distanceM: null, startTimeMs, series, ...fields });
}

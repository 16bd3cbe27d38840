import polyline from '@mapbox/polyline';
import { clamp } from 'es-toolkit/math';
import {
  computeSeparationM,
  getMetresPerLongitude,
  listDistancesM,
  METRES_PER_DEGREE,
  wrapLongitude,
} from '../calc/geo.js';
import { findIntervalIndex, interpolateValue } from '../calc/interpolation.js';

// Distances are measured on a plane around the athlete, which overstates those of far points.
const SKIP_RATIO = 0.8;

// GPS drift separates two recorded laps of one course, and lengthens one more than the other.
export const MAX_LAP_SEPARATION_M = 40;
const MAX_MEAN_LAP_SEPARATION_M = 20;
const MAX_LAP_LENGTH_ERROR_M = 50;
export const LAP_WINDOW_M = 400;
// The farthest comes first, since two passes are likeliest to have parted there.
const LAP_SAMPLE_RATIOS = [1, 0.75, 0.5, 0.25, 0];

/**
 * The line of a route, as the columns `lat`, `lon` and `distM`. Longitudes continue past ±180. A
 * projection is `{progressM, offsetM}`: how far along the line a point lies, and how far beside it.
 */
export class RoutePath {
  constructor(encodedPolyline) {
    const positions = polyline.decode(encodedPolyline);
    let lon = positions[0][1];
    this.lat = positions.map(position => position[0]);
    this.lon = positions.map(position => (lon += wrapLongitude(position[1] - lon)));
    this.distM = listDistancesM(positions);
    this.lengthM = this.distM.at(-1);
  }

  getPosition(progressM) {
    return {
      lat: interpolateValue(this.distM, this.lat, progressM),
      lon: interpolateValue(this.distM, this.lon, progressM),
    };
  }

  /** Whether the line takes the same course from `firstM` and from `secondM`, as two laps do. */
  isRepeat(firstM, secondM) {
    const lapM = Math.abs(secondM - firstM);
    const overlapM = this.lengthM - lapM;
    if (lapM < 2 * MAX_LAP_LENGTH_ERROR_M || overlapM < LAP_WINDOW_M / 2) return false;
    const windowM = Math.min(LAP_WINDOW_M, overlapM);
    // Near the end of the route, the window reaches back instead.
    const startM = clamp(Math.min(firstM, secondM), 0, overlapM - windowM);
    let sumM = 0;
    for (const ratio of LAP_SAMPLE_RATIOS) {
      const sampleM = startM + ratio * windowM;
      const [lowM, highM] = [-1, 1].map(sign => sampleM + lapM + sign * MAX_LAP_LENGTH_ERROR_M);
      const position = this.getPosition(sampleM);
      const { progressM } = this.findNearest(position, lowM, highM);
      const offsetM = computeSeparationM(position, this.getPosition(clamp(progressM, lowM, highM)));
      if (offsetM > MAX_LAP_SEPARATION_M) return false;
      sumM += offsetM;
    }
    return sumM <= LAP_SAMPLE_RATIOS.length * MAX_MEAN_LAP_SEPARATION_M;
  }

  /** One projection for each time that the line passes `position` within `radiusM`. */
  listProjections(position, radiusM, startM = 0, endM = Infinity) {
    const projections = [];
    this.visitPasses(position, { radiusM, startM, endM }, projection => {
      projections.push(projection);
      return radiusM;
    });
    return projections;
  }

  /** The projection of `position` on the stretch from `startM` to `endM`. */
  findNearest(position, startM = 0, endM = Infinity) {
    let nearest = null;
    this.visitPasses(position, { radiusM: Infinity, startM, endM }, projection => {
      nearest = projection;
      return projection.offsetM;
    });
    return nearest;
  }

  /**
   * Calls `onPass(projection)`, which returns the next radius, at each local minimum of the offset.
   * No spatial index is needed: from a vertex that lies d outside the radius, the line takes at
   * least d to reach it, so that stretch is skipped.
   */
  visitPasses(position, { radiusM, startM, endM }, onPass) {
    const { lat, lon, distM } = this;
    const metresPerLongitude = getMetresPerLongitude(position.lat);
    const lastIndex = findIntervalIndex(distM, endM);
    let isApproaching = true;
    for (let index = findIntervalIndex(distM, startM); index <= lastIndex; index++) {
      const x = wrapLongitude(position.lon - lon[index]) * metresPerLongitude;
      const y = (position.lat - lat[index]) * METRES_PER_DEGREE;
      const skipEndM = distM[index] + SKIP_RATIO * (Math.sqrt(x * x + y * y) - radiusM);
      if (skipEndM > distM[index + 1]) {
        index = findIntervalIndex(distM, skipEndM, index + 1) - 1;
        isApproaching = true;
        continue;
      }
      const edgeX = (lon[index + 1] - lon[index]) * metresPerLongitude;
      const edgeY = (lat[index + 1] - lat[index]) * METRES_PER_DEGREE;
      const dotProduct = x * edgeX + y * edgeY;
      const squaredLength = edgeX * edgeX + edgeY * edgeY;
      const fraction = dotProduct >= squaredLength ? 1 : Math.max(0, dotProduct / squaredLength);
      const isMinimum = fraction === 1 ? index === lastIndex : fraction > 0 || isApproaching;
      isApproaching = fraction === 1;
      if (!isMinimum) continue;
      const offsetM = Math.hypot(x - fraction * edgeX, y - fraction * edgeY);
      const progressM = distM[index] + fraction * (distM[index + 1] - distM[index]);
      if (offsetM < radiusM) radiusM = onPass({ progressM, offsetM });
    }
  }
}

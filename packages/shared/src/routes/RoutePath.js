import polyline from '@mapbox/polyline';
import {
  getMetresPerLongitude,
  listDistancesM,
  METRES_PER_DEGREE,
  wrapLongitude,
} from '../calc/geo.js';
import { findIntervalIndex, interpolateValue } from '../calc/interpolation.js';

// Distances are measured on a plane around the athlete, which overstates those of far points.
const SKIP_RATIO = 0.8;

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

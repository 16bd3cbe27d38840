import { appendWithinLimit } from './fileLimits.js';

const MAX_FILE_ROUTE_COUNT = 200;

/** The item for a range of the points of a SeriesBuilder. Its `columns` suit buildGeometry. */
export function buildRouteItem(name, builder, startIndex = 0, endIndex = builder.pointCount) {
  const [lat, lon, eleM] = ['lat', 'lon', 'eleM'].map(seriesName =>
    builder.getValues(seriesName)?.slice(startIndex, endIndex),
  );
  return { kind: 'route', name, columns: { lat, lon, eleM } };
}

export const appendRoute = (routes, route) =>
  appendWithinLimit(routes, route, MAX_FILE_ROUTE_COUNT);

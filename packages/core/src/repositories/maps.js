import { buildDeleteStatements, buildInsertStatements } from '../db/statements.js';

// The longitudes of a route or a view continue past ±180 where it crosses the date line.
const WORLD_OFFSETS_DEGREES = [-360, 0, 360];

export function readStreetMaps(database) {
  return database.queryRows('SELECT * FROM street_maps ORDER BY maxZoom, name, id', []);
}

export const buildStreetMapInsertStatements = streetMap =>
  buildInsertStatements('street_maps', [streetMap]);

export const buildStreetMapDeleteStatements = streetMapIds =>
  buildDeleteStatements('street_maps', 'id', streetMapIds);

/** The encoded polylines of the newest `limit` activities whose bounds overlap the given ones. */
export async function readRoutePolylines(database, { bounds, excludedActivityId, limit }) {
  const { south, west, north, east } = bounds;
  const longitudeSql = WORLD_OFFSETS_DEGREES.map(() => 'minLon <= ? AND maxLon >= ?').join(' OR ');
  const sql = `SELECT measurement FROM activity_details WHERE activityId IN (
    SELECT id FROM activity_details CROSS JOIN activities ON id = activityId
    WHERE minLat <= ? AND maxLat >= ? AND (${longitudeSql}) AND deleted = 0 AND id <> ?
    ORDER BY startTimeMs DESC LIMIT ?
  )`;
  const longitudes = WORLD_OFFSETS_DEGREES.flatMap(offset => [east + offset, west + offset]);
  const params = [north, south, ...longitudes, excludedActivityId ?? '', limit];
  const rows = await database.queryRows(sql, params);
  return rows.map(row => JSON.parse(row.measurement).route.polyline);
}

import { MAX_POINT_COUNT } from '@lapwing/shared/constants/limits.js';
import { buildPositionTrack } from '@lapwing/shared/segments/trackEdges.js';
import { decodeChunks } from '@lapwing/shared/track/trackCodec.js';
import { chunk } from 'es-toolkit/array';
import { queryRowsForIds } from '../../db/statements.js';
import { readChunksByTrackId } from '../tracks.js';

const SELECT_MASKS_SQL = `SELECT activityId, sport, cellMask
  FROM tracks CROSS JOIN activities ON activities.id = activityId
  WHERE +isCurrent = 1 AND cellMask IS NOT NULL`;

/** `{activityId, sport, cellMask}` for those of `activityIds` that have positions. */
export function readCellMasks(database, activityIds) {
  const buildSql = placeholders => `${SELECT_MASKS_SQL} AND activityId IN (${placeholders})`;
  return queryRowsForIds(database, activityIds, buildSql);
}

/** The same for every activity of `sport` whose mask has one of `startBits`. */
export function readCellMasksNearStart(database, { sport, startBits }) {
  // substr seeks in a BLOB, while in text it decodes from the start.
  const conditionsSql = startBits.map(
    ({ characterIndex, bit }) =>
      `unicode(substr(CAST(cellMask AS BLOB), ${characterIndex + 1}, 1)) & ${bit}`,
  );
  const sql = `${SELECT_MASKS_SQL} AND (${conditionsSql.join(' OR ')}) AND sport = ?`;
  return database.queryRows(sql, [sport]);
}

/**
 * Awaits `visitTrack({activityId, sport, track})` for those of `activityIds` that have positions.
 * It holds at most as many points at a time as the longest possible track has.
 */
export async function visitPositionTracks(database, activityIds, visitTrack) {
  const buildSql = placeholders => `SELECT activityId, sport, measurement
    FROM activity_details CROSS JOIN activities ON id = activityId
    WHERE activityId IN (${placeholders}) AND +minLat IS NOT NULL`;
  const rows = await queryRowsForIds(database, activityIds, buildSql);
  for (const row of rows) row.measurement = JSON.parse(row.measurement);
  const maxPointCount = Math.max(1, ...rows.map(row => row.measurement.pointCount));
  for (const batch of chunk(rows, Math.floor(MAX_POINT_COUNT / maxPointCount) || 1)) {
    const trackIds = batch.map(row => row.measurement.trackId);
    const chunksByTrackId = await readChunksByTrackId(database, trackIds);
    for (const { activityId, sport, measurement } of batch) {
      const series = decodeChunks(chunksByTrackId.get(measurement.trackId), ['lat', 'lon']);
      const track = buildPositionTrack(series, { sport, measurement });
      await visitTrack({ activityId, sport, track });
    }
  }
}

import { buildPositionTrack } from '@lapwing/shared/segments/trackEdges.js';
import { decodeChunks } from '@lapwing/shared/track/trackCodec.js';
import { queryRowsForIds } from '../../db/statements.js';
import { visitTrackChunks } from '../tracks.js';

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

/** Awaits `visitTrack({activityId, sport, track})` for those of `activityIds` that have positions. */
export async function visitPositionTracks(database, activityIds, visitTrack) {
  const buildSql = placeholders => `SELECT activityId, sport, measurement
    FROM activity_details CROSS JOIN activities ON id = activityId
    WHERE activityId IN (${placeholders}) AND +minLat IS NOT NULL`;
  const rows = await queryRowsForIds(database, activityIds, buildSql);
  for (const row of rows) row.measurement = JSON.parse(row.measurement);
  await visitTrackChunks(database, rows, ({ activityId, sport, measurement }, chunks) => {
    const track = buildPositionTrack(decodeChunks(chunks, ['lat', 'lon']), { sport, measurement });
    return visitTrack({ activityId, sport, track });
  });
}

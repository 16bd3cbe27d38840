import { PositionTrack } from '@lapwing/shared/segments/PositionTrack.js';
import { buildSeekIndexes } from '@lapwing/shared/segments/seekIndex.js';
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

/** The same for every activity of `sport` whose mask has a bit of each of `gateCells`. */
export function readCellMasksAtGates(database, { sport, gateCells }) {
  // substr seeks in a BLOB, while in text it decodes from the start.
  const buildBitTestSql = ({ characterIndex, bits }) =>
    `unicode(substr(CAST(cellMask AS BLOB), ${characterIndex + 1}, 1)) & ${bits}`;
  const conditionsSql = gateCells.map(cells => `(${cells.map(buildBitTestSql).join(' OR ')})`);
  const sql = `${SELECT_MASKS_SQL} AND ${conditionsSql.join(' AND ')} AND sport = ?`;
  return database.queryRows(sql, [sport]);
}

/** visitTrackChunks for those of `activityIds` that have positions. */
async function visitPositionChunks(database, activityIds, visitChunks) {
  const buildSql = placeholders => `SELECT activityId, sport, measurement
    FROM activity_details CROSS JOIN activities ON id = activityId
    WHERE activityId IN (${placeholders}) AND +minLat IS NOT NULL`;
  const rows = await queryRowsForIds(database, activityIds, buildSql);
  for (const row of rows) row.measurement = JSON.parse(row.measurement);
  await visitTrackChunks(database, rows, visitChunks);
}

const rebuildSeekIndexes = chunks => buildSeekIndexes(decodeChunks(chunks, ['lat', 'lon']), chunks);

/** Awaits `visitTrack(activityId, positionTrack)` for those of `activityIds` that have positions. */
export function visitPositionTracks(database, activityIds, visitTrack) {
  return visitPositionChunks(database, activityIds, (row, chunks, storedIndexes) => {
    // A track from before the seek index may still await its SEEK_INDEX_JOB.
    const seekIndexes = storedIndexes.includes(null) ? rebuildSeekIndexes(chunks) : storedIndexes;
    return visitTrack(row.activityId, new PositionTrack(row, chunks, seekIndexes));
  });
}

export async function writeSeekIndexes(database, activityIds) {
  const sql = `UPDATE track_chunks SET seekIndex = ?
    WHERE trackId = ? AND isOverview = 0 AND chunkIndex = ?`;
  const statements = [];
  await visitPositionChunks(database, activityIds, ({ measurement: { trackId } }, chunks) => {
    for (const [chunkIndex, seekIndex] of rebuildSeekIndexes(chunks).entries()) {
      statements.push({ sql, params: [seekIndex, trackId, chunkIndex] });
    }
  });
  await database.executeBatch(statements);
}

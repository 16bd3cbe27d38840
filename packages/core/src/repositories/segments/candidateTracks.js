import { PositionTrack } from '@lapwing/shared/segments/PositionTrack.js';
import { buildSeekIndexes } from '@lapwing/shared/segments/seekIndex.js';
import { buildBreakFlags } from '@lapwing/shared/track/pauses.js';
import { decodeChunks } from '@lapwing/shared/track/trackCodec.js';
import { buildUpdateStatements, queryRowsForIds } from '../../db/statements.js';
import { toScanColumns, visitTrackChunks } from '../tracks.js';

const buildSelectSql = columnsSql => `SELECT activityId, sport, ${columnsSql}
  FROM tracks CROSS JOIN activities ON activities.id = activityId
  WHERE +isCurrent = 1 AND cellMask IS NOT NULL`;

function readTrackRows(database, columnsSql, activityIds) {
  const buildSql = placeholders =>
    `${buildSelectSql(columnsSql)} AND activityId IN (${placeholders})`;
  return queryRowsForIds(database, activityIds, buildSql);
}

/** `{activityId, sport, cellMask}` for those of `activityIds` that have positions. */
export const readCellMasks = (database, activityIds) =>
  readTrackRows(database, 'cellMask', activityIds);

/** The same for every activity of `sport` whose mask has a bit of each of `gateCells`. */
export function readCellMasksAtGates(database, { sport, gateCells }) {
  // substr seeks in a BLOB, while in text it decodes from the start.
  const buildBitTestSql = ({ characterIndex, bits }) =>
    `unicode(substr(CAST(cellMask AS BLOB), ${characterIndex + 1}, 1)) & ${bits}`;
  const conditionsSql = gateCells.map(cells => `(${cells.map(buildBitTestSql).join(' OR ')})`);
  const sql = `${buildSelectSql('cellMask')} AND ${conditionsSql.join(' AND ')} AND sport = ?`;
  return database.queryRows(sql, [sport]);
}

/** Adds what a scan reads to the tracks of `activityIds`, which were stored before migration 2. */
export async function indexTracks(database, activityIds) {
  const buildSql = placeholders => `SELECT measurement FROM activity_details
    WHERE activityId IN (${placeholders})`;
  const chunkSql = `UPDATE track_chunks SET seekIndex = ?
    WHERE trackId = ? AND isOverview = 0 AND chunkIndex = ?`;
  const rows = await queryRowsForIds(database, activityIds, buildSql);
  const measurements = rows.map(row => JSON.parse(row.measurement));
  const statements = [];
  await visitTrackChunks(database, measurements, (measurement, chunks) => {
    const id = measurement.trackId;
    const series = decodeChunks(chunks, ['lat', 'lon']);
    const trackRow = { id, ...toScanColumns(buildBreakFlags(series.t, measurement)) };
    statements.push(
      ...buildUpdateStatements('tracks', [trackRow]),
      ...buildSeekIndexes(series, chunks).map((seekIndex, chunkIndex) => ({
        sql: chunkSql,
        params: [seekIndex, id, chunkIndex],
      })),
    );
  });
  await database.executeBatch(statements);
}

/**
 * Awaits `visitTrack(activityId, positionTrack)` for those of `activityIds` that have positions. A
 * track is valid only during its visit, since the next one reuses its buffers.
 */
export async function visitPositionTracks(database, activityIds, visitTrack) {
  const readRows = () =>
    readTrackRows(database, 'tracks.id AS trackId, pointCount, breakIndexes', activityIds);
  let rows = await readRows();
  const unindexedIds = rows.filter(row => row.pointCount === null).map(row => row.activityId);
  if (unindexedIds.length > 0) {
    await indexTracks(database, unindexedIds);
    rows = await readRows();
  }
  const columnPool = [];
  await visitTrackChunks(database, rows, (row, chunks, seekIndexes) => {
    const { activityId, sport, pointCount } = row;
    const breakIndexes = JSON.parse(row.breakIndexes);
    const fields = { sport, pointCount, breakIndexes, chunks, seekIndexes };
    return visitTrack(activityId, new PositionTrack(fields, columnPool));
  });
}

import { buildCellMask } from '@lapwing/shared/segments/cellMask.js';
import { PositionTrack } from '@lapwing/shared/segments/PositionTrack.js';
import { buildBreakFlags, listFlaggedIndexes } from '@lapwing/shared/track/pauses.js';
import { queryRowsForIds } from '../../db/statements.js';
import { visitTrackChunks } from '../tracks.js';

// Deleted activities are scanned too, since they can be restored.
const buildSelectSql = columnsSql => `SELECT activityId, sport, ${columnsSql}
  FROM activity_positions CROSS JOIN activities ON activities.id = activityId`;

function readPositionRows(database, columnsSql, activityIds) {
  const buildSql = placeholders =>
    `${buildSelectSql(columnsSql)} WHERE activityId IN (${placeholders})`;
  return queryRowsForIds(database, activityIds, buildSql);
}

/** `positionTrackId` is that of a source's track with the same times and positions, or null. */
export function buildPositionRows({ measurement, isExcluded }, { series, positionTrackId }) {
  if (!series.lat || isExcluded) return [];
  const breakIndexes = listFlaggedIndexes(buildBreakFlags(series.t, measurement));
  return [
    {
      cellMask: buildCellMask(series),
      trackId: positionTrackId,
      pointCount: series.t.length,
      breakIndexes: JSON.stringify(breakIndexes),
      impossibleRanges: JSON.stringify(measurement.impossibleRanges),
    },
  ];
}

/**
 * `{activityId, subSport, impossibleRanges}` and what visitStoredPositions needs, for those of
 * `activityIds` that have positions.
 */
export async function readCandidates(database, activityIds) {
  const columnsSql = 'subSport, impossibleRanges, trackId, pointCount, breakIndexes';
  const rows = await readPositionRows(database, columnsSql, activityIds);
  for (const row of rows) row.impossibleRanges = JSON.parse(row.impossibleRanges) ?? [];
  return rows;
}

/** `{activityId, sport, cellMask}` for those of `activityIds` that have positions. */
export const readCellMasks = (database, activityIds) =>
  readPositionRows(database, 'cellMask', activityIds);

/** The same for every activity of `sport` whose mask has a bit of each of `gateCells`. */
export function readCellMasksAtGates(database, { sport, gateCells }) {
  // substr seeks in a BLOB, while in text it decodes from the start.
  const buildBitTestSql = ({ characterIndex, bits }) =>
    `unicode(substr(CAST(cellMask AS BLOB), ${characterIndex + 1}, 1)) & ${bits}`;
  const conditionsSql = gateCells.map(cells => `(${cells.map(buildBitTestSql).join(' OR ')})`);
  const sql = `${buildSelectSql('cellMask')} WHERE ${conditionsSql.join(' AND ')} AND sport = ?`;
  return database.queryRows(sql, [sport]);
}

/**
 * Awaits `visitTrack(activityId, positionTrack)` for those of `candidates` whose positions are a
 * stored track's, and resolves the ids of the others. A track is valid only during its visit, since
 * the next one reuses its buffers.
 */
export async function visitStoredPositions(database, candidates, visitTrack) {
  const remainingIds = new Set(candidates.map(row => row.activityId));
  const columnPool = [];
  const storedRows = candidates.filter(row => row.trackId !== null);
  await visitTrackChunks(database, storedRows, async (row, chunks, seekIndexes) => {
    // A track that was stored before migration 2 has none.
    if (!seekIndexes[0]) return;
    const { activityId, sport, pointCount } = row;
    const breakIndexes = JSON.parse(row.breakIndexes);
    const fields = { sport, pointCount, breakIndexes, chunks, seekIndexes };
    remainingIds.delete(activityId);
    await visitTrack(activityId, new PositionTrack(fields, columnPool));
  });
  return [...remainingIds];
}

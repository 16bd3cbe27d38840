import { groupBy, splitByTotalSize } from '@lapwing/shared/collections.js';
import { buildCellMask } from '@lapwing/shared/segments/cellMask.js';
import { buildSeekIndexes } from '@lapwing/shared/segments/seekIndex.js';
import { MAX_CHUNK_COUNT } from '@lapwing/shared/sync/encodedTracks.js';
import { listFlaggedIndexes } from '@lapwing/shared/track/pauses.js';
import { decodeChunks, encodeChunks } from '@lapwing/shared/track/trackCodec.js';
import { buildInsertStatements, buildStatementsForIds, queryRowsForIds } from '../db/statements.js';

// Larger batches outlive the garbage collector's young generation.
const BATCH_POINT_COUNT = 50_000;

const LAP_COLUMNS = [
  'startS',
  'elapsedS',
  'durationS',
  'movingTimeS',
  'distanceM',
  'ascentM',
  'descentM',
  'avgHr',
  'maxHr',
  'avgPowerW',
  'maxPowerW',
  'avgCadence',
  'calories',
];

async function readChunks(database, trackId, isOverview) {
  if (!trackId) return [];
  const rows = await database.queryRows(
    'SELECT data FROM track_chunks WHERE trackId = ? AND isOverview = ? ORDER BY chunkIndex',
    [trackId, Number(isOverview)],
  );
  return rows.map(row => row.data);
}

/** Every point of a track. With `seriesNames`, only those series and `t` are decoded. */
export async function readSeries(database, trackId, seriesNames) {
  return decodeChunks(await readChunks(database, trackId, false), seriesNames);
}

/**
 * Awaits `visitChunks(track, chunks, seekIndexes)` for each of `tracks`, `{trackId, pointCount}`. It
 * holds one track or at most BATCH_POINT_COUNT points at a time.
 */
export async function visitTrackChunks(database, tracks, visitChunks) {
  const buildSql = placeholders => `SELECT trackId, data, seekIndex FROM track_chunks
    WHERE trackId IN (${placeholders}) AND isOverview = 0 ORDER BY trackId, chunkIndex`;
  for (const batch of splitByTotalSize(tracks, track => track.pointCount, BATCH_POINT_COUNT)) {
    const trackIds = batch.map(track => track.trackId);
    const rowsByTrackId = groupBy(
      await queryRowsForIds(database, trackIds, buildSql),
      row => row.trackId,
    );
    for (const track of batch) {
      const rows = rowsByTrackId.get(track.trackId) ?? [];
      const chunks = rows.map(row => row.data);
      const seekIndexes = rows.map(row => row.seekIndex);
      await visitChunks(track, chunks, seekIndexes);
    }
  }
}

export async function readStoredOverview(database, trackId) {
  return decodeChunks(await readChunks(database, trackId, true));
}

export async function readLaps(database, trackId) {
  if (!trackId) return [];
  const sql = `SELECT lapIndex AS "index", ${LAP_COLUMNS.join(', ')}
    FROM laps WHERE trackId = ? ORDER BY lapIndex`;
  return database.queryRows(sql, [trackId]);
}

/**
 * `{id, laps, chunks}` for each of `trackIds` that exists, with the chunks from `startChunkIndex` up
 * to `endChunkIndex` (exclusive) as they are stored. The laps come with the first chunk only.
 */
export async function readEncodedTracks(
  database,
  trackIds,
  { startChunkIndex = 0, endChunkIndex = MAX_CHUNK_COUNT } = {},
) {
  const [trackRows, lapRows, chunkRows] = await Promise.all([
    queryRowsForIds(database, trackIds, ids => `SELECT id FROM tracks WHERE id IN (${ids})`),
    queryRowsForIds(
      database,
      startChunkIndex === 0 ? trackIds : [],
      ids => `SELECT trackId, ${LAP_COLUMNS.join(', ')} FROM laps
        WHERE trackId IN (${ids}) ORDER BY trackId, lapIndex`,
    ),
    queryRowsForIds(
      database,
      trackIds,
      ids => `SELECT trackId, data FROM track_chunks
        WHERE chunkIndex >= ? AND chunkIndex < ? AND isOverview = 0 AND trackId IN (${ids})
        ORDER BY trackId, chunkIndex`,
      [startChunkIndex, endChunkIndex],
    ),
  ]);
  const tracksById = new Map(trackRows.map(({ id }) => [id, { id, laps: [], chunks: [] }]));
  for (const { trackId, ...lap } of lapRows) tracksById.get(trackId).laps.push(lap);
  for (const { trackId, data } of chunkRows) tracksById.get(trackId).chunks.push(data);
  return [...tracksById.values()];
}

/** The columns of `tracks` that follow from the result of buildBreakFlags. */
export const toScanColumns = breakFlags => ({
  pointCount: breakFlags.length,
  breakIndexes: JSON.stringify(listFlaggedIndexes(breakFlags)),
});

/** A track's content never changes, so rows that exist under its id are left as they are. */
export function buildTrackInsertStatements({
  trackId,
  activityId,
  series,
  breakFlags,
  overview,
  laps,
}) {
  function toChunkRows(columns, isOverview) {
    const encodedChunks = encodeChunks(columns);
    const chunks = encodedChunks.map(({ text }) => text);
    const seekIndexes = isOverview ? [] : buildSeekIndexes(columns, chunks, encodedChunks);
    return chunks.map((data, chunkIndex) => ({
      trackId,
      isOverview,
      chunkIndex,
      data,
      seekIndex: seekIndexes[chunkIndex],
    }));
  }
  const chunkRows = [...toChunkRows(series, 0), ...(overview ? toChunkRows(overview, 1) : [])];
  const lapRows = laps.map(lap => ({
    trackId,
    lapIndex: lap.index,
    ...Object.fromEntries(LAP_COLUMNS.map(name => [name, lap[name]])),
  }));
  const trackRow = {
    id: trackId,
    activityId,
    isCurrent: 1,
    cellMask: buildCellMask(series),
    ...toScanColumns(breakFlags),
  };
  const options = { onConflict: 'IGNORE' };
  return [
    ...buildInsertStatements('tracks', [trackRow], options),
    ...chunkRows.flatMap(row => buildInsertStatements('track_chunks', [row], options)),
    ...buildInsertStatements('laps', lapRows, options),
  ];
}

/** Marks which track each activity now uses. Runs after their records are written. */
export function buildMarkCurrentTrackStatements(activityIds) {
  return buildStatementsForIds(
    activityIds,
    placeholders => `UPDATE tracks SET isCurrent = EXISTS (
        SELECT 1 FROM activity_details details
        WHERE details.activityId = tracks.activityId AND details.trackId = tracks.id
      ) WHERE activityId IN (${placeholders})`,
  );
}

const buildTrackDeletionSql = conditionSql => [
  `DELETE FROM track_chunks WHERE trackId IN (SELECT id FROM tracks WHERE ${conditionSql})`,
  `DELETE FROM laps WHERE trackId IN (SELECT id FROM tracks WHERE ${conditionSql})`,
  `DELETE FROM tracks WHERE ${conditionSql}`,
];

export function buildTrackDeleteStatements(activityIds) {
  return buildStatementsForIds(
    activityIds,
    placeholders => `activityId IN (${placeholders})`,
  ).flatMap(({ sql: conditionSql, params }) =>
    buildTrackDeletionSql(conditionSql).map(sql => ({ sql, params })),
  );
}

export async function deleteSupersededTracks(database) {
  const conditionSql = 'isCurrent = 0';
  const rows = await database.queryRows(`SELECT id FROM tracks WHERE ${conditionSql} LIMIT 1`, []);
  if (rows.length === 0) return;
  await database.executeBatch(
    buildTrackDeletionSql(conditionSql).map(sql => ({ sql, params: [] })),
  );
}

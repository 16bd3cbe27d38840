// A source's track never changes. It is stored for as long as a source refers to it.
import { groupBy, splitByTotalSize } from '@lapwing/shared/collections.js';
import { MAX_CHUNK_COUNT } from '@lapwing/shared/sync/encodedTracks.js';
import { isDamagedChunk } from '@lapwing/shared/track/trackCodec.js';
import { buildInsertStatements, buildStatementsForIds, queryRowsForIds } from '../db/statements.js';
import { parseStoredJson, reportDamagedValue } from '../db/storedValues.js';

// Larger batches outlive the garbage collector's young generation.
export const BATCH_POINT_COUNT = 50_000;

function getChunk(database, { trackId, data }) {
  if (isDamagedChunk(data)) throw reportDamagedValue(database, `a chunk of trackId ${trackId}`);
  return data;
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
      const chunks = rows.map(row => getChunk(database, row));
      const seekIndexes = rows.map(row => row.seekIndex);
      await visitChunks(track, chunks, seekIndexes);
    }
  }
}

/** The Set of those of `trackIds` that are stored. */
export async function readStoredTrackIds(database, trackIds) {
  const buildSql = placeholders => `SELECT trackId FROM sources WHERE trackId IN (${placeholders})`;
  return new Set((await queryRowsForIds(database, trackIds, buildSql)).map(row => row.trackId));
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
  const [lapRows, chunkRows] = await Promise.all([
    queryRowsForIds(
      database,
      startChunkIndex === 0 ? trackIds : [],
      ids =>
        `SELECT trackId, lap FROM track_laps WHERE trackId IN (${ids}) ORDER BY trackId, lapIndex`,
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
  const tracksById = new Map(trackIds.map(id => [id, { id, laps: [], chunks: [] }]));
  for (const { trackId, lap } of lapRows)
    tracksById.get(trackId).laps.push(parseStoredJson(database, lap));
  for (const row of chunkRows) tracksById.get(row.trackId).chunks.push(getChunk(database, row));
  return [...tracksById.values()].filter(({ laps, chunks }) => laps.length + chunks.length > 0);
}

/** Rows that exist are left as they are. */
export function buildTrackInsertStatements({ id: trackId, laps, chunks, seekIndexes }) {
  const chunkRows = chunks.map((data, chunkIndex) => ({
    trackId,
    isOverview: 0,
    chunkIndex,
    data,
    seekIndex: seekIndexes[chunkIndex],
  }));
  const lapRows = laps.map((lap, lapIndex) => ({ trackId, lapIndex, lap: JSON.stringify(lap) }));
  const options = { onConflict: 'IGNORE' };
  return [
    ...chunkRows.flatMap(row => buildInsertStatements('track_chunks', [row], options)),
    ...buildInsertStatements('track_laps', lapRows, options),
  ];
}

/** Deletes those of `trackIds` that no source refers to. */
export const buildUnusedTrackDeleteStatements = trackIds =>
  ['track_chunks', 'track_laps'].flatMap(tableName =>
    buildStatementsForIds(
      trackIds,
      placeholders => `DELETE FROM ${tableName} WHERE trackId IN (${placeholders})
        AND NOT EXISTS (SELECT 1 FROM sources WHERE sources.trackId = ${tableName}.trackId)`,
    ),
  );

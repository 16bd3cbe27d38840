import { splitByTotalSize } from '@lapwing/shared/collections.js';
import { getValue } from '@lapwing/shared/records/fields.js';
import { toTombstone } from '@lapwing/shared/records/liveness.js';
import { estimateTrackLength } from '@lapwing/shared/sync/encodedTracks.js';
import { findRecordTable } from '../../repositories/recordTables.js';

// In characters. Restoring a part blocks the UI, so it is small.
const TARGET_TRACKS_LENGTH = 2 ** 17;

const getTrackId = record => getValue(record, 'measurement')?.trackId ?? null;
const getTrackLength = record =>
  getTrackId(record) ? estimateTrackLength(getValue(record, 'measurement')) : 0;

async function readPart(recordExchange, tableName, records) {
  const tracks = await recordExchange.readTracks(
    records.flatMap(record => getTrackId(record) ?? []),
  );
  const foundIds = new Set([null, ...tracks.map(track => track.id)]);
  // A source whose track is gone has changed since it was read, so a later batch has it.
  return {
    records: { [tableName]: records.filter(record => foundIds.has(getTrackId(record))) },
    tracks,
  };
}

/**
 * Awaits `visitPart({records, tracks})` for each part of the library. Of what is deleted, only the
 * tombstones are included. They hold no text or location, and stop automatic imports from adding it.
 */
export async function visitLibraryParts(recordExchange, visitPart) {
  let batch = { cursor: {} };
  do {
    batch = await recordExchange.readChanges(batch.cursor);
    for (const [tableName, records] of Object.entries(batch.recordsByTable)) {
      const { isLive } = findRecordTable(tableName);
      const exportedRecords = records.map(record =>
        isLive(record) ? record : toTombstone(record),
      );
      for (const group of splitByTotalSize(exportedRecords, getTrackLength, TARGET_TRACKS_LENGTH))
        await visitPart(await readPart(recordExchange, tableName, group));
    }
    // `remainingCount` would miss what has changed while the last batch was visited.
  } while (Object.keys(batch.recordsByTable).length > 0);
}

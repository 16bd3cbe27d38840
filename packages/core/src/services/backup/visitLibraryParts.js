import { splitByTotalSize } from '@lapwing/shared/collections.js';
import { getValue } from '@lapwing/shared/records/fields.js';
import { toTombstone } from '@lapwing/shared/records/liveness.js';
import { describeSkippedRecord, getItemKey } from '@lapwing/shared/records/skippedItems.js';
import { countChunks, estimateTrackLength } from '@lapwing/shared/sync/encodedTracks.js';
import { partition } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { findRecordTable } from '../../repositories/recordTables.js';

// In characters. A part is parsed and stored in one step, so it is small.
const TARGET_TRACKS_LENGTH = 2 ** 17;

/** `{record, measurement, trackLength}`. It throws for some malformed records. */
function toEntry(table, storedRecord, keepsDeleted) {
  const record =
    table.isLive(storedRecord) || keepsDeleted ? storedRecord : toTombstone(storedRecord);
  const measurement = getValue(record, 'measurement');
  return measurement?.trackId
    ? { record, measurement, trackLength: estimateTrackLength(measurement) || 0 }
    : { record, measurement: null, trackLength: 0 };
}

const hasTrack = (tracks, { trackId, pointCount }) =>
  tracks.some(({ id, chunks }) => id === trackId && chunks.length === countChunks(pointCount));

/**
 * Awaits `visitPart({records, tracks})` for each part of the library that `feed`, a record exchange,
 * reads, and resolves the skipped items. Unless `keepsDeleted`, only the tombstones of what is deleted
 * are included. They hold no text or location, and stop automatic imports from adding it.
 */
export async function visitLibraryParts(feed, visitPart, { keepsDeleted = false } = {}) {
  const skippedItemsByKey = new Map();
  const addSkippedItems = items =>
    items.forEach(item => skippedItemsByKey.set(getItemKey(item), item));

  async function visitRecords(tableName, records) {
    const skipRecord = record => addSkippedItems(describeSkippedRecord(tableName, record));
    const entries = records.flatMap(record => {
      // A source that changes while its track is read is skipped, and comes again in a later batch.
      skippedItemsByKey.delete(getItemKey({ tableName, id: record.id }));
      try {
        return toEntry(findRecordTable(tableName), record, keepsDeleted);
      } catch {
        skipRecord(record);
        return [];
      }
    });
    for (const group of splitByTotalSize(
      entries,
      entry => entry.trackLength,
      TARGET_TRACKS_LENGTH,
    )) {
      const tracks = await feed.readTracks(
        group.flatMap(({ measurement }) => measurement?.trackId ?? []),
      );
      const [completeEntries, otherEntries] = partition(
        group,
        ({ measurement }) => !measurement || hasTrack(tracks, measurement),
      );
      for (const { record } of otherEntries) skipRecord(record);
      await visitPart({
        records: { [tableName]: completeEntries.map(({ record }) => record) },
        tracks,
      });
    }
  }

  // `remainingCount` would miss what has changed while the last batch was visited.
  for (let cursor = {}; ;) {
    const batch = await feed.readChanges(cursor);
    if (isEqual(batch.cursor, cursor)) return [...skippedItemsByKey.values()];
    ({ cursor } = batch);
    addSkippedItems(batch.skippedItems);
    for (const entry of Object.entries(batch.recordsByTable)) await visitRecords(...entry);
  }
}

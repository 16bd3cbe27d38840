import { splitByTotalSize } from '@lapwing/shared/collections.js';
import { estimateTrackLength } from '@lapwing/shared/sync/encodedTracks.js';

// In characters. Restoring a part blocks the UI, so it is small.
const TARGET_TRACKS_LENGTH = 2 ** 17;

const getTrackLength = ({ measurement }) => estimateTrackLength(measurement);

async function readActivityPart(recordExchange, activities) {
  const trackIds = activities.flatMap(({ measurement }) => measurement.trackId ?? []);
  const tracks = await recordExchange.readTracks(trackIds);
  const foundIds = new Set([null, ...tracks.map(track => track.id)]);
  // An activity whose track is gone has changed since it was read, so a later batch has it.
  const isComplete = ({ measurement }) => foundIds.has(measurement.trackId);
  return { records: { activities: activities.filter(isComplete) }, tracks };
}

/**
 * Awaits `visitPart({records, tracks})` for each part of the library. Only activities keep their
 * tombstones, which hold no text or location and stop automatic sources from adding them again.
 */
export async function visitLibraryParts(recordExchange, visitPart) {
  let batch = { cursor: {} };
  do {
    batch = await recordExchange.readChanges(batch.cursor);
    const { activities = [], ...tableRecords } = batch.recordsByTable;
    for (const [tableName, records] of Object.entries(tableRecords)) {
      const liveRecords = records.filter(({ deleted }) => !deleted);
      await visitPart({ records: { [tableName]: liveRecords }, tracks: [] });
    }
    for (const group of splitByTotalSize(activities, getTrackLength, TARGET_TRACKS_LENGTH)) {
      await visitPart(await readActivityPart(recordExchange, group));
    }
    // `remainingCount` would miss what has changed while the last batch was visited.
  } while (Object.keys(batch.recordsByTable).length > 0);
}

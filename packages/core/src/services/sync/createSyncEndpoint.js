import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { getItemKey } from '@lapwing/shared/records/skippedItems.js';
import { countChunks, estimateTrackLength } from '@lapwing/shared/sync/encodedTracks.js';
import { TARGET_BATCH_LENGTH } from '../records/createRecordExchange.js';

/** Requests of about TARGET_BATCH_LENGTH each: several short tracks, or a part of a long one. */
function planTrackRequests(measurements) {
  const requests = [];
  let sharedLength = Infinity;
  for (const measurement of measurements) {
    const trackLength = estimateTrackLength(measurement);
    const chunkCount = Math.max(1, countChunks(measurement.pointCount));
    if (sharedLength + trackLength <= TARGET_BATCH_LENGTH) {
      const request = requests.at(-1);
      request.trackIds.push(measurement.trackId);
      request.endChunkIndex = Math.max(request.endChunkIndex, chunkCount);
      sharedLength += trackLength;
      continue;
    }
    const stride = Math.max(1, Math.floor((chunkCount * TARGET_BATCH_LENGTH) / trackLength));
    for (let startChunkIndex = 0; startChunkIndex < chunkCount; startChunkIndex += stride) {
      const endChunkIndex = Math.min(chunkCount, startChunkIndex + stride);
      requests.push({ trackIds: [measurement.trackId], startChunkIndex, endChunkIndex });
    }
    sharedLength = trackLength;
  }
  return requests;
}

/**
 * One device's side of a session. The `merge` methods take what the `read` methods of the other side
 * return, and resolve `{trackRequest}` for its `readTracks`, or `{skippedItems}` once the batch is merged.
 */
export function createSyncEndpoint(recordExchange) {
  // Records received in this session are not sent back. Skipping them for longer would hide
  // them from a peer that has since been restored from a backup.
  const receivedSeqsByKey = new Map();
  const onCopied = change => receivedSeqsByKey.set(getItemKey(change), change.changeSeq);
  let merge = null;
  let trackRequests = [];
  let partialTrack = null;

  function isExcluded(change) {
    return change.changeSeq <= receivedSeqsByKey.get(getItemKey(change));
  }

  const getMergeStatus = () =>
    trackRequests.length > 0
      ? { trackRequest: trackRequests[0] }
      : { skippedItems: merge.listSkippedItems() };

  return {
    readChanges: cursor => recordExchange.readChanges(cursor, { isExcluded }),

    readTracks: ({ trackIds, ...chunkRange }) => recordExchange.readTracks(trackIds, chunkRange),

    async mergeChanges({ recordsByTable }) {
      merge = await recordExchange.startMerge(recordsByTable, { onCopied });
      trackRequests = planTrackRequests(merge.listMissingTracks());
      return getMergeStatus();
    },

    // The sender leaves out a track that is damaged, or that it no longer has because the activity has
    // changed since the batch was read. In that case the activity comes again in a later batch.
    async mergeTracks(tracks) {
      const request = trackRequests.shift();
      if (!request) throw new LapwingError('sync_invalid_message', 'no tracks have been requested');
      const appendChunks = ({ chunks }) =>
        partialTrack ? { ...partialTrack, chunks: [...partialTrack.chunks, ...chunks] } : [];
      const joinedTracks = request.startChunkIndex > 0 ? tracks.flatMap(appendChunks) : tracks;
      if (trackRequests[0]?.startChunkIndex > 0) [partialTrack] = joinedTracks;
      else await merge.addTracks(joinedTracks);
      return getMergeStatus();
    },
  };
}

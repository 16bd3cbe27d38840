// An encoded track, `{id, laps, chunks}`, is the form in which points and laps leave the device.
import { z } from 'zod';
import { LapwingError } from '../LapwingError.js';
import { MAX_POINT_COUNT } from '../constants/limits.js';
import { recordIdSchema } from '../records/recordType.js';
import { activityDraftSchema } from '../schemas/activityDraft.js';
import { CHUNK_POINT_COUNT, decodeChunks, isValidChunk } from '../track/trackCodec.js';

export const countChunks = pointCount => Math.ceil(pointCount / CHUNK_POINT_COUNT);

export const MAX_CHUNK_COUNT = countChunks(MAX_POINT_COUNT);

const ESTIMATED_VALUE_LENGTH = 2;
const ESTIMATED_LAP_LENGTH = 220;

/** In characters of JSON, from the track's measurement. */
export function estimateTrackLength({ pointCount, sampleCounts, lapCount }) {
  return (
    pointCount * sampleCounts.length * ESTIMATED_VALUE_LENGTH + lapCount * ESTIMATED_LAP_LENGTH
  );
}

export const encodedTracksSchema = z.array(
  z.strictObject({
    id: recordIdSchema,
    laps: activityDraftSchema.shape.laps,
    chunks: z.array(z.string()).max(MAX_CHUNK_COUNT),
  }),
);

/** Throws `invalid_record` unless the track matches its measurement. */
export function assertTrackMatches({ id, laps, chunks }, { pointCount, lapCount, sampleCounts }) {
  const seriesNames = sampleCounts.map(([name]) => name);
  const isExpectedChunk = (chunk, chunkIndex) => {
    const remainingPointCount = pointCount - chunkIndex * CHUNK_POINT_COUNT;
    return isValidChunk(chunk, Math.min(remainingPointCount, CHUNK_POINT_COUNT), seriesNames);
  };
  const isComplete = laps.length === lapCount && chunks.length === countChunks(pointCount);
  if (!isComplete || !chunks.every(isExpectedChunk)) {
    throw new LapwingError(
      'invalid_record',
      `track ${id} does not hold pointCount ${pointCount} and lapCount ${lapCount}`,
    );
  }
}

/** Adds its `series` to an encoded track. */
export const decodeTrack = track => ({ ...track, series: decodeChunks(track.chunks) });

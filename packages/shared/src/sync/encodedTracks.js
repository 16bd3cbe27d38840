// An encoded track, `{id, laps, chunks}`, is the form in which points and laps leave the device.
import { z } from 'zod';
import { LapwingError } from '../LapwingError.js';
import { MAX_POINT_COUNT } from '../constants/limits.js';
import { recordIdSchema } from '../records/recordType.js';
import { activityDraftSchema } from '../schemas/activityDraft.js';
import { parseInput } from '../schemas/parseInput.js';
import { buildSeekIndexes } from '../segments/seekIndex.js';
import { CHUNK_POINT_COUNT, isValidChunk, parseChunks } from '../track/trackCodec.js';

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

/** parseTrack checks the content, so that one invalid track does not refuse the others. */
export const encodedTracksSchema = z.array(
  z.strictObject({
    id: recordIdSchema,
    laps: z.array(z.unknown()),
    chunks: z.array(z.string()).max(MAX_CHUNK_COUNT),
  }),
);

/** Steps that return the track if it matches its measurement, or else throw `invalid_record`. */
export function* parseTrack({ id, laps, chunks }, { pointCount, lapCount, sampleCounts }) {
  const seriesNames = sampleCounts.map(([name]) => name);
  let isValid = laps.length === lapCount && chunks.length === countChunks(pointCount);
  for (const [chunkIndex, chunk] of chunks.entries()) {
    const remainingPointCount = pointCount - chunkIndex * CHUNK_POINT_COUNT;
    isValid &&= isValidChunk(chunk, Math.min(remainingPointCount, CHUNK_POINT_COUNT), seriesNames);
    yield;
  }
  if (isValid)
    return { id, chunks, laps: parseInput(activityDraftSchema.shape.laps, laps, 'invalid_record') };
  const message = `trackId ${id} does not hold pointCount ${pointCount} and lapCount ${lapCount}`;
  throw new LapwingError('invalid_record', message);
}

/** Steps that add its `series` and `seekIndexes` to an encoded track. */
export function* decodeTrack(track) {
  const { series, encodedChunks } = yield* parseChunks(track.chunks);
  return { ...track, series, seekIndexes: yield* buildSeekIndexes.inSteps(series, encodedChunks) };
}

// An encoded track, `{id, laps, chunks}`, is the form in which points and laps leave the device.
import { z } from 'zod';
import { LapwingError } from '../LapwingError.js';
import { MAX_LAP_COUNT, MAX_POINT_COUNT } from '../constants/limits.js';
import { normalizeSeries } from '../track/normalizeSeries.js';
import { CHUNK_POINT_COUNT, decodeChunks, isValidChunk } from '../track/trackCodec.js';
import { recordIdSchema, resolvedTotalsSchema } from './recordSchemas.js';

export const countChunks = pointCount => Math.ceil(pointCount / CHUNK_POINT_COUNT);

export const MAX_CHUNK_COUNT = countChunks(MAX_POINT_COUNT);

export const encodedTracksSchema = z.array(
  z.strictObject({
    id: recordIdSchema,
    laps: z.array(resolvedTotalsSchema.extend({ startS: z.number() })).max(MAX_LAP_COUNT),
    chunks: z.array(z.string()).max(MAX_CHUNK_COUNT),
  }),
);

/** Returns `{series, laps}`. Throws `invalid_record` unless the track matches its `measurement`. */
export function decodeTrack({ id, laps, chunks }, { pointCount, lapCount, seriesNames }) {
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
  return {
    series: normalizeSeries(decodeChunks(chunks)),
    laps: laps.map((lap, index) => ({ ...lap, index })),
  };
}

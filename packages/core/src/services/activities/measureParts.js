import { indexById, splitByTotalSize } from '@lapwing/shared/collections.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import {
  EMPTY_TRACK,
  measureActivity,
  summarizeSource,
} from '@lapwing/shared/sources/measureActivity.js';
import { decodeChunks } from '@lapwing/shared/track/trackCodec.js';
import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { BATCH_POINT_COUNT, readEncodedTracks } from '../../repositories/tracks.js';
import { createStepRunner, createTimeSlicer } from '../../runtime/createTimeSlicer.js';

/** The tracks, and the readings with their summaries, that need not be read or summarized again. */
export const createSourceCache = () => ({ tracksById: new Map(), readingsBySourceId: new Map() });

/** The measurements of the part's sources whose tracks have to be read. */
export const listUnreadMeasurements = ({ recipe }, { tracksById }) =>
  recipe.sources
    .map(({ measurement }) => measurement)
    .filter(({ trackId }) => trackId && !tracksById.has(trackId));

function* decodeTracks(encodedTracks) {
  const tracks = [];
  for (const track of encodedTracks)
    tracks.push({ ...track, series: yield* decodeChunks.inSteps(track.chunks) });
  return indexById(tracks);
}

function* measurePart({ recipe }, getTrack, cachedReadings) {
  const sourceCache = createSourceCache();
  const summariesById = new Map();
  for (const { id, measurement } of recipe.sources) {
    const sourceTrack = getTrack(measurement);
    const { utcOffsetS } = measurement.summary;
    let { summary } = cachedReadings.get(id) ?? {};
    if (!isEqual(summary?.kind, recipe.kind) || summary.measurement.utcOffsetS !== utcOffsetS)
      summary = yield* summarizeSource.inSteps(
        measurement,
        sourceTrack,
        recipe.kind,
        () => utcOffsetS,
      );
    summariesById.set(id, summary);
    sourceCache.tracksById.set(sourceTrack.id, sourceTrack);
    sourceCache.readingsBySourceId.set(id, { summary });
  }
  const { measurement, track } = yield* measureActivity(recipe, summariesById);
  const positionTrack = [...sourceCache.tracksById.values()].find(({ series }) =>
    ['t', 'lat', 'lon'].every(name => series[name] === track.series[name]),
  );
  return {
    measurement,
    track: { ...track, positionTrackId: positionTrack?.id ?? null },
    sourceCache,
  };
}

/**
 * Awaits `visitPart(part, {measurement, track, sourceCache}, runSteps)` for each of `parts` from
 * listActivityParts, holding few tracks at a time. `runSteps` is from createStepRunner.
 */
export async function measureParts(database, parts, visitPart, sourceCache = createSourceCache()) {
  const yieldIfDue = createTimeSlicer();
  const listUnread = part => listUnreadMeasurements(part, sourceCache);
  const countUnreadPoints = part => sumBy(listUnread(part), ({ pointCount }) => pointCount);
  const countPoints = part => sumBy(part.recipe.sources, source => source.measurement.pointCount);
  for (const batch of splitByTotalSize(parts, countUnreadPoints, BATCH_POINT_COUNT)) {
    const trackIds = batch.flatMap(listUnread).map(({ trackId }) => trackId);
    const encodedTracks = await readEncodedTracks(database, trackIds);
    const runSteps = createStepRunner(countPoints(maxBy(batch, countPoints)));
    const readTracksById = await runSteps(decodeTracks(encodedTracks));
    const getTrack = ({ trackId }) => {
      const track = trackId
        ? (sourceCache.tracksById.get(trackId) ?? readTracksById.get(trackId))
        : EMPTY_TRACK;
      if (track) return track;
      throw new LapwingError('invalid_record', `trackId ${trackId} is not stored`);
    };
    for (const part of batch) {
      if (part !== parts[0]) await yieldIfDue();
      const result = await runSteps(measurePart(part, getTrack, sourceCache.readingsBySourceId));
      await visitPart(part, result, runSteps);
    }
  }
}

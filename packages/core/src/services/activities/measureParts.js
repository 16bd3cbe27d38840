import { indexById, splitByTotalSize } from '@lapwing/shared/collections.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import {
  EMPTY_TRACK,
  measureActivity,
  summarizeSource,
} from '@lapwing/shared/sources/measureActivity.js';
import { decodeTrack } from '@lapwing/shared/sync/encodedTracks.js';
import { sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { BATCH_POINT_COUNT, readEncodedTracks } from '../../repositories/tracks.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';

const NOTHING_AT_HAND = { tracksById: new Map(), readingsBySourceId: new Map() };

/** The measurements of the part's sources whose tracks have to be read. */
export const listUnreadMeasurements = ({ recipe }, { tracksById }) =>
  recipe.sources
    .map(({ measurement }) => measurement)
    .filter(({ trackId }) => trackId && !tracksById.has(trackId));

function measurePart({ recipe }, getTrack, readingsBySourceId) {
  function getSummary({ id, measurement }) {
    const { summary } = readingsBySourceId.get(id) ?? {};
    const { utcOffsetS } = measurement.summary;
    if (isEqual(summary?.kind, recipe.kind) && summary.measurement.utcOffsetS === utcOffsetS)
      return summary;
    return summarizeSource(measurement, getTrack(measurement), recipe.kind, () => utcOffsetS);
  }
  const summariesById = new Map(recipe.sources.map(source => [source.id, getSummary(source)]));
  const { measurement, track } = measureActivity(recipe, summariesById);
  const positionTrack = recipe.sources
    .map(source => getTrack(source.measurement))
    .find(({ series }) => ['t', 'lat', 'lon'].every(name => series[name] === track.series[name]));
  return { measurement, track: { ...track, positionTrackId: positionTrack?.id ?? null } };
}

/**
 * Awaits `visitPart(part, {measurement, track})` for each of `parts` from listActivityParts, holding
 * few tracks at a time. `atHand` has the tracks, and the readings with their summaries, that need
 * not be read or summarized again.
 */
export async function measureParts(database, parts, visitPart, atHand = NOTHING_AT_HAND) {
  const yieldIfDue = createTimeSlicer();
  const listUnread = part => listUnreadMeasurements(part, atHand);
  const countPoints = part => sumBy(listUnread(part), ({ pointCount }) => pointCount);
  for (const batch of splitByTotalSize(parts, countPoints, BATCH_POINT_COUNT)) {
    const trackIds = batch.flatMap(listUnread).map(({ trackId }) => trackId);
    const readTracksById = indexById(
      (await readEncodedTracks(database, trackIds)).map(decodeTrack),
    );
    const getTrack = ({ trackId }) => {
      const track = trackId
        ? (atHand.tracksById.get(trackId) ?? readTracksById.get(trackId))
        : EMPTY_TRACK;
      if (track) return track;
      throw new LapwingError('invalid_record', `trackId ${trackId} is not stored`);
    };
    for (const part of batch) {
      // A single activity never waits for a timer, which Android stops in the background.
      if (part !== parts[0]) await yieldIfDue();
      await visitPart(part, measurePart(part, getTrack, atHand.readingsBySourceId));
    }
  }
}

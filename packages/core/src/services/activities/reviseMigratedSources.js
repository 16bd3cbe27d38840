import { listIds } from '@lapwing/shared/collections.js';
import { isVirtualSport } from '@lapwing/shared/constants/sports.js';
import { getValue, writeAutomaticFields } from '@lapwing/shared/records/fields.js';
import { isExtractedFrom } from '@lapwing/shared/segments/segmentGeometry.js';
import { EMPTY_TRACK } from '@lapwing/shared/sources/measureActivity.js';
import { reviseDraft } from '@lapwing/shared/sources/migratedSources.js';
import { readDraft, toIdentity } from '@lapwing/shared/sources/readDraft.js';
import { decodeChunks } from '@lapwing/shared/track/trackCodec.js';
import { buildEnqueueStatements } from '../../repositories/jobs.js';
import { SEGMENT_SEARCH_JOB } from '../../repositories/segments/scans.js';
import { isMigratedSegment, segmentTable } from '../../repositories/segments/segmentTable.js';
import { sourceTable } from '../../repositories/sources.js';
import { readEncodedTracks } from '../../repositories/tracks.js';
import { createStepRunner } from '../../runtime/createTimeSlicer.js';

/** Steps that return the source's series if it is virtual, and else null. */
function* reviseSource({ activities, clock }, source, encodedTrack) {
  const { measurement: stored, identity } = source;
  const track = encodedTrack
    ? { laps: encodedTrack.laps, series: yield* decodeChunks.inSteps(encodedTrack.chunks) }
    : EMPTY_TRACK;
  const draft = reviseDraft(source, track);
  if (draft) {
    const { measurement, track: revisedTrack } = yield* readDraft(draft, clock.getUtcOffsetS);
    if (draft.series === track.series) measurement.trackId = stored.trackId;
    else activities.addTrack(revisedTrack);
    // Without a route, the offset is that of the device at the import.
    if (!stored.summary.endpoints) measurement.summary.utcOffsetS = stored.summary.utcOffsetS;
    activities.putSource(
      writeAutomaticFields(source, {
        measurement,
        identity: toIdentity(identity.originKeys, { ...measurement, source: identity.source }),
      }),
    );
  }
  return [draft ?? stored, getValue(source, 'sport') ?? {}].some(isVirtualSport)
    ? track.series
    : null;
}

/**
 * Gives the sources of release 1 with `sourceIds` the sport, time zone and clock of a new import, and
 * marks the segments that were made from a virtual one.
 */
export async function reviseMigratedSources(
  { database, clock, yieldIfDue },
  transaction,
  sourceIds,
) {
  const { activities, statements } = transaction;
  await transaction.readRecords(sourceTable, sourceIds);
  let segments = null;
  for (const source of sourceIds.map(activities.getSource)) {
    const { isMigrated, trackId, pointCount } = source.measurement ?? {};
    if (!isMigrated) continue;
    await yieldIfDue();
    const [encodedTrack] = await readEncodedTracks(database, trackId ? [trackId] : []);
    const runSteps = createStepRunner(pointCount);
    const virtualSeries = await runSteps(reviseSource({ activities, clock }, source, encodedTrack));
    if (!virtualSeries?.lat) continue;
    segments ??= (await segmentTable.readAll(database)).filter(isMigratedSegment);
    await transaction.updateRecords(
      segmentTable,
      listIds(segments.filter(({ points }) => isExtractedFrom(virtualSeries, points))),
      record => writeAutomaticFields(record, { isVirtual: true }),
    );
  }
  statements.push(...buildEnqueueStatements(SEGMENT_SEARCH_JOB, listIds(segments ?? [])));
}

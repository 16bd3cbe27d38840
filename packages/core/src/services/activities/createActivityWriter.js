// A write entry is `{record, previousRecord?, track?}`. `previousRecord` is the stored version that
// `record` replaces, and `track` is the `{series, laps}` of a `trackId` that is not yet stored.
import { computeRecordLoad, hasSameDerivedData } from '@lapwing/shared/activity/derivedData.js';
import {
  buildTrackOverview,
  MAX_UNREDUCED_POINT_COUNT,
} from '@lapwing/shared/chart/trackOverview.js';
import { buildBreakFlags } from '@lapwing/shared/track/pauses.js';
import {
  buildRecordUpdateStatements,
  buildRecordWriteStatements,
} from '../../repositories/activityRecords.js';
import { buildDerivedDataDeleteStatements } from '../../repositories/derivedData.js';
import { buildEnqueueStatements, RECALCULATION_JOB } from '../../repositories/jobs.js';
import {
  buildMarkCurrentTrackStatements,
  buildTrackDeleteStatements,
  buildTrackInsertStatements,
} from '../../repositories/tracks.js';

// A write that would have to read more tracks than this leaves them to the job queue.
const MAX_IMMEDIATE_TRACK_READ_COUNT = 5;

const listRecordIds = entries => entries.map(({ record }) => record.id);
const listReplacedIds = entries => listRecordIds(entries.filter(entry => entry.previousRecord));

function buildTrackStatements({ record, track }) {
  const { measurement } = record;
  const { trackId, pointCount } = measurement;
  if (!track || !trackId) return [];
  const breakFlags = buildBreakFlags(track.series.t, measurement);
  const overview =
    pointCount > MAX_UNREDUCED_POINT_COUNT ? buildTrackOverview(track.series, breakFlags) : null;
  return buildTrackInsertStatements({
    trackId,
    series: track.series,
    laps: track.laps,
    activityId: record.id,
    overview,
    breakFlags,
  });
}

const isDerivedDataStale = ({ record, previousRecord }) =>
  !previousRecord || !hasSameDerivedData(record, previousRecord);
const isTrackReplaced = ({ record, previousRecord }) =>
  previousRecord && previousRecord.measurement.trackId !== record.measurement.trackId;
const needsTrackRead = ({ record, track }) => !track && record.measurement.pointCount > 0;

/** Turns write entries into statements. Callers hold `runExclusive` from their read to the commit. */
export function createActivityWriter({ athleteStore, commit }, { buildDerivedDataStatements }) {
  const writeHooks = [];

  async function buildRefreshStatements(entries) {
    const staleEntries = entries.filter(isDerivedDataStale);
    const unreadEntries = staleEntries.filter(needsTrackRead);
    const isDeferred = unreadEntries.length > MAX_IMMEDIATE_TRACK_READ_COUNT;
    const immediateEntries = staleEntries.filter(entry => !isDeferred || !needsTrackRead(entry));
    return [
      ...buildDerivedDataDeleteStatements(listReplacedIds(staleEntries)),
      ...(await buildDerivedDataStatements(immediateEntries)),
      ...buildEnqueueStatements(RECALCULATION_JOB, isDeferred ? listRecordIds(unreadEntries) : []),
    ];
  }

  /** Also sets `trainingLoad` on each entry's record. For `isInPlace`, see buildRecordUpdateStatements. */
  async function buildWriteStatements(entries, { isInPlace = false } = {}) {
    const { profile } = await athleteStore.readSettings();
    const records = entries.map(({ record }) => record);
    for (const record of records) record.trainingLoad = computeRecordLoad(record, profile);
    return [
      ...(isInPlace
        ? buildRecordUpdateStatements(entries)
        : buildRecordWriteStatements(records, listReplacedIds(entries))),
      ...entries.flatMap(buildTrackStatements),
      ...buildTrackDeleteStatements(listRecordIds(entries.filter(({ record }) => record.isPurged))),
      ...buildMarkCurrentTrackStatements(listRecordIds(entries.filter(isTrackReplaced))),
      ...(await buildRefreshStatements(entries)),
      ...writeHooks.flatMap(buildHookStatements => buildHookStatements(entries)),
    ];
  }

  return {
    buildWriteStatements,

    async writeEntries(entries, extraStatements = []) {
      const statements = [...(await buildWriteStatements(entries)), ...extraStatements];
      await commit(statements, { topics: ['activities'], activityIds: listRecordIds(entries) });
    },

    /**
     * `buildHookStatements(entries)` adds statements to every write of whole records, the purge
     * (`record.isPurged`) included. Delete and its undo only change `deleted` and skip the hooks.
     */
    addWriteHook: buildHookStatements => void writeHooks.push(buildHookStatements),
  };
}

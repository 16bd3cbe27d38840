// Two devices that import one workout give it two ids. This module merges those copies.
import { adoptLaterEdits, getEditTimeMs } from '@lapwing/shared/activity/activityEdits.js';
import { toTombstone } from '@lapwing/shared/activity/activityRecord.js';
import { findDuplicate, selectCandidates } from '@lapwing/shared/activity/duplicates.js';
import { survivesTombstone, toRemovedRecord } from '@lapwing/shared/sync/removals.js';
import {
  createCombinedVersion,
  isAutomaticDeletion,
  pickVersion,
  selectLatest,
} from '@lapwing/shared/sync/versions.js';
import { chunk, isSubset } from 'es-toolkit/array';
import { readDuplicateCandidates } from '../../repositories/activityRecords.js';
import { createRecordMerger } from '../activities/createRecordMerger.js';

// readDuplicateCandidates binds three variables for each source id.
const PROBE_BATCH_SIZE = 300;

const isDuplicate = (record, other) =>
  Boolean(findDuplicate(record, selectCandidates(record, [other])));

// The rule must hold both ways, because either copy could have been stored first.
const areDuplicates = (record, other) => isDuplicate(record, other) && isDuplicate(other, record);

/**
 * Returns `isKeptApart(id, otherId)`: whether both are in `activities` and are not duplicates there.
 * The stored versions can say otherwise until they are replaced, as after an undone merge.
 */
export function createSeparationCheck(activities) {
  const liveById = new Map(
    activities.filter(({ deleted }) => !deleted).map(record => [record.id, record]),
  );
  return (id, otherId) =>
    liveById.has(otherId) && !areDuplicates(liveById.get(id), liveById.get(otherId));
}

async function readCandidates(database, records) {
  const probes = records.flatMap(({ measurement, sourceIds }) =>
    (sourceIds.length > 1 ? chunk(sourceIds, 1) : [sourceIds]).map(ids => ({
      measurement,
      sourceIds: ids,
    })),
  );
  const batches = chunk(probes, PROBE_BATCH_SIZE);
  return (await Promise.all(batches.map(batch => readDuplicateCandidates(database, batch)))).flat();
}

function buildRemovalEntry({ record, previousRecord }, version) {
  return { record: toTombstone(toRemovedRecord({ ...record, ...version })), previousRecord };
}

/** The entries in which the lower id survives with the data, links and edits of both. */
async function buildCombinedEntries(merger, entries) {
  const [survivor, other] = entries.sort((a, b) => (a.record.id < b.record.id ? -1 : 1));
  const editedRecord = adoptLaterEdits(survivor.record, other.record);
  const merged = await merger.buildMergedEntry(editedRecord, other.record);
  const isOtherEditedLast = getEditTimeMs(other.record) > survivor.record.updatedAtMs;
  const version = createCombinedVersion((isOtherEditedLast ? other : survivor).record);
  return [
    {
      ...survivor,
      record: { ...merged.record, ...version },
      track: merged.track ?? survivor.track,
    },
    buildRemovalEntry(other),
  ];
}

/**
 * The tombstone of another copy that the user deleted on this device, not knowing of this copy.
 * Another device's deletion does not count: its user may have seen both and chosen to keep one.
 */
function findDeletedCopy({ record, previousRecord }, candidates, deviceId) {
  // Only the user can make a deleted copy live again, so that counts as an edit.
  const editTimeMs = previousRecord ? record.updatedAtMs : getEditTimeMs(record);
  return candidates.find(
    candidate =>
      candidate.deleted &&
      candidate.sourceIds.length > 0 &&
      candidate.updatedBy.startsWith(deviceId) &&
      candidate.updatedAtMs >= editTimeMs &&
      isDuplicate(record, candidate) &&
      !survivesTombstone(record, candidate),
  );
}

const wasLive = ({ previousRecord }) => Boolean(previousRecord) && !previousRecord.deleted;

/** Whether the entry brings an activity, or one of its sources, that this library did not have. */
const isArrival = entry =>
  !entry.record.deleted &&
  !(wasLive(entry) && isSubset(entry.previousRecord.sourceIds, entry.record.sourceIds));

/**
 * Amends the write entries in `entriesById`, so that an activity that arrives adds no second copy of
 * a workout and brings back no deleted one.
 */
export async function resolveDuplicates(context, entriesById, { isKeptApart, isRestore }) {
  const { database, deviceId, activityStore } = context;
  const merger = createRecordMerger(context, {
    readTrack: record => entriesById.get(record.id)?.track ?? activityStore.readTrack(record),
  });
  const arrivals = [...entriesById.values()].filter(isArrival);
  const storedCandidates = await readCandidates(
    database,
    arrivals.map(({ record }) => record),
  );
  const getEntry = stored =>
    entriesById.get(stored.id) ?? { record: stored, previousRecord: stored };

  async function buildEntries(arrival) {
    const arrivalId = arrival.record.id;
    const candidates = storedCandidates
      .filter(({ id }) => id !== arrivalId && !isKeptApart(arrivalId, id))
      .map(getEntry);
    const liveCopy = candidates.find(
      ({ record }) => !record.deleted && areDuplicates(arrival.record, record),
    );
    const { previousRecord } = arrival;
    // A copy that has been combined with `liveCopy` before must not be combined with it again.
    if (liveCopy && isRestore && previousRecord && isAutomaticDeletion(previousRecord)) {
      return [{ record: previousRecord, previousRecord }];
    }
    if (liveCopy) return buildCombinedEntries(merger, [arrival, liveCopy]);
    if (isRestore || wasLive(arrival)) return [];
    const deletedCopy = findDeletedCopy(
      arrival,
      candidates.map(({ record }) => record),
      deviceId,
    );
    if (!deletedCopy) return [];
    return [buildRemovalEntry(arrival, pickVersion(selectLatest(deletedCopy, arrival.record)))];
  }

  for (const { record } of arrivals) {
    // An earlier arrival may have been combined with this one.
    const arrival = entriesById.get(record.id);
    if (arrival.record.deleted) continue;
    for (const entry of await buildEntries(arrival)) entriesById.set(entry.record.id, entry);
  }
}

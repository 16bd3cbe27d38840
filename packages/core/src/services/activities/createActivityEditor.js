import { applyActivityChanges } from '@lapwing/shared/activity/activityEdits.js';
import { describeActivity, EMPTY_USER_FIELDS } from '@lapwing/shared/activity/activityRecord.js';
import { resolveStartChange } from '@lapwing/shared/activity/resolveStartChange.js';
import { summarizeActivity, toMeasuredDraft } from '@lapwing/shared/activity/summarizeActivity.js';
import { groupBy } from '@lapwing/shared/collections.js';
import { adaptEquipmentIds, getActivityKind } from '@lapwing/shared/equipment/defaultEquipment.js';
import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';
import { chunk } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';

const REWRITE_BATCH_SIZE = 300;

const REVERTIBLE_FIELDS = [
  ...Object.keys(EMPTY_USER_FIELDS),
  'deleted',
  'sourceIds',
  'lookedUpPlace',
];

// An undo entry for thousands of edits must not keep their measurements in memory.
const omitMeasurement = record => ({ ...record, measurement: null });

// Reverting would drop data that has arrived since. A trim is reverted anyway, as it dropped more.
const isRevertible = ({ measurement }, currentRecord) =>
  measurement.isTrimmed || measurement.trackId === currentRecord.measurement.trackId;

/** Unless `changes` names the equipment, it follows a change of `sport` or `isIndoor`. */
function editRecord(previousRecord, changes, equipmentItems) {
  const record = applyActivityChanges(previousRecord, changes);
  if (changes.equipmentIds || getActivityKind(record) === getActivityKind(previousRecord))
    return record;
  return applyActivityChanges(record, {
    equipmentIds: adaptEquipmentIds(equipmentItems, describeActivity(previousRecord), record),
  });
}

/** Corrected totals described the whole activity; a corrected start moves with the cut. */
const trimCorrections = ({ measurement, editedDistanceM, editedStartTimeMs }, trimmedDraft) => ({
  // A distance typed in after a treadmill run is the only one that it has.
  editedDistanceM: measurement.totals.distanceM > 0 ? null : editedDistanceM,
  editedDurationS: null,
  editedStartTimeMs:
    editedStartTimeMs && editedStartTimeMs + trimmedDraft.startTimeMs - measurement.startTimeMs,
});

/** Changes to stored activities. A `change` is the `{record, previousRecord}` that was written. */
export function createActivityEditor(context, { reader, writer, merger }) {
  const { database, clock, createVersion, runExclusive, commit, undoRegistry } = context;

  /** Replaces each record by `rewriteRecord(record)`, unless that is null, in one transaction. */
  async function rewriteRecords(candidateIds, rewriteRecord) {
    const yieldIfDue = createTimeSlicer();
    const statements = [];
    const activityIds = [];
    for (const batch of chunk([...new Set(candidateIds)], REWRITE_BATCH_SIZE)) {
      const entries = (await reader.readRecords(batch))
        .map(previousRecord => ({ record: rewriteRecord(previousRecord), previousRecord }))
        .filter(({ record }) => record);
      statements.push(...(await writer.buildWriteStatements(entries, { isInPlace: true })));
      activityIds.push(...entries.map(({ record }) => record.id));
      await yieldIfDue();
    }
    await commit(statements, { topics: ['activities'], activityIds });
  }

  async function updateActivities(activityIds, getChanges) {
    const equipmentItems = await equipmentTable.readAll(database);
    const changes = [];
    await rewriteRecords(activityIds, previousRecord => {
      if (previousRecord.deleted) return null;
      const record = editRecord(previousRecord, getChanges(previousRecord), equipmentItems);
      if (REVERTIBLE_FIELDS.every(field => isEqual(record[field], previousRecord[field])))
        return null;
      changes.push({
        record: omitMeasurement(record),
        previousRecord: omitMeasurement(previousRecord),
      });
      return { ...record, ...createVersion(previousRecord) };
    });
    const undoId = undoRegistry.registerUndo({
      undo: () => runExclusive(() => revertChanges(changes)),
    });
    return { undoId, changedCount: changes.length };
  }

  async function updateActivity(activityId, { keepsWallClock, ...changes }) {
    const previousRecord = await reader.readLiveRecord(activityId);
    if (changes.startTimeMs) {
      const start = { startTimeMs: changes.startTimeMs, keepsWallClock };
      const activity = describeActivity(previousRecord);
      Object.assign(changes, resolveStartChange(activity, start, clock.getUtcOffsetS));
    }
    const record = {
      ...editRecord(previousRecord, changes, await equipmentTable.readAll(database)),
      ...createVersion(previousRecord),
    };
    await writer.writeEntries([{ record, previousRecord }]);
    return describeActivity(record);
  }

  async function remeasureActivity(activityId, transformDraft, { isTrim = false } = {}) {
    const previousRecord = await reader.readLiveRecord(activityId);
    const { measurement, source } = previousRecord;
    const track = await reader.readTrack(previousRecord);
    const draft = validateDraft({
      ...transformDraft(toMeasuredDraft({ measurement, track })),
      source,
    });
    const summary = summarizeActivity(draft, () => measurement.utcOffsetS);
    if (isTrim || measurement.isTrimmed) summary.measurement.isTrimmed = true;
    const entry = merger.buildRemeasuredEntry(previousRecord, summary);
    if (isTrim) {
      const corrections = trimCorrections(previousRecord, draft);
      Object.assign(entry.record, createVersion(previousRecord), corrections);
    }
    await writer.writeEntries([entry]);
    return { record: entry.record, previousRecord };
  }

  // Only the fields that the change altered are reverted, so a later edit is kept.
  function revertChange(currentRecord, { record, previousRecord }) {
    const reverted = { ...currentRecord, ...createVersion(currentRecord) };
    for (const field of REVERTIBLE_FIELDS) {
      if (isEqual(currentRecord[field], record[field])) {
        reverted[field] = previousRecord[field];
      }
    }
    if (record.measurement !== previousRecord.measurement && isRevertible(record, currentRecord)) {
      const version = createVersion(currentRecord.measurement);
      reverted.measurement = { ...previousRecord.measurement, ...version };
      reverted.lookedUpPlace = previousRecord.lookedUpPlace;
    }
    return reverted;
  }

  function revertChanges(changes) {
    const absorbedEntries = changes.flatMap(change => change.absorbedEntry ?? []);
    const changesById = groupBy([...changes, ...absorbedEntries], ({ record }) => record.id);
    const revertRecord = record =>
      record.isPurged ? null : changesById.get(record.id).reduceRight(revertChange, record);
    return rewriteRecords([...changesById.keys()], revertRecord);
  }

  const makeExclusive =
    operation =>
    (...args) =>
      runExclusive(() => operation(...args));

  return {
    /** Applies validated `changes` and returns the activity. */
    updateActivity: makeExclusive(updateActivity),
    /** Applies `getChanges(record)` to each, in one transaction. Returns `{undoId, changedCount}`. */
    updateActivities: makeExclusive(updateActivities),
    /**
     * Summarizes `transformDraft(draft)` in place of the stored measurement and returns the change.
     * With `isTrim`, no later duplicate restores what was cut.
     */
    remeasureActivity: makeExclusive(remeasureActivity),
    /** Undoes `changes`, made since the last start, in one transaction. */
    revertChanges: makeExclusive(revertChanges),
  };
}

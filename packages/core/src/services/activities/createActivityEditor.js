import { applyActivityChanges } from '@lapwing/shared/activity/activityEdits.js';
import { describeActivity, EMPTY_USER_FIELDS } from '@lapwing/shared/activity/activityRecord.js';
import { summarizeActivity, toMeasuredDraft } from '@lapwing/shared/activity/summarizeActivity.js';
import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';

const REVERTIBLE_FIELDS = [
  ...Object.keys(EMPTY_USER_FIELDS),
  'deleted',
  'sourceIds',
  'lookedUpPlace',
];

/** Changes to stored activities. A `change` is the `{record, previousRecord}` that was written. */
export function createActivityEditor({ createVersion, runExclusive }, { reader, writer, merger }) {
  async function updateActivity(activityId, changes) {
    const previousRecord = await reader.readLiveRecord(activityId);
    const record = {
      ...applyActivityChanges(previousRecord, changes),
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
      // Corrected totals described the whole activity; a corrected start moves with the cut.
      const shiftMs = draft.startTimeMs - measurement.startTimeMs;
      Object.assign(entry.record, createVersion(previousRecord), {
        editedDistanceM: null,
        editedDurationS: null,
        editedStartTimeMs:
          previousRecord.editedStartTimeMs && previousRecord.editedStartTimeMs + shiftMs,
      });
    }
    await writer.writeEntries([entry]);
    return { record: entry.record, previousRecord };
  }

  // Only what the change altered is put back, so an edit made since then stays.
  function revertChange(currentRecord, { record, previousRecord }) {
    const reverted = { ...currentRecord, ...createVersion(currentRecord) };
    for (const field of REVERTIBLE_FIELDS) {
      if (JSON.stringify(currentRecord[field]) === JSON.stringify(record[field])) {
        reverted[field] = previousRecord[field];
      }
    }
    if (record.measurement !== previousRecord.measurement) {
      const version = createVersion(currentRecord.measurement);
      reverted.measurement = { ...previousRecord.measurement, ...version };
      reverted.lookedUpPlace = previousRecord.lookedUpPlace;
    }
    return reverted;
  }

  async function revertChanges(changes, extraStatements) {
    const currentRecords = await reader.readRecords(changes.map(({ record }) => record.id));
    const entriesById = new Map(
      currentRecords
        .filter(record => !record.isPurged)
        .map(record => [record.id, { record, previousRecord: record }]),
    );
    for (const change of [...changes].reverse()) {
      const entry = entriesById.get(change.record.id);
      if (entry) entry.record = revertChange(entry.record, change);
    }
    await writer.writeEntries([...entriesById.values()], extraStatements);
  }

  const makeExclusive =
    operation =>
    (...args) =>
      runExclusive(() => operation(...args));

  return {
    /** Applies validated `changes` and returns the activity. */
    updateActivity: makeExclusive(updateActivity),
    /**
     * Summarizes `transformDraft(draft)` in place of the stored measurement and returns the change.
     * With `isTrim`, no later duplicate restores what was cut.
     */
    remeasureActivity: makeExclusive(remeasureActivity),
    /** Undoes `changes`, made since the last start, in one transaction. */
    revertChanges: makeExclusive(revertChanges),
  };
}

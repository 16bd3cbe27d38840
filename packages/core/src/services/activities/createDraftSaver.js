import { getRevision } from '@lapwing/shared/activity/activityEdits.js';
import { createActivityRecord, describeActivity } from '@lapwing/shared/activity/activityRecord.js';
import { summarizeActivity } from '@lapwing/shared/activity/summarizeActivity.js';
import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';
import { chunk } from 'es-toolkit/array';
import { v4 as createUuid } from 'uuid';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';
import { createSavePlanner, listWrittenEntries } from './createSavePlanner.js';

const DRAFT_BATCH_SIZE = 100;

const describePlan = ({ status, reason, record, entry }) => ({
  status,
  reason,
  revision: getRevision(record),
  isCompleted: status === 'skipped' && Boolean(entry?.track),
});

/** The single path from an ActivityDraft to a stored activity. */
export function createDraftSaver(context, { writer, merger }) {
  const { database, clock, runExclusive } = context;
  const { planTransaction } = createSavePlanner(context, merger);
  let resolveDefaultEquipment = async activities => activities.map(() => []);

  function prepareEntry(unvalidatedDraft) {
    const draft = validateDraft(unvalidatedDraft);
    const { measurement, track } = summarizeActivity(draft, clock.getUtcOffsetS);
    const record = createActivityRecord(createUuid(), draft, merger.stampMeasurement(measurement));
    const usesDefaultEquipment = draft.equipmentIds === null;
    const { updatedAtMs, updatedBy } = record.measurement;
    return { record: { ...record, updatedAtMs, updatedBy }, track, usesDefaultEquipment };
  }

  async function linkDefaultEquipment(entries) {
    const records = entries.filter(entry => entry.usesDefaultEquipment).map(({ record }) => record);
    if (records.length === 0) return;
    const equipmentIdLists = await resolveDefaultEquipment(records.map(describeActivity));
    records.forEach((record, index) => {
      record.equipmentIds = [...equipmentIdLists[index]].sort();
    });
  }

  async function saveTransaction(entries, { buildExtraStatements, ...options }) {
    const plans = await planTransaction(entries, options);
    const writtenEntries = plans.flatMap(listWrittenEntries);
    await linkDefaultEquipment(writtenEntries);
    const extraStatements = plans.flatMap((plan, index) => {
      const { draftIndex } = entries[index];
      return (
        buildExtraStatements?.({ ...describePlan(plan), activityId: plan.record.id, draftIndex }) ??
        []
      );
    });
    if (writtenEntries.length > 0) await writer.writeEntries(writtenEntries, extraStatements);
    else if (extraStatements.length > 0) await database.executeBatch(extraStatements);
    return plans.map(plan => {
      const { status, record, entry, absorbedEntry } = plan;
      const change =
        status === 'skipped' && entry
          ? { record, previousRecord: entry.previousRecord, absorbedEntry }
          : null;
      return { ...describePlan(plan), activity: describeActivity(record), change };
    });
  }

  /**
   * Returns for each draft `{status, reason, revision, isCompleted, activity, change}`. `status` is
   * imported or skipped; a skipped draft's `activity` is its duplicate, and `change`, if that was
   * altered, is for revertChanges. With `isAutomatic`, a deleted activity stays deleted, unless the
   * Set `restorableIds` has its id.
   * `buildExtraStatements({status, reason, revision, isCompleted, activityId, draftIndex})` joins
   * the draft's transaction, and `onCommit(outcomes)` follows each transaction.
   */
  async function saveDrafts(drafts, options = {}) {
    const yieldIfDue = createTimeSlicer();
    const outcomes = [];
    for (const batch of chunk(drafts, DRAFT_BATCH_SIZE)) {
      const entries = [];
      for (const draft of batch) {
        // A single draft never waits for a timer, which Android stops in the background.
        if (drafts.length > 1) await yieldIfDue();
        entries.push({ ...prepareEntry(draft), draftIndex: outcomes.length + entries.length });
      }
      while (entries.length > 0) {
        const savedOutcomes = await runExclusive(() => saveTransaction(entries, options));
        outcomes.push(...savedOutcomes);
        options.onCommit?.(savedOutcomes);
        entries.splice(0, savedOutcomes.length);
      }
    }
    return outcomes;
  }

  return {
    saveDrafts,
    saveDraft: async (draft, options) => (await saveDrafts([draft], options))[0],

    /** `resolver(activities)` resolves the equipment ids to link to each new activity. */
    setDefaultEquipmentResolver(resolver) {
      resolveDefaultEquipment = resolver;
    },
  };
}

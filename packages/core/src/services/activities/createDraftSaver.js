import {
  combineSourceIds,
  createActivityRecord,
  describeActivity,
  EMPTY_USER_FIELDS,
} from '@lapwing/shared/activity/activityRecord.js';
import { findDuplicate, selectCandidates } from '@lapwing/shared/activity/duplicates.js';
import { summarizeActivity } from '@lapwing/shared/activity/summarizeActivity.js';
import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';
import { createAutomaticVersion } from '@lapwing/shared/sync/versions.js';
import { chunk } from 'es-toolkit/array';
import isEqual from 'fast-deep-equal';
import { v4 as createUuid } from 'uuid';
import { readDuplicateCandidates } from '../../repositories/activityRecords.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';

const DRAFT_BATCH_SIZE = 100;

const hasSameFields = (record, otherRecord, fields) =>
  fields.every(field => isEqual(record[field], otherRecord[field]));

const describePlan = ({ status, reason, entry }) => ({
  status,
  reason,
  isCompleted: status === 'skipped' && Boolean(entry?.track),
});

const listWrittenEntries = ({ entry, absorbedEntry }) => [entry, absorbedEntry].filter(Boolean);

/** The single path from an ActivityDraft to a stored activity. */
export function createDraftSaver(context, { writer, merger }) {
  const { database, clock, createVersion, runExclusive } = context;
  let resolveDefaultEquipment = async activities => activities.map(() => []);

  function prepareEntry(unvalidatedDraft) {
    const draft = validateDraft(unvalidatedDraft);
    const { measurement, track } = summarizeActivity(draft, clock.getUtcOffsetS);
    const record = createActivityRecord(createUuid(), draft, merger.stampMeasurement(measurement));
    const usesDefaultEquipment = draft.equipmentIds === null;
    const { updatedAtMs, updatedBy } = record.measurement;
    return { record: { ...record, updatedAtMs, updatedBy }, track, usesDefaultEquipment };
  }

  async function planCompletion(entry, stored, reason) {
    // A source that is read again brings late data, but must not undo the user's edits.
    const { sport } = stored.measurement;
    const incoming =
      reason === 'same_source' ? { ...entry.record, ...EMPTY_USER_FIELDS, sport } : entry.record;
    const merged = await merger.buildMergedEntry(stored, incoming, entry.track);
    if (incoming.source === 'recorded' && reason !== 'same_source' && !entry.usesDefaultEquipment) {
      merged.record.equipmentIds = incoming.equipmentIds;
    }
    if (!hasSameFields(merged.record, stored, Object.keys(EMPTY_USER_FIELDS))) {
      Object.assign(merged.record, createAutomaticVersion(stored));
    }
    const isUnchanged =
      !merged.track && hasSameFields(merged.record, stored, ['updatedBy', 'sourceIds']);
    return { status: 'skipped', reason, record: merged.record, entry: isUnchanged ? null : merged };
  }

  // A workout can arrive before its distance, and only then match an activity that is stored too.
  async function planAbsorption(completion, candidates) {
    const { record, previousRecord, track } = completion.entry ?? {};
    if (!track) return completion;
    const others = selectCandidates(record, candidates).filter(
      ({ id, deleted, source }) => id !== record.id && !deleted && source !== 'manual',
    );
    const duplicate = findDuplicate(record, others);
    if (!duplicate) return completion;
    // The duplicate's equipment stands, so that one run never wears two pairs of shoes.
    const equipmentIds =
      duplicate.record.equipmentIds.length > 0 && record.source !== 'recorded'
        ? []
        : record.equipmentIds;
    const entry = { record: { ...record, equipmentIds }, track };
    const deletedRecord = {
      ...previousRecord,
      ...createVersion(previousRecord),
      deleted: true,
      sourceIds: [],
    };
    return {
      ...(await planCompletion(entry, duplicate.record, duplicate.reason)),
      absorbedEntry: { record: deletedRecord, previousRecord },
    };
  }

  async function planRestoration(entry, stored) {
    const restored = stored.isPurged
      ? { ...entry, previousRecord: stored }
      : await merger.buildMergedEntry(stored, entry.record, entry.track);
    const record = {
      ...restored.record,
      ...createVersion(stored),
      id: stored.id,
      sourceIds: combineSourceIds(stored, entry.record),
      deleted: false,
    };
    return { status: 'imported', reason: null, record, entry: { ...restored, record } };
  }

  async function planSave(entry, duplicate, { candidates, isAutomatic, restorableIds }) {
    if (!duplicate) return { status: 'imported', reason: null, record: entry.record, entry };
    const { record: stored, reason } = duplicate;
    if (!stored.deleted)
      return planAbsorption(await planCompletion(entry, stored, reason), candidates);
    if (isAutomatic && !restorableIds?.has(stored.id))
      return { status: 'skipped', reason: 'deleted', record: stored, entry: null };
    return planRestoration(entry, stored);
  }

  // Stops before an entry that matches an earlier one, which must be stored before they can merge.
  async function planTransaction(entries, options) {
    const records = entries.map(({ record }) => record);
    const candidates = await readDuplicateCandidates(database, records);
    const plans = [];
    const plannedIds = new Set();
    for (const entry of entries) {
      const duplicate = findDuplicate(entry.record, selectCandidates(entry.record, candidates));
      if (plannedIds.has(duplicate?.record.id)) break;
      const plan = await planSave(entry, duplicate, { ...options, candidates });
      if (plannedIds.has(plan.record.id)) break;
      plans.push(plan);
      for (const { record } of listWrittenEntries(plan)) plannedIds.add(record.id);
      if (plan.entry) candidates.push(plan.record);
    }
    return plans;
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
      const { sourceIds } = record;
      return { ...describePlan(plan), activity: describeActivity(record), sourceIds, change };
    });
  }

  /**
   * Returns for each draft `{status, reason, isCompleted, activity, sourceIds, change}`. `status` is
   * imported or skipped; a skipped draft's `activity` is its duplicate, and `change`, if that was
   * altered, is for revertChanges. With `isAutomatic`, a deleted activity stays deleted, unless the
   * Set `restorableIds` has its id.
   * `buildExtraStatements({status, reason, isCompleted, activityId, draftIndex})` joins the draft's
   * transaction, and `onCommit(outcomes)` follows each transaction.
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

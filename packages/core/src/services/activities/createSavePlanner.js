// A plan is `{status, reason, record, entry, absorbedEntry?}`. `record` is the activity that holds the
// draft, `entry` is null if nothing is written, and `absorbedEntry` deletes a second stored copy.
import { combineSourceIds, EMPTY_USER_FIELDS } from '@lapwing/shared/activity/activityRecord.js';
import { findDuplicate, selectCandidates } from '@lapwing/shared/activity/duplicates.js';
import { isUndoOfOtherSource, toRemovedRecord } from '@lapwing/shared/sync/removals.js';
import { createAutomaticVersion } from '@lapwing/shared/sync/versions.js';
import { isEqual } from 'es-toolkit/predicate';
import { readDuplicateCandidates } from '../../repositories/activityRecords.js';

const hasSameFields = (record, otherRecord, fields) =>
  fields.every(field => isEqual(record[field], otherRecord[field]));

export const listWrittenEntries = ({ entry, absorbedEntry }) =>
  [entry, absorbedEntry].filter(Boolean);

/** Decides whether each draft adds, completes or restores an activity. Nothing here writes. */
export function createSavePlanner({ database, createVersion }, merger) {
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
    // The duplicate's `equipmentIds` take precedence, so one run never links two pairs of shoes.
    const equipmentIds =
      duplicate.record.equipmentIds.length > 0 && record.source !== 'recorded'
        ? []
        : record.equipmentIds;
    const entry = { record: { ...record, equipmentIds }, track };
    return {
      ...(await planCompletion(entry, duplicate.record, duplicate.reason)),
      absorbedEntry: { record: toRemovedRecord(previousRecord), previousRecord },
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
    const deletions = candidates.filter(candidate => !isUndoOfOtherSource(candidate, entry.record));
    if (isAutomatic && !restorableIds?.has(stored.id) && findDuplicate(entry.record, deletions))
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

  return { planTransaction };
}

import { adoptLaterEdits } from '@lapwing/shared/activity/activityEdits.js';
import { combineSourceIds, describeActivity } from '@lapwing/shared/activity/activityRecord.js';
import { suggestSport } from '@lapwing/shared/activity/implausibleSpeed.js';
import { canMergeActivities, keepsRecordedTime } from '@lapwing/shared/activity/overlap.js';
import { indexById, listIds } from '@lapwing/shared/collections.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { toRemovedRecord } from '@lapwing/shared/sync/removals.js';
import { z } from 'zod';
import { readAttentionItems, readListRows } from '../../repositories/list/attentionItems.js';
import { dismissalTable } from '../../repositories/list/tables.js';

const MAX_ITEM_COUNT = 99;

const itemIdSchema = z
  .string()
  .max(300)
  .regex(/^(overlap|speed):/);

function assertCompleteMerge(mergedRecord, records) {
  if (
    canMergeActivities(...records.map(describeActivity)) &&
    keepsRecordedTime(mergedRecord, records)
  )
    return;
  throw new LapwingError(
    'merge_incomplete',
    `activityIds ${listIds(records)} are not two recordings of the same period`,
  );
}

function describeItem({ id, reason }, activities) {
  if (reason === 'speed')
    return { id, reason, activities, suggestedSport: suggestSport(activities[0].avgSpeedMps) };
  return {
    id,
    reason: canMergeActivities(...activities) ? 'overlap' : 'partialOverlap',
    activities,
  };
}

export function createAttentionService(context) {
  const { database, activityStore, undoRegistry, runExclusive, createVersion, commitRecords } =
    context;

  async function mergeActivities(activityIds) {
    // The lower id survives, so two devices that merge the same pair do not delete both.
    const [survivor, other] = await Promise.all(
      activityIds.sort().map(activityStore.readLiveRecord),
    );

    const merged = await activityStore.buildMergedEntry(adoptLaterEdits(survivor, other), other);
    assertCompleteMerge(merged.record, [survivor, other]);
    // This source id protects the merge from a deletion that knows only one of the two activities.
    merged.record.sourceIds = combineSourceIds(merged.record, {
      sourceIds: [`merged:${other.id}`],
    });
    const changes = [
      { record: { ...merged.record, ...createVersion(survivor) }, previousRecord: survivor },
      { record: toRemovedRecord(other), previousRecord: other },
    ];
    await activityStore.writeEntries([{ ...changes[0], track: merged.track }, changes[1]]);
    const undoId = undoRegistry.registerUndo({
      undo: () => activityStore.revertChanges(changes),
      onExpire: () => activityStore.purgeActivities([other.id]),
    });
    return { activityId: survivor.id, undoId };
  }

  return {
    /** `{items: [{id, reason, activities, suggestedSport?}], hasMore}`, newest first. */
    async listItems() {
      const foundItems = await readAttentionItems(database, MAX_ITEM_COUNT + 1);
      const listActivityIds = item => [item.activityId, item.otherActivityId].filter(Boolean);
      const rows = await readListRows(database, foundItems.flatMap(listActivityIds));
      const rowsById = indexById(rows);
      const items = foundItems
        .sort((a, b) => b.startTimeMs - a.startTimeMs)
        .slice(0, MAX_ITEM_COUNT)
        .map(item =>
          describeItem(
            item,
            listActivityIds(item).map(id => rowsById.get(id)),
          ),
        );
      return { items, hasMore: foundItems.length > MAX_ITEM_COUNT };
    },

    /** Makes one activity of two that overlap in time. Returns `{activityId, undoId}`. */
    mergeActivities: (activityId, otherActivityId) =>
      runExclusive(() => mergeActivities([activityId, otherActivityId])),

    /** Hides an item permanently. Returns `{undoId}`. */
    async dismissItem(itemId) {
      const id = parseInput(itemIdSchema, itemId);
      const writeDismissal = deleted =>
        runExclusive(async () => {
          const [previousRecord] = await dismissalTable.readByIds(database, [id]);
          const record = {
            id,
            reason: id.split(':')[0],
            deleted,
            ...createVersion(previousRecord),
          };
          await commitRecords(dismissalTable, [record]);
        });
      await writeDismissal(false);
      return { undoId: undoRegistry.registerUndo({ undo: () => writeDismissal(true) }) };
    },
  };
}

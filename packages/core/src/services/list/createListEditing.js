import { assertStartNotFuture } from '@lapwing/shared/activity/editRules.js';
import { changeTags } from '@lapwing/shared/activity/tags.js';
import { MAX_TAG_COUNT } from '@lapwing/shared/constants/limits.js';
import { isPoolSwim } from '@lapwing/shared/constants/sports.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import {
  activityIdsSchema,
  bulkEditSchema,
  manualActivitySchema,
} from '@lapwing/shared/schemas/activityChanges.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { getTags } from '@lapwing/shared/sources/deriveActivity.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import { editActivities } from '../activities/activityEditing.js';

export function createListEditing({ database, clock, recordStore, draftSaver, entitlementStore }) {
  return {
    /** Applies `edit` to all of `activityIds` or to none. Returns `{undoId, changedCount}`. */
    async editActivities(activityIds, edit) {
      const { addedTags, removedTags, ...changes } = parseInput(bulkEditSchema, edit);
      const ids = parseInput(activityIdsSchema, activityIds);
      function getChanges({ id, record }) {
        const tags = changeTags(getTags(record), { addedTags, removedTags });
        if (addedTags.length === 0 || tags.length <= MAX_TAG_COUNT) return { ...changes, tags };
        throw new LapwingError(
          'too_many_tags',
          `activityId ${id} would have ${tags.length} tags; the limit is ${MAX_TAG_COUNT}`,
        );
      }
      return recordStore.runUndoableTransaction(async transaction => ({
        changedCount: await editActivities(
          transaction,
          ids,
          getChanges,
          await equipmentTable.readAll(database),
        ),
      }));
    },

    /** Stores an activity without a track and returns it. */
    async addManualActivity(values) {
      const { durationS, distanceM, ascentM, avgHr, ...fields } = parseInput(
        manualActivitySchema,
        values,
      );
      assertStartNotFuture(fields.startTimeMs, clock);
      if (isPoolSwim(fields)) fields.isIndoor = true;
      if (fields.equipmentIds?.length > 0) await entitlementStore.assertPro();
      const deviceTotals = { durationS, distanceM, ascentM, avgHr };
      return (await draftSaver.saveDraft({ ...fields, source: 'manual', deviceTotals })).activity;
    },
  };
}

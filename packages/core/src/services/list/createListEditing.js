import { changeTags } from '@lapwing/shared/activity/tags.js';
import { MAX_TAG_COUNT } from '@lapwing/shared/constants/limits.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import {
  activityIdsSchema,
  bulkEditSchema,
  manualActivitySchema,
} from '@lapwing/shared/schemas/activityChanges.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';

export function createListEditing({ activityStore, entitlementStore }) {
  return {
    /** Applies `edit` to all of `activityIds` or to none. Returns `{undoId, changedCount}`. */
    async editActivities(activityIds, edit) {
      const { addedTags, removedTags, ...changes } = parseInput(bulkEditSchema, edit);
      return activityStore.updateActivities(parseInput(activityIdsSchema, activityIds), record => {
        const tags = changeTags(record.tags, { addedTags, removedTags });
        if (tags.length <= MAX_TAG_COUNT) return { ...changes, tags };
        throw new LapwingError(
          'too_many_tags',
          `activityId ${record.id} would have ${tags.length} tags; the limit is ${MAX_TAG_COUNT}`,
        );
      });
    },

    /** Stores an activity without a track and returns it. */
    async addManualActivity(values) {
      const { durationS, distanceM, ascentM, avgHr, ...fields } = parseInput(
        manualActivitySchema,
        values,
      );
      if (fields.equipmentIds?.length > 0) await entitlementStore.assertPro();
      const deviceTotals = { durationS, distanceM, ascentM, avgHr };
      return (await activityStore.saveDraft({ ...fields, source: 'manual', deviceTotals }))
        .activity;
    },
  };
}

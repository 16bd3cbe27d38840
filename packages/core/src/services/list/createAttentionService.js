import { describeActivity } from '@lapwing/shared/activity/describeActivity.js';
import { suggestSport } from '@lapwing/shared/activity/implausibleSpeed.js';
import { indexById } from '@lapwing/shared/collections.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { hasOverlap, isSameWorkout } from '@lapwing/shared/sources/overlap.js';
import { z } from 'zod';
import { readActivities } from '../../repositories/activities.js';
import { readAttentionItems, readListRows } from '../../repositories/list/attentionItems.js';
import { editPart, linkSources, readLivePart } from '../activities/activityEditing.js';

const MAX_ITEM_COUNT = 99;

const itemIdSchema = z
  .string()
  .max(300)
  .regex(/^(overlap|speed):[^:]+:[^:]+$/);

const listActivityIds = item => [item.activityId, item.otherActivityId].filter(Boolean);

/** A Map from each id to the activity as the overlap rules take it. */
async function readWorkouts(database, activityIds) {
  const activities = await readActivities(database, activityIds);
  return indexById(
    activities.map(activity => ({
      pauses: activity.measurement.pauses,
      ...describeActivity(activity),
    })),
  );
}

/** At least `minCount` items if there are that many. SQL finds overlaps without regard to pauses. */
async function findItems(database, minCount) {
  const items = [];
  for (let offset = 0; items.length < minCount; offset += minCount) {
    const candidates = await readAttentionItems(database, { limit: minCount, offset });
    const overlaps = candidates.filter(({ reason }) => reason === 'overlap');
    const workoutsById = await readWorkouts(database, overlaps.flatMap(listActivityIds));
    for (const item of candidates) {
      const workouts = listActivityIds(item).map(id => workoutsById.get(id));
      if (item.reason === 'speed') items.push(item);
      else if (workouts.every(Boolean) && hasOverlap(...workouts))
        items.push({ ...item, reason: isSameWorkout(...workouts) ? 'overlap' : 'partialOverlap' });
    }
    if (candidates.length < minCount) break;
  }
  return items;
}

function describeItem({ id, reason }, activities) {
  const suggestion = reason === 'speed' && {
    suggestedSport: suggestSport(activities[0].avgSpeedMps),
  };
  return { id, reason, activities, ...suggestion };
}

export function createAttentionService({ database, recordStore }) {
  const changeParts = (activityIds, applyChange) =>
    recordStore.write(
      async transaction => {
        const parts = [];
        for (const id of activityIds) parts.push(await readLivePart(transaction, id));
        return applyChange(transaction, parts);
      },
      { isUndoable: true },
    );
  const linkParts = (transaction, parts, link) =>
    linkSources(
      transaction,
      parts.map(part => part.recipe.sources),
      link,
    );

  return {
    /** `{items: [{id, reason, activities, suggestedSport?}], hasMore}`, newest first. */
    async listItems() {
      const foundItems = await findItems(database, MAX_ITEM_COUNT + 1);
      const rowsById = indexById(await readListRows(database, foundItems.flatMap(listActivityIds)));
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

    /** Makes one activity of two that hold the same workout. Returns `{activityId, undoId}`. */
    async mergeActivities(...activityIds) {
      const { undoId } = await changeParts(
        [activityIds[0], activityIds[1]],
        async (transaction, parts) => {
          const workouts = [...(await readWorkouts(database, activityIds)).values()];
          if (workouts.length !== 2 || !isSameWorkout(...workouts))
            throw new LapwingError(
              'merge_incomplete',
              `activityIds ${activityIds} are not one workout`,
            );
          linkParts(transaction, parts, 'same');
        },
      );
      const [merged] = await readActivities(database, activityIds);
      return { activityId: merged.id, undoId };
    },

    /** Hides an item permanently. Returns `{undoId}`. */
    async dismissItem(itemId) {
      const [reason, activityId, subject] = parseInput(itemIdSchema, itemId).split(':');
      return reason === 'overlap'
        ? changeParts([activityId, subject], (transaction, parts) =>
            linkParts(transaction, parts, 'distinct'),
          )
        : changeParts([activityId], (transaction, [part]) =>
            editPart(transaction, part, { [`dismissal:speed:${subject}`]: true }),
          );
    },
  };
}

import { suggestSport } from '@lapwing/shared/activity/implausibleSpeed.js';
import { isRanked } from '@lapwing/shared/activity/ranking.js';
import { groupBy, indexById } from '@lapwing/shared/collections.js';
import { improvesBest } from '@lapwing/shared/findings/continuation.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { activityIdsSchema } from '@lapwing/shared/schemas/activityChanges.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { isSameWorkout } from '@lapwing/shared/sources/overlap.js';
import { sortBy, uniq } from 'es-toolkit/array';
import { z } from 'zod';
import { readActivities } from '../../repositories/activities.js';
import { readActivityYears, readTopBests } from '../../repositories/analysis.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import { readListRows } from '../../repositories/list/attentionItems.js';
import {
  cutPart,
  editActivities,
  editPart,
  linkSources,
  readLivePart,
} from '../activities/activityEditing.js';
import { joinPieces } from '../activities/createRepairService.js';
import { findAttentionItems, listActivityIds, readWorkouts } from './findAttentionItems.js';

const MAX_LISTED_COUNT = 99;
const MAX_SEARCHED_COUNT = 10_000;

// In the order of their groups, unless one changes a best.
const REASONS = [
  'continuation',
  'vehicle',
  'idle',
  'speed',
  'overlap',
  'partialOverlap',
  'guessedSport',
];

const itemIdSchema = z.string().max(2000);
const dismissibleIdSchema = itemIdSchema.regex(
  /^((vehicle|idle):[^:]+|(overlap|speed)(:[^:]+){2}|continuation(:[^:]+){2,})$/,
);

function getItemId({ reason, activityIds }, [{ sport }]) {
  if (reason === 'speed') return `speed:${activityIds[0]}:${sport}`;
  const isOverlap = reason === 'overlap' || reason === 'partialOverlap';
  return (isOverlap ? ['overlap', ...[...activityIds].sort()] : [reason, ...activityIds]).join(':');
}

function changesBest({ reason, activityIds, workouts, proposal }, topBests) {
  if (workouts)
    return (
      reason === 'continuation' && workouts.every(isRanked) && improvesBest(workouts, topBests)
    );
  return topBests.some(
    ({ activityId, key }) =>
      activityId === activityIds[0] && (proposal?.bestKeys.includes(key) ?? true),
  );
}

/** Adds to each item its `id`, the list rows of its `activities` and, if it has one, its `suggestedSport`. */
async function describeItems(database, items) {
  const rowsById = indexById(await readListRows(database, listActivityIds(items)));
  return items.flatMap(item => {
    const activities = item.activityIds.map(id => rowsById.get(id));
    if (!activities.every(Boolean)) return [];
    const [{ sport, avgSpeedMps }] = activities;
    const suggestedSport = { speed: suggestSport(avgSpeedMps), guessedSport: sport }[item.reason];
    const id = getItemId(item, activities);
    return { ...item, id, activities, ...(suggestedSport && { suggestedSport }) };
  });
}

const linkParts = (transaction, parts, link) =>
  linkSources(
    transaction,
    parts.map(part => part.recipe.sources),
    link,
  );

/** Leaves out a pair that would unite two workouts through a third which overlaps both. */
function mergePairs(transaction, items, partsById) {
  const copiesById = new Map();
  return items.filter(({ workouts, activityIds }) => {
    const [copies, otherCopies] = workouts.map(workout => copiesById.get(workout.id) ?? [workout]);
    if (copies === otherCopies) return true;
    if (!copies.every(a => otherCopies.every(b => isSameWorkout(a, b)))) return false;
    const unitedCopies = [...copies, ...otherCopies];
    for (const { id } of unitedCopies) copiesById.set(id, unitedCopies);
    const parts = activityIds.map(id => partsById.get(id));
    linkParts(transaction, parts, 'same');
    return true;
  }).length;
}

export function createAttentionService({ database, recordStore, activityReader }) {
  const findItems = (...args) => findAttentionItems({ database, activityReader }, ...args);

  const changeParts = (activityIds, applyChange) =>
    recordStore.runUndoableTransaction(async transaction => {
      const parts = [];
      for (const id of activityIds) parts.push(await readLivePart(transaction, id));
      await applyChange(transaction, parts);
    });

  /** Applies the proposals of `items`, which all have `reason`. Resolves how many it applied. */
  async function applyProposals(transaction, reason, items) {
    const activityIds = listActivityIds(items);
    if (items[0].suggestedSport) {
      const sportsById = new Map(items.map(item => [item.activityIds[0], item.suggestedSport]));
      const getChanges = ({ id }) => ({ sport: sportsById.get(id) });
      const equipmentItems = await equipmentTable.readAll(database);
      return editActivities(transaction, activityIds, getChanges, equipmentItems);
    }
    const partsById = indexById(await transaction.activities.readParts(activityIds));
    if (reason === 'overlap') return mergePairs(transaction, items, partsById);
    const toPiece = ({ id, activity }) => ({ part: partsById.get(id), activity });
    for (const { activities, workouts, proposal } of items) {
      if (proposal) cutPart(transaction, partsById.get(activities[0].id), proposal.cuts);
      else joinPieces(transaction, workouts.map(toPiece));
    }
    return items.length;
  }

  // The items are found under the write lock, so no proposal is applied to an activity that has changed.
  const acceptItems = (reasonInput, isMatch) =>
    recordStore.runUndoableTransaction(async transaction => {
      const reason = parseInput(z.enum(REASONS).exclude(['partialOverlap']), reasonInput);
      const found = await findItems(MAX_SEARCHED_COUNT);
      const group = found.items.filter(item => item.reason === reason);
      const items = (await describeItems(database, group)).filter(isMatch);
      if (items.length === 0)
        throw new LapwingError('proposal_outdated', `reason ${reason} has no matching item`);
      return { acceptedCount: await applyProposals(transaction, reason, items) };
    });

  return {
    /**
     * `{items: [{id, reason, activities, changesBest, proposal?, suggestedSport?}], groups: [{reason,
     * count, hasMore}], hasMore}`. What changes a best is first, among the groups and inside each.
     */
    async listItems() {
      const topBests = await readTopBests(database, await readActivityYears(database));
      const holderIds = uniq(topBests.map(({ activityId }) => activityId));
      const found = await findItems(MAX_LISTED_COUNT + 1, holderIds);
      const items = (await describeItems(database, found.items)).map(item => {
        const { id, reason, activities, proposal, suggestedSport } = item;
        const details = {
          ...(proposal && { proposal }),
          ...(suggestedSport && { suggestedSport }),
        };
        return { id, reason, activities, changesBest: changesBest(item, topBests), ...details };
      });
      const sortedItems = sortBy(items, [
        item => !item.changesBest,
        item => REASONS.indexOf(item.reason),
        item => -item.activities[0].startTimeMs,
      ]);
      const itemLists = [...groupBy(sortedItems, item => item.reason).values()];
      const groups = itemLists.map(list => ({
        reason: list[0].reason,
        count: Math.min(list.length, MAX_LISTED_COUNT),
        hasMore:
          list.length > MAX_LISTED_COUNT || (found.hasMorePairs && list[0].activities.length > 1),
      }));
      return {
        items: itemLists.flatMap(list => list.slice(0, MAX_LISTED_COUNT)),
        groups,
        hasMore: groups.some(group => group.hasMore),
      };
    },

    /** `{count, hasMore}` of the items that concern one of `activityIds`, or else of all, up to 99. */
    async countItems(activityIds) {
      if (activityIds == null) {
        const { items, hasMorePairs } = await findItems(MAX_LISTED_COUNT + 1);
        const count = Math.min(items.length, MAX_LISTED_COUNT);
        return { count, hasMore: hasMorePairs || items.length > count };
      }
      const ids = new Set(parseInput(activityIdsSchema, activityIds));
      const { items, hasMorePairs } = await findItems(MAX_SEARCHED_COUNT);
      const matches = items.filter(item => item.activityIds.some(id => ids.has(id)));
      return { count: matches.length, hasMore: hasMorePairs };
    },

    /** Applies what an item proposes. Returns `{acceptedCount, undoId}`. */
    async acceptItem(itemId) {
      const [reason] = parseInput(itemIdSchema, itemId).split(':');
      return acceptItems(reason, ({ id }) => id === itemId);
    },

    /** The same for every item with `reason`, listed or not. */
    acceptGroup: reason => acceptItems(reason, () => true),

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

    /** Hides an item permanently, on paired devices too. Returns `{undoId}`. */
    async dismissItem(itemId) {
      const [reason, ...subjects] = parseInput(dismissibleIdSchema, itemId).split(':');
      if (reason === 'overlap')
        return changeParts(subjects, (transaction, parts) =>
          linkParts(transaction, parts, 'distinct'),
        );
      const key = reason === 'speed' ? `speed:${subjects[1]}` : reason;
      const activityIds = reason === 'continuation' ? subjects.slice(1) : subjects.slice(0, 1);
      return changeParts(activityIds, (transaction, parts) =>
        parts.forEach(part => editPart(transaction, part, { [`dismissal:${key}`]: true })),
      );
    },
  };
}

// An item is a candidate of repositories/list/attentionItems.js. One that concerns several activities
// also has their `workouts`. Nothing here reads a track.
import { describeActivity } from '@lapwing/shared/activity/describeActivity.js';
import { indexById, listIds } from '@lapwing/shared/collections.js';
import { isContinuation } from '@lapwing/shared/findings/continuation.js';
import { hasOverlap, isSameWorkout } from '@lapwing/shared/sources/overlap.js';
import { findJoinError, MAX_JOIN_COUNT } from '@lapwing/shared/sources/planJoin.js';
import { sortBy, uniq } from 'es-toolkit/array';
import { readActivities } from '../../repositories/activities.js';
import {
  readPairCandidates,
  readSingleCandidates,
} from '../../repositories/list/attentionItems.js';

export const listActivityIds = items => uniq(items.flatMap(item => item.activityIds));

/** A Map from each id to the activity as the rules for pairs take it, with the stored `activity`. */
export async function readWorkouts(database, activityIds) {
  const activities = await readActivities(database, activityIds);
  return indexById(
    activities.map(activity => ({
      activity,
      measurement: activity.measurement,
      pauses: activity.measurement.pauses,
      ...describeActivity(activity),
    })),
  );
}

function confirmReason(reason, workouts) {
  if (!workouts.every(Boolean)) return null;
  if (reason === 'continuation') return isContinuation(...workouts) ? reason : null;
  if (!hasOverlap(...workouts)) return null;
  return isSameWorkout(...workouts) ? 'overlap' : 'partialOverlap';
}

/** At least `minCount` pairs if there are that many. */
async function findPairs(database, minCount) {
  const pairs = [];
  for (let offset = 0; pairs.length < minCount; offset += minCount) {
    const candidates = await readPairCandidates(database, { limit: minCount, offset });
    const workoutsById = await readWorkouts(database, listActivityIds(candidates));
    for (const { reason: candidateReason, activityIds } of candidates) {
      const workouts = activityIds.map(id => workoutsById.get(id));
      const reason = confirmReason(candidateReason, workouts);
      if (reason) pairs.push({ reason, activityIds, workouts });
    }
    if (candidates.length < minCount) break;
  }
  return pairs;
}

/** Links `pairs` into one item for each workout that can be joined. No activity is in two of them. */
async function chainContinuations(activityReader, pairs) {
  const partsById = indexById(await activityReader.readParts(listActivityIds(pairs)));
  const canJoin = workouts =>
    workouts.length <= MAX_JOIN_COUNT &&
    workouts.every(({ id }) => partsById.has(id)) &&
    !findJoinError(workouts.map(({ id, activity }) => ({ part: partsById.get(id), activity })));
  const chainsById = new Map();
  for (const { workouts } of sortBy(pairs, [pair => pair.workouts[1].startTimeMs])) {
    const [earlier, later] = workouts;
    const chain = chainsById.get(earlier.id) ?? [earlier];
    if (chain.at(-1).id !== earlier.id || chainsById.has(later.id) || !canJoin([...chain, later]))
      continue;
    chain.push(later);
    chainsById.set(earlier.id, chain).set(later.id, chain);
  }
  return uniq([...chainsById.values()]).map(workouts => ({
    reason: 'continuation',
    activityIds: listIds(workouts),
    workouts,
  }));
}

/**
 * `{items, hasMorePairs}`, unordered. The search stops at `limit` pairs, and at `limit` items of each
 * other reason, among which those of `firstIds` are found first.
 */
export async function findAttentionItems({ database, activityReader }, limit, firstIds = []) {
  const singles = await readSingleCandidates(database, { limit, firstIds });
  const pairs = await findPairs(database, limit);
  const isChained = ({ reason }) => reason === 'continuation';
  const chains = await chainContinuations(activityReader, pairs.filter(isChained));
  return {
    items: [...singles, ...chains, ...pairs.filter(pair => !isChained(pair))],
    hasMorePairs: pairs.length >= limit,
  };
}

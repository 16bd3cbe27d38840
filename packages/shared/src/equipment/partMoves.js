// Everything here takes the results of summarizeItem. A `parentId` of null is the shelf.
import { canHold, isMountable, SINGLE_PART_TYPES } from './equipmentTypes.js';

/** The active parts that `parentId` holds itself. */
export const listPartsAt = (items, parentId) =>
  items.filter(item => isMountable(item) && !item.retired && item.parentId === parentId);

/** The bikes, wheelsets and wheels in use that `part` can be fitted to. */
export const listPossibleHolders = (items, part) =>
  items.filter(item => !item.retired && canHold(item, part));

export const fitsLocation = (items, part, parentId) =>
  parentId === null || listPossibleHolders(items, part).some(({ id }) => id === parentId);

/** The chain, cassette or wheelset that would change places with `part`. On the shelf, the least used. */
export function findCounterpart(items, part, parentId) {
  if (!SINGLE_PART_TYPES.includes(part.type)) return undefined;
  const rootId = items.find(({ id }) => id === parentId)?.holderIds.at(-1) ?? parentId;
  return items
    .filter(other => other.type === part.type && other.id !== part.id && !other.retired)
    .filter(other => (other.holderIds.at(-1) ?? null) === rootId)
    .sort((a, b) => a.usedKm - b.usedKm)[0];
}

/** The one of `parentIds` that `part` most likely goes to. */
export function suggestDestination(items, part, parentIds) {
  if (part.parentId !== null && findCounterpart(items, part, null)) return null;
  const holdsCounterpart = id => id && findCounterpart(items, part, id)?.parentId === id;
  return parentIds.find(holdsCounterpart) ?? parentIds[0] ?? null;
}

/** Places `parts` at `parentId`, and each counterpart from there where they came from. */
export function suggestPlacements(items, parts, parentId) {
  const counterparts = new Set(parts.flatMap(part => findCounterpart(items, part, parentId) ?? []));
  return [
    ...parts.map(part => ({ partId: part.id, parentId })),
    ...[...counterparts]
      .filter(part => part.parentId === parentId)
      .map(part => ({ partId: part.id, parentId: parts[0].parentId })),
  ];
}

/** True for a part that is fitted, or that could be. */
export const isMovable = (items, item) =>
  item.parentId !== null || (item.sport === 'ride' && listPossibleHolders(items, item).length > 0);

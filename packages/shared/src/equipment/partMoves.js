import { isMountable } from './equipmentTypes.js';

// A bike has one of each, so fitting another displaces it.
const SINGLE_PART_TYPES = ['chain', 'cassette'];

/** The active parts on the bike with `bikeId`, or on the shelf if that is null. */
export const listPartsAt = (items, bikeId) =>
  items.filter(item => isMountable(item) && !item.retired && item.bikeId === bikeId);

/** The chain or cassette at `bikeId` that would change places with `part`: the least used one. */
export function findCounterpart(items, part, bikeId) {
  if (!SINGLE_PART_TYPES.includes(part.type)) return undefined;
  return listPartsAt(items, bikeId)
    .filter(({ type }) => type === part.type)
    .sort((a, b) => a.usedKm - b.usedKm)[0];
}

/** The one of `bikeIds`, where null is the shelf, that `part` most likely goes to. */
export function suggestDestination(items, part, bikeIds) {
  if (part.bikeId !== null && findCounterpart(items, part, null)) return null;
  return bikeIds.find(bikeId => findCounterpart(items, part, bikeId)) ?? bikeIds[0] ?? null;
}

/** Places `parts` at `bikeId`, and the counterpart of a chain or cassette where that came from. */
export function suggestPlacements(items, parts, bikeId) {
  const counterparts = new Set(parts.flatMap(part => findCounterpart(items, part, bikeId) ?? []));
  return [
    ...parts.map(part => ({ partId: part.id, bikeId })),
    ...[...counterparts].map(part => ({ partId: part.id, bikeId: parts[0].bikeId })),
  ];
}

/** True for a part that is on a bike, or that could be mounted on one of `bikes`. */
export const isMovable = (item, bikes) =>
  item.bikeId !== null || (isMountable(item) && item.sport === 'ride' && bikes.length > 0);

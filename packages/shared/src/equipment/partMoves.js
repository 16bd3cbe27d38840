import { isMountable } from './equipmentTypes.js';

// A bike has one of each, so fitting another displaces it.
const SINGLE_PART_TYPES = ['chain', 'cassette'];

/** The active parts on the bike with `bikeId`, or on the shelf if that is null. */
export const listPartsAt = (items, bikeId) =>
  items.filter(item => isMountable(item) && !item.retired && item.bikeId === bikeId);

/** Places `parts` at `bikeId`, and the chain or cassette that one displaces where it came from. */
export function suggestPlacements(items, parts, bikeId) {
  const displacedParts = (bikeId === null ? [] : listPartsAt(items, bikeId)).filter(
    ({ type }) => SINGLE_PART_TYPES.includes(type) && parts.some(part => part.type === type),
  );
  return [
    ...parts.map(part => ({ partId: part.id, bikeId })),
    ...displacedParts.map(part => ({ partId: part.id, bikeId: parts[0].bikeId })),
  ];
}

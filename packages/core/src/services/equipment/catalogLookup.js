import { LapwingError } from '@lapwing/shared/LapwingError.js';

/** The one of `records` whose `field` is `id`; throws `equipment_not_found` if there is none. */
export function requireRecord(records, id, field = 'id') {
  const record = records.find(candidate => candidate[field] === id);
  if (record) return record;
  throw new LapwingError('equipment_not_found', `no equipment record has ${field} ${id}`);
}

export function requireActiveItem({ items }, equipmentId) {
  const item = requireRecord(items, equipmentId);
  if (item.retiredAtMs === null) return item;
  throw new LapwingError('equipment_retired', `equipmentId ${equipmentId} is retired`, {
    details: { name: item.name },
  });
}

export const listPeriods = ({ periods }, partId) =>
  periods.filter(period => period.partId === partId);

/** The id of the bike that `part` was last mounted on, or null if it was on the shelf. */
export function getLastBikeId(catalog, part) {
  const bikeId = listPeriods(catalog, part.id).at(-1)?.bikeId;
  return catalog.items.some(item => item.id === bikeId) ? bikeId : null;
}

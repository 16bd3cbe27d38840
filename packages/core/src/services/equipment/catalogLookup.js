import { compareTexts } from '@lapwing/shared/collections.js';
import { areAlternatives } from '@lapwing/shared/equipment/equipmentTypes.js';
import { buildUsageRanges } from '@lapwing/shared/equipment/usageRanges.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';

/** An error whose message for the user names `item`. */
export const createItemError = (code, { id, name }, message) =>
  new LapwingError(code, `equipmentId ${id}: ${message}`, { details: { name } });

/** The one of `records` whose `field` is `id`; throws `equipment_not_found` if there is none. */
export function requireRecord(records, id, field = 'id') {
  const record = records.find(candidate => candidate[field] === id);
  if (record) return record;
  throw new LapwingError('equipment_not_found', `no equipment record has ${field} ${id}`);
}

export function requireActiveItem({ items }, equipmentId) {
  const item = requireRecord(items, equipmentId);
  if (item.retiredAtMs === null) return item;
  throw createItemError('equipment_retired', item, `retiredAtMs is ${item.retiredAtMs}`);
}

/** Each of `addedIds` must exist, and must not be a second pair of shoes or bike in `equipmentIds`. */
export function assertLinkable(items, equipmentIds, addedIds = equipmentIds) {
  for (const item of addedIds.map(id => requireRecord(items, id))) {
    const alternative = items.find(
      other => areAlternatives(item, other) && equipmentIds.includes(other.id),
    );
    if (alternative)
      throw createItemError('equipment_slot_taken', item, `${alternative.id} has the same slot`);
  }
}

export const listMounts = ({ mounts }, partId) => mounts.filter(mount => mount.partId === partId);

export const listPeriods = ({ periodsByPartId }, partId) => periodsByPartId.get(partId) ?? [];

export const listSpans = ({ spansByPartId }, partId) => spansByPartId.get(partId) ?? [];

export const listUsageRanges = (catalog, item) =>
  buildUsageRanges(item, listSpans(catalog, item.id), catalog.linkedIds);

/** What holds `part`, what holds that, and so on. A part that starts after `today` displaces none yet. */
export function listHolders(catalog, part, today) {
  const { itemsById } = catalog;
  const period = listPeriods(catalog, part.id).findLast(
    ({ causeId }) => !(itemsById.get(causeId)?.startDate > today),
  );
  const holder = part.retiredAtMs === null && itemsById.get(period?.parentId);
  return holder ? [holder, ...listHolders(catalog, holder, today)] : [];
}

/** `{sinceMs, serviceEntryId, carriedUse}` of the reminder's current interval. */
export function getInterval({ serviceEntries }, reminder) {
  const entry = serviceEntries
    .filter(({ reminderId }) => reminderId === reminder.id)
    .sort((a, b) => a.timeMs - b.timeMs || compareTexts(a.id, b.id))
    .at(-1);
  const serviceEntryId = entry?.id ?? null;
  return {
    sinceMs: entry?.timeMs ?? reminder.createdAtMs,
    serviceEntryId,
    carriedUse:
      reminder.carriedUse?.serviceEntryId === serviceEntryId
        ? reminder.carriedUse
        : { initialKm: 0, initialH: 0 },
  };
}

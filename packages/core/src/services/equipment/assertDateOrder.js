import { getLocalDate } from '@lapwing/shared/calc/localTime.js';
import { listIds } from '@lapwing/shared/collections.js';
import { createItemError } from './catalogLookup.js';

/** `{previous, record}` for each record that `patches` change and that stays live. */
function applyPatches(records, patches = []) {
  return [...new Set(listIds(patches))]
    .map(id => {
      const previous = records.find(record => record.id === id) ?? {};
      const record = Object.assign({}, previous, ...patches.filter(patch => patch.id === id));
      return { previous, record };
    })
    .filter(({ record }) => !record.deleted);
}

/** Refuses a `change` after which an item is serviced or retired before its start date. */
export function assertDateOrder(catalog, change, clock) {
  const isBeforeStart = (timeMs, { startDate }) => getLocalDate(clock, timeMs) < startDate;
  function assertStarted(item, timeMs, code) {
    if (!isBeforeStart(timeMs, item)) return;
    throw createItemError(code, item, `timeMs ${timeMs} is before startDate ${item.startDate}`);
  }

  for (const { previous, record: item } of applyPatches(catalog.items, change.items)) {
    if (item.retiredAtMs && item.retiredAtMs !== previous.retiredAtMs)
      assertStarted(item, item.retiredAtMs, 'equipment_time_before_start');
    if (!(item.startDate > previous.startDate)) continue;
    if (item.retiredAtMs) assertStarted(item, item.retiredAtMs, 'equipment_start_after_retirement');
    for (const entry of catalog.serviceEntries.filter(({ equipmentId }) => equipmentId === item.id))
      assertStarted(item, entry.timeMs, 'equipment_start_after_service');
  }
  for (const { record: entry } of applyPatches(catalog.serviceEntries, change.serviceEntries)) {
    const item = catalog.itemsById.get(entry.equipmentId);
    if (item) assertStarted(item, entry.timeMs, 'equipment_time_before_start');
  }
}

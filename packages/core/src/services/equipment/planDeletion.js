import { listIds } from '@lapwing/shared/collections.js';
import { toUsage } from '@lapwing/shared/equipment/summarizeItem.js';
import { clipRanges } from '@lapwing/shared/equipment/usageRanges.js';
import { union, without } from 'es-toolkit/array';
import { deriveAssembly } from '../../repositories/equipment/catalog.js';
import { readUsageTotals } from '../../repositories/equipment/usage.js';
import { getInterval, listSpans, listUsageRanges } from './catalogLookup.js';
import { planCausedMounts, planDetachment, toDeletion } from './mountPlans.js';

/**
 * The parts that were on a deleted item are still worn. What they lose with it becomes starting usage,
 * and the same holds for the current interval of each of their reminders.
 */
async function planUsageTransfer(database, catalogs, parts) {
  const [catalog] = catalogs;
  const listRanges = (part, sinceMs = 0) =>
    catalogs.map(state => clipRanges(listUsageRanges(state, part), sinceMs));
  const partReads = parts.map(part => ({ part, rangeLists: listRanges(part) }));
  const reminderReads = catalog.reminders.flatMap(reminder => {
    const part = parts.find(({ id }) => id === reminder.equipmentId);
    const interval = getInterval(catalog, reminder);
    return part
      ? { id: reminder.id, ...interval, rangeLists: listRanges(part, interval.sinceMs) }
      : [];
  });
  const getTotals = await readUsageTotals(
    database,
    [...partReads, ...reminderReads].flatMap(({ rangeLists }) => rangeLists),
  );

  function addLostUsage({ initialKm, initialH }, rangeLists) {
    const [before, after] = rangeLists.map(ranges => toUsage(getTotals(ranges)));
    return {
      initialKm: initialKm + before.usedKm - after.usedKm,
      initialH: initialH + before.usedH - after.usedH,
    };
  }
  return {
    items: partReads.map(({ part, rangeLists }) => ({
      id: part.id,
      ...addLostUsage(part, rangeLists),
    })),
    reminders: reminderReads.map(({ id, serviceEntryId, carriedUse, rangeLists }) => ({
      id,
      carriedUse: { serviceEntryId, ...addLostUsage(carriedUse, rangeLists) },
    })),
  };
}

/** The patches by which the rides on a deleted wheelset still do not count for the parts it stood in for. */
function planKeptExceptions(catalog, { id, type }) {
  if (type !== 'wheelset' || !catalog.linkedIds.has(id)) return [];
  const hasException = part =>
    listSpans(catalog, part.id).some(span => span.exceptIds.includes(id));
  return catalog.items
    .filter(part => part.id !== id && hasException(part))
    .map(part => ({ id: part.id, deletedWheelsetIds: union(part.deletedWheelsetIds, [id]) }));
}

/** The patches that delete `item` and the records that belong to it. Other parts keep their history. */
export async function planDeletion(database, catalog, item) {
  const { items, mounts, reminders, serviceEntries } = catalog;
  const isOrphan = ({ equipmentId, partId }) => (equipmentId ?? partId) === item.id;
  const successorPatches = items
    .filter(other => other.predecessorId === item.id)
    .map(({ id }) => ({ id, predecessorId: item.predecessorId }));
  const itemPatches = [...successorPatches, ...planKeptExceptions(catalog, item)];
  const parts = items.filter(part =>
    listSpans(catalog, part.id).some(({ linkedId }) => linkedId === item.id),
  );
  // A restore can bring `item` back, and its parts must not then count the transferred usage twice.
  const mountPatches = [
    ...planCausedMounts(catalog, listIds([item, ...parts])),
    ...planDetachment(catalog, item.id),
  ].filter(patch => !isOrphan(patch));
  const applyPatches = patches => record =>
    Object.assign({}, record, ...patches.filter(({ id }) => id === record.id));
  const nextAssembly = deriveAssembly(without(items, item).map(applyPatches(itemPatches)), [
    ...mounts.map(applyPatches(mountPatches)),
    ...mountPatches.filter(({ partId }) => partId),
  ]);
  const transfer = await planUsageTransfer(
    database,
    [catalog, { ...catalog, ...nextAssembly }],
    parts,
  );
  return {
    items: [toDeletion(item), ...itemPatches, ...transfer.items],
    mounts: [...mounts.filter(isOrphan).map(toDeletion), ...mountPatches],
    reminders: [...reminders.filter(isOrphan).map(toDeletion), ...transfer.reminders],
    serviceEntries: serviceEntries.filter(isOrphan).map(toDeletion),
  };
}

import { listIds } from '@lapwing/shared/collections.js';
import { toUsage } from '@lapwing/shared/equipment/summarizeItem.js';
import { clipRanges } from '@lapwing/shared/equipment/usageRanges.js';
import { without } from 'es-toolkit/array';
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

/** The patches that delete `item` and the records that belong to it. Other parts keep their history. */
export async function planDeletion(database, catalog, item) {
  const { items, mounts, reminders, serviceEntries } = catalog;
  const isOrphan = ({ equipmentId, partId }) => (equipmentId ?? partId) === item.id;
  const successorPatches = items
    .filter(other => other.predecessorId === item.id)
    .map(({ id }) => ({ id, predecessorId: item.predecessorId }));
  const parts = items.filter(part =>
    listSpans(catalog, part.id).some(({ linkedId }) => linkedId === item.id),
  );
  // A restore can bring `item` back, and its parts must not then count the transferred usage twice.
  const mountPatches = [
    ...planCausedMounts(catalog, listIds([item, ...parts])),
    ...planDetachment(catalog, item.id),
  ].filter(patch => !isOrphan(patch));
  const applyPatch = patches => record => ({
    ...record,
    ...patches.find(({ id }) => id === record.id),
  });
  const nextAssembly = deriveAssembly(without(items, item).map(applyPatch(successorPatches)), [
    ...mounts.map(applyPatch(mountPatches)),
    ...mountPatches.filter(({ partId }) => partId),
  ]);
  const transfer = await planUsageTransfer(
    database,
    [catalog, { ...catalog, ...nextAssembly }],
    parts,
  );
  return {
    items: [toDeletion(item), ...successorPatches, ...transfer.items],
    mounts: [...mounts.filter(isOrphan).map(toDeletion), ...mountPatches],
    reminders: [...reminders.filter(isOrphan).map(toDeletion), ...transfer.reminders],
    serviceEntries: serviceEntries.filter(isOrphan).map(toDeletion),
  };
}

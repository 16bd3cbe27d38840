import { toUsage } from '@lapwing/shared/equipment/summarizeItem.js';
import { buildUsageRanges } from '@lapwing/shared/equipment/usageRanges.js';
import { readUsageTotals } from '../../repositories/equipment/usage.js';
import { listPeriods } from './catalogLookup.js';

const toDeletion = ({ id }) => ({ id, deleted: true });

// A deleted bike loses its links, but its parts are still worn: that use becomes starting usage.
async function planUsageTransfer(database, catalog, isDeleted) {
  const isOnDeletedBike = period => isDeleted(period.bikeId);
  const transfers = catalog.items
    .map(part => ({ part, periods: listPeriods(catalog, part.id) }))
    .filter(({ part, periods }) => !isDeleted(part.id) && periods.some(isOnDeletedBike))
    .map(({ part, periods }) => {
      const keptPeriods = periods.filter(period => !isOnDeletedBike(period));
      return { part, rangeLists: [periods, keptPeriods].map(list => buildUsageRanges(part, list)) };
    });
  const getTotals = await readUsageTotals(
    database,
    transfers.flatMap(({ rangeLists }) => rangeLists),
  );
  return transfers.map(({ part, rangeLists: [allRanges, keptRanges] }) => {
    const total = toUsage(getTotals(allRanges), part);
    const kept = toUsage(getTotals(keptRanges));
    return {
      id: part.id,
      initialKm: total.usedKm - kept.usedKm,
      initialH: total.usedH - kept.usedH,
    };
  });
}

/** The patches that delete the items with `equipmentIds` and the records that belong to them. */
export async function planDeletion(database, catalog, equipmentIds) {
  const { items, periods, reminders, serviceEntries } = catalog;
  const isDeleted = id => equipmentIds.includes(id);
  const isOrphan = record => isDeleted(record.equipmentId);
  const skipPredecessor = ({ id, predecessorId }) => ({
    id,
    predecessorId: items.find(item => item.id === predecessorId)?.predecessorId ?? null,
  });
  return {
    items: [
      ...items.filter(({ id }) => isDeleted(id)).map(toDeletion),
      ...items.filter(item => isDeleted(item.predecessorId)).map(skipPredecessor),
      ...(await planUsageTransfer(database, catalog, isDeleted)),
    ],
    mounts: [
      ...periods.filter(period => isDeleted(period.partId)).map(toDeletion),
      ...periods.filter(period => isDeleted(period.bikeId)).map(({ id }) => ({ id, bikeId: null })),
    ],
    reminders: reminders.filter(isOrphan).map(toDeletion),
    serviceEntries: serviceEntries.filter(isOrphan).map(toDeletion),
  };
}

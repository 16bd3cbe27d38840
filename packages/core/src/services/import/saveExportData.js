import { toLocalDate } from '@lapwing/shared/calc/localTime.js';
import { aggregateDailySamples } from '@lapwing/shared/health/dailySamples.js';

/** Stores an export's equipment and gives each item its `id`. An item starts with its first use. */
export async function saveEquipment({ equipmentStore, clock }, run, { equipment, listings }) {
  if (equipment.length === 0) return;
  const firstUseTimesMs = new Map(equipment.map(item => [item, clock.getTimeMs()]));
  for (const { equipment: items = [], startTimeMs } of listings) {
    for (const item of items) {
      if (startTimeMs > 0 && startTimeMs < firstUseTimesMs.get(item))
        firstUseTimesMs.set(item, startTimeMs);
    }
  }
  const getFirstUseDate = timeMs => toLocalDate(timeMs, clock.getUtcOffsetS(timeMs));
  const storedItems = await equipmentStore.importItems(
    equipment.map(item => ({
      limitKm: null,
      retired: false,
      ...item,
      startDate: item.startDate ?? getFirstUseDate(firstUseTimesMs.get(item)),
    })),
  );
  equipment.forEach((item, index) => (item.id = storedItems[index].id));

  const newIds = [...new Set(storedItems.filter(({ isNew }) => isNew).map(({ id }) => id))];
  run.counts.equipmentCount += newIds.length;
  if (newIds.length > 0) run.addUndoStep(() => equipmentStore.deleteItems(newIds));
}

export async function saveReadings({ healthSampleStore, clock }, run, readings) {
  if (readings.length === 0) return;
  const samples = aggregateDailySamples(readings, timeMs => clock.getUtcOffsetS(timeMs));
  const sampleIds = await healthSampleStore.addMissingSamples(samples);
  run.counts.sampleCount += sampleIds.length;
  if (sampleIds.length > 0) run.addUndoStep(() => healthSampleStore.deleteSamples(sampleIds));
}

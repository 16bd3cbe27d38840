import { resolveEquipment } from '@lapwing/shared/archives/exportEquipment.js';
import { aggregateDailySamples } from '@lapwing/shared/health/dailySamples.js';

/** Stores an export's equipment and gives each item its `id` and `isNew`. */
export async function saveEquipment({ equipmentStore, clock }, run, contents) {
  const { equipment } = contents;
  if (equipment.length === 0) return;
  const storedItems = await equipmentStore.importItems(
    resolveEquipment(contents, clock),
    run.batch,
  );
  equipment.forEach((item, index) => Object.assign(item, storedItems[index]));

  const newIds = [...new Set(storedItems.filter(({ isNew }) => isNew).map(({ id }) => id))];
  run.counts.equipmentCount += newIds.length;
}

export async function saveDefaults({ equipmentStore }, run, equipment) {
  const items = equipment.filter(item => item.isNew && item.defaultFor?.length > 0);
  if (items.length === 0) return;
  // The export's own activities without gear must not get these defaults.
  await run.flushDrafts();
  // The narrower default goes first: the bike for Virtual Ride before the bike for every ride.
  await equipmentStore.importDefaults(
    items.sort((a, b) => a.defaultFor.length - b.defaultFor.length),
  );
}

export async function saveReadings({ healthSampleStore, clock }, run, readingsByMonth) {
  for (const readings of readingsByMonth.values()) {
    const samples = aggregateDailySamples(readings, clock.getUtcOffsetS);
    run.counts.sampleCount += (
      await healthSampleStore.addMissingSamples(samples, run.batch)
    ).length;
    await run.yieldIfDue();
  }
}

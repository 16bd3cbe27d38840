import { getLocalDate } from '@lapwing/shared/calc/localTime.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { aggregateDailySamples } from '@lapwing/shared/health/dailySamples.js';

const MAX_IDLE_MS = 365 * MILLISECONDS_PER_DAY;

/** For each item that has dated activities, the `{firstMs, lastMs}` of their start times. */
function findUsagePeriods(listings) {
  const periodsByItem = new Map();
  for (const { equipment = [], startTimeMs } of listings) {
    if (!(startTimeMs > 0)) continue;
    for (const item of equipment) {
      const { firstMs = Infinity, lastMs = 0 } = periodsByItem.get(item) ?? {};
      periodsByItem.set(item, {
        firstMs: Math.min(firstMs, startTimeMs),
        lastMs: Math.max(lastMs, startTimeMs),
      });
    }
  }
  return periodsByItem;
}

/**
 * Stores an export's equipment and gives each item its `id` and `isNew`. An item starts with its
 * first use, and a retired one ends a day after its last.
 */
export async function saveEquipment({ equipmentStore, clock }, run, { equipment, listings }) {
  if (equipment.length === 0) return;
  const nowMs = clock.getTimeMs();
  const periodsByItem = findUsagePeriods(listings);
  const latestMs = listings.reduce(
    (timeMs, listing) => Math.max(timeMs, listing.startTimeMs || 0),
    0,
  );

  function describeItem(item) {
    const { firstMs = nowMs, lastMs = nowMs } = periodsByItem.get(item) ?? {};
    // Strava's export does not say which gear is retired.
    const isRetired = item.retired ?? Math.min(latestMs, nowMs) - lastMs > MAX_IDLE_MS;
    return {
      ...item,
      startDate: item.startDate ?? getLocalDate(clock, firstMs),
      retiredAtMs: isRetired ? Math.min(lastMs + MILLISECONDS_PER_DAY, nowMs) : null,
    };
  }

  const storedItems = await equipmentStore.importItems(equipment.map(describeItem), run.batch);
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

export async function saveReadings({ healthSampleStore, clock }, run, readings) {
  if (readings.length === 0) return;
  const samples = aggregateDailySamples(readings, clock.getUtcOffsetS);
  const sampleIds = await healthSampleStore.addMissingSamples(samples, run.batch);
  run.counts.sampleCount += sampleIds.length;
}

import { getLocalDate } from '@lapwing/shared/calc/localTime.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { aggregateDailySamples } from '@lapwing/shared/health/dailySamples.js';

const WINDOW_MS = 90 * MILLISECONDS_PER_DAY;
// A date's value needs all of its readings, in any time zone, and the night before it.
const MARGIN_MS = 3 * MILLISECONDS_PER_DAY;

/** Stores the samples of every local date from `startMs` to `endMs`. Resolves how many changed. */
export async function importDailySamples(context, { startMs, endMs }, isCancelled) {
  const { adapters, clock, healthSampleStore } = context;
  let changedCount = 0;
  for (let lastMs = endMs; lastMs >= startMs && !isCancelled(); lastMs -= WINDOW_MS) {
    const firstMs = Math.max(startMs, lastMs - WINDOW_MS);
    const readings = await adapters.healthStore.readDailyReadings({
      startMs: firstMs - MARGIN_MS,
      endMs: lastMs + MARGIN_MS,
    });
    const [firstDate, lastDate] = [getLocalDate(clock, firstMs), getLocalDate(clock, lastMs)];
    const changedIds = await healthSampleStore.saveSamples(
      aggregateDailySamples(readings, clock.getUtcOffsetS).filter(
        ({ date }) => date >= firstDate && date <= lastDate,
      ),
    );
    changedCount += changedIds.length;
  }
  return changedCount;
}

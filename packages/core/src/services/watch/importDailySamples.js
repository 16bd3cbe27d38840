import { getDayStartMs, getLocalDate } from '@lapwing/shared/calc/localTime.js';
import { groupBy, listIds } from '@lapwing/shared/collections.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import {
  aggregateDailySamples,
  getReadingDate,
  getSampleId,
} from '@lapwing/shared/health/dailySamples.js';
import { difference, intersection } from 'es-toolkit/array';
import {
  buildSampleWriteStatements,
  readServiceSampleIds,
} from '../../repositories/connections/serviceData.js';
import {
  buildReadingInsertStatements,
  deleteReadingRows,
  readReadingRows,
} from '../../repositories/healthSamples.js';

// The owner, in `service_samples`, of the samples that the health store's readings have set.
const SERVICE_ID = 'healthStore';
const WINDOW_MS = 90 * MILLISECONDS_PER_DAY;
// A date's value needs all of its readings, in any time zone, and the night before it.
const MARGIN_MS = 3 * MILLISECONDS_PER_DAY;

async function importWindow({ adapters, clock, database, healthSampleStore }, firstMs, lastMs) {
  const readings = await adapters.healthStore.readDailyReadings({
    startMs: firstMs - MARGIN_MS,
    endMs: lastMs + MARGIN_MS,
  });
  const [firstDate, lastDate] = [getLocalDate(clock, firstMs), getLocalDate(clock, lastMs)];
  const isInWindow = ({ date }) => date >= firstDate && date <= lastDate;
  const rows = readings.map(reading => ({
    id: reading.id,
    date: getReadingDate(reading, clock.getUtcOffsetS),
    type: reading.type,
  }));
  const samples = aggregateDailySamples(readings, clock.getUtcOffsetS).filter(isInWindow);
  const changedIds = await healthSampleStore.saveSamples(samples);
  const statements = [
    ...buildReadingInsertStatements(rows.filter(isInWindow)),
    ...buildSampleWriteStatements(SERVICE_ID, changedIds),
  ];
  if (statements.length > 0) await database.executeBatch(statements);
  return { samples, changedIds };
}

/** Stores the samples of every local date from `startMs` to `endMs`. Resolves how many changed. */
export async function importDailySamples(dependencies, { startMs, endMs }, isCancelled) {
  let changedCount = 0;
  for (let lastMs = endMs; lastMs >= startMs && !isCancelled(); lastMs -= WINDOW_MS) {
    const firstMs = Math.max(startMs, lastMs - WINDOW_MS);
    changedCount += (await importWindow(dependencies, firstMs, lastMs)).changedIds.length;
  }
  return changedCount;
}

/**
 * Recomputes the samples derived from the readings with `deletedIds`, and deletes those left
 * without a reading, unless another source set their value. An absent reading alone proves nothing,
 * since iOS shows a denied type as empty.
 */
export async function applyReadingDeletions(dependencies, deletedIds) {
  const { clock, database, healthSampleStore } = dependencies;
  const deletedRows = await readReadingRows(database, deletedIds);
  const rowsByMonth = groupBy(deletedRows, ({ date }) => date.slice(0, 7));
  for (const rows of rowsByMonth.values()) {
    const timesMs = rows.map(({ date }) => getDayStartMs(date, clock.getUtcOffsetS));
    const { samples } = await importWindow(
      dependencies,
      Math.min(...timesMs),
      Math.max(...timesMs),
    );
    const emptyIds = difference(rows.map(getSampleId), samples.map(getSampleId));
    const ownIds = await readServiceSampleIds(database, SERVICE_ID);
    await healthSampleStore.deleteSamples(intersection(ownIds, emptyIds));
    await deleteReadingRows(database, listIds(rows));
  }
}

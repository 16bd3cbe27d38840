import {
  buildSampleWriteStatements,
  readServiceSampleIds,
} from '@lapwing/core/repositories/connections/serviceData.js';
import { toLocalDate } from '@lapwing/shared/calc/localTime.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { aggregateDailySamples, getSampleId } from '@lapwing/shared/health/dailySamples.js';

// Garmin and Suunto answer for at most 28 dates at a time.
const PERIOD_MS = 27 * MILLISECONDS_PER_DAY;
// A watch can upload a night's sleep days later.
const OVERLAP_MS = 14 * MILLISECONDS_PER_DAY;

const toDate = timeMs => toLocalDate(timeMs, 0);

/** A service may revise its own value for a date, but never replaces that of another source. */
async function saveSamples({ database, healthSampleStore }, serviceId, samples) {
  const ownIds = new Set(await readServiceSampleIds(database, serviceId));
  const revisedSamples = samples.filter(sample => ownIds.has(getSampleId(sample)));
  return [
    ...(await healthSampleStore.saveSamples(revisedSamples)),
    ...(await healthSampleStore.addMissingSamples(samples)),
  ];
}

/** Imports a source's daily values since its last import or, the first time, those of one period. */
export async function importHealthSamples(dependencies, { account, stateStore, task }, source) {
  const { clock } = dependencies;
  const serviceId = account.connector.id;
  // The user's date can be a day ahead of UTC.
  const endMs = clock.getTimeMs() + MILLISECONDS_PER_DAY;
  // Release 1 kept one cursor for all sources.
  const { healthCursors = {}, healthReadUntilMs = Infinity } = await stateStore.readState();
  const readUntilMs = healthCursors[source.kind] ?? healthReadUntilMs;
  let fromMs = Math.min(readUntilMs - OVERLAP_MS, endMs - PERIOD_MS);

  while (!task.isCancelled()) {
    const toMs = Math.min(fromMs + PERIOD_MS, endMs);
    const period = { fromMs, toMs, fromDate: toDate(fromMs), toDate: toDate(toMs) };
    const readings = await source.listReadings(account, period);
    // The period can hold only a part of its first night.
    const samples = aggregateDailySamples(readings?.flat() ?? [], clock.getUtcOffsetS).filter(
      ({ date }) => date > toDate(fromMs + MILLISECONDS_PER_DAY),
    );
    const sampleIds = await saveSamples(dependencies, serviceId, samples);
    await stateStore.updateState(
      { healthCursors: { ...healthCursors, [source.kind]: toMs } },
      buildSampleWriteStatements(serviceId, sampleIds),
    );
    if (toMs === endMs) return;
    fromMs = toMs - OVERLAP_MS;
  }
}

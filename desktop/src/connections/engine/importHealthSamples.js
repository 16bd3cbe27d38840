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

/** Imports the daily values since the last import or, the first time, those of one period. */
export async function importHealthSamples(dependencies, { account, stateStore, task }) {
  const { clock } = dependencies;
  const { connector } = account;
  if (!connector.listReadings) return;
  // The user's date can be a day ahead of UTC.
  const endMs = clock.getTimeMs() + MILLISECONDS_PER_DAY;
  const { healthReadUntilMs = Infinity } = await stateStore.readState();
  let fromMs = Math.min(healthReadUntilMs - OVERLAP_MS, endMs - PERIOD_MS);

  while (!task.isCancelled()) {
    const toMs = Math.min(fromMs + PERIOD_MS, endMs);
    const period = { fromMs, toMs, fromDate: toDate(fromMs), toDate: toDate(toMs) };
    const readings = await connector.listReadings(account, period);
    // The period can hold only a part of its first night.
    const samples = aggregateDailySamples(readings, clock.getUtcOffsetS).filter(
      ({ date }) => date > toDate(fromMs + MILLISECONDS_PER_DAY),
    );
    const sampleIds = await saveSamples(dependencies, connector.id, samples);
    await stateStore.updateState(
      { healthReadUntilMs: toMs },
      buildSampleWriteStatements(connector.id, sampleIds),
    );
    if (toMs === endMs) return;
    fromMs = toMs - OVERLAP_MS;
  }
}

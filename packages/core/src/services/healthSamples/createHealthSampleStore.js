import { hasPlausibleValue } from '@lapwing/shared/health/dailySamples.js';
import {
  healthSampleQuerySchema,
  healthSamplesSchema,
} from '@lapwing/shared/schemas/healthSample.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { healthSampleTable, readHealthSamples } from '../../repositories/healthSamples.js';

// Every device derives the same id, so sync keeps one value for each date and type.
const toEntry = sample => [`${sample.type}:${sample.date}`, sample];

/** Daily health values, `{date, type, value}`, from the health store, archives and connectors. */
export function createHealthSampleStore(runtime) {
  const { database, recordTables, runExclusive, createVersion, commit } = runtime;
  recordTables.push(healthSampleTable);

  async function writeChangedSamples(samplesById) {
    const storedRecords = await healthSampleTable.readByIds(database, [...samplesById.keys()]);
    const storedById = new Map(storedRecords.map(record => [record.id, record]));
    const records = [...samplesById].flatMap(([id, sample]) => {
      const stored = storedById.get(id);
      if (stored && !stored.deleted && stored.value === sample.value) return [];
      return { id, ...sample, ...createVersion(stored), deleted: false };
    });
    if (records.length > 0) {
      const statements = healthSampleTable.buildWriteStatements(records);
      await commit(statements, { topics: [healthSampleTable.topic] });
    }
    return records.length;
  }

  return {
    /**
     * Replaces the value of each date and type, leaving out implausible values. Resolves the number
     * of values that changed. It takes `runExclusive`, which the caller must not hold.
     */
    async saveSamples(samples) {
      const validSamples = parseInput(healthSamplesSchema, samples).filter(hasPlausibleValue);
      return runExclusive(() => writeChangedSamples(new Map(validSamples.map(toEntry))));
    },

    /** The samples that match `{types?, fromDate?, toDate?}`, in date order. Dates are inclusive. */
    listSamples: async query =>
      readHealthSamples(database, parseInput(healthSampleQuerySchema, query)),
  };
}

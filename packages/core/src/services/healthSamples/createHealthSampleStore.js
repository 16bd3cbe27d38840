import { indexById, listIds } from '@lapwing/shared/collections.js';
import { getSampleId, hasPlausibleValue } from '@lapwing/shared/health/dailySamples.js';
import {
  healthSampleQuerySchema,
  healthSampleSchema,
} from '@lapwing/shared/schemas/healthSample.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { healthSampleTable, readHealthSamples } from '../../repositories/healthSamples.js';

/** Daily health values, `{date, type, value}`, from the health store, archives and connectors. */
export function createHealthSampleStore(runtime) {
  const { database, recordTables, runExclusive, createVersion, commitRecords } = runtime;
  recordTables.push(healthSampleTable);

  async function writeRecords(records) {
    if (records.length > 0) await commitRecords(healthSampleTable, records);
    return listIds(records);
  }

  async function writeSamples(samples, isKept) {
    const validSamples = parseInput(healthSampleSchema.array(), samples).filter(hasPlausibleValue);
    const samplesById = new Map(validSamples.map(sample => [getSampleId(sample), sample]));
    const storedRecords = await healthSampleTable.readByIds(database, [...samplesById.keys()]);
    const storedById = indexById(storedRecords);
    return writeRecords(
      [...samplesById].flatMap(([id, sample]) => {
        const stored = storedById.get(id);
        if (stored && !stored.deleted && isKept(stored, sample)) return [];
        return { id, ...sample, ...createVersion(stored), deleted: false };
      }),
    );
  }

  async function deleteSamples(sampleIds) {
    const records = await healthSampleTable.readByIds(database, sampleIds);
    return writeRecords(
      records.map(record => ({ ...record, ...createVersion(record), deleted: true })),
    );
  }

  // Each write leaves out implausible values and resolves the ids of the samples that it changed.
  return {
    saveSamples: samples =>
      runExclusive(() => writeSamples(samples, (stored, { value }) => stored.value === value)),
    /** A date that already has a value of the sample's type keeps it. */
    addMissingSamples: samples => runExclusive(() => writeSamples(samples, () => true)),
    deleteSamples: sampleIds => runExclusive(() => deleteSamples(sampleIds)),

    /** The samples that match `{types?, fromDate?, toDate?}`, in date order. Dates are inclusive. */
    listSamples: async query =>
      readHealthSamples(database, parseInput(healthSampleQuerySchema, query)),
  };
}

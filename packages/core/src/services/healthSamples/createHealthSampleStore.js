import { indexById, listIds } from '@lapwing/shared/collections.js';
import { getSampleId, hasPlausibleValue } from '@lapwing/shared/health/dailySamples.js';
import {
  healthSampleQuerySchema,
  healthSampleSchema,
} from '@lapwing/shared/schemas/healthSample.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { healthSampleTable, readHealthSamples } from '../../repositories/healthSamples.js';

/** Daily health values, `{date, type, value}`, from the health store, archives and connectors. */
export function createHealthSampleStore({ database, recordStore }) {
  const writeSamples = (samples, isKept, batch) =>
    recordStore.runTransaction(async transaction => {
      const validSamples = parseInput(healthSampleSchema.array(), samples).filter(
        hasPlausibleValue,
      );
      const patchesById = indexById(
        validSamples.map(sample => ({ id: getSampleId(sample), ...sample })),
      );
      for (const stored of await healthSampleTable.readByIds(database, [...patchesById.keys()]))
        if (isKept(stored, patchesById.get(stored.id))) patchesById.delete(stored.id);
      const patches = [...patchesById.values()];
      await transaction.writePatches(healthSampleTable, patches, { isEdit: false, batch });
      return listIds(patches);
    });

  // Each write leaves out implausible values and resolves the ids of the samples that it changed.
  return {
    saveSamples: samples => writeSamples(samples, (stored, { value }) => stored.value === value),
    /** A date that already has a value of the sample's type keeps it. `batch` is optional. */
    addMissingSamples: (samples, batch) => writeSamples(samples, () => true, batch),

    deleteSamples: sampleIds =>
      recordStore.writePatches(
        healthSampleTable,
        sampleIds.map(id => ({ id, deleted: true })),
        { isImmediate: true },
      ),

    /** The samples that match `{types?, fromDate?, toDate?}`, in date order. Dates are inclusive. */
    listSamples: async query =>
      readHealthSamples(database, parseInput(healthSampleQuerySchema, query)),
  };
}

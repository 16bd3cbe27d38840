// Which activities and health samples came from a service's API.
import { listIds } from '@lapwing/shared/collections.js';
import { buildStatementsForIds } from '../../db/statements.js';

export const buildApiSourceId = (serviceId, ...parts) => ['api', serviceId, ...parts].join(':');

/** The ids of the sources that have an origin key from the service's API. */
export async function readServiceSourceIds(database, serviceId) {
  const sql = `SELECT DISTINCT id FROM source_keys CROSS JOIN sources ON id = sourceId WHERE key GLOB ?`;
  return listIds(await database.queryRows(sql, [buildApiSourceId(serviceId, '*')]));
}

/** The live samples that still hold the value that the service wrote. */
export async function readServiceSampleIds(database, serviceId) {
  const sql = `SELECT id FROM service_samples
    CROSS JOIN health_samples ON id = sampleId AND health_samples.value = service_samples.value
    WHERE serviceId = ?`;
  return listIds(await database.queryRows(sql, [serviceId]));
}

export const buildSampleWriteStatements = (serviceId, sampleIds) =>
  buildStatementsForIds(
    sampleIds,
    placeholders => `INSERT OR REPLACE INTO service_samples (sampleId, serviceId, value)
      SELECT id, ?, value FROM health_samples WHERE id IN (${placeholders})`,
    [serviceId],
  );

/** Clears the service's import log, so that connecting again imports every item. */
export const buildServiceResetStatement = serviceId => ({
  sql: 'DELETE FROM service_items WHERE serviceId = ?',
  params: [serviceId],
});

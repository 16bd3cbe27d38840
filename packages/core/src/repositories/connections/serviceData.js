// Which activities and health samples came from a service's API.
import { listIds } from '@lapwing/shared/collections.js';
import { buildInsertStatements, buildStatementsForIds } from '../../db/statements.js';

export const buildApiSourceId = (serviceId, ...parts) => ['api', serviceId, ...parts].join(':');

/** The live activities that the service's API alone has delivered. */
export async function readServiceActivityIds(database, serviceId) {
  const pattern = buildApiSourceId(serviceId, '*');
  const sql = `SELECT id FROM activities
    WHERE id IN (SELECT activityId FROM activity_sources WHERE sourceId GLOB ?)
      AND deleted = 0 AND source = 'file' AND NOT EXISTS (
        SELECT 1 FROM activity_sources WHERE activityId = id AND sourceId NOT GLOB ?)`;
  return listIds(await database.queryRows(sql, [pattern, pattern]));
}

/** The live samples that still hold the value that the service wrote. */
export async function readServiceSampleIds(database, serviceId) {
  const sql = `SELECT id FROM service_samples
    CROSS JOIN health_samples ON id = sampleId AND health_samples.value = service_samples.value
    WHERE serviceId = ? AND deleted = 0`;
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
export function buildServiceResetStatements(serviceId, deletedActivityIds) {
  const rows = deletedActivityIds.map(activityId => ({ activityId }));
  return [
    { sql: 'DELETE FROM service_items WHERE serviceId = ?', params: [serviceId] },
    ...buildInsertStatements('restorable_activities', rows, { onConflict: 'IGNORE' }),
  ];
}

/** An activity that has been restored has source ids again, and then stays deleted like any other. */
export async function readRestorableIds(database) {
  const sql = `SELECT activityId FROM restorable_activities
    WHERE activityId NOT IN (SELECT activityId FROM activity_sources)`;
  return new Set((await database.queryRows(sql, [])).map(({ activityId }) => activityId));
}

// An item is `{itemId, listing}`: one activity in a service's list.
import { buildInsertStatements, queryRowsForIds } from '../../db/statements.js';

/** The error of an item that is stored without its track, and stays queued for that. */
export const TRACK_REFUSAL = { code: 'track_refused' };
const TRACK_REFUSAL_SQL = `'${JSON.stringify(TRACK_REFUSAL)}'`;

/** An account archive gives an activity the origin key `<serviceId>:<itemId>`. */
async function readArchivedItemIds(database, serviceId, itemIds) {
  const prefix = `${serviceId}:`;
  const rows = await queryRowsForIds(
    database,
    itemIds.map(itemId => prefix + itemId),
    placeholders => `SELECT key FROM source_keys WHERE key IN (${placeholders})`,
  );
  return new Set(rows.map(({ key }) => key.slice(prefix.length)));
}

/** The statements that queue those of `items` that neither the API nor an archive has delivered. */
export async function planItemStatements(database, serviceId, items) {
  const itemIds = items.map(({ itemId }) => itemId);
  const archivedIds = await readArchivedItemIds(database, serviceId, itemIds);
  const storedRows = await queryRowsForIds(
    database,
    itemIds,
    placeholders =>
      `SELECT * FROM service_items WHERE serviceId = ? AND itemId IN (${placeholders})`,
    [serviceId],
  );
  const rowsById = new Map(storedRows.map(row => [row.itemId, row]));
  const rows = items
    .filter(({ itemId }) => !archivedIds.has(itemId) && rowsById.get(itemId)?.listing !== null)
    .map(({ itemId, listing }) => {
      const { attemptCount = 0, error = null } = rowsById.get(itemId) ?? {};
      return { serviceId, itemId, listing: JSON.stringify(listing), attemptCount, error };
    });
  return buildInsertStatements('service_items', rows, { onConflict: 'REPLACE' });
}

/** The queued items in list order. Those that have failed come last. */
export async function readQueuedItems(database, serviceId) {
  const sql = `SELECT itemId, listing, attemptCount, error IS ${TRACK_REFUSAL_SQL} AS isTrackRefused
    FROM service_items WHERE serviceId = ? AND listing IS NOT NULL ORDER BY attemptCount, rowid`;
  const rows = await database.queryRows(sql, [serviceId]);
  return rows.map(row => ({ ...row, listing: JSON.parse(row.listing) }));
}

/** `itemError` is the error of one of the `failedCount` items. */
export async function summarizeQueue(database, serviceId) {
  const failureSql = `NULLIF(error, ${TRACK_REFUSAL_SQL})`;
  const sql = `SELECT COUNT(*) - COUNT(error) AS queuedCount,
    COUNT(CASE error WHEN ${TRACK_REFUSAL_SQL} THEN 1 END) AS refusedTrackCount,
    COUNT(${failureSql}) AS failedCount, MAX(${failureSql}) AS itemError
    FROM service_items WHERE serviceId = ? AND listing IS NOT NULL`;
  const [row] = await database.queryRows(sql, [serviceId]);
  return { ...row, itemError: JSON.parse(row.itemError) };
}

export const buildItemImportedStatement = (serviceId, itemId) => ({
  sql: 'UPDATE service_items SET listing = NULL, error = NULL WHERE serviceId = ? AND itemId = ?',
  params: [serviceId, itemId],
});

export const buildItemFailedStatement = (serviceId, itemId, error) => ({
  sql: `UPDATE service_items SET attemptCount = attemptCount + 1, error = ?
    WHERE serviceId = ? AND itemId = ?`,
  params: [JSON.stringify(error), serviceId, itemId],
});

export const buildQueueClearStatement = serviceId => ({
  sql: 'DELETE FROM service_items WHERE serviceId = ? AND listing IS NOT NULL',
  params: [serviceId],
});

import { readActivities } from '@lapwing/core/repositories/activities.js';
import { RECORD_TABLES } from '@lapwing/core/repositories/recordTables.js';

const LIVE_TRACK_IDS_SQL = `SELECT trackId FROM sources
  JOIN records ON tableName = 'sources' AND records.id = sources.id WHERE deletedAtMs IS NULL`;

const TRACK_QUERIES = {
  trackChunks: `SELECT trackId, chunkIndex, data FROM track_chunks
    WHERE trackId IN (${LIVE_TRACK_IDS_SQL}) ORDER BY 1, 2`,
  laps: `SELECT activity_laps.* FROM activities JOIN activity_laps ON activityId = id
    WHERE deleted = 0 ORDER BY activityId, lapIndex`,
};

/** The live activities and every live record that syncs, by table name, for comparing two devices. */
export async function readLibrary({ database }) {
  const queryRows = sql => database.queryRows(sql, []);
  const sortById = records => records.sort((a, b) => a.id.localeCompare(b.id));
  const rows = await queryRows('SELECT id FROM activities WHERE deleted = 0');
  const library = {
    activities: sortById(
      await readActivities(
        database,
        rows.map(({ id }) => id),
      ),
    ),
  };
  for (const [name, sql] of Object.entries(TRACK_QUERIES)) library[name] = await queryRows(sql);
  for (const { tableName, readAll } of RECORD_TABLES.filter(table => table.readAll))
    library[tableName] = sortById(await readAll(database));
  return library;
}

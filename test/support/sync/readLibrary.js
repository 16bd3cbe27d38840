import { readActivityRecords } from '@lapwing/core/repositories/activityRecords.js';

const SYNCED_TABLES_SQL = `SELECT tbl_name AS tableName FROM sqlite_master
  WHERE type = 'index' AND name = tbl_name || '_change' AND tbl_name <> 'activities'`;

const TRACK_QUERIES = {
  trackChunks: `SELECT activityId, chunkIndex, data FROM activities
    JOIN activity_details ON activityId = id JOIN track_chunks USING (trackId)
    WHERE deleted = 0 AND isOverview = 0 ORDER BY 1, 2`,
  laps: `SELECT activityId, laps.* FROM activities
    JOIN activity_details ON activityId = id JOIN laps USING (trackId)
    WHERE deleted = 0 ORDER BY activityId, lapIndex`,
};

/** Every live record that syncs, by table name, for comparing two devices. */
export async function readLibrary({ database }) {
  const queryRows = sql => database.queryRows(sql, []);
  const readLiveRows = (columns, tableName) =>
    queryRows(`SELECT ${columns} FROM ${tableName} WHERE deleted = 0 ORDER BY id`);
  const activityIds = (await readLiveRows('id', 'activities')).map(({ id }) => id);
  const activities = await readActivityRecords(database, activityIds);
  const library = { activities: activities.sort((a, b) => a.id.localeCompare(b.id)) };
  for (const [name, sql] of Object.entries(TRACK_QUERIES)) library[name] = await queryRows(sql);
  for (const { tableName } of await queryRows(SYNCED_TABLES_SQL)) {
    library[tableName] = (await readLiveRows('*', tableName)).map(row => ({
      ...row,
      changeSeq: null,
    }));
  }
  return library;
}

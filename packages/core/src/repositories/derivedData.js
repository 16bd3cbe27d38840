import {
  computeRecordBests,
  computeRecordZoneTimes,
} from '@lapwing/shared/activity/derivedData.js';
import {
  buildTrackOverview,
  MAX_UNREDUCED_POINT_COUNT,
} from '@lapwing/shared/chart/trackOverview.js';
import { defineSteps } from '@lapwing/shared/steps.js';
import { buildBreakFlags } from '@lapwing/shared/track/pauses.js';
import { decodeChunks, encodeChunks } from '@lapwing/shared/track/trackCodec.js';

// The derived rows of a deleted activity stay until its purge, so that a restore recomputes nothing.
// Excluding those activities lets a query read a ranking index alone.
export const IS_LIVE_SQL =
  'activityId NOT IN (SELECT id FROM activities INDEXED BY activities_deleted WHERE deleted = 1)';

export const ZONE_COLUMNS = ['zone1S', 'zone2S', 'zone3S', 'zone4S', 'zone5S'];

export async function readBests(database, activityId) {
  // Longer distances take longer and longer durations have less power, so this is size order.
  const sql = `SELECT kind, key, value FROM bests WHERE activityId = ?
    ORDER BY kind, CASE kind WHEN 'distance' THEN value ELSE -value END, length(key), key`;
  return (await database.queryRows(sql, [activityId])).map(({ kind, key, value }) => ({
    activityId,
    kind,
    key,
    [kind === 'distance' ? 'valueS' : 'valueW']: value,
  }));
}

export const buildBestRows = defineSteps(function* (activity, { series }) {
  const bests = yield* computeRecordBests.inSteps(activity, series);
  return bests.map(({ kind, key, valueS, valueW }) => ({ kind, key, value: valueS ?? valueW }));
});

export async function readZoneTimes(database, activityId) {
  const sql = 'SELECT * FROM zone_times WHERE activityId = ? ORDER BY metric';
  return (await database.queryRows(sql, [activityId])).map(row => ({
    metric: row.metric,
    timesS: ZONE_COLUMNS.map(column => row[column]),
  }));
}

export const buildZoneTimeRows = defineSteps(function* (activity, { series }, { history }) {
  const zoneTimes = yield* computeRecordZoneTimes.inSteps(activity, series, history);
  return zoneTimes.map(({ metric, timesS }) => ({
    metric,
    ...Object.fromEntries(ZONE_COLUMNS.map((column, index) => [column, timesS[index]])),
  }));
});

/** Null unless the activity is long enough to have one. */
export async function readStoredOverview(database, activityId) {
  const sql = 'SELECT data FROM activity_overviews WHERE activityId = ? ORDER BY chunkIndex';
  const rows = await database.queryRows(sql, [activityId]);
  return rows.length > 0 ? decodeChunks(rows.map(row => row.data)) : null;
}

export const buildOverviewRows = defineSteps(function* ({ measurement }, { series }) {
  if (measurement.pointCount <= MAX_UNREDUCED_POINT_COUNT) return [];
  const overview = yield* buildTrackOverview.inSteps(
    series,
    buildBreakFlags(series.t, measurement),
  );
  yield;
  return encodeChunks(overview).map(({ text }, chunkIndex) => ({ chunkIndex, data: text }));
});

export async function readLaps(database, activityId) {
  const sql = 'SELECT lap FROM activity_laps WHERE activityId = ? ORDER BY lapIndex';
  const rows = await database.queryRows(sql, [activityId]);
  return rows.map(({ lap }, index) => ({ index, ...JSON.parse(lap) }));
}

export const buildLapRows = (_activity, { laps }) =>
  laps.map((lap, lapIndex) => ({ lapIndex, lap: JSON.stringify(lap) }));

/**
 * `{activityId, libraryRatio}` of the live route nearest in size to `pointCount`, or undefined. The
 * library has about `libraryRatio` times its points.
 */
export async function readSampleActivity(database, pointCount) {
  const sql = `SELECT activityId, (
      SELECT AVG(pointCount) * (SELECT COUNT(trackId) FROM sources) FROM activity_positions
    ) / pointCount AS libraryRatio
    FROM activity_positions WHERE ${IS_LIVE_SQL} ORDER BY abs(pointCount - ?) LIMIT 1`;
  return (await database.queryRows(sql, [pointCount]))[0];
}

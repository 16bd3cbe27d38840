// A pair is `{activityId, segmentId}`: one track to compare with one segment.
import { buildPositionTrack, POSITION_SERIES_NAMES } from '@lapwing/shared/segments/trackEdges.js';
import {
  buildDeleteStatements,
  buildInsertStatements,
  buildStatementsForIds,
  queryRowsForIds,
} from '../../db/statements.js';
import { buildEnqueueStatements } from '../jobs.js';
import { readSeries } from '../tracks.js';

/** Finds the activities that may follow a segment. */
export const SEGMENT_SEARCH_JOB = 'segmentSearch';
/** Finds the segments that an activity may follow. */
export const ACTIVITY_SEARCH_JOB = 'activitySegmentSearch';
/** Replaces the efforts of a pair. */
export const EFFORT_SCAN_JOB = 'effortScan';

const CURRENT_TRACKS_SQL = `activity_details details
  CROSS JOIN activities ON activities.id = details.activityId
  CROSS JOIN tracks ON tracks.id = details.trackId AND cellMask IS NOT NULL`;

/** `{activityId, sport, cellMask}` for those of `activityIds` that have positions. */
export function readCellMasks(database, activityIds) {
  const buildSql = placeholders => `SELECT details.activityId, sport, cellMask
    FROM ${CURRENT_TRACKS_SQL} WHERE details.activityId IN (${placeholders})`;
  return queryRowsForIds(database, activityIds, buildSql);
}

/** The same for the activities of `sport` that reach the latitudes `minLat`..`maxLat`. */
export function readCellMasksInBand(database, { sport, minLat, maxLat }) {
  const sql = `SELECT details.activityId, sport, cellMask FROM ${CURRENT_TRACKS_SQL}
    WHERE sport = ? AND minLat <= ? AND maxLat >= ?`;
  return database.queryRows(sql, [sport, maxLat, minLat]);
}

export async function readPositionTrack(database, record) {
  const series = await readSeries(database, record.measurement.trackId, POSITION_SERIES_NAMES);
  return buildPositionTrack(series, record);
}

export function readMatchedPairs(database, segmentIds) {
  const buildSql = placeholders =>
    `SELECT DISTINCT activityId, segmentId FROM segment_efforts WHERE segmentId IN (${placeholders})`;
  return queryRowsForIds(database, segmentIds, buildSql);
}

export function buildPairEnqueueStatements(pairs) {
  const toSubjectId = ({ activityId, segmentId }) => JSON.stringify({ activityId, segmentId });
  return buildEnqueueStatements(EFFORT_SCAN_JOB, pairs.map(toSubjectId));
}

export const parsePair = subjectId => JSON.parse(subjectId);

/** Queues a search for those of `activityIds` whose sport has a segment. */
export function buildActivitySearchStatements(activityIds) {
  return buildStatementsForIds(
    activityIds,
    placeholders => `INSERT OR REPLACE INTO jobs (type, subjectId) SELECT ?, id FROM activities
      WHERE id IN (${placeholders})
        AND EXISTS (SELECT 1 FROM segments WHERE sport = activities.sport AND deleted = 0)`,
    [ACTIVITY_SEARCH_JOB],
  );
}

export const buildEffortDeleteStatements = activityIds =>
  buildDeleteStatements('segment_efforts', 'activityId', activityIds);

/** Replaces the efforts of `pairs` with `efforts`. */
export function buildEffortWriteStatements(pairs, efforts) {
  const conditionsSql = pairs.map(() => 'activityId = ? AND segmentId = ?');
  return [
    {
      sql: `DELETE FROM segment_efforts WHERE ${conditionsSql.join(' OR ')}`,
      params: pairs.flatMap(({ activityId, segmentId }) => [activityId, segmentId]),
    },
    ...buildInsertStatements('segment_efforts', efforts, { onConflict: 'IGNORE' }),
  ];
}

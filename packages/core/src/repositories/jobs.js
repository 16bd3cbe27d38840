import { listIds } from '@lapwing/shared/collections.js';
import {
  buildDeleteStatements,
  buildInsertStatements,
  buildPlaceholders,
} from '../db/statements.js';

/** Derives an activity again from its sources' tracks. */
export const RECALCULATION_JOB = 'recalculation';
/** Applies the rules of today's file readers to a source of release 1. */
export const REVISION_JOB = 'revision';
export const PLACE_JOB = 'place';
export const HEALTH_CHECK_JOB = 'healthCheck';

// REPLACE gives a repeated job a new id, so a worker that is handling the old one leaves it queued.
export function buildEnqueueStatements(type, subjectIds) {
  const rows = subjectIds.map(subjectId => ({ type, subjectId }));
  return buildInsertStatements('jobs', rows, { onConflict: 'REPLACE' });
}

/** Queues a job of `type` for each activity of `sports` in a period, newest first. Null is an open end. */
export function buildEnqueueActivitiesStatement(type, { sports, startDate, endDate }) {
  return {
    sql: `INSERT OR REPLACE INTO jobs (type, subjectId)
      SELECT ?, id FROM activities WHERE sport IN (${buildPlaceholders(sports)})
        AND localDate BETWEEN COALESCE(?, localDate) AND COALESCE(?, localDate)
      ORDER BY startTimeMs DESC`,
    params: [type, ...sports, startDate, endDate],
  };
}

export function countJobsByType(database) {
  return database.queryRows('SELECT type, COUNT(*) AS jobCount FROM jobs GROUP BY type', []);
}

export function readNextJobs(database, type, limit) {
  const sql = 'SELECT id, subjectId FROM jobs WHERE type = ? ORDER BY id LIMIT ?';
  return database.queryRows(sql, [type, limit]);
}

// No worker has a type with this prefix.
const FAILED_PREFIX = 'failed:';

export const isFailedJobType = type => type.startsWith(FAILED_PREFIX);

export function markJobFailed(database, { id }) {
  const sql = `UPDATE OR REPLACE jobs SET type = '${FAILED_PREFIX}' || type WHERE id = ?`;
  return database.executeBatch([{ sql, params: [id] }]);
}

export function requeueFailedJobs(database) {
  const sql = `UPDATE OR REPLACE jobs SET type = substr(type, ${FAILED_PREFIX.length + 1})
    WHERE type GLOB '${FAILED_PREFIX}*'`;
  return database.executeBatch([{ sql, params: [] }]);
}

export function deleteJobs(database, jobs) {
  return database.executeBatch(buildDeleteStatements('jobs', 'id', listIds(jobs)));
}

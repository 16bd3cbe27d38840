import { queryRowsForIds } from '../../db/statements.js';
import {
  buildFilterCondition,
  createCondition,
  matchDates,
  NO_EQUIPMENT_SQL,
} from './filterConditions.js';

function queryMatches(database, criteria, columnsSql, suffixSql = '') {
  const { sql, params } = buildFilterCondition(criteria);
  return database.queryRows(
    `SELECT ${columnsSql} FROM ${getSourceSql(criteria)} WHERE ${sql} ${suffixSql}`,
    params,
  );
}

// Left to choose, SQLite scans one of the sort indexes and reads the table in random order.
const getSourceSql = ({ fromDate, toDate }) =>
  `activities ${fromDate || toDate ? 'INDEXED BY activities_by_date' : 'NOT INDEXED'}`;

/** `[{month, count, distanceM, durationS, ascentM}]`, oldest first. */
export const readMonthTotals = (database, criteria) =>
  queryMatches(
    database,
    criteria,
    `substr(localDate, 1, 7) AS month, COUNT(*) AS count, TOTAL(distanceM) AS distanceM,
      TOTAL(durationS) AS durationS, TOTAL(ascentM) AS ascentM`,
    'GROUP BY month ORDER BY month',
  );

export const readMatches = (database, criteria) =>
  queryMatches(database, criteria, 'id, distanceM, durationS, ascentM');

/** `[{value, count}]` for each value of `columnName` but NULL. */
export async function countByColumn(database, criteria, columnName) {
  const columnsSql = `${columnName} AS value, COUNT(*) AS count`;
  return queryMatches(
    database,
    criteria,
    columnsSql,
    `AND ${columnName} IS NOT NULL GROUP BY ${columnName}`,
  );
}

/** The number of matches in each of `dateRanges`. */
export async function countByDateRange(database, criteria, dateRanges) {
  const rangeConditions = dateRanges.map(range => matchDates(range) ?? createCondition('1'));
  const filterCondition = buildFilterCondition(criteria);
  const columnsSql = rangeConditions.map(({ sql }, index) => `TOTAL(${sql}) AS count${index}`);
  const [row] = await database.queryRows(
    `SELECT ${columnsSql.join(', ')} FROM ${getSourceSql(criteria)} WHERE ${filterCondition.sql}`,
    [...rangeConditions, filterCondition].flatMap(({ params }) => params),
  );
  return dateRanges.map((_, index) => row[`count${index}`]);
}

export function countByEquipment(database, criteria) {
  const { sql, params } = buildFilterCondition(criteria);
  return database.queryRows(
    `SELECT equipmentId AS value, COUNT(*) AS count FROM equipment_activities
      WHERE +activityId IN (SELECT id FROM ${getSourceSql(criteria)} WHERE ${sql})
      GROUP BY equipmentId`,
    params,
  );
}

export async function countWithoutEquipment(database, criteria) {
  const [{ count }] = await queryMatches(
    database,
    criteria,
    'COUNT(*) AS count',
    `AND ${NO_EQUIPMENT_SQL}`,
  );
  return count;
}

export async function hasActivities(database) {
  return (
    (await database.queryRows('SELECT 1 FROM activities WHERE deleted = 0 LIMIT 1', [])).length > 0
  );
}

export const readEquipmentNames = database =>
  database.queryRows('SELECT rowid AS rowId, id, name FROM equipment WHERE deleted = 0', []);

/** Every spelling of every tag, the most used last. */
export async function readTagSpellings(database) {
  const sql = 'SELECT tag FROM activity_tags GROUP BY tag ORDER BY COUNT(*), tag';
  return (await database.queryRows(sql, [])).map(row => row.tag);
}

/** Like countByColumn for `tagKeys`, over `activityIds`. A value can occur more than once. */
export const countTagKeysOfActivities = (database, activityIds) =>
  queryRowsForIds(
    database,
    activityIds,
    placeholders => `SELECT tagKeys AS value, COUNT(*) AS count FROM activities
      WHERE +deleted = 0 AND id IN (${placeholders}) GROUP BY tagKeys`,
  );

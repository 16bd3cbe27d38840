import { DEFAULT_FILTER } from '@lapwing/shared/list/listQuery.js';
import { pick } from 'es-toolkit/object';
import { queryRowsForIds } from '../../db/statements.js';
import {
  buildChoiceConditions,
  buildFilterCondition,
  createCondition,
  matchDates,
  NO_EQUIPMENT_SQL,
} from './filterConditions.js';

/** `columnParams` are the values of the variables in `columnsSql`. */
function queryMatches(database, criteria, columnsSql, { suffixSql = '', columnParams = [] } = {}) {
  const { sql, params } = buildFilterCondition(criteria);
  return database.queryRows(
    `SELECT ${columnsSql} FROM ${getSourceSql(criteria)} WHERE ${sql} ${suffixSql}`,
    [...columnParams, ...params],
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
    { suffixSql: 'GROUP BY month ORDER BY month' },
  );

export const readMatches = (database, criteria) =>
  queryMatches(database, criteria, 'id, distanceM, durationS, ascentM');

/**
 * `[{sport, subSport, source, isIndoor, tagKeys, count, unmatchedFields}]`. The fields of
 * buildChoiceConditions exclude no row; `unmatchedFields` names those that the group fails.
 */
export async function countByChoices(database, criteria) {
  const conditions = buildChoiceConditions(criteria);
  const fields = Object.keys(conditions).filter(field => conditions[field]);
  const groupSql = 'sport, subSport, source, isIndoor, tagKeys';
  const matchColumnsSql = fields.map(field => `(${conditions[field].sql}) AS matches_${field}`);
  const groups = await queryMatches(
    database,
    { ...criteria, ...pick(DEFAULT_FILTER, fields) },
    [groupSql, 'COUNT(*) AS count', ...matchColumnsSql].join(),
    {
      suffixSql: `GROUP BY ${groupSql}`,
      columnParams: fields.flatMap(field => conditions[field].params),
    },
  );
  return groups.map(group => ({
    ...group,
    unmatchedFields: fields.filter(field => !group[`matches_${field}`]),
  }));
}

export const countByPlace = (database, criteria) =>
  queryMatches(database, criteria, 'place, country, COUNT(*) AS count', {
    suffixSql: 'AND place IS NOT NULL GROUP BY place',
  });

/** The number of matches in each of `dateRanges`. */
export async function countByDateRange(database, criteria, dateRanges) {
  const conditions = dateRanges.map(range => matchDates(range) ?? createCondition('1'));
  const columnsSql = conditions.map(({ sql }, index) => `TOTAL(${sql}) AS count${index}`).join();
  const [row] = await queryMatches(database, criteria, columnsSql, {
    columnParams: conditions.flatMap(({ params }) => params),
  });
  return dateRanges.map((_, index) => row[`count${index}`]);
}

export function countByEquipment(database, criteria) {
  const { sql, params } = buildFilterCondition(criteria);
  const matchesSql = `WHERE +activityId IN (SELECT id FROM ${getSourceSql(criteria)} WHERE ${sql})`;
  // A condition without params excludes only deleted activities, which the view does not have.
  return database.queryRows(
    `SELECT equipmentId AS value, COUNT(*) AS count FROM equipment_activities
      ${params.length > 0 ? matchesSql : ''} GROUP BY equipmentId`,
    params,
  );
}

export async function countWithoutEquipment(database, criteria) {
  const [{ count }] = await queryMatches(database, criteria, 'COUNT(*) AS count', {
    suffixSql: `AND ${NO_EQUIPMENT_SQL}`,
  });
  return count;
}

export async function hasActivities(database) {
  return (
    (await database.queryRows('SELECT 1 FROM activities WHERE deleted = 0 LIMIT 1', [])).length > 0
  );
}

export const readEquipmentNames = database =>
  database.queryRows('SELECT rowid AS rowId, id, name FROM equipment', []);

/** Every spelling of every tag, the most used last. */
export async function readTagSpellings(database) {
  const sql = 'SELECT tag FROM activity_tags GROUP BY tag ORDER BY COUNT(*), tag';
  return (await database.queryRows(sql, [])).map(row => row.tag);
}

/** `[{tagKeys, count}]` for `activityIds`, or for all activities. `tagKeys` can repeat. */
export function countByTagKeys(database, activityIds) {
  const buildSql = conditionSql => `SELECT tagKeys, COUNT(*) AS count FROM activities
    WHERE +deleted = 0 AND ${conditionSql} GROUP BY tagKeys`;
  return activityIds
    ? queryRowsForIds(database, activityIds, placeholders => buildSql(`id IN (${placeholders})`))
    : database.queryRows(buildSql('1'), []);
}

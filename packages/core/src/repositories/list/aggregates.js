import { DEFAULT_FILTER } from '@lapwing/shared/list/listQuery.js';
import { pick } from 'es-toolkit/object';
import { queryRowsForIds } from '../../db/statements.js';
import { buildWeekStartSql } from '../analysis.js';
import {
  buildChoiceConditions,
  buildFilterCondition,
  createCondition,
  IS_OFF_MAP_SQL,
  matchDates,
  NO_EQUIPMENT_SQL,
  WEEKDAY_SQL,
} from './filterConditions.js';
import { ROW_COLUMNS_SQL, toListRow } from './pages.js';

const TOTALS_SQL = `COUNT(*) AS count, TOTAL(distanceM) AS distanceM, TOTAL(durationS) AS durationS,
  TOTAL(ascentM) AS ascentM`;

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

/** `[{month, onlySport, count, distanceM, durationS, ascentM}]`, oldest first. */
export function readMonthTotals(database, criteria) {
  const columnsSql = `substr(localDate, 1, 7) AS month, ${TOTALS_SQL},
    CASE WHEN MIN(sport) = MAX(sport) THEN sport END AS onlySport`;
  return queryMatches(database, criteria, columnsSql, {
    suffixSql: 'GROUP BY month ORDER BY month',
  });
}

/** `[{date, sport, ...totals}]` in date order, where `date` starts a day, week, month or year. */
export function readPeriodTotals(database, criteria, unit) {
  const dateSql = {
    day: 'localDate',
    week: buildWeekStartSql(criteria.calendar.firstWeekday),
    month: "date(localDate, 'start of month')",
    year: "date(localDate, 'start of year')",
  }[unit];
  return queryMatches(database, criteria, `${dateSql} AS date, sport, ${TOTALS_SQL}`, {
    suffixSql: 'GROUP BY 1, 2 ORDER BY 1',
  });
}

/** The totals of each kind of activity, with the `fromDate` and `toDate` of its first and last. */
export function readSportTotals(database, criteria) {
  const groupSql = 'sport, subSport, customSportName, isIndoor';
  const columnsSql = `${groupSql}, ${TOTALS_SQL}, MIN(localDate) AS fromDate, MAX(localDate) AS toDate`;
  return queryMatches(database, criteria, columnsSql, { suffixSql: `GROUP BY ${groupSql}` });
}

export async function readLastMatchDate(database, criteria) {
  const { sql, params } = buildFilterCondition(criteria);
  const [row] = await database.queryRows(
    `SELECT localDate FROM activities INDEXED BY activities_by_date WHERE ${sql}
      ORDER BY localStartMs DESC LIMIT 1`,
    params,
  );
  return row?.localDate ?? null;
}

/** The list rows of all matches, oldest first. */
export async function readMatchedRows(database, criteria) {
  const suffixSql = 'ORDER BY localStartMs, id';
  return (await queryMatches(database, criteria, ROW_COLUMNS_SQL, { suffixSql })).map(toListRow);
}

/** `{pathIds, indoorCount, unmappedCount}`. A virtual activity counts as indoors. */
export async function readMatchedPathIds(database, criteria) {
  const [{ count, indoorCount, idList }] = await queryMatches(
    database,
    criteria,
    `COUNT(*) AS count, TOTAL(${IS_OFF_MAP_SQL}) AS indoorCount, group_concat(CASE WHEN NOT ${IS_OFF_MAP_SQL}
      THEN (SELECT pathId FROM activity_paths WHERE activityId = id) END) AS idList`,
  );
  const pathIds = JSON.parse(`[${idList ?? ''}]`);
  return { pathIds, indoorCount, unmappedCount: count - indoorCount - pathIds.length };
}

export const readMatches = (database, criteria) =>
  queryMatches(database, criteria, 'id, distanceM, durationS, ascentM');

/**
 * `[{sport, subSport, source, isIndoor, isRace, deviceName, tagKeys, count, unmatchedFields}]`. The
 * fields of buildChoiceConditions exclude no row; `unmatchedFields` names those that the group fails.
 */
export async function countByChoices(database, criteria) {
  const conditions = buildChoiceConditions(criteria);
  const fields = Object.keys(conditions).filter(field => conditions[field]);
  const groupSql = 'sport, subSport, source, isIndoor, isRace, deviceName, tagKeys';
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

export const countByWeekday = (database, criteria) =>
  queryMatches(database, criteria, `${WEEKDAY_SQL} AS value, COUNT(*) AS count`, {
    suffixSql: 'GROUP BY 1',
  });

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
  // The view has no deleted activities, so that condition alone needs no join.
  return database.queryRows(
    `SELECT equipmentId AS value, COUNT(*) AS count FROM equipment_activities
      ${sql.includes(' AND ') ? matchesSql : ''} GROUP BY equipmentId`,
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

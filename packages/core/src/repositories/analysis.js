// A `range` is the inclusive `{fromDate, toDate}` of the activities' local dates.
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { ZONE_COLUMNS } from './derivedData.js';

const IN_RANGE_SQL = 'deleted = 0 AND localStartMs >= ? AND localStartMs < ?';
const WEEK_START_SQL = "date(localDate, '-6 days', 'weekday 1')";

const toRangeParams = ({ fromDate, toDate }) => [
  Date.parse(fromDate),
  Date.parse(toDate) + MILLISECONDS_PER_DAY,
];

/** The years that have an activity, latest first. */
export async function readActivityYears(database) {
  const sql = `SELECT DISTINCT substr(localDate, 1, 4) AS year FROM activities
    WHERE deleted = 0 ORDER BY year DESC`;
  return (await database.queryRows(sql, [])).map(({ year }) => Number(year));
}

/** `{activityDate, healthSampleDate}`, each the earliest of its kind or null. */
export async function readFirstDates(database) {
  const sql = `SELECT
    (SELECT localDate FROM activities WHERE deleted = 0 ORDER BY localStartMs LIMIT 1) AS activityDate,
    (SELECT min(date) FROM health_samples WHERE deleted = 0) AS healthSampleDate`;
  return (await database.queryRows(sql, []))[0];
}

/** The top value of each best in each sport. Of equal values, the earliest activity holds it. */
export function readTopBests(database, range) {
  // CROSS JOIN fixes the join order, and min() makes the other columns those of its row.
  const sql = `SELECT top.sport, kind, top.key, top.value, activityId, localDate,
      min(startTimeMs) AS startTimeMs
    FROM (
      SELECT sport, key, CASE kind WHEN 'distance' THEN min(value) ELSE max(value) END AS value
      FROM activities CROSS JOIN bests ON activityId = id
      WHERE ${IN_RANGE_SQL} AND value > 0 GROUP BY sport, key
    ) AS top
    CROSS JOIN bests ON bests.key = top.key AND bests.value = top.value
    CROSS JOIN activities ON id = activityId AND activities.sport = top.sport
    WHERE ${IN_RANGE_SQL} GROUP BY top.sport, top.key`;
  return database.queryRows(sql, [...toRangeParams(range), ...toRangeParams(range)]);
}

/** `[{metric, date, value}]` in date order: each Monday, and its week's seconds in the five zones. */
export async function readWeeklyZoneTimes(database, range) {
  const sql = `SELECT metric, ${WEEK_START_SQL} AS weekStart,
      ${ZONE_COLUMNS.map(column => `sum(${column}) AS ${column}`)}
    FROM activities CROSS JOIN zone_times ON activityId = id
    WHERE ${IN_RANGE_SQL} AND ${ZONE_COLUMNS.join(' + ')} > 0
    GROUP BY weekStart, metric ORDER BY weekStart`;
  return (await database.queryRows(sql, toRangeParams(range))).map(row => ({
    metric: row.metric,
    date: row.weekStart,
    value: ZONE_COLUMNS.map(column => row[column]),
  }));
}

function readLoads(database, range, dateSql) {
  const sql = `SELECT ${dateSql} AS date, sum(trainingLoad) AS value FROM activities
    WHERE ${IN_RANGE_SQL} AND trainingLoad > 0 GROUP BY 1`;
  return database.queryRows(sql, toRangeParams(range));
}

export const readDailyLoads = (database, range) => readLoads(database, range, 'localDate');

export const readWeeklyLoads = (database, range) => readLoads(database, range, WEEK_START_SQL);

/** The mean temperature of each day's outdoor activities. */
export function readDailyTemperatures(database, range) {
  const sql = `SELECT localDate AS date, avg(weatherTempC) AS value FROM activities
    WHERE ${IN_RANGE_SQL} AND weatherTempC IS NOT NULL AND isIndoor = 0 GROUP BY localDate`;
  return database.queryRows(sql, toRangeParams(range));
}

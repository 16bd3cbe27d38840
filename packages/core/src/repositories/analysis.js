// A `range` is the inclusive `{fromDate, toDate}` of the activities' local dates. For a
// weekly query it also has the `firstWeekday`.
import { SPORTS } from '@lapwing/shared/constants/sports.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { BEST_DISTANCES_M, BEST_POWER_DURATIONS_S } from '@lapwing/shared/constants/training.js';
import { IS_LIVE_SQL, ZONE_COLUMNS } from './derivedData.js';

const BEST_KEYS = Object.keys({ ...BEST_DISTANCES_M, ...BEST_POWER_DURATIONS_S });

// As in the index bests_ranking. A lower score is better.
const SCORE_SQL = "CASE kind WHEN 'distance' THEN value ELSE -value END";
const IN_RANGE_SQL = 'deleted = 0 AND localStartMs >= ? AND localStartMs < ?';

export const buildWeekStartSql = firstWeekday =>
  `date(localDate, '-6 days', 'weekday ${Number(firstWeekday)}')`;

const toRangeParams = ({ fromDate, toDate }) => [
  Date.parse(fromDate),
  Date.parse(toDate) + MILLISECONDS_PER_DAY,
];

/** The years that have an activity, latest first. */
export async function readActivityYears(database) {
  const buildLatestSql = conditionSql => `(SELECT substr(localDate, 1, 4) FROM activities
    WHERE deleted = 0 AND ${conditionSql} ORDER BY localStartMs DESC LIMIT 1)`;
  const sql = `WITH RECURSIVE years (year) AS (
      SELECT ${buildLatestSql('1')}
      UNION SELECT ${buildLatestSql("localStartMs < 1000 * strftime('%s', year || '-01-01')")} FROM years
    ) SELECT year FROM years WHERE year IS NOT NULL ORDER BY year DESC`;
  return (await database.queryRows(sql, [])).map(({ year }) => Number(year));
}

/** `{activityDate, healthSampleDate}`, each the earliest of its kind or null. */
export async function readFirstDates(database) {
  const sql = `SELECT
    (SELECT localDate FROM activities WHERE deleted = 0 ORDER BY localStartMs LIMIT 1) AS activityDate,
    (SELECT min(date) FROM health_samples) AS healthSampleDate`;
  return (await database.queryRows(sql, []))[0];
}

/** The top of each best in each sport over `years`. Of equal values, the earliest activity holds it. */
export async function readTopBests(database, years) {
  if (years.length === 0) return [];
  const valueLists = [SPORTS, years.map(String), BEST_KEYS];
  const [sportsSql, yearsSql, keysSql] = valueLists.map(
    list => `(VALUES ${list.map(() => '(?)')})`,
  );
  const isCandidateSql = `bests.sport = sportName AND year = yearText AND key = keyName
    AND value > 0 AND ${IS_LIVE_SQL}`;
  // Only the top values are joined to their activities. min() makes the other columns those of its row.
  const sql = `WITH sports (sportName) AS ${sportsSql}, years (yearText) AS ${yearsSql},
      keys (keyName) AS ${keysSql}
    SELECT bests.sport, kind, key, value, activityId, localDate, min(startTimeMs) AS startTimeMs
    FROM (
      SELECT sportName, keyName,
        min((SELECT ${SCORE_SQL} FROM bests WHERE ${isCandidateSql} ORDER BY 1 LIMIT 1)) AS topScore
      FROM sports CROSS JOIN keys CROSS JOIN years GROUP BY sportName, keyName
    )
    CROSS JOIN years CROSS JOIN bests ON ${isCandidateSql} AND ${SCORE_SQL} = topScore
    CROSS JOIN activities ON id = activityId GROUP BY sportName, keyName`;
  return database.queryRows(sql, valueLists.flat());
}

/** `[{metric, date, value}]` in date order: each week's first day, and its seconds in the five zones. */
export async function readWeeklyZoneTimes(database, range) {
  const sql = `SELECT metric, ${buildWeekStartSql(range.firstWeekday)} AS weekStart,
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

export const readWeeklyLoads = (database, range) =>
  readLoads(database, range, buildWeekStartSql(range.firstWeekday));

/** The mean temperature of each day's outdoor activities. */
export function readDailyTemperatures(database, range) {
  const sql = `SELECT localDate AS date, avg(weatherTempC) AS value FROM activities
    WHERE ${IN_RANGE_SQL} AND weatherTempC IS NOT NULL AND isIndoor = 0 GROUP BY localDate`;
  return database.queryRows(sql, toRangeParams(range));
}

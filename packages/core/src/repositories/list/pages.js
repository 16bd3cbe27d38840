// The order is the sort value, then the local start time, then the id, all in the sort's direction,
// with missing values last. The rows that follow a cursor are up to three index ranges: its ties,
// the remaining values, and the missing ones. Reading them in turn costs the same at any depth.
import { compareTexts } from '@lapwing/shared/collections.js';
import { foldText } from '@lapwing/shared/list/foldText.js';
import { TEXT_SORT_FIELDS } from '@lapwing/shared/list/listQuery.js';
import { buildFilterCondition, createCondition, joinConditions } from './filterConditions.js';

// Fractions are scaled to whole numbers: Android binds a cursor's number as text, which SQLite
// parses exactly only if it is an integer.
const SORT_SCALES = {
  distanceM: 1e3,
  avgSpeedMps: 1e6,
  ascentM: 1e3,
  trainingLoad: 1e3,
  avgCadence: 1e3,
};
const SORT_KEY_COLUMNS = {
  date: null,
  title: 'titleKey',
  place: 'placeKey',
  equipment: 'equipmentKey',
  tags: 'tagsKey',
  deviceName: 'deviceKey',
};

/** The expression of the index `activities_by_<field>`; null for the date, which every index ends in. */
function getSortKeySql(field) {
  if (field in SORT_SCALES) return `round(${field} * ${SORT_SCALES[field]})`;
  return field in SORT_KEY_COLUMNS ? SORT_KEY_COLUMNS[field] : field;
}

const NULLABLE_SORT_FIELDS = [
  'avgSpeedMps',
  'ascentM',
  'avgHr',
  'avgPowerW',
  'avgCadence',
  'rpe',
  'place',
  'equipment',
  'tags',
  'deviceName',
];
const ID_BEFORE_ALL_ROWS = { asc: '', desc: '\uffee' };

export const ROW_COLUMNS_SQL = `id, source, sport, subSport, customSportName, isIndoor, title, place, startTimeMs,
  utcOffsetS, localStartMs, localDate, distanceM, durationS, avgSpeedMps, ascentM, avgHr, avgPowerW,
  trainingLoad, isRace, multisportKey, routeOutline`;

// What only the list's order and the desktop's table show.
const PAGE_COLUMNS_SQL = `${ROW_COLUMNS_SQL}, avgCadence, rpe, deviceName,
  CASE WHEN tagsKey IS NOT NULL THEN (
    SELECT group_concat(tag, char(31)) FROM activity_tags WHERE activityId = activities.id
  ) END AS tags,
  CASE WHEN equipmentKey IS NOT NULL THEN (
    SELECT group_concat(name, char(31)) FROM activity_equipment
    CROSS JOIN equipment item ON item.id = equipmentId WHERE activityId = activities.id
  ) END AS equipment`;

const joinNames = text =>
  text &&
  text
    .split('\x1f')
    .sort((a, b) => compareTexts(foldText(a), foldText(b)))
    .join(', ');

export const toListRow = row =>
  Object.assign(row, { isIndoor: Boolean(row.isIndoor), isRace: Boolean(row.isRace) });

const toPageRow = row =>
  Object.assign(toListRow(row), { tags: joinNames(row.tags), equipment: joinNames(row.equipment) });

/** The `{condition, keySql}` of each range to read; `keySql` is set where the sort value varies. */
function listRanges({ sort, cursor, isBackward }, operator) {
  const afterCursorTime =
    cursor &&
    createCondition(
      `localStartMs ${operator}= ? AND (localStartMs <> ? OR +id ${operator} ?)`,
      cursor.localStartMs,
      cursor.localStartMs,
      cursor.id ?? ID_BEFORE_ALL_ROWS[sort.direction],
    );
  const keySql = getSortKeySql(sort.field);
  if (!keySql) return [{ condition: afterCursorTime }];

  const isText = TEXT_SORT_FIELDS.includes(sort.field);
  // Adding 0 converts Android's text. CAST would add an affinity that rules out expression indexes.
  const compareKey = (keyOperator, value) =>
    createCondition(`${keySql} ${keyOperator} ${isText ? '?' : '? + 0'}`, value);
  // A lower bound seeks past the missing values, which IS NOT NULL would scan.
  const valueRange = { keySql, condition: compareKey('>=', isText ? '' : 0) };
  const isMissing = createCondition(`${keySql} IS NULL`);
  const missingRanges = NULLABLE_SORT_FIELDS.includes(sort.field) ? [{ condition: isMissing }] : [];
  if (!cursor) return isBackward ? [...missingRanges, valueRange] : [valueRange, ...missingRanges];

  const buildTieRange = isTied => ({ condition: joinConditions('AND', [isTied, afterCursorTime]) });
  if (cursor.sortValue === null)
    return [buildTieRange(isMissing), ...(isBackward ? [valueRange] : [])];

  return [
    buildTieRange(compareKey('=', cursor.sortValue)),
    { keySql, condition: compareKey(operator, cursor.sortValue) },
    ...(isBackward ? [] : missingRanges),
  ];
}

/** Up to `limit` rows after `cursor`, or before it with `isBackward`, always in the list's order. */
export async function readPage(database, criteria, request) {
  const { sort, isBackward, limit } = request;
  const [direction, operator] =
    (sort.direction === 'asc') === isBackward ? ['DESC', '<'] : ['ASC', '>'];
  const filterCondition = buildFilterCondition(criteria);
  const rows = [];
  for (const { condition, keySql } of listRanges(request, operator)) {
    const { sql, params } = joinConditions('AND', [condition, filterCondition]);
    const orderSql = [keySql, 'localStartMs', 'id']
      .filter(Boolean)
      .map(term => `${term} ${direction}`);
    const rangeRows = await database.queryRows(
      `SELECT ${PAGE_COLUMNS_SQL}, ${getSortKeySql(sort.field) ?? 'localStartMs'} AS sortValue
        FROM activities INDEXED BY activities_by_${sort.field}
        WHERE ${sql} ORDER BY ${orderSql.join(', ')} LIMIT CAST(? AS INTEGER)`,
      [...params, limit + 1 - rows.length],
    );
    rows.push(...rangeRows);
    if (rows.length > limit) break;
  }
  const pageRows = rows.slice(0, limit).map(toPageRow);
  return { rows: isBackward ? pageRows.reverse() : pageRows, hasMore: rows.length > limit };
}

// A condition is `{sql, params}` on the `activities` table, or null where nothing is restricted.
// `criteria` is a list filter with its period resolved to `fromDate` and `toDate`, and its search to
// `searchTerms`: `[{word, equipmentRowIds}]`. Its area and route become `areaPathIds` and
// `routePathIds`, and it has the device's `calendar`.
import { SPORTS, SUB_SPORTS_BY_SPORT } from '@lapwing/shared/constants/sports.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { foldText } from '@lapwing/shared/list/foldText.js';
import { NO_EQUIPMENT_ID, RANGE_FIELDS } from '@lapwing/shared/list/listQuery.js';
import { uniq } from 'es-toolkit/array';
import { buildPlaceholders } from '../../db/statements.js';
import { encodeTagKeys } from './listColumns.js';

export const NO_EQUIPMENT_SQL = `NOT EXISTS (
  SELECT 1 FROM activity_equipment link WHERE link.activityId = activities.id
    AND +link.equipmentId IN (SELECT item.id FROM equipment item))`;

// Half the precision at which the field is stored: 26.2 mi is stored as less than 26.2 mi.
const RANGE_TOLERANCES = { distanceM: 0.005, ascentM: 0.05, avgSpeedMps: 1e-6, trainingLoad: 0.05 };

// The positions of these activities are simulated, or only drift.
export const IS_OFF_MAP_SQL = "(isIndoor OR subSport IS 'virtual')";

export const WEEKDAY_SQL = "CAST(strftime('%w', localDate) AS INTEGER)";

const DATE_PREFIX_PATTERN = /^\d{4}[\d-]*$/;

export const createCondition = (sql, ...params) => ({ sql, params });

export function joinConditions(operator, conditions) {
  const presentConditions = conditions.filter(Boolean);
  if (presentConditions.length === 0) return null;
  return {
    sql: presentConditions.map(({ sql }) => `(${sql})`).join(` ${operator} `),
    params: presentConditions.flatMap(({ params }) => params),
  };
}

/** For a list that could exceed the limit on variables. */
export const inlineIntegers = values => values.map(Number).join(',');

const matchValues = (columnSql, values) =>
  values.length > 0
    ? createCondition(`${columnSql} IN (${buildPlaceholders(uniq(values))})`, ...uniq(values))
    : null;

// A row without a value, for which the condition is NULL, is not excluded.
const negateCondition = condition =>
  condition && createCondition(`NOT IFNULL(${condition.sql}, 0)`, ...condition.params);

const matchPlaces = (places, countries) =>
  joinConditions('OR', [
    matchValues('placeKey', places.map(foldText)),
    matchValues('country COLLATE NOCASE', countries),
  ]);

const matchFlag = (columnSql, value) =>
  matchValues(columnSql, value === null ? [] : [Number(value)]);

const matchPaths = pathIds =>
  pathIds &&
  createCondition(
    `+id IN (SELECT activityId FROM activity_paths WHERE pathId IN (${inlineIntegers(pathIds)}))`,
  );

export const matchRouteSport = ({ sport, isVirtual }) =>
  createCondition(`+sport = ? AND subSport ${isVirtual ? 'IS' : 'IS NOT'} 'virtual'`, sport);

export const matchDates = ({ fromDate, toDate }) =>
  joinConditions('AND', [
    fromDate && createCondition('localStartMs >= ?', Date.parse(fromDate)),
    toDate && createCondition('localStartMs < ?', Date.parse(toDate) + MILLISECONDS_PER_DAY),
  ]);

// "Run, Ride, Trail" means trail runs and all rides: a sub-sport narrows only the sports that have it.
function matchSubSports({ sports, subSports }) {
  if (subSports.length === 0) return null;
  const isNarrowed = sport => SUB_SPORTS_BY_SPORT[sport].some(name => subSports.includes(name));
  return joinConditions('OR', [
    matchValues('subSport', subSports),
    matchValues(
      '+sport',
      SPORTS.filter(sport => sports.includes(sport) && !isNarrowed(sport)),
    ),
  ]);
}

const matchTags = ({ tags, tagMatch }) =>
  joinConditions(
    tagMatch === 'all' ? 'AND' : 'OR',
    tags.map(tag => createCondition('instr(tagKeys, ?)', encodeTagKeys([tag]))),
  );

function matchEquipment({ equipmentIds }) {
  const itemCondition = matchValues(
    'equipmentId',
    equipmentIds.filter(id => id !== NO_EQUIPMENT_ID),
  );
  return joinConditions('OR', [
    itemCondition &&
      createCondition(
        `+id IN (SELECT activityId FROM equipment_activities WHERE ${itemCondition.sql})`,
        ...itemCondition.params,
      ),
    equipmentIds.includes(NO_EQUIPMENT_ID) && createCondition(NO_EQUIPMENT_SQL),
  ]);
}

const matchSearchTerm = ({ word, equipmentRowIds }) =>
  joinConditions('OR', [
    createCondition('instr(searchText, ?)', word),
    DATE_PREFIX_PATTERN.test(word) && createCondition('instr(localDate, ?)', word),
    equipmentRowIds.length > 0 &&
      createCondition(`+id IN (SELECT activityId FROM equipment item
        CROSS JOIN activity_equipment ON equipmentId = item.id
        WHERE item.rowid IN (${inlineIntegers(equipmentRowIds)}))`),
  ]);

function matchRange(field, { min, max }) {
  const tolerance = RANGE_TOLERANCES[field] ?? 0;
  return joinConditions('AND', [
    min !== null && createCondition(`${field} >= ?`, min - tolerance),
    max !== null && createCondition(`${field} <= ?`, max + tolerance),
  ]);
}

/** The condition of each field of `criteria` whose column has few distinct values. */
export const buildChoiceConditions = criteria => ({
  sports: matchValues('+sport', criteria.sports),
  subSports: matchSubSports(criteria),
  sources: matchValues('source', criteria.sources),
  isIndoor: matchFlag('isIndoor', criteria.isIndoor),
  isRace: matchFlag('isRace', criteria.isRace),
  deviceNames: matchValues('deviceName', criteria.deviceNames),
  tags: matchTags(criteria),
});

/** The condition that selects the activities matching `criteria`, cheapest tests first. */
export function buildFilterCondition(criteria) {
  return joinConditions('AND', [
    createCondition('deleted = 0'),
    criteria.hasRoute !== null &&
      createCondition(`routeOutline IS ${criteria.hasRoute ? 'NOT NULL' : 'NULL'}`),
    matchDates(criteria),
    ...Object.values(buildChoiceConditions(criteria)),
    ...RANGE_FIELDS.map(field => matchRange(field, criteria[field])),
    matchPlaces(criteria.places, criteria.countries),
    criteria.weekdays.length > 0 &&
      createCondition(`${WEEKDAY_SQL} IN (${inlineIntegers(criteria.weekdays)})`),
    criteria.area && createCondition(`NOT ${IS_OFF_MAP_SQL}`),
    criteria.route && matchRouteSport(criteria.route),
    ...criteria.searchTerms.map(matchSearchTerm),
    matchEquipment(criteria),
    ...[
      matchValues('+sport', criteria.excludedSports),
      matchValues('subSport', criteria.excludedSubSports),
      matchPlaces(criteria.excludedPlaces, criteria.excludedCountries),
      matchTags({ tags: criteria.excludedTags }),
      matchEquipment({ equipmentIds: criteria.excludedEquipmentIds }),
    ].map(negateCondition),
    matchPaths(criteria.areaPathIds),
    matchPaths(criteria.routePathIds),
  ]);
}

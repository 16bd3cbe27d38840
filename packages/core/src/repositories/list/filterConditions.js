// A condition is `{sql, params}` on the `activities` table, or null where nothing is restricted.
// `criteria` is a list filter with its period resolved to `fromDate` and `toDate`, and its search to
// `searchTerms`: `[{word, equipmentRowIds}]`.
import { SPORTS, SUB_SPORTS_BY_SPORT } from '@lapwing/shared/constants/sports.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { NO_EQUIPMENT_ID, RANGE_FIELDS } from '@lapwing/shared/list/listQuery.js';
import { buildPlaceholders } from '../../db/statements.js';
import { encodeTagKeys } from './listColumns.js';

export const NO_EQUIPMENT_SQL = `NOT EXISTS (
  SELECT 1 FROM activity_equipment link WHERE link.activityId = activities.id
    AND +link.equipmentId IN (SELECT item.id FROM equipment item))`;

// Half the precision at which the field is stored: 26.2 mi is stored as less than 26.2 mi.
const RANGE_TOLERANCES = { distanceM: 0.005, ascentM: 0.05 };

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

const matchValues = (columnSql, values) =>
  values.length > 0
    ? createCondition(`${columnSql} IN (${buildPlaceholders(values)})`, ...values)
    : null;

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

// The integer row ids are inlined, since words times items could exceed the limit on variables.
const matchSearchTerm = ({ word, equipmentRowIds }) =>
  joinConditions('OR', [
    createCondition('instr(searchText, ?)', word),
    DATE_PREFIX_PATTERN.test(word) && createCondition('instr(localDate, ?)', word),
    equipmentRowIds.length > 0 &&
      createCondition(`+id IN (SELECT activityId FROM equipment item
        CROSS JOIN activity_equipment ON equipmentId = item.id
        WHERE item.rowid IN (${equipmentRowIds.map(Number).join(',')}))`),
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
  isIndoor: matchValues('isIndoor', criteria.isIndoor === null ? [] : [Number(criteria.isIndoor)]),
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
    joinConditions('OR', [
      matchValues('place', criteria.places),
      matchValues('country', criteria.countries),
    ]),
    ...criteria.searchTerms.map(matchSearchTerm),
    matchEquipment(criteria),
  ]);
}

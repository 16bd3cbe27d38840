import { SUB_SPORTS_BY_SPORT } from '@lapwing/shared/constants/sports.js';
import { EXCLUSION_FIELDS, getMaxChoiceCount } from '@lapwing/shared/list/listQuery.js';
import { without, xor } from 'es-toolkit/array';
import { invert } from 'es-toolkit/object';

export const CHOICE_FIELDS = [
  'sports',
  'subSports',
  'countries',
  'places',
  'tags',
  'equipmentIds',
  'sources',
  'isIndoor',
  'isRace',
  'deviceNames',
  'weekdays',
  ...Object.values(EXCLUSION_FIELDS),
];

export const INCLUSION_FIELDS = invert(EXCLUSION_FIELDS);

export const listChosenValues = (filter, field) => [filter[field] ?? []].flat();

export const listSubSports = sports => [
  ...new Set(sports.flatMap(sport => SUB_SPORTS_BY_SPORT[sport])),
];

/** The changes to `filter` that turn `value` of the choice `field` on or off. */
export function getToggleChanges(filter, field, value) {
  if (!Array.isArray(filter[field])) return { [field]: filter[field] === value ? null : value };
  const changes = { [field]: xor(filter[field], [value]).slice(0, getMaxChoiceCount(field)) };
  const oppositeField = EXCLUSION_FIELDS[field] ?? INCLUSION_FIELDS[field];
  if (oppositeField) changes[oppositeField] = without(filter[oppositeField], value);
  if (!(changes.sports?.length < filter.sports.length)) return changes;
  const remainingSubSports = listSubSports(changes.sports);
  return {
    ...changes,
    subSports: filter.subSports.filter(name => remainingSubSports.includes(name)),
  };
}

export const getPeriodChanges = period => ({ period, fromDate: null, toDate: null });

export const getYearChanges = year => ({
  period: 'custom',
  fromDate: `${year}-01-01`,
  toDate: `${year}-12-31`,
});

/** The year of a filter whose dates are exactly one calendar year, or else null. */
export function getChosenYear({ fromDate, toDate }) {
  const year = fromDate?.slice(0, 4);
  const changes = getYearChanges(year);
  return fromDate === changes.fromDate && toDate === changes.toDate ? year : null;
}

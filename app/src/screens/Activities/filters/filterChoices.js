import { SUB_SPORTS_BY_SPORT } from '@lapwing/shared/constants/sports.js';
import { MAX_CHOICE_COUNT } from '@lapwing/shared/list/listQuery.js';
import { xor } from 'es-toolkit/array';

export const CHOICE_FIELDS = [
  'sports',
  'subSports',
  'countries',
  'places',
  'tags',
  'equipmentIds',
  'sources',
  'isIndoor',
];

export const listChosenValues = (filter, field) => [filter[field] ?? []].flat();

export const listSubSports = sports => [
  ...new Set(sports.flatMap(sport => SUB_SPORTS_BY_SPORT[sport])),
];

/** The changes to `filter` that turn `value` of the choice `field` on or off. */
export function getToggleChanges(filter, field, value) {
  if (field === 'isIndoor') return { isIndoor: filter.isIndoor === value ? null : value };
  const values = xor(filter[field], [value]).slice(0, MAX_CHOICE_COUNT);
  if (field !== 'sports' || values.includes(value)) return { [field]: values };
  const remainingSubSports = listSubSports(values);
  return {
    sports: values,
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

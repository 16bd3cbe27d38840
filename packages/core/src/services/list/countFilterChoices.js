import { getTagKey } from '@lapwing/shared/activity/tags.js';
import { compareTexts, groupBy } from '@lapwing/shared/collections.js';
import { DAYS_PER_WEEK } from '@lapwing/shared/constants/time.js';
import { foldText } from '@lapwing/shared/list/foldText.js';
import { NO_EQUIPMENT_ID } from '@lapwing/shared/list/listQuery.js';
import { PRESET_PERIODS, resolvePeriod } from '@lapwing/shared/list/periods.js';
import { sumBy } from 'es-toolkit/math';
import {
  countByChoices,
  countByDateRange,
  countByEquipment,
  countByPlace,
  countByWeekday,
  countWithoutEquipment,
  readEquipmentNames,
  readTagSpellings,
} from '../../repositories/list/aggregates.js';
import { decodeTagKeys } from '../../repositories/list/listColumns.js';

const sortByCount = choices =>
  choices.sort((a, b) => b.count - a.count || compareTexts(a.value, b.value));

/** Adds each group's `count` to the value or values of `getValues(group)`, unless that is null. */
function sumCounts(groups, getValues) {
  const countsByValue = new Map();
  for (const group of groups) {
    for (const value of [getValues(group) ?? []].flat())
      countsByValue.set(value, (countsByValue.get(value) ?? 0) + group.count);
  }
  return sortByCount([...countsByValue].map(([value, count]) => ({ value, count })));
}

// As SQLite's NOCASE collation does.
const foldAsciiCase = text => text.replace(/[A-Z]/g, letter => letter.toLowerCase());

/** Joins the `choices` that have one key, under the spelling of the first. */
const mergeSpellings = (choices, getKey) =>
  sortByCount(
    [...groupBy(choices, ({ value }) => getKey(value)).values()].map(group => ({
      value: group[0].value,
      count: sumBy(group, ({ count }) => count),
    })),
  );

/** Turns `[{tagKeys, count}]` into counts of tags, each in its usual spelling. */
export async function toTagChoices(database, groups) {
  const spellingsByKey = new Map(
    (await readTagSpellings(database)).map(tag => [getTagKey(tag), tag]),
  );
  return sumCounts(groups, ({ tagKeys }) =>
    decodeTagKeys(tagKeys).map(key => spellingsByKey.get(key) ?? key),
  );
}

async function countPeriods(database, criteria) {
  const dateRanges = PRESET_PERIODS.map(period => resolvePeriod({ period }, criteria.calendar));
  const counts = await countByDateRange(database, criteria, dateRanges);
  return PRESET_PERIODS.map((value, index) => ({ value, count: counts[index] }));
}

/** All seven, in the order of the device's week. */
async function countWeekdays(database, criteria) {
  const choices = await countByWeekday(database, criteria);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const value = (criteria.calendar.firstWeekday + index) % DAYS_PER_WEEK;
    return choices.find(choice => choice.value === value) ?? { value, count: 0 };
  });
}

async function countEquipment(database, criteria) {
  const items = await readEquipmentNames(database);
  if (items.length === 0) return [];
  const [itemCounts, unlinkedCount] = await Promise.all([
    countByEquipment(database, criteria),
    countWithoutEquipment(database, criteria),
  ]);
  const countsById = new Map(itemCounts.map(({ value, count }) => [value, count]));
  const choices = items.map(({ id, name }) => ({
    value: id,
    label: name,
    count: countsById.get(id) ?? 0,
  }));
  return [...sortByCount(choices), { value: NO_EQUIPMENT_ID, count: unlinkedCount }];
}

/**
 * `[{value, count, label?}]` for each choice field of the filter. A count applies every other part
 * of `criteria`, so it is the number of activities that the choice contributes.
 */
export async function countFilterChoices(database, criteria) {
  const [groups, placeGroups, period, weekdays, equipmentIds] = await Promise.all([
    countByChoices(database, criteria),
    countByPlace(database, { ...criteria, places: [], countries: [] }),
    countPeriods(database, { ...criteria, fromDate: null, toDate: null }),
    countWeekdays(database, { ...criteria, weekdays: [] }),
    countEquipment(database, { ...criteria, equipmentIds: [] }),
  ]);
  const selectGroups = (...ignoredFields) =>
    groups.filter(group => group.unmatchedFields.every(field => ignoredFields.includes(field)));
  const tagGroups = criteria.tagMatch === 'any' ? selectGroups('tags') : selectGroups();
  return {
    sports: sumCounts(selectGroups('sports', 'subSports'), group => group.sport),
    subSports: sumCounts(selectGroups('subSports'), group => group.subSport),
    sources: sumCounts(selectGroups('sources'), group => group.source),
    isIndoor: sumCounts(selectGroups('isIndoor'), group => Boolean(group.isIndoor)),
    isRace: sumCounts(selectGroups('isRace'), group => Boolean(group.isRace)),
    deviceNames: sumCounts(selectGroups('deviceNames'), group => group.deviceName),
    tags: await toTagChoices(database, tagGroups),
    places: mergeSpellings(
      sumCounts(placeGroups, group => group.place),
      foldText,
    ),
    countries: mergeSpellings(
      sumCounts(placeGroups, group => group.country),
      foldAsciiCase,
    ),
    period,
    weekdays,
    equipmentIds,
  };
}

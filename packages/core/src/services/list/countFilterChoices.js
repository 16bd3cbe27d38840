import { getTagKey } from '@lapwing/shared/activity/tags.js';
import { NO_EQUIPMENT_ID } from '@lapwing/shared/list/listQuery.js';
import { PRESET_PERIODS, resolvePeriod } from '@lapwing/shared/list/periods.js';
import {
  countByColumn,
  countByDateRange,
  countByEquipment,
  countWithoutEquipment,
  readEquipmentNames,
  readTagSpellings,
} from '../../repositories/list/aggregates.js';
import { decodeTagKeys } from '../../repositories/list/listColumns.js';

const sortByCount = choices =>
  choices.sort((a, b) => b.count - a.count || (a.value < b.value ? -1 : 1));

/** Turns counts of tag combinations into counts of tags, each in its usual spelling. */
export async function toTagChoices(database, tagKeyCounts) {
  const spellingsByKey = new Map(
    (await readTagSpellings(database)).map(tag => [getTagKey(tag), tag]),
  );
  const countsByKey = new Map();
  for (const { value, count } of tagKeyCounts) {
    for (const key of decodeTagKeys(value))
      countsByKey.set(key, (countsByKey.get(key) ?? 0) + count);
  }
  return sortByCount(
    [...countsByKey].map(([key, count]) => ({ value: spellingsByKey.get(key) ?? key, count })),
  );
}

async function countPeriods(database, criteria, today) {
  const dateRanges = PRESET_PERIODS.map(period => resolvePeriod({ period }, today));
  const counts = await countByDateRange(database, criteria, dateRanges);
  return PRESET_PERIODS.map((value, index) => ({ value, count: counts[index] }));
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
export async function countFilterChoices(database, criteria, today) {
  const countColumn = async (columnName, overrides) =>
    sortByCount(await countByColumn(database, { ...criteria, ...overrides }, columnName));
  const anyPlace = { places: [], countries: [] };
  const pendingCounts = {
    sports: countColumn('sport', { sports: [], subSports: [] }),
    subSports: countColumn('subSport', { subSports: [] }),
    period: countPeriods(database, { ...criteria, fromDate: null, toDate: null }, today),
    places: countColumn('place', anyPlace),
    countries: countColumn('country', anyPlace),
    tags: countColumn('tagKeys', criteria.tagMatch === 'any' && { tags: [] }).then(counts =>
      toTagChoices(database, counts),
    ),
    equipmentIds: countEquipment(database, { ...criteria, equipmentIds: [] }),
    sources: countColumn('source', { sources: [] }),
    isIndoor: countColumn('isIndoor', { isIndoor: null }).then(counts =>
      counts.map(({ value, count }) => ({ value: Boolean(value), count })),
    ),
  };
  const pendingEntries = Object.entries(pendingCounts).map(async ([field, counts]) => [
    field,
    await counts,
  ]);
  return Object.fromEntries(await Promise.all(pendingEntries));
}

import { getFirstWeekday } from '@lapwing/shared/calc/firstWeekday.js';
import { getToday } from '@lapwing/shared/calc/localTime.js';
import { foldText, splitSearchWords } from '@lapwing/shared/list/foldText.js';
import { filterSchema } from '@lapwing/shared/list/listQuery.js';
import { resolvePeriod } from '@lapwing/shared/list/periods.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { readEquipmentNames } from '../../repositories/list/aggregates.js';

/** Returns `parseCriteria(filter)`, which resolves the `criteria` of filterConditions.js. */
export function createCriteriaParser({ database, clock, locale, pathSearch }) {
  async function resolveSearchTerms(search) {
    const words = splitSearchWords(search);
    const items = words.length > 0 ? await readEquipmentNames(database) : [];
    return words.map(word => ({
      word,
      equipmentRowIds: items
        .filter(({ name }) => foldText(name).includes(word))
        .map(({ rowId }) => rowId),
    }));
  }

  return async function parseCriteria(unvalidatedFilter = {}) {
    const filter = parseInput(filterSchema, unvalidatedFilter);
    const calendar = { today: getToday(clock), firstWeekday: getFirstWeekday(locale) };
    return {
      ...filter,
      ...resolvePeriod(filter, calendar),
      calendar,
      searchTerms: await resolveSearchTerms(filter.search),
      areaPathIds: filter.area && (await pathSearch.findInArea(filter.area)),
      routePathIds: filter.route && (await pathSearch.findOnRoute(filter.route)),
    };
  };
}

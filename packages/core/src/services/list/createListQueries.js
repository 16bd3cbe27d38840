import { getFirstWeekday } from '@lapwing/shared/calc/firstWeekday.js';
import { getToday } from '@lapwing/shared/calc/localTime.js';
import { foldText, splitSearchWords } from '@lapwing/shared/list/foldText.js';
import { filterSchema, pageRequestSchema } from '@lapwing/shared/list/listQuery.js';
import { resolvePeriod } from '@lapwing/shared/list/periods.js';
import { getCommonValue, sumTotals } from '@lapwing/shared/list/sumTotals.js';
import { activityIdsSchema } from '@lapwing/shared/schemas/activityChanges.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import {
  countByTagKeys,
  hasActivities,
  readEquipmentNames,
  readMatches,
  readMonthTotals,
} from '../../repositories/list/aggregates.js';
import { readPage } from '../../repositories/list/pages.js';
import { countFilterChoices, toTagChoices } from './countFilterChoices.js';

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

export function createListQueries({ database, parseCriteria }) {
  return {
    /** Returns `{rows, hasMore}`. The last row is the `cursor` of the next page. */
    async getPage(unvalidatedRequest = {}) {
      const request = parseInput(pageRequestSchema, unvalidatedRequest);
      return readPage(database, await parseCriteria(request.filter), request);
    },

    /** The totals of all matches and of each month. `isLibraryEmpty` disregards the filter. */
    async getSummary(filter) {
      const months = await readMonthTotals(database, await parseCriteria(filter));
      const isLibraryEmpty = months.length === 0 && !(await hasActivities(database));
      const onlySport = getCommonValue(months.map(month => month.onlySport));
      return { totals: sumTotals(months), onlySport, months, isLibraryEmpty };
    },

    getFilterCounts: async filter => countFilterChoices(database, await parseCriteria(filter)),

    /** The id and totals of every match, for "Select all". */
    listMatches: async filter => readMatches(database, await parseCriteria(filter)),

    /** `[{value, count}]` for the tags of `activityIds`, or of all activities. */
    async listTags(activityIds) {
      const ids = parseInput(activityIdsSchema.nullish(), activityIds);
      return toTagChoices(database, await countByTagKeys(database, ids));
    },
  };
}

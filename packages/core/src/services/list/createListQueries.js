import { pageRequestSchema } from '@lapwing/shared/list/listQuery.js';
import { getCommonValue, sumTotals } from '@lapwing/shared/list/sumTotals.js';
import { activityIdsSchema } from '@lapwing/shared/schemas/activityChanges.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import {
  countByTagKeys,
  hasActivities,
  readMatches,
  readMonthTotals,
} from '../../repositories/list/aggregates.js';
import { readPage } from '../../repositories/list/pages.js';
import { countFilterChoices, toTagChoices } from './countFilterChoices.js';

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

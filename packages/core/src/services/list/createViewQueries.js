import { listIds } from '@lapwing/shared/collections.js';
import { buildCalendar, chooseOpeningMonth, getGridRange } from '@lapwing/shared/list/calendar.js';
import {
  calendarRequestSchema,
  MAX_PAGE_SIZE,
  totalsRequestSchema,
} from '@lapwing/shared/list/listQuery.js';
import { findSeparateLegs, summarizeMultisport } from '@lapwing/shared/list/multisport.js';
import { intersectRanges } from '@lapwing/shared/list/periods.js';
import { getCommonValue } from '@lapwing/shared/list/sumTotals.js';
import {
  buildBars,
  chooseComparedRange,
  comparePeriods,
  getPreviousRange,
  planBars,
} from '@lapwing/shared/list/totals.js';
import { findBusiestArea } from '@lapwing/shared/paths/area.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import {
  readLastMatchDate,
  readMatchedPathIds,
  readMatchedRows,
  readPeriodTotals,
  readSportTotals,
} from '../../repositories/list/aggregates.js';
import {
  readLegRows,
  readPathBounds,
  readPathRows,
  readPaths,
  readUnlinkedRowsNear,
} from '../../repositories/list/paths.js';

const AREA_SAMPLE_COUNT = 150;

const pathIdsSchema = z.array(z.int()).max(100_000);
const pathRowsRequestSchema = z.strictObject({
  pathIds: pathIdsSchema,
  limit: z.int().min(0).max(MAX_PAGE_SIZE).default(50),
});

const pickRange = criteria => pick(criteria, ['fromDate', 'toDate']);

/** Calendar, Totals, Map and a multisport event. None of them reads a track. */
export function createViewQueries({ database, activityReader, parseCriteria }) {
  return {
    /** The result of buildCalendar for `{filter, month}`, with `today`. */
    async getCalendar(unvalidatedRequest = {}) {
      const request = parseInput(calendarRequestSchema, unvalidatedRequest);
      const criteria = await parseCriteria(request.filter);
      const { today, firstWeekday } = criteria.calendar;
      const month =
        request.month ??
        chooseOpeningMonth({
          filterRange: criteria,
          lastMatchDate: await readLastMatchDate(database, criteria),
          today,
        });
      const gridRange = getGridRange(month, firstWeekday);
      const rows = await readMatchedRows(database, {
        ...criteria,
        ...intersectRanges(gridRange, criteria),
      });
      return { ...buildCalendar(month, gridRange, rows), today };
    },

    /**
     * For `{filter, unit, date}`: the page of `bars` that holds `date` (see planBars), the `comparison`
     * (see comparePeriods) and the totals of each sub-sport as `groups`. Null if nothing matches.
     */
    async getTotals(request = {}) {
      const { filter, unit, date } = parseInput(totalsRequestSchema, request);
      const criteria = await parseCriteria(filter);
      const { today } = criteria.calendar;
      const groups = await readSportTotals(database, criteria);
      if (groups.length === 0) return null;

      const filterRange = pickRange(criteria);
      const matchDates = groups.flatMap(group => [group.fromDate, group.toDate]).sort();
      const matchRange = { fromDate: matchDates[0], toDate: matchDates.at(-1) };
      const { ranges, ...page } = planBars(
        { unit, date, filterRange, matchRange },
        criteria.calendar,
      );
      const pageRange = { fromDate: ranges[0].fromDate, toDate: ranges.at(-1).toDate };
      const comparedRange = chooseComparedRange(filterRange, ranges[page.selectedIndex], today);
      const [barGroups, days] = await Promise.all([
        readPeriodTotals(
          database,
          { ...criteria, ...intersectRanges(pageRange, filterRange) },
          unit,
        ),
        readPeriodTotals(
          database,
          {
            ...criteria,
            fromDate: getPreviousRange(comparedRange).fromDate,
            toDate: comparedRange.toDate,
          },
          'day',
        ),
      ]);
      return {
        ...page,
        unit,
        today,
        filterRange,
        groups,
        bars: buildBars(ranges, barGroups),
        comparison: {
          ...comparePeriods(comparedRange, days, today),
          // The previous period lies outside the filter's dates, so it can have further sports.
          onlySport: getCommonValue([...groups, ...days].map(({ sport }) => sport)),
        },
      };
    },

    /** `{pathIds, indoorCount, unmappedCount}`, which add up to the matches, and their `busiestArea`. */
    async getMap(filter) {
      const contents = await readMatchedPathIds(database, await parseCriteria(filter));
      const stride = Math.ceil(contents.pathIds.length / AREA_SAMPLE_COUNT);
      const sampleIds = contents.pathIds.filter((_, index) => index % stride === 0);
      return {
        ...contents,
        busiestArea: findBusiestArea(await readPathBounds(database, sampleIds)),
      };
    },

    /** `[{pathId, path}]` for those of `pathIds` that still exist. */
    readPaths: async pathIds =>
      readPaths(database, parseInput(pathIdsSchema.max(MAX_PAGE_SIZE), pathIds)),

    /** `{rows, hasMore}`: the newest `limit` activities of `pathIds`. */
    async getPathRows(request) {
      const { pathIds, limit } = parseInput(pathRowsRequestSchema, request);
      const rows = await readPathRows(database, pathIds, { limit: limit + 1 });
      return { rows: rows.slice(0, limit), hasMore: rows.length > limit };
    },

    /**
     * The result of summarizeMultisport with the legs' common `title` and `race`, or null. For legs that
     * were recorded separately, `multisportKey` is the id of any of them.
     */
    async getMultisport(multisportKey) {
      const linkedLegs = await readLegRows(database, parseInput(z.string(), multisportKey));
      const legs =
        linkedLegs.length > 0
          ? linkedLegs
          : findSeparateLegs(await readUnlinkedRowsNear(database, multisportKey), multisportKey);
      if (legs.length === 0) return null;
      const races = (await activityReader.readActivities(listIds(legs))).map(({ race }) => race);
      return {
        ...summarizeMultisport(legs),
        title: getCommonValue(legs.map(({ title }) => title)),
        race: races.some(Boolean)
          ? { officialTimeS: getCommonValue(races.map(race => race?.officialTimeS)) }
          : null,
      };
    },
  };
}

import {
  addDays,
  buildDateSeries,
  getWeekEnd,
  getWeekStart,
} from '@lapwing/shared/analysis/dateSeries.js';
import { computeFitnessStates, WARM_UP_DAY_COUNT } from '@lapwing/shared/analysis/fitness.js';
import { getFirstWeekday } from '@lapwing/shared/calc/firstWeekday.js';
import { getToday } from '@lapwing/shared/calc/localTime.js';
import { DAYS_PER_WEEK } from '@lapwing/shared/constants/time.js';
import { ZONE_METRICS } from '@lapwing/shared/constants/training.js';
import { HEALTH_SAMPLE_TYPES } from '@lapwing/shared/schemas/healthSample.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import {
  readActivityYears,
  readDailyLoads,
  readDailyTemperatures,
  readFirstDates,
  readTopBests,
  readWeeklyLoads,
  readWeeklyZoneTimes,
} from '../../repositories/analysis.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
const MAX_WEEK_COUNT = 5200;
const NEW_BEST_DAY_COUNT = 30;

// In both, null means all time.
const yearSchema = z.int().min(MIN_YEAR).max(MAX_YEAR).nullable().default(null);
const weekCountSchema = z.int().min(1).max(MAX_WEEK_COUNT).nullable().default(null);

/** A weekly date series, with its `metric`, for each metric among `rows`. */
function buildZoneSeries(rows, range) {
  return ZONE_METRICS.flatMap(metric => {
    const weeks = rows.filter(row => row.metric === metric);
    return weeks.length > 0 ? { metric, ...buildDateSeries(weeks, range, DAYS_PER_WEEK) } : [];
  });
}

/** The zone series of the whole weeks that overlap `year`, or of all time. */
async function readZoneSeries(database, year, firstWeekday) {
  const rows = await readWeeklyZoneTimes(database, {
    fromDate: getWeekStart(`${year ?? MIN_YEAR}-01-01`, firstWeekday),
    toDate: getWeekEnd(`${year ?? MAX_YEAR}-12-31`, firstWeekday),
    firstWeekday,
  });
  return buildZoneSeries(rows, { fromDate: rows[0]?.date, toDate: rows.at(-1)?.date });
}

/** The figures of Analyze, History and Performance, from summary rows alone. */
export function createAnalysisService({ database, clock, locale, healthSampleStore }) {
  /** From a week's start to today. All time starts at the earliest of `listFirstDates(readFirstDates())`. */
  async function resolveRange(unvalidatedWeekCount, listFirstDates) {
    const weekCount = parseInput(weekCountSchema, unvalidatedWeekCount);
    const today = getToday(clock);
    const [firstDate] = weekCount
      ? [addDays(today, (1 - weekCount) * DAYS_PER_WEEK)]
      : [today, ...listFirstDates(await readFirstDates(database))].filter(Boolean).sort();
    const firstWeekday = getFirstWeekday(locale);
    return { fromDate: getWeekStart(firstDate, firstWeekday), toDate: today, firstWeekday };
  }

  return {
    /** `{years, bests, weeklyZones}` for `year`, or for all time. `years` covers the whole library. */
    async getOverview(unvalidatedYear) {
      const year = parseInput(yearSchema, unvalidatedYear);
      const years = await readActivityYears(database);
      const [bests, weeklyZones] = await Promise.all([
        readTopBests(database, year ? [year] : years),
        readZoneSeries(database, year, getFirstWeekday(locale)),
      ]);
      const newBestCutoffDate = addDays(getToday(clock), -NEW_BEST_DAY_COUNT);
      const isRecent = best => best.localDate > newBestCutoffDate;
      const allTimeBests =
        year && bests.some(isRecent) ? await readTopBests(database, years) : bests;
      const isNew = best => isRecent(best) && allTimeBests.some(other => isEqual(other, best));
      return {
        years,
        bests: bests.map(best => ({ ...best, isNew: isNew(best) })),
        weeklyZones,
      };
    },

    /** Date series for the last `weekCount` weeks: `{weeklyLoad, weeklyZones, daily: {<type>}}`. */
    async getHistory(weekCount) {
      const range = await resolveRange(weekCount, Object.values);
      const [loads, zoneRows, temperatures, samples] = await Promise.all([
        readWeeklyLoads(database, range),
        readWeeklyZoneTimes(database, range),
        readDailyTemperatures(database, range),
        healthSampleStore.listSamples(range),
      ]);
      const healthEntries = HEALTH_SAMPLE_TYPES.map(type => {
        const samplesOfType = samples.filter(sample => sample.type === type);
        return [type, buildDateSeries(samplesOfType, range)];
      });
      return {
        weeklyLoad: buildDateSeries(loads, range, DAYS_PER_WEEK),
        weeklyZones: buildZoneSeries(zoneRows, range),
        daily: {
          ...Object.fromEntries(healthEntries),
          tempC: buildDateSeries(temperatures, range),
        },
      };
    },

    /**
     * A date series of `{fitness, fatigue, form}` for the last `weekCount` weeks, ending today, or
     * null if no load contributes to it.
     */
    async getPerformance(weekCount) {
      const { fromDate, toDate } = await resolveRange(weekCount, dates => [dates.activityDate]);
      const loadRange = { fromDate: addDays(fromDate, -WARM_UP_DAY_COUNT), toDate };
      const loads = await readDailyLoads(database, loadRange);
      if (loads.length === 0) return null;
      const states = computeFitnessStates(buildDateSeries(loads, loadRange).values);
      return { startDate: fromDate, stepDayCount: 1, values: states.slice(WARM_UP_DAY_COUNT) };
    },
  };
}

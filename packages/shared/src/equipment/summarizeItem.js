import { addMonths } from '../calc/addMonths.js';
import { roundOrNull } from '../calc/rounding.js';
import { listIds } from '../collections.js';
import { DAYS_PER_WEEK, MILLISECONDS_PER_DAY, SECONDS_PER_HOUR } from '../constants/time.js';
import { pickItemFields } from './equipmentSchemas.js';
import { assessWear, compareUrgency } from './wear.js';

const RECENT_PERIOD_MS = 84 * MILLISECONDS_PER_DAY;
const MIN_RECENT_DAY_COUNT = 14;
const MIN_RECENT_ACTIVITY_COUNT = 3;
const NO_INITIAL_USAGE = { initialKm: 0, initialH: 0 };

/** `totals` are the `{distanceM, movingTimeS}` of activities. */
export const toUsage = (
  { distanceM, movingTimeS },
  { initialKm, initialH } = NO_INITIAL_USAGE,
) => ({
  usedKm: roundOrNull(initialKm + distanceM / 1000, 6),
  usedH: initialH + movingTimeS / SECONDS_PER_HOUR,
});

/** The start of the period whose use predicts the future. */
export const getRecentStartMs = (item, nowMs) =>
  Math.max(nowMs - RECENT_PERIOD_MS, Date.parse(item.startDate));

/** The rates of the first of `recentUses`, `{sinceMs, totals}`, that has enough use to predict from. */
function computeDailyRates(recentUses, nowMs) {
  const countDays = ({ sinceMs }) => (nowMs - sinceMs) / MILLISECONDS_PER_DAY;
  const use = recentUses.find(
    candidate =>
      countDays(candidate) >= MIN_RECENT_DAY_COUNT &&
      candidate.totals.activityCount >= MIN_RECENT_ACTIVITY_COUNT,
  );
  if (!use) return null;
  const { usedKm, usedH } = toUsage(use.totals);
  return { distance: usedKm / countDays(use), time: usedH / countDays(use) };
}

const buildGauges = ({ usedKm, usedH }, limitKm, limitH, dailyRates) => [
  { measure: 'distance', used: usedKm, limit: limitKm, dailyRate: dailyRates?.distance },
  { measure: 'time', used: usedH, limit: limitH, dailyRate: dailyRates?.time },
];

function summarizeReminder({ reminder, sinceMs, totals, carriedUse }, dailyRates, nowMs) {
  const { id, name, intervalKm, intervalH, intervalMonths } = reminder;
  const countDaysUntil = timeMs => (timeMs - sinceMs) / MILLISECONDS_PER_DAY;
  const calendarDueAtMs = intervalMonths && addMonths(sinceMs, intervalMonths);
  const calendarGauge = {
    measure: 'days',
    used: Math.max(0, countDaysUntil(nowMs)),
    limit: intervalMonths && countDaysUntil(calendarDueAtMs),
    dailyRate: 1,
  };
  const gauges = [
    ...buildGauges(toUsage(totals, carriedUse), intervalKm, intervalH, dailyRates),
    calendarGauge,
  ];
  return {
    id,
    name,
    intervalKm,
    intervalH,
    intervalMonths,
    calendarDueAtMs,
    ...assessWear(gauges, nowMs),
  };
}

/**
 * The item as screens see it. `holders` are what it is fitted to, the nearest first. `totals` are
 * `{distanceM, movingTimeS, activityCount}`, and `intervals` has `{reminder, sinceMs, totals,
 * carriedUse}` for each of its reminders.
 */
export function summarizeItem(item, { holders, totals, recentUses, intervals }, nowMs) {
  const usage = toUsage(totals, item);
  const dailyRates = computeDailyRates(recentUses, nowMs);
  return {
    id: item.id,
    ...pickItemFields(item),
    rules: item.rules,
    formerRules: item.formerRules,
    defaultFor: item.defaultFor,
    retired: item.retiredAtMs !== null,
    retiredAtMs: item.retiredAtMs,
    predecessorId: item.predecessorId,
    parentId: holders[0]?.id ?? null,
    holderIds: listIds(holders),
    bikeId: holders.find(({ type }) => type === 'bike')?.id ?? null,
    ...usage,
    activityCount: totals.activityCount,
    weeklyKm: dailyRates && dailyRates.distance * DAYS_PER_WEEK,
    weeklyH: dailyRates && dailyRates.time * DAYS_PER_WEEK,
    costPerKm: item.price !== null && usage.usedKm > 0 ? item.price / usage.usedKm : null,
    ...assessWear(buildGauges(usage, item.limitKm, item.limitH, dailyRates), nowMs),
    reminders: intervals
      .map(interval => summarizeReminder(interval, dailyRates, nowMs))
      .sort(compareUrgency),
  };
}

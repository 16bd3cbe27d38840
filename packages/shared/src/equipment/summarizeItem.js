import { addMonths } from '../calc/addMonths.js';
import { roundOrNull } from '../calc/rounding.js';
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

function computeDailyRates(item, recentTotals, nowMs) {
  const dayCount = (nowMs - getRecentStartMs(item, nowMs)) / MILLISECONDS_PER_DAY;
  const hasEnoughUse =
    dayCount >= MIN_RECENT_DAY_COUNT && recentTotals.activityCount >= MIN_RECENT_ACTIVITY_COUNT;
  if (item.retiredAtMs !== null || !hasEnoughUse) return null;
  const { usedKm, usedH } = toUsage(recentTotals);
  return { distance: usedKm / dayCount, time: usedH / dayCount };
}

const buildGauges = ({ usedKm, usedH }, limitKm, limitH, dailyRates) => [
  { measure: 'distance', used: usedKm, limit: limitKm, dailyRate: dailyRates?.distance },
  { measure: 'time', used: usedH, limit: limitH, dailyRate: dailyRates?.time },
];

function summarizeReminder({ reminder, sinceMs, totals }, dailyRates, nowMs) {
  const { id, name, intervalKm, intervalH, intervalMonths } = reminder;
  const countDaysUntil = timeMs => (timeMs - sinceMs) / MILLISECONDS_PER_DAY;
  const calendarGauge = {
    measure: 'days',
    used: Math.max(0, countDaysUntil(nowMs)),
    limit: intervalMonths && countDaysUntil(addMonths(sinceMs, intervalMonths)),
    dailyRate: 1,
  };
  const gauges = [
    ...buildGauges(toUsage(totals), intervalKm, intervalH, dailyRates),
    calendarGauge,
  ];
  return { id, name, intervalKm, intervalH, intervalMonths, ...assessWear(gauges, nowMs) };
}

/**
 * The item as screens see it. `totals` and `recentTotals` are `{distanceM, movingTimeS,
 * activityCount}`, and `intervals` holds `{reminder, sinceMs, totals}` for each of its reminders.
 */
export function summarizeItem(item, { bikeId, totals, recentTotals, intervals }, nowMs) {
  const usage = toUsage(totals, item);
  const dailyRates = computeDailyRates(item, recentTotals, nowMs);
  return {
    id: item.id,
    ...pickItemFields(item),
    retired: item.retiredAtMs !== null,
    retiredAtMs: item.retiredAtMs,
    predecessorId: item.predecessorId,
    bikeId,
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

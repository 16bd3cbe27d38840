import { MILLISECONDS_PER_DAY } from '../constants/time.js';

export const WARNING_FRACTION = 0.9;

/** In order of urgency. For a reminder, "replace" means that the service is due. */
const WEAR_STATUSES = ['fine', 'warning', 'replace'];

// Distances are stored to the centimetre, so whole miles can sum to just short of a limit in miles.
const TOLERANCES = { distance: 0.0005, time: 1e-9, days: 0 };
// A rounded percentage must not claim a threshold that the status has not reached.
const MAX_PERCENTS = { fine: 89, warning: 99, replace: Infinity };
const MAX_FORECAST_MS = 5 * 365 * MILLISECONDS_PER_DAY;

/** The fields of an item that hold each measure, and its quantity for getUnit. */
export const MEASURE_FIELDS = {
  distance: { used: 'usedKm', limit: 'limitKm', weekly: 'weeklyKm', quantity: 'usageDistance' },
  time: { used: 'usedH', limit: 'limitH', weekly: 'weeklyH', quantity: 'usageTime' },
};

export function getGaugeStatus({ measure, used, limit }) {
  const reached = used + TOLERANCES[measure];
  if (reached >= limit) return 'replace';
  return reached >= limit * WARNING_FRACTION ? 'warning' : 'fine';
}

export const getStatusRank = status => WEAR_STATUSES.indexOf(status);

function predictLimitTimeMs(gauges, nowMs) {
  const remainingTimesMs = gauges
    .filter(gauge => gauge.dailyRate > 0)
    .map(({ used, limit, dailyRate }) => ((limit - used) / dailyRate) * MILLISECONDS_PER_DAY);
  const remainingMs = Math.min(...remainingTimesMs);
  return Number.isFinite(remainingMs) ? Math.round(nowMs + remainingMs) : null;
}

/**
 * Assesses `[{measure, used, limit, dailyRate}]`. `wear` is the gauge nearest to its limit, or null
 * without one. `limitAtMs` is when the first limit will be reached, or null if that is unknown or past.
 * `dueAtMs` is the same, but null beyond five years.
 */
export function assessWear(allGauges, nowMs) {
  const gauges = allGauges.filter(gauge => gauge.limit !== null);
  if (gauges.length === 0) return { status: 'fine', wear: null, limitAtMs: null, dueAtMs: null };
  const [{ status, wear }] = gauges
    .map(({ measure, used, limit }) => ({
      status: getGaugeStatus({ measure, used, limit }),
      wear: { measure, used, limit, fraction: used / limit },
    }))
    .sort(compareUrgency);
  const limitAtMs = status === 'replace' ? null : predictLimitTimeMs(gauges, nowMs);
  return {
    status,
    wear: { ...wear, percent: Math.min(Math.round(wear.fraction * 100), MAX_PERCENTS[status]) },
    limitAtMs,
    dueAtMs: limitAtMs - nowMs <= MAX_FORECAST_MS ? limitAtMs : null,
  };
}

/** Orders results of assessWear, the most urgent first. */
export function compareUrgency(a, b) {
  return (
    getStatusRank(b.status) - getStatusRank(a.status) ||
    (b.wear?.fraction ?? -1) - (a.wear?.fraction ?? -1)
  );
}

/** The measure in which an item's usage is shown. */
export const getPrimaryMeasure = ({ wear, usedKm, usedH }) =>
  wear?.measure ?? (usedKm === 0 && usedH > 0 ? 'time' : 'distance');

import { roundOrNull } from '../calc/rounding.js';
import { MAX_DISTANCE_M, MAX_DURATION_S } from '../constants/limits.js';
import { SERIES_DEFINITIONS } from '../constants/series.js';
import { IMPOSSIBLE_SPEED_MPS } from '../constants/sports.js';
import { SECONDS_PER_DAY } from '../constants/time.js';

const MAX_UNCONFIRMED_DURATION_S = 7 * SECONDS_PER_DAY;
const MIN_ELAPSED_SPAN_FRACTION = 0.99;
const MAX_CLIMB_RATE_MPS = 10;
const MAX_CALORIES_PER_S = 2;
const MIN_TIMED_DISTANCE_FRACTION = 0.5;
const COMPLETE_DISTANCE_FRACTION = 0.98;
// A device distance below this fraction of the points' distance is not in metres.
const MIN_DEVICE_DISTANCE_FRACTION = 0.002;
// Noise explains less climbing than this, so a device's total of 0 stands against it.
const MIN_CERTAIN_CLIMB_M = 20;
// Samples that cover this share of the duration bound the device's average.
const MIN_SAMPLED_TIME_FRACTION = 0.5;

// By how much of a total cleaning must change it before the device's own value is in doubt.
const TOLERANCES_BY_TOTAL = {
  avgHr: 0.01,
  maxHr: 0.01,
  avgPowerW: 0.01,
  maxPowerW: 0.01,
  distanceM: 0.1,
  movingTimeS: 0.1,
  ascentM: 0.1,
};

/**
 * The `device` totals of an activity or lap without those that include outliers or lifts, which is
 * so if they are nearer to the totals of the `uncleaned` points than to the `computed` ones.
 */
export function selectTrustedTotals(device, computed, uncleaned) {
  if (!uncleaned) return device;
  const trusted = { ...device };
  for (const [name, tolerance] of Object.entries(TOLERANCES_BY_TOTAL)) {
    if ([device, computed, uncleaned].some(totals => totals[name] == null)) continue;
    const isChanged = Math.abs(uncleaned[name] - computed[name]) > tolerance * uncleaned[name];
    const getError = totals => Math.abs(device[name] - totals[name]);
    if (isChanged && getError(uncleaned) < getError(computed)) trusted[name] = null;
  }
  return trusted;
}

// A `deviceValue` of 0 is used only when there is no `computedValue`.
function chooseTotal(deviceValue, maxValue, computedValue = null) {
  if (deviceValue > 0 && deviceValue <= maxValue) return deviceValue;
  return computedValue ?? (deviceValue === 0 ? 0 : null);
}

function resolveTimes(device, computed, getPausedTimeS) {
  const pointSpanS = computed.elapsedS <= MAX_DURATION_S ? computed.elapsedS : 0;
  const maxTimeS = Math.max(MAX_UNCONFIRMED_DURATION_S, 1.1 * pointSpanS);
  // An app that states only one time can mean a timer time, which must not lose the pauses again.
  const isTimerTime =
    !device.durationS &&
    device.elapsedS < MIN_ELAPSED_SPAN_FRACTION * pointSpanS &&
    getPausedTimeS(pointSpanS) > 0;
  const elapsedS =
    chooseTotal(device.elapsedS, isTimerTime ? 0 : maxTimeS, pointSpanS || computed.movingTimeS) ??
    0;
  const durationS = chooseTotal(device.durationS, maxTimeS, elapsedS - getPausedTimeS(elapsedS));
  return {
    elapsedS: Math.round(Math.max(elapsedS, durationS)),
    durationS: Math.round(durationS),
  };
}

// Points that time only a part of the distance would give too high an average speed.
function resolveMovingTimeS(device, computed, { durationS, distanceM, isPoolSwim }) {
  const { movingTimeS, timedDistanceM, stationaryTimeS = 0 } = computed;
  // A watch times the active lengths more finely than its points do.
  if (isPoolSwim && device.movingTimeS > 0 && device.movingTimeS < durationS) {
    return device.movingTimeS;
  }
  if (movingTimeS === null || !(timedDistanceM >= MIN_TIMED_DISTANCE_FRACTION * distanceM)) {
    return chooseTotal(device.movingTimeS, Infinity, durationS);
  }
  if (timedDistanceM >= COMPLETE_DISTANCE_FRACTION * distanceM) return movingTimeS;
  const estimateS = device.movingTimeS || (movingTimeS * distanceM) / timedDistanceM;
  return Math.max(movingTimeS, Math.min(estimateS, durationS - stationaryTimeS));
}

function isOutsideSamples(average, samples, durationS) {
  const isSampled = samples?.coveredTimeS > MIN_SAMPLED_TIME_FRACTION * durationS;
  return isSampled && (average < Math.floor(samples.min) || average > Math.ceil(samples.max));
}

/** The totals of an activity or lap: the device's where plausible, else those computed from points. */
export function resolveTotals({ device, computed, getPausedTimeS, ...rules }) {
  const { sport, hasFinalTotals, isPoolSwim } = rules;
  const times = resolveTimes(device, computed, getPausedTimeS);
  const resolveTotal = (name, maxValue, decimalCount) =>
    roundOrNull(chooseTotal(device[name], maxValue, computed[name]), decimalCount);
  const getRateLimit = maxRate => (times.elapsedS > 0 ? maxRate * times.elapsedS : Infinity);
  const maxDistanceM = Math.min(MAX_DISTANCE_M, getRateLimit(IMPOSSIBLE_SPEED_MPS[sport]));
  const { hr, powerW, cadence } = SERIES_DEFINITIONS;
  const getAverageLimit = (name, sensorName, { max }) =>
    isOutsideSamples(device[name], computed.sensors?.[sensorName], times.durationS) ? 0 : max;
  // Without samples, a device's power of 0 means that there was no power meter.
  const resolvePower = (name, maxW) => resolveTotal(name, maxW) || roundOrNull(computed[name]);
  const resolveClimb = name =>
    device[name] === 0 && (hasFinalTotals || computed[name] < MIN_CERTAIN_CLIMB_M)
      ? 0
      : resolveTotal(name, getRateLimit(MAX_CLIMB_RATE_MPS), 1);
  const isInMetres = !(device.distanceM < MIN_DEVICE_DISTANCE_FRACTION * computed.distanceM);
  const distanceM = resolveTotal('distanceM', isInMetres ? maxDistanceM : 0, 2) ?? 0;
  const movingTimeS =
    (hasFinalTotals ? device.movingTimeS : null) ??
    resolveMovingTimeS(device, computed, { ...times, distanceM, isPoolSwim });
  return {
    ...times,
    movingTimeS: Math.round(Math.min(movingTimeS, times.durationS)),
    distanceM,
    ascentM: resolveClimb('ascentM'),
    descentM: resolveClimb('descentM'),
    avgHr: resolveTotal('avgHr', getAverageLimit('avgHr', 'hr', hr)) || null,
    maxHr: resolveTotal('maxHr', hr.max) || null,
    avgPowerW: resolvePower('avgPowerW', getAverageLimit('avgPowerW', 'power', powerW)),
    maxPowerW: resolvePower('maxPowerW', powerW.max),
    avgCadence:
      resolveTotal('avgCadence', getAverageLimit('avgCadence', 'cadence', cadence), 1) || null,
    calories: resolveTotal('calories', getRateLimit(MAX_CALORIES_PER_S)) || null,
  };
}

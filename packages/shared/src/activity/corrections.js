// A correction is `{distanceM, durationS}`, where null or undefined keeps the measured value.
import { roundOrNull } from '../calc/rounding.js';
import { MAX_PLAUSIBLE_SPEED_MPS } from './implausibleSpeed.js';

// A signal gap whose mean speed is below this fraction of the measured speed includes a stop.
const MIN_GAP_SPEED_RATIO = 2 / 3;

/**
 * The distance and moving time that a longer `distanceM` adds to the time without a signal. That
 * distance was covered there, so it must not make the measured part faster. After a cut,
 * `filledGap` is the share of this that was kept.
 */
export function fillSignalGap({ totals, signalGap, filledGap, sport }, distanceM) {
  if (filledGap && distanceM != null) return filledGap;
  const addedM = (distanceM ?? 0) - totals.distanceM;
  if (!signalGap || addedM <= 0) return { distanceM: 0, movingTimeS: 0 };
  const measuredTimeS = Math.max(1, totals.movingTimeS - signalGap.movingTimeS);
  const measuredSpeedMps = (totals.distanceM - signalGap.distanceM) / measuredTimeS;
  const maxSpeedMps = MAX_PLAUSIBLE_SPEED_MPS[sport] ?? Infinity;
  const gapM = Math.min(signalGap.distanceM + addedM, maxSpeedMps * signalGap.timeS);
  if (gapM <= signalGap.distanceM) return { distanceM: 0, movingTimeS: 0 };
  const gapMovingTimeS = Math.min(signalGap.timeS, gapM / (MIN_GAP_SPEED_RATIO * measuredSpeedMps));
  return {
    distanceM: gapM - signalGap.distanceM,
    movingTimeS: Math.max(0, Math.round(gapMovingTimeS - signalGap.movingTimeS)),
  };
}

/** The totals of `measurement` with the correction applied, and their `avgSpeedMps`. */
export function correctTotals(measurement, correction) {
  const { totals, deviceTotals } = measurement;
  const distanceM = correction.distanceM ?? totals.distanceM;
  const durationS = correction.durationS ?? totals.durationS;
  const movingTimeS =
    correction.durationS ??
    Math.min(durationS, totals.movingTimeS + fillSignalGap(measurement, distanceM).movingTimeS);
  // A source that states only its start and end keeps both when its pauses are subtracted.
  const keepsEnd = deviceTotals?.elapsedS > durationS && !deviceTotals.durationS;
  const speedTimeS = movingTimeS || durationS;
  return {
    avgSpeedMps: distanceM > 0 && speedTimeS > 0 ? distanceM / speedTimeS : null,
    ...totals,
    elapsedS: totals.elapsedS + (keepsEnd ? 0 : durationS - totals.durationS),
    durationS,
    movingTimeS,
    distanceM,
  };
}

/** The measured `totals` of a part of `activity`, with their share of each of its corrections. */
export function correctPartTotals(activity, totals) {
  function prorateCorrection(name, editedValue) {
    const wholeValue = activity.measurement.totals[name];
    return editedValue != null && wholeValue > 0 ? (editedValue * totals[name]) / wholeValue : null;
  }
  const correction = {
    distanceM: roundOrNull(prorateCorrection('distanceM', activity.editedDistanceM), 2),
    durationS: roundOrNull(prorateCorrection('durationS', activity.editedDurationS)),
  };
  const ascentM =
    roundOrNull(prorateCorrection('ascentM', activity.editedAscentM), 1) ?? totals.ascentM;
  return { ...correctTotals({ totals }, correction), ascentM };
}

/** The factor by which a corrected distance, as after a treadmill run, stretches points and laps. */
export function getDistanceScale({ measurement, editedDistanceM }) {
  const { distanceM } = measurement.totals;
  if (editedDistanceM == null || !(distanceM > 0)) return 1;
  const scaledM = editedDistanceM - fillSignalGap(measurement, editedDistanceM).distanceM;
  return Math.abs(scaledM - distanceM) < 0.001 ? 1 : scaledM / distanceM;
}

export function scaleSeriesDistance(series, scale) {
  if (scale === 1) return series;
  const scaledSeries = { ...series };
  for (const seriesName of ['distM', 'speedMps']) {
    if (series[seriesName])
      scaledSeries[seriesName] = series[seriesName].map(value => value * scale);
  }
  return scaledSeries;
}

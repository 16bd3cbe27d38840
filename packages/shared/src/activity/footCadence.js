// Cadence on foot is stored in strides a minute, but many devices count steps, and some do so only
// in their samples or only in their totals.
import { clamp, sumBy } from 'es-toolkit/math';
import { isFootSport, STEPS_PER_STRIDE } from '../constants/sports.js';
import { sampleColumn, sampleSpeedMps } from '../formats/sampleMotion.js';

// The highest typical stride rate rises with speed: 100 is a walker's steps but a runner's strides.
const STRIDE_RATE_LIMIT_PER_MPS = 55;
const MIN_STRIDE_RATE_LIMITS = { run: 100, walk: 80, hike: 80 };
const MAX_STRIDE_RATE_LIMIT = 120;
// An average in strides cannot lie this far above the samples' 90th percentile.
const MAX_AVERAGE_RATIO = 1.25;

function isStepRate(cadence, { sport, series, deviceTotals }) {
  const minLimit = MIN_STRIDE_RATE_LIMITS[sport];
  if (!(cadence > minLimit)) return false;
  const speedMps = sampleSpeedMps(series).median || deviceTotals.distanceM / deviceTotals.durationS;
  if (!(speedMps > 0 && speedMps < Infinity))
    return sport !== 'run' || cadence > MAX_STRIDE_RATE_LIMIT;
  return cadence > clamp(STRIDE_RATE_LIMIT_PER_MPS * speedMps, minLimit, MAX_STRIDE_RATE_LIMIT);
}

function averageLapCadence(laps) {
  const getWeight = lap => (lap.avgCadence > 0 ? lap.durationS || lap.elapsedS || 1 : 0);
  return sumBy(laps, lap => getWeight(lap) * (lap.avgCadence ?? 0)) / sumBy(laps, getWeight);
}

const toStrideRate = stepRate => stepRate && stepRate / STEPS_PER_STRIDE;
const convertAverage = totals => ({ ...totals, avgCadence: toStrideRate(totals.avgCadence) });

/** Returns `draft` with the cadence of its samples, laps and totals in strides. It changes no column. */
export function normalizeFootCadence(draft) {
  if (!isFootSport(draft.sport)) return draft;
  const { series, laps, deviceTotals } = draft;
  const { median, high } = sampleColumn(series.cadence);
  const hasStepSamples = isStepRate(median, draft);
  const maxAverage = MAX_AVERAGE_RATIO * (hasStepSamples ? toStrideRate(high) : high);
  const isStepAverage = cadence =>
    maxAverage > 0 ? cadence > maxAverage : isStepRate(cadence, draft);
  return {
    ...draft,
    ...(hasStepSamples && { series: { ...series, cadence: series.cadence.map(toStrideRate) } }),
    ...(isStepAverage(averageLapCadence(laps)) && { laps: laps.map(convertAverage) }),
    ...(isStepAverage(deviceTotals.avgCadence) && { deviceTotals: convertAverage(deviceTotals) }),
  };
}

// A health store keeps the route and each quantity on its own clock. A track has one time column,
// so each quantity becomes a curve, `{times, values}`, that is resampled at the track's times.
import { clamp } from 'es-toolkit/math';
import { getCoveredTimeS } from '../track/averages.js';
import { resampleColumn } from '../track/resampleColumn.js';
import { convertStepsToCadence, selectAmounts, sortSamples } from './workoutSamples.js';

// HealthKit condenses old workouts into samples that each span minutes.
const MAX_RATE_STEP_S = 15;
// A sample this close to a point of the track needs no point of its own.
const MAX_POINT_DISTANCE_S = 5;
// Fewer samples give a total, but no pace that bests could be taken from.
const MIN_DISTANCE_SAMPLE_COUNT = 3;
const MIN_HEART_RATE_TIME_S = 30;
const ROUTE_FIELDS = ['lat', 'lon', 'eleM', 'speedMps'];

const toCurve = (times, values) => ({
  times: Float64Array.from(times),
  values: Float64Array.from(values),
});

/** Whether a time, in seconds from the start, lies inside the activity and outside its pauses. */
function createActiveTest({ startMs, endMs, pauses }) {
  const elapsedS = (endMs - startMs) / 1000;
  return timeS =>
    timeS >= 0 &&
    timeS <= elapsedS &&
    !pauses.some(({ startS, endS }) => timeS > startS && timeS < endS);
}

function buildRateCurve(samples, period) {
  const isActive = createActiveTest(period);
  const [times, values] = [[], []];
  for (const { startMs, endMs, value } of sortSamples(samples)) {
    const spanS = (endMs - startMs) / 1000;
    const stepCount = Math.max(1, Math.ceil(spanS / MAX_RATE_STEP_S));
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      const timeS = (startMs - period.startMs) / 1000 + ((stepIndex + 0.5) * spanS) / stepCount;
      if (!isActive(timeS) || timeS <= times[times.length - 1]) continue;
      times.push(timeS);
      values.push(value);
    }
  }
  return toCurve(times, values);
}

const buildHeartRateCurve = (samples, period) =>
  buildRateCurve(
    samples.filter(({ value }) => value > 0),
    period,
  );

function buildDistanceCurve(samples, period) {
  const amounts = selectAmounts(samples, period);
  const [times, values] = [[], []];
  if (amounts.length < MIN_DISTANCE_SAMPLE_COUNT) return toCurve(times, values);
  let distanceM = 0;
  const addPoint = timeMs => {
    const timeS = (clamp(timeMs, period.startMs, period.endMs) - period.startMs) / 1000;
    if (timeS <= times[times.length - 1]) return;
    times.push(timeS);
    values.push(distanceM);
  };
  for (const { startMs, endMs, value } of amounts) {
    addPoint(startMs);
    distanceM += value;
    addPoint(endMs);
  }
  return toCurve(times, values);
}

/** Adds those of `otherTimes` that fall in a gap of `times`. Both are in ascending order. */
function fillTimeGaps(times, otherTimes) {
  let nextIndex = 0;
  const addedTimes = otherTimes.filter(timeS => {
    while (times[nextIndex] < timeS - MAX_POINT_DISTANCE_S) nextIndex++;
    return !(times[nextIndex] <= timeS + MAX_POINT_DISTANCE_S);
  });
  return addedTimes.length > 0 ? Float64Array.from([...times, ...addedTimes]).sort() : times;
}

/** The series of `workout` during `period`, which is `{startMs, endMs, pauses}`. */
export function buildWorkoutSeries({ route, samples }, period) {
  const { hr = [], powerW = [], cadence = [], stepCount = [], distanceM = [] } = samples;
  const isActive = createActiveTest(period);
  const getTimeS = fix => (fix.timeMs - period.startMs) / 1000;
  const fixes = route.filter(fix => isActive(getTimeS(fix))).sort((a, b) => a.timeMs - b.timeMs);
  const stepCadence = convertStepsToCadence(selectAmounts(stepCount, period));
  const curves = Object.entries({
    powerW: buildRateCurve(powerW, period),
    distM: buildDistanceCurve(fixes.length > 0 ? [] : distanceM, period),
    hr: buildHeartRateCurve(hr, period),
    cadence: buildRateCurve(cadence.length > 0 ? cadence : stepCadence, period),
  }).filter(([, curve]) => curve.times.length > 0);

  const fixTimes = Float64Array.from(fixes.map(getTimeS));
  const t = curves.reduce((times, [, curve]) => fillTimeGaps(times, curve.times), fixTimes);
  const series = { t };
  for (const field of fixes.length > 0 ? ROUTE_FIELDS : []) {
    let fixIndex = 0;
    series[field] = t.map(timeS =>
      timeS === fixTimes[fixIndex] ? (fixes[fixIndex++][field] ?? NaN) : NaN,
    );
  }
  for (const [seriesName, { times, values }] of curves) {
    series[seriesName] = resampleColumn(
      times,
      values,
      t,
      seriesName === 'distM' ? Infinity : undefined,
    );
  }
  return series;
}

/** The series `{t, hr}` of the `samples` in `period`. Null if they cover too little time. */
export function buildHeartRateSeries(samples, period) {
  const { times, values } = buildHeartRateCurve(samples, period);
  const series = { t: Float64Array.from(times), hr: Float64Array.from(values) };
  return getCoveredTimeS(series, 'hr') >= MIN_HEART_RATE_TIME_S ? series : null;
}

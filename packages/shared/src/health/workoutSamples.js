// A workout sample is `{startMs, endMs, value}`. A rate (heart rate, power, cadence) holds for its
// whole interval; an amount (distance, steps, ascent, calories) accrues over it.
import { sumBy } from 'es-toolkit/math';
import { STEPS_PER_STRIDE } from '../constants/sports.js';
import { SECONDS_PER_MINUTE } from '../constants/time.js';

const BOUNDARY_TOLERANCE_MS = 60_000;
// A watch counts whole steps every few seconds, which is too coarse for a cadence.
const MIN_CADENCE_INTERVAL_MS = 10_000;
const MAX_STEP_GAP_MS = 1000;

export const sortSamples = samples =>
  [...samples].sort((a, b) => a.startMs - b.startMs || b.endMs - a.endMs);

/** The amounts that belong to `period`, in order, without those that repeat another's interval. */
export function selectAmounts(samples, period) {
  let coveredUntilMs = period.startMs;
  return sortSamples(samples).filter(({ startMs, endMs }) => {
    const middleMs = (startMs + endMs) / 2;
    const overhangMs = Math.max(period.startMs - startMs, endMs - period.endMs);
    if (middleMs < coveredUntilMs || middleMs > period.endMs) return false;
    if (overhangMs > BOUNDARY_TOLERANCE_MS) return false;
    coveredUntilMs = endMs;
    return true;
  });
}

/** Null without samples. */
export function sumAmounts(samples) {
  return samples.length > 0 ? sumBy(samples, ({ value }) => value) : null;
}

/** Converts ordered step counts to strides a minute. */
export function convertStepsToCadence(stepSamples) {
  const groups = [];
  for (const { startMs, endMs, value } of stepSamples) {
    const group = groups[groups.length - 1];
    const isGroupOpen = group && group.endMs - group.startMs < MIN_CADENCE_INTERVAL_MS;
    if (isGroupOpen && startMs - group.endMs <= MAX_STEP_GAP_MS) {
      Object.assign(group, { endMs, value: group.value + value });
    } else if (endMs > startMs) {
      groups.push({ startMs, endMs, value });
    }
  }
  return groups.map(({ startMs, endMs, value }) => {
    const durationMin = (endMs - startMs) / 1000 / SECONDS_PER_MINUTE;
    return { startMs, endMs, value: value / STEPS_PER_STRIDE / durationMin };
  });
}

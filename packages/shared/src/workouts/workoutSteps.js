import { range } from 'es-toolkit/math';
import { findKey } from 'es-toolkit/object';
import { TARGET_METRICS } from './workoutSchema.js';

// A target of one value, as for a trainer that holds the power, is met within this fraction of it.
const SINGLE_VALUE_TOLERANCE = 0.03;
// A value that is displayed as the bound is on target.
const ROUNDING_TOLERANCE = 0.002;

/** The steps in the order in which they are done, each with its `repetition` of a repeat, or null. */
export const expandSteps = steps =>
  steps.flatMap(block =>
    block.kind === 'repeat'
      ? range(1, block.count + 1).flatMap(repetition =>
          block.steps.map(step => ({ ...step, repetition, repetitionCount: block.count })),
        )
      : [{ ...block, repetition: null, repetitionCount: null }],
  );

/** Gives a zone or a percentage its `min` and `max`. A bound that `references` lacks stays null. */
export function resolveTarget(target, references) {
  const { metric, zone, minPercent, maxPercent } = target;
  if (zone !== null) {
    const bounds = references.zoneBounds[metric];
    return { ...target, min: bounds?.[zone - 1] ?? null, max: bounds?.[zone] ?? null };
  }
  if (minPercent === null) return target;
  const referenceValue = references[TARGET_METRICS[metric].referenceName];
  const toBound = percent => (referenceValue ? Math.round((referenceValue * percent) / 100) : null);
  return { ...target, min: toBound(minPercent), max: toBound(maxPercent) };
}

/** The values that meet a resolved `target`, with infinite open ends; null if it has no bounds. */
export function getAcceptedRange(target) {
  if (!target || (target.min ?? target.max) === null) return null;
  const tolerance = target.min === target.max ? SINGLE_VALUE_TOLERANCE : ROUNDING_TOLERANCE;
  return {
    min: (target.min ?? -Infinity) * (1 - tolerance),
    max: (target.max ?? Infinity) * (1 + tolerance),
  };
}

/** 'low', 'onTarget' or 'high'. */
export function classifyValue({ min, max }, value) {
  if (value < min) return 'low';
  return value > max ? 'high' : 'onTarget';
}

const LAP_VALUE_GETTERS = {
  pace: ({ distanceM, durationS }) => (distanceM > 0 ? distanceM / durationS : null),
  hr: lap => lap.avgHr,
  power: lap => lap.avgPowerW,
  cadence: lap => lap.avgCadence,
};

/**
 * A lap's average `value` of its target's `metric`, or else of the first metric that it has, and the
 * `verdict` against the target. Either may be null.
 */
export function compareLapToTarget(lap, target) {
  const metric = target?.metric ?? findKey(LAP_VALUE_GETTERS, getValue => getValue(lap)) ?? 'pace';
  const value = LAP_VALUE_GETTERS[metric](lap) ?? null;
  const acceptedRange = getAcceptedRange(target);
  const verdict = acceptedRange && value !== null ? classifyValue(acceptedRange, value) : null;
  return { metric, value, verdict };
}

// A refinement's message is an error code, which forms and the import result translate.
import { z } from 'zod';
import { SPORTS } from '../constants/sports.js';
import { SECONDS_PER_DAY } from '../constants/time.js';
import { ZONE_COUNT, ZONE_METRICS } from '../constants/training.js';
import { defineNullable } from '../schemas/fields.js';
import { countSteps, MAX_STEP_COUNT } from './stepLimits.js';

export const STEP_KINDS = ['warmUp', 'work', 'recovery', 'coolDown'];
export const MIN_REPEAT_COUNT = 2;
export const MAX_REPEAT_COUNT = 99;
export const MAX_WORKOUT_NAME_LENGTH = 80;

/** Values are in stored units, so a pace is a speed in m/s and its `min` is the slower bound. */
export const TARGET_METRICS = {
  pace: { quantity: 'speed', minValue: 0.2, maxValue: 30 },
  hr: { quantity: 'heartRate', minValue: 30, maxValue: 250, referenceName: 'maxHr' },
  power: { quantity: 'power', minValue: 0, maxValue: 3000, referenceName: 'ftpW' },
  cadence: { quantity: 'cadence', minValue: 5, maxValue: 250 },
};

const metricSchema = z.enum(Object.keys(TARGET_METRICS));
const nameSchema = z.string().trim().max(MAX_WORKOUT_NAME_LENGTH);
const percentSchema = defineNullable(z.number().min(0).max(1000));

const defineLength = (type, min, max) =>
  z.object({ type: z.literal(type), value: z.number().min(min).max(max) });

/** The seconds or metres after which a step or an automatic lap ends. */
export const lengthSchema = z.discriminatedUnion('type', [
  defineLength('time', 1, SECONDS_PER_DAY),
  defineLength('distance', 10, 1_000_000),
]);

const targetShape = z.object({
  metric: metricSchema,
  min: defineNullable(z.number()),
  max: defineNullable(z.number()),
  zone: defineNullable(z.int().min(1).max(ZONE_COUNT)),
  // Of the FTP or the maximum heart rate.
  minPercent: percentSchema,
  maxPercent: percentSchema,
});

const addIssue = (context, name, message) =>
  context.addIssue({ code: 'custom', path: [name], message });

/** Refines `{metric, min, max}`, either of whose bounds may be null. */
export function checkRange(range, context) {
  const { minValue, maxValue } = TARGET_METRICS[range.metric];
  const implausibleName = ['min', 'max'].find(
    name => range[name] !== null && (range[name] < minValue || range[name] > maxValue),
  );
  if (implausibleName) addIssue(context, implausibleName, 'target_implausible');
  else if (range.min > (range.max ?? Infinity)) addIssue(context, 'max', 'target_inverted');
}

function checkTarget(target, context) {
  const { metric, zone, minPercent, maxPercent } = target;
  if (zone !== null) {
    if (!ZONE_METRICS.includes(metric)) addIssue(context, 'zone', 'target_implausible');
    return;
  }
  const isPercent = (minPercent ?? maxPercent) !== null;
  for (const name of isPercent ? ['minPercent', 'maxPercent'] : ['min', 'max']) {
    if (target[name] === null) addIssue(context, name, 'required');
  }
  if (!isPercent) checkRange(target, context);
  else if (!TARGET_METRICS[metric].referenceName) addIssue(context, 'metric', 'target_implausible');
  else if (minPercent > (maxPercent ?? Infinity))
    addIssue(context, 'maxPercent', 'target_inverted');
}

export const stepSchema = z.object({
  kind: z.enum(STEP_KINDS),
  name: defineNullable(nameSchema.transform(name => name || null)),
  // null ends the step on Lap.
  length: defineNullable(lengthSchema),
  target: defineNullable(targetShape.superRefine(checkTarget)),
});

const repeatSchema = z.object({
  kind: z.literal('repeat'),
  count: z.int().min(MIN_REPEAT_COUNT).max(MAX_REPEAT_COUNT),
  steps: z.array(stepSchema).min(1, 'workout_empty_repeat'),
});

export const workoutSchema = z.object({
  name: nameSchema.min(1),
  sport: z.enum(SPORTS),
  steps: z
    .array(z.discriminatedUnion('kind', [stepSchema, repeatSchema]))
    .min(1, 'workout_no_steps')
    .refine(steps => countSteps(steps) <= MAX_STEP_COUNT, 'workout_too_many_steps'),
});

/** The athlete's values that turn a zone or a percentage into a range. */
export const targetReferencesSchema = z.object({
  maxHr: defineNullable(z.number()),
  ftpW: defineNullable(z.number()),
  zoneBounds: z.partialRecord(metricSchema, z.array(z.number()).nullable()).default({}),
});

/** What a lap that was a workout step holds besides its totals. */
export const stepLapShape = {
  name: nameSchema.optional(),
  step: z
    .object({
      kind: z.enum(STEP_KINDS),
      length: defineNullable(lengthSchema),
      repetition: defineNullable(z.int().positive()),
      repetitionCount: defineNullable(z.int().positive()),
    })
    .optional(),
  // `min` and `max` are the bounds that applied at the time, also for a zone or a percentage.
  target: targetShape.optional(),
};

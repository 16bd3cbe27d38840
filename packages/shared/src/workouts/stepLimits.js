import { sumBy } from 'es-toolkit/math';
import { assertCount } from '../formats/fileLimits.js';
import { LapwingError } from '../LapwingError.js';

/** With every repetition counted. */
export const MAX_STEP_COUNT = 200;

/** The number of steps that an athlete does. Repeats may be nested, as they are in files. */
export const countSteps = steps =>
  sumBy(steps, step => (step.kind === 'repeat' ? step.count * countSteps(step.steps) : 1));

/** A repeat block of a file. Checking each block as it is built bounds the work for nested ones. */
export function buildRepeat(count, steps) {
  if (!Number.isInteger(count) || count < 1 || steps.length === 0) {
    const message = `A repeat has count ${count} and ${steps.length} steps`;
    throw new LapwingError('workout_file_invalid', message);
  }
  assertStepCount(count * countSteps(steps));
  return { kind: 'repeat', count, steps };
}

export const assertStepCount = stepCount =>
  assertCount('workout_file_too_long', 'stepCount', stepCount, MAX_STEP_COUNT);

/** A file's steps and repeats together: each step could have a repeat of its own. */
export const MAX_ELEMENT_COUNT = 2 * MAX_STEP_COUNT;
export const assertElementCount = elementCount => assertStepCount(Math.ceil(elementCount / 2));

import { findKey } from 'es-toolkit/object';
import { LapwingError } from '../LapwingError.js';
import { assertStepCount, countSteps } from './stepLimits.js';
import {
  MAX_REPEAT_COUNT,
  MAX_WORKOUT_NAME_LENGTH,
  MIN_REPEAT_COUNT,
  workoutSchema,
} from './workoutSchema.js';
import { expandSteps } from './workoutSteps.js';

const ERROR_CODES_BY_ISSUE = {
  workout_no_steps: 'workout_file_no_steps',
  workout_empty_repeat: 'workout_file_no_steps',
  target_inverted: 'workout_file_inverted',
};

const shortenName = name => name?.slice(0, MAX_WORKOUT_NAME_LENGTH);

const unrollRepeats = steps =>
  steps.flatMap(step =>
    step.kind === 'repeat'
      ? Array(step.count).fill(unrollRepeats(step.steps)).flat()
      : { ...step, name: shortenName(step.name) },
  );

// A workout has one level of repeats.
function flattenBlock(block) {
  const isKept = block.count >= MIN_REPEAT_COUNT && block.count <= MAX_REPEAT_COUNT;
  return isKept ? { ...block, steps: unrollRepeats(block.steps) } : unrollRepeats([block]);
}

/** Whether a file gave one of `steps` an ending or a target that Lapwing does not have. */
export const hasSimplifiedStep = steps =>
  steps.some(step => (step.kind === 'repeat' ? hasSimplifiedStep(step.steps) : step.isSimplified));

function guessSport(steps) {
  const metrics = expandSteps(steps).map(({ target }) => target?.metric);
  return findKey({ ride: 'power', run: 'pace' }, metric => metrics.includes(metric)) ?? 'other';
}

/**
 * The item `{kind: 'workout', name, sport, steps}` of a file's workout, whose repeats may be nested.
 * `name` is null if the file gives none. Throws a LapwingError if the workout is not valid.
 */
export function buildImportedWorkout({ name, sport, steps }) {
  assertStepCount(countSteps(steps));
  const { data, error } = workoutSchema.shape.steps.safeParse(steps.flatMap(flattenBlock));
  if (data)
    return {
      kind: 'workout',
      name: shortenName(name) || null,
      sport: sport ?? guessSport(data),
      steps: data,
    };
  const [{ path, message }] = error.issues;
  const code = ERROR_CODES_BY_ISSUE[message] ?? 'workout_file_invalid';
  throw new LapwingError(code, `${['steps', ...path].join('.')}: ${message}`);
}

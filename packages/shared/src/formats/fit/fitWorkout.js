import { LapwingError } from '../../LapwingError.js';
import { ZONE_COUNT } from '../../constants/training.js';
import { assertElementCount, buildRepeat } from '../../workouts/stepLimits.js';
import { findFitSport } from './fitNames.js';

// The tables are keyed by the numbers of the profile's `intensity`, `wkt_step_duration` and
// `wkt_step_target`.
const KINDS_BY_INTENSITY = { 1: 'recovery', 2: 'warmUp', 3: 'coolDown', 4: 'recovery' };

const TIME = { type: 'time', scale: 1000 };
const LENGTHS_BY_DURATION_TYPE = { 0: TIME, 1: { type: 'distance', scale: 100 }, 31: TIME };
const OPEN_DURATION_TYPE = 5;
const OPEN_TARGET_TYPE = 2;
const COUNTED_REPEAT_TYPE = 6;
const CONDITIONAL_REPEAT_TYPES = [7, 8, 9, 10, 11, 12, 13, 17, 18, 27];

// A bound up to `offset` is a percentage. Above it, the offset was added to an absolute value.
const PACE = { metric: 'pace', scale: 1000, offset: 0 };
const HR = { metric: 'hr', scale: 1, offset: 100 };
const POWER = { metric: 'power', scale: 1, offset: 1000 };
const CADENCE = { metric: 'cadence', scale: 1, offset: 0 };
const TARGETS_BY_TYPE = {
  0: PACE,
  1: HR,
  3: CADENCE,
  4: POWER,
  7: POWER,
  8: POWER,
  9: POWER,
  10: POWER,
  12: PACE,
  13: HR,
};

// FIT has seven power zones, of which Lapwing's fifth covers the last three.
const PERCENTAGES_BY_POWER_ZONE = {
  6: { minPercent: 121, maxPercent: 150 },
  7: { minPercent: 151, maxPercent: 300 },
};

function readZoneTarget(metric, zone) {
  if (metric === 'power' && zone in PERCENTAGES_BY_POWER_ZONE) {
    return { metric, ...PERCENTAGES_BY_POWER_ZONE[zone] };
  }
  return metric !== 'cadence' && zone <= ZONE_COUNT ? { metric, zone } : null;
}

function readTarget({ targetType, targetValue, targetLow, targetHigh }) {
  if (!(targetType in TARGETS_BY_TYPE)) return null;
  const { metric, scale, offset } = TARGETS_BY_TYPE[targetType];
  if (!targetLow && !targetHigh) return targetValue ? readZoneTarget(metric, targetValue) : null;
  const [low, high] = [targetLow ?? targetHigh, targetHigh ?? targetLow];
  if (Math.max(low, high) <= offset) return { metric, minPercent: low, maxPercent: high };
  const toValue = bound => Math.max(0, bound - offset) / scale;
  return { metric, min: toValue(low), max: toValue(high) };
}

// Any other ending, such as a heart rate or a number of calories, is left to the Lap button.
function readStep(message) {
  const { name, intensity, durationType, durationValue, targetType } = message;
  const { type, scale } = LENGTHS_BY_DURATION_TYPE[durationType] ?? {};
  const target = readTarget(message);
  const hasEnding = (durationType ?? OPEN_DURATION_TYPE) !== OPEN_DURATION_TYPE;
  const hasTarget =
    (targetType ?? OPEN_TARGET_TYPE) !== OPEN_TARGET_TYPE &&
    Boolean(message.targetValue || message.targetLow || message.targetHigh);
  return {
    kind: KINDS_BY_INTENSITY[intensity] ?? 'work',
    name,
    length: type && durationValue ? { type, value: durationValue / scale } : null,
    target,
    isSimplified: (hasEnding && !type) || (hasTarget && !target),
  };
}

/** The workout of a FIT workout file's messages. A repeat step follows the steps that it repeats. */
export function buildFitWorkout({ workouts: [workout = {}], workoutSteps }) {
  // Each block with the index of its first message.
  const blocks = [];
  assertElementCount(workoutSteps.length);
  workoutSteps.forEach(({ index, ...message }, position) => {
    const { durationType, durationValue: firstIndex, targetValue: count } = message;
    if (CONDITIONAL_REPEAT_TYPES.includes(durationType)) {
      const description = `Step ${position} has the durationType ${durationType}`;
      throw new LapwingError('workout_file_conditional', description);
    }
    if (durationType !== COUNTED_REPEAT_TYPE) {
      blocks.push({ index: index ?? position, step: readStep(message) });
      return;
    }
    const repeated = blocks.splice(blocks.findLastIndex(block => block.index < firstIndex) + 1);
    const steps = repeated.map(({ step }) => step);
    blocks.push({ index: firstIndex, step: buildRepeat(count, steps) });
  });
  const sport = findFitSport(workout)?.sport;
  return { kind: 'workout', name: workout.name, sport, steps: blocks.map(({ step }) => step) };
}

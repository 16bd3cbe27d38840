import { ZONE_COUNT } from '../../constants/training.js';
import { assertElementCount, buildRepeat, MAX_ELEMENT_COUNT } from '../../workouts/stepLimits.js';
import { appendWithinLimit } from '../fileLimits.js';
import { classifySportName } from '../sportNames.js';
import { defineAncestor, defineElement, defineLeaf } from './xmlElements.js';
import { parseNumber, parseText } from './xmlText.js';

const MAX_WORKOUT_COUNT = 500;

// By a part of the target's `xsi:type`.
const METRICS_BY_TYPE = { Speed: 'pace', HeartRate: 'hr', Cadence: 'cadence', Power: 'power' };

// The namespace's prefix varies between files.
const readSchemaType = getAttributes =>
  Object.entries(getAttributes()).find(([name]) => /(^|:)type$/.test(name))?.[1] ?? '';

// TCX knows only active and resting steps, so the name tells a warm-up or cool-down.
function classifyStep({ name, intensity }) {
  const text = `${name} ${intensity}`;
  if (/warm.?up/i.test(text)) return 'warmUp';
  if (/(cool|warm).?down/i.test(text)) return 'coolDown';
  return /^re/i.test(intensity) ? 'recovery' : 'work';
}

function buildTarget({ metric, zone, low, high, isPercent }) {
  if (!metric) return null;
  if (zone !== undefined) return zone <= ZONE_COUNT ? { metric, zone } : null;
  if (low === undefined && high === undefined) return null;
  const [min, max] = [low ?? high, high ?? low];
  return isPercent ? { metric, minPercent: min, maxPercent: max } : { metric, min, max };
}

function buildStep(fields) {
  const { name, length, count, steps, zone, hasOtherEnding } = fields;
  if (count !== undefined) return buildRepeat(count, steps.map(buildStep));
  const target = buildTarget(fields);
  const isSimplified = hasOtherEnding || (zone !== undefined && !target);
  return { kind: classifyStep(fields), name, length, target, isSimplified };
}

function buildWorkout({ name, sport, steps, elementCount }) {
  assertElementCount(elementCount);
  return { kind: 'workout', name, sport, steps: steps.map(buildStep) };
}

/**
 * Returns the `element` that reads each TCX `Workout`, and `buildWorkouts()`. Only that checks them,
 * so that a faulty workout does not fail the activities of its file.
 */
export function createTcxWorkoutCollector() {
  const workouts = [];
  // The fields of the open workout, and of each open step inside it.
  let ancestors = [];

  const setFields = fields => Object.assign(ancestors.at(-1), fields);
  const defineText = name => defineLeaf(text => setFields({ [name]: parseText(text) }));
  const defineLength = type =>
    defineLeaf(text => setFields({ length: { type, value: parseNumber(text) } }));

  const otherEnding = defineElement({ onOpen: () => setFields({ hasOtherEnding: true }) });

  // A heart rate or power is wrapped in a `Value`, and its type says whether it is a percentage.
  function defineNumber(name) {
    const onClose = text => text.trim() && setFields({ [name]: parseNumber(text) });
    const onOpen = getAttributes =>
      /Percent/.test(readSchemaType(getAttributes)) && setFields({ isPercent: true });
    const valueElement = defineLeaf(onClose);
    return defineElement({ onOpen, onClose, getOtherChild: () => valueElement });
  }

  function openTarget(getAttributes) {
    const type = readSchemaType(getAttributes);
    const typeName = Object.keys(METRICS_BY_TYPE).find(name => type.includes(name));
    setFields({ metric: METRICS_BY_TYPE[typeName] });
  }

  function closeStep() {
    const fields = ancestors.pop();
    if (++ancestors[0].elementCount <= MAX_ELEMENT_COUNT) ancestors.at(-1).steps.push(fields);
  }

  const step = defineElement({
    onOpen: () => ancestors.push({ steps: [] }),
    onClose: closeStep,
    children: {
      name: defineText('name'),
      intensity: defineText('intensity'),
      repetitions: defineNumber('count'),
      duration: defineElement({
        children: {
          seconds: defineLength('time'),
          meters: defineLength('distance'),
          heartrate: otherEnding,
          calories: otherEnding,
        },
      }),
      target: defineAncestor({
        onOpen: openTarget,
        children: {
          number: defineNumber('zone'),
          low: defineNumber('low'),
          high: defineNumber('high'),
          lowinmeterspersecond: defineNumber('low'),
          highinmeterspersecond: defineNumber('high'),
        },
      }),
    },
  });
  // Some exporters nest `Step` where the schema has `Child`.
  Object.assign(step.children, { child: step, step });

  const element = defineElement({
    onOpen(getAttributes) {
      const { sport } = classifySportName(parseText(getAttributes().Sport));
      ancestors = [{ sport, steps: [], elementCount: 0 }];
    },
    onClose: () => appendWithinLimit(workouts, ancestors[0], MAX_WORKOUT_COUNT),
    children: { name: defineText('name'), step },
  });
  return { element, buildWorkouts: () => workouts.map(buildWorkout) };
}

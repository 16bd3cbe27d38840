import { compact, uniq } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';
import { getUnit } from '../../calc/units.js';
import { compareLapToTarget, expandSteps, resolveTarget } from '../../workouts/workoutSteps.js';
import { TOTAL_NAMES_BY_LENGTH_TYPE } from '../createLapCounter.js';
import { createRangeMonitor } from './createRangeMonitor.js';

const COUNTDOWN_S = 3;
const NOTICE_S = 10;
// In metres or yards.
const NOTICE_DISTANCE = 100;
// In a step shorter than this multiple of a notice or countdown, that would talk over its announcement.
const MIN_LENGTH_RATIO = 3;

/** Leads through the steps of `setup.workout`. Each step is one lap: `getStartMark` gives its start. */
export function createWorkoutGuide({ workout, targetReferences }, leg, getStartMark) {
  const steps = expandSteps(workout.steps).map(step => ({
    ...step,
    target: step.target && resolveTarget(step.target, targetReferences),
  }));
  const metrics = uniq(compact(steps.map(step => step.target?.metric)));
  const monitors = metrics.map(metric => createRangeMonitor(metric, handleOffTarget));
  let stepIndex;
  let speedMps = 0;
  // What has been said of the current step's end.
  let countdown;

  // A correction in a step's last moments comes too late to act on.
  function handleOffTarget(values) {
    if (countdown.hasNotice || leg.getStatus() !== 'recording') return;
    leg.addCue({ type: 'offTarget', pulseCount: 3, ...values });
  }

  function startStep(index, timeS, result) {
    stepIndex = index;
    countdown = { hasNotice: false, count: COUNTDOWN_S + 1 };
    const step = steps[index] ?? null;
    monitors.forEach((monitor, monitorIndex) =>
      monitor.setTarget(step?.target?.metric === metrics[monitorIndex] ? step.target : null, timeS),
    );
    leg.addCue({ type: 'step', pulseCount: 2, isUrgent: true, step, result });
  }

  function getRemainder({ type, value }, mark) {
    const name = TOTAL_NAMES_BY_LENGTH_TYPE[type];
    return value - Math.max(0, mark[name] - getStartMark()[name]);
  }

  function announceRemainder(length, mark) {
    const isTimed = length.type === 'time';
    const remainder = getRemainder(length, mark);
    const rate = isTimed ? 1 : speedMps;
    const count = Math.ceil(remainder / rate);
    if (count < countdown.count && length.value >= MIN_LENGTH_RATIO * COUNTDOWN_S * rate) {
      countdown = { hasNotice: true, count };
      leg.addCue({ type: 'countdown', pulseCount: 1, isUrgent: true, count });
    }
    if (countdown.hasNotice || remainder > NOTICE_DISTANCE) return;
    const { toStored } = getUnit('shortDistance', leg.getOptions().unitSystem);
    const value = isTimed ? NOTICE_S : toStored(NOTICE_DISTANCE);
    if (remainder > value || length.value < MIN_LENGTH_RATIO * value) return;
    countdown.hasNotice = true;
    leg.addCue({ type: 'remainder', pulseCount: 1, length: { type: length.type, value } });
  }

  startStep(0, 0, null);
  return {
    /** Undefined after the last step. */
    getStep: () => steps[stepIndex],

    getLapFields() {
      const { name, target, ...step } = steps[stepIndex];
      return pickBy({ name, step, target }, Boolean);
    },

    endStep(lap, endMark) {
      const step = steps[stepIndex];
      const { durationS, distanceM } = lap;
      const result = { step, durationS, distanceM, ...compareLapToTarget(lap, step.target) };
      startStep(stepIndex + 1, endMark.t, step.kind === 'work' && durationS > 0 ? result : null);
    },

    handlePoint(point, mark) {
      ({ speedMps } = point);
      for (const monitor of monitors) monitor.handlePoint(point, mark);
    },

    handleEntry(entry, mark) {
      for (const monitor of monitors) monitor.handleEntry(entry);
      const length = steps[stepIndex]?.length;
      if (length && leg.getStatus() === 'recording') announceRemainder(length, mark);
    },

    getSnapshot(mark) {
      const step = steps[stepIndex] ?? null;
      const monitor = monitors[metrics.indexOf(step?.target?.metric)];
      return {
        workout,
        stepIndex,
        step,
        nextStep: steps[stepIndex + 1] ?? null,
        remainder: step?.length ? Math.max(0, getRemainder(step.length, mark)) : null,
        reading: monitor?.getReading(mark.t) ?? null,
      };
    },
  };
}

import { getUnit } from '../calc/units.js';
import { createLapCounter } from './createLapCounter.js';
import { createWorkoutGuide } from './guides/createWorkoutGuide.js';

// A press of Lap this soon after a lap began is a double tap, or was meant for the lap that ended.
const MIN_PRESS_INTERVAL_S = 1;

const getUnitLength = unitSystem => ({
  type: 'distance',
  value: getUnit('distance', unitSystem).toStored(1),
});

/**
 * The laps and splits of one leg, and their cues. While a workout lasts its steps are the laps, and
 * auto-lap and spoken splits wait.
 */
export function createLaps(setup, leg) {
  const { addCue, getOptions } = leg;
  const laps = createLapCounter({
    getLength: getLapLength,
    getFields: () => getStep() && workoutGuide.getLapFields(),
    onLapEnd: handleLapEnd,
  });
  const splits = createLapCounter({
    getLength: () => getUnitLength(getSplitUnitSystem()),
    onLapEnd: handleSplitEnd,
  });
  const workoutGuide = setup.workout && createWorkoutGuide(setup, leg, laps.getStartMark);
  let lastPressTimeS = 0;

  const getStep = () => workoutGuide?.getStep();
  const getSplitUnitSystem = () => getOptions().autoLapUnitSystem ?? getOptions().unitSystem;

  function getLapLength() {
    if (getStep()) return getStep().length;
    const { autoLapLength, autoLapUnitSystem } = getOptions();
    return autoLapUnitSystem ? getUnitLength(autoLapUnitSystem) : autoLapLength;
  }

  function handleLapEnd(lap, endMark) {
    if (getStep()) return workoutGuide.endStep(lap, endMark);
    const { hasSpokenLaps, hasSpokenSplits, autoLapUnitSystem } = getOptions();
    const isSpokenAsSplit = hasSpokenSplits && autoLapUnitSystem && !lap.isManual;
    if (hasSpokenLaps && !isSpokenAsSplit && lap.durationS > 0) {
      addCue({ type: 'lap', pulseCount: 1, lap });
    }
  }

  function handleSplitEnd(split, { distanceM, durationS }) {
    if (!getOptions().hasSpokenSplits || getStep()) return;
    const unitSystem = getSplitUnitSystem();
    addCue({ type: 'split', unitSystem, distanceM, durationS, splitDurationS: split.durationS });
  }

  return {
    workoutGuide,
    getStep,
    getCurrentLap: laps.getCurrentLap,
    listLaps: laps.listLaps,
    advanceToTime: laps.advanceToTime,

    advanceToPoint(mark) {
      splits.advanceToPoint(mark);
      laps.advanceToPoint(mark);
    },

    /** Whether the current lap ends at a time, so that it needs entries even when nothing is measured. */
    isTimed: () => getLapLength()?.type === 'time',

    handleLapPress(timeS, mark) {
      const intervalS = timeS - Math.max(lastPressTimeS, laps.getStartMark().t);
      if (intervalS < MIN_PRESS_INTERVAL_S) return;
      lastPressTimeS = timeS;
      laps.endLap(mark, { isManual: true });
    },
  };
}

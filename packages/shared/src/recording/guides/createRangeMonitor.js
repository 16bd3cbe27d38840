import { clamp } from 'es-toolkit/math';
import { classifyValue, getAcceptedRange } from '../../workouts/workoutSteps.js';
import { createMovingAverage } from '../gps/createMovingAverage.js';
import { MIN_GAP_S } from '../gps/gpsQuality.js';

// `settlingS` is how long the value takes to follow a change of effort, and `windowLength` the number
// of samples in its displayed mean. `minNoise` covers errors that last longer than a few samples.
const METRIC_PROFILES = {
  pace: { settlingS: 4, windowLength: 15, minNoise: 0.1, initialNoise: 0.3 },
  hr: { readingName: 'hr', settlingS: 60, windowLength: 2, minNoise: 2 },
  power: { readingName: 'powerW', settlingS: 6, windowLength: 4, minNoise: 8 },
  cadence: { readingName: 'cadence', settlingS: 6, windowLength: 4, minNoise: 1.5 },
};

const NOISE_WINDOW_LENGTH = 300;
const INITIAL_NOISE_SAMPLE_COUNT = 30;
// The following three are multiples of the noise. A sample counts as off target when it lies
// `REFERENCE_OFFSET` beyond the middle of the range, and at least `MIN_SLACK` beyond its bound.
const REFERENCE_OFFSET = 0.5;
const MIN_SLACK = 0.3;
const MAX_SAMPLE_DEVIATION = 4;
// The time for which an excess of one noise must last to prove that the value is off target.
const DECISIVE_SUM_S = 9;
const MIN_OFF_TARGET_S = 8;

const MIN_CUE_INTERVAL_S = 20;
// Doubles with each cue in the same direction.
const REPEAT_INTERVAL_S = 60;
const MAX_REPEAT_INTERVAL_S = 300;

/** Estimates the standard deviation of a sample from its difference to the one before the last. */
function createNoiseMeter({ minNoise, initialNoise = minNoise }) {
  const variance = createMovingAverage(NOISE_WINDOW_LENGTH);
  for (let count = 0; count < INITIAL_NOISE_SAMPLE_COUNT; count += 1) {
    variance.addValue(initialNoise ** 2);
  }
  let noise = initialNoise;
  let lastValue = NaN;
  let earlierValue = NaN;
  return function measureNoise(value) {
    const difference = Math.min(Math.abs(value - earlierValue), MAX_SAMPLE_DEVIATION * noise);
    if (difference >= 0) noise = Math.max(minNoise, Math.sqrt(variance.addValue(difference ** 2)));
    earlierValue = lastValue;
    lastValue = value;
    return noise;
  };
}

/** Allows a cue only after an interval that grows while the athlete stays off target one way. */
function createCueThrottle() {
  let lastCue = { timeS: -Infinity };
  return function admitCue(direction, timeS) {
    const isRepeat = direction === lastCue.direction;
    if (timeS - lastCue.timeS < (isRepeat ? lastCue.intervalS : MIN_CUE_INTERVAL_S)) return false;
    const isPersistent = isRepeat && timeS - lastCue.timeS < 2 * lastCue.intervalS;
    const intervalS = isPersistent ? 2 * lastCue.intervalS : REPEAT_INTERVAL_S;
    lastCue = { direction, timeS, intervalS: Math.min(intervalS, MAX_REPEAT_INTERVAL_S) };
    return true;
  };
}

/**
 * Compares one metric with a target, and calls `onOffTarget({metric, direction, value})` when it is
 * 'low' or 'high'. One second of GPS speed is several times noisier than a pace target is wide, so a
 * cumulative-sum test decides: it answers soon for a large deviation, and rarely for none.
 */
export function createRangeMonitor(metric, onOffTarget) {
  const profile = METRIC_PROFILES[metric];
  const measureNoise = createNoiseMeter(profile);
  let range = null;
  let admitCue;
  let lastTimeS = -Infinity;
  let lastDistanceM = 0;
  let value = null;
  // The state since the effort last changed.
  let test;

  function restartTest(timeS) {
    test = {
      settledTimeS: timeS + profile.settlingS,
      average: createMovingAverage(profile.windowLength),
      sums: { low: 0, high: 0 },
      verdict: null,
      verdictTimeS: timeS,
      isProven: false,
    };
  }

  function addEvidence(sample, noise, intervalS) {
    const slack = Math.max(MIN_SLACK, REFERENCE_OFFSET - (range.max - range.min) / (2 * noise));
    const addExcess = (sum, excess) =>
      clamp(
        sum + intervalS * (Math.min(excess / noise, MAX_SAMPLE_DEVIATION) - slack),
        0,
        DECISIVE_SUM_S,
      );
    test.sums.low = addExcess(test.sums.low, range.min - sample);
    test.sums.high = addExcess(test.sums.high, sample - range.max);
  }

  function updateVerdict(timeS) {
    const verdict = classifyValue(range, value);
    if (verdict !== test.verdict) {
      Object.assign(test, { verdict, verdictTimeS: timeS, isProven: false });
    }
    const isDecisive =
      test.sums[verdict] === DECISIVE_SUM_S && timeS - test.verdictTimeS >= MIN_OFF_TARGET_S;
    if (!isDecisive) return;
    test.isProven = true;
    if (admitCue(verdict, timeS)) onOffTarget({ metric, direction: verdict, value });
  }

  function addSample(sample, timeS) {
    const intervalS = timeS - lastTimeS;
    lastTimeS = timeS;
    if (intervalS >= MIN_GAP_S) restartTest(timeS);
    const noise = measureNoise(sample);
    const isSettled = timeS >= test.settledTimeS;
    value = isSettled ? test.average.addValue(sample) : sample;
    if (!range || !isSettled) return;
    addEvidence(sample, noise, Math.min(intervalS, 1));
    updateVerdict(timeS);
  }

  restartTest(0);
  return {
    /** `target` is resolved, or null for none. It applies from `timeS`. */
    setTarget(target, timeS) {
      range = getAcceptedRange(target);
      admitCue = createCueThrottle();
      restartTest(timeS);
    },

    // Standing still, as at a crossing, is not a pace.
    handlePoint({ t, isMoving }, { distanceM }) {
      if (metric !== 'pace' || t <= lastTimeS) return;
      if (!isMoving) restartTest(t);
      addSample((distanceM - lastDistanceM) / (t - lastTimeS), t);
      lastDistanceM = distanceM;
    },

    handleEntry({ type, t, values }) {
      const sample = values?.[profile.readingName];
      if (type === 'resume') restartTest(t);
      else if (sample >= 0 && t > lastTimeS) addSample(sample, t);
    },

    /** `state` is 'settling', 'onTarget', 'near', 'low' or 'high'; null without a value or bounds. */
    getReading(timeS) {
      if (timeS - lastTimeS >= MIN_GAP_S) return { value: null, state: null };
      const isUncertain = test.verdict !== 'onTarget' && !test.isProven;
      const state = test.verdict && (isUncertain ? 'near' : test.verdict);
      return { value, state: range && (state ?? 'settling') };
    },
  };
}

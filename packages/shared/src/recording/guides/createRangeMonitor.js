import { classifyValue, getAcceptedRange } from '../../workouts/workoutSteps.js';
import { createMovingAverage } from '../gps/createMovingAverage.js';
import { MIN_GAP_S } from '../gps/gpsQuality.js';

// `settlingS` is how long the value takes to follow a change of effort, and `windowS` the span of the
// mean that is shown and judged. `minNoise` covers errors that last longer than a few samples.
const METRIC_PROFILES = {
  pace: { settlingS: 4, windowS: 26, minNoise: 0.1, initialNoise: 0.3 },
  hr: { readingName: 'hr', settlingS: 60, windowS: 8, minNoise: 1.5 },
  power: { readingName: 'powerW', settlingS: 6, windowS: 8, minNoise: 5 },
  cadence: { readingName: 'cadence', settlingS: 6, windowS: 8, minNoise: 1 },
};

const NOISE_WINDOW_LENGTH = 600;
const INITIAL_NOISE_SAMPLE_COUNT = 30;
// A larger multiple of the noise is a change of effort.
const MAX_NOISE_RATIO = 3;

const MIN_SPAN_S = 7;
// The standard errors by which a mean must differ from the range's middle. The first full window is
// one test, not hundreds, so it needs fewer for the same rate of false cues.
const DECISIVE_SCORE = 3.7;
const FIRST_WINDOW_DECISIVE_SCORE = 2.25;
// It must also exceed the bound, by this many fewer.
const BOUND_SCORE_DISCOUNT = 1.1;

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
    const difference = Math.min(Math.abs(value - earlierValue), MAX_NOISE_RATIO * noise);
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
 * 'low' or 'high'. One second of GPS speed is several times noisier than a pace target is wide, so a mean
 * counts as off target only when the noise measured in its samples cannot explain it.
 */
export function createRangeMonitor(metric, onOffTarget) {
  const profile = METRIC_PROFILES[metric];
  const measureNoise = createNoiseMeter(profile);
  let range = null;
  let admitCue;
  let lastTimeS = -Infinity;
  let lastDistanceM = 0;
  let value = null;
  let verdict = null;
  let isSignificant = false;
  // The samples since the effort last changed, up to `windowS` of them.
  let sampleWindow;

  function restartWindow(timeS) {
    sampleWindow = { settledTimeS: timeS + profile.settlingS, samples: [], sum: 0, wasFull: false };
  }

  function resetVerdict(timeS) {
    verdict = null;
    isSignificant = false;
    restartWindow(timeS);
  }

  function addToWindow(sample, timeS) {
    sampleWindow.samples.push({ sample, timeS });
    sampleWindow.sum += sample;
    while (timeS - sampleWindow.samples[0].timeS >= profile.windowS)
      sampleWindow.sum -= sampleWindow.samples.shift().sample;
    return sampleWindow.sum / sampleWindow.samples.length;
  }

  function isDecisive(noise, timeS) {
    const spanS = timeS - sampleWindow.settledTimeS + 1;
    const isFirstWindow = !sampleWindow.wasFull && spanS >= profile.windowS;
    sampleWindow.wasFull ||= isFirstWindow;
    if (verdict === 'onTarget' || spanS < MIN_SPAN_S) return false;
    const score = isFirstWindow ? FIRST_WINDOW_DECISIVE_SCORE : DECISIVE_SCORE;
    const standardError = noise / Math.sqrt(Math.min(sampleWindow.samples.length, profile.windowS));
    const excess = Math.max(range.min - value, value - range.max);
    return (
      excess + (range.max - range.min) / 2 > score * standardError &&
      excess > (score - BOUND_SCORE_DISCOUNT) * standardError
    );
  }

  function addSample(sample, timeS) {
    if (timeS - lastTimeS >= MIN_GAP_S) resetVerdict(timeS);
    lastTimeS = timeS;
    const noise = measureNoise(sample);
    if (timeS < sampleWindow.settledTimeS) {
      if (!isSignificant) [value, verdict] = [sample, null];
      return;
    }
    value = addToWindow(sample, timeS);
    if (!range) return;
    isSignificant &&= classifyValue(range, value) === verdict;
    verdict = classifyValue(range, value);
    if (!isDecisive(noise, timeS)) return;
    isSignificant = true;
    if (!admitCue(verdict, timeS)) return;
    onOffTarget({ metric, direction: verdict, value });
    // The athlete reacts to the cue, and the earlier samples would hide that.
    restartWindow(timeS);
  }

  restartWindow(0);
  return {
    /** `target` is resolved, or null for none. It applies from `timeS`. */
    setTarget(target, timeS) {
      range = getAcceptedRange(target);
      admitCue = createCueThrottle();
      resetVerdict(timeS);
    },

    // Standing still, as at a crossing, is not a pace.
    handlePoint({ t, isMoving }, { distanceM }) {
      if (metric !== 'pace' || t <= lastTimeS) return;
      if (!isMoving) resetVerdict(t);
      addSample((distanceM - lastDistanceM) / (t - lastTimeS), t);
      lastDistanceM = distanceM;
    },

    handleEntry({ type, t, values }) {
      const sample = values?.[profile.readingName];
      if (type === 'pause' || type === 'interruption') lastTimeS = -Infinity;
      else if (sample >= 0 && t > lastTimeS) addSample(sample, t);
    },

    /** `state` is 'settling', 'onTarget', 'near', 'low' or 'high'; null without a value or bounds. */
    getReading(timeS) {
      if (timeS - lastTimeS >= MIN_GAP_S) return { value: null, state: null };
      const isUncertain = verdict !== 'onTarget' && !isSignificant;
      const state = verdict && (isUncertain ? 'near' : verdict);
      return { value, state: range && (state ?? 'settling') };
    },
  };
}

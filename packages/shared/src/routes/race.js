// A trace is `{progressM, durationS}`: two ascending columns that say when, on its timer, an earlier
// attempt passed each stretch of a route.
import { interpolateValue } from '../calc/interpolation.js';
import { roundOrNull } from '../calc/rounding.js';
import { createRouteMatcher } from './createRouteMatcher.js';

// A stored track does not say how accurate it is.
const TRACK_ACCURACY_M = 10;
const MIN_SAMPLE_SPACING_M = 8;
export const MAX_TRACE_SAMPLE_COUNT = 10_000;
// Two timers that were started this near to the start of the route are compared as they stand, which
// keeps the GPS error of both first fixes out of the lead.
const START_ZONE_M = 50;
const START_ZONE_S = 15;
const MAX_PAUSE_DRIFT_M = 30;

/**
 * Follows the `series` of an activity and its `{pauses, elapsedS}` along the RoutePath `path`. Call
 * `addPoints(startIndex, endIndex)` for consecutive ranges, then `buildTrace()`, which returns null
 * if the activity made no progress on the route.
 */
export function createAttemptTracer(path, { t, lat, lon }, { pauses, elapsedS = Infinity }) {
  const matcher = createRouteMatcher(path);
  const spacingM = Math.max(MIN_SAMPLE_SPACING_M, path.lengthM / (MAX_TRACE_SAMPLE_COUNT - 2));
  const samples = [];
  let earlierSamples = [];
  let lastSample = null;
  let pauseIndex = 0;
  let pausedS = 0;

  function getDurationS(timeS) {
    for (; pauses[pauseIndex]?.endS <= timeS; pauseIndex++) {
      pausedS += pauses[pauseIndex].endS - pauses[pauseIndex].startS;
      matcher.addPause();
    }
    return Math.min(timeS, pauses[pauseIndex]?.startS ?? timeS) - pausedS;
  }

  // A loop also ends where it starts, and an attempt may carry on past that.
  const isFinishing = () =>
    lastSample?.progressM > path.lengthM - START_ZONE_M &&
    samples.length * spacingM > 2 * START_ZONE_M;

  function addPoint(index) {
    if (!Number.isFinite(lat[index]) || t[index] > elapsedS + 1) return;
    const durationS = Math.max(getDurationS(t[index]), lastSample?.durationS ?? 0);
    const match = matcher.matchFix({
      t: t[index],
      lat: lat[index],
      lon: lon[index],
      accuracyM: TRACK_ACCURACY_M,
    });
    if (!match || (isFinishing() && match.progressM <= lastSample.progressM)) return;
    const isRestart = match.progressM < lastSample?.progressM - START_ZONE_M;
    if (isRestart && samples.length > earlierSamples.length) earlierSamples = [...samples];
    lastSample = { progressM: match.progressM, durationS };
    // A stretch that was covered again counts from its last pass. Drift at the start does not.
    const keptCount = samples[0]?.progressM < START_ZONE_M ? 1 : 0;
    while (samples.length > keptCount && samples.at(-1).progressM > match.progressM) samples.pop();
    if (!(match.progressM < samples.at(-1)?.progressM + spacingM)) samples.push(lastSample);
  }

  return {
    addPoints(startIndex, endIndex) {
      for (let index = startIndex; index < endIndex; index++) addPoint(index);
    },

    buildTrace() {
      if (lastSample?.progressM > samples.at(-1)?.progressM) samples.push(lastSample);
      const longestPass = earlierSamples.length > samples.length ? earlierSamples : samples;
      if (longestPass.length < 2) return null;
      const listValues = name => longestPass.map(sample => roundOrNull(sample[name], 1));
      return { progressM: listValues('progressM'), durationS: listValues('durationS') };
    },
  };
}

const isAtStart = (progressM, durationS) => progressM < START_ZONE_M && durationS < START_ZONE_S;

/** Compares the athlete with `trace`, from the earliest point that both have passed. */
export function createRace(trace) {
  const getRivalDurationS = progressM =>
    interpolateValue(trace.progressM, trace.durationS, progressM);
  let startM = Infinity;
  // Added to the athlete's timer, it gives the rival's.
  let timerOffsetS = 0;
  let leadS = 0;
  let lastProgressM = NaN;
  let isAfterPause = false;

  return {
    addPause: () => void (isAfterPause = true),

    /** The athlete's lead in seconds; negative when behind. */
    measureLeadS(progressM, durationS) {
      const rivalStartM = trace.progressM[0];
      if (progressM < Math.max(startM, rivalStartM) - START_ZONE_M) {
        const isSharedStart =
          isAtStart(progressM, durationS) && isAtStart(rivalStartM, trace.durationS[0]);
        timerOffsetS = isSharedStart ? 0 : getRivalDurationS(progressM) - durationS;
        // Otherwise a wait at the start is not part of the race.
        startM = isSharedStart || progressM > START_ZONE_M / 2 ? progressM : Infinity;
      } else if (isAfterPause && Math.abs(progressM - lastProgressM) > MAX_PAUSE_DRIFT_M) {
        // A stretch that was covered with the timer stopped leaves the lead as it was.
        timerOffsetS = getRivalDurationS(progressM) - durationS - leadS;
      }
      isAfterPause = false;
      lastProgressM = progressM;
      leadS = getRivalDurationS(progressM) - durationS - timerOffsetS;
      return leadS;
    },

    getRivalProgressM: durationS =>
      interpolateValue(trace.durationS, trace.progressM, durationS + timerOffsetS),
  };
}

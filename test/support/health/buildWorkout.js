import { METRES_PER_DEGREE } from '@lapwing/shared/calc/geo.js';

/** Instant samples of `getValue(t)`, every `intervalS` from the start to the end of `period`. */
export function buildSamples({ startMs, endMs }, intervalS, getValue) {
  const sampleCount = Math.floor((endMs - startMs) / 1000 / intervalS) + 1;
  return Array.from({ length: sampleCount }, (_, index) => {
    const timeMs = startMs + index * intervalS * 1000;
    return { startMs: timeMs, endMs: timeMs, value: getValue(index * intervalS) };
  });
}

/** Consecutive samples that each accrue `value` over `intervalS`. */
export function buildAmounts(period, intervalS, value) {
  return buildSamples(period, intervalS, () => value)
    .slice(0, -1)
    .map(sample => ({ ...sample, endMs: sample.startMs + intervalS * 1000 }));
}

/** The part of `workout` from `startS` to `endS`. */
export function buildInterval({ startMs }, startS, endS, fields) {
  return { startMs: startMs + startS * 1000, endMs: startMs + endS * 1000, ...fields };
}

/**
 * A workout as `healthStore.readWorkout` gives it: northward at constant speed with one fix a second,
 * and a constant `heartRate` (null for none). Other fields go into the workout as given.
 */
export function buildWorkout({
  startTime = '2026-10-06T07:00:00Z',
  durationS = 600,
  distanceM = 1800,
  heartRate = 150,
  hasRoute = distanceM > 0,
  samples,
  ...fields
} = {}) {
  const startMs = new Date(startTime).getTime();
  const period = { startMs, endMs: startMs + durationS * 1000 };
  const buildFix = ({ startMs: timeMs, value: fraction }) => ({
    timeMs,
    lat: 51.45 + (fraction * distanceM) / METRES_PER_DEGREE,
    lon: -2.6,
    eleM: 20,
  });
  return {
    id: `workout-${startMs}`,
    sport: 'run',
    subSport: null,
    isIndoor: false,
    ...period,
    utcOffsetS: 3600,
    deviceName: 'Watch',
    totals: { distanceM: distanceM || undefined },
    pauses: [],
    laps: [],
    legs: [],
    route: hasRoute ? buildSamples(period, 1, t => t / durationS).map(buildFix) : [],
    needsRouteConsent: false,
    samples: { hr: heartRate ? buildSamples(period, 5, () => heartRate) : [], ...samples },
    ...fields,
  };
}

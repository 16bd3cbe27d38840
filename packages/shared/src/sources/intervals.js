// An interval is `{startMs, endMs}` in absolute time.
import { sumBy } from 'es-toolkit/math';

export const ALL_TIME = { startMs: 0, endMs: Date.UTC(9999, 0, 1) };

export const sumLengthsMs = intervals => sumBy(intervals, ({ startMs, endMs }) => endMs - startMs);

export const getOverlapMs = (a, b) =>
  Math.max(0, Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs));

/** In order, the parts of `interval` that none of `removedIntervals` covers. */
export function subtractIntervals(interval, removedIntervals) {
  const parts = [];
  let { startMs } = interval;
  for (const removed of [...removedIntervals].sort((a, b) => a.startMs - b.startMs)) {
    const endMs = Math.min(removed.startMs, interval.endMs);
    if (endMs > startMs) parts.push({ startMs, endMs });
    startMs = Math.max(startMs, removed.endMs);
  }
  return interval.endMs > startMs ? [...parts, { startMs, endMs: interval.endMs }] : parts;
}

/** The part of `interval` that `other` covers, as a list of at most one interval. */
export const intersectIntervals = (interval, other) =>
  subtractIntervals(interval, subtractIntervals(ALL_TIME, [other]));

/** Converts `{startS, endS}`, in seconds since `startTimeMs`. */
export const toInterval = (startTimeMs, { startS, endS }) => ({
  startMs: Math.round(startTimeMs + startS * 1000),
  endMs: Math.round(startTimeMs + endS * 1000),
});

/** The inverse of toInterval. */
export const toRange = (startTimeMs, { startMs, endMs }) => ({
  startS: (startMs - startTimeMs) / 1000,
  endS: (endMs - startTimeMs) / 1000,
});

export const getEndTimeMs = ({ startTimeMs, elapsedS }) => startTimeMs + 1000 * elapsedS;

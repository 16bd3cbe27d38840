import { MIN_TRIMMED_DURATION_S } from '@lapwing/shared/schemas/recording.js';
import { sumPausedTimeS } from '@lapwing/shared/track/pauses.js';
import { clamp } from 'es-toolkit/math';

/** `range` with its `edge` ("start" or "end") at `timeS`, as far as `maxTimeS` and the other edge allow. */
export function moveTrimEdge({ startS, endS }, edge, timeS, maxTimeS) {
  return edge === 'start'
    ? { startS: clamp(timeS, 0, endS - MIN_TRIMMED_DURATION_S), endS }
    : { startS, endS: clamp(timeS, startS + MIN_TRIMMED_DURATION_S, maxTimeS) };
}

/** The `durationS` and `distanceM` that `range` keeps of `series`, and its TrackMap `highlight`. */
export function summarizeTrimRange(range, series, { pauses, durationS, measuredElapsedS }) {
  const { startS, endS } = range;
  const times = series.t ?? [];
  const startIndex = times.filter(timeS => timeS < range.startS).length;
  const endIndex = times.filter(timeS => timeS <= range.endS).length;
  const distancesM = series.distM?.slice(startIndex, endIndex).filter(Number.isFinite) ?? [];
  const isWhole = endS - startS >= measuredElapsedS;
  return {
    highlight: { startIndex, endIndex: endIndex - 1 },
    durationS: isWhole ? durationS : endS - startS - sumPausedTimeS(pauses, startS, endS),
    distanceM: distancesM.at(-1) - distancesM[0] || 0,
  };
}

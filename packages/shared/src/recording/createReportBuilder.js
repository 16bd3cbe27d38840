import { roundOrNull } from '../calc/rounding.js';
import { MIN_GAP_S } from './gps/gpsQuality.js';

const roundPeriods = ({ count, durationS }) => ({ count, durationS: Math.round(durationS) });

/**
 * Collects the `recordingReport` of an activity. A signal gap lasts from one used fix to the next,
 * without its pauses, whatever became of location in between. An indoor recording has none.
 */
export function createReportBuilder({ isIndoor }) {
  const rejectedFixCounts = { stale: 0, repeated: 0, inaccurate: 0, impossible: 0 };
  const gaps = { count: 0, durationS: 0 };
  const interruptions = { count: 0, durationS: 0 };
  let usedFixCount = 0;
  let accuracySumM = 0;
  let intervalStartS = 0;
  let isInGap = false;

  function endFixInterval(timeS) {
    const intervalS = timeS - intervalStartS;
    intervalStartS = timeS;
    if (isIndoor || (!isInGap && intervalS < MIN_GAP_S)) return;
    if (!isInGap) gaps.count += 1;
    gaps.durationS += intervalS;
    isInGap = true;
  }

  return {
    startSegment: timeS => void (intervalStartS = timeS),
    endSegment: endFixInterval,

    addUsedFix({ t, accuracyM }) {
      usedFixCount += 1;
      accuracySumM += accuracyM;
      endFixInterval(t);
      isInGap = false;
    },
    addRejectedFix: reason => void (rejectedFixCounts[reason] += 1),

    startInterruption: () => void (interruptions.count += 1),
    extendInterruption: durationS => void (interruptions.durationS += durationS),

    buildReport: () => ({
      usedFixCount,
      meanAccuracyM: usedFixCount > 0 ? roundOrNull(accuracySumM / usedFixCount, 1) : null,
      rejectedFixCounts,
      gaps: roundPeriods(gaps),
      interruptions: roundPeriods(interruptions),
    }),
  };
}

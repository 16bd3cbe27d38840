import { roundOrNull } from '../calc/rounding.js';
import { MIN_GAP_S } from './gps/gpsQuality.js';

/** Collects the `recordingReport` of an activity. */
export function createReportBuilder() {
  const rejectedFixCounts = { stale: 0, repeated: 0, inaccurate: 0, impossible: 0 };
  const gaps = { count: 0, durationS: 0 };
  const interruptions = { count: 0, durationS: 0 };
  let usedFixCount = 0;
  let accuracySumM = 0;

  function addPeriod(periods, durationS) {
    periods.count += 1;
    periods.durationS += Math.round(durationS);
  }

  return {
    addUsedFix({ accuracyM }) {
      usedFixCount += 1;
      accuracySumM += accuracyM;
    },
    addRejectedFix(reason) {
      rejectedFixCounts[reason] += 1;
    },
    addFixInterval(intervalS) {
      if (intervalS >= MIN_GAP_S) addPeriod(gaps, intervalS);
    },
    addInterruption: durationS => addPeriod(interruptions, durationS),

    buildReport: () => ({
      usedFixCount,
      meanAccuracyM: usedFixCount > 0 ? roundOrNull(accuracySumM / usedFixCount, 1) : null,
      rejectedFixCounts,
      gaps,
      interruptions,
    }),
  };
}

import { roundOrNull } from '../calc/rounding.js';
import { MIN_GAP_S } from './gps/gpsQuality.js';
import { COUNTER_NAMES, toReport } from './recordingReport.js';

const MIN_ROW_INTERVAL_S = 30;
// A longer history drops every other row.
const MAX_ROW_COUNT = 96;

const getPeriodTimeS = ({ gapS, interruptionS }) => gapS + interruptionS;

/**
 * Collects the `recordingReport` of an activity. A signal gap lasts from one used fix to the next,
 * without its pauses, whatever became of location in between. An indoor recording has none.
 */
export function createReportBuilder({ isIndoor }) {
  const counters = Object.fromEntries(['timeS', ...COUNTER_NAMES].map(name => [name, 0]));
  let previousRow = { ...counters };
  let rows = [previousRow];
  let rowIntervalS = MIN_ROW_INTERVAL_S;
  let isInGap = false;

  /** Keeps a row at both ends of each gap and interruption, and at intervals between those. */
  function advanceTo(timeS) {
    counters.timeS = timeS;
    const row = { ...counters, timeS: Math.max(timeS, previousRow.timeS) };
    const endsPeriod = getPeriodTimeS(row) > getPeriodTimeS(previousRow);
    if (endsPeriod && rows.at(-1) !== previousRow) rows.push(previousRow);
    if (endsPeriod || timeS - rows.at(-1).timeS >= rowIntervalS) rows.push(row);
    if (rows.length > MAX_ROW_COUNT) {
      rows = rows.filter((_, index) => index % 2 === 0);
      rowIntervalS *= 2;
    }
    previousRow = row;
  }

  function endFixInterval(timeS) {
    const intervalS = timeS - counters.timeS;
    if (!isIndoor && (isInGap || intervalS >= MIN_GAP_S)) {
      if (!isInGap) counters.gapCount += 1;
      counters.gapS += intervalS;
      isInGap = true;
    }
    advanceTo(timeS);
  }

  return {
    startSegment: advanceTo,
    endSegment: endFixInterval,

    addUsedFix({ t, accuracyM }) {
      counters.usedFixCount += 1;
      counters.accuracySumM += accuracyM;
      endFixInterval(t);
      isInGap = false;
    },
    addRejectedFix: reason => void (counters[reason] += 1),

    startInterruption: () => void (counters.interruptionCount += 1),
    extendInterruption: durationS => void (counters.interruptionS += durationS),

    buildReport: () => ({
      ...toReport(counters),
      history: [...rows, { ...counters, timeS: previousRow.timeS }].map(row =>
        Object.values(row).map(value => roundOrNull(value) ?? 0),
      ),
    }),
  };
}

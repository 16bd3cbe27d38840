import { zipObject } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { createInterpolator } from '../calc/interpolation.js';
import { roundOrNull } from '../calc/rounding.js';
import { MIN_GAP_S } from './gps/gpsQuality.js';

// A `recordingReport` has a `history` of its counters, so that it can follow a cut. Each row is the
// time since the recording's start, then the values of COUNTER_NAMES until that time.

const REJECTION_REASONS = ['stale', 'repeated', 'inaccurate', 'impossible'];
const COUNTER_NAMES = [
  'usedFixCount',
  'accuracySumM',
  ...REJECTION_REASONS,
  'gapCount',
  'gapS',
  'interruptionCount',
  'interruptionS',
];

const periodsSchema = z.object({ count: z.number(), durationS: z.number() });
const reportSchema = z.object({
  usedFixCount: z.number(),
  meanAccuracyM: z.number().nullable(),
  rejectedFixCounts: z.record(z.string(), z.number()),
  gaps: periodsSchema,
  interruptions: periodsSchema,
  history: z
    .array(z.array(z.number()).length(1 + COUNTER_NAMES.length))
    .min(1)
    .optional(),
});

const MIN_ROW_INTERVAL_S = 30;
// A longer history drops every other row.
const MAX_ROW_COUNT = 96;

// A period that a cut has shortened still counts.
function describePeriods(count, timeS) {
  const durationS = Math.round(timeS);
  return { count: Math.max(Math.round(count), Math.sign(durationS)), durationS };
}

const toReport = counters => ({
  usedFixCount: counters.usedFixCount,
  meanAccuracyM: roundOrNull(counters.accuracySumM / counters.usedFixCount, 1),
  rejectedFixCounts: pick(counters, REJECTION_REASONS),
  gaps: describePeriods(counters.gapCount, counters.gapS),
  interruptions: describePeriods(counters.interruptionCount, counters.interruptionS),
});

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

/** A report of release 1 has only its totals, which are spread evenly. */
function getHistory(report, elapsedS) {
  const { usedFixCount, meanAccuracyM, rejectedFixCounts, gaps, interruptions } = report;
  const lastRow = [
    elapsedS,
    usedFixCount,
    usedFixCount * meanAccuracyM,
    ...REJECTION_REASONS.map(reason => rejectedFixCounts[reason] ?? 0),
    ...[gaps, interruptions].flatMap(({ count, durationS }) => [count, durationS]),
  ];
  return report.history ?? [lastRow.map(() => 0), lastRow];
}

/**
 * One report of the `ranges` of each of `recordings`, `{report, elapsedS, ranges}`. Null unless all of
 * their reports are valid.
 */
export function sumReports(recordings) {
  if (!recordings.every(({ report }) => reportSchema.safeParse(report).success)) return null;
  const sumCounter = columnIndex =>
    sumBy(recordings, ({ report, elapsedS, ranges }) => {
      const rows = getHistory(report, elapsedS);
      const columns = [0, columnIndex].map(index => rows.map(row => row[index]));
      const getValue = createInterpolator(...columns);
      return sumBy(ranges, ({ startS, endS }) => getValue(endS) - getValue(startS));
    });
  const sums = COUNTER_NAMES.map((_, index) => sumCounter(1 + index));
  const { meanAccuracyM } = toReport(zipObject(COUNTER_NAMES, sums));
  return { ...toReport(zipObject(COUNTER_NAMES, sums.map(Math.round))), meanAccuracyM };
}

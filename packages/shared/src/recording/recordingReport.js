// A `recordingReport` has a `history` of its counters, so that it can follow a cut. Each row is the
// time since the recording's start, then the values of COUNTER_NAMES until that time.
import { zipObject } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { createInterpolator } from '../calc/createInterpolator.js';
import { roundOrNull } from '../calc/rounding.js';

const REJECTION_REASONS = ['stale', 'repeated', 'inaccurate', 'impossible'];
export const COUNTER_NAMES = [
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

// A period that a cut has shortened still counts.
function describePeriods(count, timeS) {
  const durationS = Math.round(timeS);
  return { count: Math.max(Math.round(count), Math.sign(durationS)), durationS };
}

export const toReport = counters => ({
  usedFixCount: counters.usedFixCount,
  meanAccuracyM: roundOrNull(counters.accuracySumM / counters.usedFixCount, 1),
  rejectedFixCounts: pick(counters, REJECTION_REASONS),
  gaps: describePeriods(counters.gapCount, counters.gapS),
  interruptions: describePeriods(counters.interruptionCount, counters.interruptionS),
});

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

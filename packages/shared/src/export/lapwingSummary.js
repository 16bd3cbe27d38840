// Lapwing's extension element holds, as JSON, what GPX and TCX have no element for.
import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { activityDraftSchema, TOTAL_NAMES } from '../schemas/activityDraft.js';

const SUMMARY_FIELD_NAMES = [
  'sport',
  'subSport',
  'customSportName',
  'isSportGuessed',
  'isIndoor',
  'title',
  'tags',
  'rpe',
  'race',
  'multisport',
  'place',
  'startTimeMs',
  'utcOffsetS',
  'deviceName',
  'weatherTempC',
  'deviceTotals',
  'pauses',
];

const LAP_FIELD_NAMES = [...TOTAL_NAMES, 'startS', 'stroke', 'isRest', 'name', 'step', 'target'];
// With more, the element could exceed the length that the XML reader accepts.
const MAX_SUMMARY_LAP_COUNT = 1000;

const summarySchema = activityDraftSchema
  .pick(Object.fromEntries(SUMMARY_FIELD_NAMES.map(name => [name, true])))
  .extend({
    laps: activityDraftSchema.shape.laps.nullable(),
    exportedActivityId: activityDraftSchema.shape.exportedActivityId,
    pointCount: z.int(),
    firstPointTimeMs: z.number().nullable(),
  });

// Times are written in tenths of a second.
const TIME_TOLERANCE_MS = 100;

export function buildLapwingSummary({ activity, laps, pauses }, { pointCount, firstPointTimeMs }) {
  return {
    pointCount,
    firstPointTimeMs,
    exportedActivityId: activity.id,
    ...pick(activity, SUMMARY_FIELD_NAMES),
    deviceTotals: pick(activity, TOTAL_NAMES),
    pauses,
    laps: laps.length <= MAX_SUMMARY_LAP_COUNT ? laps.map(lap => pick(lap, LAP_FIELD_NAMES)) : null,
  };
}

function parseSummary(summaryText) {
  try {
    return summarySchema.parse(JSON.parse(summaryText));
  } catch {
    return null;
  }
}

/**
 * Completes a file reader's draft from its `summaryText`. A summary that does not match the points is
 * ignored: another app has cropped or shifted the track and kept the element. `summaryDistM` are the
 * distances in a GPX file, which only a matching summary shows to be cumulative.
 */
export function applyLapwingSummary({ summaryText, summaryDistM, ...draft }) {
  const summary = summaryText && parseSummary(summaryText);
  if (!summary) return draft;
  const { pointCount, firstPointTimeMs, laps, ...fields } = summary;
  const { t: times = [] } = draft.series;
  const firstTimeErrorMs = Math.abs(draft.startTimeMs + times[0] * 1000 - firstPointTimeMs);
  if (pointCount !== times.length || firstTimeErrorMs > TIME_TOLERANCE_MS) return draft;
  const shiftS = (draft.startTimeMs - fields.startTimeMs) / 1000;
  return {
    ...draft,
    ...fields,
    hasFinalTotals: true,
    series: {
      ...draft.series,
      ...(summaryDistM && { distM: summaryDistM }),
      t: times.map(timeS => timeS + shiftS),
    },
    laps:
      laps ?? draft.laps.map(lap => ({ ...lap, startS: lap.startS > 0 ? lap.startS + shiftS : 0 })),
  };
}

import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { getValue } from '@lapwing/shared/records/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { MIN_TRIMMED_DURATION_S, trimRangeSchema } from '@lapwing/shared/schemas/recording.js';
import { listEntries } from '@lapwing/shared/sources/deriveActivity.js';
import {
  ALL_TIME,
  subtractIntervals,
  sumLengthsMs,
  toInterval,
} from '@lapwing/shared/sources/intervals.js';
import { groupBy } from '@lapwing/shared/collections.js';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { editGroup, editPart, readLivePart } from './activityEditing.js';

// What the second part of a split takes over from the first.
const INHERITED_FIELD_PATTERN =
  /^(title|sport|isIndoor|rpe|startTimeMs|distanceM|durationS|ascentM|tag:.*|equipment:.*)$/;

/** Removes what `part` has of `intervals`, as one repair. */
export function cutPart(transaction, part, intervals) {
  const repairId = createUuid();
  const cuts = intervals.flatMap(interval =>
    subtractIntervals(interval, subtractIntervals(ALL_TIME, [part.interval])),
  );
  editGroup(
    transaction,
    part,
    Object.fromEntries(cuts.map((cut, index) => [`cut:${repairId}.${index}`, cut])),
  );
}

/** `[{id, kind, fieldNames, intervals | boundaryMs}]` for the repairs of the part's group. */
export function listRepairs({ groupRecord }) {
  const cutsByRepairId = groupBy(listEntries(groupRecord, 'cut:'), ([key]) => key.split('.')[0]);
  return [
    ...[...cutsByRepairId].map(([repairId, entries]) => ({
      id: `cut:${repairId}`,
      kind: 'cut',
      fieldNames: entries.map(([key]) => `cut:${key}`),
      intervals: entries.map(([, interval]) => interval),
    })),
    ...listEntries(groupRecord, 'split:').map(([key, boundaryMs]) => ({
      id: `split:${key}`,
      kind: 'split',
      fieldNames: [`split:${key}`],
      boundaryMs,
    })),
  ];
}

function assertTimerTime({ startTimeMs, totals, pauses }, removedIntervals) {
  const toActivityInterval = range => toInterval(startTimeMs, range);
  const period = toActivityInterval({ startS: 0, endS: totals.elapsedS });
  const keptMs = sumLengthsMs(
    subtractIntervals(period, [...removedIntervals, ...pauses.map(toActivityInterval)]),
  );
  if (keptMs >= MIN_TRIMMED_DURATION_S * 1000) return;
  throw new LapwingError(
    'empty_trim_range',
    `keptMs ${keptMs} is below ${MIN_TRIMMED_DURATION_S} s`,
  );
}

/** Times are seconds since the activity's start. Each method resolves `{undoId}`. */
export function createRepairService({ recordStore, activityReader }) {
  const repairActivity = (activityId, applyRepair) =>
    recordStore.write(
      async transaction => {
        const part = await readLivePart(transaction, activityId);
        return applyRepair(
          transaction,
          part,
          (await activityReader.readActivity(part.id)).measurement,
        );
      },
      { isUndoable: true },
    );

  return {
    /** Keeps only `{startS, endS}`. */
    trimActivity: (activityId, input) =>
      repairActivity(activityId, (transaction, part, measurement) => {
        const range = parseInput(trimRangeSchema, input);
        const { startMs, endMs } = toInterval(measurement.startTimeMs, range);
        const cuts = [
          ...(range.startS > 0 ? [{ ...ALL_TIME, endMs: startMs }] : []),
          ...(range.endS < measurement.totals.elapsedS ? [{ ...ALL_TIME, startMs: endMs }] : []),
        ];
        assertTimerTime(measurement, cuts);
        cutPart(transaction, part, cuts);
      }),

    /** Also resolves the `activityId` of the second part. */
    splitActivity: (activityId, timeS) =>
      repairActivity(activityId, (transaction, part, measurement) => {
        const boundaryMs = Math.round(
          measurement.startTimeMs + parseInput(z.number(), timeS) * 1000,
        );
        assertTimerTime(measurement, [{ ...ALL_TIME, endMs: boundaryMs }]);
        assertTimerTime(measurement, [{ ...ALL_TIME, startMs: boundaryMs }]);
        const inheritedEntries = Object.keys(part.record.fields)
          .filter(name => INHERITED_FIELD_PATTERN.test(name))
          .map(name => [name, getValue(part.record, name)]);
        editGroup(transaction, part, { [`split:${boundaryMs}`]: boundaryMs });
        editPart(
          transaction,
          { ...part, scope: `@${boundaryMs}/` },
          Object.fromEntries(inheritedEntries),
        );
        return { activityId: `${part.recipe.sources[0].id}@${boundaryMs}` };
      }),

    /** `repairId` is one of the `repairs` of `sources.getSources`. */
    revertRepair: (activityId, repairId) =>
      repairActivity(activityId, (transaction, part) => {
        const { fieldNames = [] } = listRepairs(part).find(({ id }) => id === repairId) ?? {};
        editGroup(transaction, part, Object.fromEntries(fieldNames.map(name => [name, null])));
      }),
  };
}

import { describeActivity } from '@lapwing/shared/activity/describeActivity.js';
import { indexById, listIds } from '@lapwing/shared/collections.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import {
  getEditTimeMs,
  writeAutomaticFields,
  writeFields,
  listEntries,
} from '@lapwing/shared/records/fields.js';
import { activityIdsSchema } from '@lapwing/shared/schemas/activityChanges.js';
import { timeRangeSchema } from '@lapwing/shared/schemas/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { getEndS } from '@lapwing/shared/sources/cutTotals.js';
import { CORRECTION_NAMES, listActivityParts } from '@lapwing/shared/sources/deriveActivity.js';
import {
  ALL_TIME,
  getOverlapMs,
  subtractIntervals,
  toInterval,
} from '@lapwing/shared/sources/intervals.js';
import {
  createJoinError,
  findJoinError,
  listTimelineIds,
  MAX_JOIN_COUNT,
  planJoin,
} from '@lapwing/shared/sources/planJoin.js';
import {
  assertTimerTime,
  buildOutsideRevertValues,
  listIgnorableSeries,
  listRepairs,
  planSplit,
  toOpenInterval,
} from '@lapwing/shared/sources/repairs.js';
import { sortBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import {
  cutPart,
  editGroup,
  editPart,
  editSources,
  linkSources,
  readLivePart,
  updateSources,
} from './activityEditing.js';

/** The part that, after the changes so far, holds the start of `activity`. */
async function findResultingPart(transaction, { part, activity }) {
  const [sourceId] = listTimelineIds(part);
  const { groups } = await transaction.activities.regroupSources([sourceId]);
  const parts = listActivityParts(groups.find(group => listIds(group).includes(sourceId)));
  return (
    parts.find(({ interval }) => interval.endMs > activity.measurement.startTimeMs) ?? parts[0]
  );
}

/** Joining parts of one group reverts the splits between them. */
function removeSplits(transaction, pieces) {
  const [{ part }] = pieces;
  const isBetween = timeMs =>
    timeMs > part.interval.startMs && timeMs <= pieces.at(-1).part.interval.startMs;
  const laterParts = listActivityParts(part.recipe.sources).filter(({ interval }) =>
    isBetween(interval.startMs),
  );
  if (laterParts.length >= pieces.length) throw createJoinError('join_split_part', pieces);
  const splits = listEntries(part.groupRecord, 'split:').filter(([, timeMs]) => isBetween(timeMs));
  editGroup(transaction, part, Object.fromEntries(splits.map(([key]) => [`split:${key}`, null])));
}

/** Makes one activity of `pieces`, `[{part, activity}]` in time order. */
export function joinPieces(transaction, pieces) {
  if (pieces.every(({ activity }) => activity.groupId === pieces[0].activity.groupId))
    return removeSplits(transaction, pieces);
  const errorCode = findJoinError(pieces);
  if (errorCode) throw createJoinError(errorCode, pieces);

  const joinId = createUuid().slice(0, 8);
  const { join, cutValueSets } = planJoin(pieces, joinId);
  const parts = pieces.map(({ part }) => part);
  const sourceLists = parts.map(part => part.recipe.sources);
  parts.forEach((part, index) => editGroup(transaction, part, cutValueSets[index]));
  // The join replaces the pieces' corrections, whatever this device's clock says.
  const timeMs = Math.max(
    transaction.version.timeMs,
    ...parts.flatMap(part => CORRECTION_NAMES.map(name => getEditTimeMs(part.record, name) + 1)),
  );
  updateSources(transaction, sourceLists.flat(), record =>
    writeFields(record, { [`join:${joinId}`]: join }, { ...transaction.version, timeMs }),
  );
  linkSources(transaction, sourceLists, 'same');
}

/** Ends a join. Each piece keeps the cuts and splits that lie in its own time. */
function separatePieces(transaction, part, sourceIdLists) {
  const sourceLists = sourceIdLists.map(ids =>
    part.recipe.sources.filter(({ id }) => ids.includes(id)),
  );
  linkSources(transaction, sourceLists, null);
  for (const sources of sourceLists)
    editSources(transaction, sources, buildOutsideRevertValues(part, sources));
}

/** Times are seconds since the activity's start. Each change resolves `{undoId, activityId}`. */
export function createRepairService({ clock, recordStore, activityReader }) {
  /** `[{part, activity}]` in time order. */
  async function readPieces(transaction, activityIds) {
    const partsById = new Map();
    for (const activityId of activityIds) {
      const part = await readLivePart(transaction, activityId);
      partsById.set(part.id, part);
    }
    const activitiesById = indexById(await activityReader.readActivities([...partsById.keys()]));
    const pieces = [...partsById].map(([id, part]) => ({ part, activity: activitiesById.get(id) }));
    return sortBy(pieces, [({ activity }) => activity.measurement.startTimeMs]);
  }

  /** `applyRepair` can return the ids of the activities that result, if those are others. */
  const defineRepair = applyRepair => async (transaction, activityId, input) => {
    const [piece] = await readPieces(transaction, [activityId]);
    return (await applyRepair(transaction, piece, input)) ?? [piece.part.id];
  };

  // The sources' own pauses, which are not rounded, decide whether a part has timer time.
  const defineDivision =
    applyRepair =>
    async (transaction, ...args) => {
      const activityIds = await defineRepair(applyRepair)(transaction, ...args);
      const parts = await transaction.activities.readParts(activityIds);
      if (parts.length === activityIds.length) return activityIds;
      throw new LapwingError(
        'empty_trim_range',
        `one of activityIds ${activityIds} would be empty`,
      );
    };

  const defineCut = listCuts =>
    defineDivision((transaction, { part, activity: { measurement } }, input) => {
      const cuts = listCuts(toOpenInterval(measurement, parseInput(timeRangeSchema, input)));
      assertTimerTime(measurement, cuts);
      const period = toInterval(measurement.startTimeMs, { startS: 0, endS: getEndS(measurement) });
      cutPart(
        transaction,
        part,
        cuts.filter(cut => getOverlapMs(cut, period) > 0),
      );
    });

  // Each takes a transaction and the method's arguments, and resolves the ids of its results.
  const repairs = {
    /** Keeps only `{startS, endS}`. */
    trimActivity: defineCut(interval => subtractIntervals(ALL_TIME, [interval])),

    removeRange: defineCut(interval => [interval]),

    /** Its `activityId` is that of the second part. */
    splitActivity: defineDivision((transaction, { part, activity: { measurement } }, timeS) => {
      const boundaryMs = Math.round(measurement.startTimeMs + parseInput(z.number(), timeS) * 1000);
      assertTimerTime(measurement, [{ ...ALL_TIME, endMs: boundaryMs }]);
      assertTimerTime(measurement, [{ ...ALL_TIME, startMs: boundaryMs }]);
      const { edits, automaticValues } = planSplit(part, boundaryMs);
      editGroup(transaction, part, edits);
      updateSources(transaction, part.recipe.sources, record =>
        writeAutomaticFields(record, automaticValues),
      );
      return [part.id, `${part.recipe.sources[0].id}@${boundaryMs}`];
    }),

    /** `seriesName` is one of the `ignorableSeriesNames` of `sources.getSources`. */
    ignoreSeries: defineRepair((transaction, { part, activity }, input) => {
      const seriesName = parseInput(z.enum(listIgnorableSeries(part, activity.measurement)), input);
      editPart(transaction, part, { [`ignored:${seriesName}`]: true });
    }),

    /** Takes the activity out of bests and segments. */
    excludeActivity: defineRepair((transaction, { part }) =>
      editPart(transaction, part, { isExcluded: true }),
    ),

    /** Makes one of activities that follow each other, with a pause between each two. */
    async joinActivities(transaction, input) {
      const activityIds = parseInput(activityIdsSchema, input);
      const isTooMany = activityIds.length > MAX_JOIN_COUNT;
      const pieces = isTooMany ? [] : await readPieces(transaction, activityIds);
      if (pieces.length < 2) {
        const message = `activityIds ${activityIds} must name 2 to ${MAX_JOIN_COUNT} activities`;
        throw new LapwingError('join_count', message, { details: { limit: MAX_JOIN_COUNT } });
      }
      joinPieces(transaction, pieces);
      const joined = await findResultingPart(transaction, pieces[0]);
      const isIncluded = ({ part }) =>
        part.recipe.sources.some(({ id }) => listTimelineIds(joined).includes(id));
      if (!pieces.every(isIncluded)) throw createJoinError('join_overlap', pieces);
      return [joined.id];
    },

    /** `repairId` is that of one of the `repairs` of `sources.getSources`. */
    revertRepair: defineRepair(async (transaction, piece, repairId) => {
      const { part, activity } = piece;
      const repair = listRepairs(part, activity.measurement).find(({ id }) => id === repairId);
      editGroup(transaction, part, repair?.revertValues ?? {});
      if (repair?.kind === 'join') separatePieces(transaction, part, repair.sourceIdLists);
      return [(await findResultingPart(transaction, piece)).id];
    }),
  };

  return {
    ...mapValues(
      repairs,
      applyRepair =>
        (...args) =>
          recordStore.runUndoableTransaction(async transaction => ({
            activityId: (await applyRepair(transaction, ...args)).at(-1),
          })),
    ),

    /** The activities that the method `repairName` would save for `args`. It changes nothing. */
    async previewRepair(repairName, ...args) {
      const applyRepair = repairs[parseInput(z.enum(Object.keys(repairs)), repairName)];
      const version = { timeMs: Math.round(clock.getTimeMs()), deviceId: '' };
      const activities = await activityReader.previewChange(version, transaction =>
        applyRepair(transaction, ...args),
      );
      return activities.map(activity => describeActivity({ ...activity, trainingLoad: null }));
    },
  };
}

import { groupBy, indexById, listIds } from '@lapwing/shared/collections.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { RETENTION_MS, writeDeletion } from '@lapwing/shared/records/liveness.js';
import { activityIdsSchema } from '@lapwing/shared/schemas/activityChanges.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { listActivityParts, parseActivityId } from '@lapwing/shared/sources/deriveActivity.js';
import { describeSource } from '@lapwing/shared/sources/describeSource.js';
import { createSourceIndex, listMatchKeys } from '@lapwing/shared/sources/groupSources.js';
import { ALL_TIME } from '@lapwing/shared/sources/intervals.js';
import { ignoreDamage } from '@lapwing/shared/storage/storageErrors.js';
import { uniq } from 'es-toolkit/array';
import { z } from 'zod';
import { readDeletedIds, readDeletedRows } from '../../repositories/activities.js';
import { readStoredRecords } from '../../repositories/records.js';
import { readGroupMembers, readSourceIdsByKeys, sourceTable } from '../../repositories/sources.js';
import { cutPart, updateSources } from './activityEditing.js';

const deleteOptionsSchema = z.strictObject({ extendsPreviousUndo: z.boolean() }).optional();
const listOptionsSchema = z
  .strictObject({ limit: z.int().nonnegative().default(100) })
  .prefault({});

/** Deleting some parts of a split activity cuts them out of it. */
function deleteParts(transaction, parts, deletion = {}) {
  for (const [sources, groupParts] of groupBy(parts, part => part.recipe.sources)) {
    const isWhole =
      groupParts[0].recipe.cuts.length === 0 ||
      groupParts.length === listActivityParts(sources).length;
    if (isWhole)
      updateSources(transaction, sources, record =>
        writeDeletion(record, deletion, transaction.version),
      );
    else for (const part of groupParts) cutPart(transaction, part, [ALL_TIME]);
  }
}

const readDeletedParts = ({ activities }, activityIds) =>
  activities.readParts(activityIds, { isDeleted: true });

async function restoreSources(transaction, activityIds) {
  const parts = await readDeletedParts(transaction, activityIds);
  for (const sources of new Set(parts.map(part => part.recipe.sources)))
    updateSources(transaction, sources, transaction.addImport);
  return { activityCount: parts.length };
}

/** Resolves `isCopy(activityId)`: whether a source of that deleted activity matches a live one. */
async function readCopyTest(database, activityIds) {
  const readSources = async ids =>
    (await readStoredRecords(database, sourceTable.tableName, uniq(ids))).map(({ record }) =>
      describeSource(record),
    );
  const getSourceId = activityId => parseActivityId(activityId).sourceId;
  const membersById = indexById(await readGroupMembers(database, activityIds.map(getSourceId)));
  const sources = await readSources([...membersById.keys()]);
  const candidates = await readSources(
    await readSourceIdsByKeys(database, uniq(sources.flatMap(listMatchKeys))),
  );
  const { listMatches } = createSourceIndex(candidates.filter(({ isLive }) => isLive));
  const copyGroupIds = new Set(
    sources.flatMap(listMatches).map(({ source }) => membersById.get(source.id).groupId),
  );
  return activityId => copyGroupIds.has(membersById.get(getSourceId(activityId))?.groupId);
}

/** `deleteActivities`, and the service of Recently deleted. */
export function createDeletionServices({ database, clock, recordStore }) {
  let previousDeletion = null;

  /**
   * Resolves `{undoId, deletedCount}`. With `extendsPreviousUndo`, both also cover the previous such
   * deletion if that can still be undone.
   */
  async function deleteActivities(input, options) {
    const activityIds = parseInput(activityIdsSchema, input);
    const { extendsPreviousUndo } = parseInput(deleteOptionsSchema, options) ?? {};
    const extended =
      extendsPreviousUndo && recordStore.canUndo(previousDeletion?.undoId)
        ? previousDeletion
        : null;
    const deletion = await recordStore.runUndoableTransaction(async transaction => {
      const parts = await transaction.activities.readParts(activityIds);
      deleteParts(transaction, parts);
      return { deletedCount: parts.length + (extended?.deletedCount ?? 0) };
    }, extended?.undoId);
    if (extendsPreviousUndo) previousDeletion = deletion;
    return deletion;
  }

  /** Without `activityIds`, it takes every deleted activity. */
  const purgeActivities = activityIds =>
    recordStore.runTransaction(async transaction => {
      const parts = await readDeletedParts(
        transaction,
        activityIds ?? (await readDeletedIds(database)),
      );
      deleteParts(transaction, parts, { isImmediate: true });
      return { activityCount: parts.length };
    });

  const countRemainingDays = ({ deletedAtMs }) =>
    Math.max(
      1,
      Math.ceil(
        (deletedAtMs + RETENTION_MS - Math.round(clock.getTimeMs())) / MILLISECONDS_PER_DAY,
      ),
    );

  const recentlyDeleted = {
    /** `{rows, totalCount}`: list rows with `deletedAtMs`, `remainingDayCount` and `isCopy`, the latest deletion first. */
    async listActivities(options) {
      const { limit } = parseInput(listOptionsSchema, options);
      const [rows, ids] = await Promise.all([
        readDeletedRows(database, limit),
        readDeletedIds(database),
      ]);
      const isCopy = await readCopyTest(database, listIds(rows)).catch(ignoreDamage);
      return {
        rows: rows.map(row => ({
          ...row,
          remainingDayCount: countRemainingDays(row),
          isCopy: Boolean(isCopy?.(row.id)),
        })),
        totalCount: ids.length,
      };
    },

    /** Resolves `{undoId, activityCount}`. */
    restoreActivities: activityIds =>
      recordStore.runUndoableTransaction(transaction =>
        restoreSources(transaction, parseInput(activityIdsSchema, activityIds)),
      ),

    /** Erases deleted activities now, also on paired devices. */
    purgeActivities: async activityIds =>
      purgeActivities(parseInput(activityIdsSchema, activityIds)),
    purgeAllActivities: () => purgeActivities(null),
  };

  return { deleteActivities, recentlyDeleted };
}

import { listIds } from '@lapwing/shared/collections.js';
import { UNDO_WINDOW_MS } from '@lapwing/shared/constants/time.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { revertFields } from '@lapwing/shared/records/fields.js';
import { RETENTION_MS } from '@lapwing/shared/records/liveness.js';
import { getItemKey } from '@lapwing/shared/records/skippedItems.js';
import { v4 as createUuid } from 'uuid';
import { buildUncopiedChangeStatement } from '../../repositories/localState.js';
import {
  ADVANCE_CHANGE_SEQ_STATEMENT,
  buildPurgeEnqueueStatement,
  buildRecordWriteStatements,
  PURGE_JOB,
  readPurgeCandidates,
} from '../../repositories/records.js';
import { findRecordTable, RECORD_TABLES } from '../../repositories/recordTables.js';
import { isolateFailures } from '../../runtime/isolateFailures.js';
import { createActivityProjection } from '../activities/createActivityProjection.js';
import { followEquipmentWrites } from '../equipment/followEquipmentWrites.js';
import { createTransaction } from './createTransaction.js';

// The notice that offers Undo appears after the change and takes a moment to disappear.
const UNDO_GRACE_PERIOD_MS = 2000;
const PURGE_BATCH_SIZE = 100;

/** The one path by which anything that syncs is written, and the one undo. */
export function createRecordStore({
  database,
  clock,
  deviceId,
  lifecycle,
  jobQueue,
  runExclusive,
  commit,
  athleteStore,
}) {
  const undoEntriesById = new Map();
  const unpurgeableKeys = new Set();
  let localWriteCount = 0;
  const getNowMs = () => Math.round(clock.getTimeMs());

  /** Resolves `[{table, id, fieldChanges}]`. */
  async function commitTransaction(transaction, { isUnchecked }) {
    // These come first, because they can change further sources.
    await followEquipmentWrites(database, transaction);
    const { statements: activityStatements, activityIds } =
      await transaction.activities.buildStatements();
    const changes = [];
    const recordStatements = RECORD_TABLES.flatMap(table => {
      const writes = transaction.listWrites(table);
      if (writes.length === 0) return [];
      for (const topic of table.topics) transaction.topics.add(topic);
      for (const { record, fieldChanges } of writes) {
        changes.push({ table, id: record.id, fieldChanges });
        if (isUnchecked) continue;
        for (const { name, field } of fieldChanges) table.parseValue(record.id, name, field[0]);
      }
      return [
        ...buildRecordWriteStatements(table.tableName, writes),
        ...(table.buildDerivedStatements?.(writes) ?? []),
      ];
    });
    const statements = [...recordStatements, ...activityStatements, ...transaction.statements];
    if (activityIds.length > 0) transaction.topics.add('activities');
    // What is merged has a copy elsewhere, and an automatic write, without a device id, can be repeated.
    const isOwnChange = ({ fieldChanges }) =>
      fieldChanges.some(({ field }) => field[2] === deviceId);
    if (!isUnchecked && changes.some(isOwnChange)) {
      statements.push(buildUncopiedChangeStatement(getNowMs()));
      localWriteCount += 1;
    }
    if (statements.length > 0) {
      const purgeStatement = buildPurgeEnqueueStatement(getNowMs() - RETENTION_MS);
      await commit([ADVANCE_CHANGE_SEQ_STATEMENT, ...statements, purgeStatement], {
        topics: [...transaction.topics],
        activityIds,
      });
    }
    return changes;
  }

  function removeUndoEntry(undoId) {
    clearTimeout(undoEntriesById.get(undoId)?.timer);
    undoEntriesById.delete(undoId);
  }

  function registerUndo({ changes, visitedActivityIds }, extendedUndoId) {
    const undoId = createUuid();
    const timer = setTimeout(() => removeUndoEntry(undoId), UNDO_WINDOW_MS + UNDO_GRACE_PERIOD_MS);
    const earlierChanges = undoEntriesById.get(extendedUndoId)?.changes ?? [];
    removeUndoEntry(extendedUndoId);
    undoEntriesById.set(undoId, {
      changes: [...changes, ...earlierChanges],
      visitedActivityIds,
      timer,
    });
    return undoId;
  }

  async function applyOperation(operation, options = {}) {
    const transaction = createTransaction(database, { timeMs: getNowMs(), deviceId });
    transaction.activities = createActivityProjection({ database, athleteStore }, transaction);
    const result = await operation(transaction);
    const changes = await commitTransaction(transaction, options);
    return { result, changes, visitedActivityIds: transaction.visitedActivityIds };
  }

  /**
   * Awaits `operation(transaction)` under the write lock, then commits its records together with the
   * activities that follow from them, and resolves its result. `options.isUnchecked` is for records
   * that were written elsewhere: they are not validated again, and count as no local change.
   */
  const runTransaction = (operation, options) =>
    runExclusive(async () => (await applyOperation(operation, options)).result);

  /** As runTransaction, but the result gains an `undoId`, which also reverts `extendedUndoId`. */
  const runUndoableTransaction = (operation, extendedUndoId) =>
    runExclusive(async () => {
      const { result, ...undoEntry } = await applyOperation(operation);
      return { ...result, undoId: registerUndo(undoEntry, extendedUndoId) };
    });

  /** Calls `visitRecord(item, record)` for each of `items`, `{table, id}`, once its record has been read. */
  async function visitRecords(transaction, items, visitRecord) {
    for (const table of RECORD_TABLES) {
      const tableItems = items.filter(item => item.table === table);
      await transaction.readRecords(table, listIds(tableItems));
      for (const item of tableItems) visitRecord(item, transaction.getRecord(table, item.id));
    }
  }

  async function undoChange(undoId) {
    await runTransaction(transaction => {
      const { changes, visitedActivityIds } = undoEntriesById.get(undoId) ?? {};
      if (!changes)
        throw new LapwingError('undo_expired', `undoId ${undoId} is unknown or expired`);
      transaction.visitedActivityIds = new Set(visitedActivityIds);
      return visitRecords(transaction, changes, ({ table, fieldChanges }, record) =>
        transaction.putRecord(table, revertFields(record, fieldChanges, transaction.version)),
      );
    });
    removeUndoEntry(undoId);
  }

  // putRecord purges what is due, and the commit queues the job again while more is.
  const purgeRows = rows =>
    runTransaction(async transaction => {
      const items = rows.map(({ tableName, id }) => ({ table: findRecordTable(tableName), id }));
      await visitRecords(transaction, items, ({ table }, record) =>
        transaction.putRecord(table, record),
      );
    });

  async function purgeRecords() {
    const limit = PURGE_BATCH_SIZE + unpurgeableKeys.size;
    const rows = await readPurgeCandidates(database, getNowMs() - RETENTION_MS, limit);
    await isolateFailures(
      rows.filter(row => !unpurgeableKeys.has(getItemKey(row))),
      purgeRows,
      row => unpurgeableKeys.add(getItemKey(row)),
    );
  }

  const clearUndoEntries = () => [...undoEntriesById.keys()].forEach(removeUndoEntry);
  jobQueue.registerWorker({ type: PURGE_JOB, batchSize: 1, handleJobs: purgeRecords });
  lifecycle.onStart(() =>
    database.executeBatch([buildPurgeEnqueueStatement(getNowMs() - RETENTION_MS)]),
  );
  lifecycle.onStop(clearUndoEntries);

  return {
    runTransaction,
    runUndoableTransaction,
    undoChange,
    clearUndoEntries,
    /** The number of writes since the start that originated on this device. */
    getLocalWriteCount: () => localWriteCount,
    canUndo: undoId => undoEntriesById.has(undoId),

    /** `transaction.writePatches` as a transaction of its own. */
    writePatches: (table, patches, options) =>
      runTransaction(transaction => transaction.writePatches(table, patches, options)),
  };
}

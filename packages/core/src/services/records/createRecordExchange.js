import { groupBy, indexById, listIds } from '@lapwing/shared/collections.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { getValue, mergeRecord, writeFields } from '@lapwing/shared/records/fields.js';
import {
  describeSkippedActivity,
  describeSkippedRecord,
} from '@lapwing/shared/records/skippedItems.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { buildPartRestoreValues } from '@lapwing/shared/sources/repairs.js';
import { ignoreDamage } from '@lapwing/shared/storage/storageErrors.js';
import {
  decodeTrack,
  encodedTracksSchema,
  parseTrack,
} from '@lapwing/shared/sync/encodedTracks.js';
import { compact, partition, uniq, uniqBy } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { attempt } from 'es-toolkit/util';
import { z } from 'zod';
import { readActivityLabel } from '../../repositories/activities.js';
import {
  countPendingChanges,
  readChangeSeq,
  readPendingChanges,
} from '../../repositories/records.js';
import { findRecordTable, RECORD_TABLES } from '../../repositories/recordTables.js';
import { sourceTable } from '../../repositories/sources.js';
import { readEncodedTracks, readStoredTrackIds } from '../../repositories/tracks.js';
import { createStepRunner, createTimeSlicer } from '../../runtime/createTimeSlicer.js';
import { isolateFailures } from '../../runtime/isolateFailures.js';

export const MAX_BATCH_RECORD_COUNT = 200;

/** In characters of JSON. A phone encrypts this much without a noticeable pause. */
export const TARGET_BATCH_LENGTH = 128 * 1024;

// About as many sources as reach that length.
const MAX_BATCH_SOURCE_COUNT = 64;

const ERROR_CODE = 'invalid_record';
const TABLE_NAMES = RECORD_TABLES.map(({ tableName }) => tableName);

const batchSchema = z.record(z.string(), z.array(z.unknown()).max(MAX_BATCH_RECORD_COUNT));

/** `[{table, record}]` of a batch, whose records are still unchecked. Throws `invalid_record`. */
export function listBatchEntries(input) {
  return Object.entries(parseInput(batchSchema, input, ERROR_CODE)).flatMap(
    ([tableName, records]) => {
      const table = findRecordTable(tableName);
      if (!table) throw new LapwingError(ERROR_CODE, `tableName ${tableName} is unknown`);
      return records.map(record => ({ table, record }));
    },
  );
}

const getMeasurement = record => getValue(record, 'measurement');
const getTrackId = record => getMeasurement(record)?.trackId;
const describeEntry = ({ table, record }) => describeSkippedRecord(table.tableName, record);

/** `record` without the deletion of anything that is live in one of `liveRecords`. */
function revertDeletions({ addImport, version }, table, record, liveRecords) {
  if (liveRecords.length === 0) return record;
  const values = table === sourceTable ? buildPartRestoreValues(record, liveRecords) : {};
  return writeFields(table.isLive(record) ? record : addImport(record), values, version);
}

/** Moves records between libraries. Sync and backup are both built on it. */
export function createRecordExchange({ database, runExclusive, recordStore }) {
  async function describeDamagedRecord(tableName, id) {
    const label = await readActivityLabel(database, id).catch(ignoreDamage);
    if (label) return label.deleted ? [] : [describeSkippedActivity(label)];
    return describeSkippedRecord(tableName, { id });
  }

  async function readChanges(startCursor, { isExcluded = () => false } = {}) {
    const pendingCounts = await countPendingChanges(database, TABLE_NAMES, startCursor);
    const cursor = { ...startCursor };
    const recordsByTable = {};
    const skippedItems = [];
    let readCount = 0;
    let batchLength = 0;
    for (const tableName of TABLE_NAMES.filter(name => pendingCounts[name] > 0)) {
      const limit = batchLength < TARGET_BATCH_LENGTH ? MAX_BATCH_RECORD_COUNT - readCount : 0;
      if (limit === 0) break;
      const rowLimit = tableName === 'sources' ? Math.min(limit, MAX_BATCH_SOURCE_COUNT) : limit;
      const changes = await readPendingChanges(database, tableName, cursor, rowLimit);
      for (const { changeSeq, id, textLength, parseRecord } of changes) {
        if (batchLength >= TARGET_BATCH_LENGTH) break;
        cursor[tableName] = [changeSeq, id];
        readCount += 1;
        if (isExcluded({ tableName, id, changeSeq })) continue;
        const record = parseRecord();
        if (record) (recordsByTable[tableName] ??= []).push(record);
        else skippedItems.push(...(await describeDamagedRecord(tableName, id)));
        batchLength += textLength;
      }
    }
    return {
      recordsByTable,
      skippedItems,
      cursor,
      remainingCount: sum(Object.values(pendingCounts)) - readCount,
    };
  }

  /** Resolves the `copies`, which need not be sent back, the `writes`, and the records without a track. */
  async function mergeRecords(transaction, { table, records }, options) {
    const { isRestore, tracksById } = options;
    const storedTrackIds = await readStoredTrackIds(database, compact(records.map(getTrackId)));
    await transaction.readRecords(table, listIds(records));
    const result = { copies: [], writes: [], incompleteRecords: [] };
    const yieldIfDue = createTimeSlicer();
    for (const incoming of records) {
      const stored = transaction.getRecord(table, incoming.id);
      let merged = mergeRecord(stored, incoming);
      if (isRestore)
        merged = revertDeletions(
          transaction,
          table,
          merged,
          [stored, incoming].filter(table.isLive),
        );
      const trackId = getTrackId(transaction.applyPurge(table, merged));
      if (trackId && trackId !== getTrackId(stored) && !storedTrackIds.has(trackId)) {
        if (!tracksById.has(trackId)) {
          result.incompleteRecords.push(incoming);
          continue;
        }
        const [track, measurement] = [tracksById.get(trackId), getMeasurement(merged)];
        await yieldIfDue();
        const runSteps = createStepRunner(measurement.pointCount);
        const parsedTrack = await runSteps(parseTrack(track, measurement));
        transaction.activities.addTrack(await runSteps(decodeTrack(parsedTrack)));
      }
      const isCopy = mergeRecord(incoming, merged) === incoming;
      transaction.putRecord(table, merged, { isResent: !isCopy && !isRestore });
      const key = { tableName: table.tableName, id: merged.id };
      // The commit can still change the record's equipment links.
      const written = transaction.getRecord(table, merged.id);
      const isUnchanged = () => transaction.getRecord(table, merged.id) === written;
      if (isCopy) result.copies.push({ key, isUnchanged });
      if (merged !== stored && table.isLive(merged)) result.writes.push(key);
    }
    return result;
  }

  /** Merges in one transaction, and resolves the records that still need their tracks. */
  async function mergeEntries(entries, options) {
    const entriesByTable = groupBy(entries, ({ table }) => table);
    const results = [];
    const changeSeq = await recordStore.runTransaction(
      async transaction => {
        let hasWrites = false;
        for (const [table, tableEntries] of entriesByTable) {
          const records = tableEntries.map(({ record }) => record);
          results.push(await mergeRecords(transaction, { table, records }, options));
          hasWrites ||= transaction.listWrites(table).length > 0;
        }
        return (await readChangeSeq(database)) + Number(hasWrites);
      },
      { isUnchecked: true },
    );
    for (const { copies, writes } of results) {
      for (const { key, isUnchanged } of copies)
        if (isUnchanged()) options.onCopied?.({ ...key, changeSeq });
      for (const { tableName, id } of writes) options.onWritten?.(tableName, id);
    }
    return results.flatMap(({ incompleteRecords }) => incompleteRecords);
  }

  /**
   * Merges a batch from readChanges. A record that is invalid, or that cannot be stored, is skipped. A
   * source whose track this library lacks is merged when `addTracks` supplies it. With `isRestore`,
   * whatever is live here or in the batch stays live. `onCopied({tableName, id, changeSeq})` is called
   * for each record of which the sender has everything, and `onWritten(tableName, id)` for each live
   * one that changes.
   */
  async function startMerge(input, options = {}) {
    const skippedEntries = [];
    const parsedEntries = listBatchEntries(input).flatMap(entry => {
      const [error, record] = attempt(() => entry.table.parseRecord(entry.record));
      if (error) skippedEntries.push(entry);
      return error ? [] : { table: entry.table, record };
    });
    let incompleteRecords = [];
    const toSourceEntry = record => ({ table: sourceTable, record });
    function mergeIsolated(entries, tracks = []) {
      const mergeOptions = { ...options, tracksById: indexById(tracks) };
      return isolateFailures(
        entries,
        async batch => incompleteRecords.push(...(await mergeEntries(batch, mergeOptions))),
        entry => skippedEntries.push(entry),
      );
    }
    // Activities are derived with the profile and zones that arrive beside their sources.
    for (const entries of partition(parsedEntries, ({ table }) => table !== sourceTable))
      await mergeIsolated(entries);

    return {
      /** The measurements, each with its `trackId`, whose tracks are still needed. */
      listMissingTracks: () => uniqBy(incompleteRecords, getTrackId).map(getMeasurement),

      /** Takes any number of the missing tracks, as readTracks returns them. Others are ignored. */
      async addTracks(encodedTracks) {
        const tracks = parseInput(encodedTracksSchema, encodedTracks, ERROR_CODE);
        const [completedRecords, otherRecords] = partition(incompleteRecords, record =>
          tracks.some(({ id }) => id === getTrackId(record)),
        );
        incompleteRecords = otherRecords;
        await mergeIsolated(completedRecords.map(toSourceEntry), tracks);
      },

      /** The records that have not been merged so far. */
      listSkippedItems: () =>
        [...skippedEntries, ...incompleteRecords.map(toSourceEntry)].flatMap(describeEntry),
    };
  }

  async function readTracks(trackIds, chunkRange) {
    const tracks = [];
    await isolateFailures(trackIds, async ids =>
      tracks.push(...(await readEncodedTracks(database, ids, chunkRange))),
    );
    return tracks;
  }

  return {
    startMerge,

    /** As startMerge, for `records` that come with all their `tracks`. Resolves the skipped items. */
    async mergePart({ records, tracks }, options) {
      const merge = await startMerge(records, options);
      await merge.addTracks(tracks);
      return merge.listSkippedItems();
    },

    /**
     * The next batch after `cursor` (`{}` at first): `{recordsByTable, skippedItems, cursor,
     * remainingCount}`. Tombstones are included, and `skippedItems` are the damaged records.
     * `options.isExcluded({tableName, id, changeSeq})` leaves records out.
     */
    readChanges: (cursor, options) => runExclusive(() => readChanges(cursor, options)),

    countChanges: async cursor =>
      sum(Object.values(await countPendingChanges(database, TABLE_NAMES, cursor))),

    /** The encoded tracks of `trackIds` that still exist and are not damaged. */
    readTracks: (trackIds, chunkRange) => runExclusive(() => readTracks(trackIds, chunkRange)),

    /** The topics of the change events that can add to the feed. */
    listTopics: () => uniq(RECORD_TABLES.flatMap(({ topics }) => topics)),
  };
}

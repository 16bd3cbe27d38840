import { indexById } from '@lapwing/shared/collections.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { getValue, mergeRecord } from '@lapwing/shared/records/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import {
  decodeTrack,
  encodedTracksSchema,
  verifyTrack,
} from '@lapwing/shared/sync/encodedTracks.js';
import { compact, uniq, uniqBy } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { z } from 'zod';
import {
  countPendingChanges,
  readChangeSeq,
  readPendingChanges,
} from '../../repositories/records.js';
import { findRecordTable, RECORD_TABLES } from '../../repositories/recordTables.js';
import { sourceTable } from '../../repositories/sources.js';
import { readEncodedTracks, readStoredTrackIds } from '../../repositories/tracks.js';
import { createStepRunner } from '../../runtime/createTimeSlicer.js';

export const MAX_BATCH_RECORD_COUNT = 200;

/** In characters of JSON. A phone encrypts this much without a noticeable pause. */
export const TARGET_BATCH_LENGTH = 128 * 1024;

const ERROR_CODE = 'invalid_record';
const TABLE_NAMES = RECORD_TABLES.map(({ tableName }) => tableName);

const batchSchema = z.record(z.string(), z.array(z.unknown()).max(MAX_BATCH_RECORD_COUNT));

/** `[{table, records}]` of a batch, or throws `invalid_record`. */
function parseBatch(input) {
  return Object.entries(parseInput(batchSchema, input, ERROR_CODE)).map(([tableName, records]) => {
    const table = findRecordTable(tableName);
    if (!table) throw new LapwingError(ERROR_CODE, `tableName ${tableName} is unknown`);
    return { table, records: records.map(table.parseRecord) };
  });
}

const getMeasurement = record => getValue(record, 'measurement');
const getTrackId = record => getMeasurement(record)?.trackId;

/** Resolves the parsed batch, if it is valid and the parsed `tracks` complete it. */
export async function validateBatch(input, tracks) {
  const batch = parseBatch(input);
  const tracksById = indexById(tracks);
  for (const record of batch.flatMap(({ records }) => records).filter(getTrackId)) {
    const id = getTrackId(record);
    const track = tracksById.get(id) ?? { id, laps: [], chunks: [] };
    const measurement = getMeasurement(record);
    await createStepRunner(measurement.pointCount)(verifyTrack(track, measurement));
  }
  return batch;
}

/** Moves records between libraries. Sync and backup are both built on it. */
export function createRecordExchange({ database, runExclusive, recordStore }) {
  async function readChanges(startCursor, { isSkipped = () => false } = {}) {
    const pendingCounts = await countPendingChanges(database, TABLE_NAMES, startCursor);
    const cursor = { ...startCursor };
    const recordsByTable = {};
    let readCount = 0;
    let batchLength = 0;
    for (const tableName of TABLE_NAMES.filter(name => pendingCounts[name] > 0)) {
      const limit = batchLength < TARGET_BATCH_LENGTH ? MAX_BATCH_RECORD_COUNT - readCount : 0;
      if (limit === 0) break;
      const changes = await readPendingChanges(database, tableName, cursor, limit);
      for (const { changeSeq, id, textLength, parseRecord } of changes) {
        if (batchLength >= TARGET_BATCH_LENGTH) break;
        cursor[tableName] = [changeSeq, id];
        readCount += 1;
        if (isSkipped({ tableName, id, changeSeq })) continue;
        (recordsByTable[tableName] ??= []).push(parseRecord());
        batchLength += textLength;
      }
    }
    return {
      recordsByTable,
      cursor,
      remainingCount: sum(Object.values(pendingCounts)) - readCount,
    };
  }

  /** Resolves the `copies`, which need not be sent back, and the records that lack their track. */
  async function mergeRecords(transaction, { table, records }, options) {
    const { isRestore, tracksById, onWritten } = options;
    const storedTrackIds = await readStoredTrackIds(database, compact(records.map(getTrackId)));
    await transaction.readRecords(
      table,
      records.map(({ id }) => id),
    );
    const result = { copies: [], incompleteRecords: [] };
    for (const incoming of records) {
      const stored = transaction.getRecord(table, incoming.id);
      let merged = mergeRecord(stored, incoming);
      if (isRestore && !table.isLive(merged) && [stored, incoming].some(table.isLive))
        merged = transaction.addImport(merged);
      const trackId = getTrackId(transaction.applyPurge(table, merged));
      if (trackId && trackId !== getTrackId(stored) && !storedTrackIds.has(trackId)) {
        if (!tracksById.has(trackId)) {
          result.incompleteRecords.push(incoming);
          continue;
        }
        const [track, measurement] = [tracksById.get(trackId), getMeasurement(merged)];
        const runSteps = createStepRunner(measurement.pointCount);
        // A backup has passed validateBatch.
        if (!isRestore) await runSteps(verifyTrack(track, measurement));
        transaction.activities.addTrack(await runSteps(decodeTrack(track)));
      }
      const isCopy = mergeRecord(incoming, merged) === incoming;
      transaction.putRecord(table, merged, { isResent: !isCopy && !isRestore });
      if (isCopy) result.copies.push({ tableName: table.tableName, id: merged.id });
      if (merged !== stored && table.isLive(merged)) onWritten?.(table.tableName, merged.id);
    }
    return result;
  }

  /** Merges in one transaction, and resolves the records that still need their tracks. */
  async function mergeBatch(batch, options) {
    if (batch.every(({ records }) => records.length === 0)) return [];
    const results = [];
    const changeSeq = await recordStore.write(
      async transaction => {
        for (const part of batch) results.push(await mergeRecords(transaction, part, options));
        const hasWrites = batch.some(({ table }) => transaction.listWrites(table).length > 0);
        return (await readChangeSeq(database)) + Number(hasWrites);
      },
      { isUnchecked: true },
    );
    for (const copy of results.flatMap(({ copies }) => copies))
      options.onCopied?.({ ...copy, changeSeq });
    return results.flatMap(({ incompleteRecords }) => incompleteRecords);
  }

  /**
   * Merges a batch from readChanges. An invalid batch throws `invalid_record` and changes nothing. A
   * source whose track this library lacks is merged when `addTracks` supplies it. With `isRestore`,
   * whatever is live here or in the batch stays live. `onCopied({tableName, id, changeSeq})` is called
   * for each record of which the sender has everything, and `onWritten(tableName, id)` for each live
   * one that changes.
   */
  async function startMerge(input, options = {}) {
    const batch = parseBatch(input);
    const mergeTables = (parts, tracks = []) =>
      mergeBatch(parts, { ...options, tracksById: indexById(tracks) });
    // Activities are derived with the profile and zones that arrive beside their sources.
    await mergeTables(batch.filter(({ table }) => table !== sourceTable));
    let incompleteRecords = await mergeTables(batch.filter(({ table }) => table === sourceTable));

    return {
      /** The measurements, each with its `trackId`, whose tracks are still needed. */
      listMissingTracks: () => uniqBy(incompleteRecords, getTrackId).map(getMeasurement),

      /** Takes any number of the missing tracks, as readTracks returns them. Others are ignored. */
      async addTracks(encodedTracks) {
        const tracks = parseInput(encodedTracksSchema, encodedTracks, ERROR_CODE);
        const hasTrack = record => tracks.some(({ id }) => id === getTrackId(record));
        await mergeTables(
          [{ table: sourceTable, records: incompleteRecords.filter(hasTrack) }],
          tracks,
        );
        incompleteRecords = incompleteRecords.filter(record => !hasTrack(record));
      },
    };
  }

  return {
    startMerge,

    /**
     * The next batch after `cursor` (`{}` at first): `{recordsByTable, cursor, remainingCount}`.
     * Tombstones are included. `options.isSkipped({tableName, id, changeSeq})` leaves records out.
     */
    readChanges: (cursor, options) => runExclusive(() => readChanges(cursor, options)),

    countChanges: async cursor =>
      sum(Object.values(await countPendingChanges(database, TABLE_NAMES, cursor))),

    /** The encoded tracks of `trackIds` that still exist. */
    readTracks: (trackIds, chunkRange) =>
      runExclusive(() => readEncodedTracks(database, trackIds, chunkRange)),

    /** The topics of the change events that can add to the feed. */
    listTopics: () => uniq(RECORD_TABLES.flatMap(({ topics }) => topics)),
  };
}

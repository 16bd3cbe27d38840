import { listIds } from '@lapwing/shared/collections.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import {
  assertTrackMatches,
  decodeTrack,
  encodedTracksSchema,
} from '@lapwing/shared/sync/encodedTracks.js';
import {
  buildTableRecordSchema,
  portableActivitySchema,
} from '@lapwing/shared/sync/recordSchemas.js';
import { once } from 'es-toolkit/function';
import { z } from 'zod';
import { readChangeSeq } from '../../repositories/changeFeed.js';
import { createChangeFeed, MAX_BATCH_RECORD_COUNT } from './createChangeFeed.js';
import { mergeActivities } from './mergeActivities.js';
import { mergeTableRecords } from './mergeTableRecords.js';
import { createSeparationCheck } from './resolveDuplicates.js';

const ERROR_CODE = 'invalid_record';

const hasUniqueIds = records => new Set(listIds(records)).size === records.length;

const defineRecordList = recordSchema =>
  z
    .array(z.unknown())
    .max(MAX_BATCH_RECORD_COUNT)
    .pipe(z.array(recordSchema).refine(hasUniqueIds, 'each id must appear once'));

// Built at first use, so that starting the app does not evaluate recordSchemas.js.
const getActivityListSchema = once(() => defineRecordList(portableActivitySchema));

/** Moves records between libraries. Sync and backup are both built on it. */
export function createRecordExchange(context) {
  const { database, recordTables, runExclusive } = context;
  const schemasByTable = new Map();

  async function getListSchema(tableName) {
    if (tableName === 'activities') return getActivityListSchema();
    const table = recordTables.find(candidate => candidate.tableName === tableName);
    if (table && !schemasByTable.has(tableName)) {
      const schema = buildTableRecordSchema(table, await table.readRequiredColumnNames(database));
      schemasByTable.set(tableName, defineRecordList(schema));
    }
    return schemasByTable.get(tableName) ?? z.never('tableName is unknown');
  }

  async function parseRecords(input) {
    const recordsByTable = {};
    const entries = Object.entries(
      parseInput(z.record(z.string(), z.unknown()), input, ERROR_CODE),
    );
    for (const [tableName, records] of entries) {
      recordsByTable[tableName] = parseInput(await getListSchema(tableName), records, ERROR_CODE);
    }
    return recordsByTable;
  }

  /** Throws `invalid_record` unless the batch is valid and the parsed `tracks` complete it. */
  async function validateBatch(input, tracks) {
    const { activities = [] } = await parseRecords(input);
    for (const { measurement } of activities) {
      const emptyTrack = { id: measurement.trackId, laps: [], chunks: [] };
      assertTrackMatches(tracks.find(({ id }) => id === emptyTrack.id) ?? emptyTrack, measurement);
    }
  }

  /**
   * Merges a batch from readChanges by id. An invalid batch throws `invalid_record` and changes
   * nothing. An activity whose track this library lacks is merged when `addTracks` supplies it.
   * With `isRestore`, a record also replaces a later deletion, and a tombstone deletes no activity.
   * `liveIds` are activities that are never combined with each other.
   * `onCopied({tableName, id, changeSeq})` is called for each record that is stored exactly as given.
   * `writtenCounts` accumulates the number of changed live records by table name.
   */
  async function startMerge(input, options = {}) {
    const { isRestore = false, liveIds, onCopied, writtenCounts = {} } = options;
    const { activities = [], ...tableRecords } = await parseRecords(input);
    const isKeptApart = liveIds
      ? (_id, otherId) => liveIds.has(otherId)
      : createSeparationCheck(activities);

    // Resolves the records that `mergeRecords` could not merge without their tracks.
    const applyMerge = mergeRecords =>
      runExclusive(async () => {
        const { writes, deferredRecords } = await mergeRecords();
        const changeSeq = onCopied && writes.length > 0 ? await readChangeSeq(database) : null;
        for (const { tableName, id, deleted, isCopy } of writes) {
          if (!deleted) writtenCounts[tableName] = (writtenCounts[tableName] ?? 0) + 1;
          if (isCopy) onCopied?.({ tableName, id, changeSeq });
        }
        return deferredRecords;
      });
    const applyActivities = (records, tracksById) =>
      applyMerge(() => mergeActivities(context, records, { tracksById, isKeptApart, isRestore }));

    await applyMerge(() => mergeTableRecords(context, tableRecords, { isRestore }));
    let pendingActivities = await applyActivities(activities, new Map());

    return {
      /** The measurements, each with its `trackId`, whose tracks are still needed. */
      listMissingTracks: () => pendingActivities.map(record => record.measurement),

      /** Takes any number of the missing tracks, as readTracks returns them. Others are ignored. */
      async addTracks(encodedTracks) {
        const tracksById = new Map();
        for (const track of parseInput(encodedTracksSchema, encodedTracks, ERROR_CODE)) {
          const record = pendingActivities.find(
            ({ measurement }) => measurement.trackId === track.id,
          );
          if (record) tracksById.set(track.id, decodeTrack(track, record.measurement));
        }
        const hasTrack = record => tracksById.has(record.measurement.trackId);
        await applyActivities(pendingActivities.filter(hasTrack), tracksById);
        pendingActivities = pendingActivities.filter(record => !hasTrack(record));
      },
    };
  }

  return { ...createChangeFeed(context), validateBatch, startMerge };
}

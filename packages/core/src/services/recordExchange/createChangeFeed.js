import { indexById, listIds } from '@lapwing/shared/collections.js';
import { toPortableActivity } from '@lapwing/shared/sync/activityVersions.js';
import { sum } from 'es-toolkit/math';
import { countPendingChanges, readPendingChanges } from '../../repositories/changeFeed.js';
import { readEncodedTracks } from '../../repositories/tracks.js';

export const MAX_BATCH_RECORD_COUNT = 200;

/** In characters of JSON. A phone encrypts this much without a noticeable pause. */
export const TARGET_BATCH_LENGTH = 128 * 1024;

// An activity with a route is about 1.5 kB, so reading more would mostly be wasted.
const MAX_BATCH_ACTIVITY_COUNT = 100;

const sumCounts = countsByTable => sum(Object.values(countsByTable));

/** Reads the library's records in the order in which they last changed. */
export function createChangeFeed({ database, recordTables, activityStore, runExclusive }) {
  const activityTable = {
    tableName: 'activities',
    topic: 'activities',
    maxRecordCount: MAX_BATCH_ACTIVITY_COUNT,
    readByIds: async (_, ids) => (await activityStore.readRecords(ids)).map(toPortableActivity),
  };
  // Activities come last, so that the profile and equipment that they depend on arrive first.
  const listTables = () => [...recordTables, activityTable];

  function countChangesByTable(cursor) {
    const tableNames = listTables().map(table => table.tableName);
    return countPendingChanges(database, tableNames, cursor);
  }

  /** Resolves `[{changeSeq, id, record}]`, without `record` for the changes that `isSkipped`. */
  async function readTableChanges(table, { cursor, limit, isSkipped }) {
    const { tableName, maxRecordCount = limit } = table;
    const changes = await readPendingChanges(
      database,
      tableName,
      cursor,
      Math.min(limit, maxRecordCount),
    );
    const ids = listIds(changes.filter(change => !isSkipped({ tableName, ...change })));
    const recordsById = indexById(await table.readByIds(database, ids));
    return changes.map(change => ({ ...change, record: recordsById.get(change.id) }));
  }

  async function readChanges(startCursor, { isSkipped = () => false } = {}) {
    const pendingCounts = await countChangesByTable(startCursor);
    const cursor = { ...startCursor };
    const recordsByTable = {};
    let readCount = 0;
    let batchLength = 0;
    for (const table of listTables().filter(({ tableName }) => pendingCounts[tableName] > 0)) {
      const limit = batchLength < TARGET_BATCH_LENGTH ? MAX_BATCH_RECORD_COUNT - readCount : 0;
      if (limit === 0) break;
      const changes = await readTableChanges(table, { cursor, limit, isSkipped });
      for (const { changeSeq, id, record } of changes) {
        if (batchLength >= TARGET_BATCH_LENGTH) break;
        cursor[table.tableName] = [changeSeq, id];
        readCount += 1;
        if (!record) continue;
        (recordsByTable[table.tableName] ??= []).push(record);
        batchLength += JSON.stringify(record).length;
      }
    }
    return { recordsByTable, cursor, remainingCount: sumCounts(pendingCounts) - readCount };
  }

  return {
    /**
     * The next batch after `cursor` (`{}` at first): `{recordsByTable, cursor, remainingCount}`.
     * Tombstones are included. `options.isSkipped({tableName, id, changeSeq})` leaves records out.
     */
    readChanges: (cursor, options) => runExclusive(() => readChanges(cursor, options)),

    countChanges: async cursor => sumCounts(await countChangesByTable(cursor)),

    /** The encoded tracks of `trackIds`, each an activity's `measurement.trackId`, that still exist. */
    readTracks: (trackIds, chunkRange) =>
      runExclusive(() => readEncodedTracks(database, trackIds, chunkRange)),

    /** The topics of the change events that can add to the feed. */
    listTopics: () => listTables().map(table => table.topic),
  };
}

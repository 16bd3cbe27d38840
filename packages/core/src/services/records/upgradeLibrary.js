import { listIds } from '@lapwing/shared/collections.js';
import { mergeRecord } from '@lapwing/shared/records/fields.js';
import {
  convertActivity,
  convertDismissal,
  convertProfile,
  convertTableRecord,
  linkRelease1Legs,
} from '@lapwing/shared/records/release1Records.js';
import { sumBy } from 'es-toolkit/math';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import { findRecordTable } from '../../repositories/recordTables.js';
import {
  countRelease1Rows,
  dropRelease1Tables,
  MARK_UNCOPIED_RELEASE1_STATEMENT,
  readRelease1Slice,
} from '../../repositories/release1Tables.js';
import { sourceTable } from '../../repositories/sources.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';

const SLICE_ROW_COUNT = 200;

/** `{table, records}` for the `records` of a table of release 1, from its database or a backup. */
export function convertRelease1Records(tableName, records, equipmentItems) {
  if (tableName === 'activities')
    return {
      table: sourceTable,
      records: linkRelease1Legs(records).map(record => convertActivity(record, equipmentItems)),
    };
  if (tableName === 'attention_dismissals')
    return { table: sourceTable, records: records.flatMap(convertDismissal) };
  const table = findRecordTable(tableName);
  const convertRecord = tableName === 'athlete_profiles' ? convertProfile : convertTableRecord;
  return { table, records: records.map(record => convertRecord(record, table)) };
}

async function convertSlice(database, transaction, tableName) {
  const slice = await readRelease1Slice(database, tableName, SLICE_ROW_COUNT);
  const equipmentItems = await equipmentTable.readAll(database);
  const { table, records } = convertRelease1Records(tableName, slice.records, equipmentItems);
  await transaction.readRecords(table, listIds(records));
  for (const record of records)
    transaction.putRecord(table, mergeRecord(transaction.getRecord(table, record.id), record));
  // No track is decoded: each activity shows its earlier values until the recalculation job runs.
  transaction.activities.deferMeasuring(
    new Map(slice.records.map(({ id, measurement }) => [id, measurement])),
  );
  transaction.statements.push(...slice.deleteStatements);
  return slice.records.length;
}

/**
 * Converts what is left of a library of release 1, calling `onProgress({completedCount, totalCount})`.
 * Each slice removes its rows in its own transaction, so the next start continues after a kill.
 */
export async function upgradeLibrary({ database, recordStore, onProgress }) {
  const tables = await countRelease1Rows(database);
  if (tables.length === 0) return;
  const totalCount = sumBy(tables, ({ rowCount }) => rowCount);
  const yieldIfDue = createTimeSlicer();
  let completedCount = 0;
  for (const { tableName, rowCount } of tables) {
    for (let offset = 0; offset < rowCount; offset += SLICE_ROW_COUNT) {
      onProgress?.({ completedCount, totalCount });
      await yieldIfDue();
      completedCount += await recordStore.runTransaction(
        transaction => {
          if (completedCount === 0) transaction.statements.push(MARK_UNCOPIED_RELEASE1_STATEMENT);
          return convertSlice(database, transaction, tableName);
        },
        { isUnchecked: true },
      );
    }
  }
  await dropRelease1Tables(
    database,
    tables.map(({ tableName }) => tableName),
  );
}

import { listIds } from '@lapwing/shared/collections.js';
import { defineRecordType } from '@lapwing/shared/records/recordType.js';
import { compact } from 'es-toolkit/array';
import { buildDeleteStatements, buildInsertStatements } from '../db/statements.js';
import { createLiveValuesReader, readStoredRecords } from './records.js';

/**
 * A kind of synced record; list it in recordTables.js. For `shape`, see defineRecordType. `topics` are
 * announced after a write, and `deriveValues(record)` adds to the values of the fields.
 * With `toRow(values)`, the SQL table `tableName` gets a row for each live
 * record. `buildFollowUpStatements(changes)` queues whatever depends on `changes`, which are
 * `{id, values, previousValues}` with null for a record that is not live.
 */
export function defineRecordTable({ tableName, topics, shape, ...hooks }) {
  const { deriveValues, toRow, buildFollowUpStatements } = hooks;
  const recordType = defineRecordType(shape);

  function toValues(record) {
    const values = recordType.toValues(record);
    return values && Object.assign(values, deriveValues?.(record));
  }

  function buildRowStatements(changes) {
    const rows = changes.flatMap(({ id, values }) => (values ? { id, ...toRow(values) } : []));
    return [
      ...buildDeleteStatements(tableName, 'id', listIds(changes)),
      ...buildInsertStatements(tableName, rows),
    ];
  }

  return {
    ...recordType,
    tableName,
    topics,
    toValues,

    /** `{id, ...values}` of every live record. */
    readAll: createLiveValuesReader(tableName, toValues),

    /** The same for those of `ids` that are live. */
    async readByIds(database, ids) {
      const storedRecords = await readStoredRecords(database, tableName, ids);
      return compact(storedRecords.map(({ record }) => toValues(record)));
    },

    /** `writes` are `{record, previousRecord}`. */
    buildDerivedStatements(writes) {
      const changes = writes.map(({ record, previousRecord }) => ({
        id: record.id,
        values: toValues(record),
        previousValues: toValues(previousRecord),
      }));
      return [
        ...(toRow ? buildRowStatements(changes) : []),
        ...(buildFollowUpStatements?.(changes) ?? []),
      ];
    },
  };
}

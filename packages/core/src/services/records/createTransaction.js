import { listIds } from '@lapwing/shared/collections.js';
import {
  createRecord,
  getValue,
  listFieldChanges,
  writeFields,
} from '@lapwing/shared/records/fields.js';
import {
  isPurgeDue,
  listImports,
  toTombstone,
  writeDeletion,
  writeImport,
} from '@lapwing/shared/records/liveness.js';
import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { v4 as createUuid } from 'uuid';
import { buildBatchInsertStatements } from '../../repositories/importBatches.js';
import { readStoredRecords } from '../../repositories/records.js';
import { RECORD_TABLES } from '../../repositories/recordTables.js';

// A purge removes fields and changes none.
const hasFewerFields = (record, previousRecord) =>
  Object.keys(record.fields).length < Object.keys(previousRecord.fields).length;

/** Collects changes to records at one `version`, `{timeMs, deviceId}`, until recordStore commits them. */
export function createTransaction(database, version) {
  const entriesByTable = new Map(RECORD_TABLES.map(table => [table, new Map()]));
  // Further statements of the same commit, and the topics that it announces for them.
  const statements = [];
  const topics = new Set();
  const getEntry = (table, id) => entriesByTable.get(table).get(id);
  const getRecord = (table, id) => getEntry(table, id).record;

  /** The records with this transaction's changes. An unknown id gives one without fields. */
  async function readRecords(table, ids) {
    const entries = entriesByTable.get(table);
    const addEntry = ({ record, deletedAtMs }) =>
      entries.has(record.id) ||
      entries.set(record.id, { record, previousRecord: record, deletedAtMs, write: null });
    const unreadIds = ids.filter(id => !entries.has(id));
    (await readStoredRecords(database, table.tableName, unreadIds)).forEach(addEntry);
    for (const id of unreadIds) addEntry({ record: createRecord(id), deletedAtMs: null });
    return ids.map(id => getRecord(table, id));
  }

  const getDeletedAtMs = (table, record) =>
    table.isLive(record) ? null : (getEntry(table, record.id).deletedAtMs ?? version.timeMs);

  /** `record` as putRecord would store it. */
  function applyPurge(table, record) {
    const deletedAtMs = getDeletedAtMs(table, record);
    const isDue = deletedAtMs !== null && isPurgeDue(record, deletedAtMs, version.timeMs);
    return isDue ? toTombstone(record) : record;
  }

  /** Replaces a record that has been read. With `isResent`, sync sends it even if it is unchanged. */
  function putRecord(table, record, { isResent = false } = {}) {
    const entry = getEntry(table, record.id);
    entry.record = applyPurge(table, record);
    entry.isResent ||= isResent;
    entry.write = undefined;
  }

  /** Null if the entry need not be stored. */
  function buildWrite(table, { record, previousRecord, isResent }) {
    const fieldChanges = listFieldChanges(previousRecord, record);
    return isResent || fieldChanges.length > 0 || hasFewerFields(record, previousRecord)
      ? { record, previousRecord, fieldChanges, deletedAtMs: getDeletedAtMs(table, record) }
      : null;
  }

  /** `{record, previousRecord, fieldChanges, deletedAtMs}` for each record of `table` to be stored. */
  function listWrites(table) {
    const writes = [];
    for (const entry of entriesByTable.get(table).values()) {
      if (entry.write === undefined) entry.write = buildWrite(table, entry);
      if (entry.write) writes.push(entry.write);
    }
    return writes;
  }

  /** Makes `record` live, by default as a batch of its own. */
  function addImport(record, batchId = createUuid()) {
    // The earliest import decides an activity's id, so a clock that is behind must not precede it.
    const timesMs = listImports(record).map(({ importedAtMs }) => importedAtMs);
    const importedAtMs = Math.max(version.timeMs, ...timesMs);
    return writeImport(record, { batchId, importedAtMs }, version);
  }

  /** Lists a result of startBatch among the past imports. */
  function addBatch(batch) {
    statements.push(...buildBatchInsertStatements(batch));
    topics.add('imports');
  }

  function applyPatch(table, { id, deleted, ...values }, options) {
    const record = getRecord(table, id);
    if (deleted)
      return writeDeletion(record, options.isImmediate ? { isImmediate: true } : {}, version);
    const defaults = table.getDefaults();
    const changedValues = pickBy(
      values,
      (value, name) =>
        value !== undefined && !isEqual(value, getValue(record, name) ?? defaults[name]),
    );
    const isCreated = deleted === false || !table.isLive(record);
    return writeFields(
      isCreated ? addImport(record, options.batch?.id) : record,
      changedValues,
      version,
      options,
    );
  }

  return {
    version,
    statements,
    topics,
    // The activities that followEquipmentWrites has seen, in this command or the one that it undoes.
    visitedActivityIds: new Set(),
    readRecords,
    getRecord,
    applyPurge,
    putRecord,
    addImport,
    addBatch,
    listWrites,

    async updateRecords(table, ids, updateRecord) {
      for (const record of await readRecords(table, ids)) putRecord(table, updateRecord(record));
    },

    /**
     * Writes the values of each `{id, deleted?, ...values}` that differ, and creates a record that is
     * not live. `deleted: false` also outlasts a deletion on another device. `options` can have
     * `isEdit: false`, the import's `batch`, and `isImmediate` for a deletion that keeps no content.
     */
    async writePatches(table, patches, options = {}) {
      await readRecords(table, listIds(patches));
      if (options.batch && patches.length > 0) addBatch(options.batch);
      for (const patch of patches) putRecord(table, applyPatch(table, patch, options));
    },

    listReadIds: table => [...entriesByTable.get(table).keys()],
  };
}

import { indexById, listIds } from '@lapwing/shared/collections.js';
import {
  createAutomaticVersion,
  isAutomaticDeletion,
  selectLatest,
} from '@lapwing/shared/sync/versions.js';

// Undoing an import deletes that device's own version, not one that another device made.
const isUndoOfOtherCopy = (record, other) =>
  isAutomaticDeletion(record) && !other.deleted && !record.updatedBy.startsWith(other.updatedBy);

// The new version tells the other device's undo that this device has imported the record too.
const replacesOwnImport = (incoming, stored) =>
  incoming.updatedAtMs === 0 &&
  !incoming.deleted &&
  !stored.deleted &&
  !incoming.updatedBy.startsWith(stored.updatedBy);

async function planTableMerge({ database, createVersion }, table, incomingRecords, { isRestore }) {
  const storedRecords = await table.readByIds(database, listIds(incomingRecords));
  const storedById = indexById(storedRecords);
  return incomingRecords.flatMap(incoming => {
    const stored = storedById.get(incoming.id);
    if (!stored) return incoming;
    if (isRestore && stored.deleted && !incoming.deleted) {
      return { ...incoming, ...createVersion(selectLatest(stored, incoming)) };
    }
    const latest = selectLatest(stored, incoming, Object.keys(stored));
    const other = latest === stored ? incoming : stored;
    if (isUndoOfOtherCopy(latest, other)) return { ...other, ...createAutomaticVersion(latest) };
    if (latest === stored) return [];
    return replacesOwnImport(incoming, stored)
      ? { ...incoming, ...createAutomaticVersion(incoming) }
      : incoming;
  });
}

/** Stores the latest version of each record of the record tables, in one transaction. */
export async function mergeTableRecords(context, recordsByTable, options) {
  const writes = [];
  const statements = [];
  const topics = new Set();
  for (const table of context.recordTables) {
    const { tableName } = table;
    const incomingRecords = recordsByTable[tableName] ?? [];
    const records = await planTableMerge(context, table, incomingRecords, options);
    statements.push(...table.buildWriteStatements(records));
    for (const record of records) {
      const { id, deleted } = record;
      writes.push({ tableName, id, deleted, isCopy: incomingRecords.includes(record) });
      topics.add(table.topic);
      // A deletion, as of equipment, can remove links from activities.
      if (deleted) topics.add('activities');
    }
  }
  if (writes.length > 0) await context.commit(statements, { topics: [...topics] });
  return { writes, deferredRecords: [] };
}

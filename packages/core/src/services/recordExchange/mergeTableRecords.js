import { selectLatest } from '@lapwing/shared/sync/versions.js';

async function planTableMerge({ database, createVersion }, table, incomingRecords, { isRestore }) {
  const storedRecords = await table.readByIds(
    database,
    incomingRecords.map(record => record.id),
  );
  const storedById = new Map(storedRecords.map(record => [record.id, record]));
  return incomingRecords.flatMap(incoming => {
    const stored = storedById.get(incoming.id);
    if (isRestore && stored?.deleted && !incoming.deleted) {
      return { ...incoming, ...createVersion(selectLatest(stored, incoming)) };
    }
    const record = stored ? selectLatest(stored, incoming, Object.keys(stored)) : incoming;
    return record === stored ? [] : record;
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

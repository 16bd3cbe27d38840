import { buildDeleteStatements, buildInsertStatements } from '../db/statements.js';

const PAGE_SIZE = 1000;

export async function readUnfinishedRecordingId(database) {
  const sql = 'SELECT recordingId FROM recording_entries WHERE entryIndex = 0 LIMIT 1';
  const [row] = await database.queryRows(sql, []);
  return row?.recordingId ?? null;
}

export async function readEntryPage(database, recordingId, startIndex) {
  const rows = await database.queryRows(
    `SELECT entry FROM recording_entries WHERE recordingId = ? AND entryIndex >= ?
      ORDER BY entryIndex LIMIT ${PAGE_SIZE}`,
    [recordingId, startIndex],
  );
  return rows.map(row => JSON.parse(row.entry));
}

/** Idempotent, so a write whose outcome is unknown can be repeated. */
export function insertEntries(database, recordingId, startIndex, entries) {
  const rows = entries.map((entry, offset) => ({
    recordingId,
    entryIndex: startIndex + offset,
    entry: JSON.stringify(entry),
  }));
  return database.executeBatch(
    buildInsertStatements('recording_entries', rows, { onConflict: 'IGNORE' }),
  );
}

export const buildEntryDeleteStatements = recordingId =>
  buildDeleteStatements('recording_entries', 'recordingId', [recordingId]);

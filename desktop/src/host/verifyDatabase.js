// Verifying a large library takes seconds, so this module runs itself in a worker thread.
import { once } from 'node:events';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import { mapDatabaseErrors } from '@lapwing/shared/storage/storageErrors.js';
import { isDamagedChunk } from '@lapwing/shared/track/trackCodec.js';
import Database from 'better-sqlite3';

const INVALID_JSON_SQL = `SELECT id FROM records WHERE NOT json_valid(fields)
  UNION ALL SELECT id FROM record_measurements WHERE NOT json_valid(measurement)`;

function assertIntact(isIntact, description) {
  if (!isIntact) throw new Error(`the database is malformed: ${description}`);
}

// SQLite checks the structure of its pages, but not the long values in them.
function checkContent(connection) {
  const selectValues = sql => connection.prepare(sql).pluck();
  const result = selectValues('PRAGMA quick_check(1)').get();
  assertIntact(result === 'ok', result);
  const tableNames = selectValues('SELECT name FROM sqlite_master').all();
  assertIntact(tableNames.includes('track_chunks'), 'it has no table track_chunks');
  for (const chunk of selectValues('SELECT data FROM track_chunks').iterate())
    assertIntact(!isDamagedChunk(chunk), 'a track chunk is damaged');
  if (tableNames.includes('records'))
    assertIntact(!selectValues(INVALID_JSON_SQL).get(), 'a record is not JSON');
}

if (workerData?.databasePath) {
  let connection;
  try {
    connection = new Database(workerData.databasePath, { fileMustExist: true });
    checkContent(connection);
  } catch ({ message }) {
    parentPort.postMessage(message);
  } finally {
    connection?.close();
  }
}

/** Reads all of the library at `databasePath`, and rejects with `database_damaged` if it is. */
export const { verifyDatabase } = mapDatabaseErrors({
  async verifyDatabase(databasePath) {
    const worker = new Worker(new URL(import.meta.url), {
      workerData: { databasePath },
      execArgv: [],
    });
    let errorMessage;
    worker.on('message', message => (errorMessage = message));
    await once(worker, 'exit');
    if (errorMessage) throw new Error(errorMessage);
  },
});

import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { ignoreDamage, isDamageError } from '@lapwing/shared/storage/storageErrors.js';
import { Mutex } from 'async-mutex';
import { compact } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import { isJSON } from 'es-toolkit/predicate';
import { migrateDatabase } from './migrate.js';
import { buildInsertStatements } from './statements.js';

/** The key in `local_values` of `{state, skippedItems?}`. */
export const RECOVERY_KEY = 'recovery';

const LOG_SUFFIX = '-wal';
// SQLite deletes a log that has lost its database, so the database is renamed last.
const FILE_SUFFIXES = [LOG_SUFFIX, '-shm', '-journal', ''];

/** The tables of this device's own state, each with the rows that it keeps in a new file. */
const DEVICE_TABLES = Object.entries({
  device: null,
  local_values: rows => rows.filter(({ value }) => isJSON(value)),
  // Without cursors, the next sync compares every record and so fetches what was lost.
  sync_peers: rows => rows.map(row => ({ ...row, cursors: '{"phone":{},"desktop":{}}' })),
  recording_entries: null,
  street_maps: null,
  import_batches: null,
  health_workouts: null,
  health_readings: null,
  source_files: null,
  service_items: null,
  service_samples: null,
});

/** A batch of statements for each of DEVICE_TABLES that is readable. */
async function readDeviceState(connection) {
  const batches = [];
  for (const [tableName, selectRows] of DEVICE_TABLES) {
    const rows = await connection.queryRows(`SELECT * FROM ${tableName}`, []).catch(() => []);
    if (rows.length === 0) continue;
    batches.push([
      { sql: `DELETE FROM ${tableName}`, params: [] },
      ...buildInsertStatements(tableName, selectRows?.(rows) ?? rows),
    ]);
  }
  return batches;
}

/**
 * The library's file among `databaseFiles`, an adapter. The result's `database` opens it at the first
 * call, notices damage, and stays valid when the file is set aside. Unless `recoversAtStart`, a
 * damaged file fails the start and a missing one counts as new.
 */
export function createLibraryFile(databaseFiles, { recoversAtStart = true } = {}) {
  const { fileName } = databaseFiles;
  const damagedPrefix = `${fileName}.damaged-`;
  // Kept outside the database, so that it outlasts a file that is deleted or truncated to nothing.
  const markerName = `${fileName}.used`;
  const isDamaged = createObservableValue(false);
  const pendingCalls = new Set();
  const readingMutex = new Mutex();
  let connectionPromise = null;

  function setConnection(promise) {
    connectionPromise = promise;
    promise.catch(() => connectionPromise === promise && (connectionPromise = null));
    return promise;
  }

  const defineMethod =
    methodName =>
    async (...parameters) => {
      const call = (connectionPromise ?? setConnection(databaseFiles.openDatabase())).then(
        connection => connection[methodName](...parameters),
      );
      pendingCalls.add(call);
      try {
        return await call;
      } catch (error) {
        if (isDamageError(error)) isDamaged.setValue(true);
        throw error;
      } finally {
        pendingCalls.delete(call);
      }
    };

  const writeBatch = defineMethod('executeBatch');
  const executeBatch = statements =>
    readingMutex.isLocked()
      ? readingMutex.waitForUnlock().then(() => executeBatch(statements))
      : writeBatch(statements);

  async function replaceFile(previousPromise, newName) {
    await Promise.allSettled([...pendingCalls]);
    const previous = await (previousPromise ?? databaseFiles.openDatabase()).catch(ignoreDamage);
    const batches = previous ? await readDeviceState(previous) : [];
    await previous?.close();
    const fileNames = await databaseFiles.listFileNames();
    for (const suffix of FILE_SUFFIXES.filter(text => fileNames.includes(fileName + text)))
      await databaseFiles.renameFile(fileName + suffix, newName + suffix);

    const connection = await databaseFiles.openDatabase();
    await migrateDatabase(connection);
    // Damaged rows can violate a constraint.
    for (const batch of batches) await connection.executeBatch(batch).catch(noop);
    const recovery = { key: RECOVERY_KEY, value: JSON.stringify({ state: 'setAside' }) };
    await connection.executeBatch(
      buildInsertStatements('local_values', [recovery], { onConflict: 'REPLACE' }),
    );
    isDamaged.setValue(false);
    return connection;
  }

  async function listDamagedNames() {
    return (await databaseFiles.listFileNames()).filter(name => name.startsWith(damagedPrefix));
  }

  /** Files are set aside under the numbers 1, 2, 3. */
  async function readLatestNumber() {
    const getNumber = name => Number.parseInt(name.slice(damagedPrefix.length), 10) || 0;
    return Math.max(0, ...(await listDamagedNames()).map(getNumber));
  }

  const hasFile = async name => (await databaseFiles.listFileNames()).includes(name);
  const findPath = async name => ((await hasFile(name)) ? databaseFiles.getPath(name) : null);

  async function findFile(name) {
    const path = await findPath(name);
    return path && { fileName: name, path, logPath: await findPath(name + LOG_SUFFIX) };
  }

  return {
    recoversAtStart,
    isDamaged,

    database: {
      queryRows: defineMethod('queryRows'),
      executeBatch,
      // Only the desktop has these two.
      copyToFile: defineMethod('copyToFile'),
      verifyFile: defineMethod('verifyFile'),
      reportDamage: () => isDamaged.setValue(true),
      close: async () => (await connectionPromise?.catch(noop))?.close(),
    },

    /** Renames the file, and goes on in an empty library that has this device's readable state. */
    async setAside() {
      const newName = damagedPrefix + ((await readLatestNumber()) + 1);
      await setConnection(replaceFile(connectionPromise, newName));
    },

    /** `{fileName, path, logPath}` of each file that has been set aside, the latest first. */
    async listDamagedFiles() {
      const numbers = range(await readLatestNumber(), 0, -1);
      return compact(await Promise.all(numbers.map(number => findFile(damagedPrefix + number))));
    },

    /** Resolves `readFile` of the same for the file that is in use. Every write waits until then. */
    readCurrentFile: readFile =>
      readingMutex.runExclusive(async () => {
        await Promise.allSettled([...pendingCalls]);
        return readFile(await findFile(fileName));
      }),

    async deleteDamagedFiles() {
      for (const name of await listDamagedNames()) await databaseFiles.deleteFile(name);
    },

    /** Whether the library is known to have had records. */
    isUsed: () => hasFile(markerName),

    async setUsed(isUsed) {
      if (isUsed === (await hasFile(markerName))) return;
      await databaseFiles[isUsed ? 'createFile' : 'deleteFile'](markerName);
    },
  };
}

import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { createWorkerRpc } from './createWorkerRpc.js';

const LOCK_NAME = 'lapwing-database';
const DATABASE_PATH = '/lapwing.db';
const PAGE_SIZE = 32_768;
const MAX_CACHED_STATEMENT_COUNT = 200;

// The OPFS pool has no shared memory, so WAL requires the exclusive locking mode.
// Each OPFS read or write is costly, hence large pages and a short log to replay after a reload.
const PRAGMAS = `
  PRAGMA page_size = ${PAGE_SIZE};
  PRAGMA foreign_keys = ON;
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA wal_autocheckpoint = 200;
  PRAGMA synchronous = NORMAL;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -65536;`;

/** Resolves whether the lock was granted. A granted lock is held until the worker terminates. */
const acquireLock = options =>
  new Promise(resolve => {
    navigator.locks.request(LOCK_NAME, options, lock => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    });
  });

// SQLite warns that it cannot install its other OPFS driver, which needs shared memory and is unused.
globalThis.sqlite3ApiConfig = { warn: () => {} };

const statementsBySql = new Map();
let sqlite;
let pool;
let connection;

function finalizeStatements() {
  statementsBySql.forEach(statement => statement.finalize());
  statementsBySql.clear();
}

function prepareStatement(sql) {
  if (!statementsBySql.has(sql)) {
    if (statementsBySql.size === MAX_CACHED_STATEMENT_COUNT) finalizeStatements();
    statementsBySql.set(sql, connection.prepare(sql));
  }
  return statementsBySql.get(sql);
}

function readRows(statement) {
  const rows = [];
  let columnNames;
  while (statement.step()) {
    columnNames ??= statement.getColumnNames();
    const row = {};
    columnNames.forEach((name, index) => (row[name] = statement.get(index)));
    rows.push(row);
  }
  return rows;
}

function queryRows(sql, params = []) {
  const statement = prepareStatement(sql);
  try {
    if (params.length > 0) statement.bind(params);
    const rows = readRows(statement);
    statement.reset(true);
    return rows;
  } catch (error) {
    statementsBySql.delete(sql);
    statement.finalize();
    throw error;
  }
}

function closeConnection() {
  finalizeStatements();
  connection.close();
}

/** For the control panel. `kind` is tracks, firstPage or half. */
function damageFile(kind) {
  const [{ rootpage }] = queryRows(
    "SELECT rootpage FROM sqlite_master WHERE name = 'track_chunks'",
  );
  closeConnection();
  const bytes = pool.exportFile(DATABASE_PATH);
  const view = new DataView(bytes.buffer);
  let offset = (rootpage - 1) * PAGE_SIZE;
  // An interior page has the type 5, and the number of its last child at byte 8.
  while (bytes[offset] === 5) offset = (view.getUint32(offset + 8) - 1) * PAGE_SIZE;
  if (kind === 'tracks') bytes.fill(0, offset, offset + PAGE_SIZE);
  // The pool takes no file without a header, which is 100 bytes.
  if (kind === 'firstPage') bytes.fill(0, 100, PAGE_SIZE);
  pool.importDb(DATABASE_PATH, kind === 'half' ? bytes.subarray(0, bytes.length / 2) : bytes);
}

const rpc = createWorkerRpc(globalThis, {
  async openPool() {
    // The pool's files can be open in only one tab.
    if (!(await acquireLock({ ifAvailable: true }))) {
      rpc.onWaitingForLock.asEvent();
      await acquireLock({});
    }
    sqlite = await initializeSqlite();
    pool = await sqlite.installOpfsSAHPoolVfs({ name: 'lapwing' });
  },
  openConnection() {
    connection = new pool.OpfsSAHPoolDb(DATABASE_PATH);
    try {
      connection.exec(PRAGMAS);
    } catch (error) {
      connection.close();
      throw error;
    }
  },
  closeConnection,
  damageFile,
  listFileNames: () => pool.getFileNames().map(path => path.slice(1)),
  readFile: name => pool.exportFile(`/${name}`),
  deleteFile: name => pool.unlink(`/${name}`),
  queryRows,
  executeBatch(statements) {
    queryRows('BEGIN');
    try {
      statements.forEach(({ sql, params }) => queryRows(sql, params));
      queryRows('COMMIT');
    } catch (error) {
      // A full disk rolls back by itself, and a second ROLLBACK would mask `error`.
      if (!sqlite.capi.sqlite3_get_autocommit(connection)) queryRows('ROLLBACK');
      throw error;
    }
  },
});

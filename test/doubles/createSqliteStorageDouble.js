import Database from 'better-sqlite3';
import { assertAndroidSql } from './assertAndroidSql.js';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
const TYPED_BINDING_PATTERN = /^\s*(INSERT|UPDATE|DELETE)\s/i;

function toBridgeValue(value) {
  if (value == null) return null;
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'number' ? value : String(value);
}

const bindTyped = value => (Number.isSafeInteger(value) ? BigInt(value) : value);
const bindAsText = value => String(value ?? '');

function assertFitsCursorWindow(row) {
  let sizeBytes = 0;
  for (const column in row) {
    if (typeof row[column] === 'string') sizeBytes += Buffer.byteLength(row[column]);
  }
  if (sizeBytes > CURSOR_WINDOW_BYTES) throw new Error('Row too big to fit into CursorWindow');
}

/** Reports asynchronously, and errors as plain objects whose `code` is always 0. */
function invokeCallbacks(operation, onSuccess, onError) {
  Promise.resolve()
    .then(operation)
    .then(onSuccess, error => onError({ message: error.message, code: 0 }));
}

/** Returns `executeStatement(sql, params)`, which returns the rows. */
function createStatementExecutor(sqlite) {
  const statementsBySql = new Map();

  function prepareStatement(sql) {
    if (!statementsBySql.has(sql)) {
      assertAndroidSql(sql);
      // Many pragmas take effect when they are compiled, so none is cached.
      if (/^\s*PRAGMA/i.test(sql)) return sqlite.prepare(sql);
      statementsBySql.set(sql, sqlite.prepare(sql));
    }
    return statementsBySql.get(sql);
  }

  sqlite.pragma('foreign_keys = OFF');
  return function executeStatement(sql, params) {
    const statement = prepareStatement(sql);
    const bindValue = TYPED_BINDING_PATTERN.test(sql) ? bindTyped : bindAsText;
    const values = params.map(value => bindValue(toBridgeValue(value)));
    if (!statement.reader) {
      statement.run(values);
      return [];
    }
    const rows = statement.all(values);
    rows.forEach(assertFitsCursorWindow);
    return rows;
  };
}

function createConnection(sqlite) {
  const executeStatement = createStatementExecutor(sqlite);
  const toResultSet = rows => ({ rows: { raw: () => rows } });
  const executeBatch = sqlite.transaction(batch => {
    for (const [sql, params] of batch) executeStatement(sql, params);
  });

  return {
    executeSql: (sql, params, onSuccess, onError) =>
      invokeCallbacks(() => toResultSet(executeStatement(sql, params)), onSuccess, onError),
    sqlBatch: (batch, onSuccess, onError) =>
      invokeCallbacks(() => executeBatch(batch), onSuccess, onError),
    close: (onSuccess, onError) => invokeCallbacks(() => void sqlite.close(), onSuccess, onError),
  };
}

/**
 * react-native-sqlite-storage as it behaves on Android 8, over an in-memory database that every
 * `openDatabase` call shares. Only INSERT, UPDATE and DELETE bind typed values; other statements
 * bind numbers as text and null as ''.
 */
export function createSqliteStorageDouble(fileContent = ':memory:') {
  const sqlite = new Database(fileContent);
  return {
    readFile: () => sqlite.serialize(),
    openDatabase: (_options, onSuccess, onError) =>
      invokeCallbacks(() => createConnection(sqlite), onSuccess, onError),
  };
}

/** The same over files in `directory`. Opening reads the schema, and hides the cause of a failure. */
export function createSqliteFileDouble(directory) {
  function openFile(name) {
    let sqlite;
    try {
      sqlite = new Database(`${directory}/${name}`);
      sqlite.pragma('journal_mode = WAL');
      sqlite.exec('SELECT COUNT(*) FROM sqlite_master');
      return createConnection(sqlite);
    } catch {
      sqlite?.close();
      throw new Error('Could not open database');
    }
  }
  return {
    openDatabase: ({ name }, onSuccess, onError) =>
      invokeCallbacks(() => openFile(name), onSuccess, onError),
  };
}

/**
 * The patched native module below the library's own JavaScript: a batch stops at its first error.
 * `fileContent` is the result of another double's `readFile`.
 */
export function createSqliteModuleDouble(fileContent) {
  const sqlite = new Database(fileContent ?? ':memory:');
  const executeStatement = createStatementExecutor(sqlite);

  function executeStatements(statements) {
    let failure = null;
    return statements.map(({ sql, params }) => {
      try {
        return failure ?? { type: 'success', result: { rows: executeStatement(sql, params) } };
      } catch ({ message }) {
        return (failure = { type: 'error', result: { message } });
      }
    });
  }

  return {
    readFile: () => sqlite.serialize(),
    open: (_options, onSuccess, onError) =>
      invokeCallbacks(() => 'Database opened', onSuccess, onError),
    backgroundExecuteSqlBatch: ({ executes }, onSuccess, onError) =>
      invokeCallbacks(() => executeStatements(executes), onSuccess, onError),
  };
}

import { mapDatabaseErrors } from '@lapwing/shared/storage/storageErrors.js';

// The library's default location on iOS is excluded from backups; 'Library' is not.
const OPEN_OPTIONS = { name: 'lapwing.db', location: 'Library' };
const OPEN_TIMEOUT_MS = 15_000;

function openConnection(SQLite) {
  let timeoutId;
  return new Promise((resolve, reject) => {
    // iOS invokes neither callback when sqlite3_open_v2 fails.
    timeoutId = setTimeout(
      () => reject(new Error(`openDatabase timed out after ${OPEN_TIMEOUT_MS} ms`)),
      OPEN_TIMEOUT_MS,
    );
    SQLite.openDatabase({ ...OPEN_OPTIONS }, resolve, reject);
  }).finally(() => clearTimeout(timeoutId));
}

/**
 * The `database` adapter over react-native-sqlite-storage. It uses the callback API, because the
 * promise API resolves `openDatabase` before the result is known.
 */
export async function createDatabase(SQLite) {
  const connection = await mapDatabaseErrors({ openConnection }).openConnection(SQLite);
  const database = mapDatabaseErrors({
    queryRows: (sql, params = []) =>
      new Promise((resolve, reject) => {
        connection.executeSql(sql, params, result => resolve(result.rows.raw()), reject);
      }),
    executeBatch: statements =>
      new Promise((resolve, reject) => {
        const batch = statements.map(({ sql, params = [] }) => [sql, params]);
        connection.sqlBatch(batch, resolve, reject);
      }),
  });
  await database.queryRows('PRAGMA foreign_keys = ON');
  return database;
}

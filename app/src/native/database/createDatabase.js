import { mapDatabaseErrors } from '@lapwing/shared/storage/storageErrors.js';

export const DATABASE_NAME = 'lapwing.db';

// The library's default location on iOS is excluded from backups; this one is not.
const LOCATION = 'Library';
const OPEN_TIMEOUT_MS = 15_000;

function openConnection(SQLite, name) {
  let timeoutId;
  return new Promise((resolve, reject) => {
    // iOS invokes neither callback when sqlite3_open_v2 fails.
    timeoutId = setTimeout(
      () => reject(new Error(`opening ${name} timed out after ${OPEN_TIMEOUT_MS} ms`)),
      OPEN_TIMEOUT_MS,
    );
    SQLite.openDatabase({ name, location: LOCATION }, resolve, reject);
  }).finally(() => clearTimeout(timeoutId));
}

/**
 * The `database` adapter over react-native-sqlite-storage. It uses the callback API, because the
 * promise API resolves `openDatabase` before the result is known.
 */
export async function createDatabase(SQLite, name = DATABASE_NAME) {
  const connection = await mapDatabaseErrors({ openConnection }).openConnection(SQLite, name);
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
    // The library passes no error to this callback.
    close: () =>
      new Promise((resolve, reject) => {
        connection.close(resolve, () => reject(new Error(`closing ${name} failed`)));
      }),
  });
  await database.queryRows('PRAGMA foreign_keys = ON').catch(async error => {
    await database.close();
    throw error;
  });
  return database;
}

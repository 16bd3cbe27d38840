import { mapDatabaseErrors } from '@lapwing/shared/storage/storageErrors.js';
import Database from 'better-sqlite3';

const MAX_CACHED_STATEMENT_COUNT = 500;
// Holds the rows, indexes and records of 10,000 activities, which one bulk edit rewrites.
const PAGE_CACHE_KIB = 24_576;

/** The `database` adapter on a SQLite file, or in memory for the path ":memory:". */
export function createDatabase(filePath) {
  const connection = new Database(filePath);
  try {
    connection.pragma('journal_mode = WAL');
    connection.pragma('foreign_keys = ON');
    connection.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  } catch (error) {
    connection.close();
    throw error;
  }
  const statementsBySql = new Map();

  function prepareStatement(sql) {
    if (!statementsBySql.has(sql)) {
      if (statementsBySql.size >= MAX_CACHED_STATEMENT_COUNT) statementsBySql.clear();
      statementsBySql.set(sql, connection.prepare(sql));
    }
    return statementsBySql.get(sql);
  }

  function queryRows(sql, params = []) {
    const statement = prepareStatement(sql);
    if (statement.reader) return statement.all(params);
    statement.run(params);
    return [];
  }

  const runBatch = connection.transaction(statements => {
    for (const { sql, params = [] } of statements) prepareStatement(sql).run(params);
  });

  return {
    ...mapDatabaseErrors({
      queryRows,
      executeBatch: async statements => runBatch.immediate(statements),
      copyToFile: destinationPath => connection.backup(destinationPath),
    }),
    close: () => void connection.close(),
  };
}

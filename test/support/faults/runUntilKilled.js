// Usage: node runUntilKilled.js OPERATION DATABASE_PATH SQL_PATTERN TRANSACTION_NUMBER
// Runs an operation, and kills this process just before the commit of the nth transaction that has
// a statement matching the pattern.
import { OPERATIONS } from './operations.js';

const [operationName, path, sqlPattern, transactionNumber] = process.argv.slice(2);

// The adapter iterates over a batch inside its transaction.
function* killAfterLast(statements) {
  yield* statements;
  process.kill(process.pid, 'SIGKILL');
}

async function injectFault({ database }) {
  // Without a cache to hold them, uncommitted pages reach the disk.
  await database.queryRows('PRAGMA cache_size = 1');
  const { executeBatch } = database;
  let matchCount = 0;
  database.executeBatch = statements => {
    const isMatch = statements.some(({ sql }) => sql.match(sqlPattern));
    const isLast = isMatch && ++matchCount === Number(transactionNumber);
    return executeBatch(isLast ? killAfterLast(statements) : statements);
  };
}

await OPERATIONS[operationName]({ path, injectFault });

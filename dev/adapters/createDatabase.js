import { mapDatabaseErrors } from '@lapwing/shared/storage/storageErrors.js';
import { createWorkerRpc } from './createWorkerRpc.js';

/**
 * The `database` adapter over SQLite WebAssembly in a worker. If another tab has the database
 * open, it calls `onWaitingForLock` and resolves after that tab closes.
 */
export async function createDatabase({ onWaitingForLock }) {
  const worker = new Worker(new URL('./databaseWorker.js', import.meta.url), { type: 'module' });
  const rpc = createWorkerRpc(worker, { onWaitingForLock });
  worker.addEventListener('error', ({ message = 'the database worker failed to load' }) =>
    rpc.$close(new Error(message)),
  );
  const { openConnection, ...database } = mapDatabaseErrors({
    openConnection: rpc.openConnection,
    queryRows: rpc.queryRows,
    executeBatch: rpc.executeBatch,
  });
  try {
    await openConnection();
  } catch (error) {
    // Releases the lock, so that a retry does not wait for this worker.
    worker.terminate();
    throw error;
  }
  return database;
}

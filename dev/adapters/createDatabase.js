import { mapDatabaseErrors } from '@lapwing/shared/storage/storageErrors.js';

/**
 * The `database` adapter over SQLite WebAssembly in a worker. If another tab has the database
 * open, it calls `onWaitingForLock` and resolves after that tab closes.
 */
export async function createDatabase({ onWaitingForLock }) {
  const worker = new Worker(new URL('./databaseWorker.js', import.meta.url), { type: 'module' });
  const pendingRequests = new Map();
  let nextRequestId = 0;

  worker.addEventListener('message', ({ data }) => {
    if (data.isWaitingForLock) return onWaitingForLock?.();
    const { resolve, reject } = pendingRequests.get(data.requestId);
    pendingRequests.delete(data.requestId);
    return 'errorMessage' in data ? reject(new Error(data.errorMessage)) : resolve(data.result);
  });
  worker.addEventListener('error', ({ message = 'the database worker failed to load' }) => {
    pendingRequests.forEach(({ reject }) => reject(new Error(message)));
  });

  const createRemoteMethod =
    methodName =>
    (...parameters) =>
      new Promise((resolve, reject) => {
        const requestId = nextRequestId++;
        worker.postMessage({ requestId, methodName, parameters });
        pendingRequests.set(requestId, { resolve, reject });
      });

  const { openConnection, ...database } = mapDatabaseErrors({
    openConnection: createRemoteMethod('openConnection'),
    queryRows: createRemoteMethod('queryRows'),
    executeBatch: createRemoteMethod('executeBatch'),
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

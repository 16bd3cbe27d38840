import { mapDatabaseErrors, mapFileErrors } from '@lapwing/shared/storage/storageErrors.js';
import { createOpfsBlobStore } from './createOpfsBlobStore.js';
import { createWorkerRpc } from './createWorkerRpc.js';

const FILE_NAME = 'lapwing.db';

/**
 * The `databaseFiles` adapter over SQLite WebAssembly in a worker. If another tab has the database
 * open, it calls `onWaitingForLock` and resolves after that tab closes. SQLite's pool of files cannot
 * rename, so every other file is a blob. `damageFile` is not part of the interface.
 */
export async function createDatabaseFiles({ onWaitingForLock, fileSystem }) {
  const worker = new Worker(new URL('./databaseWorker.js', import.meta.url), { type: 'module' });
  const rpc = createWorkerRpc(worker, { onWaitingForLock });
  worker.addEventListener('error', ({ message = 'the database worker failed to load' }) =>
    rpc.$close(new Error(message)),
  );
  const { openPool, openConnection, ...database } = mapDatabaseErrors({
    openPool: rpc.openPool,
    openConnection: rpc.openConnection,
    queryRows: rpc.queryRows,
    executeBatch: rpc.executeBatch,
    close: rpc.closeConnection,
  });
  const [blobs] = await Promise.all([createOpfsBlobStore('database-files'), openPool()]).catch(
    error => {
      // Releases the lock, so that a retry does not wait for this worker.
      worker.terminate();
      throw error;
    },
  );
  return {
    fileName: FILE_NAME,
    openDatabase: () => openConnection().then(() => database),
    ...mapFileErrors({
      damageFile: rpc.damageFile,
      getPath: async name =>
        fileSystem.addFile(name, (await blobs.get(name)) ?? (await rpc.readFile(name))).path,
      listFileNames: async () => [...(await rpc.listFileNames()), ...(await blobs.keys())],
      createFile: name => blobs.set(name, new Blob()),
      async renameFile(name, newName) {
        await blobs.set(newName, new Blob([await rpc.readFile(name)]));
        await rpc.deleteFile(name);
      },
      deleteFile: blobs.delete,
    }),
  };
}

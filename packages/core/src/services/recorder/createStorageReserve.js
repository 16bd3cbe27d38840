import { noop } from 'es-toolkit/function';

// Appending a chunk blocks the JavaScript thread, so each is small.
const CHUNK_BYTE_COUNT = 2 ** 16;
const RESERVE_BYTE_COUNT = 2 ** 22;

/** A temporary file that holds space for a recording, in case another app fills the storage. */
export function createStorageReserve(fileSystem) {
  let currentFile = null;

  async function writeFile(file) {
    file.path = await fileSystem.createTemporaryFile('recording.reserve');
    const chunk = new Uint8Array(CHUNK_BYTE_COUNT);
    for (
      let offset = 0;
      offset < RESERVE_BYTE_COUNT && file === currentFile;
      offset += chunk.length
    )
      await fileSystem.appendChunk(file.path, chunk);
  }

  return {
    /** Writes the file in the background. After an error, the reserve is what had been written. */
    allocateSpace() {
      if (currentFile) return;
      currentFile = {};
      currentFile.writePromise = writeFile(currentFile).catch(noop);
    },

    /** Resolves whether there was a file to delete. It never rejects. */
    async releaseSpace() {
      const file = currentFile;
      currentFile = null;
      await file?.writePromise;
      if (!file?.path) return false;
      await fileSystem.deleteFile(file.path).catch(noop);
      return true;
    },
  };
}

import { mapFileErrors } from '@lapwing/shared/storage/storageErrors.js';
import { toPathSegment } from '@lapwing/shared/storage/toPathSegment.js';

/**
 * A `fileSystem` whose files are blobs. `persistedBlobs` has the `get`, `set`, `delete` and `clear`
 * methods of a Map, which may be async. `addFile` and `getBlob` are not part of the interface.
 */
export function createFakeFileSystem(persistedBlobs = new Map()) {
  const directories = { external: new Map(), temporary: new Map(), persisted: persistedBlobs };

  const getDirectory = path => directories[path.split('/')[1]] ?? directories.external;
  const createPath = (directoryName, fileName) =>
    `/${directoryName}/${crypto.randomUUID()}/${toPathSegment(fileName)}`;

  async function getBlob(path) {
    const blob = await getDirectory(path).get(path);
    if (!blob) throw new Error(`path "${path}" does not exist`);
    return blob;
  }

  async function setBlob(path, blob) {
    await getDirectory(path).set(path, blob);
    return path;
  }

  /** Adds a file with `content` (text, bytes or a Blob) and returns it as a picker would. */
  function addFile(name, content) {
    const path = createPath('external', name);
    const blob = new Blob([content]);
    directories.external.set(path, blob);
    return { path, name, sizeBytes: blob.size };
  }

  return {
    addFile,
    ...mapFileErrors({
      getBlob,
      getFileSize: async path => (await getBlob(path)).size,
      async readChunk(path, offset, length) {
        const blob = await getBlob(path);
        return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
      },
      createTemporaryFile: fileName => setBlob(createPath('temporary', fileName), new Blob()),
      async appendChunk(path, bytes) {
        await setBlob(path, new Blob([await getBlob(path), bytes]));
      },
      deleteFile: async path => void (await getDirectory(path).delete(path)),
      deleteTemporaryFiles: () => directories.temporary.clear(),
      persistFile: async (path, fileName) =>
        setBlob(createPath('persisted', fileName), await getBlob(path)),
      deletePersistedFiles: () => persistedBlobs.clear(),
    }),
  };
}

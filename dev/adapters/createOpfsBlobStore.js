function ignoreNotFound(error) {
  if (error.name !== 'NotFoundError') throw error;
}

/** An async map from path to Blob in the origin private file system, which survives a reload. */
export async function createOpfsBlobStore(directoryName) {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(directoryName, { create: true });
  return {
    get: path =>
      directory
        .getFileHandle(encodeURIComponent(path))
        .then(handle => handle.getFile(), ignoreNotFound),
    async set(path, blob) {
      const handle = await directory.getFileHandle(encodeURIComponent(path), { create: true });
      await blob.stream().pipeTo(await handle.createWritable());
    },
    delete: path => directory.removeEntry(encodeURIComponent(path)).catch(ignoreNotFound),
    keys: async () => (await Array.fromAsync(directory.keys())).map(decodeURIComponent),
    async clear() {
      const names = await Array.fromAsync(directory.keys());
      await Promise.all(names.map(name => directory.removeEntry(name)));
    },
  };
}

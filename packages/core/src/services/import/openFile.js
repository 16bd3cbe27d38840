// A read crosses to native code, so it is large.
const READ_BYTE_COUNT = 2 ** 19;

/** Resolves `{byteCount, readChunk(offset, length), streamChunks(onChunk)}` for a stored file. */
export async function openFile(fileSystem, path) {
  const byteCount = await fileSystem.getFileSize(path);
  const readChunk = (offset, length) =>
    fileSystem.readChunk(path, offset, Math.min(length, byteCount - offset));

  async function streamChunks(onChunk) {
    for (let offset = 0; offset < byteCount; offset += READ_BYTE_COUNT) {
      await onChunk(await readChunk(offset, READ_BYTE_COUNT));
    }
  }

  return { byteCount, readChunk, streamChunks };
}

// A read crosses to native code, so it is large.
const READ_BYTE_COUNT = 2 ** 19;

/** Resolves `{byteCount, readChunk(offset, length), streamChunks(onChunk)}` for a stored file. */
export async function openFile(fileSystem, path) {
  const byteCount = await fileSystem.getFileSize(path);
  const readChunk = (offset, length) =>
    fileSystem.readChunk(path, offset, Math.min(length, byteCount - offset));

  // The next chunk is read while `onChunk` processes the current one.
  async function streamChunks(onChunk) {
    const readNextChunk = offset => offset < byteCount && readChunk(offset, READ_BYTE_COUNT);
    let chunk = await readNextChunk(0);
    for (let offset = READ_BYTE_COUNT; chunk; offset += READ_BYTE_COUNT) {
      [chunk] = await Promise.all([readNextChunk(offset), onChunk(chunk)]);
    }
  }

  return { byteCount, readChunk, streamChunks };
}

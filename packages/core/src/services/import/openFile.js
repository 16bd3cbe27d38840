// A read crosses to native code, so it is large.
const READ_BYTE_COUNT = 2 ** 19;
// This many chunks are read while the current one is processed.
const READ_AHEAD_COUNT = 4;

/** Resolves `{byteCount, readChunk(offset, length), streamChunks(onChunk)}` for a stored file. */
export async function openFile(fileSystem, path) {
  const byteCount = await fileSystem.getFileSize(path);
  const readChunk = (offset, length) =>
    fileSystem.readChunk(path, offset, Math.min(length, byteCount - offset));

  async function streamChunks(onChunk) {
    const reads = [];
    for (let offset = 0; offset < byteCount || reads.length > 0;) {
      for (; offset < byteCount && reads.length <= READ_AHEAD_COUNT; offset += READ_BYTE_COUNT) {
        reads.push(readChunk(offset, READ_BYTE_COUNT));
        // After an error, the later reads are never awaited.
        reads.at(-1).catch(() => {});
      }
      await onChunk(await reads.shift());
    }
  }

  return { byteCount, readChunk, streamChunks };
}

/** `file`, held in memory if one read takes all of it. */
export async function bufferSmallFile(file) {
  if (file.byteCount > READ_BYTE_COUNT) return file;
  const bytes = await file.readChunk(0, file.byteCount);
  return {
    byteCount: file.byteCount,
    readChunk: async (offset, length) => bytes.subarray(offset, offset + length),
    streamChunks: async onChunk => onChunk(bytes),
  };
}

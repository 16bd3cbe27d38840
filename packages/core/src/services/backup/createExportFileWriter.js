import { joinBytes } from '@lapwing/shared/formats/concatBytes.js';

// A write crosses to native code, so it is large.
const WRITE_BYTE_COUNT = 2 ** 18;

/**
 * Returns `writeFile({fileName, mimeType}, writeContent)`, which awaits `writeContent(writeBytes)`
 * and resolves a temporary file for the share sheet, with the `skippedItems` that `writeContent`
 * resolves. Android's receiving app reads that file after the sheet has closed, so it stays until
 * this writer's next file or the next start.
 */
export function createExportFileWriter(fileSystem) {
  let previousPath = null;

  async function fillFile(path, writeContent) {
    const chunks = [];
    let sizeBytes = 0;
    let flushedByteCount = 0;
    function flushChunks() {
      flushedByteCount = sizeBytes;
      return fileSystem.appendChunk(path, joinBytes(chunks.splice(0)));
    }
    const skippedItems = await writeContent(async bytes => {
      chunks.push(bytes);
      sizeBytes += bytes.length;
      if (sizeBytes - flushedByteCount >= WRITE_BYTE_COUNT) await flushChunks();
    });
    await flushChunks();
    return { sizeBytes, skippedItems: skippedItems ?? [] };
  }

  return async function writeFile({ fileName, mimeType }, writeContent) {
    if (previousPath) await fileSystem.deleteFile(previousPath);
    const path = await fileSystem.createTemporaryFile(fileName);
    try {
      const content = await fillFile(path, writeContent);
      previousPath = path;
      return { path, fileName, mimeType, ...content };
    } catch (error) {
      await fileSystem.deleteFile(path);
      throw error;
    }
  };
}

import { getEntryKind } from '@lapwing/shared/archives/accountExports.js';
import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
// The default entry loads WebAssembly, which the content security policy forbids.
import { BlobReader, ZipWriter } from '@zip.js/zip.js/lib/zip-native.js';
import { sumBy } from 'es-toolkit/math';
import { MAX_UPLOAD_CHUNK_BYTES } from '../../protocol.js';

const SKIPPED_ENTRY_KINDS = ['hidden', 'unrelated'];

/** A stream that gathers small writes into blobs for `sendBlob`, and holds one at a time. */
function createBatchingStream(sendBlob) {
  const chunks = [];
  let byteCount = 0;
  function flushChunks() {
    byteCount = 0;
    return sendBlob(new Blob(chunks.splice(0)));
  }
  return new WritableStream({
    async write(chunk) {
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount >= MAX_UPLOAD_CHUNK_BYTES / 2) await flushChunks();
    },
    close: flushChunks,
  });
}

export const toFileSource = file => ({
  name: file.name,
  sizeBytes: file.size,
  writeContent: sendBlob => sendBlob(file),
});

/**
 * A directory is sent as an uncompressed archive, so an unpacked account export or a device's drive
 * is imported by the rules for archives. Each file has the `path` that file-selector gives it.
 */
export function toDirectorySource(name, files) {
  const entries = files.filter(({ path }) => !SKIPPED_ENTRY_KINDS.includes(getEntryKind(path)));
  return {
    name,
    sizeBytes: sumBy(entries, file => file.size),
    async writeContent(sendBlob) {
      const options = { level: 0, useWebWorkers: false };
      const writer = new ZipWriter(createBatchingStream(sendBlob), options);
      for (const file of entries) {
        await writer.add(file.path.slice(`/${name}/`.length), new BlobReader(file));
      }
      await writer.close();
    },
  };
}

/**
 * Copies sources to the host's disk, since a browser does not reveal where a file is. `progress`
 * holds `{name, fraction, cancelUpload}` during a copy, and otherwise null.
 */
export function createUploader(fileClient) {
  const progress = createObservableValue(null);

  // Thousands of simultaneous requests would exceed the browser's limit.
  async function releaseFiles(files) {
    for (const { path } of files) await fileClient.deleteFile(path);
  }

  /** Resolves `[{path, name, sizeBytes}]`, or [] if it is cancelled. */
  async function uploadSources(sources) {
    const controller = new AbortController();
    const cancelUpload = () => controller.abort();
    const totalBytes = sumBy(sources, source => source.sizeBytes);
    const files = [];
    let sentBytes = 0;
    try {
      for (const { name, sizeBytes, writeContent } of sources) {
        const path = await fileClient.createFile(name);
        files.push({ path, name, sizeBytes });
        const handleChunkSent = byteCount => {
          controller.signal.throwIfAborted();
          sentBytes += byteCount;
          progress.setValue({ name, fraction: Math.min(1, sentBytes / totalBytes), cancelUpload });
        };
        await writeContent(blob => fileClient.appendBlob(path, blob, handleChunkSent));
      }
      return files;
    } catch (cause) {
      await releaseFiles(files);
      if (controller.signal.aborted) return [];
      // The host has just answered, so a failed request means that a source is unreadable.
      if (cause.code === 'storage_full' || files.length === 0) throw cause;
      throw new LapwingError('file_error', `copying ${files.at(-1).name} failed`, { cause });
    } finally {
      progress.setValue(null);
    }
  }

  return { progress, uploadSources, releaseFiles };
}

import { FILES_PATH, MAX_UPLOAD_CHUNK_BYTES } from '../../protocol.js';
import { createDisconnectedError, toHostError } from './hostErrors.js';

/** Reads and writes the temporary files of the host at `origin`. */
export function createFileClient(origin, token) {
  async function sendRequest(method, parameters, body) {
    const response = await fetch(`${origin}${FILES_PATH}?${new URLSearchParams(parameters)}`, {
      method,
      body,
      headers: { Authorization: `Bearer ${token}` },
    }).catch(() => Promise.reject(createDisconnectedError(`${method} ${FILES_PATH}`)));
    if (!response.ok) throw toHostError(await response.json());
    return response;
  }

  return {
    /** Resolves the path of a new, empty file. */
    createFile: async name => (await (await sendRequest('POST', { name })).json()).path,

    /** The browser streams a slice of a `File` from the disk, so its size does not matter. */
    async appendBlob(path, blob, onChunkSent) {
      for (let offset = 0; offset < blob.size; offset += MAX_UPLOAD_CHUNK_BYTES) {
        const chunk = blob.slice(offset, offset + MAX_UPLOAD_CHUNK_BYTES);
        await sendRequest('PATCH', { path }, chunk);
        onChunkSent?.(chunk.size);
      }
    },

    readBlob: async path => (await sendRequest('GET', { path })).blob(),
    deleteFile: async path => void (await sendRequest('DELETE', { path })),
  };
}

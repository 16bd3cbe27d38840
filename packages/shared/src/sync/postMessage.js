import { LapwingError } from '../LapwingError.js';

/** Resolves the answer to one sync message. Rejects with `sync_unreachable` if none arrives. */
export async function postMessage(url, text, signal) {
  let response;
  try {
    const headers = { 'Content-Type': 'application/json' };
    response = await fetch(url, {
      method: 'POST',
      headers,
      body: text,
      credentials: 'omit',
      signal,
    });
    if (!response.ok) throw new Error(`status ${response.status}`);
    return await response.text();
  } catch (cause) {
    const code = response?.status === 413 ? 'sync_invalid_message' : 'sync_unreachable';
    throw new LapwingError(code, `POST ${url} failed: ${cause.message}`, { cause });
  }
}

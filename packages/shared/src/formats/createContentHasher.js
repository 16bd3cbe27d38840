import { defineSteps } from '../steps.js';
import { concatBytes } from './concatBytes.js';

const WORD_SIZE = 4;
const MULTIPLIER = 0x9e3779b1 | 0;

function hashWords(initialHash, view, endOffset) {
  const { imul } = Math;
  let hash = initialHash | 0;
  for (let offset = 0; offset < endOffset; offset += WORD_SIZE) {
    hash = imul(hash ^ (hash >>> 15) ^ view.getInt32(offset), MULTIPLIER);
  }
  return hash;
}

/**
 * A 32-bit multiply-xorshift hash of a stream, whatever its chunk sizes. It takes a word at a time,
 * which without a JIT is several times as fast as the libraries' byte-wise checksums.
 */
export function createContentHasher() {
  let state = 1;
  let pendingBytes = new Uint8Array(0);

  return {
    addBytes(chunk) {
      const bytes = concatBytes(pendingBytes, chunk);
      const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
      const endOffset = bytes.length - (bytes.length % WORD_SIZE);
      state = hashWords(state, view, endOffset);
      pendingBytes = bytes.subarray(endOffset);
    },
    getHash: () =>
      pendingBytes.reduce((hash, byte) => Math.imul(hash ^ byte, MULTIPLIER), state) >>> 0,
  };
}

/** The length and hash of `texts` together, as a short text. */
export const hashTexts = defineSteps(function* (texts) {
  const hasher = createContentHasher();
  const encoder = new TextEncoder();
  let length = 0;
  for (const text of texts) {
    hasher.addBytes(encoder.encode(text));
    length += text.length;
    yield;
  }
  return `${length.toString(36)}-${hasher.getHash().toString(36)}`;
});

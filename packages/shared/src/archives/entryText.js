// An entry is `{name, byteCount, streamChunks(onChunk), yieldIfDue?}`.
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import { concatBytes } from '../formats/concatBytes.js';
import { assertFileSize } from '../formats/fileLimits.js';

// Parsing blocks the UI, so its slices are small.
const SLICE_BYTE_COUNT = 2 ** 14;
const MAX_UTF8_SEQUENCE_LENGTH = 4;

/** Enough for a title, a header and some rows. */
export const HEAD_LENGTH = 2 ** 15;

/** The index at which `bytes` can be cut without dividing a UTF-8 sequence. */
function findSequenceBoundary(bytes) {
  const tail = bytes.subarray(1 - MAX_UTF8_SEQUENCE_LENGTH);
  const leadIndex = tail.findIndex(byte => byte >= 0xc0);
  return leadIndex < 0 ? bytes.length : bytes.length - tail.length + leadIndex;
}

/** Decodes UTF-8, or what a spreadsheet saves: UTF-16 with a byte order mark, or Windows-1252. */
function createSliceDecoder(head) {
  const markedEncoding = getBOMEncoding(head);
  let decoder = new TextDecoder(markedEncoding ?? 'utf-8');
  let remainder = new Uint8Array(0);
  return function decodeSlice(slice, isLast) {
    const bytes = concatBytes(remainder, slice);
    const completeBytes = bytes.subarray(0, isLast ? undefined : findSequenceBoundary(bytes));
    remainder = bytes.subarray(completeBytes.length);
    if (!markedEncoding && !isUtf8(completeBytes)) decoder = new TextDecoder('windows-1252');
    return decoder.decode(completeBytes, { stream: !isLast });
  };
}

/** Calls `onText(text)` for each slice of an entry, and lets the UI run between them. */
export async function streamText(entry, onText) {
  let decodeSlice = null;
  await entry.streamChunks(async chunk => {
    for (let offset = 0; offset < chunk.length; offset += SLICE_BYTE_COUNT) {
      decodeSlice ??= createSliceDecoder(chunk);
      onText(decodeSlice(chunk.subarray(offset, offset + SLICE_BYTE_COUNT), false));
      await entry.yieldIfDue?.();
    }
  });
  if (decodeSlice) onText(decodeSlice(new Uint8Array(0), true));
}

/** As streamText, for an entry that is read to its end. */
export function streamWholeText(entry, onText) {
  assertFileSize(entry.byteCount);
  return streamText(entry, onText);
}

/** Resolves the start of an entry's text, without unpacking the rest. */
export async function readHead(entry) {
  const stopSignal = new Error('The head is complete');
  let head = '';
  try {
    await streamText(entry, text => {
      if ((head += text).length >= HEAD_LENGTH) throw stopSignal;
    });
  } catch (error) {
    if (error !== stopSignal) throw error;
  }
  return head;
}

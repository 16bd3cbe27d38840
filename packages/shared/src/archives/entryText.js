import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import { LapwingError } from '../LapwingError.js';
import { assertFileSize } from '../formats/fileLimits.js';
import { parseInput } from '../schemas/parseInput.js';

// Unlike activity files, a CSV or JSON entry is held in memory.
const MAX_TEXT_MEGABYTES = 128;

// Polar writes NaN, which is not JSON. The first alternative skips over strings.
const STRING_OR_NAN_PATTERN = /("[^"\\]*(?:\\.[^"\\]*)*"?)|\bNaN\b/g;

/** Decodes UTF-8, or what a spreadsheet saves: UTF-16 with a byte order mark, or Windows-1252. */
export async function readText(entry) {
  assertFileSize(entry.byteCount, MAX_TEXT_MEGABYTES);
  const bytes = new Uint8Array(entry.byteCount);
  let offset = 0;
  await entry.streamChunks(chunk => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

function parseLenientJson(text) {
  try {
    return JSON.parse(
      text.includes('NaN')
        ? text.replace(STRING_OR_NAN_PATTERN, (_, string) => string ?? 'null')
        : text,
    );
  } catch (cause) {
    throw new LapwingError('damaged_file', `Invalid JSON: ${cause.message}`, { cause });
  }
}

/** Returns the JSON `text` as parsed by the zod `schema`. */
export const parseJson = (text, schema) =>
  parseInput(schema, parseLenientJson(text), 'unknown_layout');

export const readJson = async (entry, schema) => parseJson(await readText(entry), schema);

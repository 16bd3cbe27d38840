import { createActivityFileReader } from '@lapwing/shared/formats/activityFileReader.js';
import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';

/** Feeds text or bytes to the file reader, and returns its result with validated drafts. */
export function readActivityFile(content, chunkSize = 16_384) {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  const reader = createActivityFileReader();
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    reader.write(bytes.subarray(offset, offset + chunkSize));
  }
  const { drafts, isTruncated } = reader.end();
  return { drafts: drafts.map(draft => validateDraft({ ...draft, source: 'file' })), isTruncated };
}

/** Returns the first draft of a file, with its series as arrays. */
export function readDraft(content, chunkSize) {
  const [draft] = readActivityFile(content, chunkSize).drafts;
  const entries = Object.entries(draft.series).map(([name, values]) => [name, [...values]]);
  return { ...draft, series: Object.fromEntries(entries) };
}

/** Returns the code of the LapwingError that reading throws, or null. */
export function readErrorCode(content) {
  try {
    readActivityFile(content);
    return null;
  } catch (error) {
    if (error.name !== 'LapwingError') throw error;
    return error.code;
  }
}

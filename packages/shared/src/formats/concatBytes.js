import { sumBy } from 'es-toolkit/math';

export function joinBytes(chunks) {
  const bytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns `second` itself when `first` is empty. */
export const concatBytes = (first, second) =>
  first.length === 0 ? second : joinBytes([first, second]);

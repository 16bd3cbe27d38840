import { readFile } from 'node:fs/promises';
import { mapFileErrors } from '@lapwing/shared/storage/storageErrors.js';
import writeFileAtomic from 'write-file-atomic';
import { OWNER_ONLY_FILE_MODE } from './fileModes.js';

async function readValues(filePath) {
  try {
    return new Map(Object.entries(JSON.parse(await readFile(filePath, 'utf8'))));
  } catch (cause) {
    if (cause.code === 'ENOENT') return new Map();
    throw new Error(`reading ${filePath} failed: ${cause.code ?? cause.name}`, { cause });
  }
}

/** A `keyValueStorage` in a JSON file that only its owner can read. */
export async function createJsonStorage(filePath) {
  const values = await readValues(filePath);
  const writeValues = () =>
    writeFileAtomic(filePath, JSON.stringify(Object.fromEntries(values)), {
      mode: OWNER_ONLY_FILE_MODE,
    });
  return mapFileErrors({
    getItem: key => values.get(key) ?? null,
    setItem(key, value) {
      values.set(key, value);
      return writeValues();
    },
    removeItem(key) {
      values.delete(key);
      return writeValues();
    },
  });
}

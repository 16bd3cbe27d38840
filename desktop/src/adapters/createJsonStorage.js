import { readFile, rename } from 'node:fs/promises';
import { mapFileErrors } from '@lapwing/shared/storage/storageErrors.js';
import { isPlainObject } from 'es-toolkit/predicate';
import { attempt } from 'es-toolkit/util';
import writeFileAtomic from 'write-file-atomic';
import { OWNER_ONLY_FILE_MODE } from './fileModes.js';

async function readValues(filePath, onDamage) {
  const text = await readFile(filePath, 'utf8').catch(error => {
    if (error.code !== 'ENOENT') throw error;
    return '{}';
  });
  const [, values] = attempt(() => JSON.parse(text));
  if (isPlainObject(values)) return new Map(Object.entries(values));
  await rename(filePath, `${filePath}.damaged`);
  onDamage?.(`${filePath} was damaged. It is now ${filePath}.damaged, and its values are reset.`);
  return new Map();
}

/**
 * A `keyValueStorage` in a JSON file that only its owner can read. A damaged file is set aside, and
 * `onDamage(message)` is called.
 */
export async function createJsonStorage(filePath, onDamage) {
  const values = await readValues(filePath, onDamage);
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

export async function createSecureStore(filePath, onDamage) {
  const { getItem, setItem, removeItem } = await createJsonStorage(filePath, onDamage);
  return { getSecret: getItem, setSecret: setItem, deleteSecret: removeItem };
}

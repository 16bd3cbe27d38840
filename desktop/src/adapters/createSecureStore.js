import { createJsonStorage } from './createJsonStorage.js';

export async function createSecureStore(filePath, onDamage) {
  const { getItem, setItem, removeItem } = await createJsonStorage(filePath, onDamage);
  return { getSecret: getItem, setSecret: setItem, deleteSecret: removeItem };
}

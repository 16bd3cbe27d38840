import { createJsonStorage } from './createJsonStorage.js';

export async function createSecureStore(filePath) {
  const { getItem, setItem, removeItem } = await createJsonStorage(filePath);
  return { getSecret: getItem, setSecret: setItem, deleteSecret: removeItem };
}

import { createFakeKeyValueStorage } from './createFakeKeyValueStorage.js';

/** A `secureStore` that keeps secrets unencrypted in `storage`. */
export function createFakeSecureStore(storage = createFakeKeyValueStorage()) {
  return {
    getSecret: key => storage.getItem(`secret:${key}`),
    setSecret: (key, value) => storage.setItem(`secret:${key}`, value),
    deleteSecret: key => storage.removeItem(`secret:${key}`),
  };
}

import { describeContract } from '@lapwing/test/contracts/describeContract.js';
import {
  keyValueStorageContract,
  secureStoreContract,
} from '@lapwing/test/contracts/keyValueContracts.js';
import { createTestDirectory } from '@lapwing/test/support/connectTestHost.js';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createJsonStorage, createSecureStore } from './createJsonStorage.js';

const createFilePath = async () => join(await createTestDirectory(), 'values.json');

describeContract('keyValueStorage', keyValueStorageContract, () =>
  createFilePath().then(createJsonStorage),
);
describeContract('secureStore', secureStoreContract, () =>
  createFilePath().then(createSecureStore),
);

it('keeps secrets that are written at the same time, for their owner only', async () => {
  const filePath = await createFilePath();
  const keys = ['a', 'b', '__proto__'];
  const store = await createSecureStore(filePath);
  await Promise.all(keys.map(key => store.setSecret(key, key)));

  const reopenedStore = await createSecureStore(filePath);
  expect(await Promise.all(keys.map(key => reopenedStore.getSecret(key)))).toEqual(keys);
  if (process.platform !== 'win32') expect(statSync(filePath).mode & 0o777).toBe(0o600);
});

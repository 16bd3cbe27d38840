import { createDatabase as createPhoneDatabase } from '@lapwing/app/src/native/database/createDatabase.js';
import { createDatabase } from '@lapwing/desktop/adapters/createDatabase.js';
import { createSubscriberServices } from '@lapwing/dev/features/subscription/createSubscriberServices.js';
import { onTestFinished } from 'vitest';
import { createSqliteStorageDouble } from '../doubles/createSqliteStorageDouble.js';
import { createFakeBaseAdapters } from '../fakes/createFakeBaseAdapters.js';

/** An empty in-memory database, behind the phone's adapter in the `core-phone` Vitest project. */
export async function createTestDatabase() {
  return process.env.LAPWING_TEST_DATABASE === 'phone'
    ? createPhoneDatabase(createSqliteStorageDouble())
    : createDatabase(':memory:');
}

/**
 * The real services on fake adapters, closed when the current Vitest test ends. An error reported by
 * background work fails the test unless `adapterOverrides` has its own `reportError`.
 * `restartServices()` closes them and resolves a new set on the same adapters.
 */
export async function createTestServices(adapterOverrides = {}) {
  const backgroundErrors = [];
  const adapters = {
    ...createFakeBaseAdapters(),
    database: adapterOverrides.database ?? (await createTestDatabase()),
    reportError: error => backgroundErrors.push(error),
    ...adapterOverrides,
  };
  let currentServices = await createSubscriberServices(adapters);
  onTestFinished(async () => {
    await currentServices.close();
    if (backgroundErrors.length > 0) throw backgroundErrors[0];
  });

  async function restartServices() {
    await currentServices.close();
    currentServices = await createSubscriberServices(adapters);
    return currentServices;
  }

  return { ...adapters, services: currentServices, restartServices };
}

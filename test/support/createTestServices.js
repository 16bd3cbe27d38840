import { createDatabase as createPhoneDatabase } from '@lapwing/app/src/native/database/createDatabase.js';
import { migrateDatabase } from '@lapwing/core/db/migrate.js';
import { createDatabase } from '@lapwing/desktop/adapters/createDatabase.js';
import { createSubscriberServices } from '@lapwing/dev/features/subscription/createSubscriberServices.js';
import { once } from 'es-toolkit/function';
import { onTestFinished } from 'vitest';
import { createSqliteStorageDouble } from '../doubles/createSqliteStorageDouble.js';
import { createFakeBaseAdapters } from '../fakes/createFakeBaseAdapters.js';

// Copying a migrated file takes a fraction of the time of the migrations.
const getMigratedContent = once(async () => {
  const SQLite = createSqliteStorageDouble();
  await migrateDatabase(await createPhoneDatabase(SQLite));
  return SQLite.readFile();
});

/** An empty in-memory database, behind the phone's adapter in the `core-phone` Vitest project. */
export async function createTestDatabase({ isMigrated = true } = {}) {
  const fileContent = isMigrated ? await getMigratedContent() : ':memory:';
  const database =
    process.env.LAPWING_TEST_DATABASE === 'phone'
      ? await createPhoneDatabase(createSqliteStorageDouble(fileContent))
      : createDatabase(fileContent);
  if (isMigrated) await database.queryRows('UPDATE device SET id = lower(hex(randomblob(16)))', []);
  return database;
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

import { createClock } from '@lapwing/desktop/adapters/createClock.js';
import { createDatabase } from '@lapwing/desktop/adapters/createDatabase.js';
import { createFileSystem } from '@lapwing/desktop/adapters/createFileSystem.js';
import { createFakeBaseAdapters } from '@lapwing/test/fakes/createFakeBaseAdapters.js';
import { observeDatabase } from '@lapwing/test/support/observeDatabase.js';
import { createSubscriberServices } from '../features/subscription/createSubscriberServices.js';

/** The real services on a SQLite file and the real file system, as a subscriber. */
export async function openServices(databasePath, adapterOverrides) {
  const database = observeDatabase(createDatabase(databasePath));
  const services = await createSubscriberServices({
    ...createFakeBaseAdapters(),
    database,
    clock: createClock(),
    fileSystem: createFileSystem(`${databasePath}-files`),
    ...adapterOverrides,
  });

  async function closeServices() {
    await services.close();
    database.close();
  }

  return { services, database, closeServices };
}

import { createLibraryFile } from '@lapwing/core/db/createLibraryFile.js';
import { createClock } from '@lapwing/desktop/adapters/createClock.js';
import { createDatabaseFiles } from '@lapwing/desktop/adapters/createDatabaseFiles.js';
import { createFileSystem } from '@lapwing/desktop/adapters/createFileSystem.js';
import { createFakeBaseAdapters } from '@lapwing/test/fakes/createFakeBaseAdapters.js';
import { observeDatabase } from '@lapwing/test/support/observeDatabase.js';
import { createSubscriberServices } from '../features/subscription/createSubscriberServices.js';

/** The real services on a SQLite file and the real file system, as a subscriber. */
export async function openServices(databasePath, adapterOverrides) {
  const libraryFile = createLibraryFile(createDatabaseFiles(databasePath), {
    recoversAtStart: false,
  });
  const database = observeDatabase(libraryFile.database);
  const services = await createSubscriberServices({
    ...createFakeBaseAdapters(),
    database,
    libraryFile,
    clock: createClock(),
    fileSystem: createFileSystem(`${databasePath}-files`),
    ...adapterOverrides,
  });

  async function closeServices() {
    await services.close();
    await database.close();
  }

  return { services, database, closeServices };
}

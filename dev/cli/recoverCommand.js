import { createLibraryFile } from '@lapwing/core/db/createLibraryFile.js';
import { createDatabaseFiles } from '@lapwing/desktop/adapters/createDatabaseFiles.js';
import { stat } from 'node:fs/promises';

/** The damage may be such that the services cannot open, so this comes before them. */
export async function setAsideDatabase(databasePath) {
  await stat(databasePath);
  const libraryFile = createLibraryFile(createDatabaseFiles(databasePath));
  await libraryFile.setAside();
  await libraryFile.database.close();
}

export async function runRecoverCommand({ services: { recovery } }) {
  const result = await recovery.recoverLibrary();
  return { damagedFileName: (await recovery.getStatus()).damagedFileName, ...result };
}

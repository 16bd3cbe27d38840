import fs from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { mapDatabaseErrors, mapFileErrors } from '@lapwing/shared/storage/storageErrors.js';
import { createDatabase } from './createDatabase.js';
import { OWNER_ONLY_FILE_MODE } from './fileModes.js';

/** The `databaseFiles` adapter for the SQLite file at `databasePath` and the files beside it. */
export function createDatabaseFiles(databasePath) {
  const directory = dirname(databasePath);
  const getPath = name => join(directory, name);
  return {
    fileName: basename(databasePath),
    ...mapDatabaseErrors({ openDatabase: () => createDatabase(databasePath) }),
    ...mapFileErrors({
      getPath,
      listFileNames: () => fs.readdir(directory),
      createFile: name => fs.appendFile(getPath(name), '', { mode: OWNER_ONLY_FILE_MODE }),
      renameFile: (name, newName) => fs.rename(getPath(name), getPath(newName)),
      deleteFile: name => fs.rm(getPath(name), { force: true }),
    }),
  };
}

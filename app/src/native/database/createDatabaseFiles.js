import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { DATABASE_DAMAGED_CODE, mapFileErrors } from '@lapwing/shared/storage/storageErrors.js';
import { createDatabase, DATABASE_NAME } from './createDatabase.js';

const PROBE_NAME = 'lapwing-probe.db';

// The library reports this instead of the cause, which can be damage or a full disk.
const isOpenError = error => error.message === 'Could not open database';

/** The `databaseFiles` adapter, for the directory in which react-native-sqlite-storage keeps them. */
export function createDatabaseFiles({ SQLite, RNFS, Platform }) {
  const directory =
    Platform.OS === 'ios'
      ? RNFS.LibraryDirectoryPath
      : RNFS.DocumentDirectoryPath.replace(/[^/]+$/, 'databases');
  const getPath = name => `${directory}/${name}`;
  const files = mapFileErrors({
    getPath,
    listFileNames: async () =>
      (await RNFS.exists(directory)) ? (await RNFS.readDir(directory)).map(({ name }) => name) : [],
    async createFile(name) {
      await RNFS.mkdir(directory);
      await RNFS.writeFile(getPath(name), '', 'base64');
    },
    renameFile: (name, newName) => RNFS.moveFile(getPath(name), getPath(newName)),
    deleteFile: name => RNFS.unlink(getPath(name)),
  });

  /** Rejects unless a new database can be opened and written. */
  async function probeStorage() {
    try {
      const probe = await createDatabase(SQLite, PROBE_NAME);
      await probe.executeBatch([{ sql: 'CREATE TABLE probe (value)' }]).finally(probe.close);
    } finally {
      for (const name of await files.listFileNames())
        if (name.startsWith(PROBE_NAME)) await files.deleteFile(name);
    }
  }

  return {
    ...files,
    fileName: DATABASE_NAME,

    /** The file counts as damaged if it is refused twice while a new one works. */
    openDatabase: () =>
      createDatabase(SQLite).catch(async error => {
        if (!isOpenError(error)) throw error;
        await probeStorage();
        return createDatabase(SQLite).catch(cause => {
          if (!isOpenError(cause)) throw cause;
          throw new LapwingError(DATABASE_DAMAGED_CODE, `only ${DATABASE_NAME} fails to open`, {
            cause,
          });
        });
      }),
  };
}

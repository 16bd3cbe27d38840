import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { mapFileErrors } from '@lapwing/shared/storage/storageErrors.js';
import { toPathSegment } from '@lapwing/shared/storage/toPathSegment.js';
import { v4 as createUuid } from 'uuid';

const PERSISTED_DIRECTORY = 'persisted';

/**
 * The `fileSystem` adapter over react-native-fs. iOS moves the app's container on an update, so the
 * path of a persisted file is relative to the document directory.
 */
export function createFileSystem(RNFS, fileCache) {
  const temporaryDirectory = `${RNFS.CachesDirectoryPath}/temporary`;
  const resolvePath = path =>
    path.startsWith('/') ? path : `${RNFS.DocumentDirectoryPath}/${path}`;

  async function createUniquePath(parentDirectory, fileName) {
    const directory = `${parentDirectory}/${createUuid()}`;
    await RNFS.mkdir(resolvePath(directory), { NSURLIsExcludedFromBackupKey: true });
    return `${directory}/${toPathSegment(fileName)}`;
  }

  async function deletePath(path) {
    if (await RNFS.exists(resolvePath(path))) await RNFS.unlink(resolvePath(path));
  }

  return mapFileErrors({
    async getFileSize(path) {
      fileCache.assertCopied(path);
      return (await RNFS.stat(resolvePath(path))).size;
    },
    async readChunk(path, offset, length) {
      // On iOS, a length of 0 reads to the end of the file.
      if (length === 0) return new Uint8Array(0);
      return fromBase64(await RNFS.read(resolvePath(path), length, offset, 'base64'));
    },
    async createTemporaryFile(fileName) {
      const path = await createUniquePath(temporaryDirectory, fileName);
      await RNFS.writeFile(path, '', 'base64');
      return path;
    },
    async appendChunk(path, bytes) {
      await RNFS.appendFile(resolvePath(path), toBase64(bytes), 'base64');
    },
    deleteFile: deletePath,
    deleteTemporaryFiles: () => deletePath(temporaryDirectory),
    async persistFile(path, fileName) {
      const persistedPath = await createUniquePath(PERSISTED_DIRECTORY, fileName);
      await RNFS.moveFile(resolvePath(path), resolvePath(persistedPath));
      return persistedPath;
    },
    deletePersistedFiles: () => deletePath(PERSISTED_DIRECTORY),
  });
}

import { Mutex } from 'async-mutex';
import { v4 as createUuid, validate as isUuid } from 'uuid';

// Android's keepLocalCopy reports an empty source file as this error.
const EMPTY_FILE_ERROR = 'No data was copied to the destination file';

/**
 * Copies other apps' documents into the cache directory, where they can be read at any offset and
 * after the permission to their URI has expired. `keepLocalCopy` puts each batch in a directory
 * named with a UUID, which is deleted when all its files are released, or at the next start.
 */
export function createFileCache(DocumentPicker, RNFS) {
  const mutex = new Mutex();
  const retainedPaths = new Set();
  const copyErrorsByPath = new Map();

  async function deleteReleasedDirectories() {
    const retainedNames = new Set([...retainedPaths].map(path => path.split('/').at(-2)));
    const entries = await RNFS.readDir(RNFS.CachesDirectoryPath);
    const released = entries.filter(({ name }) => isUuid(name) && !retainedNames.has(name));
    await Promise.all(released.map(({ path }) => RNFS.unlink(path)));
  }

  /** A failed copy gets a path that does not exist, so it fails where it is read. */
  async function describeCopy({ status, localUri, copyError }) {
    if (status === 'success') {
      const path = decodeURIComponent(localUri.replace('file://', ''));
      return { path, sizeBytes: (await RNFS.stat(path)).size };
    }
    const directory = `${RNFS.CachesDirectoryPath}/${createUuid()}`;
    const path = `${directory}/0`;
    if (copyError === EMPTY_FILE_ERROR) {
      await RNFS.mkdir(directory);
      await RNFS.writeFile(path, '', 'base64');
    } else {
      copyErrorsByPath.set(path, copyError);
    }
    return { path, sizeBytes: 0 };
  }

  async function copyFiles(documents) {
    const copies = await DocumentPicker.keepLocalCopy({
      // Indexes, because names can repeat or contain characters that react-native-fs misparses.
      files: documents.map(({ uri }, index) => ({ uri, fileName: String(index) })),
      destination: 'cachesDirectory',
    });
    const files = await Promise.all(copies.map(describeCopy));
    files.forEach(({ path }) => retainedPaths.add(path));
    return files.map((file, index) => ({ ...file, name: documents[index].name }));
  }

  // A failed cleanup must not fail the import that it follows; the next one retries it.
  function releaseFiles(files) {
    for (const { path } of files) {
      retainedPaths.delete(path);
      copyErrorsByPath.delete(path);
    }
    return mutex.runExclusive(deleteReleasedDirectories).catch(console.error);
  }

  /** Throws the reason, such as a full disk, why the copy at `path` could not be made. */
  function assertCopied(path) {
    if (copyErrorsByPath.has(path))
      throw new Error(`copying to ${path} failed: ${copyErrorsByPath.get(path)}`);
  }

  releaseFiles([]);
  return {
    copyFiles: documents => mutex.runExclusive(() => copyFiles(documents)),
    assertCopied,
    releaseFiles,
  };
}

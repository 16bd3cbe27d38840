import { posix } from 'node:path';

const createError = (code, message) => Object.assign(new Error(message), { code });

/** Android opens streams through `Uri.parse`, which treats these characters as URI syntax. */
function assertValidUriPath(path) {
  if (/[:#?%]/.test(path)) throw createError('EUNSPECIFIED', `No content provider: ${path}`);
}

/**
 * The patched react-native-fs, with the stricter behaviour of either system. `entries` maps paths
 * under `containerPath` to a Buffer, or to null for a directory; pass it to a second double with
 * another `containerPath` to simulate an app update on iOS.
 */
export function createReactNativeFsDouble(containerPath = '/App Data', entries = new Map()) {
  const toKey = path => posix.relative(containerPath, path);
  const listKeysUnder = path =>
    [...entries.keys()].filter(key => key.startsWith(`${toKey(path)}/`));

  function getEntry(path) {
    if (!entries.has(toKey(path))) throw createError('ENOENT', `ENOENT: no such file '${path}'`);
    return entries.get(toKey(path));
  }

  function setFile(path, content) {
    assertValidUriPath(path);
    getEntry(posix.dirname(path));
    entries.set(toKey(path), content);
  }

  const readDir = async path =>
    listKeysUnder(path)
      .filter(key => posix.dirname(key) === toKey(path))
      .map(key => ({
        name: posix.basename(key),
        path: `${containerPath}/${key}`,
        size: entries.get(key)?.length ?? 0,
      }));

  // It also stands for Android's assets.
  const bundlePath = `${containerPath}/Lapwing.app`;

  return {
    entries,
    MainBundlePath: bundlePath,
    CachesDirectoryPath: `${containerPath}/Caches`,
    DocumentDirectoryPath: `${containerPath}/Documents`,
    LibraryDirectoryPath: `${containerPath}/Library`,
    exists: async path => entries.has(toKey(path)),
    async stat(path) {
      if (!entries.has(toKey(path))) throw createError('ENSCOCOAERRORDOMAIN260', 'Datei fehlt');
      return { size: getEntry(path).length };
    },
    async mkdir(path) {
      for (let key = toKey(path); key !== '.'; key = posix.dirname(key)) entries.set(key, null);
    },
    readDir,
    readDirAssets: path => readDir(`${bundlePath}/${path}`),
    copyFileAssets: async (path, destinationPath) =>
      setFile(destinationPath, getEntry(`${bundlePath}/${path}`)),
    async read(path, length, position, encoding) {
      assertValidUriPath(path);
      const end = length === 0 ? undefined : position + length;
      return getEntry(path).subarray(position, end).toString(encoding);
    },
    writeFile: async (path, content, encoding) => setFile(path, Buffer.from(content, encoding)),
    appendFile: async (path, content, encoding) =>
      setFile(path, Buffer.concat([getEntry(path), Buffer.from(content, encoding)])),
    async moveFile(path, destinationPath) {
      setFile(destinationPath, getEntry(path));
      entries.delete(toKey(path));
    },
    async unlink(path) {
      if (!entries.delete(toKey(path))) throw createError('EUNSPECIFIED', 'File does not exist');
      listKeysUnder(path).forEach(key => entries.delete(key));
    },
  };
}

import { constants } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { mapFileErrors } from '@lapwing/shared/storage/storageErrors.js';
import { toPathSegment } from '@lapwing/shared/storage/toPathSegment.js';

async function createUniquePath(directory, fileName) {
  await fs.mkdir(directory, { recursive: true });
  return join(await fs.mkdtemp(join(directory, 'file-')), toPathSegment(fileName));
}

async function readChunk(path, offset, length) {
  const handle = await fs.open(path);
  try {
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
    return bytesRead === length ? buffer : buffer.slice(0, bytesRead);
  } finally {
    await handle.close();
  }
}

async function getFileSize(path) {
  const stats = await fs.stat(path);
  if (!stats.isFile()) throw new Error(`path "${path}" is not a regular file`);
  return stats.size;
}

const deleteDirectory = directory => fs.rm(directory, { recursive: true, force: true });

/** The `fileSystem` adapter over node:fs. It creates files only under `dataDirectory`. */
export function createFileSystem(dataDirectory) {
  const temporaryDirectory = join(dataDirectory, 'lapwing-temporary');
  const persistedDirectory = join(dataDirectory, 'lapwing-files');
  // Each temporary file has a directory of its own.
  const isTemporaryPath = path => join(path, '../..') === temporaryDirectory;
  const fileSystem = mapFileErrors({
    getFileSize,
    readChunk,
    async createTemporaryFile(fileName) {
      const path = await createUniquePath(temporaryDirectory, fileName);
      await fs.writeFile(path, '');
      return path;
    },
    appendChunk: (path, bytes) => fs.appendFile(path, bytes),
    deleteFile: path =>
      isTemporaryPath(path) ? deleteDirectory(join(path, '..')) : fs.rm(path, { force: true }),
    deleteTemporaryFiles: () => deleteDirectory(temporaryDirectory),
    async persistFile(path, fileName) {
      const persistedPath = await createUniquePath(persistedDirectory, fileName);
      await fs.copyFile(path, persistedPath, constants.COPYFILE_FICLONE);
      return persistedPath;
    },
    deletePersistedFiles: () => deleteDirectory(persistedDirectory),
  });
  return { ...fileSystem, isTemporaryPath };
}

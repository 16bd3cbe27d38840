import { MILLISECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { assertCount } from '@lapwing/shared/formats/fileLimits.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { chunk } from 'es-toolkit/array';
import fs from 'node:fs/promises';
import { homedir } from 'node:os';
import { basename, isAbsolute, join } from 'node:path';

const MAX_ENTRY_COUNT = 50_000;
// Leaves Node's file system threads to other work in between.
const STAT_BATCH_SIZE = 200;
const QUARTER_HOUR_MS = MILLISECONDS_PER_HOUR / 4;

const ACTIVITY_FILE_PATTERN = /\.(fit|gpx|tcx)(\.gz)?$/i;
// Hidden files, and the copy that Zwift keeps of a ride in progress.
const IGNORED_NAME_PATTERN = /^\.|^inProgressActivity\.fit$/i;

/**
 * Changes when the file does, and is null once it is gone. A FAT drive stores local times, so the
 * signature leaves out whole quarter hours, which change with the computer's time zone.
 */
export const readSignature = path =>
  fs.stat(path).then(
    ({ size, mtimeMs }) => `${size}:${Math.round(mtimeMs % QUARTER_HOUR_MS)}`,
    () => null,
  );

async function listRelativePaths(rootDirectory) {
  const paths = [];
  const directories = [''];
  let entryCount = 0;
  for (const directory of directories) {
    const entries = await fs
      .readdir(join(rootDirectory, directory), { withFileTypes: true })
      .catch(() => []);
    entryCount += entries.length;
    assertCount('directory_too_large', 'entryCount', entryCount, MAX_ENTRY_COUNT);
    for (const entry of entries.filter(({ name }) => !IGNORED_NAME_PATTERN.test(name))) {
      const path = join(directory, entry.name);
      if (entry.isDirectory()) directories.push(path);
      else if (entry.isFile() && ACTIVITY_FILE_PATTERN.test(path)) paths.push(path);
    }
  }
  return paths;
}

/** `{path, signature}` of each activity file under `rootDirectory`. It opens none of them. */
export async function listActivityFiles(rootDirectory) {
  const files = [];
  const describeFile = async path => ({
    path,
    signature: await readSignature(join(rootDirectory, path)),
  });
  for (const paths of chunk(await listRelativePaths(rootDirectory), STAT_BATCH_SIZE)) {
    files.push(...(await Promise.all(paths.map(describeFile))));
  }
  return files.filter(({ signature }) => signature);
}

export const isReadableDirectory = path =>
  fs.opendir(path).then(
    directory => directory.close().then(() => true),
    () => false,
  );

/** The source for a path as the user typed or pasted it, which may be quoted or start with "~". */
export async function describeDirectory(pathText) {
  const typedPath = pathText.replace(/^(["'])(.*)\1$/, '$2').replace(/^~(?=$|[\\/])/, homedir);
  if (!isAbsolute(typedPath) || !(await isReadableDirectory(typedPath))) {
    const message = `path "${typedPath}" is not the absolute path of a readable directory`;
    throw new LapwingError('directory_not_found', message);
  }
  const path = await fs.realpath(typedPath);
  // Refuses a directory with too many entries.
  await listActivityFiles(path);
  return { id: `directory:${path}`, kind: 'directory', name: basename(path) || path, path };
}

import fs from 'node:fs/promises';
import { homedir } from 'node:os';
import { basename, isAbsolute } from 'node:path';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { listActivityFiles } from './listActivityFiles.js';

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

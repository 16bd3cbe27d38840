import { createHash } from 'node:crypto';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../../..');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'desktop/dist');
const BUILD_SCRIPT_PATH = join(PROJECT_DIRECTORY, 'desktop/src/window/build.js');
const SOURCE_DIRECTORIES = [
  'app/src',
  'app/map/page',
  'desktop/src',
  'packages/core/src/runtime',
  'packages/shared/src',
];
const SOURCE_FILES = ['package-lock.json', 'app/config.json', 'app/package.json'];

function computeFingerprint() {
  const directoryPaths = SOURCE_DIRECTORIES.flatMap(directory =>
    fs
      .readdirSync(join(PROJECT_DIRECTORY, directory), { recursive: true })
      .map(path => join(directory, path)),
  );
  const hash = createHash('sha256');
  for (const path of [...SOURCE_FILES, ...directoryPaths]) {
    hash.update(`${path}:${fs.statSync(join(PROJECT_DIRECTORY, path)).mtimeMs}`);
  }
  return hash.digest('hex').slice(0, 16);
}

const deleteDirectory = path => fs.rmSync(path, { recursive: true, force: true });

/** Resolves the directory of the window's build, which is made only after a source has changed. */
export async function buildWindow() {
  const fingerprint = computeFingerprint();
  const windowDirectory = join(OUTPUT_DIRECTORY, fingerprint);
  if (fs.existsSync(windowDirectory)) return windowDirectory;

  // The bundler runs in its own process, so that the host does not keep its memory.
  const partialDirectory = `${windowDirectory}-${process.pid}`;
  await promisify(execFile)(process.execPath, [BUILD_SCRIPT_PATH, partialDirectory], {
    env: { ...process.env, NODE_ENV: 'production' },
  });
  // Another process may have built the same sources meanwhile.
  if (fs.existsSync(windowDirectory)) deleteDirectory(partialDirectory);
  else fs.renameSync(partialDirectory, windowDirectory);

  for (const name of fs.readdirSync(OUTPUT_DIRECTORY)) {
    if (!name.startsWith(fingerprint)) deleteDirectory(join(OUTPUT_DIRECTORY, name));
  }
  return windowDirectory;
}

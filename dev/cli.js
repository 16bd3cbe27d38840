// Node takes longer to load the 700 modules of cli/main.js than to run most commands, so they are
// bundled, and the bundle is reused until one of them changes.
import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

const SOURCE_PATH = join(import.meta.dirname, 'cli/main.js');
const OUTPUT_DIRECTORY = join(import.meta.dirname, 'build/cli');
const BUNDLE_PATH = join(OUTPUT_DIRECTORY, 'main.js');
const MANIFEST_PATH = join(OUTPUT_DIRECTORY, 'sources.json');
const READ_ONLY_ERROR_CODES = ['EACCES', 'EPERM', 'EROFS'];

const getChangeTimeMs = path => statSync(path, { throwIfNoEntry: false })?.mtimeMs;

function isBundleCurrent() {
  if (!existsSync(MANIFEST_PATH) || !existsSync(BUNDLE_PATH)) return false;
  const timesByPath = JSON.parse(readFileSync(MANIFEST_PATH));
  const paths = [import.meta.filename, ...Object.keys(timesByPath)];
  return paths.every(path => getChangeTimeMs(path) === timesByPath[path]);
}

// Another command may be reading `path`.
function writeAtomically(path, text) {
  writeFileSync(`${path}.${process.pid}`, text);
  renameSync(`${path}.${process.pid}`, path);
}

async function buildBundle() {
  const { rolldown } = await import('rolldown');
  const bundle = await rolldown({
    input: SOURCE_PATH,
    platform: 'node',
    external: 'better-sqlite3',
  });
  const [{ code }] = (await bundle.generate({ codeSplitting: false, comments: false })).output;
  const paths = [import.meta.filename, ...(await bundle.watchFiles)];
  await bundle.close();
  const timesByPath = Object.fromEntries(paths.map(path => [path, getChangeTimeMs(path)]));
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeAtomically(BUNDLE_PATH, code);
  writeAtomically(MANIFEST_PATH, JSON.stringify(timesByPath));
}

async function resolveEntryPath() {
  try {
    if (!isBundleCurrent()) await buildBundle();
    return BUNDLE_PATH;
  } catch (error) {
    if (READ_ONLY_ERROR_CODES.includes(error.code)) return SOURCE_PATH;
    throw error;
  }
}

await import(pathToFileURL(await resolveEntryPath()));

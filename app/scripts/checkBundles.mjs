// Builds and compiles the release bundle of each platform.
import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findDevelopmentSources } from './findDevelopmentSources.mjs';

const PLATFORMS = ['ios', 'android'];
const APP_DIRECTORY = path.dirname(import.meta.dirname);
const HERMESC_PATHS = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

const reactNativeManifestPath = createRequire(import.meta.url).resolve('react-native/package.json');

/** Resolves a file of react-native or of one of its dependencies. */
function resolvePackageFile(packageName, filePath) {
  const manifestPath = createRequire(reactNativeManifestPath).resolve(
    `${packageName}/package.json`,
  );
  return path.join(path.dirname(manifestPath), filePath);
}

const runCommand = (command, ...args) => promisify(execFile)(command, args, { cwd: APP_DIRECTORY });

const buildBundle = (platform, bundlePath) =>
  runCommand(
    process.execPath,
    // Babel's syntax trees are short-lived, so a larger young generation saves collection time.
    '--max-semi-space-size=128',
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--max-workers=${Math.ceil(availableParallelism() / PLATFORMS.length)}`,
    '--dev=false',
    '--minify=false',
  );

async function assertNoDevelopmentSources(bundlePath) {
  const { sources } = JSON.parse(await fs.readFile(`${bundlePath}.map`, 'utf8'));
  const developmentSources = findDevelopmentSources(sources, path.dirname(APP_DIRECTORY));
  if (developmentSources.length > 0) {
    throw new Error(`the bundle contains development code:\n${developmentSources.join('\n')}`);
  }
}

// Optimization takes most of the compiler's time and reports no further errors.
function compileBundle(bundlePath) {
  const hermescPath = resolvePackageFile('hermes-compiler', HERMESC_PATHS[process.platform]);
  return runCommand(hermescPath, '-O0', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath);
}

async function checkPlatform(platform) {
  const bundlePath = path.join(APP_DIRECTORY, 'build', platform, 'main.js');
  try {
    await buildBundle(platform, bundlePath);
    await assertNoDevelopmentSources(bundlePath);
    await compileBundle(bundlePath);
    console.log(`${platform}: the release bundle compiles and contains no development code`);
  } catch (error) {
    console.error(`${platform}: ${error.message}`);
    process.exitCode = 1;
  }
}

await Promise.all(PLATFORMS.map(checkPlatform));

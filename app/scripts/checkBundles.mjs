// Builds and compiles the release bundle of each platform.
import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { loadConfig, mergeConfig, runBuild } from 'metro';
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

// As in `react-native bundle --dev=false`.
process.env.NODE_ENV = 'production';

const metroConfig = mergeConfig(await loadConfig({ cwd: APP_DIRECTORY }), {
  transformerPath: path.join(import.meta.dirname, 'sharedTransformer.js'),
  // With one worker, Metro transforms in this process.
  maxWorkers: 1,
  reporter: { update() {} },
});

const buildBundle = platform =>
  runBuild(metroConfig, {
    platform,
    entry: 'index.js',
    dev: false,
    minify: false,
    sourceMap: true,
    sourceMapUrl: 'main.js.map',
  });

function assertNoDevelopmentSources(sourceMap) {
  const { sources } = JSON.parse(sourceMap);
  const developmentSources = findDevelopmentSources(sources, path.dirname(APP_DIRECTORY));
  if (developmentSources.length > 0) {
    throw new Error(`the bundle contains development code:\n${developmentSources.join('\n')}`);
  }
}

// Optimization takes most of the compiler's time and reports no further errors.
function compileBundle(bundlePath) {
  const hermescPath = resolvePackageFile('hermes-compiler', HERMESC_PATHS[process.platform]);
  return promisify(execFile)(hermescPath, [
    '-O0',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
}

async function checkPlatform(platform) {
  const bundlePath = path.join(APP_DIRECTORY, 'build', platform, 'main.js');
  try {
    const { code, map } = await buildBundle(platform);
    assertNoDevelopmentSources(map);
    await fs.mkdir(path.dirname(bundlePath), { recursive: true });
    await fs.writeFile(bundlePath, code);
    await compileBundle(bundlePath);
    console.log(`${platform}: the release bundle compiles and contains no development code`);
  } catch (error) {
    console.error(`${platform}: ${error.message}`);
    process.exitCode = 1;
  }
}

for (const platform of PLATFORMS) await checkPlatform(platform);

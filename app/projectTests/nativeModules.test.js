// Runs the two steps of a native build that need no SDK: autolinking and codegen.
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { promisify } from 'node:util';
import { createTemporaryDirectory } from '@lapwing/test/support/startTestHost.js';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  APP_MANIFEST,
  IOS_MODULE_NAMES,
  NATIVE_MODULE_NAMES,
  listFiles,
  readAppFile,
  resolveAppPath,
} from './projectFiles.js';

const SINGLE_PLATFORMS_BY_PACKAGE = {
  '@kingstinct/react-native-healthkit': ['ios'],
  '@react-native-healthkit/core': ['ios'],
  'react-native-health-connect': ['android'],
};

const resolvePackagePath = name => resolveAppPath('../node_modules', name);
const runCli = (...args) =>
  promisify(execFile)(process.execPath, [resolvePackagePath('react-native/cli.js'), ...args], {
    cwd: resolveAppPath(),
  });
const listMatches = (text, pattern) => Array.from(text.matchAll(pattern), ([, match]) => match);

const hasNativeCode = name =>
  name !== 'react-native' &&
  [resolveAppPath('node_modules', name), resolvePackagePath(name)]
    .filter(fs.existsSync)
    .flatMap(directory => fs.readdirSync(directory))
    .some(fileName => /^android$|\.podspec$/.test(fileName));

it('autolinks every dependency that has native code', async () => {
  const { stdout, stderr } = await runCli('config');
  const { dependencies, project } = JSON.parse(stdout);
  const names = Object.keys(APP_MANIFEST.dependencies).filter(hasNativeCode);
  const listLinkedPlatforms = name =>
    ['android', 'ios'].filter(platform => dependencies[name]?.platforms[platform]);

  expect(stderr).toBe('');
  expect(names).toEqual(Object.keys(dependencies));
  expect(names.map(name => [name, listLinkedPlatforms(name)])).toEqual(
    names.map(name => [name, SINGLE_PLATFORMS_BY_PACKAGE[name] ?? ['android', 'ios']]),
  );
  expect(project).toMatchObject({
    android: { applicationId: 'app.lapwing', mainActivity: '.MainActivity' },
    ios: { xcodeProject: { name: expect.stringMatching(/^Lapwing\./) } },
  });
});

describe('codegen', () => {
  let outputDirectory;
  const readGeneratedFile = fileName =>
    readAppFile(listFiles(outputDirectory).find(filePath => filePath.endsWith(fileName)));

  beforeAll(async () => {
    outputDirectory = await createTemporaryDirectory();
    await runCli('codegen', '--platform=all', `--outputPath=${outputDirectory}`);
    return () => fs.rmSync(outputDirectory, { recursive: true });
  });

  it.each(NATIVE_MODULE_NAMES)('declares only methods that the Kotlin of %s has', moduleName => {
    const [kotlinPath] = listFiles('android/app/src', new RegExp(`${moduleName}Module\\.kt$`));
    // Both become `purchase(string,string,promise)`.
    const listSignatures = (source, pattern, parameterNamePattern) =>
      listMatches(source, pattern).map(signature =>
        signature
          .replace(parameterNamePattern, '')
          .replace(/\s|,\s*(?=\))/g, '')
          .toLowerCase(),
      );
    const javaSource = readGeneratedFile(`Native${moduleName}Spec.java`);
    const declared = listSignatures(javaSource, /abstract \w+ (\w+\(.*\));/g, / \w+(?=[,)])/g);

    expect(declared).not.toEqual([]);
    expect(
      listSignatures(readAppFile(kotlinPath), /override fun (\w+\([^)]*\))/g, /\w+:/g),
    ).toEqual(expect.arrayContaining(declared));
  });

  it.each(IOS_MODULE_NAMES)('declares only methods that the Objective-C of %s has', moduleName => {
    const listSignatures = source =>
      listMatches(source, /^(- \([^;{]+)/gm).map(signature => signature.replace(/\s/g, ''));
    const [protocol] = readGeneratedFile('LapwingSpecs/LapwingSpecs.h').match(
      new RegExp(`@protocol Native${moduleName}Spec .+?@end`, 's'),
    );
    const declared = listSignatures(protocol);

    expect(declared).not.toEqual([]);
    expect(listSignatures(readAppFile(`ios/Lapwing/Modules/${moduleName}Module.mm`))).toEqual(
      expect.arrayContaining(declared),
    );
    expect(readGeneratedFile('RCTModuleProviders.mm')).toContain(`@"${moduleName}Module"`);
  });
});

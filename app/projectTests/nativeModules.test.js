import { expect, it } from 'vitest';
import { NATIVE_MODULE_NAMES, listFiles, readAppFile } from './projectFiles.js';

const listMatches = (filePath, pattern) =>
  Array.from(readAppFile(filePath).matchAll(pattern), ([, name]) => name);

it.each(NATIVE_MODULE_NAMES)('implements every method of %s on both systems', moduleName => {
  const methodNames = listMatches(`src/native/specs/Native${moduleName}.js`, /\+(\w+): \(/g);
  const [kotlinPath] = listFiles('android/app/src', new RegExp(`${moduleName}Module\\.kt$`));
  const objectiveCPath = `ios/Lapwing/Modules/${moduleName}Module.mm`;

  expect(methodNames).not.toEqual([]);
  expect(listMatches(kotlinPath, /override fun (\w+)/g)).toEqual(
    expect.arrayContaining(methodNames),
  );
  expect(listMatches(objectiveCPath, /^- \(.+?\)(\w+)/gm)).toEqual(
    expect.arrayContaining(methodNames),
  );
});

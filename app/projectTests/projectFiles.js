import fs from 'node:fs';
import path from 'node:path';
import { fonts } from '../src/theme/tokens.js';

export const resolveAppPath = (...segments) => path.resolve(import.meta.dirname, '..', ...segments);
export const readAppFile = (...segments) => fs.readFileSync(resolveAppPath(...segments), 'utf8');

/** Returns the absolute paths under `directory` that match `pattern`, sorted. */
export const listFiles = (directory, pattern = /./) =>
  fs
    .readdirSync(resolveAppPath(directory), { recursive: true })
    .filter(filePath => pattern.test(filePath))
    .map(filePath => resolveAppPath(directory, filePath))
    .sort();

export const APP_MANIFEST = JSON.parse(readAppFile('package.json'));

export const NATIVE_MODULE_NAMES = listFiles('src/native/specs').map(
  filePath => /<Spec>\(\s*'(\w+)'/.exec(readAppFile(filePath))[1],
);

// Codegen leaves a module with this suffix out of the iOS project.
export const IOS_MODULE_NAMES = NATIVE_MODULE_NAMES.filter(name => !name.endsWith('Android'));

export const FONT_FILE_NAMES = Object.values(fonts).map(family => `${family}.ttf`);

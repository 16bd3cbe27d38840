// The files of each format, saved with dev/writeFormatFixtures.js.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { createTestDirectory } from './connectTestHost.js';

const FIXTURE_DIRECTORY = join(import.meta.dirname, '../fixtures/formats');

export const RELEASED_FORMATS = readdirSync(FIXTURE_DIRECTORY);

export const readReleasedFile = (formatName, fileName) =>
  readFileSync(join(FIXTURE_DIRECTORY, formatName, fileName));

/** Resolves the path of a database with `gzipBytes`, which lasts until the test ends. */
export async function unpackDatabase(gzipBytes) {
  const path = join(await createTestDirectory(), 'lapwing.db');
  writeFileSync(path, gunzipSync(gzipBytes));
  return path;
}

export const copyReleasedDatabase = formatName =>
  unpackDatabase(readReleasedFile(formatName, 'lapwing.db.gz'));

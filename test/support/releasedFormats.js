// The files that each release has saved with dev/writeFormatFixtures.js.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { createTestDirectory } from './connectTestHost.js';

const FIXTURE_DIRECTORY = join(import.meta.dirname, '../fixtures/formats');

export const RELEASES = readdirSync(FIXTURE_DIRECTORY);

export const readReleasedFile = (release, fileName) =>
  readFileSync(join(FIXTURE_DIRECTORY, release, fileName));

/** Resolves the path of a copy of the release's database, which lasts until the test ends. */
export async function copyReleasedDatabase(release) {
  const path = join(await createTestDirectory(), 'lapwing.db');
  writeFileSync(path, gunzipSync(readReleasedFile(release, 'lapwing.db.gz')));
  return path;
}

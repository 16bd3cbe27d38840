import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import writeFileAtomic from 'write-file-atomic';
import { OWNER_ONLY_FILE_MODE } from '../adapters/fileModes.js';

// Other users can read a browser's command line, so the token reaches it through this redirect.
const getLaunchPath = dataDirectory => join(dataDirectory, 'open-lapwing.html');

export const writeLaunchFile = (dataDirectory, url) =>
  writeFileAtomic(
    getLaunchPath(dataDirectory),
    `<!doctype html><title>Lapwing</title><meta http-equiv="refresh" content="0; url=${url}">\n`,
    { mode: OWNER_ONLY_FILE_MODE },
  );

export const deleteLaunchFile = dataDirectory =>
  rmSync(getLaunchPath(dataDirectory), { force: true });

/** The `file:` URL that opens the running host's window, or null while that host is starting. */
export function findLaunchUrl(dataDirectory) {
  const path = getLaunchPath(dataDirectory);
  return existsSync(path) ? pathToFileURL(path).href : null;
}

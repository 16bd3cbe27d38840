import { existsSync, rmSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import writeFileAtomic from 'write-file-atomic';
import { OWNER_ONLY_FILE_MODE } from '../adapters/fileModes.js';

const BROWSER_START_TIMEOUT_MS = 15_000;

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

/**
 * The `file:` URL that opens the running host's window, or null while that host starts or stops. It
 * touches the file, which tells the host to wait for the window.
 */
export function requestLaunchUrl(dataDirectory) {
  const path = getLaunchPath(dataDirectory);
  if (!existsSync(path)) return null;
  utimesSync(path, new Date(), new Date());
  return pathToFileURL(path).href;
}

export function isWindowExpected(dataDirectory) {
  const stats = statSync(getLaunchPath(dataDirectory), { throwIfNoEntry: false });
  return Math.abs(Date.now() - stats?.mtimeMs) < BROWSER_START_TIMEOUT_MS;
}

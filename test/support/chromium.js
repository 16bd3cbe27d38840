import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(executableNames) {
  const candidates = executableNames.flatMap(name =>
    process.env.PATH.split(path.delimiter).map(directory => path.join(directory, name)),
  );
  const executablePath = candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable.');
  return executablePath;
}

/** Returns Playwright's launch options for the installed Chromium. */
export function getChromiumLaunchOptions(preferredNames = []) {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? findChromium([...preferredNames, ...EXECUTABLE_NAMES]),
    // Without a UTF-8 locale, Chromium on Linux loses a dropped file whose name is not ASCII.
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  };
}

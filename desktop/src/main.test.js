import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { createTestDirectory } from '@lapwing/test/support/connectTestHost.js';
import { expect, it, onTestFinished } from 'vitest';

const POLL_OPTIONS = { timeout: 100_000 };

it.skipIf(process.platform === 'win32')(
  'opens the running host on a second start, and a new host after a crash',
  async () => {
    const directory = await createTestDirectory();
    const browserPath = join(directory, 'browser');
    const launchPath = join(directory, 'open-lapwing.html');
    await fs.writeFile(browserPath, '#!/bin/sh\necho "$1" >> "$0.log"\n', { mode: 0o700 });
    const env = { ...process.env, LAPWING_DATA_DIRECTORY: directory, CHROMIUM_PATH: browserPath };
    let expectedLog = '';

    async function startApp() {
      const child = spawn(process.execPath, [join(import.meta.dirname, 'main.js')], { env });
      const exitPromise = once(child, 'exit');
      onTestFinished(() => child.kill('SIGKILL'));
      expectedLog += `--app=file://${launchPath}\n`;
      await expect
        .poll(() => fs.readFile(`${browserPath}.log`, 'utf8'), POLL_OPTIONS)
        .toBe(expectedLog);
      const [url] = (await fs.readFile(launchPath, 'utf8')).match(/http:[^"]+/);
      return { child, exitPromise, url };
    }

    const first = await startApp();
    const second = await startApp();
    expect(await second.exitPromise).toEqual([0, null]);
    expect(second.url).toBe(first.url);

    first.child.kill('SIGKILL');
    await first.exitPromise;
    const third = await startApp();
    expect(await (await fetch(third.url)).text()).toContain('<title>Lapwing</title>');
    third.child.kill('SIGINT');
    expect(await third.exitPromise).toEqual([0, null]);
  },
);

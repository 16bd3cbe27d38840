import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getChromePath } from 'chrome-launcher';
import open from 'open';

async function openAppWindow(url, chromiumPath = getChromePath()) {
  const browser = spawn(chromiumPath, [`--app=${url}`, '--window-size=1440,900'], {
    detached: true,
    stdio: 'ignore',
  });
  await once(browser, 'spawn');
  browser.unref();
}

/** Opens `url` in a Chromium app window or, where there is no Chromium, in the default browser. */
export const openWindow = (url, chromiumPath) =>
  openAppWindow(url, chromiumPath).catch(() => open(url));

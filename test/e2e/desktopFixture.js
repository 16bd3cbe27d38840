import { buildWindow } from '@lapwing/desktop/host/buildWindow.js';
import {
  createTemporaryDirectory,
  deleteDirectory,
  startTestHost,
} from '../support/startTestHost.js';
import { test as baseTest, recordConsoleProblems } from './fixtures.js';
import { DESKTOP_VIEWPORT, openDesktopWindow } from './pages/desktopPage.js';

/**
 * `desktop` is a real host on an empty library, with its window in `desktop.page`, beside the phone's
 * `page`. `desktop.services` are the host's, and `startHost` after `stopHost` is a restart.
 */
export const test = baseTest.extend({
  // Further options for startHost.
  hostOptions: [{}, { option: true }],

  async desktop({ browser, hostOptions, pageProblems, expectedConsolePattern }, provide) {
    const options = {
      ...hostOptions,
      dataDirectory: await createTemporaryDirectory(),
      windowDirectory: await buildWindow(),
    };
    const context = await browser.newContext({ viewport: DESKTOP_VIEWPORT });
    recordConsoleProblems(context, pageProblems, expectedConsolePattern);
    const desktop = {
      page: await context.newPage(),
      dataDirectory: options.dataDirectory,
      async startHost() {
        const { url, services, close } = await startTestHost(options);
        Object.assign(desktop, { url, services, stopHost: close });
        await openDesktopWindow(desktop.page, url);
      },
    };
    await desktop.startHost();
    await provide(desktop);
    await context.close();
    await desktop.stopHost();
    await deleteDirectory(options.dataDirectory);
  },
});

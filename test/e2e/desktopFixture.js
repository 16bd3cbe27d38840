import { buildWindow } from '@lapwing/desktop/host/buildWindow.js';
import {
  createTemporaryDirectory,
  deleteDirectory,
  startTestHost,
} from '../support/startTestHost.js';
import { test as baseTest } from './fixtures.js';
import { createDesktopPage, openDesktopWindow } from './pages/desktopPage.js';

/**
 * `desktop` is a real host on an empty library, with its window in `desktop.page`, beside the phone's
 * `page`. `desktop.services` are the host's, and `startHost` after `stopHost` is a restart.
 */
export const test = baseTest.extend({
  // Further options for startHost.
  hostOptions: [{}, { option: true }],

  async desktop({ context, page: phonePage, hostOptions }, provide) {
    const options = {
      ...hostOptions,
      dataDirectory: await createTemporaryDirectory(),
      windowDirectory: await buildWindow(),
    };
    const desktop = {
      page: await createDesktopPage(phonePage),
      dataDirectory: options.dataDirectory,
      async startHost() {
        const { url, services, close } = await startTestHost(options);
        Object.assign(desktop, { url, services, stopHost: close });
        await openDesktopWindow(desktop.page, url);
      },
    };
    await desktop.startHost();
    await provide(desktop);
    // A window, or a phone that is syncing, would log the loss of the host.
    await phonePage.goto('about:blank');
    for (const page of context.pages().slice(1)) await page.close();
    await desktop.stopHost();
    await deleteDirectory(options.dataDirectory);
  },
});

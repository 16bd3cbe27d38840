import { test as baseTest, expect } from '@playwright/test';
import { pick } from 'es-toolkit';

export { expect };

/** Runs in the page. Without a GPU, spinners and the phone frame's outline are costly to composite. */
function simplifyRendering() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    [role='progressbar'] * { animation: none !important; }
    body > div { border-radius: 0 !important; box-shadow: none !important; }`);
  document.adoptedStyleSheets.push(styleSheet);
}

/**
 * Gives each test a new browser context, which `page.clock` and context options in `test.use` need.
 * Fails a test on a console error or warning, an uncaught error or a request to another origin.
 */
export const isolatedTest = baseTest.extend({
  // A RegExp for the console messages that a test provokes on purpose; set it with `test.use`.
  expectedConsolePattern: [null, { option: true }],

  // Only `test` uses it. Declared here, it lets both kinds of test run in one worker.
  workerContext: [
    async ({ playwright }, provide, { project }) => {
      // In an incognito context, each read and write of the database would cross processes.
      const context = await playwright.chromium.launchPersistentContext(
        '',
        pick(project.use, ['baseURL', 'viewport', 'deviceScaleFactor', 'locale', 'timezoneId']),
      );
      context.setDefaultTimeout(project.use.actionTimeout);
      await context.addInitScript(simplifyRendering);
      await provide(context);
      await context.close();
    },
    { scope: 'worker' },
  ],

  pageProblems: [
    async ({ context, page, baseURL, expectedConsolePattern }, runTest) => {
      const problems = [];
      context.on('console', message => {
        const text = message.text();
        if (['error', 'warning'].includes(message.type()) && !expectedConsolePattern?.test(text))
          problems.push(`console.${message.type()}: ${text}`);
      });
      context.on('weberror', webError => problems.push(`uncaught: ${webError.error().stack}`));
      page.on('request', request => {
        const { protocol, origin, href } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== new URL(baseURL).origin)
          problems.push(`foreign request: ${href}`);
      });
      await runTest();
      context.removeAllListeners('console').removeAllListeners('weberror');
      page.removeAllListeners('request');
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

/**
 * As `isolatedTest`, but a worker's tests share one tab, whose site data is cleared for each. The tab
 * keeps its compiled code and fonts, so the app starts in a quarter of the CPU time.
 */
export const test = isolatedTest.extend({
  context: ({ workerContext }, provide) => provide(workerContext),

  async page({ context, baseURL, viewport }, provide) {
    const [page] = context.pages();
    const session = await context.newCDPSession(page);
    const { origin } = new URL(baseURL);
    await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    await session.detach();
    await page.setViewportSize(viewport);
    await provide(page);
    await page.goto('about:blank');
  },
});

import { test as baseTest, expect } from '@playwright/test';

export { expect };

export function recordConsoleProblems(context, problems, expectedConsolePattern) {
  context.on('console', message => {
    const text = message.text();
    if (['error', 'warning'].includes(message.type()) && !expectedConsolePattern?.test(text))
      problems.push(`console.${message.type()}: ${text}`);
  });
  context.on('weberror', webError => problems.push(`uncaught: ${webError.error().stack}`));
}

/** Fails a test on a console error or warning, an uncaught error or a request to another origin. */
export const test = baseTest.extend({
  // A RegExp for the console messages that a test provokes on purpose; set it with `test.use`.
  expectedConsolePattern: [null, { option: true }],

  pageProblems: [
    async ({ context, baseURL, expectedConsolePattern }, runTest) => {
      const problems = [];
      recordConsoleProblems(context, problems, expectedConsolePattern);
      context.on('request', request => {
        const { protocol, origin, href } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== new URL(baseURL).origin)
          problems.push(`foreign request: ${href}`);
      });
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

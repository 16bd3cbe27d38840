import { describe, expect, it } from 'vitest';

/**
 * Runs `contract` in Vitest against a new subject for each case. A contract maps titles to
 * `(subject, expect)` functions and imports no test runner, so Playwright can run it too.
 */
export function describeContract(subjectName, contract, createSubject) {
  describe(subjectName, () => {
    it.each(Object.entries(contract))('%s', async (_title, runCase) => {
      await runCase(await createSubject(), expect);
    });
  });
}

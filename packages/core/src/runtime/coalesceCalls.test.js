import { Mutex } from 'async-mutex';
import { expect, test, vi } from 'vitest';
import { coalesceCalls } from './coalesceCalls.js';

test('the calls during a run share one further run, even if the first one fails', async () => {
  const laterRuns = [];
  const operation = vi.fn().mockImplementationOnce(() => {
    laterRuns.push(requestRun(), requestRun());
    throw new Error('first run failed');
  });
  const requestRun = coalesceCalls(new Mutex(), operation);

  await expect(requestRun()).rejects.toThrow('first run failed');
  await Promise.all(laterRuns);

  expect(operation).toHaveBeenCalledTimes(2);
});

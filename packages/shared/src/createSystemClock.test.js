import { clockContract } from '@lapwing/test/contracts/clockContract.js';
import { describeContract } from '@lapwing/test/contracts/describeContract.js';
import { vi } from 'vitest';
import { createSystemClock } from './createSystemClock.js';

describeContract('system clock', clockContract, () => {
  vi.useFakeTimers().stubEnv('TZ', 'Europe/London');
  return {
    clock: createSystemClock(() => performance.now()),
    advanceTime: vi.advanceTimersByTime,
    setTimeMs: vi.setSystemTime,
  };
});

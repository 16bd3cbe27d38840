import { createFakeBaseAdapters } from '@lapwing/test/fakes/createFakeBaseAdapters.js';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTimeSlicer, followAppState } from './createTimeSlicer.js';

it('waits for a timer only while the app is in the foreground', async () => {
  vi.useFakeTimers();
  const { appStateMonitor } = createFakeBaseAdapters();
  onTestFinished(followAppState(appStateMonitor));
  const yieldIfDue = createTimeSlicer(0);
  const pendingYield = yieldIfDue();
  expect(vi.getTimerCount()).toBe(1);

  appStateMonitor.setForeground(false);
  await pendingYield;
  await yieldIfDue();
  expect(vi.getTimerCount()).toBe(1);
});

import { setImmediate as waitForPendingWork } from 'node:timers/promises';

/** Resolves once the `health` service has no check running or queued. */
export async function waitForHealthCheck(health) {
  while ((await health.getStatus()).isChecking) await waitForPendingWork();
}

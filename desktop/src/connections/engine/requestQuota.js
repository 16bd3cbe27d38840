import { readLocalValue, writeLocalValue } from '@lapwing/core/repositories/localState.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { Mutex } from 'async-mutex';

/**
 * Returns `reserveRequest()`, which counts a request against the connector's `quotas`, or rejects if
 * it would exceed one. The count outlives a restart and a new sign-in, as the service's own does.
 */
export function createRequestQuota({ database, clock }, { id, quotas = [] }) {
  const key = `connection.${id}.requestTimes`;
  const mutex = new Mutex();

  async function reserveRequest() {
    const nowMs = clock.getTimeMs();
    // A time in the future is from before the clock was set back.
    const timesMs = ((await readLocalValue(database, key)) ?? []).filter(timeMs => timeMs <= nowMs);
    const retryAtMs = Math.max(
      ...quotas.map(
        ({ requestCount, periodMs }) => (timesMs.at(-requestCount) ?? -Infinity) + periodMs,
      ),
    );
    if (retryAtMs > nowMs) {
      const details = { retryAtMs };
      throw new LapwingError('service_rate_limited', `the quota of ${id} is used up`, { details });
    }
    const keptCount = Math.max(...quotas.map(({ requestCount }) => requestCount));
    await writeLocalValue(database, key, [...timesMs, nowMs].slice(-keptCount));
  }

  return async () => quotas.length > 0 && mutex.runExclusive(reserveRequest);
}

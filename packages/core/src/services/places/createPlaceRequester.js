import { SECONDS_PER_DAY, SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { once } from 'es-toolkit/function';
import { readLocalValue, writeLocalValue } from '../../repositories/localState.js';

const RETRY_TIME_KEY = 'placeRetryTimeMs';
const DEFAULT_RETRY_DELAY_S = 10 * SECONDS_PER_MINUTE;
const MIN_RETRY_DELAY_S = 1;
const MAX_RETRY_DELAY_S = SECONDS_PER_DAY;

/**
 * Returns `requestPlace(position, suspendWorker)`, which resolves `{place}`. Offline or after a
 * failure it suspends the worker and resolves null; `resumeWorker` is called when a retry is due.
 */
export function createPlaceRequester(
  { placeLookup, networkMonitor, database, clock, lifecycle, reportError },
  resumeWorker,
) {
  let retryTimer = null;
  let isRetryAfterPending = false;

  // The desktop's adapter reads the gazetteer in process.
  const isReachable = () => placeLookup.worksOffline || networkMonitor.getStatus().isConnected;

  function resumeIfAllowed() {
    if (isReachable() && !isRetryAfterPending) resumeWorker();
  }

  function scheduleRetry(retryAfterS = null) {
    const delayS = Math.max(MIN_RETRY_DELAY_S, retryAfterS ?? DEFAULT_RETRY_DELAY_S);
    const handleTimeout = () => {
      isRetryAfterPending = false;
      resumeIfAllowed();
    };
    isRetryAfterPending = retryAfterS !== null;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(handleTimeout, Math.min(delayS, MAX_RETRY_DELAY_S) * 1000);
  }

  async function handleFailure(retryAfterS) {
    scheduleRetry(retryAfterS);
    if (!retryAfterS) return;
    const delayMs = Math.min(retryAfterS, MAX_RETRY_DELAY_S) * 1000;
    await writeLocalValue(database, RETRY_TIME_KEY, clock.getTimeMs() + delayMs);
  }

  // A stored time beyond MAX_RETRY_DELAY_S means that the clock has been set back.
  const restoreRetry = once(async () => {
    const delayS = ((await readLocalValue(database, RETRY_TIME_KEY)) - clock.getTimeMs()) / 1000;
    if (delayS > 0 && delayS <= MAX_RETRY_DELAY_S && !lifecycle.isStopped()) scheduleRetry(delayS);
  });

  lifecycle.onStop(networkMonitor.subscribe(resumeIfAllowed));
  lifecycle.onStop(() => clearTimeout(retryTimer));

  return async function requestPlace(position, suspendWorker) {
    await restoreRetry();
    const initialStatus = networkMonitor.getStatus();
    if (!isReachable() || isRetryAfterPending || lifecycle.isStopped()) {
      suspendWorker();
      return null;
    }
    try {
      return { place: await placeLookup.findPlace(position) };
    } catch (error) {
      suspendWorker();
      if (error.code !== 'place_unavailable') reportError(error);
      if (!lifecycle.isStopped()) await handleFailure(error.details?.retryAfterS);
      // A network that returned during the request sends no further event.
      if (networkMonitor.getStatus() !== initialStatus) resumeIfAllowed();
      return null;
    }
  };
}

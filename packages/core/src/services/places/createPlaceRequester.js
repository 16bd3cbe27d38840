import { SECONDS_PER_DAY, SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';

const DEFAULT_RETRY_DELAY_S = 10 * SECONDS_PER_MINUTE;
const MIN_RETRY_DELAY_S = 1;
const MAX_RETRY_DELAY_S = SECONDS_PER_DAY;

/**
 * Returns `requestPlace(position, suspendWorker)`, which resolves `{place}`. Offline or after a
 * failure it suspends the worker and resolves null; `resumeWorker` is called when a retry is due.
 */
export function createPlaceRequester({ adapters, lifecycle, reportError }, resumeWorker) {
  const { placeLookup, networkMonitor } = adapters;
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

  lifecycle.onStop(networkMonitor.subscribe(resumeIfAllowed));
  lifecycle.onStop(() => clearTimeout(retryTimer));

  return async function requestPlace(position, suspendWorker) {
    const initialStatus = networkMonitor.getStatus();
    if (!isReachable() || lifecycle.isStopped()) {
      suspendWorker();
      return null;
    }
    try {
      return { place: await placeLookup.findPlace(position) };
    } catch (error) {
      suspendWorker();
      if (error.code !== 'place_unavailable') reportError(error);
      if (!lifecycle.isStopped()) scheduleRetry(error.details?.retryAfterS);
      // A network that returned during the request sends no further event.
      if (networkMonitor.getStatus() !== initialStatus) resumeIfAllowed();
      return null;
    }
  };
}

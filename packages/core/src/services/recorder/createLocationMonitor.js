import { classifyAccuracy, MIN_GAP_S } from '@lapwing/shared/recording/gps/gpsQuality.js';

const MAX_FIX_AGE_MS = MIN_GAP_S * 1000;

/** Keeps the location watch running while it is active and permitted, and knows why it is not. */
export function createLocationMonitor({ adapters, clock }, { onFix, onChange }) {
  const { locationProvider } = adapters;
  let access = null;
  let isActive = false;
  let stopWatch = null;
  let lastFix = null;
  let lastFixUptimeMs = -Infinity;
  let lastArrivalUptimeMs = -Infinity;

  const isRecent = uptimeMs => clock.getMonotonicTimeMs() - uptimeMs < MAX_FIX_AGE_MS;

  // A lone fix with an old timestamp comes from the system's cache and says nothing of the signal.
  function handleFix(fix) {
    const isCurrent =
      isRecent(lastArrivalUptimeMs) || clock.getTimeMs() - fix.timeMs < MAX_FIX_AGE_MS;
    lastArrivalUptimeMs = clock.getMonotonicTimeMs();
    if (isCurrent) {
      lastFix = fix;
      lastFixUptimeMs = lastArrivalUptimeMs;
    }
    onFix(fix);
  }

  // The watch stays open, because it delivers fixes again if location comes back by itself.
  function handleAccessChange(nextAccess) {
    access = nextAccess;
    onChange();
  }

  function restartWatch() {
    stopWatch?.();
    stopWatch = null;
    if (!isActive || access !== 'granted') return;
    stopWatch = locationProvider.watchPosition({
      onFix: handleFix,
      onAccessChange: handleAccessChange,
    });
  }

  function applyAccess(nextAccess) {
    if (nextAccess !== access) {
      access = nextAccess;
      restartWatch();
      onChange();
    }
    return access;
  }

  return {
    getAccess: () => access,
    refreshAccess: async () => applyAccess(await locationProvider.getAccess()),
    requestAccess: async () => applyAccess(await locationProvider.requestAccess()),
    openSettings: () => locationProvider.openSettings(access),

    setActive(nextIsActive) {
      if (nextIsActive === isActive) return;
      isActive = nextIsActive;
      restartWatch();
    },

    /** `quality` is 'off', 'searching', 'weak', 'fair' or 'strong'. */
    getStatus() {
      const position = lastFix && { lat: lastFix.lat, lon: lastFix.lon };
      const status = { access, position, accuracyM: null };
      if (access && access !== 'granted') return { ...status, quality: 'off' };
      if (!isRecent(lastFixUptimeMs)) return { ...status, quality: 'searching' };
      const { accuracyM } = lastFix;
      return { ...status, accuracyM, quality: classifyAccuracy(accuracyM) };
    },
  };
}

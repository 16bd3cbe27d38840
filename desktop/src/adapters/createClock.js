export function createClock() {
  return {
    getTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => performance.now(),
    getUtcOffsetS: timeMs => 0 - new Date(timeMs).getTimezoneOffset() * 60,
  };
}

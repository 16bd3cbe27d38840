export function createRecordFeature() {
  const clock = {
    getTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => performance.now(),
    getUtcOffsetS: timeMs => 0 - new Date(timeMs).getTimezoneOffset() * 60,
  };
  return { coreAdapters: { clock } };
}

const SLICE_DURATION_MS = 40;

/** Returns a function for long loops to await; it lets the UI run once a time slice is used up. */
export function createTimeSlicer() {
  let sliceStartMs = performance.now();
  return async function yieldIfDue() {
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) return;
    await new Promise(resolve => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  };
}

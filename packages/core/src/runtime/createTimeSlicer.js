const SLICE_DURATION_MS = 40;
// One step of a long track can itself take 30 ms without a JIT.
const STEP_SLICE_DURATION_MS = 10;
// A track of this size never waits for a timer, which Android stops in the background.
const MAX_UNSLICED_POINT_COUNT = 8192;

/** Returns a function for long loops to await; it lets the UI run once a time slice is used up. */
export function createTimeSlicer(sliceDurationMs = SLICE_DURATION_MS) {
  let sliceStartMs = performance.now();
  return async function yieldIfDue() {
    if (performance.now() - sliceStartMs < sliceDurationMs) return;
    await new Promise(resolve => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  };
}

/** Returns `runSteps(steps)`, which resolves the result of a generator that reads `pointCount` points. */
export function createStepRunner(pointCount) {
  const yieldIfDue = createTimeSlicer(STEP_SLICE_DURATION_MS);
  return async function runSteps(steps) {
    for (;;) {
      const { done, value } = steps.next();
      if (pointCount > MAX_UNSLICED_POINT_COUNT) await yieldIfDue();
      if (done) return value;
    }
  };
}

const SLICE_DURATION_MS = 40;
// One step of a long track can itself take 30 ms without a JIT.
const STEP_SLICE_DURATION_MS = 10;
const MAX_UNSLICED_POINT_COUNT = 8192;

// Android stops timers in the background, where nothing is drawn either. There is one JavaScript
// thread, so this state belongs to the module.
let isBackground = false;
const pendingResolvers = new Set();

/** Until the returned function is called, no slicer waits while the app is in the background. */
export function followAppState(appStateMonitor) {
  function setForeground(isForeground) {
    isBackground = !isForeground;
    for (const resolve of pendingResolvers) resolve();
  }
  setForeground(appStateMonitor.isForeground());
  const unsubscribe = appStateMonitor.subscribe(setForeground);
  return () => {
    unsubscribe();
    setForeground(true);
  };
}

async function yieldToScreen() {
  let resolver;
  await new Promise(resolve => {
    pendingResolvers.add((resolver = resolve));
    setTimeout(resolve, 0);
  });
  pendingResolvers.delete(resolver);
}

/** Returns a function for long loops to await; it lets the UI run once a time slice is used up. */
export function createTimeSlicer(sliceDurationMs = SLICE_DURATION_MS) {
  let sliceStartMs = performance.now();
  return async function yieldIfDue() {
    if (isBackground || performance.now() - sliceStartMs < sliceDurationMs) return;
    await yieldToScreen();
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

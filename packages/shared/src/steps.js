// A pass over a long track takes tens of milliseconds without a JIT. A calculation of several passes is
// therefore a generator with a bare `yield` between them, at which the core can let the screen draw.

const STEP_POINT_COUNT = 32_768;

/** Returns a function that runs `generateSteps` to its end. Its `inSteps` is the generator function. */
export function defineSteps(generateSteps) {
  function runSteps(...args) {
    const steps = generateSteps(...args);
    for (;;) {
      const { done, value } = steps.next();
      if (done) return value;
    }
  }
  return Object.assign(runSteps, { inSteps: generateSteps });
}

/** Divides one pass into steps of `visitRange(startIndex, endIndex)`. Each end is exclusive. */
export function* visitInSteps(startIndex, endIndex, visitRange) {
  for (let index = startIndex; index < endIndex; index += STEP_POINT_COUNT) {
    visitRange(index, Math.min(endIndex, index + STEP_POINT_COUNT));
    yield;
  }
}

const NEARBY_COUNT = 16;

/** The index of the last of `xs` that is at most `x`, within `low`..`high`. */
export function findLastIndexUpTo(xs, x, low = 0, high = xs.length - 1) {
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (xs[middle] <= x) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** As findLastIndexUpTo, but never the last index, so that an interval starts there. */
export const findIntervalIndex = (xs, x, low) => findLastIndexUpTo(xs, x, low, xs.length - 2);

/** The value at `x` of the line through the ascending `xs` and `ys`, constant beyond its ends. */
export function interpolateValue(xs, ys, x) {
  const index = findIntervalIndex(xs, x);
  if (x <= xs[index]) return ys[index];
  if (x >= xs[index + 1]) return ys[index + 1];
  return ys[index] + ((ys[index + 1] - ys[index]) * (x - xs[index])) / (xs[index + 1] - xs[index]);
}

/**
 * Returns `getY(x)` of the line through `xs`, which never decrease, and `ys`. It is constant beyond
 * both ends. The search starts at the previous result, so calls in order cost constant time.
 */
export function createInterpolator(xs, ys) {
  const lastIndex = xs.length - 1;
  let index = 0;
  return function getY(x) {
    if (xs[index] > x || xs[index + NEARBY_COUNT] <= x) index = findLastIndexUpTo(xs, x);
    while (index < lastIndex && xs[index + 1] <= x) index++;
    if (index === lastIndex || x <= xs[index]) return ys[index];
    const fraction = (x - xs[index]) / (xs[index + 1] - xs[index]);
    return ys[index] + fraction * (ys[index + 1] - ys[index]);
  };
}

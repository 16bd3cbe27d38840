// Where the window can skip points, it first tries this many at a time.
const STRIDE = 8;

/**
 * The smallest or, with `isMaximum`, the largest increase of `ys` over any window of width
 * `windowX`. Neither column decreases, and `ys` is linear between points. Null if `xs` spans less
 * than the window.
 */
export function findExtremeIncrease(xs, ys, windowX, isMaximum) {
  const lastIndex = xs.length - 1;
  const lastStrideIndex = lastIndex - STRIDE;
  if (!(xs[lastIndex] - xs[0] >= windowX)) return null;
  let extreme = isMaximum ? -Infinity : Infinity;
  let startIndex = 0;
  let endIndex = 1;
  while (xs[endIndex] - xs[0] < windowX) endIndex++;
  // An extreme has one end on a point, so the window slides from point to point at either end.
  while (endIndex <= lastIndex) {
    const excessX = xs[endIndex] - xs[startIndex] - windowX;
    let increase = ys[endIndex] - ys[startIndex];
    const segmentIndex = excessX >= 0 ? endIndex : startIndex;
    if (excessX !== 0) {
      const segmentX = xs[segmentIndex] - xs[segmentIndex - 1];
      increase -= (excessX * (ys[segmentIndex] - ys[segmentIndex - 1])) / segmentX;
    }
    if (isMaximum ? increase > extreme : increase < extreme) extreme = increase;

    // No later window is better until one end has moved by what this one is short of the extreme.
    if (excessX < 0) {
      endIndex++;
    } else if (isMaximum) {
      const limitY = ys[startIndex++] + extreme;
      if (endIndex === lastIndex || ys[endIndex + 1] >= limitY) continue;
      while (endIndex <= lastStrideIndex && ys[endIndex + STRIDE] < limitY) endIndex += STRIDE;
      while (endIndex < lastIndex && ys[endIndex + 1] < limitY) endIndex++;
      const endX = xs[endIndex];
      while (startIndex <= lastStrideIndex && endX - xs[startIndex + STRIDE] >= windowX) {
        startIndex += STRIDE;
      }
      while (endX - xs[startIndex] >= windowX) startIndex++;
    } else {
      const limitY = ys[startIndex++] + increase - extreme;
      if (!(ys[startIndex] < limitY)) continue;
      while (startIndex <= lastStrideIndex && ys[startIndex + STRIDE] < limitY) {
        startIndex += STRIDE;
      }
      while (startIndex < lastIndex && ys[startIndex + 1] < limitY) startIndex++;
      const startX = xs[startIndex];
      while (endIndex <= lastStrideIndex && xs[endIndex + STRIDE] - startX < windowX) {
        endIndex += STRIDE;
      }
      while (endIndex <= lastIndex && xs[endIndex] - startX < windowX) endIndex++;
    }
  }
  return extreme;
}

/**
 * The smallest and largest increase of `ys` over any window of width `windowX`, where `xs` does not
 * decrease and `ys` is linear between points. Null if `xs` spans less than the window.
 */
export function findWindowExtremes(xs, ys, windowX) {
  const lastIndex = xs.length - 1;
  if (!(xs[lastIndex] - xs[0] >= windowX)) return null;
  let min = Infinity;
  let max = -Infinity;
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
    if (increase < min) min = increase;
    if (increase > max) max = increase;
    if (excessX >= 0) startIndex++;
    else endIndex++;
  }
  return { min, max };
}

/**
 * Returns `getY(x)` of the line through `xs`, which never decrease, and `ys`. It is constant beyond
 * both ends. The search starts at the previous result, so calls in order cost constant time.
 */
export function createInterpolator(xs, ys) {
  const lastIndex = xs.length - 1;
  let index = 0;
  return function getY(x) {
    while (index > 0 && xs[index] > x) index--;
    while (index < lastIndex && xs[index + 1] <= x) index++;
    if (index === lastIndex || x <= xs[index]) return ys[index];
    const fraction = (x - xs[index]) / (xs[index + 1] - xs[index]);
    return ys[index] + fraction * (ys[index + 1] - ys[index]);
  };
}

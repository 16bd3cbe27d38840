/** The index of the last of the ascending `values` that is at most `value`, in 0..length - 2. */
export function findIntervalIndex(values, value, lowIndex = 0) {
  let highIndex = values.length - 2;
  while (lowIndex < highIndex) {
    const index = (lowIndex + highIndex + 1) >> 1;
    if (values[index] <= value) lowIndex = index;
    else highIndex = index - 1;
  }
  return lowIndex;
}

/** The value at `x` of the line through the ascending `xs` and `ys`, constant beyond its ends. */
export function interpolateValue(xs, ys, x) {
  const index = findIntervalIndex(xs, x);
  if (x <= xs[index]) return ys[index];
  if (x >= xs[index + 1]) return ys[index + 1];
  return ys[index] + ((ys[index + 1] - ys[index]) * (x - xs[index])) / (xs[index + 1] - xs[index]);
}

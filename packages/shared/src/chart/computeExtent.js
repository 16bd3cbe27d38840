/** `[min, max]` of the finite values in all `columns`, or null if there are none. */
export function computeExtent(columns) {
  let min = Infinity;
  let max = -Infinity;
  for (const values of columns) {
    for (let index = 0; index < values.length; index++) {
      const value = values[index];
      if (!Number.isFinite(value)) continue;
      if (value < min) min = value;
      if (value > max) max = value;
    }
  }
  return min <= max ? [min, max] : null;
}

/** The value at each of `ratios` (0 to 1) among the finite `values`; undefined if there are none. */
export function computeQuantiles(values, ratios) {
  const sortedValues = Float64Array.from(values.filter(Number.isFinite)).sort();
  return ratios.map(ratio => sortedValues[Math.round(ratio * (sortedValues.length - 1))]);
}

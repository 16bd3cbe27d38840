/** Rounds to `decimalCount` decimals. A missing value (null, undefined or NaN) gives null. */
export function roundOrNull(value, decimalCount = 0) {
  if (!Number.isFinite(value)) return null;
  const scale = 10 ** decimalCount;
  // Adding 0 turns -0, which JSON cannot hold, into 0.
  return Math.round(value * scale) / scale + 0;
}

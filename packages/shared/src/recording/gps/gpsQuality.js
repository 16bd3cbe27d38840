const MAX_STRONG_ACCURACY_M = 10;
const MAX_FAIR_ACCURACY_M = 25;

/** No fix for this long is a loss of signal. */
export const MIN_GAP_S = 10;

export function classifyAccuracy(accuracyM) {
  if (!(accuracyM > 0 && accuracyM <= MAX_FAIR_ACCURACY_M)) return 'weak';
  return accuracyM <= MAX_STRONG_ACCURACY_M ? 'strong' : 'fair';
}

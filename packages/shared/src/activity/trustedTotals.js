// By how much of a total cleaning must change it before the device's own value is in doubt.
const TOLERANCES_BY_TOTAL = {
  avgHr: 0.01,
  maxHr: 0.01,
  avgPowerW: 0.01,
  maxPowerW: 0.01,
  distanceM: 0.1,
  movingTimeS: 0.1,
  ascentM: 0.1,
};

/**
 * The `device` totals of an activity or lap without those that include outliers or lifts, which is
 * so if they are nearer to the totals of the `uncleaned` points than to the `computed` ones.
 */
export function selectTrustedTotals(device, computed, uncleaned) {
  if (!uncleaned) return device;
  const trusted = { ...device };
  for (const [name, tolerance] of Object.entries(TOLERANCES_BY_TOTAL)) {
    if ([device, computed, uncleaned].some(totals => totals[name] == null)) continue;
    const isChanged = Math.abs(uncleaned[name] - computed[name]) > tolerance * uncleaned[name];
    const getError = totals => Math.abs(device[name] - totals[name]);
    if (isChanged && getError(uncleaned) < getError(computed)) trusted[name] = null;
  }
  return trusted;
}

/** The LapwingPowerAndroid module, which is null on iOS, over a `state` that tests read and set. */
export function createLapwingPowerDouble(os) {
  const state = { isBackgroundRestricted: false, locationPowerSaveMode: 0, isWakeLockHeld: false };
  const androidModule = {
    isBackgroundRestricted: () => state.isBackgroundRestricted,
    getLocationPowerSaveMode: () => state.locationPowerSaveMode,
    setWakeLockHeld: isHeld => void (state.isWakeLockHeld = isHeld),
  };
  return { state, LapwingPower: os === 'android' ? androidModule : null };
}

// PowerManager's modes that switch GPS off, or slow it down, while the screen is off.
const RESTRICTIVE_LOCATION_MODES = [1, 2, 4];

/** The `powerSaving` adapter. iOS, where `LapwingPower` is null, has no setting that ends a recording. */
export function createPowerSaving({ LapwingPower, Linking, appStateMonitor, notifee }) {
  const settingsOpeners = {
    background: () => Linking.openSettings(),
    batterySaver: () => Linking.sendIntent('android.settings.BATTERY_SAVER_SETTINGS'),
    optimization: () => notifee.openBatteryOptimizationSettings(),
  };
  return {
    /** Resolves the most severe of 'background', 'batterySaver' and 'optimization', or null. */
    async getRestriction() {
      if (!LapwingPower) return null;
      if (LapwingPower.isBackgroundRestricted()) return 'background';
      const locationMode = LapwingPower.getLocationPowerSaveMode();
      if (RESTRICTIVE_LOCATION_MODES.includes(locationMode)) return 'batterySaver';
      return (await notifee.isBatteryOptimizationEnabled()) ? 'optimization' : null;
    },
    openSettings: restriction => settingsOpeners[restriction](),
    /** Calls `listener` when the restriction may have changed, as after a visit to the settings. */
    subscribe: listener => appStateMonitor.subscribe(isForeground => isForeground && listener()),
  };
}

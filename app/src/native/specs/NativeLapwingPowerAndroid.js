// @flow
import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** What react-native-notify-kit lacks of Android's power management. The module is null on iOS. */
export interface Spec extends TurboModule {
  /** True if the user has set the app's battery use to Restricted, which ends a foreground service. */
  +isBackgroundRestricted: () => boolean;
  /** What battery saver now does to location, as one of PowerManager's LOCATION_MODE constants. */
  +getLocationPowerSaveMode: () => number;
  /** Holds or releases a partial wake lock, without a reference count. */
  +setWakeLockHeld: (isHeld: boolean) => void;
}

export default (TurboModuleRegistry.get<Spec>('LapwingPowerAndroid'): ?Spec);

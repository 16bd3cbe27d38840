// @flow
import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Milliseconds since the device booted, including the time that it slept. */
  +getUptimeMs: () => number;
  /** Differs after each boot. Null if the system does not tell. */
  +getBootId: () => ?string;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('LapwingClock'): Spec);

// @flow
import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Milliseconds since the device booted, including the time that it slept. */
  +getUptimeMs: () => number;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('LapwingClock'): Spec);

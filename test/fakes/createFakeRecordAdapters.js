import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { createFakeForegroundService } from './createFakeForegroundService.js';
import { createFakeLocationProvider } from './createFakeLocationProvider.js';
import { createFakePowerSaving } from './createFakePowerSaving.js';
import { createFakeSensorProvider } from './createFakeSensorProvider.js';

const appendValue = (list, value) => list.setValue([...list.getValue(), value]);

/** Fakes of the adapters that only a phone has, for the recorder and its screens. */
export function createFakeRecordAdapters() {
  const cues = createObservableValue([]);
  const effects = createObservableValue([]);
  const pulseCounts = createObservableValue([]);
  const isEnabled = createObservableValue(false);
  return {
    coreAdapters: {
      foregroundService: createFakeForegroundService(),
      locationProvider: createFakeLocationProvider(),
      sensorProvider: createFakeSensorProvider(),
      speechService: { announceCue: async cue => appendValue(cues, cue), cues },
      vibrator: { vibrate: pulseCount => appendValue(pulseCounts, pulseCount), pulseCounts },
    },
    platformAdapters: {
      haptics: { playEffect: effect => appendValue(effects, effect), effects },
      keepAwake: { setEnabled: isEnabled.setValue, isEnabled },
      powerSaving: createFakePowerSaving(),
    },
  };
}

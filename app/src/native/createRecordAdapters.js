import Speech from '@mhpdev/react-native-speech';
import * as KeepAwake from '@sayem314/react-native-keep-awake';
import { Linking, PermissionsAndroid, Platform, Vibration } from 'react-native';
import BleManager from 'react-native-ble-manager';
import Geolocation from 'react-native-geolocation-service';
import HapticFeedback from 'react-native-haptic-feedback';
import notifee from 'react-native-notify-kit';
import { describeCue } from '../i18n/cueText.js';
import { i18n } from '../i18n/i18n.js';
import { describeServiceStatus } from '../i18n/recordingText.js';
import { createForegroundService } from './record/createForegroundService.js';
import { createLocationProvider } from './record/createLocationProvider.js';
import { createNotificationService } from './record/createNotificationService.js';
import { createPowerSaving } from './record/createPowerSaving.js';
import { createSensorProvider } from './record/createSensorProvider.js';
import {
  createHaptics,
  createKeepAwake,
  createSpeechService,
  createVibrator,
} from './record/feedbackAdapters.js';
import LapwingPower from './specs/NativeLapwingPowerAndroid.js';

export function createRecordAdapters({
  coreAdapters: { appStateMonitor },
  platformAdapters: { keyValueStorage, locale },
}) {
  const systemModules = { Linking, PermissionsAndroid, Platform };
  const describeStatus = status => describeServiceStatus(status, locale);
  return {
    coreAdapters: {
      foregroundService: createForegroundService({
        LapwingPower,
        notifee,
        Platform,
        describeStatus,
      }),
      locationProvider: createLocationProvider({ ...systemModules, Geolocation, keyValueStorage }),
      notificationService: createNotificationService({ notifee, Platform, translate: i18n.t }),
      sensorProvider: createSensorProvider({ ...systemModules, BleManager, appStateMonitor }),
      speechService: createSpeechService({ Speech, language: i18n.language, describeCue }),
      vibrator: createVibrator({ Platform, Vibration }),
    },
    platformAdapters: {
      haptics: createHaptics(HapticFeedback),
      keepAwake: createKeepAwake(KeepAwake),
      powerSaving: createPowerSaving({ LapwingPower, Linking, appStateMonitor, notifee }),
    },
  };
}

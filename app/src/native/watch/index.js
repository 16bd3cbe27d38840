import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking, Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { createHealthConnectStore } from './createHealthConnectStore.js';
import { createHealthKitStore } from './createHealthKitStore.js';

export function createWatchAdapters({ coreAdapters }) {
  const healthStore =
    Platform.OS === 'ios'
      ? createHealthKitStore(HealthKit, Linking)
      : createHealthConnectStore(HealthConnect, Linking, coreAdapters.appStateMonitor);
  return { coreAdapters: { healthStore } };
}

import * as HealthKit from '@kingstinct/react-native-healthkit';
import { createUnavailableSegmentSource } from '@lapwing/shared/segments/segmentSource.js';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Linking, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import * as HealthConnect from 'react-native-health-connect';
import { WebView } from 'react-native-webview';
import Zeroconf from 'react-native-zeroconf';
import config from '../../config.json';
import mapPage from '../../map/build/mapPage.json';
import { createBillingService } from './billing/createBillingService.js';
import { createSubscriptionSettings } from './billing/createSubscriptionSettings.js';
import { createAndroidDatePicker, createIosDatePicker } from './device/createDatePicker.jsx';
import { createHealthConnectStore } from './health/createHealthConnectStore.js';
import { createHealthKitStore } from './health/createHealthKitStore.js';
import { createMapAssets } from './map/createMapAssets.js';
import { createMapView } from './map/createMapView.jsx';
import { createPlaceLookup } from './network/createPlaceLookup.js';
import { createSyncTransport } from './network/createSyncTransport.js';
import LapwingBilling from './specs/NativeLapwingBilling.js';

/** The phone's adapters for maps, billing, health data, segments, sync and date input. */
export function createFeatureAdapters({
  coreAdapters: { appStateMonitor, clock },
  platformAdapters: { keyValueStorage },
}) {
  const isIos = Platform.OS === 'ios';
  return {
    coreAdapters: {
      ...createMapAssets(RNFS, Platform.OS),
      billingService: createBillingService(LapwingBilling, { clock, keyValueStorage }),
      healthStore: isIos
        ? createHealthKitStore(HealthKit, Linking)
        : createHealthConnectStore(HealthConnect, Linking, appStateMonitor),
      placeLookup: createPlaceLookup(config.placeServerUrl),
      // Strava's API requires a client secret, which a distributed phone app cannot keep.
      segmentSource: createUnavailableSegmentSource(),
      syncTransport: createSyncTransport(Zeroconf, Platform),
    },
    platformAdapters: {
      datePicker: isIos
        ? createIosDatePicker(DateTimePicker)
        : createAndroidDatePicker(DateTimePickerAndroid),
      mapView: createMapView(WebView, mapPage.html),
      subscriptionSettings: createSubscriptionSettings({ Linking, Platform }),
    },
  };
}

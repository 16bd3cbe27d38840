import { createFakeNotificationService } from '@lapwing/test/fakes/createFakeNotificationService.js';
import { createFakeRecordAdapters } from '@lapwing/test/fakes/createFakeRecordAdapters.js';
import { createFillableDatabase } from '@lapwing/test/support/recorder/createFillableDatabase.js';
import { createElement } from 'react';
import { ClockSection } from './ClockSection.jsx';
import { createAdjustableClock } from './createAdjustableClock.js';
import { createSimulator } from './createSimulator.js';
import { createStoredState } from './createStoredState.js';
import { PhoneOutputSection } from './PhoneOutputSection.jsx';
import { PowerSavingSection } from './PowerSavingSection.jsx';
import { SimulatorSection } from './SimulatorSection.jsx';

const ALARM_INTERVAL_MS = 1000;

const DEFAULT_SETTINGS = {
  routeName: 'streets',
  activityId: null,
  speedFactor: 1,
  signal: 'openSky',
  locationAccess: 'granted',
  bluetoothAccess: 'granted',
  isMoving: true,
  isOffRoute: false,
  adherence: 'onTarget',
  areSensorsInRange: true,
  hasDamagedPackets: false,
  isDiskFull: false,
};

function connectSettings(settings, { locationProvider, sensorProvider, appStateMonitor }) {
  let appliedLocationAccess = null;
  function applySettings({ locationAccess, bluetoothAccess, areSensorsInRange }) {
    sensorProvider.setAccess(bluetoothAccess);
    sensorProvider.setInRange(areSensorsInRange);
    if (locationAccess === appliedLocationAccess) return;
    appliedLocationAccess = locationAccess;
    // On a phone, a permission changes during a visit to the system's settings.
    appStateMonitor.setForeground(false);
    locationProvider.setAccess(locationAccess);
    appStateMonitor.setForeground(true);
  }
  applySettings(settings.getValue());
  settings.subscribe(applySettings);
}

export function createRecordFeature({ coreAdapters: { database, appStateMonitor } }) {
  const settings = createStoredState('dev:simulator', DEFAULT_SETTINGS);
  const fakes = createFakeRecordAdapters();
  const coreAdapters = {
    ...fakes.coreAdapters,
    clock: createAdjustableClock(),
    database: createFillableDatabase(database, () => settings.getValue().isDiskFull),
    notificationService: createFakeNotificationService(),
  };
  connectSettings(settings, { ...coreAdapters, appStateMonitor });
  const { clock, notificationService } = coreAdapters;
  setInterval(() => notificationService.showScheduledUntil(clock.getTimeMs()), ALARM_INTERVAL_MS);
  const simulator = createSimulator(coreAdapters, settings);
  const renderSimulator = ({ services }) =>
    createElement(SimulatorSection, { simulator, settings, services });
  return {
    coreAdapters,
    platformAdapters: fakes.platformAdapters,
    panelSections: [
      { title: 'Recording', Component: renderSimulator },
      { title: 'Notifications', Component: PhoneOutputSection },
      { title: 'Android power saving', Component: PowerSavingSection },
      { title: 'Clock', Component: ClockSection },
    ],
  };
}

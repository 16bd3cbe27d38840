import { describeContract } from '@lapwing/test/contracts/describeContract.js';
import {
  foregroundServiceContract,
  locationProviderContract,
  notificationServiceContract,
  sensorProviderContract,
  SERVICE_STATUS,
} from '@lapwing/test/contracts/recordContracts.js';
import { createBleManagerDouble } from '@lapwing/test/doubles/createBleManagerDouble.js';
import { createGeolocationDouble } from '@lapwing/test/doubles/createGeolocationDouble.js';
import { createLapwingPowerDouble } from '@lapwing/test/doubles/createLapwingPowerDouble.js';
import { createNotifeeDouble } from '@lapwing/test/doubles/createNotifeeDouble.js';
import { createFakeKeyValueStorage } from '@lapwing/test/fakes/createFakeKeyValueStorage.js';
import { createFakeLocale } from '@lapwing/test/fakes/createFakeLocale.js';
import { FAKE_SENSORS } from '@lapwing/test/fakes/createFakeSensorProvider.js';
import { AlarmType, TriggerType } from 'react-native-notify-kit/dist/types/Trigger.js';
import { describe, expect, it, vi } from 'vitest';
import { i18n } from '../../i18n/i18n.js';
import { describeCue } from '../../i18n/cueText.js';
import { describeServiceStatus } from '../../i18n/recordingText.js';
import { createForegroundService } from './createForegroundService.js';
import { createLocationProvider } from './createLocationProvider.js';
import { createNotificationService } from './createNotificationService.js';
import { createPowerSaving } from './createPowerSaving.js';
import { createSensorProvider } from './createSensorProvider.js';
import {
  createHaptics,
  createKeepAwake,
  createSpeechService,
  createVibrator,
} from './feedbackAdapters.js';

function createLocationSubject(os) {
  const device = createGeolocationDouble(os);
  const keyValueStorage = createFakeKeyValueStorage();
  return { device, adapter: createLocationProvider({ ...device.libraries, keyValueStorage }) };
}

function createNotifeeSubject(createAdapter, os, translate = i18n.t) {
  const device = createNotifeeDouble();
  const describeStatus = status => describeServiceStatus(status, createFakeLocale());
  const { LapwingPower, state: power } = createLapwingPowerDouble(os);
  const Linking = { openSettings: vi.fn(), sendIntent: vi.fn() };
  const libraries = { LapwingPower, Linking, notifee: device.notifee, Platform: { OS: os } };
  return {
    device,
    power,
    Linking,
    adapter: createAdapter({ ...libraries, describeStatus, translate }),
  };
}

describe.each(['ios', 'android'])('on %s', os => {
  describeContract('locationProvider', locationProviderContract, () => createLocationSubject(os));
  describeContract('notificationService', notificationServiceContract, () =>
    createNotifeeSubject(createNotificationService, os),
  );
  describeContract('sensorProvider', sensorProviderContract, () => {
    const device = createBleManagerDouble(os);
    return { device, adapter: createSensorProvider(device.libraries) };
  });

  it('does not prompt for location before the app has given its reason', async () => {
    expect(await createLocationSubject(os).adapter.getAccess()).toBe('undetermined');
  });

  it('starts the Bluetooth library again after a failed start', async () => {
    const { libraries } = createBleManagerDouble(os);
    vi.spyOn(libraries.BleManager, 'start').mockRejectedValueOnce('Bluetooth is resetting');
    const sensorProvider = createSensorProvider(libraries);
    await expect(sensorProvider.requestAccess()).rejects.toThrow('BleManager.start failed');
    expect(await sensorProvider.requestAccess()).toBe('granted');
  });

  it('lists a strap that the system has connected, but not its headphones', async () => {
    const device = createBleManagerDouble(os);
    const sensorProvider = createSensorProvider(device.libraries);
    const { heartRate: strap, ...advertisingSensors } = FAKE_SENSORS;
    const sensors = [];
    device.connectToSystem(strap.id);
    await sensorProvider.requestAccess();
    await sensorProvider.scan(sensor => sensors.push(sensor));
    await expect.poll(() => sensors).toEqual([...Object.values(advertisingSensors), strap]);
    expect(device.getLinkCount()).toBe(0);
  });

  it('reports a phone without Bluetooth as unsupported', async () => {
    const device = createBleManagerDouble(os);
    device.setAccess('unsupported');
    expect(await createSensorProvider(device.libraries).requestAccess()).toBe('unsupported');
  });
});

it("notices Bluetooth access that was granted in Android's settings", async () => {
  const { libraries, setAccess } = createBleManagerDouble('android');
  const sensorProvider = createSensorProvider(libraries);
  setAccess('denied');
  await sensorProvider.requestAccess();
  const changePromise = new Promise(sensorProvider.subscribe);
  libraries.appStateMonitor.setForeground(false);
  setAccess('granted');
  libraries.appStateMonitor.setForeground(true);
  expect(await changePromise).toBe('granted');
});

describe('locationProvider', () => {
  // The geoid heights are the test values that NGA publishes with the EGM96 grid.
  it.each([
    [38.628155, -90.220845, -31.628],
    [-14.621217, -54.978886, -2.969],
    [46.874319, 102.448729, -43.575],
    [-23.617446, 133.874712, 15.871],
    [38.625473, -0.0005, 50.066],
    [-0.466744, 0.0023, 17.329],
  ])("corrects Android's altitude at %f, %f to sea level", (latitude, longitude, geoidHeightM) => {
    const onFix = vi.fn();
    const coords = { latitude, longitude, altitude: 100 + geoidHeightM };
    const Geolocation = { watchPosition: onPosition => onPosition({ coords }) };
    createLocationProvider({ Geolocation, Platform: { OS: 'android' } }).watchPosition({ onFix });
    expect(Math.abs(onFix.mock.lastCall[0].altitudeM - 100)).toBeLessThan(0.1);
  });

  it('keeps a ride on the path beside a road on iOS', () => {
    const { adapter, device } = createLocationSubject('ios');
    const onFix = vi.fn();
    adapter.watchPosition({ onFix });
    device.emitFix({ lat: 51, lon: -2, roadPosition: { lat: 51.0002, lon: -2 } });
    expect(onFix.mock.lastCall[0]).toMatchObject({ lat: 51, lon: -2 });
  });

  it('reads approximate access from the permissions on Android', async () => {
    const { adapter, device } = createLocationSubject('android');
    device.setAccess('approximate');
    expect(await adapter.requestAccess()).toBe('approximate');
  });

  it('answers each of two requests that overlap on iOS', async () => {
    const { adapter } = createLocationSubject('ios');
    const answers = await Promise.all([adapter.requestAccess(), adapter.requestAccess()]);
    expect(answers).toEqual(['granted', 'granted']);
  });

  it('delivers fixes on Android once services are on, if the watch began without them', async () => {
    vi.useFakeTimers();
    const { adapter, device } = createLocationSubject('android');
    const listeners = { onFix: vi.fn(), onAccessChange: vi.fn() };
    device.setAccess('servicesOff');
    const stopWatch = adapter.watchPosition(listeners);
    await vi.advanceTimersByTimeAsync(10_000);
    device.setAccess('granted');
    await vi.advanceTimersByTimeAsync(3000);
    device.emitFix({ lat: 51, lon: -2 });
    expect(listeners.onAccessChange.mock.calls).toEqual([['servicesOff'], ['granted']]);
    expect(listeners.onFix).toHaveBeenCalledOnce();

    device.setAccess('servicesOff');
    stopWatch();
    await vi.advanceTimersByTimeAsync(10_000);
    expect(device.isWatching()).toBe(false);
  });

  it('asks for every fix, and infers approximate access from lasting coarse fixes on iOS', () => {
    vi.useFakeTimers();
    const { adapter, device } = createLocationSubject('ios');
    const onAccessChange = vi.fn();
    adapter.watchPosition({ onFix() {}, onAccessChange });
    expect(device.getWatchOptions()).toMatchObject({ distanceFilter: 0, interval: 1000 });
    for (const accuracyM of [1400, 10, 10, 3000]) {
      device.emitFix({ lat: 51, lon: -2, accuracyM });
      vi.advanceTimersByTime(15_000);
    }
    expect(onAccessChange).not.toHaveBeenCalled();
    vi.advanceTimersByTime(5000);
    expect(onAccessChange.mock.calls).toEqual([['approximate']]);
  });
});

describeContract('foregroundService', foregroundServiceContract, () =>
  createNotifeeSubject(createForegroundService, 'android'),
);

describe('the foreground service', () => {
  it('runs with only the permitted types, and lets the system count the time', async () => {
    vi.spyOn(Date, 'now').mockReturnValue(2_000_000);
    const { adapter, device } = createNotifeeSubject(createForegroundService, 'android');
    await adapter.showStatus(SERVICE_STATUS);
    expect(device.isTaskRunning()).toBe(true);
    expect(device.getNotifications()).toMatchObject([
      {
        title: 'Run · Recording',
        body: '5.48 km',
        android: {
          foregroundServiceTypes: [8],
          showChronometer: true,
          timestamp: 460_000,
          actions: [{ title: 'Pause' }, { title: 'Lap' }],
        },
      },
    ]);
    await adapter.showStatus({ ...SERVICE_STATUS, status: 'autoPaused' });
    expect(device.getNotifications()).toMatchObject([
      { body: '25:40 · 5.48 km', android: { showChronometer: false } },
    ]);
    await adapter.stop();
    await expect.poll(device.isTaskRunning).toBe(false);
    expect(device.getNotifications()).toEqual([]);
  });

  it("names a sport of the user's own, without reading it as HTML", async () => {
    const { adapter, device } = createNotifeeSubject(createForegroundService, 'android');
    const sportFields = { sport: 'other', subSport: 'custom', customSportName: 'S&C <3' };
    await adapter.showStatus({ ...SERVICE_STATUS, ...sportFields });
    expect(device.getNotifications()).toMatchObject([{ title: 'S&amp;C &lt;3 · Recording' }]);
  });

  it('holds a wake lock only while it runs', async () => {
    const { adapter, power } = createNotifeeSubject(createForegroundService, 'android');
    await adapter.showStatus(SERVICE_STATUS);
    expect(power.isWakeLockHeld).toBe(true);
    await adapter.stop();
    expect(power.isWakeLockHeld).toBe(false);
  });

  it('shows nothing on iOS', async () => {
    const { adapter, device } = createNotifeeSubject(createForegroundService, 'ios');
    await adapter.showStatus(SERVICE_STATUS);
    expect(device.getNotifications()).toEqual([]);
  });
});

describe('powerSaving', () => {
  it("reports Android's restrictions by severity, and opens the setting of each", async () => {
    const { adapter, power, Linking } = createNotifeeSubject(createPowerSaving, 'android');
    Object.assign(power, { isBackgroundRestricted: true, locationPowerSaveMode: 2 });
    Linking.openSettings.mockImplementation(() => (power.isBackgroundRestricted = false));
    // In this mode, an app with a foreground service still gets fixes.
    Linking.sendIntent.mockImplementation(() => (power.locationPowerSaveMode = 3));
    for (const restriction of ['background', 'batterySaver', 'optimization']) {
      expect(await adapter.getRestriction()).toBe(restriction);
      await adapter.openSettings(restriction);
    }
    expect(await adapter.getRestriction()).toBeNull();
  });

  it('reports none on iOS', async () => {
    expect(
      await createNotifeeSubject(createPowerSaving, 'ios').adapter.getRestriction(),
    ).toBeNull();
  });
});

it("escapes the user's text in an Android notification", async () => {
  const { adapter, device } = createNotifeeSubject(
    createNotificationService,
    'android',
    () => '<b> & co',
  );
  await adapter.requestPermission();
  await adapter.showNotification({ id: 'test', messageKey: 'test' });
  expect(device.getNotifications()[0].title).toBe('&lt;b> &amp; co');
});

it('names the shoes in the notification of a new workout', async () => {
  const { adapter, device } = createNotifeeSubject(createNotificationService, 'ios');
  const values = { count: 1, context: 'equipment', names: 'Trail shoes' };
  await adapter.requestPermission();
  await adapter.showNotification({ id: 'test', messageKey: 'watch:notification', values });
  expect(device.getNotifications()).toMatchObject([
    { title: 'New workout from your watch', body: expect.stringContaining('for Trail shoes.') },
  ]);
});

it('schedules a notice with an alarm that needs no permission for exact alarms', async () => {
  const { adapter, device } = createNotifeeSubject(createNotificationService, 'android');
  const timeMs = Date.now() + 60_000;
  const values = { name: 'Chain', count: 14 };
  await adapter.requestPermission();
  await adapter.scheduleNotification({
    id: 'test',
    timeMs,
    messageKey: 'equipment:notices.forecast',
    values,
  });
  expect(device.listTriggers()).toMatchObject([
    {
      notification: { title: 'Replace Chain soon', body: expect.stringContaining('14 days') },
      trigger: {
        type: TriggerType.TIMESTAMP,
        timestamp: timeMs,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    },
  ]);
});

it('speaks a split in words', async () => {
  const Speech = { speak: vi.fn() };
  const split = {
    unitSystem: 'imperial',
    distanceM: 3218.688,
    type: 'split',
    durationS: 3601,
    splitDurationS: 482,
  };
  await createSpeechService({ Speech, language: 'en', describeCue }).announceCue(split);
  expect(Speech.speak).toHaveBeenCalledWith(
    '2 miles. Split 8 minutes 2 seconds. Total time 1 hour 1 second.',
    { language: 'en', ducking: true },
  );
});

it.each([
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
])('plays the %s effect as %s, or as a vibration without a haptic engine', (effect, type) => {
  const trigger = vi.fn();
  createHaptics({ trigger }).playEffect(effect);
  expect(trigger.mock.calls).toEqual([[type, { enableVibrateFallback: true }]]);
});

it.each([
  ['ios', [0, 700, 700]],
  ['android', [0, 400, 300, 400, 300, 400]],
])('vibrates three times with the pattern that %s takes', (os, pattern) => {
  const Vibration = { vibrate: vi.fn() };
  createVibrator({ Platform: { OS: os }, Vibration }).vibrate(3);
  expect(Vibration.vibrate.mock.calls).toEqual([[pattern]]);
});

it('keeps the screen on only while that is enabled', () => {
  const states = [];
  const keepAwake = createKeepAwake({
    activateKeepAwake: () => states.push('on'),
    deactivateKeepAwake: () => states.push('off'),
  });
  keepAwake.setEnabled(true);
  keepAwake.setEnabled(false);
  expect(states).toEqual(['on', 'off']);
});

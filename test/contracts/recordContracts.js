import { FAKE_BATTERY_PERCENT, FAKE_SENSORS } from '../fakes/createFakeSensorProvider.js';

// Each subject is `{adapter, device}`, where `device` changes or inspects the phone behind it.

const FIX = {
  timeMs: 1_790_000_000_000,
  lat: 51.45,
  lon: -2.58,
  accuracyM: 4,
  altitudeM: 40,
  altitudeAccuracyM: 6,
  speedMps: 3,
};

function startWatch(adapter) {
  const events = [];
  const stopWatch = adapter.watchPosition({
    onFix: fix => events.push(fix),
    onAccessChange: access => events.push(access),
  });
  return { events, stopWatch };
}

export const locationProviderContract = {
  async 'reports granted and blocked access'({ adapter, device }, expect) {
    expect(await adapter.requestAccess()).toBe('granted');
    expect(await adapter.getAccess()).toBe('granted');
    device.setAccess('blocked');
    expect(await adapter.requestAccess()).toBe('blocked');
    expect(await adapter.getAccess()).toBe('blocked');
  },

  'delivers fixes, with null for unknown values, until the watch stops'(
    { adapter, device },
    expect,
  ) {
    const { events, stopWatch } = startWatch(adapter);
    const fixes = [FIX, { ...FIX, accuracyM: null, altitudeM: null, altitudeAccuracyM: null }];
    fixes.forEach(device.emitFix);
    stopWatch();
    device.emitFix(FIX);
    expect(events).toEqual(fixes);
    expect(device.isWatching()).toBe(false);
  },

  'reports services that go off and come back during a watch'({ adapter, device }, expect) {
    const { events } = startWatch(adapter);
    device.setAccess('servicesOff');
    device.setAccess('granted');
    device.emitFix(FIX);
    expect(events).toEqual(['servicesOff', 'granted', FIX]);
  },
};

async function connectStrap(adapter) {
  const events = [];
  let disconnect;
  await adapter.requestAccess();
  const details = await new Promise(onConnect => {
    disconnect = adapter.connect(FAKE_SENSORS.heartRate.id, {
      onConnect,
      onPayload: (kind, bytes) => events.push([kind, bytes]),
      onDisconnect: () => events.push('disconnect'),
    });
  });
  return { events, details, disconnect };
}

export const sensorProviderContract = {
  async 'reports refused access'({ adapter, device }, expect) {
    device.setAccess('denied');
    expect(await adapter.requestAccess()).toBe('denied');
  },

  async 'reports that Bluetooth is off, and when it goes on'({ adapter, device }, expect) {
    device.setAccess('off');
    expect(await adapter.requestAccess()).toBe('off');
    const changes = [];
    adapter.subscribe(access => changes.push(access));
    device.setAccess('granted');
    expect(changes).toEqual(['granted']);
  },

  async 'finds the sensors in range with their kinds'({ adapter }, expect) {
    const sensors = [];
    expect(await adapter.requestAccess()).toBe('granted');
    const stopScan = await adapter.scan(sensor => sensors.push(sensor));
    await stopScan();
    expect(sensors).toEqual(Object.values(FAKE_SENSORS));
  },

  async 'delivers payloads and reports a lost link once'({ adapter, device }, expect) {
    const { events, details } = await connectStrap(adapter);
    device.emitPayload('heartRate', [0, 150]);
    device.emitPayload('power', [0, 0, 200, 0]);
    device.setInRange(false);
    expect(details).toEqual({ batteryPercent: FAKE_BATTERY_PERCENT });
    expect(events).toEqual([['heartRate', [0, 150]], 'disconnect']);
  },

  async 'disconnects on request without an event'({ adapter, device }, expect) {
    const { events, disconnect } = await connectStrap(adapter);
    disconnect();
    expect([device.getLinkCount(), events]).toEqual([0, []]);
  },
};

export const SERVICE_STATUS = {
  sport: 'run',
  status: 'recording',
  actions: ['pause', 'lap'],
  durationS: 1540,
  distanceM: 5480,
  unitSystem: 'metric',
  usesLocation: true,
  usesSensors: false,
};

export const foregroundServiceContract = {
  async "passes on the notification's current actions"({ adapter, device }, expect) {
    const actions = [];
    adapter.subscribe(action => actions.push(action));
    await adapter.showStatus(SERVICE_STATUS);
    await device.pressAction(1);
    await device.pressAction(0);
    await adapter.showStatus({ ...SERVICE_STATUS, status: 'paused', actions: ['resume'] });
    await device.pressAction(0);
    expect(actions).toEqual(['lap', 'pause', 'resume']);
  },

  async 'can be stopped when it is not running'({ adapter }, expect) {
    await expect(adapter.stop()).resolves.toBeUndefined();
  },
};

export const notificationServiceContract = {
  async 'schedules, replaces and cancels notifications by id'({ adapter, device }, expect) {
    const getTimeMs = dayCount => Date.now() + dayCount * 86_400_000;
    const values = { name: 'Chain', count: 14 };
    const scheduleNotice = (id, dayCount) =>
      adapter.scheduleNotification({
        id,
        timeMs: getTimeMs(dayCount),
        messageKey: 'equipment:notices.forecast',
        values,
      });
    expect(await scheduleNotice('refused', 1)).toBe(false);
    await adapter.requestPermission();
    for (const id of ['kept', 'postponed', 'cancelled'])
      expect(await scheduleNotice(id, 1)).toBe(true);
    await scheduleNotice('postponed', 3);
    await adapter.cancelScheduledNotifications(['cancelled']);
    expect(device.getNotifications()).toEqual([]);

    await device.showScheduledUntil(getTimeMs(2));
    expect(device.getNotifications()).toMatchObject([{ id: 'kept' }]);
    expect(await adapter.listScheduledIds()).toEqual(['postponed']);
  },

  async 'shows a notification only with permission'({ adapter, device }, expect) {
    const notification = { id: 'test', messageKey: 'record:writeErrors.storage_full' };
    expect(await adapter.showNotification(notification)).toBe(false);
    for (const isPermitted of [false, true]) {
      device.setPermissionAnswer(isPermitted);
      expect(await adapter.requestPermission()).toBe(isPermitted);
      expect(await adapter.showNotification(notification)).toBe(isPermitted);
    }
  },
};

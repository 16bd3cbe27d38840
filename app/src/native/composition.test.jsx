import { setImmediate as waitForPendingWork } from 'node:timers/promises';
import { buildWorkout } from '@lapwing/test/support/health/buildWorkout.js';
import { readSharedActivityRows, SAMPLE_ARCHIVE } from '@lapwing/test/support/phone/phoneFiles.js';
import { startDesktopPeer } from '@lapwing/test/support/phone/startDesktopPeer.jsx';
import { startPhoneApp } from '@lapwing/test/support/phone/startPhoneApp.jsx';
import { createSensorSimulator } from '@lapwing/test/support/recorder/createSensorSimulator.js';
import config from '../../config.json';

const METRES_PER_DEGREE = 111_195;
const DAY_MS = 86_400_000;
const WORKOUT = {
  name: 'Treadmill 400',
  sport: 'run',
  steps: [
    { kind: 'work', length: { type: 'distance', value: 400 } },
    { kind: 'recovery', length: { type: 'time', value: 120 } },
    { kind: 'coolDown', length: { type: 'time', value: 300 } },
  ],
};
// With an empty cache, Jest transforms the whole app inside the first test.
const TIMEOUT_MS = 300_000;

jest.setTimeout(TIMEOUT_MS);

async function pressControl({ fireEvent, screen, waitFor }, role, name) {
  // In one step, because a render in between could unmount the control.
  await waitFor(() => fireEvent.press(screen.getByRole(role, { name, disabled: false })));
  await waitForPendingWork();
}

async function importArchive(app) {
  app.phone.documentPicker.chooseDocuments([{ name: 'Export.zip', text: SAMPLE_ARCHIVE }]);
  await pressControl(app, 'button', /^Import file/);
  await pressControl(app, 'button', 'Choose files');
  await pressControl(app, 'button', 'View activities');
}

const listNotificationTitles = ({ notifications }) =>
  notifications.getNotifications().map(({ title }) => title);

async function setForeground({ phone }, isForeground) {
  phone.appState.setForeground(isForeground);
  await waitForPendingWork();
}

async function emitNorthboundFixes({ phone }, { startM = 0, durationS, speedMps }) {
  for (let timeS = 0; timeS <= durationS; timeS++) {
    if (timeS > 0) phone.clock.advanceTime(1000);
    const lat = 51.45 + (startM + timeS * speedMps) / METRES_PER_DEGREE;
    const fix = { timeMs: Date.now(), lat, lon: -2.58, accuracyM: 4, altitudeM: 12, speedMps };
    phone.location.emitFix(fix);
  }
  await waitForPendingWork();
}

async function saveRecording(app) {
  await pressControl(app, 'button', 'Pause');
  await pressControl(app, 'button', 'Finish');
  await pressControl(app, 'button', 'Save activity');
  await app.waitFor(() => expect(app.phone.output.isScreenKeptOn).toBe(false));
  await app.waitFor(() => expect(listNotificationTitles(app.phone)).toEqual([]));
}

async function pairDesktop(app, desktop) {
  app.phone.network.joinWifi(desktop);
  await pressControl(app, 'button', /^WiFi sync/);
  await pressControl(app, 'switch', 'Sync with my computer');
  await pressControl(app, 'button', new RegExp(`^${desktop.name}`));
  app.fireEvent.changeText(await app.screen.findByLabelText('Pairing code'), desktop.code);
  await pressControl(app, 'button', 'Pair');
  await app.screen.findByText('Computer in sync');
}

async function exportActivityRows(app) {
  await pressControl(app, 'tab', /^Settings/);
  await pressControl(app, 'button', /^Export all data/);
  await pressControl(app, 'button', 'Export');
  await app.waitFor(() => expect(app.phone.output.sharedUrls).toHaveLength(1));
  return readSharedActivityRows(app.phone);
}

describe.each(['ios', 'android'])('on %s, app/index.js', os => {
  const isAndroid = os === 'android';

  it('imports an archive, records a run through background and kill, and exports both', async () => {
    let app = startPhoneApp(os);
    const { phone } = app;
    expect(app.appName).toBe('Lapwing');

    await importArchive(app);
    expect(await app.screen.findByText('Café loop')).toBeTruthy();

    await pressControl(app, 'tab', /^Record/);
    await app.screen.findByText(/location|this phone/);
    const hasPowerWarning = () => app.screen.queryByText(/can stop a recording/) !== null;
    expect(hasPowerWarning()).toBe(isAndroid);
    if (isAndroid) {
      await pressControl(app, 'button', 'Fix');
      await pressControl(app, 'button', 'Open settings');
      await setForeground(app, false);
      await setForeground(app, true);
      await app.waitFor(() => expect(hasPowerWarning()).toBe(false));
    }

    await pressControl(app, 'button', 'Start');
    await pressControl(app, 'button', 'Continue');
    await app.screen.findByText('Searching');
    await pressControl(app, 'button', 'Start');
    await app.screen.findByText('Distance, km');
    await emitNorthboundFixes(app, { durationS: 100, speedMps: 4 });
    expect((await app.screen.findAllByText('0.40')).length).toBeGreaterThan(0);
    await app.waitFor(() =>
      expect(phone.output).toMatchObject({
        isScreenKeptOn: true,
        hapticTypes: ['notificationSuccess'],
      }),
    );

    await setForeground(app, false);
    await emitNorthboundFixes(app, { startM: 400, durationS: 100, speedMps: 4 });
    await app.waitFor(() =>
      expect(listNotificationTitles(phone)).toEqual(isAndroid ? ['Run · Recording'] : []),
    );
    expect(phone.power.state.isWakeLockHeld).toBe(isAndroid);

    app = await app.killAndRelaunch(60_000);
    await app.screen.findByText('Your recording is safe');
    await pressControl(app, 'button', 'Resume');
    await app.screen.findByRole('button', { name: 'Pause' });
    await emitNorthboundFixes(app, { startM: 1040, durationS: 50, speedMps: 4 });
    await saveRecording(app);
    expect([phone.location.isWatching(), phone.power.state.isWakeLockHeld]).toEqual([false, false]);

    expect(await exportActivityRows(app)).toMatchObject([
      { Source: 'recorded', 'Distance (km)': '1', 'Duration (s)': '250' },
      { Source: 'file', 'Distance (km)': '2', Sport: 'ride', Time: '08:00:00' },
      { Source: 'file', 'Distance (km)': '2', Title: 'Café loop' },
    ]);
  });

  it('guides a treadmill workout on a locked phone, then measures a ride and a row', async () => {
    const app = startPhoneApp(os);
    const { phone, screen } = app;
    const { recorder } = await app.getServices();
    const emitSecond = createSensorSimulator(phone.bluetooth.emitPayload);
    const sensorNames = [
      'Gym treadmill',
      'Stride sensor',
      'Smart trainer',
      'Speed sensor',
      'Air rower',
    ];
    async function recordIndoorActivity(sport, durationS, speedMps) {
      for (let timeS = 1; timeS <= durationS; timeS++) {
        phone.clock.advanceTime(1000);
        emitSecond({ sport, speedMps });
        if (timeS % 5 === 0) await waitForPendingWork();
      }
      return (await recorder.getState()).recording.totals;
    }

    await pressControl(app, 'tab', /^Record/);
    await pressControl(app, 'button', /^Sensors/);
    for (const name of sensorNames) await pressControl(app, 'button', `Pair ${name}`);
    await app.waitFor(() => expect(screen.getAllByText(/battery 80%/)).toHaveLength(5));
    await recorder.startRecording({ sport: 'run', isIndoor: true, workout: WORKOUT });
    await setForeground(app, false);

    expect(await recordIndoorActivity('run', 100, 5)).toMatchObject({
      distanceM: 500,
      avgCadence: 88,
    });
    expect(phone.output.spokenTexts.join(' ')).toMatch(/400 metres.+Recovery\. 2 minutes/);
    expect(app.ReactNative.Vibration.vibrate).toHaveBeenCalled();
    await app.waitFor(() =>
      expect(phone.notifications.getNotifications()).toMatchObject(
        isAndroid ? [{ body: '0.50 km', android: { showChronometer: true } }] : [],
      ),
    );
    expect(phone.notifications.getPostCount()).toBeLessThanOrEqual(1 + 100 / 20);
    await (isAndroid ? phone.notifications.pressAction(1) : recorder.startLap());
    await app.waitFor(() => expect(phone.output.spokenTexts.at(-1)).toMatch(/Cool-down/));

    for (const [sport, avgCadence] of [
      ['ride', 88],
      ['row', 24],
    ]) {
      await recorder.startNextLeg({ sport, isIndoor: true, hasTransition: false });
      expect(await recordIndoorActivity(sport, 60, 4)).toMatchObject({
        distanceM: 59 * 4,
        avgPowerW: 214,
        avgCadence,
      });
    }
  });

  it('sells Pro, warns of shoes that a watch workout wore, syncs with a desktop, and lapses', async () => {
    const desktopPromise = startDesktopPeer();
    const app = startPhoneApp(os);
    const { phone, screen } = app;
    const { equipment } = await app.getServices();

    await pressControl(app, 'tab', /^Pro/);
    await pressControl(app, 'link', 'Privacy policy');
    await screen.findByText('£29.99');
    await pressControl(app, 'button', 'Start 7-day free trial');
    await pressControl(app, 'button', 'Manage subscription');
    expect(phone.billing.store.purchases).toMatchObject([{ isAcknowledged: true }]);
    expect(app.ReactNative.Linking.openURL.mock.calls).toEqual([
      [config.privacyPolicyUrl],
      [expect.stringContaining(isAndroid ? 'https://play.google.com/' : 'https://apps.apple.com/')],
    ]);

    const shoes = { name: 'Racers', type: 'shoe', startDate: '2020-01-01', limitKm: 1.9 };
    await equipment.createEquipment({ ...shoes, defaultFor: ['run:outdoor'] });
    await pressControl(app, 'tab', /^Settings/);
    await pressControl(app, 'button', /^Watch/);
    await pressControl(app, 'button', /^Connect Health/);
    await screen.findByRole('heading', { name: 'Up to date' });
    await pressControl(app, 'button', 'Back');

    await setForeground(app, false);
    const workout = buildWorkout({ startTime: Date.now(), durationS: 600, distanceM: 1800 });
    phone.clock.advanceTime(600_000);
    phone.healthDevice.saveWorkouts([workout]);
    const wearTitle = 'Racers: 95% worn';
    await app.waitFor(() =>
      expect(listNotificationTitles(phone)).toEqual(
        isAndroid ? [] : [wearTitle, 'New workout from your watch'],
      ),
    );
    expect(await equipment.listEquipment()).toMatchObject([{ usedKm: isAndroid ? 0 : 1.8 }]);
    await setForeground(app, true);
    if (isAndroid) {
      await screen.findByText('New workout from your watch');
      await pressControl(app, 'button', 'View');
      await screen.findByText(wearTitle);
      await pressControl(app, 'tab', /^Settings/);
    }

    const desktop = await desktopPromise;
    await pairDesktop(app, desktop);
    expect(await desktop.callService('equipment.listEquipment')).toMatchObject([{ usedKm: 1.8 }]);
    await desktop.callService('equipment.createEquipment', { ...shoes, name: 'Spares' });
    await app.waitFor(async () => expect(await equipment.listEquipment()).toHaveLength(2));

    await setForeground(app, false);
    phone.billing.lapseSubscription();
    phone.clock.advanceTime(8 * DAY_MS);
    await setForeground(app, true);
    await pressControl(app, 'tab', /^Pro/);
    await screen.findByText(/^Pro has ended/);
    await expect(equipment.createEquipment(shoes)).rejects.toMatchObject({ code: 'pro_lapsed' });
  });
});

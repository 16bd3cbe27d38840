import { readSharedActivityRows, SAMPLE_ARCHIVE } from '@lapwing/test/support/phone/phoneFiles.js';
import { startPhoneApp } from '@lapwing/test/support/phone/startPhoneApp.jsx';

const METRES_PER_DEGREE = 111_195;
// With an empty cache, Jest transforms the whole app inside the first test.
const TIMEOUT_MS = 300_000;

jest.setTimeout(TIMEOUT_MS);

async function pressControl({ act, fireEvent, screen }, role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function importArchive(app) {
  app.phone.documentPicker.chooseDocuments([{ name: 'Export.zip', text: SAMPLE_ARCHIVE }]);
  await pressControl(app, 'button', /^Import file/);
  await pressControl(app, 'button', 'Choose files');
  await pressControl(app, 'button', 'View activities');
}

async function runNorth({ act, phone }, { durationS, speedMps }) {
  const startTimeMs = Date.now();
  await act(async () => {
    for (let timeS = 0; timeS <= durationS; timeS++) {
      if (timeS > 0) phone.clock.advanceTime(1000);
      const lat = 51.45 + (timeS * speedMps) / METRES_PER_DEGREE;
      const timeMs = startTimeMs + timeS * 1000;
      phone.location.emitFix({ timeMs, lat, lon: -2.58, accuracyM: 4, speedMps });
    }
  });
}

async function exportActivityRows(app) {
  await pressControl(app, 'tab', /^Settings/);
  await pressControl(app, 'button', /^Export all data/);
  await pressControl(app, 'button', 'Export');
  await app.waitFor(() => expect(app.phone.output.sharedUrls).toHaveLength(1));
  return readSharedActivityRows(app.phone);
}

it.each([
  ['ios', []],
  ['android', ['Run · Recording']],
])('on %s, app/index.js imports an archive, records a run and exports both', async (os, titles) => {
  const app = startPhoneApp(os);
  const { phone, screen } = app;
  const listNotificationTitles = () =>
    phone.notifications.getNotifications().map(({ title }) => title);
  expect(app.appName).toBe('Lapwing');

  await importArchive(app);
  expect(await screen.findByText('Café loop')).toBeTruthy();

  await pressControl(app, 'tab', /^Record/);
  await screen.findByText(/location|this phone/);
  await pressControl(app, 'button', 'Start');
  await pressControl(app, 'button', 'Continue');
  await screen.findByText('Searching');
  await pressControl(app, 'button', 'Start');
  await screen.findByText('Distance, km');
  await runNorth(app, { durationS: 100, speedMps: 4 });
  expect((await screen.findAllByText('0.40')).length).toBeGreaterThan(0);
  await app.waitFor(() => expect(listNotificationTitles()).toEqual(titles));
  await app.waitFor(() =>
    expect(phone.output).toMatchObject({
      isScreenKeptOn: true,
      hapticTypes: ['notificationSuccess'],
    }),
  );

  await pressControl(app, 'button', 'Pause');
  await pressControl(app, 'button', 'Finish');
  await pressControl(app, 'button', 'Save activity');
  await app.waitFor(() => expect(phone.output.isScreenKeptOn).toBe(false));
  await app.waitFor(() => expect(listNotificationTitles()).toEqual([]));

  expect(await exportActivityRows(app)).toMatchObject([
    { Source: 'recorded', 'Distance (km)': '0.4', 'Duration (s)': '100' },
    { Source: 'file', 'Distance (km)': '2', Sport: 'ride', Time: '08:00:00' },
    { Source: 'file', 'Distance (km)': '2', Title: 'Café loop' },
  ]);
});

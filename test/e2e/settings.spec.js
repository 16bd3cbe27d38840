import { buildTrackDraft } from '../support/buildDraft.js';
import { expect, isolatedTest, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  callService,
  chooseOption,
  getByRole,
  getText,
  getTextbox,
  openApp,
  openTab,
  pressButton,
  pressToastButton,
  reloadApp,
} from './pages/appPage.js';
import {
  choosePreferences,
  getZoneSet,
  readScreenBackground,
  submitZoneBounds,
} from './pages/settingsPage.js';

const LIGHT_BACKGROUND = 'rgb(250, 250, 250)';
const DARK_BACKGROUND = 'rgb(10, 10, 10)';

// Race distances such as "5 km" are names, so only measured values and unit labels match.
const METRIC_TEXT = /\.\d+ km|\d kg|, km|\/km|km\/h/;

const IMPERIAL_TEXTS_BY_TAB = {
  Activities: '5.00 mi',
  Record: /\d ft/,
  Analyze: '8:00 /mi',
  Pro: null,
  Settings: '154.3 lb',
};

const expectBackground = (page, color) => expect.poll(() => readScreenBackground(page)).toBe(color);

async function expectImperialDarkTabs(page) {
  for (const [tabName, imperialText] of Object.entries(IMPERIAL_TEXTS_BY_TAB)) {
    await openTab(page, tabName);
    await expect(page.getByRole('tab', { name: tabName, selected: true })).toBeVisible();
    await expect(getByRole(page, 'progressbar', 'Loading')).toHaveCount(0);
    if (imperialText) await expect(getText(page, imperialText).first()).toBeVisible();
    await expect(getText(page, METRIC_TEXT)).toHaveCount(0);
    await expectBackground(page, DARK_BACKGROUND);
  }
}

test('imperial units and the dark theme apply to every tab and survive a reload', async ({
  page,
}) => {
  await openApp(page);
  const draft = buildTrackDraft({ distanceM: 8046.72, durationS: 2400, intervalS: 10 });
  await callService(page, 'activities.saveDrafts', [draft]);
  await callService(page, 'athlete.updateProfile', { weightKg: 70 });
  await openTab(page, 'Settings');
  await expect(getText(page, METRIC_TEXT)).toHaveText('70.0 kg');
  await expectBackground(page, LIGHT_BACKGROUND);

  await choosePreferences(page, 'Imperial', 'Dark');
  await expectImperialDarkTabs(page);
  await expectAccessible(page);

  await reloadApp(page);
  await expectImperialDarkTabs(page);
});

test.describe('on a dark device in the United States', () => {
  test.use({ locale: 'en-US', colorScheme: 'dark' });

  isolatedTest('units and theme start from the device', async ({ page }) => {
    await openApp(page);
    await expectBackground(page, DARK_BACKGROUND);

    await choosePreferences(page, 'Light');
    await expect(getByRole(page, 'radio', 'Imperial')).toBeChecked();
    await expectBackground(page, LIGHT_BACKGROUND);

    await chooseOption(page, 'System');
    await expectBackground(page, DARK_BACKGROUND);
    await page.emulateMedia({ colorScheme: 'light' });
    await expectBackground(page, LIGHT_BACKGROUND);
  });
});

test('the profile sets the zones, which can be edited for one sport and reset', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Settings');

  await test.step('fill in the profile', async () => {
    await expect(getText(page, /default heart rates/)).toBeVisible();
    await pressButton(page, 'Set yours');
    await getTextbox(page, 'Maximum heart rate').fill('110');
    await getTextbox(page, 'Resting heart rate').fill('120');
    await pressButton(page, 'Save');
    const orderError = getText(page, 'Enter less than your maximum heart rate');
    await expect(orderError).toBeVisible();
    await expectAccessible(page);
    await getTextbox(page, 'Maximum heart rate').fill('187');
    await expect(orderError).toBeHidden();

    await getTextbox(page, 'Resting heart rate').fill('48');
    await getTextbox(page, 'Threshold power · Run').fill('255');
    await pressButton(page, 'Close');
    await pressButton(page, 'Keep editing');
    await pressButton(page, 'Save');
    await pressButton(page, /^Zones/);
    await expect(getZoneSet(page, 'Heart rate zones')).toContainText('Endurance132–145 bpm');
    await expect(getZoneSet(page, 'Power zones')).toContainText('Maximum271+ W');
    await expect(getText(page, /default heart rates/)).toBeHidden();
  });

  const paceZones = getZoneSet(page, 'Pace zones');
  await test.step('set pace zones for runs', async () => {
    await pressButton(page, 'Edit Pace zones');
    await submitZoneBounds(page, ['7:00', '6:00', '6:10', '4:30', '4']);
    await expect(getText(page, 'This zone must be faster than the one before')).toBeVisible();
    await submitZoneBounds(page, ['7:00', '6:00', '5:10']);
    await expect(paceZones).toContainText('Tempo5:10–4:30 /km');
    await expectAccessible(page);
  });

  await test.step('reset them and undo', async () => {
    await pressButton(page, 'Reset zones');
    await expect(paceZones).toBeHidden();
    await pressToastButton(page, 'Undo');
    await expect(paceZones).toContainText('4:00 /km or faster');
    await chooseOption(page, 'Ride');
    await expect(getText(page, 'Choose Edit to set speed zones')).toBeVisible();
  });
});

test('a new FTP leaves an old ride alone until its date is moved', async ({ page }) => {
  await openApp(page);
  const draft = buildTrackDraft({
    sport: 'ride',
    startTime: '2017-05-01T10:00Z',
    durationS: 3600,
    intervalS: 10,
    getPoint: () => ({ powerW: 200 }),
  });
  const [{ activity }] = await callService(page, 'activities.saveDrafts', [draft]);
  await callService(page, 'athlete.updateProfile', { ftpW: 200 });
  async function expectLoad(trainingLoad) {
    await callService(page, 'tasks.waitForJobs');
    expect(await callService(page, 'activities.getActivity', activity.id)).toMatchObject({
      trainingLoad,
    });
  }
  const values = getByRole(page, 'group', 'Threshold power · Ride').getByRole('button');

  await openTab(page, 'Settings');
  await pressButton(page, 'Edit');
  await expect(getByRole(page, 'radio', 'From today')).toBeChecked();
  await getTextbox(page, 'Threshold power · Ride').fill('400');
  await pressButton(page, 'Save');
  await pressButton(page, /^Earlier values/);
  await expect(values).toContainText([/400 WSince/, /200 WUntil/]);
  await expectAccessible(page);
  await expectLoad(100);

  await values.first().click();
  await page.getByLabel('Start date').fill('2017-05-01');
  await pressButton(page, 'Save');
  await expect(values).toContainText(['Since 1 May 2017', 'Until 30 Apr 2017']);
  await expectLoad(25);

  await values.first().click();
  await pressButton(page, 'Delete this value');
  await expect(values).toContainText(['200 WAll history']);
  await expectLoad(100);

  await pressButton(page, 'Add earlier Threshold power · Ride');
  await page.getByLabel('Until', { exact: true }).fill('2018-12-31');
  await getTextbox(page, 'Threshold power · Ride').fill('250');
  await pressButton(page, 'Save');
  await expect(values).toContainText(['200 WSince 1 Jan 2019', '250 WUntil 31 Dec 2018']);
  await expectLoad(64);
});

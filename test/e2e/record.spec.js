import { expect, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  callService,
  getButton,
  getByRole,
  getHeading,
  getText,
  getToast,
  pressButton,
  reloadApp,
} from './pages/appPage.js';
import {
  finishRecording,
  getRecording,
  getSimulator,
  openRecordTab,
  skipFiveMinutes,
  startRecording,
} from './pages/recordPage.js';

test('a recording survives a full disk and a reload, and can be trimmed', async ({ page }) => {
  await openRecordTab(page);
  await startRecording(page, 'Run');
  await expect(getText(page, 'No heart rate sensor')).toBeVisible();
  await getSimulator(page).getByLabel('Disk full').check();
  await skipFiveMinutes(page);
  await pressButton(page, 'Lap');
  await expect(getText(page, /^Storage is full/)).toBeVisible();
  const { totals } = await getRecording(page);
  await getSimulator(page).getByLabel('Disk full').uncheck();
  await expect(getText(page, /^Storage is full/)).toBeHidden();

  await reloadApp(page);
  await expect(getHeading(page, 'Your recording is safe')).toBeVisible();
  const { totals: restoredTotals } = await getRecording(page);
  expect(restoredTotals.distanceM).toBeGreaterThanOrEqual(totals.distanceM);
  await pressButton(page, 'Resume');
  await expect(getText(page, 'Lap 2')).toBeVisible();
  await skipFiveMinutes(page);
  const activity = await finishRecording(page);
  expect(activity).toMatchObject({ lapCount: 2, recordingReport: { interruptions: { count: 1 } } });
  expect(activity.distanceM).toBeGreaterThan(restoredTotals.distanceM + 800);

  await pressButton(page, 'Trim start or end');
  await pressButton(page, 'Move the end back');
  await pressButton(page, /^Keep \d/);
  await expect(getToast(page)).toContainText('Activity trimmed');
  const trimmed = await callService(page, 'activities.getActivity', activity.id);
  expect(trimmed.elapsedS).toBe(activity.elapsedS - 5);
});

test('the live view shows sensors and chosen fields, and other tabs lead back', async ({
  page,
}) => {
  await openRecordTab(page);
  await pressButton(page, 'Recording options');
  await getByRole(page, 'checkbox', 'Ascent').click();
  await pressButton(page, 'Sensors');
  await pressButton(page, 'Pair Chest strap');
  await expect(getText(page, /battery 80%/)).toBeVisible();
  await getByRole(page, 'tab', 'Record').click();
  await startRecording(page, 'Run');
  await skipFiveMinutes(page);
  await expect(getText(page, /^Zone \d/)).toBeVisible();
  await expect(getText(page, 'Ascent, m')).toBeVisible();
  await expectAccessible(page);
  await getSimulator(page).getByLabel('Sensors in range').uncheck();
  await skipFiveMinutes(page);
  await expect(getText(page, 'No signal from the sensor')).toBeVisible();

  await pressButton(page, 'Pause');
  await pressButton(page, 'Minimise recording');
  await pressButton(page, /^Paused 1\d:\d\d/);
  await expect(getButton(page, 'Resume')).toBeVisible();
});

import { expect, test } from './fixtures.js';
import { getApp, getDialog, getText, pressButton } from './pages/appPage.js';
import {
  finishRecording,
  openRecordTab,
  setSimulatorOption,
  skipFiveMinutes,
  startRecording,
} from './pages/recordPage.js';

test('acceptance 2: a recorded walk has a distance, a map and a place name', async ({ page }) => {
  await openRecordTab(page);
  await startRecording(page, 'Walk');
  await skipFiveMinutes(page);
  const { distanceM } = await finishRecording(page);
  expect(distanceM).toBeGreaterThan(300);
  await expect(getText(page, (distanceM / 1000).toFixed(2)).first()).toBeVisible();
  await expect(getApp(page).getByTitle(/map/i).filter({ visible: true }).first()).toBeVisible();
  await expect(getText(page, /Sweden/).first()).toBeVisible();
});

test('acceptance 3: without location, an indoor activity saves with distance 0', async ({
  page,
}) => {
  await openRecordTab(page);
  await setSimulatorOption(page, 'Location access', 'Denied');
  await expect(getText(page, 'No access to location')).toBeVisible();
  await pressButton(page, 'Start');
  await expect(getDialog(page)).toContainText('Lapwing needs your location');
  await pressButton(page, 'Record indoors');
  await expect(getDialog(page)).toBeHidden();
  await skipFiveMinutes(page);
  const activity = await finishRecording(page);
  expect(activity).toMatchObject({ isIndoor: true, distanceM: 0 });
  expect(activity.durationS).toBeGreaterThanOrEqual(300);
});

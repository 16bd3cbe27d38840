import { buildFileActivity, buildGpx } from '../support/activityFiles.js';
import { describeMotion } from '../support/repair/buildMotionDraft.js';
import { expect, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  getApp,
  getButton,
  getByRole,
  getDialog,
  getHeading,
  getText,
  getToast,
  openApp,
  openTab,
  pressButton,
  reloadApp,
} from './pages/appPage.js';
import { openFilesFromOtherApp } from './pages/importPage.js';
import { dragBy, expectTitles, getRow } from './pages/listPage.js';
import { finishWatchWorkout, openWatchScreen } from './pages/watchPage.js';

const buildRunFile = (title, phases, fields) => ({
  name: `${title}.gpx`,
  content: buildGpx(buildFileActivity(describeMotion(phases, { title, ...fields }))),
});

test('a trimmed watch workout is reverted after a restart', async ({ page }) => {
  const row = getApp(page).getByTestId('activity-row');
  await openApp(page);
  await openWatchScreen(page, 'Settings');
  await pressButton(page, 'Connect Health');
  await expect(getHeading(page, 'Up to date')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Activities');
  await finishWatchWorkout(page, 'Now');
  const originalName = await row.getAttribute('aria-label');

  await row.click();
  await pressButton(page, 'Repair');
  await dragBy(page, getByRole(page, 'slider', 'End of the range'), -120);
  const selectedTime = getApp(page).getByTestId('range-durationS');
  const previewCells = getByRole(page, 'row', /^After/).getByRole('cell');
  const keptTime = await getByRole(page, 'slider', 'End of the range').getAttribute(
    'aria-valuetext',
  );
  await expect(selectedTime).toContainText(keptTime);
  await expect(previewCells).toContainText([keptTime]);
  await expectAccessible(page);
  await pressButton(page, /^Keep \d/);
  await expect(getToast(page)).toContainText('Activity trimmed');

  await reloadApp(page);
  await expect(row).toContainText(keptTime);
  await expect(row).not.toHaveAccessibleName(originalName);
  await row.click();
  await pressButton(page, /^Sources and repairs/);
  await pressButton(page, 'Revert: Trimmed the end');
  await expect(getToast(page)).toContainText('Repair reverted');
  await openTab(page, 'Activities');
  await expect(row).toContainText(originalName.match(/[\d:]+:\d\d/)[0]);
});

test('a half marathon in two files has its best once they are joined', async ({ page }) => {
  await openApp(page);
  await openFilesFromOtherApp(page, [
    buildRunFile('First', [[3000, 4]], { startTime: '2026-05-03T07:00:00Z' }),
    buildRunFile('Second', [[2400, 4]], { startTime: '2026-05-03T07:50:40Z', startM: 12_000 }),
  ]);
  await pressButton(page, 'View activities');
  await pressButton(page, /^Select/);
  for (const title of ['First', 'Second']) await getRow(page, title).click();
  await pressButton(page, 'Join');
  await expect(getDialog(page)).toContainText('21.60');
  await getDialog(page).getByRole('button', { name: 'Join', exact: true }).click();
  const row = getApp(page).getByTestId('activity-row');
  await expect(row).toHaveText([/1:30:00/]);
  await row.click();
  // 21,097.5 m at 4 m/s, and the 40 s between the files.
  await expect(getText(page, '1:28:34')).toBeVisible();
});

test('an import finds a drive home, and one tap removes it', async ({ page }) => {
  const phases = [
    [1200, 3],
    [600, 14],
  ];
  await openApp(page);
  await openFilesFromOtherApp(page, [buildRunFile('Trails', phases)]);
  await expect(getText(page, 'Found 1 thing that may need repair')).toBeVisible();
  await pressButton(page, 'Review');
  await expect(getButton(page, /^Did you drive home/)).toContainText('Last 10:00 at 50 km/h');
  await expect(getText(page, 'Distance 12.00 → 3.60 km')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Trim');
  await expect(getHeading(page, 'Nothing needs attention')).toBeVisible();
  await reloadApp(page);
  await expectTitles(page, ['Trails']);
  await expect(getRow(page, 'Trails')).toContainText('20:00');
});

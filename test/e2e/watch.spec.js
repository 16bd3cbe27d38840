import { expect, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  getApp,
  getButton,
  getHeading,
  getText,
  getToast,
  openApp,
  openTab,
  pressButton,
  pressToastButton,
  reloadApp,
} from './pages/appPage.js';
import {
  finishWatchWorkout,
  getWorkoutRows,
  openWatchScreen,
  pressPanelButton,
  setHealthPermission,
} from './pages/watchPage.js';

test('a watch workout arrives without a tap, gains its route and is never duplicated', async ({
  page,
}) => {
  const activityRows = getApp(page).getByTestId('activity-row');
  await openApp(page);
  await openWatchScreen(page, 'Settings');
  await pressButton(page, 'Connect Health');
  await expect(getHeading(page, 'Up to date')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Activities');

  await finishWatchWorkout(page, 'Later');
  await expect(activityRows).toHaveCount(1);
  await expect(activityRows).not.toContainText('Göteborg');
  await expect(getToast(page)).toContainText('New workout from your watch');
  await pressToastButton(page, 'View');
  await expect(getButton(page, 'Edit')).toBeVisible();
  await pressPanelButton(page, 'Deliver late routes');
  await expect(getText(page, /Göteborg/)).toBeVisible();

  await pressPanelButton(page, 'Copy by a second app');
  await reloadApp(page);
  await openWatchScreen(page, 'Record');
  await expect(getWorkoutRows(page).filter({ hasText: 'Duplicate' })).toBeVisible();
  await expect(activityRows).toHaveCount(1);

  await finishWatchWorkout(page, 'After consent');
  await pressButton(page, 'Allow route');
  await expect(getToast(page)).toContainText('Route added');
  await expect(getText(page, /needs your permission/)).toBeHidden();
  await expectAccessible(page);
});

test('Import from Health shows a notice when denied, and a result when allowed', async ({
  page,
}) => {
  await openApp(page);
  await setHealthPermission(page, 'Deny');
  await pressPanelButton(page, 'Load history');
  await pressButton(page, 'Import from Health');
  await pressButton(page, 'Import');
  await expect(getApp(page).getByRole('alert')).toContainText('Health permission was denied');
  await expectAccessible(page);

  await setHealthPermission(page, 'Allow');
  await pressButton(page, 'Import');
  await expect(getApp(page).getByTestId('import-counts')).toHaveText(
    /^2\d\simported, 0\sskipped \(duplicates\), 0\sfailed$/,
  );
});

import { expect, test } from './fixtures.js';
import { getButton, getHeading, getToast, openApp } from './pages/appPage.js';
import {
  addActivities,
  chooseFilters,
  chooseSort,
  expectTitles,
  swipeToDelete,
} from './pages/listPage.js';

test('acceptance 1: a fresh install shows the empty list with three buttons', async ({ page }) => {
  await openApp(page);
  await expect(getHeading(page, 'No activities yet')).toBeVisible();
  for (const name of ['Record', 'Import file', 'Import from Health']) {
    await expect(getButton(page, name)).toBeVisible();
  }
});

test('acceptance 5: filtering by Run and sorting by distance shows the runs, longest first', async ({
  page,
}) => {
  await openApp(page);
  await addActivities(page, [
    { title: 'Short run', distanceM: 5000 },
    { title: 'Ride', sport: 'ride', distanceM: 15_000 },
    { title: 'Swim', sport: 'swim', distanceM: 1500 },
    { title: 'Long run', distanceM: 9000 },
  ]);
  await chooseFilters(page, ['Run 2']);
  await chooseSort(page, 'Distance, Longest');
  await expectTitles(page, ['Long run', 'Short run']);
});

test('acceptance 12: undo restores deleted activities', async ({ page }) => {
  await openApp(page);
  await addActivities(page, [{ title: 'Third' }, { title: 'Second' }, { title: 'First' }]);
  await swipeToDelete(page, 'Second');
  await swipeToDelete(page, 'First');
  await expectTitles(page, ['Third']);
  await getToast(page).getByText('2 activities deleted').click();
  await expectTitles(page, ['Third', 'Second', 'First']);
});

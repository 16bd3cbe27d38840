import { expect, test } from './fixtures.js';
import { callService, getHeading, getToast, openTab } from './pages/appPage.js';
import { addItem, addRunByHand, getItemCard, getPastDate } from './pages/equipmentPage.js';
import { addActivities, getRow, swipeToDelete } from './pages/listPage.js';
import { openAppAsSubscriber, openProFeature } from './pages/proPage.js';

test('acceptance 10: a run that takes shoes to 95 of 100 km shows a warning', async ({ page }) => {
  await openAppAsSubscriber(page);
  await openProFeature(page, 'Equipment');
  await addItem(page, {
    Name: 'Trainers',
    startDate: getPastDate(2),
    'Distance limit': '100',
    'Already used': '85',
  });
  await expect(getHeading(page, 'Trainers')).toBeVisible();

  await addRunByHand(page, '10');
  await expect(getToast(page)).toContainText('Trainers: 95% worn');
  await expect(page.getByRole('tab', { name: 'Pro, 1 item needs attention' })).toBeVisible();
  await openProFeature(page, 'Equipment');
  await expect(getItemCard(page, 'Trainers')).toContainText('95 of 100 km');
});

test('acceptance 12: undo restores a deleted activity, and without it usage drops', async ({
  page,
}) => {
  await openAppAsSubscriber(page);
  const shoes = { name: 'Trainers', type: 'shoe', limitKm: 600, initialKm: 100 };
  const { id } = await callService(page, 'equipment.createEquipment', shoes);
  await addActivities(page, [{ title: 'Easy run', distanceM: 10_000, equipmentIds: [id] }]);

  await swipeToDelete(page, 'Easy run');
  await getToast(page).click();
  await expect(getRow(page, 'Easy run')).toBeVisible();
  await openProFeature(page, 'Equipment');
  await expect(getItemCard(page, 'Trainers')).toContainText('110 of 600 km');

  await openTab(page, 'Activities');
  await swipeToDelete(page, 'Easy run');
  await openTab(page, 'Pro');
  await expect(getItemCard(page, 'Trainers')).toContainText('100 of 600 km');
});

import { saveDailyActivities } from '../support/listFixtures.js';
import { test } from './desktopFixture.js';
import { expect } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  callService,
  chooseOption,
  getButton,
  getDialog,
  getHeading,
  getTextbox,
  getToast,
  openTab,
  pressButton,
  pressToastButton,
} from './pages/appPage.js';
import {
  createDesktopPage,
  expectPaneTitle,
  openDesktopWindow,
  openSection,
  selectRow,
  sortByColumn,
} from './pages/desktopPage.js';
import { getItemCard } from './pages/equipmentPage.js';
import { addActivities, expectTitles, expectTotal, getList, getRow } from './pages/listPage.js';
import { openAppAsSubscriber, openProFeature } from './pages/proPage.js';

const buildRuns = count =>
  Array.from({ length: count }, (_, index) => ({ title: `Run ${index + 1}` }));

test('a double tap is one action, and only its button makes a toast undo', async ({ page }) => {
  await openAppAsSubscriber(page);
  await addActivities(page, buildRuns(100));
  const { id } = await callService(page, 'equipment.createEquipment', {
    name: 'Trainers',
    type: 'shoe',
  });
  for (const name of ['Wash', 'Dry'])
    await callService(page, 'equipment.createReminder', id, { name, intervalKm: 100 });
  const serviceRows = getButton(page, /^(Wash|Dry) .*\d{4}/);
  await openProFeature(page, 'Equipment');
  await getItemCard(page, 'Trainers').click();

  await getButton(page, 'Done: Wash').dblclick({ delay: 80 });
  await getToast(page).getByText(/Wash/).click();
  await expectAccessible(page);
  await expect(serviceRows).toHaveCount(1);
  await openTab(page, 'Activities');
  const list = await getList(page).boundingBox();
  const toast = await getToast(page).boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  expect(toast.y).toBeGreaterThanOrEqual(list.y + list.height);
  expect(toast.y + toast.height).toBeLessThanOrEqual(tabBar.y);
  await pressToastButton(page, 'Undo');
  await expect(getToast(page)).toContainText('Undone');
  await openTab(page, 'Pro');
  await expect(serviceRows).toHaveCount(0);

  await openTab(page, 'Settings');
  await pressButton(page, /^Export all data/);
  await getButton(page, 'Export').dblclick({ delay: 80 });
  await expect(getToast(page)).toContainText('All data exported');
});

test('the desktop selects, undoes and keeps its position', async ({ desktop }) => {
  const { page } = desktop;
  await saveDailyActivities(desktop.services, buildRuns(100));
  await expectPaneTitle(page, 'Run 1');
  await getHeading(page, 'Activities').click();
  await getList(page).hover();
  await page.mouse.wheel(0, 1000);
  await selectRow(page, 'Run 35', ['ControlOrMeta']);
  await selectRow(page, 'Run 37', ['ControlOrMeta']);
  await expect(getHeading(page, '2 selected')).toBeVisible();
  await selectRow(page, 'Run 39', ['ControlOrMeta', 'Shift']);
  await expect(getHeading(page, '4 selected')).toBeVisible();
  await page.keyboard.press('Delete');
  await getDialog(page).getByRole('button', { name: 'Delete' }).click();
  await expectTotal(page, 'count', '96');
  await expect(getToast(page)).toContainText('4 activities deleted');
  await page.keyboard.press('ControlOrMeta+z');
  await expectTotal(page, 'count', '100');

  await selectRow(page, 'Run 40', ['ControlOrMeta']);
  await page.keyboard.press('Escape');
  await expectPaneTitle(page, 'Run 40');
  await page.reload();
  await expectPaneTitle(page, 'Run 40');
  await expect(getRow(page, 'Run 40')).toBeInViewport();

  await page.keyboard.press('e');
  await getTextbox(page, 'Title').fill('Harbour tempo');
  await page.evaluate(() => history.back());
  await pressButton(page, 'Keep editing');
  const dialogPromise = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await dialogPromise).dismiss();
  await getTextbox(page, 'Title').press('Escape');
  await pressButton(page, 'Keep editing');
  await getTextbox(page, 'Title').press('Enter');
  await expectPaneTitle(page, 'Harbour tempo');

  await openSection(page, 'Analyze');
  await openSection(page, 'Settings');
  await pressButton(page, /^About/);
  await page.reload();
  await getButton(page, 'Back').waitFor();
  await page.keyboard.press('Escape');
  await expect(getHeading(page, 'Settings')).toBeVisible();
  await page.waitForFunction(() => history.state.index === 2);
  await page.goBack();
  await expect(getHeading(page, 'Analyze')).toBeVisible();
  await page.goBack();
  await expect(getRow(page, 'Harbour tempo')).toBeInViewport();
});

test('two desktop windows share their settings', async ({ desktop: { page, services, url } }) => {
  await saveDailyActivities(services, [
    { title: 'Short', distanceM: 3000 },
    { title: 'Long', distanceM: 8047 },
  ]);
  const otherPage = await createDesktopPage(page);
  await openDesktopWindow(otherPage, url);
  await openSection(page, 'Settings');
  await chooseOption(page, 'Imperial');
  await sortByColumn(otherPage, 'Distance');
  await expect(getRow(otherPage, 'Long')).toContainText('5.00');
  await openSection(page, 'Activities');
  await expectTitles(page, ['Long', 'Short']);
  await page.reload();
  await expect(getRow(page, 'Long')).toContainText('5.00');
});

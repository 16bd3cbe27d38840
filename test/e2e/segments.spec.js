import { buildPathDraft } from '../support/segments/segmentRoutes.js';
import { expect, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  callService,
  getButton,
  getByRole,
  getDialog,
  getPanelSection,
  getText,
  getToast,
  openTab,
  pressButton,
} from './pages/appPage.js';
import { getRow } from './pages/listPage.js';
import { getStore, openAppAsSubscriber, openProFeature } from './pages/proPage.js';
import { expectRangeDistance, getEffortRows, saveSegment } from './pages/segmentsPage.js';

test('a segment is created without the map, edited and deleted', async ({ page }) => {
  await openAppAsSubscriber(page);
  const [{ activity }] = await callService(page, 'activities.saveDrafts', [
    buildPathDraft({ title: 'Steady', sport: 'other', intervalS: 25 }),
  ]);
  await getRow(page, 'Steady').click();
  await pressButton(page, 'New segment from this route');
  await pressButton(page, 'Move the start forward');
  await getByRole(page, 'slider', 'End of the range').press('ArrowLeft');
  await expectRangeDistance(page, '1.96 km');
  await expectAccessible(page);
  await saveSegment(page, 'Hill');
  await expect(getEffortRows(page)).toHaveText([/8:20.*Top/]);
  await expectAccessible(page);

  await callService(page, 'activities.updateActivity', activity.id, { sport: 'run' });
  await expect(getText(page, /counts when its sport is Other/)).toBeVisible();
  await pressButton(page, 'Segment options');
  await pressButton(page, 'Edit segment');
  await pressButton(page, 'Sport: Other');
  await getByRole(page, 'radio', 'Run').click();
  await saveSegment(page, 'Long hill');
  await pressButton(page, 'Back');
  await pressButton(page, /^Long hill.*#1 of 1/);
  await pressButton(page, 'Segment options');
  await pressButton(page, 'Delete segment');
  await getDialog(page).getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getButton(page, 'New segment from this route')).toBeVisible();
  await expect(getButton(page, /^Long hill/)).toBeHidden();
});

test('Strava is connected, imported from, and replaced by the archive when unavailable', async ({
  page,
}) => {
  const panel = getPanelSection(page, 'Segments');
  await openAppAsSubscriber(page);
  await openProFeature(page, 'Segments');
  await pressButton(page, 'Import from Strava');
  await pressButton(page, 'Connect to Strava');
  await pressButton(page, 'Import starred segments');
  await expect(getToast(page)).toContainText('4 segments imported.');
  await expectAccessible(page);

  await getStore(page).getByRole('button', { name: 'Lapse subscription' }).click();
  await expect(getButton(page, 'New segment')).toBeHidden();
  await expect(getButton(page, /No efforts/)).toHaveCount(4);

  await openTab(page, 'Settings');
  await pressButton(page, 'Strava Connected');
  await pressButton(page, 'Disconnect');
  await pressButton(page, 'Close');
  await expect(getButton(page, 'Strava Not connected')).toBeVisible();
  await panel.getByLabel('Strava available').uncheck();
  await pressButton(page, 'Strava Unavailable');
  await pressButton(page, 'Import a Strava archive');
  await expect(getButton(page, 'Choose files')).toBeVisible();
});

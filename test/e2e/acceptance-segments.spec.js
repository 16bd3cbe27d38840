import { expect, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import { getButton, getHeading, getText, openApp, openTab, pressButton } from './pages/appPage.js';
import { openFilesFromOtherApp } from './pages/importPage.js';
import { getPaywall, openAppAsSubscriber, openProFeature } from './pages/proPage.js';
import {
  buildRunFile,
  getEffortRows,
  saveSegment,
  startSegment,
  tapRoute,
} from './pages/segmentsPage.js';

test('acceptance 8: a free user meets the paywall, and a purchase unlocks Segments', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Pro');
  await expect(getPaywall(page)).toBeVisible();
  await expect(getText(page, /^Segments$/)).toBeVisible();
  await expect(getButton(page, /^Segments/)).toBeHidden();
  await expectAccessible(page);

  await pressButton(page, 'Start 7-day free trial');
  await openProFeature(page, 'Segments');
  await expect(getHeading(page, 'No segments yet')).toBeVisible();
  await expect(getButton(page, 'New segment')).toBeEnabled();
});

test('acceptance 9: a second activity on a segment’s route gives two ranked efforts', async ({
  page,
}) => {
  await openAppAsSubscriber(page);
  await openFilesFromOtherApp(page, [buildRunFile('Steady', '2026-05-03T07:00:00Z', 600)]);
  await pressButton(page, 'Close');
  await openProFeature(page, 'Segments');
  await startSegment(page, 'Steady');
  await tapRoute(page, 0.25);
  await expect(getText(page, 'Length 1.50 km')).toBeVisible();
  await tapRoute(page, 0.75);
  await expect(getText(page, 'Length 1.00 km')).toBeVisible();
  await saveSegment(page, 'Middle kilometre');

  await openFilesFromOtherApp(page, [buildRunFile('Tempo', '2026-05-10T07:00:00Z', 500)]);
  await pressButton(page, 'Close');
  await expect(getEffortRows(page)).toHaveText([/^1Tempo.*4:10.*Top/, /^2Steady.*5:00\+0:50/]);
});

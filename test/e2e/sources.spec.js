import { buildFileActivity, buildGpx } from '../support/activityFiles.js';
import { buildTrackDraft } from '../support/buildDraft.js';
import { buildZip } from '../support/buildZip.js';
import { test } from './desktopFixture.js';
import { expect } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  callService,
  getByRole,
  getDialog,
  getHeading,
  getText,
  getTextbox,
  openApp,
  openTab,
  pressButton,
  reloadApp,
} from './pages/appPage.js';
import { getPane, openSection, selectRow } from './pages/desktopPage.js';
import { addItem, getPastDate } from './pages/equipmentPage.js';
import { importFiles, openFilesFromOtherApp } from './pages/importPage.js';
import { expectTitles, getRow, swipeToDelete } from './pages/listPage.js';
import { openAppAsSubscriber } from './pages/proPage.js';
import { setNetwork, startPairing, submitCode } from './pages/syncPage.js';

const buildRun = (title, dayCount) => ({
  title,
  startTime: `${getPastDate(dayCount)}T07:00:00Z`,
  durationS: 600,
  distanceM: 1800,
  intervalS: 5,
});

const buildRunFile = (title, dayCount) => ({
  name: `${title}.gpx`,
  content: buildGpx(buildFileActivity(buildRun(title, dayCount))),
});

const confirmDialog = (page, name) =>
  getDialog(page).getByRole('button', { name, exact: true }).click();

test('what the devices did apart survives their sync', async ({ page: phonePage, desktop }) => {
  const desktopPage = desktop.page;
  await openAppAsSubscriber(phonePage);

  await test.step("S8: the desktop's deletion spares the phone's own import", async () => {
    const files = [buildRunFile('Easy', 1), buildRunFile('Hills', 2)];
    const content = await buildZip(
      Object.fromEntries(files.map(file => [file.name, file.content])),
    );
    await openFilesFromOtherApp(phonePage, [{ name: 'runs.zip', content }]);
    await pressButton(phonePage, 'View activities');
    await pressButton(desktopPage, 'Import');
    await importFiles(desktopPage, [{ name: 'runs.zip', content }]);
    await openSection(desktopPage, 'Activities');
    await selectRow(desktopPage, 'Easy');
    await selectRow(desktopPage, 'Hills', ['Shift']);
    await desktopPage.keyboard.press('Delete');
    await confirmDialog(desktopPage, 'Delete');
    await expect(getText(desktopPage, 'Recently deleted (2)')).toBeVisible();

    await submitCode(phonePage, await startPairing(phonePage, desktopPage));
    await expect(getHeading(phonePage, 'Computer in sync')).toBeVisible();
    await openTab(phonePage, 'Activities');
    await openSection(desktopPage, 'Activities');
    for (const page of [phonePage, desktopPage]) await expectTitles(page, ['Easy', 'Hills']);
  });

  await test.step('S1: a title and notes stay beside shoes linked to past runs', async () => {
    await setNetwork(phonePage, 'Cellular');
    await getRow(phonePage, 'Easy').click();
    await pressButton(phonePage, 'Edit');
    await getTextbox(phonePage, 'Title').fill('Harbour');
    await getTextbox(phonePage, 'Notes').fill('Windy');
    await pressButton(phonePage, 'Save');
    await openSection(desktopPage, 'Equipment');
    await addItem(desktopPage, { Name: 'Racer', startDate: getPastDate(5) });
    await pressButton(desktopPage, 'Link');

    await setNetwork(phonePage, 'WiFi');
    await openSection(desktopPage, 'Activities');
    await selectRow(desktopPage, 'Harbour');
    for (const [tabName, text] of Object.entries({ Notes: 'Windy', 'All data': 'Racer' })) {
      await getPane(desktopPage).getByText(tabName, { exact: true }).click();
      await expect(getText(phonePage, text)).toBeVisible();
      await expect(getPane(desktopPage)).toContainText(text);
    }
  });
});

test('a merge, a deletion and an import can be taken back', async ({ page }) => {
  await openApp(page);

  await test.step('choose a source, and separate', async () => {
    const buildCopy = (title, source, hr) =>
      buildTrackDraft({
        ...buildRun(title, 1),
        source,
        sourceId: `${source}:1`,
        getPoint: () => ({ hr }),
      });
    await callService(page, 'activities.saveDrafts', [buildCopy('Strap', 'recorded', 160)]);
    await callService(page, 'activities.saveDrafts', [buildCopy('Wrist', 'health', 145)]);
    await expectTitles(page, ['Strap']);
    await getRow(page, 'Strap').click();
    await pressButton(page, /^Sources and repairs/);
    await expect(getText(page, 'Avg 160 bpm')).toBeVisible();
    await expectAccessible(page);
    await getByRole(page, 'radiogroup', 'Heart rate').getByRole('radio', { name: 'Watch' }).click();
    await expect(getText(page, 'Avg 145 bpm')).toBeVisible();

    await pressButton(page, 'Separate');
    await openTab(page, 'Activities');
    await expect(getRow(page, 'Strap')).toContainText('160');
    await expect(getRow(page, 'Wrist')).toContainText('145');
  });

  await test.step('undo an import after a restart', async () => {
    await swipeToDelete(page, 'Strap');
    await openFilesFromOtherApp(page, [buildRunFile('Easy', 2), buildRunFile('Hills', 3)]);
    await reloadApp(page);
    await openTab(page, 'Settings');
    await pressButton(page, 'Past imports');
    await expect(getText(page, /2 imported/)).toBeVisible();
    await expectAccessible(page);
    await getByRole(page, 'button', /^Undo the import/)
      .first()
      .click();
    await confirmDialog(page, 'Undo');
    await openTab(page, 'Activities');
    await expectTitles(page, ['Wrist']);
  });

  await test.step('restore and erase in Recently deleted', async () => {
    await pressButton(page, 'Recently deleted (3)');
    await expect(getText(page, '30 days left')).toHaveCount(3);
    await expectAccessible(page);
    await pressButton(page, 'Restore Hills');
    await pressButton(page, 'Delete Strap now');
    await confirmDialog(page, 'Delete now');
    await expect(getText(page, '30 days left')).toHaveCount(1);
    await pressButton(page, 'Delete all');
    await confirmDialog(page, 'Delete all');
    await expect(getText(page, 'Nothing deleted')).toBeVisible();
    await pressButton(page, 'Back');
    await expectTitles(page, ['Wrist', 'Hills']);
  });
});

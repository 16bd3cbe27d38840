import { test } from './desktopFixture.js';
import { expect } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  callService,
  getHeading,
  getText,
  getTextbox,
  openTab,
  pressButton,
  reloadApp,
} from './pages/appPage.js';
import { expectPaneTitle, getSidebar, openSection, selectRow } from './pages/desktopPage.js';
import { addActivities, expectTitles } from './pages/listPage.js';
import { getPaywall } from './pages/proPage.js';
import {
  finishRecording,
  openRecordTab,
  skipFiveMinutes,
  startRecording,
} from './pages/recordPage.js';
import { openSyncScreen, setNetwork, startPairing, submitCode } from './pages/syncPage.js';

test('a paired phone and desktop hold the same library', async ({ page: phonePage, desktop }) => {
  const desktopPage = desktop.page;
  await openRecordTab(phonePage);
  await addActivities(phonePage, [{ title: 'Earlier run' }]);

  await test.step('pair with the code that the desktop shows', async () => {
    const code = await startPairing(phonePage, desktopPage);
    await expectAccessible(desktopPage);
    await submitCode(phonePage, code === '000 000' ? '000001' : '000000');
    await expect(getText(phonePage, /^That is not the code/)).toBeVisible();
    await submitCode(phonePage, code);
    await expect(getHeading(phonePage, 'Computer in sync')).toBeVisible();
    await expect(getSidebar(desktopPage)).toContainText('Phone in sync');
    await expectAccessible(phonePage);
  });

  await test.step('subscribing on the phone unlocks Pro on the desktop', async () => {
    await openSection(desktopPage, 'Equipment');
    await expect(getPaywall(desktopPage)).toBeVisible();
    await callService(phonePage, 'billing.purchase');
    await expect(getHeading(desktopPage, 'Equipment')).toBeVisible();
    await expect(getPaywall(desktopPage)).toBeHidden();
  });

  await test.step('a recording reaches the desktop with its track', async () => {
    await openSection(desktopPage, 'Activities');
    await openTab(phonePage, 'Record');
    await startRecording(phonePage, 'Run');
    await skipFiveMinutes(phonePage);
    const { id, title } = await finishRecording(phonePage);
    await expectTitles(desktopPage, [title, 'Earlier run']);
    expect(await desktop.services.activities.getSeries(id)).toEqual(
      await callService(phonePage, 'activities.getSeries', id),
    );
    await selectRow(desktopPage, title);
    await expectPaneTitle(desktopPage, title);
  });

  await test.step('an edit on the desktop reaches the restarted phone', async () => {
    await reloadApp(phonePage);
    await pressButton(desktopPage, 'Edit');
    await getTextbox(desktopPage, 'Title').fill('Harbour tempo');
    await pressButton(desktopPage, 'Save');
    await expectTitles(phonePage, ['Harbour tempo', 'Earlier run']);
  });

  await test.step('a deletion waits for WiFi', async () => {
    await openSyncScreen(phonePage);
    await setNetwork(phonePage, 'Cellular');
    await expect(getHeading(phonePage, 'Waiting for network')).toBeVisible();
    await selectRow(desktopPage, 'Harbour tempo');
    await desktopPage.keyboard.press('Delete');
    await expect(getSidebar(desktopPage)).toContainText('Waiting for phone');

    await setNetwork(phonePage, 'WiFi');
    await openTab(phonePage, 'Activities');
    for (const page of [phonePage, desktopPage]) await expectTitles(page, ['Earlier run']);
  });

  await test.step('unpairing on the phone unpairs the desktop', async () => {
    await openTab(phonePage, 'Settings');
    await pressButton(phonePage, /^Unpair ./);
    await pressButton(phonePage, 'Unpair');
    await expect(getSidebar(desktopPage)).toContainText('Pair your phone');
  });
});

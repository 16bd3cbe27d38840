import { expect, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  chooseOption,
  getButton,
  getByRole,
  getDialog,
  getHeading,
  getPanelSection,
  getText,
  getTextbox,
  getToast,
  openTab,
  pressButton,
  reloadApp,
} from './pages/appPage.js';
import {
  addItem,
  createItem,
  fillDate,
  fillItemForm,
  getItemCard,
  getPartTile,
  getPastDate,
  getPastTimeMs,
  toggleItem,
} from './pages/equipmentPage.js';
import { addActivities, expectTitles, getRow } from './pages/listPage.js';
import { getPaywall, getStore, openAppAsSubscriber, openProFeature } from './pages/proPage.js';
import { finishWatchWorkout, openWatchScreen } from './pages/watchPage.js';

const buildRide = (title, dayCount, distanceM) => ({
  title,
  sport: 'ride',
  startTimeMs: getPastTimeMs(dayCount),
  distanceM,
});

test('a chain follows its bike through a replacement, a corrected date and a move', async ({
  page,
}) => {
  await openAppAsSubscriber(page);
  await addActivities(page, [buildRide('Old ride', 20, 60_000), buildRide('New ride', 5, 30_000)]);
  await openProFeature(page, 'Equipment');
  await addItem(page, { type: 'Bike', Name: 'Road bike', startDate: getPastDate(30) });
  await expect(getDialog(page)).toContainText(/Link 2 rides\?.*adds 90 km/);
  await pressButton(page, 'Link');

  await pressButton(page, 'Add part');
  await fillItemForm(page, { Name: 'Chain', startDate: getPastDate(30), 'Distance limit': '200' });
  await expectAccessible(page);
  await pressButton(page, 'Add equipment');
  await expect(getPartTile(page, 'Chain')).toContainText('110 km left');
  await expectAccessible(page);

  await getPartTile(page, 'Chain').click();
  await pressButton(page, 'Replace');
  await getTextbox(page, 'Name of the new one').fill('Waxed chain');
  await pressButton(page, 'Replace');
  await getPartTile(page, 'Waxed chain').click();
  await pressButton(page, 'Details');
  await expect(getText(page, 'Lasted 90 km')).toBeVisible();

  await pressButton(page, /^Fitted to Road bike/);
  await fillDate(page, 'When, date', getPastDate(10));
  await pressButton(page, 'Save');
  await expect(getText(page, 'Lasted 60 km')).toBeVisible();

  await pressButton(page, 'Move');
  await fillDate(page, 'When, date', getPastDate(15));
  await pressButton(page, 'Move 1 part');
  await expect(getText(page, /cannot be in two places at once/)).toBeVisible();
  await fillDate(page, 'When, date', getPastDate(2));
  await pressButton(page, 'Move 1 part');
  await expect(getToast(page)).toContainText('1 part moved');

  await pressButton(page, 'Activities 1 ride');
  await expectTitles(page, ['New ride']);
  await openTab(page, 'Pro');
  await expect(getItemCard(page, 'Waxed chain')).toContainText('On the shelf');
  await getItemCard(page, 'Waxed chain').click();
  await pressButton(page, 'Delete this item');
  await pressButton(page, 'Delete');
  await expect(getItemCard(page, 'Road bike')).toContainText('90 km · 2 rides');
  await expect(getItemCard(page, 'Waxed chain')).toBeHidden();
});

test('linked equipment is read-only after a lapse, until the user renews', async ({ page }) => {
  await openAppAsSubscriber(page);
  await addActivities(page, [
    { title: 'Easy run', startTimeMs: getPastTimeMs(2), distanceM: 8000 },
    { title: 'Long run', startTimeMs: getPastTimeMs(1), distanceM: 10_000 },
  ]);
  await openProFeature(page, 'Equipment');
  await addItem(page, { Name: 'Trainers', startDate: getPastDate(5) });
  await pressButton(page, 'Not now');

  await openTab(page, 'Activities');
  await pressButton(page, /attention/);
  await pressButton(page, 'Choose for all');
  await toggleItem(page, 'Trainers');
  await pressButton(page, 'Link');
  await pressButton(page, 'Back');
  await getRow(page, 'Easy run').click();
  await expect(getItemCard(page, 'Trainers')).toContainText('18 of 600 km');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Equipment: Trainers');
  await toggleItem(page, 'Trainers');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await openTab(page, 'Pro');
  await getItemCard(page, 'Trainers').click();
  await expect(getButton(page, 'Retire')).toBeVisible();

  await getStore(page).getByRole('button', { name: 'Lapse subscription' }).click();
  await expect(getText(page, 'Pro has ended. Its features are read-only.')).toBeVisible();
  await expect(getHeading(page, 'Trainers')).toBeVisible();
  await expect(getButton(page, /^(Edit|Replace|Retire|Add|Delete)/)).toHaveCount(0);
  await pressButton(page, 'Back');
  await expect(getItemCard(page, 'Trainers')).toContainText('10 of 600 km');
  await expect(getButton(page, 'Add equipment')).toBeHidden();

  await pressButton(page, 'Renew');
  await pressButton(page, 'Subscribe');
  await expect(getPaywall(page)).toBeHidden();
  await expect(getButton(page, 'Add equipment')).toBeVisible();
});

test('a rule takes trail runs to the trail shoes, and one tap corrects a workout', async ({
  page,
}) => {
  await openAppAsSubscriber(page);
  await createItem(page, { name: 'Daily trainers', type: 'shoe', defaultFor: ['run:outdoor'] });
  await createItem(page, { name: 'Trail shoes', type: 'shoe', limitKm: 700 });
  await addActivities(page, [
    { subSport: 'trail', startTimeMs: getPastTimeMs(3), distanceM: 12_000 },
  ]);
  await openWatchScreen(page, 'Settings');
  await pressButton(page, 'Connect Health');
  await expect(getHeading(page, 'Up to date')).toBeVisible();
  await pressButton(page, 'Back');

  await openProFeature(page, 'Equipment');
  await getItemCard(page, 'Trail shoes').click();
  for (const name of ['Add rule', 'Sub-sport', 'Trail']) await pressButton(page, name);
  await getByRole(page, 'switch', 'Add it 0 → 12 of 700 km').click();
  await expectAccessible(page);
  await pressButton(page, 'Save rules');
  await expect(getButton(page, 'Activities 1 run')).toBeVisible();

  // The workout's notice waits for the Undo of the rules, which a reload ends.
  await reloadApp(page);
  await openProFeature(page, 'Equipment');
  await getPanelSection(page, 'Watch').getByLabel('Trail run or gravel ride').check();
  await finishWatchWorkout(page, 'Now');
  await expect(getToast(page).getByRole('radio', { checked: true })).toHaveText(/Trail shoes/);
  await expect(getItemCard(page, 'Trail shoes')).toContainText('2 runs');
  await getToast(page).getByRole('radio', { name: 'Daily trainers' }).click();
  await expect(getItemCard(page, 'Daily trainers')).toContainText('1 run');
});

/** A bike with four rides of 56 km and a tyre that lasts 300 km. Resolves the bike. */
async function arrangeBike(page) {
  await openAppAsSubscriber(page);
  const bike = await createItem(page, {
    name: 'Road bike',
    type: 'bike',
    rules: [{ sport: 'ride' }],
  });
  const tyre = { name: 'Winter tyre', type: 'tyre', limitKm: 300, price: 52 };
  await createItem(page, { ...tyre, bikeId: bike.id });
  await addActivities(
    page,
    ['Race', 'Club ride', 'Hills', 'Coast'].map((title, index) =>
      buildRide(title, 5 + index, 56_000),
    ),
  );
  await openProFeature(page, 'Equipment');
  return bike;
}

/** Runs in the page: the words of a text element that are cut off or broken across lines. */
function listIllegibleWords(element) {
  const bounds = element.getBoundingClientRect();
  return [...element.textContent.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
    const range = element.ownerDocument.createRange();
    range.setStart(element.firstChild, index);
    range.setEnd(element.firstChild, index + word.length);
    const [rect, ...otherRects] = range.getClientRects();
    const isInside = rect.right <= bounds.right + 1 && rect.bottom <= bounds.bottom + 1;
    return isInside && otherRects.length === 0 ? [] : word;
  });
}

test('a wheelset is swapped for one ride, and part tiles show long names whole', async ({
  page,
}) => {
  const { id: bikeId } = await arrangeBike(page);
  await getItemCard(page, 'Road bike').click();
  for (const position of ['front', 'rear']) {
    const name = `SwissStop FlashPro Continental Black Prince ${position}`;
    await createItem(page, { name, type: 'brakePads', bikeId, limitKm: 3000 });
    const nameText = getPartTile(page, name).getByText(name);
    expect(await nameText.evaluate(listIllegibleWords)).toEqual([]);
  }

  const addWheelset = async name => {
    await pressButton(page, /^Add a wheelset/);
    await fillItemForm(page, { Name: name });
    await pressButton(page, 'Add equipment');
  };
  await addWheelset('Winter wheels');
  await expect(getButton(page, /^Winter tyre 76 km left/)).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Swap');
  await addWheelset('Race wheels');
  await chooseOption(page, 'For one ride');
  await pressButton(page, 'Ride: Choose');
  await getDialog(page).getByRole('button', { name: /^Race/ }).click();
  await pressButton(page, 'Swap');
  await expect(getButton(page, /^Winter tyre 132 km left/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getItemCard(page, 'Race wheels Fine')).toContainText(
    /56 km · 5 parts.*Front tyre · 56 of/,
  );
});

test('looking ahead names what wears out by a date, and its cost', async ({ page }) => {
  await arrangeBike(page);
  // 224 km in 12 weeks leave the tyre 28.5 days, and add 160 km in 60 days.
  await pressButton(page, 'By date');
  await fillDate(page, 'Date', getPastDate(-20));
  await pressButton(page, 'Done');
  await expect(getText(page, '0 items')).toBeVisible();
  await pressButton(page, /^By \d/);
  await fillDate(page, 'Date', getPastDate(-60));
  await pressButton(page, 'Done');
  await expect(getItemCard(page, 'Winter tyre')).toContainText(/52.*224 km now.*38[3-7] of 300 km/);
  await expect(getText(page, 'Cost to replace').locator('..')).toContainText('£52');
  await expectAccessible(page);
});

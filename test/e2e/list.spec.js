import { expect, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  callService,
  chooseOption,
  getButton,
  getByRole,
  getDialog,
  getHeading,
  getText,
  getTextbox,
  getToast,
  openApp,
  openTab,
  pressButton,
  pressToastButton,
  reloadApp,
} from './pages/appPage.js';
import {
  addActivities,
  chooseFilters,
  chooseSort,
  dragBy,
  expectTitles,
  expectTotal,
  getList,
  getRow,
  listVisibleTitles,
  openManualEntry,
  searchActivities,
  swipeToDelete,
} from './pages/listPage.js';

const buildNumberedRuns = count =>
  Array.from({ length: count }, (_, index) => ({ title: `Run ${index}` }));

test.beforeEach(({ page }) => openApp(page));

test('finds the longest trail runs in France in one pair of shoes, and keeps that view', async ({
  page,
}) => {
  await callService(page, 'billing.purchase');
  const shoe = await callService(page, 'equipment.createEquipment', {
    name: 'Speedgoat',
    type: 'shoe',
  });
  const trailRun = {
    subSport: 'trail',
    place: 'Évian, France',
    equipmentIds: [shoe.id],
    durationS: 9000,
  };
  await addActivities(page, [
    { ...trailRun, title: 'Lakeside', distanceM: 12_000 },
    { ...trailRun, title: 'Old shoes', equipmentIds: [] },
    { ...trailRun, title: 'Dent d’Oche', distanceM: 31_000, notes: '100% mud' },
    { ...trailRun, title: 'Mendips', place: 'Cheddar, United Kingdom' },
    { ...trailRun, title: 'Road', subSport: null },
  ]);
  await chooseFilters(page, ['Run 5', 'Trail 4', 'France 3', 'Speedgoat 2']);
  await chooseSort(page, 'Pace or speed, Fastest');
  await expectTitles(page, ['Dent d’Oche', 'Lakeside']);
  await expect(getRow(page, 'Lakeside')).toContainText('12:30 /km');
  await expectTotal(page, 'distance', '43.0');

  await pressButton(page, 'Filters, 4 active');
  await expectAccessible(page);
  await pressButton(page, 'Save this view');
  await getTextbox(page, 'Name').fill('Alps');
  await pressButton(page, 'Save');
  await expect(getByRole(page, 'radio', 'Alps')).toBeChecked();
  await dragBy(page, getByRole(page, 'slider', 'Distance, At least'), 167);
  await pressButton(page, 'Show 1 activity');
  await reloadApp(page);
  await expectTitles(page, ['Dent d’Oche']);
  await pressButton(page, 'Remove filter 20 km or more');
  await expectTitles(page, ['Dent d’Oche', 'Lakeside']);

  await searchActivities(page, "% EVIAN d'oche");
  await expectTitles(page, ['Dent d’Oche']);
  await searchActivities(page, 'cheddar');
  await expect(getHeading(page, 'No matches')).toBeVisible();
  await pressButton(page, 'Clear filters');
  await pressButton(page, 'Date: All time');
  await getTextbox(page, 'From').fill('2026-09-28');
  await getTextbox(page, 'To').fill('2026-09-29');
  await pressButton(page, 'Show 2 activities');
  await expectTitles(page, ['Dent d’Oche', 'Mendips']);
  await pressButton(page, 'Filters, 1 active');
  await chooseOption(page, 'Alps');
  await pressButton(page, 'Close');
  await expectTitles(page, ['Dent d’Oche', 'Lakeside']);
});

test('jumps to a month and keeps its position through paging, an edit and a delete', async ({
  page,
}) => {
  await addActivities(page, buildNumberedRuns(1090));
  await expectTotal(page, 'count', '1,090');
  await expectAccessible(page);
  await getByRole(page, 'slider', 'Jump to a month').click();
  await expect(page.getByTestId('sticky-month')).toHaveText(
    'Apr 202530 activities · 150 km · 15h 00m',
  );
  const getTopNumber = async () => Number((await listVisibleTitles(page))[0]?.split(' ')[1]);
  await expect.poll(getTopNumber).toBe(519);

  // Each step is about 24 rows, so the window is extended upwards, and then trimmed on the way down.
  for (const direction of [...Array(4).fill(-1), ...Array(23).fill(1)]) {
    const previousNumber = await getTopNumber();
    await getList(page).evaluate((list, offset) => (list.scrollTop += offset), direction * 1850);
    await expect
      .poll(async () => Math.abs((await getTopNumber()) - previousNumber - direction * 24), {
        intervals: [25],
      })
      .toBeLessThanOrEqual(1);
  }

  const titles = await listVisibleTitles(page);
  await getRow(page, titles[2]).click();
  await pressButton(page, 'Edit');
  await getTextbox(page, 'Title').fill('Renamed');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await expectTitles(page, titles.with(2, 'Renamed'));
  await swipeToDelete(page, 'Renamed');
  await expect
    .poll(async () => (await listVisibleTitles(page)).slice(0, 3))
    .toEqual([titles[0], titles[1], titles[3]]);
  await openTab(page, 'Activities');
  await expect.poll(getTopNumber).toBe(0);
});

test('tags, changes and deletes all that match, each with one undo', async ({ page }) => {
  await addActivities(page, [{ title: 'Spin', sport: 'ride' }, ...buildNumberedRuns(150)]);
  await chooseFilters(page, ['Run 150']);
  await getRow(page, 'Run 0').click({ delay: 700 });
  await pressButton(page, 'Select all');
  await expect(getHeading(page, '150 selected')).toBeVisible();
  await getRow(page, 'Run 1').click();
  await expectTotal(page, 'distance', '745');
  await pressButton(page, 'Tag');
  await getTextbox(page, 'Add tags').fill('base');
  await pressButton(page, 'Apply');
  await expect(getToast(page)).toContainText('149 activities changed');
  expect(await callService(page, 'list.listTags')).toEqual([{ value: 'base', count: 149 }]);

  await pressButton(page, 'Select activities');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Sport');
  await chooseOption(page, 'Walk');
  await pressButton(page, 'Apply');
  await expect(getHeading(page, 'No matches')).toBeVisible();
  await expect(getToast(page)).toContainText('150 activities changed');
  await pressToastButton(page, 'Undo');
  await expectTotal(page, 'count', '150');

  await pressButton(page, 'Select activities');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Delete');
  await expect(getHeading(page, 'Delete 150 activities?')).toBeVisible();
  await getDialog(page).getByRole('button', { name: 'Delete' }).click();
  await pressButton(page, 'Clear filters');
  await expectTitles(page, ['Spin']);
});

test('scrolls a form to its first error on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openManualEntry(page);
  await getTextbox(page, 'Duration, hours').fill('1');
  await getTextbox(page, 'Distance').fill('5000');
  await pressButton(page, 'Save');
  await expect(getText(page, /^That is too far/)).toBeInViewport({ ratio: 1 });
});

test('adds an activity by hand, then fixes its sport and merges it with its copy', async ({
  page,
}) => {
  await openManualEntry(page);
  await pressButton(page, 'Save');
  await expect(getText(page, 'Fill this in')).toBeVisible();
  const textsByLabel = {
    Title: 'Spin',
    'Start, date': '2026-10-01',
    'Start, time': '08:05',
    'Duration, minutes': '30',
    Distance: '14,5',
    Tags: 'gym, easy',
  };
  for (const [label, text] of Object.entries(textsByLabel))
    await getTextbox(page, label).fill(text);
  await chooseOption(page, '6, Challenging');
  await expectAccessible(page);
  await pressButton(page, 'Save');
  await expect(getRow(page, 'Spin')).toHaveAccessibleName('Spin, Run, 1 Oct 2026, 14.5 km, 30:00');

  await addActivities(page, [{ sport: 'ride', distanceM: 13_000, deviceTotals: { avgHr: 141 } }]);
  await pressButton(page, 'Needs attention · 2');
  await pressButton(page, 'Change to Ride');
  await expect(getButton(page, 'Change to Ride')).toBeHidden();
  await pressButton(page, 'Merge');
  await expect(getHeading(page, 'Nothing needs attention')).toBeVisible();
  await pressButton(page, 'Back');
  await chooseFilters(page, ['easy 1', 'gym 1']);
  await expect(getRow(page, 'Spin')).toHaveAccessibleName(/^Spin, Ride, .* 141 bpm$/);
});

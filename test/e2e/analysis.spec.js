import { addDays } from '@lapwing/shared/analysis/dateSeries.js';
import { buildDraft, buildSeries } from '../support/buildDraft.js';
import { expect, isolatedTest, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  compareFromDetail,
  expectChartValue,
  expectComparedRow,
  getSeriesPath,
} from './pages/analysisPage.js';
import {
  callService,
  chooseOption,
  getButton,
  getByRole,
  getDialog,
  getHeading,
  getText,
  getToast,
  openApp,
  openTab,
  pressButton,
  waitForDoubleTapTimeout,
} from './pages/appPage.js';
import { getRow } from './pages/listPage.js';
import { getStore, openAppAsSubscriber, openProFeature } from './pages/proPage.js';

const TODAY = '2026-10-06';

/** Ten minutes at a constant heart rate and, if given, speed. */
function buildSteadyDraft(title, date, hr, speedMps) {
  const series = buildSeries(600, t => ({ hr, ...(speedMps && { distM: t * speedMps }) }), 10);
  return buildDraft({
    title,
    startTime: `${date}T07:00Z`,
    durationS: null,
    distanceM: null,
    series,
  });
}

const DRAFTS = [
  buildSteadyDraft('Tempo', '2026-06-05', 160, 4),
  buildSteadyDraft('Easy', '2026-06-04', 140, 2.5),
  buildSteadyDraft('Circuits', '2026-06-03', 130),
  buildSteadyDraft('Jog', '2026-03-02', 128, 2),
  buildSteadyDraft('Race', '2025-06-01', 180, 5),
];

test('Compare aligns by distance or time, and holds four activities', async ({ page }) => {
  await openApp(page);
  const [{ activity: tempoRun }] = await callService(page, 'activities.saveDrafts', DRAFTS);
  await pressButton(page, 'Select activities');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Compare');
  await expect(getToast(page)).toContainText('up to four activities. Select fewer.');
  for (const title of ['Circuits', 'Jog', 'Race']) await getRow(page, title).click();
  await pressButton(page, 'Compare');
  await expectChartValue(page, 'Comparison chart', /^At 0\.75 km, . leads by 1:53, .*4:10 \/km/);
  await chooseOption(page, 'Heart rate');
  await expectChartValue(page, 'Comparison chart', /160 bpm/);
  await expectComparedRow(page, ['Moving time', '10:00', '10:00', '0:00']);
  await expectAccessible(page);

  for (const [letter, title] of Object.entries({ C: 'Jog', D: 'Circuits' })) {
    await pressButton(page, 'Add activity');
    await getDialog(page).getByRole('button', { name: title }).click();
    await expect(getButton(page, `Remove ${letter}, ${title}`)).toBeVisible();
  }
  await expectChartValue(page, 'Comparison chart', /^At 5:00, .*, C 128 bpm, D 130 bpm$/);

  await compareFromDetail(page, 'Race');
  await expect(getToast(page)).toContainText('up to four activities. Remove one first.');
  await callService(page, 'activities.deleteActivities', [tempoRun.id]);
  await waitForDoubleTapTimeout(page);
  await pressButton(page, 'Compare');
  await pressButton(page, 'Remove C, Circuits');
  await expectComparedRow(page, ['Distance, km', '1.50', '1.20', '3.00']);
});

test('Analyze shows bests and weekly zones for all time or a year', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Analyze');
  await expect(getHeading(page, 'Nothing to analyze yet')).toBeVisible();
  await callService(page, 'activities.saveDrafts', DRAFTS);
  await expect(getButton(page, /^1 km/)).toContainText('3:20');
  await expect(getText(page, /needs an activity recorded with a power meter/)).toBeVisible();

  await pressButton(page, 'Period: All time');
  await chooseOption(page, '2026');
  await expect(getButton(page, /^1 km/)).toContainText('4:10');
  await expectChartValue(page, 'Weekly zones', '1 Jun – 7 Jun 2026, 30 min');
  await pressButton(page, 'Earlier weeks');
  await expectChartValue(page, 'Weekly zones', '6 Apr – 12 Apr 2026, No data');
  await expect(getButton(page, 'Earlier weeks')).toBeDisabled();
  await expectAccessible(page);

  await pressButton(page, /^1 km/);
  await expect(getHeading(page, 'Tempo')).toBeVisible();
});

isolatedTest(
  'History leaves gaps, and Performance forecasts until Pro lapses',
  async ({ page }) => {
    await page.clock.setSystemTime(`${TODAY}T12:00Z`);
    await openAppAsSubscriber(page);
    await openProFeature(page, 'History');
    await expect(getHeading(page, 'No history in this range')).toBeVisible();
    // Five hours at an effort of 10 are a load of 300.
    await callService(page, 'activities.saveDrafts', [
      buildDraft({ startTime: `${TODAY}T05:00Z`, durationS: 18_000, rpe: 10, weatherTempC: -3 }),
    ]);
    const samples = [-5, -4, -2, -1].map(offset => ({
      date: addDays(TODAY, offset),
      type: 'restHr',
      value: 50 + offset,
    }));
    await callService(page, 'healthSamples.addMissingSamples', samples);
    await expectChartValue(page, 'Weekly load', '5 Oct – 11 Oct 2026, 300');
    await expectChartValue(page, 'Temperature', 'Tue 6 Oct 2026, −3 °C');
    await expectChartValue(page, 'Resting heart rate', 'Mon 5 Oct 2026, 49 bpm');
    await expect(getSeriesPath(page, 'restHr')).toHaveAttribute('d', /^(M[\d. ]+L[\d. ]+){2}$/);
    await expect(getText(page, /^No sleep in this range/)).toBeVisible();
    await expectAccessible(page);

    await openProFeature(page, 'Performance');
    const peak = page.getByTestId('predicted-peak');
    const slider = getByRole(page, 'slider', 'Planned daily load');
    await expectChartValue(
      page,
      'Fitness, fatigue and form',
      '6 Oct 2026, Fitness 7, Fatigue 40, Form −33',
    );
    await expect(peak).toContainText('3 Novin 28 days+3');
    // The middle of the slider is a load of 75.
    await slider.click();
    await expect(peak).toContainText('−34');
    await expectAccessible(page);

    await getStore(page).getByRole('button', { name: 'Lapse subscription' }).click();
    await expect(getText(page, /^Pro has ended/)).toBeVisible();
    await expect(slider).toBeDisabled();
    await expect(peak).toContainText('−34');
  },
);

import { expect, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  callService,
  chooseOption,
  getButton,
  getByRole,
  getHeading,
  getPanelSection,
  getText,
  getTextbox,
  pressButton,
  reloadApp,
} from './pages/appPage.js';
import {
  finishRecording,
  openRecordTab,
  setSimulatorOption,
  skipFiveMinutes,
  startRecording,
} from './pages/recordPage.js';

test('a workout is built, guides a run through a kill, and is shown against its targets', async ({
  page,
}) => {
  const spoken = getPanelSection(page, 'Notifications');
  await openRecordTab(page);
  await pressButton(page, /^Workout/);
  await pressButton(page, 'New workout');
  await getTextbox(page, 'Name').fill('Track night');
  await pressButton(page, 'Add repeat');
  await pressButton(page, /^Work No target/);
  await chooseOption(page, 'Distance');
  await getTextbox(page, 'Distance').fill('1600');
  await chooseOption(page, 'Pace');
  await getTextbox(page, 'Fastest').fill('4:25');
  await getTextbox(page, 'Slowest').fill('4:15');
  await pressButton(page, 'Done');
  await expect(getText(page, 'The two values are the wrong way round')).toBeVisible();
  await expectAccessible(page);
  await getTextbox(page, 'Fastest').fill('4:05');
  await pressButton(page, 'Done');
  await expect(getButton(page, /^Work Pace 4:05–4:15\s\/km 1600 m/)).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Save workout');
  await chooseOption(page, /^Track night/);

  await setSimulatorOption(page, 'GPS signal', 'Exact');
  await startRecording(page, 'Run');
  await expect(spoken).toContainText('Warm-up. 10 minutes.');
  await skipFiveMinutes(page);
  await pressButton(page, 'Lap');
  await expect(getHeading(page, 'Rep 1 of 4')).toBeVisible();
  await skipFiveMinutes(page);
  await expect(getText(page, 'On target')).toBeVisible();
  await expectAccessible(page);
  await skipFiveMinutes(page);
  await expect(spoken).toContainText(/Last rep 6 minutes .* On target\./);

  await setSimulatorOption(page, 'Workout targets', 'Stays below');
  await pressButton(page, 'Pause');
  await expect(getButton(page, 'Resume')).toBeVisible();
  await callService(page, 'recorder.getState');
  await reloadApp(page);
  await pressButton(page, 'Resume');
  await expect(getHeading(page, 'Rep 2 of 4')).toBeVisible();
  await skipFiveMinutes(page);
  await expect(spoken).toContainText('Speed up.');

  const activity = await finishRecording(page);
  expect(activity.title).toBe('Track night');
  expect(activity.laps[1]).toMatchObject({ distanceM: 1600, step: { repetition: 1 } });
  await expect(getText(page, '1 of 2 on target')).toBeVisible();
  await expect(getText(page, 'Too slow')).toBeVisible();
});

test('a brick is saved as linked legs, with what Finish asked for', async ({ page }) => {
  await openRecordTab(page);
  await chooseOption(page, 'Ride');
  await chooseOption(page, 'Indoor');
  await pressButton(page, 'Start');
  await expect(getButton(page, 'Pause')).toBeVisible();
  await skipFiveMinutes(page);
  await pressButton(page, 'Finish');
  await pressButton(page, 'Next sport');
  await chooseOption(page, 'Outdoor');
  await pressButton(page, 'Start transition');
  await expect(getText(page, 'Transition 1')).toBeVisible();
  await skipFiveMinutes(page);
  await pressButton(page, 'Start run');
  await expect(getText(page, 'Pace, /km')).toBeVisible();
  await skipFiveMinutes(page);

  await pressButton(page, 'Finish');
  await getTextbox(page, 'Distance').fill('2.5');
  await getByRole(page, 'slider', 'Perceived effort').click();
  await expect(getText(page, '5 · Steady')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Save activity');
  await expect(getButton(page, 'Edit')).toBeVisible();

  const { activityIds } = await callService(page, 'recorder.finishRecording');
  const [ride, run] = await Promise.all(
    activityIds.map(id => callService(page, 'activities.getActivity', id)),
  );
  expect(ride).toMatchObject({
    sport: 'ride',
    isIndoor: true,
    distanceM: 2500,
    rpe: 5,
    multisport: { legIndex: 0, legCount: 2 },
  });
  expect(run).toMatchObject({
    sport: 'run',
    rpe: 5,
    multisport: { key: ride.multisport.key, legIndex: 1 },
  });
  expect(run.distanceM).toBeGreaterThan(900);
  const transitionS =
    (Date.parse(run.startTime) - Date.parse(ride.startTime)) / 1000 - ride.elapsedS;
  expect(transitionS).toBeGreaterThan(299);
  expect(transitionS).toBeLessThan(360);

  await pressButton(page, /^Brick Leg 1 of 2/);
  await expect(getText(page, 'Overall time')).toBeVisible();
  await expect(getText(page, 'Transition 1')).toBeVisible();
});

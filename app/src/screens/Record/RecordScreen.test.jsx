import { FAKE_SENSORS } from '@lapwing/test/fakes/createFakeSensorProvider.js';
import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RecordingWatcher } from './RecordingWatcher.jsx';
import { RecordScreen } from './RecordScreen.jsx';

async function renderWithAccess(access) {
  const dependencies = await createTestDependencies();
  dependencies.coreAdapters.locationProvider.setAccess(access);
  await renderScreen(RecordScreen, { dependencies });
  await screen.findByText(access === 'granted' ? 'Searching' : /location|this phone/);
  await pressButton('Start');
  return { ...dependencies.coreAdapters, ...dependencies.platformAdapters };
}

it.each([
  ['blocked', 'Location is turned off'],
  ['approximate', 'Precise location is off'],
  ['servicesOff', 'Location services are off'],
])('explains %s access and links to settings', async (access, title) => {
  const { locationProvider } = await renderWithAccess(access);
  expect(await screen.findByText(title)).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(locationProvider.openedSettings).toEqual([access]);
});

it.each(['Continue', 'Close'])('gives its reason, and asks for location on %s', async label => {
  const { locationProvider } = await renderWithAccess('undetermined');
  expect(await screen.findByText('Map your route')).toBeOnTheScreen();
  expect(locationProvider.isWatching()).toBe(false);
  await pressButton(label);
  expect(locationProvider.isWatching()).toBe(true);
});

it('says that an unfinished recording is loading until its replay ends', async () => {
  const dependencies = await createTestDependencies();
  const { recorder } = dependencies.services;
  const state = await recorder.getState();
  let endReplay;
  jest.spyOn(recorder, 'isRestoring').mockResolvedValue(true);
  jest.spyOn(recorder, 'getState').mockReturnValue(new Promise(resolve => (endReplay = resolve)));
  await renderScreen(RecordScreen, { dependencies });
  expect(await screen.findByText(/^Loading your unfinished recording/)).toBeOnTheScreen();
  await act(async () => endReplay(state));
  expect(await screen.findByText('Start')).toBeOnTheScreen();
});

it('offers to go on with time only when location is revoked in mid-run', async () => {
  const { locationProvider } = await renderWithAccess('granted');
  await screen.findByText('Distance, km');
  await act(async () => locationProvider.setAccess('blocked'));
  await pressButton('Fix');
  await pressButton('Continue with time only');
  expect(screen.queryByText('Distance, km')).toBeNull();
  expect(screen.getByText('Recording')).toBeOnTheScreen();
});

it('takes Resume while the pause is still being stored', async () => {
  const { database } = await renderWithAccess('granted');
  await screen.findByText('Pause');
  const { executeBatch } = database;
  let finishWrite;
  const stalledWrite = new Promise(resolve => (finishWrite = resolve));
  jest
    .spyOn(database, 'executeBatch')
    .mockImplementation(statements => stalledWrite.then(() => executeBatch(statements)));
  await pressButton('Pause');
  await pressButton('Resume');
  await act(async () => finishWrite());
  expect(await screen.findByText('Recording')).toBeOnTheScreen();
});

it('keeps the screen on, locks its controls and asks before it discards', async () => {
  const { keepAwake, haptics } = await renderWithAccess('granted');
  await pressButton('Lock controls');
  await pressButton('Hold to unlock');
  expect(screen.queryByText('Pause')).toBeNull();
  await pressButton('Hold to unlock', 'longPress');
  await pressButton('Pause');
  expect(haptics.effects.getValue()).toEqual(['success', 'impact']);
  await pressButton('Finish');
  await pressButton('Discard');
  expect(await screen.findByText('Discard this recording?')).toBeOnTheScreen();
  expect(keepAwake.isEnabled.getValue()).toBe(true);
  await pressButton('Discard');
  expect(await screen.findByText('Start')).toBeOnTheScreen();
  expect(keepAwake.isEnabled.getValue()).toBe(false);
});

it('offers no Save at 0:00', async () => {
  await renderWithAccess('granted');
  await pressButton('Finish');
  expect(await screen.findByText(/nothing to save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save activity' })).toBeDisabled();
});

it('asks for the time and distance of a killed indoor recording, and saves them', async () => {
  const { services: firstServices, coreAdapters } = await createTestDependencies();
  await firstServices.recorder.startRecording({ sport: 'run', isIndoor: true });
  await Promise.all([firstServices.close(), jest.advanceTimersByTimeAsync(1)]);
  coreAdapters.clock.advanceTime(86_400_000);
  const dependencies = await createTestDependencies({ coreAdapters });
  const { services } = await renderScreen(RecordScreen, { dependencies });

  await fireEventAsync.changeText(await screen.findByLabelText(/^Workout time.*minutes/), '45');
  await fireEventAsync.changeText(screen.getByLabelText('Distance'), '820');
  await pressButton('Save');
  expect(await screen.findByText(/too far/)).toBeOnTheScreen();
  await fireEventAsync.changeText(screen.getByLabelText('Distance'), '8.2');
  await pressButton('Save');
  await screen.findByText('Start');

  const { activityId } = await services.recorder.finishRecording();
  const activity = await act(() => services.activities.getActivity(activityId));
  expect(activity).toMatchObject({ durationS: 2700, distanceM: 8200 });
});

it('says that an indoor workout without a sensor needs the screen', async () => {
  const dependencies = await createTestDependencies();
  const workout = { name: 'Plank', sport: 'strength', steps: [{ kind: 'work' }] };
  await dependencies.services.recorder.startRecording({
    sport: 'strength',
    isIndoor: true,
    workout,
  });
  const { platformAdapters } = await renderScreen(
    () => (
      <>
        <RecordingWatcher />
        <RecordScreen />
      </>
    ),
    { dependencies },
  );
  expect(await screen.findByText(/^The screen stays on/)).toBeOnTheScreen();
  expect(screen.getByText('Press Lap for the next step')).toBeOnTheScreen();
  expect(platformAdapters.keepAwake.isEnabled.getValue()).toBe(true);
  const { sensors } = dependencies.services;
  await act(async () => {
    await sensors.startScan();
    await sensors.pairSensor(FAKE_SENSORS.heartRate.id);
  });
  await waitFor(() => expect(screen.queryByText(/^The screen stays on/)).not.toBeOnTheScreen());
});

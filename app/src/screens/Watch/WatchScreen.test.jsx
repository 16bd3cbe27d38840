import { createFakeHealthStore } from '@lapwing/test/fakes/createFakeHealthStore.js';
import { buildWorkout } from '@lapwing/test/support/health/buildWorkout.js';
import { waitForHealthCheck } from '@lapwing/test/support/health/waitForHealthCheck.js';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { HealthImportScreen } from '../HealthImport/HealthImportScreen.jsx';
import { WatchRow } from './WatchRow.jsx';
import { WatchScreen } from './WatchScreen.jsx';

async function renderConnected(Component, settings, workouts = []) {
  const healthStore = createFakeHealthStore();
  const dependencies = await createTestDependencies({ coreAdapters: { healthStore } });
  await dependencies.services.health.connect();
  healthStore.device.updateSettings(settings);
  healthStore.device.saveWorkouts(workouts);
  await waitForHealthCheck(dependencies.services.health);
  await renderScreen(Component, { dependencies });
  return { device: healthStore.device, services: dependencies.services };
}

it.each([
  [{ isAllowed: false }, /Health permission was denied/],
  [{ deniedTypes: ['hr', 'sleepH'] }, /not allowed to read: heart rate, sleep/],
  [{ isLocked: true }, /while your phone is locked/],
  [{ isInstalled: false }, /Install or update Health Connect/],
])('explains the condition %j', async (settings, expectedText) => {
  await renderConnected(WatchScreen, settings);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('retries a failed workout when it is tapped', async () => {
  const workout = buildWorkout();
  const { device } = await renderConnected(WatchScreen, { failingIds: [workout.id] }, [workout]);
  expect(await screen.findByText('Not all imported')).toBeOnTheScreen();
  device.updateSettings({ failingIds: [] });
  fireEvent.press(screen.getByText('Failed'));
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(screen.getByText(/1\.80 km · 10:00/)).toBeOnTheScreen();
});

it('says where to check access when an import finds nothing', async () => {
  await renderConnected(HealthImportScreen, {});
  fireEvent.press(await screen.findByText('Import'));
  expect(await screen.findByText(/iPhone does not tell apps/)).toBeOnTheScreen();
});

it('does not call the watch "On" while a workout has failed', async () => {
  const workout = buildWorkout();
  await renderConnected(WatchRow, { failingIds: [workout.id] }, [workout]);
  expect(await screen.findByText('Some workouts could not be imported')).toBeOnTheScreen();
  expect(screen.queryByText('On')).toBeNull();
});

it('says that an import brought back a deleted workout', async () => {
  const { services } = await renderConnected(HealthImportScreen, {}, [buildWorkout()]);
  const [{ activity }] = await services.health.listRecentWorkouts();
  await act(() => services.activities.deleteActivities([activity.id]));
  fireEvent.press(await screen.findByText('All'));
  fireEvent.press(screen.getByText('Import'));
  expect(await screen.findByText('1 that you had deleted is back in your log.')).toBeOnTheScreen();
});

import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { createFakeLocale } from '@lapwing/test/fakes/createFakeLocale.js';
import { saveDailyActivities } from '@lapwing/test/support/listFixtures.js';
import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { ActivitiesScreen } from './ActivitiesScreen.jsx';

async function createLibrary() {
  const dependencies = await createTestDependencies({
    platformAdapters: { locale: createFakeLocale('en-US') },
  });
  await saveDailyActivities(dependencies.services, [
    { title: 'Five miles', distanceM: 8046.72, deviceTotals: { avgHr: 150 } },
    { title: 'Parkrun' },
    { title: 'Gym', sport: 'strength', distanceM: 0 },
  ]);
  return dependencies;
}

const findButton = name => screen.findByRole('button', { name });
const listRowLabels = () =>
  screen.getAllByTestId('activity-row').map(row => row.props.accessibilityLabel);

test("applies the route's filter, and a range typed in miles with a decimal comma", async () => {
  await renderScreen(ActivitiesScreen, {
    dependencies: await createLibrary(),
    params: { filter: { sports: ['run'] } },
  });
  await findButton('Remove filter Run');
  expect(listRowLabels()).toEqual([
    'Five miles, Run, Oct 1, 2026, 5.00 mi, 30:00, 150 bpm',
    'Parkrun, Run, Sep 30, 2026, 3.11 mi, 30:00',
  ]);

  await pressButton('Filters, 1 active');
  await pressButton(/^Distance/);
  await fireEventAsync.changeText(await screen.findByLabelText('At least'), '4,5');
  await fireEventAsync.changeText(screen.getByLabelText('At most'), '4');
  await pressButton('Done');
  expect(await screen.findByText('Enter no less than the lower limit')).toBeOnTheScreen();
  await fireEventAsync.changeText(screen.getByLabelText('At most'), '5');
  await pressButton('Done');
  await pressButton('Show 1 activity');
  expect(await findButton('Remove filter 4.5 – 5 mi')).toBeOnTheScreen();
});

test('filters by a year, and ignores a Select all that resolves after a later action', async () => {
  const dependencies = await createLibrary();
  const { services } = dependencies;
  await saveDailyActivities(services, [{ title: 'Race', startTime: '2019-05-12T08:00Z' }]);
  await renderScreen(ActivitiesScreen, { dependencies });
  await pressButton('Filters');
  await pressButton('Choose dates');
  await fireEventAsync.press(await screen.findByRole('radio', { name: '2026 3' }));
  await pressButton('Show 3 activities');
  expect(await findButton('Remove filter 2026')).toBeOnTheScreen();

  const matches = await services.list.listMatches();
  let resolveMatches;
  jest
    .spyOn(services.list, 'listMatches')
    .mockReturnValue(new Promise(resolve => (resolveMatches = resolve)));
  await pressButton('Select activities');
  fireEvent.press(await findButton('Select all'));
  await fireEventAsync.press(screen.getAllByTestId('activity-row')[0]);
  await act(async () => resolveMatches(matches));
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('offers Retry after a failed query, and lets a screen reader delete a row', async () => {
  const dependencies = await createLibrary();
  jest
    .spyOn(dependencies.services.list, 'getPage')
    .mockRejectedValueOnce(new LapwingError('database_error', 'SQLITE_IOERR'));
  await renderScreen(ActivitiesScreen, { dependencies });
  await pressButton('Retry');
  await fireEventAsync(
    await findButton('Gym, Strength, Sep 29, 2026, 30:00'),
    'accessibilityAction',
    { nativeEvent: { actionName: 'delete' } },
  );
  await waitFor(() => expect(listRowLabels()).toHaveLength(2));
  await fireEventAsync.press(await screen.findByText('Undo', { includeHiddenElements: true }));
  await waitFor(() => expect(listRowLabels()).toHaveLength(3));
});

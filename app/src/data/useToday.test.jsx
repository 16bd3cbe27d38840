import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { saveDailyActivities } from '@lapwing/test/support/listFixtures.js';
import { renderApp } from '@lapwing/test/support/renderApp.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useToday } from './useToday.js';

async function renderWithRuns(routeName, params) {
  const dependencies = await createTestDependencies();
  await saveDailyActivities(dependencies.services, [
    { title: 'Thursday', rpe: 10 },
    { title: 'Wednesday' },
  ]);
  await renderApp({ dependencies, routeName, params });
  const { appStateMonitor, clock } = dependencies.coreAdapters;
  return dayCount =>
    act(async () => {
      appStateMonitor.setForeground(false);
      clock.advanceTime(dayCount * MILLISECONDS_PER_DAY);
      appStateMonitor.setForeground(true);
      await jest.advanceTimersByTimeAsync(2000);
    });
}

test('the rows and totals of "Last 7 days" follow a night in the background', async () => {
  const passDays = await renderWithRuns('Activities', { filter: { period: 'last7Days' } });
  await screen.findByText('Wednesday');
  await passDays(1);
  expect(screen.queryByText('Wednesday')).toBeNull();
  expect(screen.getByTestId('total-count')).toHaveTextContent(/1/);
});

test('Performance follows the date', async () => {
  const passDays = await renderWithRuns('Performance');
  await screen.findByTestId('predicted-peak');
  await passDays(365);
  await waitFor(() => expect(screen.getByText(/No peak to predict/)).toBeOnTheScreen());
});

test('useToday follows midnight in the foreground', async () => {
  const Today = () => <Text>{useToday()}</Text>;
  const { coreAdapters } = await renderScreen(Today);
  await screen.findByText('2026-10-06');
  coreAdapters.clock.advanceTime(MILLISECONDS_PER_DAY / 2);
  await act(() => jest.advanceTimersByTimeAsync(6000));
  expect(screen.getByText('2026-10-07')).toBeOnTheScreen();
});

import { saveActivity } from '@lapwing/test/support/buildDraft.js';
import { saveDailyActivities } from '@lapwing/test/support/listFixtures.js';
import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { buildPathDraft } from '@lapwing/test/support/segments/segmentRoutes.js';
import { screen } from '@testing-library/react-native';
import { RoutesScreen } from './Routes/RoutesScreen.jsx';
import { SegmentsScreen } from './Segments/SegmentsScreen.jsx';

test.each([
  ['New segment', SegmentsScreen],
  ['Use an activity', RoutesScreen],
])('%s offers a route that is older than 30 activities without one', async (buttonName, Screen) => {
  const dependencies = await createTestDependencies();
  await saveActivity(dependencies.services, buildPathDraft({ title: 'Old route' }));
  await saveDailyActivities(dependencies.services, Array(31).fill({ title: 'Untracked' }));
  await renderScreen(Screen, { dependencies });
  await pressButton(buttonName);
  expect(await screen.findByText('Old route')).toBeOnTheScreen();
  expect(screen.queryAllByText('Untracked')).toEqual([]);
});

import { saveActivity } from '@lapwing/test/support/buildDraft.js';
import { saveDailyActivities } from '@lapwing/test/support/listFixtures.js';
import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { buildPathDraft } from '@lapwing/test/support/segments/segmentRoutes.js';
import { screen } from '@testing-library/react-native';
import { SegmentsScreen } from './SegmentsScreen.jsx';

test('New segment offers a route that is older than 30 activities without one', async () => {
  const dependencies = await createTestDependencies();
  await saveActivity(dependencies.services, buildPathDraft({ title: 'Old route' }));
  await saveDailyActivities(dependencies.services, Array(31).fill({ title: 'Untracked' }));
  await renderScreen(SegmentsScreen, { dependencies });
  await pressButton('New segment');
  expect(await screen.findByText('Old route')).toBeOnTheScreen();
  expect(screen.queryAllByText('Untracked')).toEqual([]);
});

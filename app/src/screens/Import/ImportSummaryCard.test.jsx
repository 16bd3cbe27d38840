import { renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { screen } from '@testing-library/react-native';
import { ImportSummaryCard } from './ImportSummaryCard.jsx';

it.each([
  [false, 1],
  [true, 0],
])('with isCancelled %s, draws %i full bars', async (isCancelled, expectedCount) => {
  const result = { isCancelled, skippedCount: 1, files: [{ status: 'skipped', activities: [] }] };
  await renderScreen(() => <ImportSummaryCard result={result} countText="1 workout" />);
  expect(screen.getByText('1 workout')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('import-proportions')).toHaveLength(expectedCount);
});

import { renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { setTaskProgress } from '../../data/tasks.js';
import { Leaderboard } from './SegmentDetailScreen.jsx';
import { SegmentCard } from './SegmentsScreen.jsx';

const SEGMENT = {
  name: 'Hill',
  sport: 'run',
  lengthM: 1000,
  routeOutline: '??AA',
  efforts: [],
  effortCount: 0,
};

it('reports no efforts only once the search has finished', async () => {
  await renderScreen(() => (
    <>
      <SegmentCard segment={SEGMENT} />
      <Leaderboard segment={SEGMENT} />
    </>
  ));
  const { store } = screen.UNSAFE_getByType(Provider).props;
  const reportSearch = isFinished =>
    act(async () => store.dispatch(setTaskProgress({ kind: 'segmentSearch', isFinished })));

  await reportSearch(false);
  expect(screen.getAllByText(/Searching/)).toHaveLength(2);
  expect(screen.queryByText(/No efforts/)).toBeNull();

  await reportSearch(true);
  expect(screen.getAllByText(/No efforts/)).toHaveLength(2);
});

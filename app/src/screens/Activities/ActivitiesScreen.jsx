import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { ErrorState } from '../../components/ErrorState.jsx';
import { Header } from '../../components/Header.jsx';
import { LoadingState } from '../../components/LoadingState.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useListView } from '../../data/list/listView.js';
import { EmptyLibrary } from './EmptyLibrary.jsx';
import { AddButton } from './header/AddButton.jsx';
import { ListHeader } from './header/ListHeader.jsx';
import { ActivityList } from './rows/ActivityList.jsx';
import { SelectionBar } from './selection/SelectionBar.jsx';
import { useActivityList } from './useActivityList.js';

function NoMatches() {
  const { t } = useTranslation('list');
  const { clearFilter } = useListView();
  return (
    <EmptyState icon="magnify" title={t('noMatches.title')} message={t('noMatches.message')}>
      <Button variant="tonal" label={t('noMatches.clear')} onPress={clearFilter} />
    </EmptyState>
  );
}

export function ActivitiesScreen() {
  const { t } = useTranslation('list');
  const { status, rowWindow, summary, selection, error, retryLoad } = useActivityList();
  const hasControls = status !== 'empty' && (status !== 'loading' || summary !== undefined);
  const header = hasControls ? (
    <ListHeader totals={summary?.totals} selection={selection} />
  ) : (
    <Header title={t('tabs.Activities')}>{status === 'empty' && <AddButton />}</Header>
  );
  return (
    <>
      <Screen header={header} isScrollable={status !== 'rows'}>
        {status === 'loading' && <LoadingState />}
        {status === 'error' && <ErrorState error={error} onRetry={retryLoad} />}
        {status === 'empty' && <EmptyLibrary />}
        {status === 'noMatches' && <NoMatches />}
        {status === 'rows' && (
          <ActivityList rowWindow={rowWindow} months={summary?.months} selection={selection} />
        )}
      </Screen>
      {selection.isSelecting && <SelectionBar selection={selection} />}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { ErrorState } from '../../components/status/ErrorState.jsx';
import { LoadingState } from '../../components/status/LoadingState.jsx';
import { useListView } from '../../data/list/listView.js';
import { EmptyLibrary } from './EmptyLibrary.jsx';

export function NoMatches() {
  const { t } = useTranslation('list');
  const { clearFilter } = useListView();
  return (
    <EmptyState icon="magnify" title={t('noMatches.title')} message={t('noMatches.message')}>
      <Button variant="tonal" label={t('noMatches.clear')} onPress={clearFilter} />
    </EmptyState>
  );
}

/** What a list shows for each `status` of useActivityList other than rows. */
export function ListStatus({ status, error, onRetry }) {
  return (
    <>
      {status === 'loading' && <LoadingState />}
      {status === 'error' && <ErrorState error={error} onRetry={onRetry} />}
      {status === 'empty' && <EmptyLibrary />}
      {status === 'noMatches' && <NoMatches />}
    </>
  );
}

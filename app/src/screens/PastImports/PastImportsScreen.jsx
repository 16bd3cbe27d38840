import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/content/ListRow.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { PagedList, usePageLimit } from '../../components/layout/PagedList.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useListPastImportsQuery } from '../../data/sources/sourcesApi.js';
import { PastImportCard } from './PastImportCard.jsx';

export function PastImportsScreen() {
  const { t } = useTranslation('sources', { keyPrefix: 'imports' });
  const { limit, loadMore } = usePageLimit();
  return (
    <Screen isScrollable={false} header={<NavigationBar title={t('title')} />}>
      <QueryView
        query={useListPastImportsQuery(limit)}
        isEmpty={({ imports }) => imports.length === 0}
        empty={<EmptyState icon="history" title={t('emptyTitle')} message={t('emptyMessage')} />}
      >
        {({ imports, hasMore }) => (
          <PagedList
            items={imports}
            onLoadMore={hasMore && imports.length === limit ? loadMore : undefined}
            renderItem={(batch, style) => (
              <PastImportCard key={batch.id} batch={batch} style={style} />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function PastImportsRow() {
  const { t } = useTranslation('sources');
  const { navigate } = useNavigation();
  return (
    <ListRow icon="history" title={t('imports.title')} onPress={() => navigate('PastImports')} />
  );
}

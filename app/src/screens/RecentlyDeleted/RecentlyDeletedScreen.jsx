import { RETENTION_DAY_COUNT } from '@lapwing/shared/records/liveness.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/content/Footnote.jsx';
import { TextButton } from '../../components/controls/TextButton.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { PagedList, usePageLimit } from '../../components/layout/PagedList.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ConfirmDialog, useConfirmation } from '../../components/overlay/ConfirmDialog.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import {
  useListDeletedActivitiesQuery,
  usePurgeActivitiesMutation,
} from '../../data/sources/sourcesApi.js';
import { DeletedActivityCard } from './DeletedActivityCard.jsx';

export function RecentlyDeletedScreen() {
  const { t } = useTranslation('sources', { keyPrefix: 'deleted' });
  const { limit, loadMore } = usePageLimit();
  const query = useListDeletedActivitiesQuery(limit);
  const [purgeActivities, { isLoading: isPurging }] = usePurgeActivitiesMutation();
  // The row that the dialog asks about, or null for all.
  const [purgedRow, setPurgedRow] = useState(null);
  const confirmation = useConfirmation(() => purgeActivities(purgedRow && [purgedRow.id]).unwrap());
  const count = query.data?.totalCount ?? 0;
  const explanation = t('explanation', { dayCount: RETENTION_DAY_COUNT });

  function confirmPurge(row) {
    setPurgedRow(row);
    confirmation.open();
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <NavigationBar title={t('title')}>
          {count > 0 && (
            <TextButton
              color="dangerText"
              label={t('purgeAll')}
              isDisabled={isPurging}
              onPress={() => confirmPurge(null)}
            />
          )}
        </NavigationBar>
      }
    >
      <QueryView
        query={query}
        isEmpty={({ totalCount }) => totalCount === 0}
        empty={
          <EmptyState icon="trash-can-outline" title={t('emptyTitle')} message={explanation} />
        }
      >
        {({ rows }) => (
          <PagedList
            items={rows}
            header={<Footnote message={explanation} />}
            onLoadMore={rows.length === limit ? loadMore : undefined}
            renderItem={(row, style) => (
              <DeletedActivityCard
                key={row.id}
                row={row}
                style={style}
                onPurge={() => confirmPurge(row)}
              />
            )}
          />
        )}
      </QueryView>
      <ConfirmDialog
        {...confirmation.dialogProps}
        isDestructive
        title={
          purgedRow ? t('purgeTitle', { title: purgedRow.title }) : t('purgeAllTitle', { count })
        }
        message={t(purgedRow || count === 1 ? 'purgeMessage' : 'purgeAllMessage')}
        confirmLabel={t(purgedRow ? 'purge' : 'purgeAll')}
      />
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { TextButton } from '../../../components/controls/TextButton.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { ErrorNotice } from '../../../components/status/ErrorNotice.jsx';
import { useGetFilterCountsQuery, useGetListSummaryQuery } from '../../../data/list/listApi.js';
import { useListView } from '../../../data/list/listView.js';
import { useCountText } from '../../../i18n/useCountText.js';
import { AllFiltersPage } from './AllFiltersPage.jsx';
import { CHOICE_PAGE_FIELDS, ChoicePage } from './ChoicePage.jsx';
import { PeriodPage } from './PeriodPage.jsx';
import { SportChoices } from './SportChoices.jsx';

const PAGES = { all: AllFiltersPage, sport: SportChoices, period: PeriodPage };

/** Edits the list's filter in place. A page is all, sport, period, place, tags, equipment or device. */
export function FilterSheet({ firstPage, onClose }) {
  const { t } = useTranslation('list');
  const getCountText = useCountText('list');
  const { filter, clearFilter } = useListView();
  const [page, setPage] = useState(firstPage);
  const { data: summary } = useGetListSummaryQuery(filter);
  const { error, refetch } = useGetFilterCountsQuery(filter);
  const Page = PAGES[page] ?? ChoicePage;
  return (
    <BottomSheet
      isVisible
      title={t(`filters.pages.${page}`)}
      isScrollable={!CHOICE_PAGE_FIELDS[page]}
      onClose={onClose}
      headerLeading={
        page !== firstPage && (
          <IconButton
            icon="chevron-left"
            label={t('actions.back')}
            onPress={() => setPage(firstPage)}
          />
        )
      }
      headerAction={
        page === 'all' && <TextButton label={t('filters.reset')} onPress={clearFilter} />
      }
      footer={
        <Button
          label={summary ? getCountText('filters.show', summary.totals.count) : t('actions.done')}
          onPress={onClose}
        />
      }
    >
      <ErrorNotice error={error} actionLabel={t('actions.retry')} onActionPress={() => refetch()} />
      <Page page={page} onOpenPage={setPage} onClose={onClose} />
    </BottomSheet>
  );
}

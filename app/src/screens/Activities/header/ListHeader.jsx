import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../components/controls/Chip.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { Header } from '../../../components/layout/Header.jsx';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { showErrorToast } from '../../../components/overlay/Toast.jsx';
import { useListView } from '../../../data/list/listView.js';
import { useCountText } from '../../../i18n/useCountText.js';
import { spacing } from '../../../theme/tokens.js';
import { ExportListChip } from '../../Backup/ExportListChip.jsx';
import { getChosenYear } from '../filters/filterChoices.js';
import { FilterSheet } from '../filters/FilterSheet.jsx';
import { AddButton } from './AddButton.jsx';
import { FilterChips } from './FilterChips.jsx';
import { ListSearch } from './ListSearch.jsx';
import { ListTotals } from './ListTotals.jsx';
import { SortButton } from './SortButton.jsx';
import { useViewTitle, ViewSwitch } from './ViewSwitch.jsx';

const MIN_WIDTH_FOR_PERIOD_CHIP = 340;
const TITLE_CHARACTER_WIDTH = 15;
const SELECTION_ACTIONS_WIDTH = 148;

export function PeriodChip({ onPress }) {
  const { t } = useTranslation('list');
  const { filter } = useListView();
  const periodText = getChosenYear(filter) ?? t(`periods.${filter.period}`);
  return (
    <Chip
      label={periodText}
      aria-label={t('filters.periodLabel', { period: periodText })}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}

function BrowsingTitle({ width, onPeriodPress, onSelectPress }) {
  const { t } = useTranslation('list');
  const { viewType } = useListView();
  const isList = viewType === 'list';
  return (
    <Header title={useViewTitle()}>
      {(!isList || width >= MIN_WIDTH_FOR_PERIOD_CHIP) && <PeriodChip onPress={onPeriodPress} />}
      {isList && (
        <IconButton
          icon="checkbox-multiple-marked-circle-outline"
          label={t('selection.start')}
          onPress={onSelectPress}
        />
      )}
      <AddButton />
    </Header>
  );
}

export function SelectionTitle({ selection, matchCount, width = Infinity }) {
  const { t } = useTranslation('list');
  const getCountText = useCountText('list');
  const { count } = selection.totals;
  const title = getCountText('selection.title', count);
  const isTitleTooLong = title.length * TITLE_CHARACTER_WIDTH + SELECTION_ACTIONS_WIDTH > width;
  return (
    <Header title={isTitleTooLong ? t('selection.shortTitle') : title}>
      {count < matchCount ? (
        <Chip
          label={t('selection.all')}
          onPress={() => selection.selectAll().catch(showErrorToast)}
        />
      ) : (
        <Chip label={t('selection.none')} onPress={() => selection.selectRows([])} />
      )}
      <IconButton icon="close" label={t('selection.stop')} onPress={selection.stopSelecting} />
    </Header>
  );
}

export const ListHeader = memo(function ListHeader({ totals, selection }) {
  const [filterPage, setFilterPage] = useState(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [layoutWidth, setLayoutWidth] = useState(windowWidth);
  const [isSearching, setIsSearching] = useState(false);
  const { viewType } = useListView();
  const isNarrow = useIsNarrow();
  // On a small phone the switch leaves too little room for typing.
  const hasViewSwitch = !selection.isSelecting && !(isNarrow && isSearching);
  // The room for text at its standard size.
  const width = (layoutWidth - 2 * spacing.lg) / fontScale;
  return (
    <>
      {selection.isSelecting ? (
        <SelectionTitle width={width} selection={selection} matchCount={totals?.count} />
      ) : (
        <BrowsingTitle
          width={width}
          onPeriodPress={() => setFilterPage('period')}
          onSelectPress={() => selection.selectRows([])}
        />
      )}
      <View
        onLayout={event => setLayoutWidth(event.nativeEvent.layout.width || layoutWidth)}
        style={styles.controls}
      >
        {selection.isSelecting ? (
          <ListTotals width={width} totals={selection.totals} outOfCount={totals?.count} />
        ) : (
          <ListTotals width={width} totals={totals} />
        )}
        <View style={styles.searchRow}>
          <ListSearch
            isShort={hasViewSwitch}
            onFocus={() => setIsSearching(true)}
            onBlur={() => setIsSearching(false)}
          />
          {hasViewSwitch && <ViewSwitch />}
        </View>
        <FilterChips
          hasTotals={Boolean(totals)}
          onOpenPage={setFilterPage}
          first={viewType === 'list' && <SortButton />}
          trailing={<ExportListChip />}
        />
      </View>
      {filterPage && <FilterSheet firstPage={filterPage} onClose={() => setFilterPage(null)} />}
    </>
  );
});

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg },
  searchRow: { flexDirection: 'row', gap: spacing.sm, marginTop: 10, marginBottom: 2 },
});

import { Button } from '@lapwing/app/src/components/controls/Button.jsx';
import { Chip, ChipRow } from '@lapwing/app/src/components/controls/Chip.jsx';
import { IconButton } from '@lapwing/app/src/components/controls/IconButton.jsx';
import { Header } from '@lapwing/app/src/components/layout/Header.jsx';
import { useActivityCount } from '@lapwing/app/src/data/list/listApi.js';
import { useListView } from '@lapwing/app/src/data/list/listView.js';
import { FilterSheet } from '@lapwing/app/src/screens/Activities/filters/FilterSheet.jsx';
import { FilterChips } from '@lapwing/app/src/screens/Activities/header/FilterChips.jsx';
import {
  PeriodChip,
  SelectionTitle,
} from '@lapwing/app/src/screens/Activities/header/ListHeader.jsx';
import { ListSearch } from '@lapwing/app/src/screens/Activities/header/ListSearch.jsx';
import { ListTotals } from '@lapwing/app/src/screens/Activities/header/ListTotals.jsx';
import {
  useViewTitle,
  ViewSwitch,
} from '@lapwing/app/src/screens/Activities/header/ViewSwitch.jsx';
import { ExportListChip } from '@lapwing/app/src/screens/Backup/ExportListChip.jsx';
import { spacing } from '@lapwing/app/src/theme/tokens.js';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColumnsButton } from './ColumnsButton.jsx';
import { ShortcutsButton } from './ShortcutsButton.jsx';

/** The title, then `children`, then the ways to add an activity. */
export function TableTitle({ title, children }) {
  const { t } = useTranslation('desktop');
  const navigation = useNavigation();
  return (
    <Header title={title ?? t('tabs.Activities')}>
      {children}
      <IconButton
        icon="plus"
        label={t('list:add.ManualEntry')}
        onPress={() => navigation.navigate('ManualEntry')}
      />
      <Button
        isCompact
        icon="tray-arrow-down"
        label={t('table.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </Header>
  );
}

function SelectionActions({ actions }) {
  return (
    <View role="toolbar">
      <ChipRow>
        {actions.map(({ name, label, icon, color, isDisabled, onPress }) => (
          <Chip key={name} {...{ label, icon, isDisabled, onPress }} iconColor={color} />
        ))}
      </ChipRow>
    </View>
  );
}

export const TableToolbar = memo(function TableToolbar({
  totals,
  columns,
  selection,
  selectionActions,
  searchRef,
  onSearchKeyPress,
}) {
  const [filterPage, setFilterPage] = useState(null);
  const { isSelecting } = selection;
  const activityCount = useActivityCount();
  const title = useViewTitle();
  const isTable = useListView().viewType === 'list';
  const matchCount = totals?.count;
  return (
    <>
      {isSelecting ? (
        <SelectionTitle selection={selection} matchCount={matchCount} />
      ) : (
        <TableTitle title={title}>
          <View style={styles.search}>
            <ListSearch ref={searchRef} onKeyPress={onSearchKeyPress} />
          </View>
        </TableTitle>
      )}
      <View style={styles.row}>
        <View style={styles.totals}>
          <ListTotals
            {...(isSelecting
              ? { totals: selection.totals, outOfCount: matchCount }
              : { totals, outOfCount: activityCount })}
          />
        </View>
        <View style={styles.tools}>
          {isTable && <ShortcutsButton />}
          {!isSelecting && <ExportListChip />}
          {isTable && <ColumnsButton columns={columns} />}
        </View>
      </View>
      <View style={styles.chips}>
        {isSelecting ? (
          <SelectionActions actions={selectionActions} />
        ) : (
          <FilterChips
            isScrollable={false}
            hasTotals={Boolean(totals)}
            onOpenPage={setFilterPage}
            first={<ViewSwitch />}
            leading={<PeriodChip onPress={() => setFilterPage('period')} />}
          />
        )}
      </View>
      {filterPage && <FilterSheet firstPage={filterPage} onClose={() => setFilterPage(null)} />}
    </>
  );
});

const styles = StyleSheet.create({
  search: { width: 'clamp(224px, 20vw, 340px)', flexDirection: 'row', marginRight: spacing.xxs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xxl,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  totals: { flexGrow: 1, flexBasis: 320, maxWidth: 480 },
  tools: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  chips: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
});

import { Badge } from '@lapwing/app/src/components/content/Badge.jsx';
import { ListGroup, ListRow } from '@lapwing/app/src/components/content/ListRow.jsx';
import { Button } from '@lapwing/app/src/components/controls/Button.jsx';
import { Chip, ChipRow } from '@lapwing/app/src/components/controls/Chip.jsx';
import { IconButton } from '@lapwing/app/src/components/controls/IconButton.jsx';
import { SwitchRow } from '@lapwing/app/src/components/controls/SwitchRow.jsx';
import { Header } from '@lapwing/app/src/components/layout/Header.jsx';
import { BottomSheet } from '@lapwing/app/src/components/overlay/BottomSheet.jsx';
import { useOverlay } from '@lapwing/app/src/components/overlay/useOverlay.js';
import { useActivityCount } from '@lapwing/app/src/data/list/listApi.js';
import { useListView } from '@lapwing/app/src/data/list/listView.js';
import { tableColumnsSlice } from '@lapwing/app/src/data/list/tableColumnsSlice.js';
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
import { useDispatch, useSelector } from 'react-redux';

const KEY_NAMES = navigator.platform.startsWith('Mac')
  ? { modifier: '⌘', deleteKey: '⌘ + ⌫' }
  : { modifier: 'Ctrl', deleteKey: 'Delete' };

/** `columns` are those that the table has room for. */
function ColumnsButton({ columns }) {
  const { t } = useTranslation('desktop');
  const dispatch = useDispatch();
  const choices = useSelector(tableColumnsSlice.selectSlice);
  const sheet = useOverlay();
  const isShown = field => columns.some(column => column.field === field);
  return (
    <>
      <Chip icon="view-column-outline" label={t('table.columns')} onPress={sheet.open} />
      <BottomSheet isVisible={sheet.isVisible} title={t('table.columns')} onClose={sheet.close}>
        <ListGroup>
          {Object.entries(choices).map(([field, isChosen]) => (
            <SwitchRow
              key={field}
              title={t(`list:fields.${field}`)}
              caption={isChosen && !isShown(field) ? t('table.noRoom') : undefined}
              value={isChosen}
              onChange={() => dispatch(tableColumnsSlice.actions.toggleColumn(field))}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}

function ShortcutsButton() {
  const { t } = useTranslation('desktop');
  const sheet = useOverlay();
  const title = t('shortcuts.title');
  return (
    <>
      <IconButton
        icon="keyboard-outline"
        variant="plain"
        color="textSecondary"
        label={title}
        onPress={sheet.open}
      />
      <BottomSheet isVisible={sheet.isVisible} title={title} onClose={sheet.close}>
        <ListGroup>
          {t('shortcuts.rows', { returnObjects: true, ...KEY_NAMES }).map(({ action, keys }) => (
            <ListRow key={action} title={action} trailing={<Badge label={keys} />} />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}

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
  const [totalsWidth, setTotalsWidth] = useState(Infinity);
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
        <View
          onLayout={event => setTotalsWidth(event.nativeEvent.layout.width || totalsWidth)}
          style={styles.totals}
        >
          <ListTotals
            width={totalsWidth}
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
  search: { width: 'clamp(240px, 20vw, 340px)', flexDirection: 'row', marginRight: spacing.xxs },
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

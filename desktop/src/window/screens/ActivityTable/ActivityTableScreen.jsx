import { HeaderGradient } from '@lapwing/app/src/components/layout/HeaderGradient.jsx';
import { ToastHost } from '@lapwing/app/src/components/overlay/Toast.jsx';
import { OnlySportContext } from '@lapwing/app/src/data/list/listView.js';
import { tableColumnsSlice } from '@lapwing/app/src/data/list/tableColumnsSlice.js';
import { ListStatus } from '@lapwing/app/src/screens/Activities/ListStatus.jsx';
import { SCRUBBER_WIDTH } from '@lapwing/app/src/screens/Activities/rows/MonthScrubber.jsx';
import { useSelectionActions } from '@lapwing/app/src/screens/Activities/selection/useSelectionActions.jsx';
import { useActivityList } from '@lapwing/app/src/screens/Activities/useActivityList.js';
import { OTHER_VIEWS } from '@lapwing/app/src/screens/Activities/views/otherViews.js';
import { LibraryNotice } from '@lapwing/app/src/screens/Backup/LibraryNotice.jsx';
import { spacing } from '@lapwing/app/src/theme/tokens.js';
import { useCallback, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useWindowLayout } from '../../useWindowLayout.js';
import { DetailPane } from '../DetailPane/DetailPane.jsx';
import { ActivityTable } from './ActivityTable.jsx';
import { fitColumns } from './columns.js';
import { TableTitle, TableToolbar } from './TableToolbar.jsx';
import { useRestoredPosition } from './useRestoredPosition.js';
import { useTableCursor } from './useTableCursor.js';
import { useTableShortcuts } from './useTableShortcuts.js';

const SEARCH_EXIT_KEYS = ['Enter', 'Escape', 'ArrowDown'];

function useColumns(availableWidth, isByDate) {
  const choices = useSelector(tableColumnsSlice.selectSlice);
  const tableWidth = availableWidth - 2 * spacing.lg - (isByDate ? SCRUBBER_WIDTH : 0);
  return useMemo(() => fitColumns(choices, tableWidth, isByDate), [choices, tableWidth, isByDate]);
}

/** The activity list as a table, with the detail of the cursor's row beside it. */
export function ActivityTableScreen({ navigation }) {
  const { status, rowWindow, summary, selection, error, retryLoad } = useActivityList();
  const { actions, dialog } = useSelectionActions(selection);
  const cursor = useTableCursor(rowWindow, selection);
  const tableWindow = useRestoredPosition(rowWindow, cursor);
  const { mainWidth, paneWidth } = useWindowLayout();
  const [isPaneOpen, setIsPaneOpen] = useState(true);
  const OtherView = OTHER_VIEWS[status];
  const hasPane = !OtherView && isPaneOpen && paneWidth > 0 && cursor.activityId !== undefined;
  const columns = useColumns(
    mainWidth - (hasPane ? paneWidth : 0),
    rowWindow.query?.sort.field === 'date',
  );
  const searchRef = useRef(null);
  const tableRef = useRef(null);

  const commands = {
    closePane: useCallback(() => setIsPaneOpen(false), []),
    deleteSelection() {
      const { isDisabled, onPress } = actions.find(({ name }) => name === 'delete');
      if (!isDisabled) onPress();
    },
    focusSearch: () => searchRef.current?.focus(),
    focusTable: () => tableRef.current?.focus(),
    openRow: row => navigation.navigate('ActivityDetail', { activityId: row.id, row }),
  };
  useTableShortcuts({ hasTable: !OtherView, rowWindow, cursor, selection, commands });

  const handleSearchKey = useLatestCallback(event => {
    if (!SEARCH_EXIT_KEYS.includes(event.key) || event.nativeEvent.isComposing) return;
    event.preventDefault();
    commands.focusTable();
  });

  const handleRowClick = useLatestCallback((row, { shiftKey, ctrlKey, metaKey, detail }) => {
    if (ctrlKey || metaKey) return shiftKey ? cursor.addRangeTo(row) : cursor.toggleRow(row);
    if (shiftKey) return cursor.extendTo(row);
    selection.stopSelecting();
    cursor.moveTo(row);
    const isDoubleClick = detail === 2;
    return isDoubleClick || paneWidth === 0 ? commands.openRow(row) : setIsPaneOpen(true);
  });

  return (
    <View style={styles.screen}>
      <OnlySportContext value={summary?.onlySport}>
        <View style={styles.list}>
          <HeaderGradient />
          {status === 'empty' ? (
            <TableTitle />
          ) : (
            <TableToolbar
              totals={summary?.totals}
              columns={columns}
              selection={selection}
              selectionActions={selection.isSelecting ? actions : null}
              searchRef={searchRef}
              onSearchKeyPress={handleSearchKey}
            />
          )}
          <LibraryNotice />
          {OtherView && <OtherView summary={summary} />}
          {status === 'rows' && (
            <ActivityTable
              ref={tableRef}
              rowWindow={tableWindow}
              months={summary?.months}
              columns={columns}
              cursor={cursor}
              selection={selection}
              onRowClick={handleRowClick}
            />
          )}
          {status !== 'rows' && !OtherView && (
            <ScrollView contentContainerStyle={styles.status}>
              <ListStatus status={status} error={error} onRetry={retryLoad} />
            </ScrollView>
          )}
          <ToastHost />
        </View>
      </OnlySportContext>
      {hasPane && (
        <DetailPane activityId={cursor.activityId} width={paneWidth} onClose={commands.closePane} />
      )}
      {dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  list: { flex: 1, paddingTop: spacing.md },
  status: { flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center', padding: spacing.lg },
});

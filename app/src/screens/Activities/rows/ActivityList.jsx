import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDeleteActivities } from '../../../components/undo/useDeleteActivities.js';
import { spacing } from '../../../theme/tokens.js';
import { ActivityRow } from './ActivityRow.jsx';
import { MonthHeader } from './MonthHeader.jsx';
import { MonthScrubber, SCRUBBER_WIDTH } from './MonthScrubber.jsx';

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };
const MIN_WIDTH_FOR_THUMBNAILS = { browsing: 350, selecting: 385 };

const getMonth = item => item.month ?? item.localDate.slice(0, 'YYYY-MM'.length);
const getItemType = item => (item.month ? 'month' : `row:${item.routeOutline !== null}`);
const getItemKey = item => item.month ?? item.id;

/** Puts `{month}` before each month's first row. A window can begin in the middle of a month. */
function insertMonthHeaders(rows, hasPrevious) {
  return rows.flatMap((row, index) => {
    const startsMonth = index === 0 ? !hasPrevious : getMonth(rows[index - 1]) !== getMonth(row);
    return startsMonth ? [{ month: getMonth(row) }, row] : row;
  });
}

export function ActivityList({ rowWindow, months, selection }) {
  const { rows, query, hasPrevious, positionKey, startIndex, setVisibleRows, scrollToTop } =
    rowWindow;
  const navigation = useNavigation();
  const deleteActivities = useDeleteActivities();
  const { width } = useWindowDimensions();
  useScrollToTop(useMemo(() => ({ current: { scrollToTop } }), [scrollToTop]));

  const sortField = query.sort.field;
  const isByDate = sortField === 'date';
  const items = useMemo(
    () => (isByDate ? insertMonthHeaders(rows, hasPrevious) : rows),
    [rows, hasPrevious, isByDate],
  );
  const totalsByMonth = useMemo(
    () => new Map(months?.map(totals => [totals.month, totals])),
    [months],
  );
  const [topMonth, setTopMonth] = useState(() => getMonth(rows[0]));

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }) => {
      const visibleRows = viewableItems.map(({ item }) => item).filter(item => item?.id);
      if (visibleRows.length === 0) return;
      if (isByDate) setTopMonth(getMonth(visibleRows[0]));
      setVisibleRows(visibleRows[0].id, visibleRows[visibleRows.length - 1].id);
    },
    [isByDate, setVisibleRows],
  );
  const openActivity = useCallback(
    ({ id }) => navigation.navigate('ActivityDetail', { activityId: id }),
    [navigation],
  );

  const renderItem = useCallback(
    ({ item }) =>
      item.month ? (
        <MonthHeader month={item.month} totals={totalsByMonth.get(item.month)} />
      ) : (
        <ActivityRow
          row={item}
          sortField={sortField}
          isSelecting={selection.isSelecting}
          isSelected={selection.isSelected(item.id)}
          hasThumbnail={
            width >= MIN_WIDTH_FOR_THUMBNAILS[selection.isSelecting ? 'selecting' : 'browsing']
          }
          onOpen={openActivity}
          onToggle={selection.toggleRow}
          onDelete={deleteActivities}
        />
      ),
    [deleteActivities, openActivity, selection, sortField, totalsByMonth, width],
  );

  const startItemIndex = items.indexOf(rows[startIndex]);
  return (
    <View style={styles.container}>
      <FlashList
        key={positionKey}
        testID="activity-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        initialScrollIndex={startIndex > 0 && startItemIndex > 0 ? startItemIndex - 1 : undefined}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // It would show the position in the window, not in the whole list.
        showsVerticalScrollIndicator={false}
        contentContainerStyle={isByDate ? styles.contentBesideScrubber : styles.content}
      />
      {isByDate && (
        <>
          {/* FlashList can stick only a header that is in its data, and this one may be evicted. */}
          <MonthHeader
            aria-hidden
            testID="sticky-month"
            month={topMonth}
            totals={totalsByMonth.get(topMonth)}
            style={styles.stickyHeader}
          />
          {months?.length > 1 && (
            <MonthScrubber
              months={query.sort.direction === 'asc' ? months : [...months].reverse()}
              currentMonth={topMonth}
              onSelect={rowWindow.scrollToMonth}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingTop: spacing.xxs, paddingRight: spacing.lg, paddingBottom: spacing.sm },
  contentBesideScrubber: { paddingRight: SCRUBBER_WIDTH, paddingBottom: spacing.sm },
  stickyHeader: { position: 'absolute', top: 0, left: 0, right: 0, paddingRight: SCRUBBER_WIDTH },
});

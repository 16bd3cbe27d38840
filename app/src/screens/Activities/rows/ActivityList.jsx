import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDeleteActivities } from '../../../components/activity/useDeleteActivities.js';
import { spacing } from '../../../theme/tokens.js';
import { ActivityRow } from './ActivityRow.jsx';
import { MonthHeader } from './MonthHeader.jsx';
import { MonthScrubber, SCRUBBER_WIDTH } from './MonthScrubber.jsx';
import { useRowList } from './useRowList.js';

const MIN_WIDTH_FOR_THUMBNAILS = { browsing: 350, selecting: 385 };
// By default FlashList mounts two items per layout pass.
const LIST_OVERRIDES = { initialDrawBatchSize: 12 };

const getItemType = item => (item.month ? 'month' : `row:${item.routeOutline !== null}`);

export function ActivityList({ rowWindow, months, selection }) {
  const { query, mountKey, scrollToTop } = rowWindow;
  const { isByDate, topMonth, totalsByMonth, scrubberProps, listProps } = useRowList(
    rowWindow,
    months,
  );
  const navigation = useNavigation();
  const deleteActivities = useDeleteActivities();
  const { width, fontScale } = useWindowDimensions();
  const hasThumbnails =
    width / fontScale >= MIN_WIDTH_FOR_THUMBNAILS[selection.isSelecting ? 'selecting' : 'browsing'];
  useScrollToTop(useMemo(() => ({ current: { scrollToTop } }), [scrollToTop]));

  const sortField = query.sort.field;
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
          hasThumbnail={hasThumbnails}
          onOpen={openActivity}
          onToggle={selection.toggleRow}
          onDelete={deleteActivities}
        />
      ),
    [deleteActivities, hasThumbnails, openActivity, selection, sortField, totalsByMonth],
  );

  return (
    <View style={styles.container}>
      <FlashList
        key={mountKey}
        {...listProps}
        overrideProps={LIST_OVERRIDES}
        renderItem={renderItem}
        getItemType={getItemType}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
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
          {scrubberProps && <MonthScrubber {...scrubberProps} />}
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

import { MonthHeader } from '@lapwing/app/src/screens/Activities/rows/MonthHeader.jsx';
import {
  MonthScrubber,
  SCRUBBER_WIDTH,
} from '@lapwing/app/src/screens/Activities/rows/MonthScrubber.jsx';
import { useRowList } from '@lapwing/app/src/screens/Activities/rows/useRowList.js';
import { createStyles } from '@lapwing/app/src/theme/createStyles.js';
import { TOUCH_TARGET_SIZE } from '@lapwing/app/src/theme/tokens.js';
import { FlashList } from '@shopify/flash-list';
import { clamp } from 'es-toolkit/math';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColumnHeaders } from './ColumnHeaders.jsx';
import { ROW_HEIGHT, ROW_PADDING } from './columns.js';
import { getRowElementId, TableRow } from './TableRow.jsx';

// FlashList's defaults suit tall cards: it mounts two items per layout pass, and 1,000 points off screen.
const LIST_OVERRIDES = { initialDrawBatchSize: 40 };
const DRAW_DISTANCE = 6 * ROW_HEIGHT;

const getItemType = item => (item.month ? 'month' : 'row');

/** Scrolls as little as shows item `index` and one row above it, where the month is pinned. */
function scrollItemIntoView(list, index) {
  const { y } = list.getLayout(index);
  const minOffset = y + 2 * ROW_HEIGHT - list.getWindowSize().height;
  const offset = clamp(list.getAbsoluteLastScrollOffset(), minOffset, y - ROW_HEIGHT);
  list.scrollToOffset({ offset, animated: false });
}

export function ActivityTable({ ref, rowWindow, months, columns, cursor, selection, onRowClick }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { items, isByDate, topMonth, totalsByMonth, scrubberProps, listProps } = useRowList(
    rowWindow,
    months,
  );
  const cursorId = cursor.row?.id;

  const scrollToCursor = useEffectEvent(() => {
    const index = items.findIndex(item => item.id === cursorId);
    if (index < 0) rowWindow.scrollToRow(cursor.row);
    else scrollItemIntoView(listProps.ref.current, index);
  });
  useEffect(() => {
    if (cursor.lastMove) scrollToCursor();
  }, [cursor.lastMove]);

  // Stable while only the pinned month changes, so that scrolling renders just the entering rows.
  const renderMonth = useCallback(
    month => <MonthHeader month={month} totals={totalsByMonth.get(month)} style={styles.month} />,
    [totalsByMonth, styles],
  );
  const renderItem = useCallback(
    ({ item }) =>
      item.month ? (
        <View role="row">
          <View role="rowheader">{renderMonth(item.month)}</View>
        </View>
      ) : (
        <TableRow
          row={item}
          columns={columns}
          hasMonthHeader={isByDate}
          isSelected={selection.isSelecting ? selection.isSelected(item.id) : item.id === cursorId}
          hasCursor={item.id === cursorId}
          onClick={onRowClick}
        />
      ),
    [renderMonth, columns, isByDate, selection, cursorId, onRowClick],
  );

  return (
    <View style={styles.card}>
      <View
        ref={ref}
        role="grid"
        tabIndex={-1}
        aria-label={t('tabs.Activities')}
        aria-multiselectable
        aria-activedescendant={cursorId && getRowElementId(cursorId)}
        style={styles.grid}
      >
        <ColumnHeaders columns={columns} />
        <View style={styles.rows}>
          <FlashList
            key={rowWindow.mountKey}
            {...listProps}
            drawDistance={DRAW_DISTANCE}
            overrideProps={LIST_OVERRIDES}
            role="rowgroup"
            tabIndex={0}
            getItemType={getItemType}
            renderItem={renderItem}
          />
          {isByDate && (
            <View aria-hidden testID="sticky-month" style={styles.pinnedMonth}>
              {renderMonth(topMonth)}
            </View>
          )}
        </View>
      </View>
      {scrubberProps && (
        <View style={styles.rail}>
          <View style={styles.rows}>
            <MonthScrubber {...scrubberProps} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    margin: spacing.lg,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  // The cursor's row shows where the focus is.
  grid: { flex: 1, outlineStyle: 'none' },
  rows: { flex: 1 },
  month: {
    paddingLeft: ROW_PADDING + 5,
    paddingRight: ROW_PADDING + 5,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  pinnedMonth: { position: 'absolute', top: 0, left: 0, right: 0 },
  rail: {
    width: SCRUBBER_WIDTH + 1,
    paddingTop: TOUCH_TARGET_SIZE,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));

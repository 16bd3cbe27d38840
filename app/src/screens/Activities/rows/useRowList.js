import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

const getMonth = item => item.month ?? item.localDate.slice(0, 'YYYY-MM'.length);

/** Puts `{month}` before each month's first row. A window can begin in the middle of a month. */
function insertMonthHeaders(rows, hasPrevious) {
  return rows.flatMap((row, index) => {
    const startsMonth = index === 0 ? !hasPrevious : getMonth(rows[index - 1]) !== getMonth(row);
    return startsMonth ? [{ month: getMonth(row) }, row] : row;
  });
}

/** Connects a row window to a FlashList, which takes `listProps` and the key `mountKey`. */
export function useRowList(rowWindow, months) {
  const { rows, query, hasPrevious, positionKey, startIndex, setVisibleRows, scrollToMonth } =
    rowWindow;
  const isByDate = query.sort.field === 'date';
  const items = useMemo(
    () => (isByDate ? insertMonthHeaders(rows, hasPrevious) : rows),
    [rows, hasPrevious, isByDate],
  );
  const totalsByMonth = useMemo(
    () => new Map(months?.map(totals => [totals.month, totals])),
    [months],
  );
  const orderedMonths = useMemo(
    () => (query.sort.direction === 'asc' ? months : months && [...months].reverse()),
    [months, query],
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

  // With keys of its own, a new position does not follow the row that was first before it.
  const getItemKey = useCallback(item => `${positionKey}:${item.month ?? item.id}`, [positionKey]);
  const listRef = useRef(null);
  useEffect(() => {
    if (startIndex > 0) return;
    listRef.current.scrollToTop();
    listRef.current.recomputeViewableItems();
  }, [positionKey, startIndex]);

  const startItemIndex = items.indexOf(rows[startIndex]);
  return {
    items,
    isByDate,
    topMonth,
    totalsByMonth,
    scrubberProps:
      isByDate && months?.length > 1
        ? {
            months: orderedMonths,
            currentMonth: topMonth,
            onSelect: scrollToMonth,
          }
        : null,
    listProps: {
      ref: listRef,
      testID: 'activity-list',
      data: items,
      keyExtractor: getItemKey,
      initialScrollIndex: startIndex > 0 && startItemIndex > 0 ? startItemIndex - 1 : undefined,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: handleViewableItemsChanged,
      // It would show the position in the window, not in the whole list.
      showsVerticalScrollIndicator: false,
    },
  };
}

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

const STORAGE_KEY = 'tablePosition';

/**
 * Returns the table to its scroll position and cursor after a reload. The result is `rowWindow` with
 * a `setVisibleRows` that also records the position.
 */
export function useRestoredPosition(rowWindow, cursor) {
  const { rows, setVisibleRows } = rowWindow;
  const firstVisibleIdRef = useRef(null);

  const savePosition = useEffectEvent(() => {
    // A position that is still stored has not been restored yet.
    if (sessionStorage.getItem(STORAGE_KEY)) return;
    const topRow = rows.find(row => row.id === firstVisibleIdRef.current);
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ topRow, cursorRow: cursor.row }));
  });
  const restorePosition = useEffectEvent(async () => {
    const { topRow, cursorRow } = JSON.parse(sessionStorage.getItem(STORAGE_KEY)) ?? {};
    sessionStorage.removeItem(STORAGE_KEY);
    if (topRow) await rowWindow.scrollToRow(topRow);
    if (cursorRow) cursor.restoreRow(cursorRow);
  });

  // A table below another screen has no layout, and cannot scroll.
  const isVisible = useIsFocused() && rows.length > 0;
  useEffect(() => {
    if (isVisible) restorePosition();
  }, [isVisible]);
  useEffect(() => {
    const handlePageHide = () => savePosition();
    window.addEventListener('pagehide', handlePageHide);
    return () => window.removeEventListener('pagehide', handlePageHide);
  }, []);

  const recordVisibleRows = useCallback(
    (firstId, lastId) => {
      firstVisibleIdRef.current = firstId;
      setVisibleRows(firstId, lastId);
    },
    [setVisibleRows],
  );
  return { ...rowWindow, setVisibleRows: recordVisibleRows };
}

import { showErrorToast } from '@lapwing/app/src/components/overlay/Toast.jsx';
import { useServices } from '@lapwing/app/src/data/dependencies.js';
import { useState } from 'react';
import { readRowRange } from './readRowRange.js';
import { reconcileCursor } from './reconcileCursor.js';

/**
 * The row that the keyboard acts on and the pane shows. A selected range runs from the anchor, which
 * is the last row that was reached without Shift.
 */
export function useTableCursor(rowWindow, selection) {
  const { query, rows } = rowWindow;
  const { list } = useServices();
  const [state, setState] = useState({});
  if (state.rows !== rows) setState(reconcileCursor(state, rowWindow));
  const updateState = changes =>
    setState(current => ({
      ...current,
      ...changes,
      activityId: changes.row.id,
      lastMove: changes,
    }));
  const moveTo = row => updateState({ row, anchorRow: row });

  function selectRange(row, keptRows) {
    updateState({ row });
    const range = readRowRange({ getPage: list.getPage, query, rows }, state.anchorRow, row);
    selection
      .selectPendingRows(range.then(rangeRows => [...keptRows, ...rangeRows]))
      .catch(showErrorToast);
  }

  return {
    activityId: state.activityId,
    row: state.row,
    /** Changes whenever the user moves the cursor, so that the table scrolls only then. */
    lastMove: state.lastMove,
    moveTo,
    /** Moves the cursor without scrolling to it. */
    restoreRow: row =>
      setState(current => ({ ...current, activityId: row.id, row, anchorRow: row })),
    extendTo: row => selectRange(row, []),
    addRangeTo: row => selectRange(row, selection.rows),

    toggleRow(row) {
      // As in a file manager, the highlighted row counts as selected, but only if the user chose it.
      const isCursorChosen = state.row && state.row.id === state.lastMove?.row.id;
      if (selection.isSelecting) selection.toggleRow(row);
      else selection.selectRows(isCursorChosen ? [state.row, row] : [row]);
      moveTo(row);
    },
  };
}
